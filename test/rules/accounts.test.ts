import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {EVERYONE, setUpRules} from '../support/rules';

const whoCan = setUpRules();

describe.each([
  ['catalogue/directory', EVERYONE],
  ['brands/omega', EVERYONE],
  ['references/tudor-79030n', EVERYONE],
  ['rates/latest', EVERYONE],
  ['profiles/owner', EVERYONE],
  ['members/owner', ['owner']],
  ['standings/owner', ['owner']],
  ['handles/@owner', []],
  ['signInCodes/owner', []],
  ['rateLimits/owner', []],
  ['tombstones/owner', []],
  ['unlisted/owner', []],
  ['members/owner/unlisted/one', []],
])('%s', (path, readers) => {
  const stored = {[path]: {uid: 'owner'}};

  test(`is read by: ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await whoCan(db => getDoc(doc(db, path)), stored)).toEqual(readers);
  });

  test('cannot be listed, created, replaced or deleted', async () => {
    expect(
      await whoCan(
        db => getDocs(collection(db, path.replace(/\/[^/]+$/, ''))),
        stored,
      ),
    ).toEqual([]);
    expect(await whoCan(db => setDoc(doc(db, path), {uid: 'owner'}))).toEqual(
      [],
    );
    expect(
      await whoCan(db => setDoc(doc(db, path), {uid: 'other'}), stored),
    ).toEqual([]);
    expect(await whoCan(db => deleteDoc(doc(db, path)), stored)).toEqual([]);
  });
});

const STORED = {
  'profiles/owner': {handle: 'owner', avatarPath: null},
  'members/owner': {currency: 'USD', pushLikes: true, emailAlerts: false},
  'members/deleted': {currency: 'USD', pushLikes: true, emailAlerts: false},
};

test.each([
  ['profiles/owner', {avatarPath: 'avatars/owner/a1.jpg'}, ['owner']],
  ['profiles/owner', {avatarPath: 'avatars/other/a1.jpg'}, []],
  ['profiles/owner', {avatarPath: 'avatars/owner/../other/a1.jpg'}, []],
  ['profiles/owner', {handle: 'renamed'}, []],
  ['profiles/owner', {isModerator: true}, []],
  ['standings/owner', {isModerator: true}, []],
  ['members/owner', {currency: 'EUR', emailAlerts: true}, ['owner']],
  ['members/owner', {currency: 'euros'}, []],
  ['members/owner', {pushLikes: 'yes'}, []],
  ['members/owner', {isModerator: true}, []],
])('%s takes %j from %j', async (path, change, writers) => {
  expect(await whoCan(db => updateDoc(doc(db, path), change), STORED)).toEqual(
    writers,
  );
});

test('a deleted member’s token writes no settings', async () => {
  expect(
    await whoCan(
      db => updateDoc(doc(db, 'members/deleted'), {currency: 'EUR'}),
      STORED,
      ['deleted'],
    ),
  ).toEqual([]);
});
