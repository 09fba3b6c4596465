import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {setUpRules} from '../support/rules';

const whoCan = setUpRules();

describe.each([
  ['members/owner/finderQueries', ['owner'], ['owner']],
  ['members/owner/finderQuota', ['owner'], []],
  ['members/owner/finderListings', [], []],
  ['listingCache', [], []],
  ['marketUsage', [], []],
])('%s', (folder, readers, listers) => {
  const path = `${folder}/one`;
  const stored = {[path]: {attempts: 10}};

  test(`is read by: ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await whoCan(db => getDoc(doc(db, path)), stored)).toEqual(readers);
    expect(await whoCan(db => getDocs(collection(db, folder)), stored)).toEqual(
      listers,
    );
  });

  test('is written by the server alone', async () => {
    const change = {attempts: 0};
    expect(await whoCan(db => setDoc(doc(db, path), change))).toEqual([]);
    expect(
      await whoCan(db => updateDoc(doc(db, path), change), stored),
    ).toEqual([]);
    expect(await whoCan(db => deleteDoc(doc(db, path)), stored)).toEqual([]);
  });
});
