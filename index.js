import {
  ANDROID_MAPS_KEY,
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  FUNCTIONS_REGION,
  SUPPORT_EMAIL,
} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {connectFirebase} from './lib/Apis/firebase';
import {createPhoneParts, phonePersistence} from './lib/Compat/phoneParts';
import {requireSetting} from './lib/Helpers/settingsHelper';

// Add `media` and `push` here: see docs/media-and-push.md.
const runtime = {
  ...createPhoneParts(ANDROID_MAPS_KEY),
  firebase: connectFirebase(
    {FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID, FUNCTIONS_REGION},
    phonePersistence,
  ),
  supportEmail: requireSetting({SUPPORT_EMAIL}, 'SUPPORT_EMAIL'),
};

const Dialtide = () => <App runtime={runtime} />;

AppRegistry.registerComponent(name, () => Dialtide);
