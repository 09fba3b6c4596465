import {
  ANDROID_MAPS_KEY,
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  FUNCTIONS_REGION,
} from '@env';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {connectFirebase} from './lib/Apis/firebase';
import {createPhoneParts, phonePersistence} from './lib/Compat/phoneParts';

// Add `media` and `push` here: see docs/media-and-push.md.
const runtime = {
  ...createPhoneParts(ANDROID_MAPS_KEY),
  firebase: connectFirebase(
    {FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID, FUNCTIONS_REGION},
    phonePersistence,
  ),
};

const Dialtide = () => <App runtime={runtime} />;

AppRegistry.registerComponent(name, () => Dialtide);
