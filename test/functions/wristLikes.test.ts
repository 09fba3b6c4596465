import {sendLikePushes} from '../../functions/Services/likePushService';
import {setLike} from '../../functions/Services/likeService';
import {
  dropPushToken,
  savePushToken,
} from '../../functions/Services/pushTokenService';
import {HOUR, MINUTE} from '../../lib/Helpers/timeHelper';
import {newGuest, newMember} from '../support/server';
import {createWristContext, newCrowd, newPost, stored} from '../support/wrist';

const DEVICE = {token: 'phone', platform: 'ios'};
let context, author, fans, postId;

const like = (member, isLiked = true) =>
  setLike.run(context, member, {postId, isLiked});
const likeCount = async () =>
  (await stored(context, `posts/${postId}`)).likeCount;
const setPushLikes = pushLikes =>
  context.db.doc(`members/${author.uid}`).update({pushLikes});

async function pushesAfter(waitMs) {
  context.clock.now += waitMs;
  await sendLikePushes.run(context);
  return context.pushes.map(push => push.body);
}

beforeEach(async () => {
  context = await createWristContext();
  context.clock.now = Date.now();
  [author, fans] = await Promise.all([
    newMember(context),
    newCrowd(context, 40),
  ]);
  postId = await newPost(context, author);
  await savePushToken.run(context, author, DEVICE);
});

test('a member counts once, and repeating a like or an unlike changes nothing', async () => {
  await like(fans[0]);
  await like(fans[0]);
  await like(fans[1], false);
  expect(await likeCount()).toBe(1);
  await like(fans[0], false);
  await like(fans[0], false);
  expect(await likeCount()).toBe(0);
});

test('a crowd liking at once loses no like and causes one push', async () => {
  await Promise.all(fans.map(fan => like(fan)));
  expect(await likeCount()).toBe(fans.length);
  expect(context.pushes).toHaveLength(1);
});

test('the count equals the stored likes after overlapping toggles', async () => {
  await Promise.all(
    Array.from({length: 30}, (_, tap) => like(fans[tap % 3], tap % 4 < 2)),
  );
  expect(await likeCount()).toBe(
    (await context.db.collection('likes').get()).size,
  );
});

test('likes in the quiet hour are counted in the next push, unless taken back', async () => {
  for (const fan of fans.slice(0, 4)) {
    await like(fan);
  }
  await like(fans[3], false);
  const first = 'A collector liked your Railmaster.';
  expect(await pushesAfter(59 * MINUTE)).toEqual([first]);
  expect(await pushesAfter(MINUTE)).toEqual([
    first,
    '2 collectors liked your Railmaster.',
  ]);
  await like(fans[4]);
  expect(await pushesAfter(59 * MINUTE)).toHaveLength(2);
  expect(await pushesAfter(MINUTE)).toHaveLength(3);
  expect(await pushesAfter(2 * HOUR)).toHaveLength(3);
});

test('a like whose push failed is kept, and is in the next one', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(context.push, 'send').mockRejectedValueOnce(new Error('down'));
  await like(fans[0]);
  log.mockRestore();
  expect(await likeCount()).toBe(1);
  expect(await pushesAfter(HOUR)).toHaveLength(1);
});

test('liking one’s own post counts and sends nothing', async () => {
  await like(author);
  expect(await likeCount()).toBe(1);
  expect(await pushesAfter(2 * HOUR)).toEqual([]);
});

test('with the toggle off nothing is sent, not even for a like that was waiting', async () => {
  await setPushLikes(false);
  await like(fans[0]);
  await setPushLikes(true);
  await like(fans[1]);
  await like(fans[2]);
  await setPushLikes(false);
  expect(await pushesAfter(HOUR)).toEqual([
    'A collector liked your Railmaster.',
  ]);
});

test('a device that signed out, or passed to another member, is sent nothing', async () => {
  for (const token of ['tablet', 'sold']) {
    await savePushToken.run(context, author, {...DEVICE, token});
  }
  await dropPushToken.run(context, newGuest(), {token: 'tablet'});
  await savePushToken.run(context, fans[1], {...DEVICE, token: 'sold'});
  await like(fans[0]);
  expect(context.pushes[0].tokens).toEqual(['phone']);
});

test('guests and banned members cannot like, and a hidden post takes no likes', async () => {
  await expect(like(newGuest())).rejects.toThrow('common/signInNeeded');
  await expect(
    like(await newMember(context, {isBanned: true})),
  ).rejects.toThrow('account/banned');
  await context.db.doc(`posts/${postId}`).update({status: 'hidden'});
  await expect(like(fans[0])).rejects.toThrow('wrist/postGone');
  expect(await likeCount()).toBe(0);
});
