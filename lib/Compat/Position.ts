import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {Failure} from '../../types/failure';
import {POSITION_DEADLINE_MS, type PositionSource} from '../../types/position';
import {MINUTE} from '../Helpers/timeHelper';

async function isPermitted() {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // Android 12 wants both asked at once, and an approximate position will do.
  const answers = await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(answers).includes(PermissionsAndroid.RESULTS.GRANTED);
}

export const phonePosition: PositionSource = {
  async askPermission() {
    if (!(await isPermitted())) {
      throw new Failure('common/positionDenied');
    }
  },
  current: () =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
        ({code}) =>
          reject(
            new Failure(
              code === PositionError.PERMISSION_DENIED
                ? 'common/positionDenied'
                : 'common/positionUnknown',
            ),
          ),
        // With no signal, only the satellites can answer.
        {
          enableHighAccuracy: true,
          timeout: POSITION_DEADLINE_MS,
          maximumAge: 2 * MINUTE,
        },
      ),
    ),
};
