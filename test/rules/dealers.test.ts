import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {EVERYONE, setUpRules} from '../support/rules';

const whoCan = setUpRules();

describe.each([
  ['dealerDirectory', EVERYONE],
  ['dealerParts', EVERYONE],
  ['dealerLedger', []],
  ['dealerRecordParts', []],
])('%s', (name, readers) => {
  const stored = {[`${name}/v1`]: {json: '[]'}};
  const entry = db => doc(db, name, 'v1');

  test(`is read by id only, by: ${
    readers.join(', ') || 'nobody'
  }`, async () => {
    expect(await whoCan(db => getDoc(entry(db)), stored)).toEqual(readers);
    expect(await whoCan(db => getDocs(collection(db, name)), stored)).toEqual(
      [],
    );
  });

  test('is written only by the server', async () => {
    const write = db => setDoc(entry(db), {json: '[[]]'});
    expect(await whoCan(write)).toEqual([]);
    expect(await whoCan(write, stored)).toEqual([]);
    expect(await whoCan(db => deleteDoc(entry(db)), stored)).toEqual([]);
  });
});

describe('favourite dealers', () => {
  const folder = 'members/owner/favouriteDealers';
  const path = `${folder}/0123456789ab`;
  const stored = {[path]: {savedAt: new Date(0)}};
  const save =
    (at, fields = {}) =>
    db =>
      setDoc(doc(db, at), {savedAt: serverTimestamp(), ...fields});

  test('only their owner lists, adds and removes them', async () => {
    expect(await whoCan(save(path))).toEqual(['owner']);
    for (const action of [
      save(path),
      db => getDocs(collection(db, folder)),
      db => deleteDoc(doc(db, path)),
    ]) {
      expect(await whoCan(action, stored)).toEqual(['owner']);
    }
  });

  test('other fields, times and ids are refused, and so is a deleted member', async () => {
    expect(await whoCan(save(path, {note: 'extra'}))).toEqual([]);
    expect(await whoCan(save(path, {savedAt: new Date(0)}))).toEqual([]);
    expect(await whoCan(save(`${folder}/anything`))).toEqual([]);
    expect(
      await whoCan(save(path.replace('owner', 'deleted')), {}, ['deleted']),
    ).toEqual([]);
  });
});
