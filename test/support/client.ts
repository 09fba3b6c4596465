import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {HOST, PROJECT_ID} from '../../dev/addresses';
import {ports} from '../../dev/backend/environment';
import {connectEmulatedFirebase} from '../../dev/client/emulatedFirebase';
import {TEST_PASSWORD} from '../../dev/logins';
import {cleanUpLater} from './cleanUp';
import {
  countRestCall,
  createUsage,
  FIRESTORE_REST_CALL,
} from './firestoreUsage';

/** Reads and writes by every test client in this process. */
export const clientUsage = createUsage();

const plainFetch = globalThis.fetch;
globalThis.fetch = async (url, init) => {
  const response = await plainFetch(url, init);
  if (FIRESTORE_REST_CALL.test(String(url))) {
    countRestCall(
      clientUsage,
      JSON.parse(init.body),
      await response.clone().json(),
    );
  }
  return response;
};

/** The phone's Firebase handles on Node, under the real rules, as a guest or as a member. */
export async function createTestClient({projectId}, member = undefined) {
  const firebase = connectEmulatedFirebase(
    ports,
    inMemoryPersistence,
    projectId,
    randomUUID(),
  );
  cleanUpLater(() => deleteApp(firebase.app));
  if (member && projectId === PROJECT_ID) {
    await signInWithEmailAndPassword(
      firebase.auth,
      member.email,
      TEST_PASSWORD,
    );
  } else if (member) {
    // The Auth emulator signs in to its default project only.
    connectFirestoreEmulator(firebase.db, HOST, ports.firestore, {
      mockUserToken: {sub: member.uid},
    });
  }
  return firebase;
}
