import {doc, serverTimestamp, setDoc} from 'firebase/firestore/lite';
import {uploadSamplePhoto} from '../../dev/samples/samplePost';
import {
  deleteAccount,
  sweepDeletedAccounts,
} from '../../functions/Services/accountDeletionService';
import {setLike} from '../../functions/Services/likeService';
import {deletePost} from '../../functions/Services/postRemovalService';
import {
  createProfile,
  renameProfile,
} from '../../functions/Services/profileService';
import {savePushToken} from '../../functions/Services/pushTokenService';
import {reportPost} from '../../functions/Services/reportService';
import {HOUR} from '../../lib/Helpers/timeHelper';
import {createTestClient} from '../support/client';
import {newGuest, newMember} from '../support/server';
import {createWristContext, newPost, plainJpeg, stored} from '../support/wrist';

let context, leaver, friend, ownPostId, friendsPostId;

const like = (member, postId) =>
  setLike.run(context, member, {postId, isLiked: true});
const report = (member, postId) =>
  reportPost.run(context, member, {postId, reason: 'other'});
const saveToken = () =>
  savePushToken.run(context, leaver, {token: 'phone', platform: 'ios'});
const leave = (handle = leaver.handle) =>
  deleteAccount.run(context, leaver, {handle});

async function everyDocument(parent) {
  const lines = [];
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      const data = (await ref.get()).data();
      lines.push(
        ...(data ? [`${ref.path} ${JSON.stringify(data)}`] : []),
        ...(await everyDocument(ref)),
      );
    }
  }
  return lines;
}

async function tracesOfLeaver() {
  const marks = [leaver.uid, leaver.handle, leaver.email, ownPostId];
  const logins = (await context.auth.listUsers()).users.map(user => user.email);
  return [
    ...(await everyDocument(context.db)),
    ...context.storedFiles(),
    ...logins,
  ]
    .filter(line => marks.some(mark => line.includes(mark)))
    .map(line => line.split(' ')[0]);
}

beforeEach(async () => {
  context = await createWristContext();
  [leaver, friend] = await Promise.all([
    newMember(context),
    newMember(context),
  ]);
  ownPostId = await newPost(context, leaver);
  friendsPostId = await newPost(context, friend);
  await deletePost.run(context, leaver, {
    postId: await newPost(context, leaver),
  });
  await Promise.all([
    ...['avatars', 'posts'].map(async folder =>
      uploadSamplePhoto(context, leaver.uid, folder, await plainJpeg()),
    ),
    ...['watchlist/one', 'finderQueries/one/parts/two'].map(path =>
      context.db.doc(`members/${leaver.uid}/${path}`).set({}),
    ),
    context.db
      .doc(`members/${friend.uid}/blocks/${leaver.uid}`)
      .set({userId: leaver.uid}),
    saveToken(),
  ]);
  await like(friend, friendsPostId);
  for (const act of [like, report]) {
    await act(leaver, friendsPostId);
    await act(friend, ownPostId);
  }
});

afterEach(() => jest.restoreAllMocks());

test('nothing of the member is left in any collection or the media folder but the tombstone', async () => {
  await expect(leave(friend.handle)).rejects.toThrow('profile/handleMismatch');
  await expect(deleteAccount.run(context, newGuest(), leaver)).rejects.toThrow(
    'common/signInNeeded',
  );
  expect((await tracesOfLeaver()).length).toBeGreaterThan(20);

  await leave(`@${leaver.handle.toUpperCase()}`);
  expect(await tracesOfLeaver()).toEqual([`tombstones/${leaver.uid}`]);
  await leave();
  expect(await stored(context, `posts/${friendsPostId}`)).toMatchObject({
    likeCount: 1,
    status: 'visible',
  });
  expect(context.storedFiles()).toHaveLength(1);
});

test('after a crash the posts and handle are already gone, and the sweep finishes the rest', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(context.db, 'recursiveDelete')
    .mockRejectedValueOnce(new Error('crash'));
  await leave();
  expect((await stored(context, `posts/${ownPostId}`)).status).toBe('deleted');
  await renameProfile.run(context, friend, leaver);
  await renameProfile.run(context, friend, friend);

  context.clock.now = Date.now() + HOUR;
  jest.spyOn(context.media, 'remove').mockRejectedValueOnce(new Error('down'));
  await expect(sweepDeletedAccounts.run(context)).rejects.toThrow('down');
  expect(await sweepDeletedAccounts.run(context)).toEqual({accounts: 1});
  expect(await tracesOfLeaver()).toEqual([`tombstones/${leaver.uid}`]);
  expect((await stored(context, `posts/${friendsPostId}`)).likeCount).toBe(1);
  expect(await sweepDeletedAccounts.run(context)).toEqual({accounts: 0});
});

test('a write that was under way during the deletion is swept too', async () => {
  await leave();
  await sweepDeletedAccounts.run(context);
  await context.db.doc(`members/${leaver.uid}/alerts/late`).set({});
  await sweepDeletedAccounts.run(context);
  expect(await tracesOfLeaver()).toEqual([`tombstones/${leaver.uid}`]);
});

test('the old token can write nothing', async () => {
  const {db} = await createTestClient(context, leaver);
  const block = () =>
    setDoc(doc(db, `members/${leaver.uid}/blocks/${friend.uid}`), {
      userId: friend.uid,
      createdAt: serverTimestamp(),
    });
  await block();
  await leave();
  await expect(block()).rejects.toMatchObject({code: 'permission-denied'});
  for (const attempt of [
    () =>
      createProfile.run(context, leaver, {
        handle: 'again',
        currency: 'USD',
        acceptsTerms: true,
      }),
    () => renameProfile.run(context, leaver, {handle: 'again'}),
    () => newPost(context, leaver),
    () => like(leaver, friendsPostId),
    () => report(leaver, friendsPostId),
    saveToken,
  ]) {
    await expect(attempt()).rejects.toThrow('common/signInNeeded');
  }
});
