import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {Failure} from '../../types/failure';
import {deletePostCall} from '../../types/post';
import {defineCallable, type ServerContext} from '../context';
import {deleteMatches, isWritten} from '../Helpers/writeHelper';
import {requireMember} from './standingService';

/** The record goes last, so that a file which could not be removed is tried again. */
export async function removePhoto(
  {media}: ServerContext,
  photo: DocumentSnapshot,
) {
  if (!media) {
    throw new Error('No MediaStore is handed in. See docs/media-and-push.md.');
  }
  await media.remove(photo.get('path'));
  await photo.ref.delete();
}

/** Takes a post out of every feed and the Reports queue, and blanks it. */
export function withdrawPost({db}: ServerContext, post: DocumentSnapshot) {
  return db
    .batch()
    .set(post.ref, {userId: post.get('userId'), status: 'deleted'})
    .delete(db.doc(`reportCases/${post.id}`))
    .commit();
}

/** Removes all that hung on a withdrawn post. Safe to repeat. */
export async function clearAwayPost(context: ServerContext, postId: string) {
  const {db} = context;
  const [photo] = await Promise.all([
    db.doc(`photos/${postId}`).get(),
    db.doc(`quietHours/${postId}`).delete(),
    deleteMatches(db.collection('likes').where('postId', '==', postId)),
    deleteMatches(db.collection('reports').where('postId', '==', postId)),
  ]);
  if (photo.get('folder') === 'posts') {
    await removePhoto(context, photo);
  }
}

export const deletePost = defineCallable(
  deletePostCall,
  async (context, caller, {postId}) => {
    const {db, now} = context;
    const {uid} = await requireMember(context, caller);
    const post = await db.doc(`posts/${postId}`).get();
    if (post.get('userId') !== uid) {
      throw new Failure('common/refused');
    }
    await isWritten(
      db.doc(`photos/${postId}`).update({checkAt: new Date(now())}),
    );
    await withdrawPost(context, post);
    await clearAwayPost(context, postId).catch((error: Error) =>
      console.error(`A deleted post is left to the sweep: ${error.message}`),
    );
    return null;
  },
);
