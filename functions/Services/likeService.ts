import {FieldValue} from 'firebase-admin/firestore';
import {Failure} from '../../types/failure';
import {setLikeCall} from '../../types/post';
import {defineCallable, type ServerContext} from '../context';
import {isWritten} from '../Helpers/writeHelper';
import {requireUnbanned} from './banService';
import {announceLikes, findAnnouncementTime} from './likePushService';

const likePath = (postId: string, uid: string) => `likes/${postId}_${uid}`;

// A like and its count change in one conditional batch. A transaction would
// lock the post, and most of a crowd's likes would then fail.
async function addLike(context: ServerContext, postId: string, uid: string) {
  const {db, now} = context;
  const post = await db.doc(`posts/${postId}`).get();
  if (post.get('status') !== 'visible') {
    throw new Failure('wrist/postGone');
  }
  const announceAt = await findAnnouncementTime(context, post, uid);
  const isNew = await isWritten(
    db
      .batch()
      .create(db.doc(likePath(postId, uid)), {
        userId: uid,
        postId,
        createdAt: new Date(now()),
        announceAt,
      })
      .update(post.ref, {likeCount: FieldValue.increment(1)})
      .commit(),
  );
  if (isNew && announceAt && announceAt.getTime() <= now()) {
    await announceLikes(context, postId).catch((error: Error) =>
      console.error(`A like waits for the next push: ${error.message}`),
    );
  }
  return isNew;
}

export function removeLike({db}: ServerContext, postId: string, uid: string) {
  return isWritten(
    db
      .batch()
      .delete(db.doc(likePath(postId, uid)), {exists: true})
      .update(db.doc(`posts/${postId}`), {likeCount: FieldValue.increment(-1)})
      .commit(),
  );
}

export const setLike = defineCallable(
  setLikeCall,
  async (context, caller, {postId, isLiked}) => {
    const {uid} = await requireUnbanned(context, caller);
    const change = isLiked ? addLike : removeLike;
    return {hasChanged: await change(context, postId, uid)};
  },
);
