import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';
import {newsItem, NOW} from '../support/newsFixtures';
import {EVERYONE, setUpRules} from '../support/rules';

const whoCan = setUpRules();

const {id, ...card} = newsItem('one', {brandIds: ['omega']});
const SAVES = 'members/owner/savedNews';
const SAVE = `${SAVES}/${id}`;
const save = {...card, publishedAt: new Date(NOW), savedAt: new Date(NOW)};

test.each([
  ['newsItems/one', EVERYONE, []],
  ['newsStatus/sources', EVERYONE, []],
  ['newsSources/paper', [], []],
  ['newsLedgers/fetches', [], []],
  [SAVE, ['owner'], ['owner']],
])('%s is read by %j and written by %j', async (path, readers, writers) => {
  const stored = {[path]: save};
  const write = db => setDoc(doc(db, path), save);
  expect({
    read: await whoCan(db => getDoc(doc(db, path)), stored),
    create: await whoCan(write),
    replace: await whoCan(write, stored),
    remove: await whoCan(db => deleteDoc(doc(db, path)), stored),
  }).toEqual({
    read: readers,
    create: writers,
    replace: writers,
    remove: writers,
  });
});

test('anyone lists news, and only the owner lists saves', async () => {
  const list = path => whoCan(db => getDocs(collection(db, path)));
  expect(await list('newsItems')).toEqual(EVERYONE);
  expect(await list(SAVES)).toEqual(['owner']);
});

test('a deleted member cannot save', async () => {
  const write = db => setDoc(doc(db, 'members/deleted/savedNews/one'), save);
  expect(await whoCan(write, {}, ['deleted'])).toEqual([]);
});

test.each([
  ['an unknown field', {note: 'x'}],
  ['a long title', {title: 'x'.repeat(301)}],
  ['a long summary', {summary: 'x'.repeat(401)}],
  ['a link that is not http', {url: 'tel:123'}],
  ['a picture that is not http', {thumbnailUrl: 'data:,x'}],
  ['an unknown type', {type: 'podcast'}],
  ['a malformed video id', {videoId: 'not an id'}],
  ['a date as text', {savedAt: 'today'}],
  ['too many tags', {brandIds: Array(21).fill('omega')}],
  ['a tag that is not text', {referenceIds: [7]}],
])('a save with %s is refused', async (_, change) => {
  const write = db => setDoc(doc(db, SAVE), {...save, ...change});
  expect(await whoCan(write, {}, ['owner'])).toEqual([]);
});
