import {transformFileSync} from '@babel/core';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {setLogLevel} from 'firebase/firestore/lite';
import {AppRegistry, NativeModules} from 'react-native';

jest.mock('react-native-localize', () => require('react-native-localize/mock'));
// These libraries ship no mock. Their JavaScript runs, over native modules that do nothing.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  return {
    ...registry,
    getEnforcing: name => registry.get(name) ?? {getConstants: () => ({})},
  };
});
const askPosition = jest.fn();
NativeModules.RNFusedLocation = {
  requestAuthorization: askPosition,
  addListener() {},
  removeListeners() {},
};

const mockLoaded = jest.fn(() => ({}));
jest.mock('firebase/firestore', () => mockLoaded('full Firestore SDK'));
jest.mock('../../data/generated/cities.json', () => mockLoaded('cities'));
jest.mock('../../data/generated/land.json', () => mockLoaded('map shapes'));

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_APP_ID: 'app',
  FIREBASE_PROJECT_ID: 'demo-release',
  SUPPORT_EMAIL: 'support@example.com',
};

/** Runs index.js with these values for `@env`, in place of whatever is in .env. */
function runReleaseEntry(settings) {
  const {code} = transformFileSync('index.js', {
    configFile: false,
    presets: ['module:@react-native/babel-preset'],
  });
  const register = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation(() => '');
  const load = name =>
    name === '@env' ? settings : require(name.replace(/^\./, '../..'));
  require('node:vm').compileFunction(code, ['require'])(load);
  const [name, getRoot] = register.mock.lastCall;
  return {name, Root: getRoot()};
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => {
  jest.useFakeTimers();
  setLogLevel('silent');
  globalThis.fetch = jest.fn(() =>
    Promise.reject(new TypeError('Network request failed')),
  );
});

test('a missing setting is named', () => {
  expect(() => runReleaseEntry({...SETTINGS, FIREBASE_APP_ID: ''})).toThrow(
    'FIREBASE_APP_ID is not set',
  );
});

test('the release entry starts light, and opens every tab with no network', async () => {
  const {deviceStorage} = require('../../lib/Store/deviceStorage');
  const readItem = jest.spyOn(deviceStorage, 'getItem');
  const {name, Root} = runReleaseEntry(SETTINGS);
  render(<Root />);
  for (let turn = 0; turn < 3; turn++) {
    await settle();
  }

  expect(name).toBe('Dialtide');
  expect(String(fetch.mock.calls[0][0])).toContain('projects/demo-release');
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(readItem.mock.calls.flat()).toEqual(['persist:choices']);

  for (const tab of ['Wrist', 'Market', 'Trends', 'More']) {
    fireEvent.press(
      screen.getByRole('button', {name: new RegExp(`^${tab}, tab`)}),
    );
    await settle();
    expect(screen.queryByText('This screen stopped working')).toBeNull();
  }
  expect(screen.getByText('Make it yours')).toBeOnTheScreen();
  expect(mockLoaded.mock.calls).toEqual([]);
  expect(askPosition).not.toHaveBeenCalled();
}, 240_000);
