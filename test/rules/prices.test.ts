import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import {EVERYONE, setUpRules} from '../support/rules';

const whoCan = setUpRules();

const ITEM_PATH = 'members/owner/watchlist/diver';
const MARK_PATH = 'members/owner/alertMarks/seen';
const item = {
  referenceId: 'diver',
  addedAt: new Date(),
  medianAtAddUsd: 9000.5,
  baselineDay: 20090,
  target: null,
};
const target = {
  amount: 8000,
  currency: 'EUR',
  direction: 'below',
  afterDay: 20090,
};
const catalogue = {'references/diver': {}};
const watching = {...catalogue, [ITEM_PATH]: item};

test.each([
  ['priceBoards/0', EVERYONE],
  ['prices/diver/decades/2020', EVERYONE],
  ['rates/EUR', EVERYONE],
  ['prices/diver', []],
  ['members/owner/alerts/one', ['owner']],
])(
  '%s is written by the server alone, and read by %j',
  async (path, readers) => {
    const stored = {[path]: {day: 1}};
    expect(await whoCan(db => getDoc(doc(db, path)), stored)).toEqual(readers);
    expect(await whoCan(db => setDoc(doc(db, path), {day: 2}))).toEqual([]);
    expect(
      await whoCan(db => updateDoc(doc(db, path), {day: 2}), stored),
    ).toEqual([]);
    expect(await whoCan(db => deleteDoc(doc(db, path)), stored)).toEqual([]);
  },
);

describe('a watchlist', () => {
  test.each([
    [
      'listed',
      db => getDocs(collection(db, 'members/owner/watchlist')),
      watching,
    ],
    ['added to', db => setDoc(doc(db, ITEM_PATH), item), catalogue],
    [
      'given a watch with no price',
      db =>
        setDoc(doc(db, ITEM_PATH), {
          ...item,
          medianAtAddUsd: null,
          baselineDay: null,
        }),
      catalogue,
    ],
    ['given a target', db => updateDoc(doc(db, ITEM_PATH), {target}), watching],
    ['removed from', db => deleteDoc(doc(db, ITEM_PATH)), watching],
  ])('is %s by its owner alone', async (_, action, stored) => {
    expect(await whoCan(action, stored)).toEqual(['owner']);
  });

  test('cannot be searched across members', async () => {
    expect(
      await whoCan(db => getDocs(collectionGroup(db, 'watchlist')), watching),
    ).toEqual([]);
  });

  test.each([
    {note: 'more'},
    {referenceId: 'other'},
    {addedAt: 'today'},
    {medianAtAddUsd: -1},
    {medianAtAddUsd: null},
    {baselineDay: 1.5},
    {target: {...target, amount: Infinity}},
    {target: {...target, currency: '../x'}},
    {target: {...target, direction: 'sideways'}},
    {target: {...target, note: 'more'}},
  ])('refuses %j', async wrong => {
    expect(
      await whoCan(
        db => setDoc(doc(db, ITEM_PATH), {...item, ...wrong}),
        catalogue,
        ['owner'],
      ),
    ).toEqual([]);
  });

  test('refuses an unknown reference, a changed baseline and a deleted member', async () => {
    expect(await whoCan(db => setDoc(doc(db, ITEM_PATH), item))).toEqual([]);
    expect(
      await whoCan(
        db => updateDoc(doc(db, ITEM_PATH), {medianAtAddUsd: 1}),
        watching,
      ),
    ).toEqual([]);
    expect(
      await whoCan(
        db => setDoc(doc(db, 'members/deleted/watchlist/diver'), item),
        catalogue,
        ['deleted'],
      ),
    ).toEqual([]);
  });
});

test('only the owner marks alerts as seen, with a time and nothing else', async () => {
  const mark = {seenUntil: new Date()};
  const write = (path, data) => whoCan(db => setDoc(doc(db, path), data));
  expect(await write(MARK_PATH, mark)).toEqual(['owner']);
  expect(await write(MARK_PATH, {seenUntil: 'now'})).toEqual([]);
  expect(await write(MARK_PATH, {...mark, note: 'more'})).toEqual([]);
  expect(await write(`${MARK_PATH}Again`, mark)).toEqual([]);
  expect(
    await whoCan(db => getDoc(doc(db, MARK_PATH)), {[MARK_PATH]: mark}),
  ).toEqual(['owner']);
});
