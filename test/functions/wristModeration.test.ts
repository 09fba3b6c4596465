import {setBan} from '../../functions/Services/banService';
import {spendAllowance} from '../../functions/Services/rateLimitService';
import {
  REPORT_LIMIT,
  reportPost,
  reviewPost,
} from '../../functions/Services/reportService';
import {DAY} from '../../lib/Helpers/timeHelper';
import {newMember} from '../support/server';
import {createWristContext, newCrowd, newPost, stored} from '../support/wrist';

let context, author, moderator, crowd, postId;

const report = (member, reason = 'spam') =>
  reportPost.run(context, member, {postId, reason});
const review = (verdict, member = moderator) =>
  reviewPost.run(context, member, {postId, verdict});
const ban = ({uid}, isBanned, member = moderator) =>
  setBan.run(context, member, {userId: uid, isBanned});
const status = async () => (await stored(context, `posts/${postId}`)).status;
const reportCase = () => stored(context, `reportCases/${postId}`);

async function reportInTurn(members) {
  for (const member of members) {
    await report(member);
  }
}

beforeAll(async () => {
  context = await createWristContext();
  moderator = await newMember(context, {isModerator: true});
  crowd = await newCrowd(context, 6);
});

beforeEach(async () => {
  author = await newMember(context);
  postId = await newPost(context, author);
});

test('it takes three different members to hide a post, and the case names none of them', async () => {
  await reportInTurn([crowd[0], crowd[0], crowd[0], crowd[1]]);
  expect(await status()).toBe('visible');
  await report(crowd[2], 'not_watch');
  expect(await status()).toBe('hidden');
  expect(await reportCase()).toEqual({
    state: 'open',
    count: 3,
    reasons: {spam: 2, not_watch: 1},
    updatedAt: expect.anything(),
  });
});

test('three reports at the same moment all count', async () => {
  await Promise.all(crowd.slice(0, 3).map(member => report(member)));
  expect([await status(), (await reportCase()).count]).toEqual(['hidden', 3]);
});

test('Dismiss restores a post, and only new reporters can hide it again', async () => {
  await reportInTurn(crowd.slice(0, 3));
  await review('restore');
  await reportInTurn(crowd.slice(0, 3));
  expect([await status(), await reportCase()]).toEqual(['visible', undefined]);
  await reportInTurn(crowd.slice(3, 5));
  expect(await status()).toBe('visible');
  await report(crowd[5]);
  expect(await status()).toBe('hidden');
});

test('a post hidden by hand stays decided until a moderator restores it', async () => {
  await review('hide');
  await report(crowd[0]);
  expect([await status(), (await reportCase()).state]).toEqual([
    'hidden',
    'hidden',
  ]);
  await expect(review('restore', author)).rejects.toThrow('common/refused');
  await review('restore');
  expect(await status()).toBe('visible');
});

test('a ban stops posting and reporting until it is lifted', async () => {
  await expect(ban(author, true, crowd[0])).rejects.toThrow('common/refused');
  await expect(ban(moderator, true)).rejects.toThrow('moderation/isModerator');
  await expect(ban({uid: 'gone'}, true)).rejects.toThrow(
    'moderation/memberGone',
  );
  await ban(author, true);
  await expect(newPost(context, author)).rejects.toThrow('account/banned');
  await expect(report(author)).rejects.toThrow('account/banned');
  await ban(author, false);
  await expect(newPost(context, author)).resolves.toEqual(expect.any(String));
});

test('a report needs a listed reason and someone else’s post', async () => {
  await expect(report(crowd[0], 'dull')).rejects.toThrow('common/invalid');
  await expect(report(author)).rejects.toThrow('common/refused');
});

test('reports stop at the daily limit and start again a day later', async () => {
  const zealot = await newMember(context);
  for (let used = 0; used < REPORT_LIMIT.most; used++) {
    await spendAllowance(context, REPORT_LIMIT, zealot.uid);
  }
  await expect(report(zealot)).rejects.toThrow('moderation/reportLimit');
  context.clock.now = Date.now() + DAY;
  await expect(report(zealot)).resolves.toBeNull();
});
