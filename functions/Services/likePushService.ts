import {FieldValue, type DocumentSnapshot} from 'firebase-admin/firestore';
import {withDeadline} from '../../lib/Helpers/deadlineHelper';
import {HOUR, SECOND} from '../../lib/Helpers/timeHelper';
import type {PushMessage} from '../../types/push';
import type {Job, ServerContext} from '../context';
import {isWritten, tryEach} from '../Helpers/writeHelper';
import {readPushTokens} from './pushTokenService';

const SEND_DEADLINE_MS = 8 * SECOND;

const endOf = (quietHour: DocumentSnapshot): number =>
  quietHour.get('expiresAt')?.toMillis() ?? 0;

async function wantsPushes({db}: ServerContext, uid: string) {
  return (await db.doc(`members/${uid}`).get()).get('pushLikes') === true;
}

/** When the author may be told of a new like. Undefined when they never are. */
export async function findAnnouncementTime(
  context: ServerContext,
  post: DocumentSnapshot,
  likerId: string,
): Promise<Date | undefined> {
  const authorId: string = post.get('userId');
  if (!context.push || authorId === likerId) {
    return undefined;
  }
  const [isWanted, quietHour] = await Promise.all([
    wantsPushes(context, authorId),
    context.db.doc(`quietHours/${post.id}`).get(),
  ]);
  return isWanted
    ? new Date(Math.max(context.now(), endOf(quietHour)))
    : undefined;
}

/** True for exactly one of any number of callers, once an hour. */
async function startQuietHour({db, now}: ServerContext, postId: string) {
  const last = await db.doc(`quietHours/${postId}`).get();
  const next = {expiresAt: new Date(now() + HOUR)};
  return (
    endOf(last) <= now() &&
    isWritten(
      last.exists
        ? last.ref.update(next, {lastUpdateTime: last.updateTime})
        : last.ref.create(next),
    )
  );
}

function describeLikes(count: number, model: string): PushMessage {
  return count === 1
    ? {title: 'New like', body: `A collector liked your ${model}.`}
    : {title: 'New likes', body: `${count} collectors liked your ${model}.`};
}

/** Sends one push for the likes that are waiting, unless the post is in its quiet hour. */
export async function announceLikes(context: ServerContext, postId: string) {
  const {db, push} = context;
  if (!push || !(await startQuietHour(context, postId))) {
    return;
  }
  const [post, waiting] = await Promise.all([
    db.doc(`posts/${postId}`).get(),
    db
      .collection('likes')
      .where('postId', '==', postId)
      .orderBy('announceAt')
      .get(),
  ]);
  const isDue =
    !waiting.empty &&
    post.get('status') === 'visible' &&
    (await wantsPushes(context, post.get('userId')));
  const tokens = isDue ? await readPushTokens(context, post.get('userId')) : [];
  if (tokens.length > 0) {
    await withDeadline(
      push.send(tokens, describeLikes(waiting.size, post.get('model'))),
      SEND_DEADLINE_MS,
    );
  }
  await tryEach(waiting.docs, like =>
    isWritten(like.ref.update({announceAt: FieldValue.delete()})),
  );
}

export const sendLikePushes: Job = {
  name: 'sendLikePushes',
  schedule: '*/5 * * * *',
  async run(context) {
    const due = await context.db
      .collection('likes')
      .where('announceAt', '<=', new Date(context.now()))
      .get();
    const postIds = new Set<string>(due.docs.map(like => like.get('postId')));
    await tryEach([...postIds], postId => announceLikes(context, postId));
    return {likes: due.size, posts: postIds.size};
  },
};
