import {onlineManager} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {DealerMap} from '../../components/Dealers/DealerMap';
import {PhoneMap} from '../../lib/Compat/PhoneMap';
import {phonePosition} from '../../lib/Compat/Position';
import {usePosition} from '../../lib/Services/positionService';
import {RuntimeContext} from '../../lib/Services/runtimeService';
import {renderPart} from '../support/render';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  const MapView = ({ref, ...props}) => {
    useImperativeHandle(ref, () => ({animateToRegion: mockAnimateToRegion}));
    return <View testID="native map" {...props} />;
  };
  return {__esModule: true, default: MapView, Marker: View};
});
jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: {requestAuthorization: jest.fn(), getCurrentPosition: jest.fn()},
  PositionError: {PERMISSION_DENIED: 1},
}));

describe('the native map', () => {
  const results = [
    ['Spiral', 46.2],
    ['Remontoir', 46.2004],
    ['Pallet', 46.23],
  ].map(([name, lat]) => ({
    km: 1,
    dealer: {
      id: name,
      name,
      lat,
      lng: 6.14,
      address: `${name} Street`,
      town: '',
      brandIds: [],
      week: null,
    },
  }));

  async function renderMap(onSelect = jest.fn()) {
    await renderPart(
      <DealerMap
        results={results}
        origin={{lat: 46.21, lng: 6.14}}
        originName="Here"
        onSelect={onSelect}
      />,
      {runtime: {NativeMap: PhoneMap}},
    );
    fireEvent(screen.UNSAFE_getByType(DealerMap).children[0], 'layout', {
      nativeEvent: {layout: {width: 390, height: 560}},
    });
  }

  test('moves to a tapped cluster, selects a pin, and clusters again when zoomed out', async () => {
    const onSelect = jest.fn();
    await renderMap(onSelect);
    fireEvent.press(screen.getByLabelText('2 dealers'));
    const [region] = mockAnimateToRegion.mock.lastCall;
    expect(region.latitude).toBeCloseTo(46.2002, 4);
    fireEvent.press(screen.getByLabelText('Remontoir'));
    expect(onSelect).toHaveBeenLastCalledWith('Remontoir');
    fireEvent(screen.getByTestId('native map'), 'regionChangeComplete', {
      ...region,
      latitudeDelta: 5,
      longitudeDelta: 5,
    });
    expect(screen.getByLabelText('3 dealers')).toBeOnTheScreen();
  });

  test('gives way to the app’s own map offline', async () => {
    await renderMap();
    act(() => onlineManager.setOnline(false));
    expect(screen.queryByTestId('native map')).toBeNull();
    expect(screen.getByRole('button', {name: 'Pallet'})).toBeOnTheScreen();
    act(() => onlineManager.setOnline(true));
  });
});

describe('the position', () => {
  const wrapper = ({children}) => (
    <RuntimeContext value={{position: phonePosition}}>
      {children}
    </RuntimeContext>
  );
  const locate = () =>
    renderHook(usePosition, {wrapper})
      .result.current()
      .catch(error => error.reason);

  beforeEach(() => {
    jest.useFakeTimers();
    Geolocation.getCurrentPosition.mockImplementation(answer =>
      answer({coords: {latitude: 46, longitude: 6}}),
    );
  });
  afterEach(() => jest.useRealTimers());

  test('waits for as long as the system’s question is open', async () => {
    Geolocation.requestAuthorization.mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 20000, 'granted')),
    );
    const position = locate();
    await jest.advanceTimersByTimeAsync(20000);
    expect(await position).toEqual({lat: 46, lng: 6});
  });

  test('is given up after five seconds', async () => {
    Geolocation.requestAuthorization.mockResolvedValue('granted');
    Geolocation.getCurrentPosition.mockImplementation(() => {});
    const position = locate();
    await jest.advanceTimersByTimeAsync(5000);
    expect(await position).toBe('common/positionUnknown');
  });

  test.each([
    ['granted', {lat: 46, lng: 6}],
    ['never_ask_again', 'common/positionDenied'],
  ])(
    'follows Android’s answer "%s" for an approximate position',
    async (coarse, expected) => {
      const platform = jest.replaceProperty(Platform, 'OS', 'android');
      jest
        .spyOn(PermissionsAndroid, 'requestMultiple')
        .mockResolvedValue({fine: 'denied', coarse});
      expect(await locate()).toEqual(expected);
      platform.restore();
    },
  );
});
