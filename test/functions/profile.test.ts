import {
  createProfile,
  renameProfile,
} from '../../functions/Services/profileService';
import {
  requireModerator,
  setModerator,
} from '../../functions/Services/standingService';
import {createTestContext, newGuest, newMember} from '../support/server';

const context = createTestContext();
let users = 0;

async function newUser(emailVerified = true) {
  const {uid} = await context.auth.createUser({
    email: `user${users++}@dialtide.test`,
    emailVerified,
  });
  return {uid, address: uid};
}

const create = (caller, handle, extra = {}) =>
  createProfile.run(context, caller, {
    handle,
    currency: 'EUR',
    acceptsTerms: true,
    ...extra,
  });

test('one of several people racing for a handle gets it, whatever its letter case', async () => {
  const racers = await Promise.all(
    ['Tourbillon', 'tourbillon', 'TOURBILLON'].map(async handle => [
      await newUser(),
      handle,
    ]),
  );
  const results = await Promise.allSettled(
    racers.map(([caller, handle]) => create(caller, handle)),
  );
  expect(results.map(result => result.reason?.message ?? 'won').sort()).toEqual(
    ['account/handleTaken', 'account/handleTaken', 'won'],
  );
});

test.each(['ab', 'a'.repeat(21), 'two words', 'a/b/c', 'émile'])(
  '%s is not a handle',
  async handle => {
    await expect(create(await newUser(), handle)).rejects.toThrow(
      'account/handleFormat',
    );
  },
);

test('a handle in the form that Firestore reserves for ids works', async () => {
  await expect(create(await newUser(), '__lume__')).resolves.toBeNull();
});

test('a profile needs a confirmed address and accepted terms, and grants no role', async () => {
  await expect(create(newGuest(), 'guest')).rejects.toThrow(
    'common/signInNeeded',
  );
  await expect(create(await newUser(false), 'unconfirmed')).rejects.toThrow(
    'account/unconfirmed',
  );
  const user = await newUser();
  await expect(create(user, 'hasty', {acceptsTerms: false})).rejects.toThrow(
    'account/termsNeeded',
  );
  await create(user, 'hopeful', {isModerator: true});
  await expect(requireModerator(context, user)).rejects.toThrow(
    'common/refused',
  );
});

test('renaming frees the old handle and keeps the new one', async () => {
  const member = await newMember(context);
  await renameProfile.run(context, member, {handle: 'escapement'});
  await renameProfile.run(context, member, {handle: 'Escapement'});
  expect(
    (await context.db.doc(`profiles/${member.uid}`).get()).get('handle'),
  ).toBe('Escapement');
  await expect(create(await newUser(), member.handle)).resolves.toBeNull();
  await expect(create(await newUser(), 'escapement')).rejects.toThrow(
    'account/handleTaken',
  );
});

test('the operator grants and removes the moderator role by handle', async () => {
  const member = await newMember(context);
  await setModerator(context, member.handle.toUpperCase(), true);
  expect(await requireModerator(context, member)).toMatchObject({
    uid: member.uid,
  });
  await setModerator(context, member.handle, false);
  await expect(requireModerator(context, member)).rejects.toThrow(
    'common/refused',
  );
  await expect(setModerator(context, 'nobody', true)).rejects.toThrow(
    'No member has the handle nobody',
  );
});
