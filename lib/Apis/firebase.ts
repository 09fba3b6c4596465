import {initializeApp} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore/lite';
import {getFunctions} from 'firebase/functions';
import {z} from 'zod/v3';
import type {FirebaseHandles} from '../../types/runtime';
import {parseSettings} from '../Helpers/settingsHelper';

const firebaseSettingsSchema = z.object({
  FIREBASE_API_KEY: z.string(),
  FIREBASE_PROJECT_ID: z.string(),
  FIREBASE_APP_ID: z.string(),
  FUNCTIONS_REGION: z.string().optional(),
});

export function connectFirebase(
  values: Partial<z.input<typeof firebaseSettingsSchema>>,
  persistence: Persistence,
  appName?: string,
): FirebaseHandles {
  const settings = parseSettings(firebaseSettingsSchema, values);
  const app = initializeApp(
    {
      apiKey: settings.FIREBASE_API_KEY,
      projectId: settings.FIREBASE_PROJECT_ID,
      appId: settings.FIREBASE_APP_ID,
    },
    appName,
  );
  return {
    app,
    auth: initializeAuth(app, {persistence}),
    // Offline, the full SDK answers "empty" and queues writes. The lite one fails, as the offline copy needs.
    db: getFirestore(app),
    functions: getFunctions(app, settings.FUNCTIONS_REGION),
    loadLiveDb: async () =>
      (await import('firebase/firestore')).getFirestore(app),
  };
}
