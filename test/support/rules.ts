import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setDoc, setLogLevel} from 'firebase/firestore';

/** Each is also that member's uid, but for the guest. */
export const EVERYONE = ['guest', 'owner', 'other', 'moderator'];

const STANDINGS = {
  'standings/owner': {isModerator: false, isBanned: false},
  'standings/other': {isModerator: false, isBanned: false},
  'standings/moderator': {isModerator: true, isBanned: false},
  'standings/banned': {isModerator: false, isBanned: true},
};

/** Call once in a test file. A uid with no standing, such as "deleted", is signed in but no member. */
export function setUpRules() {
  let environment;
  const databases = {};

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 8)}`,
      firestore: {rules: readFileSync('firestore.rules', 'utf8')},
    });
  });
  afterAll(() => environment.cleanup());

  async function reset(documents) {
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async server => {
      const db = server.firestore();
      await Promise.all(
        Object.entries({...STANDINGS, ...documents}).map(([path, data]) =>
          setDoc(doc(db, path), data),
        ),
      );
    });
  }

  const databaseOf = actor =>
    (databases[actor] ??= (
      actor === 'guest'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor)
    ).firestore());

  /** Tries an action as each actor, from the same stored documents, and lists those who were allowed. */
  return async function whoCan(action, documents = {}, actors = EVERYONE) {
    const allowed = [];
    let mayHaveChanged = true;
    for (const actor of actors) {
      if (mayHaveChanged) {
        await reset(documents);
      }
      try {
        // Reads resolve to a snapshot, and writes to nothing.
        mayHaveChanged = !(await action(databaseOf(actor)))?.metadata;
        allowed.push(actor);
      } catch (error) {
        mayHaveChanged = false;
        if (error.code !== 'permission-denied') {
          throw error;
        }
      }
    }
    return allowed;
  };
}
