import {initializeApp} from 'firebase-admin/app';
import {createContext} from '../functions/createContext';
import {releaseParts} from '../functions/parts';

/** Never guesses the project, so that a command cannot land on the wrong one. */
export function connect() {
  const projectId =
    process.env.GOOGLE_CLOUD_PROJECT || process.env.GCLOUD_PROJECT;
  if (!projectId) {
    throw new Error('Name the Firebase project in GOOGLE_CLOUD_PROJECT.');
  }
  return createContext(initializeApp({projectId}), process.env, releaseParts);
}
