import {uploadSamplePhoto} from '../../dev/samples/samplePost';
import {setLike} from '../../functions/Services/likeService';
import {
  PHOTO_LIMITS,
  reservePhoto,
  sweepPhotos,
} from '../../functions/Services/photoService';
import {deletePost} from '../../functions/Services/postRemovalService';
import {reportPost, reviewPost} from '../../functions/Services/reportService';
import {readPost, readPostPage} from '../../lib/Apis/posts';
import {DAY} from '../../lib/Helpers/timeHelper';
import {createTestClient} from '../support/client';
import {newMember} from '../support/server';
import {
  createWristContext,
  newPost,
  plainJpeg,
  readerOf,
  stored,
  writePosts,
} from '../support/wrist';

let context, author, other;

const reserve = (member, photoId, server = context) =>
  reservePhoto.run(server, member, {folder: 'posts', photoId});
const newReader = async member =>
  readerOf(await createTestClient(context, member), member);

async function readModels(member, filter) {
  const reader = await newReader(member);
  const models = [];
  let cursor = null;
  do {
    const {posts, next} = await readPostPage(reader, filter, cursor);
    models.push(...posts.map(post => post.model));
    cursor = next;
  } while (cursor);
  return models;
}

beforeEach(async () => {
  context = await createWristContext();
  [author, other] = await Promise.all([newMember(context), newMember(context)]);
});

describe('the feed', () => {
  const numbered = (length, fieldsOf) =>
    Array.from({length}, (_, index) => ({
      userId: author.uid,
      model: `No. ${index}`,
      ...fieldsOf(index),
    }));

  test('follows 70 brands, newest first, with no post missed or repeated', async () => {
    const posts = numbered(100, index => ({
      brandId: `brand-${(index * 37) % 90}`,
      createdAt: new Date(1e12 - index),
    }));
    const brandIds = Array.from({length: 70}, (_, index) => `brand-${index}`);
    await writePosts(context, posts);
    expect(await readModels(other, {kind: 'brands', brandIds})).toEqual(
      posts
        .filter(post => brandIds.includes(post.brandId))
        .map(post => post.model),
    );
  });

  test('pages through posts of the same millisecond', async () => {
    const posts = numbered(30, index => ({
      createdAt: new Date(1e12),
      status: index % 2 ? 'hidden' : 'visible',
    }));
    await writePosts(context, posts);
    expect((await readModels(author, {kind: 'latest'})).sort()).toEqual(
      posts.map(post => post.model).sort(),
    );
  });

  test('shows a hidden post to its author alone', async () => {
    const postId = await newPost(context, author, {status: 'hidden'});
    expect(await readModels(author, {kind: 'own'})).toEqual(['Railmaster']);
    expect(await readModels(other, {kind: 'latest'})).toEqual([]);
    for (const id of [postId, 'missing', 'not/an/id']) {
      expect(await readPost(await newReader(other), id)).toBeNull();
    }
  });
});

describe('reserving a photo', () => {
  test('counts a retry once, and stops at the daily limit', async () => {
    await reserve(author, 'photo0');
    for (let used = 0; used < PHOTO_LIMITS.posts.most; used++) {
      await reserve(author, `photo${used}`);
    }
    await expect(reserve(author, 'oneMore')).rejects.toThrow('wrist/postLimit');
    context.clock.now = Date.now() + DAY;
    expect(await reserve(author, 'oneMore')).toEqual({
      path: `posts/${author.uid}/oneMore.jpg`,
      isInUse: false,
    });
  });

  test('tells a retry that its post exists, and gives the id to nobody else', async () => {
    const postId = await newPost(context, author);
    expect((await reserve(author, postId)).isInUse).toBe(true);
    await expect(reserve(other, postId)).rejects.toThrow('common/refused');
  });

  test('is refused by a server that could never remove the file', async () => {
    await expect(
      reserve(author, 'one', {...context, media: undefined}),
    ).rejects.toThrow('wrist/unavailable');
  });
});

test('only the author deletes a post, and its photo, likes and reports go with it', async () => {
  const postId = await newPost(context, author, {caption: 'Private after all'});
  const moderator = await newMember(context, {isModerator: true});
  await setLike.run(context, other, {postId, isLiked: true});
  await reportPost.run(context, other, {postId, reason: 'spam'});
  await expect(deletePost.run(context, moderator, {postId})).rejects.toThrow(
    'common/refused',
  );

  await deletePost.run(context, author, {postId});
  await deletePost.run(context, author, {postId});
  expect(await stored(context, `posts/${postId}`)).toEqual({
    userId: author.uid,
    status: 'deleted',
  });
  expect(context.storedFiles()).toEqual([]);
  for (const name of [
    'likes',
    'reports',
    'reportCases',
    'photos',
    'quietHours',
  ]) {
    expect((await context.db.collection(name).get()).size).toBe(0);
  }
  await expect(
    reviewPost.run(context, moderator, {postId, verdict: 'restore'}),
  ).rejects.toThrow('wrist/postGone');
});

test('the sweep removes abandoned uploads and what a failed deletion left, and nothing in use', async () => {
  const keptId = await newPost(context, author);
  const postId = await newPost(context, author);
  const upload = async folder =>
    (await uploadSamplePhoto(context, author.uid, folder, await plainJpeg()))
      .path;
  await upload('posts');
  await upload('avatars');
  const avatarPath = await upload('avatars');
  await context.db.doc(`profiles/${author.uid}`).update({avatarPath});

  const log = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(context.media, 'remove').mockRejectedValueOnce(new Error('down'));
  await deletePost.run(context, author, {postId});
  log.mockRestore();
  await sweepPhotos.run(context);
  expect(context.storedFiles()).toHaveLength(4);

  context.clock.now = Date.now() + DAY;
  await sweepPhotos.run(context);
  expect(context.storedFiles().sort()).toEqual([
    avatarPath,
    `posts/${author.uid}/${keptId}.jpg`,
  ]);
});
