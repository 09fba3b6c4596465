import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {EVERYONE, setUpRules} from '../support/rules';

const whoCan = setUpRules();

const postBy = (uid, fields = {}) => ({
  userId: uid,
  brandId: 'omega',
  model: 'Railmaster',
  photoPath: `posts/${uid}/p1.jpg`,
  caption: null,
  placeName: null,
  lat: null,
  lng: null,
  likeCount: 0,
  status: 'visible',
  createdAt: serverTimestamp(),
  ...fields,
});
const reservedBy = uid => ({
  'brands/omega': {name: 'Omega'},
  'photos/p1': {path: `posts/${uid}/p1.jpg`},
});
const create = post => db => setDoc(doc(db, 'posts/p1'), post);
const list =
  (path, ...conditions) =>
  db =>
    getDocs(query(collection(db, path), ...conditions));

describe('a new post', () => {
  test.each([
    {},
    {placeName: 'Cape Town, South Africa', lat: -33.93, lng: 18.42},
    {placeName: 'Whole Degrees', lat: 46, lng: 0},
    {model: 'ö'.repeat(60), caption: '時'.repeat(280)},
  ])('is written by its author alone (%#)', async fields => {
    expect(
      await whoCan(create(postBy('owner', fields)), reservedBy('owner')),
    ).toEqual(['owner']);
  });

  test.each([
    ['a forged count', {likeCount: 40}],
    ['a forged status', {status: 'hidden'}],
    ['a forged time', {createdAt: new Date(2099, 0)}],
    ['another member’s photo', {photoPath: 'posts/other/p1.jpg'}],
    ['a photo that was not reserved for it', {photoPath: 'posts/owner/p2.jpg'}],
    ['a photo path that climbs', {photoPath: 'posts/owner/../other/p1.jpg'}],
    ['an oversized model', {model: 'a'.repeat(61)}],
    ['no model', {model: ''}],
    ['an oversized caption', {caption: 'a'.repeat(281)}],
    ['an oversized place', {placeName: 'a'.repeat(161), lat: 1, lng: 1}],
    ['a precise position', {placeName: 'Home', lat: 46.2102, lng: 6.14}],
    ['a position off the globe', {placeName: 'Nowhere', lat: 91, lng: 0}],
    ['a position with no place', {lat: 46.21, lng: 6.14}],
    ['a brand outside the directory', {brandId: 'invented'}],
    ['an extra field', {isPinned: true}],
  ])('is refused with %s', async (_fault, fields) => {
    expect(
      await whoCan(create(postBy('owner', fields)), reservedBy('owner')),
    ).toEqual([]);
  });

  test.each(['banned', 'deleted'])('is refused from a %s member', async uid => {
    expect(await whoCan(create(postBy(uid)), reservedBy(uid), [uid])).toEqual(
      [],
    );
  });

  test('is refused without a reservation, which is what the daily limit counts', async () => {
    expect(await whoCan(create(postBy('owner')), {'brands/omega': {}})).toEqual(
      [],
    );
  });
});

describe.each([
  ['visible', EVERYONE],
  ['hidden', ['owner', 'moderator']],
  ['deleted', []],
])('a %s post', (status, readers) => {
  const stored = {
    ...reservedBy('owner'),
    'posts/p1': postBy('owner', {status}),
  };

  test(`is read by: ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await whoCan(db => getDoc(doc(db, 'posts/p1')), stored)).toEqual(
      readers,
    );
    expect(
      await whoCan(
        list(
          'posts',
          where('userId', '==', 'owner'),
          where('status', '==', status),
        ),
        stored,
      ),
    ).toEqual(readers);
  });

  test('is written directly by nobody, not even a moderator', async () => {
    for (const write of [
      create(postBy('owner')),
      db =>
        updateDoc(doc(db, 'posts/p1'), {
          status: status === 'visible' ? 'hidden' : 'visible',
        }),
      db => updateDoc(doc(db, 'posts/p1'), {likeCount: 1}),
      db => deleteDoc(doc(db, 'posts/p1')),
    ]) {
      expect(await whoCan(write, stored)).toEqual([]);
    }
  });
});

test.each([
  ['posts of any status', list('posts'), []],
  [
    'hidden posts',
    list('posts', where('status', '==', 'hidden')),
    ['moderator'],
  ],
  [
    'a member’s likes',
    list('likes', where('userId', '==', 'owner')),
    ['owner'],
  ],
  ['a post’s likers', list('likes', where('postId', '==', 'p1')), []],
  ['a member’s blocks', list('members/owner/blocks'), ['owner']],
  ['report cases', list('reportCases'), ['moderator']],
  ['reports', list('reports'), []],
  [
    'banned members',
    list('standings', where('isBanned', '==', true)),
    ['moderator'],
  ],
])('listing %s', async (_name, action, readers) => {
  expect(await whoCan(action)).toEqual(readers);
});

test.each([
  ['likes/p1_owner', ['owner']],
  ['reportCases/p1', ['moderator']],
  ['reports/p1_owner', []],
  ['photos/p1', []],
  ['quietHours/p1', []],
  ['pushTokens/t1', []],
])('%s is read by %j and written only by the server', async (path, readers) => {
  const data = {userId: 'owner', reporterId: 'owner'};
  const stored = {[path]: data};
  expect(await whoCan(db => getDoc(doc(db, path)), stored)).toEqual(readers);
  expect(await whoCan(db => setDoc(doc(db, path), data))).toEqual([]);
  expect(await whoCan(db => setDoc(doc(db, path), data), stored)).toEqual([]);
  expect(await whoCan(db => deleteDoc(doc(db, path)), stored)).toEqual([]);
});

test.each([{isBanned: false}, {isModerator: true}])(
  'nobody writes %j to a standing',
  async change => {
    expect(
      await whoCan(db => updateDoc(doc(db, 'standings/banned'), change), {}, [
        ...EVERYONE,
        'banned',
      ]),
    ).toEqual([]);
  },
);

describe('a block', () => {
  const block =
    (uid, userId, extra = {}) =>
    db =>
      setDoc(doc(db, `members/${uid}/blocks/${userId}`), {
        userId,
        createdAt: serverTimestamp(),
        ...extra,
      });

  test('is made and lifted by its owner alone', async () => {
    const path = 'members/owner/blocks/other';
    expect(await whoCan(block('owner', 'other'))).toEqual(['owner']);
    expect(await whoCan(db => deleteDoc(doc(db, path)), {[path]: {}})).toEqual([
      'owner',
    ]);
  });

  test.each([
    ['of oneself', block('owner', 'owner')],
    ['of a deleted member', block('owner', 'deleted')],
    ['by a deleted member', block('deleted', 'owner')],
    ['that names someone else', block('owner', 'other', {userId: 'banned'})],
    ['with an extra field', block('owner', 'other', {note: 'a'})],
  ])('%s is refused', async (_name, action) => {
    expect(await whoCan(action, {}, ['owner', 'deleted'])).toEqual([]);
  });
});
