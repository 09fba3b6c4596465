import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import {connectFirebase} from '../../lib/Apis/firebase';
import type {FirebaseHandles} from '../../types/runtime';
import {HOST, originAt, PROJECT_ID, type Ports} from '../addresses';

export function connectEmulatedFirebase(
  ports: Ports,
  persistence: Persistence,
  projectId = PROJECT_ID,
  appName?: string,
): FirebaseHandles {
  const firebase = connectFirebase(
    {
      FIREBASE_API_KEY: 'demo',
      FIREBASE_APP_ID: 'demo',
      FIREBASE_PROJECT_ID: projectId,
    },
    persistence,
    appName,
  );
  connectAuthEmulator(firebase.auth, originAt(ports.auth), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.db, HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);

  async function connectLiveDb() {
    const liveDb = await firebase.loadLiveDb();
    (await import('firebase/firestore')).connectFirestoreEmulator(
      liveDb,
      HOST,
      ports.firestore,
    );
    return liveDb;
  }

  let connected: ReturnType<typeof connectLiveDb> | undefined;
  return {...firebase, loadLiveDb: () => (connected ??= connectLiveDb())};
}
