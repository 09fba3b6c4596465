import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {originAt} from '../../dev/addresses';
import {
  emulatorEnvironment,
  ports,
  standInSettings,
} from '../../dev/backend/environment';
import {createSampleMember} from '../../dev/samples/members';
import {createContext} from '../../functions/createContext';
import {cleanUpLater} from './cleanUp';
import {createUsage, tapServer} from './firestoreUsage';

const uniqueWord = () => randomUUID().slice(0, 8);

/**
 * A server context on an empty emulator project of its own, unless one is named.
 * Set `clock.now` to fix the time. `usage` counts its reads and writes.
 */
export function createTestContext({
  settings = {},
  parts = {},
  projectId = undefined,
} = {}) {
  Object.assign(process.env, emulatorEnvironment);
  const id = projectId ?? `demo-${uniqueWord()}`;
  const app = initializeApp({projectId: id}, uniqueWord());
  const context = createContext(app, {...standInSettings, ...settings}, parts);
  const clock = {now: undefined};
  const usage = createUsage();
  tapServer(context.db, usage);
  cleanUpLater(async () => {
    await context.db.terminate();
    await deleteApp(app);
    if (!projectId) {
      await fetch(
        `${originAt(
          ports.firestore,
        )}/emulator/v1/projects/${id}/databases/(default)/documents`,
        {method: 'DELETE'},
      );
    }
  });
  return {
    ...context,
    projectId: id,
    clock,
    usage,
    now: () => clock.now ?? Date.now(),
  };
}

export const newGuest = () => ({uid: null, address: uniqueWord()});

/** A new member, in a shape that also serves as a callable's caller. */
export async function newMember(context, standing = {}) {
  const word = uniqueWord();
  const member = {
    uid: `uid${word}`,
    email: `${word}@dialtide.test`,
    handle: `test_${word}`,
    address: uniqueWord(),
  };
  await createSampleMember(context, member);
  if (Object.keys(standing).length > 0) {
    await context.db.doc(`standings/${member.uid}`).update(standing);
  }
  return member;
}
