import {withDeadline} from '../../lib/Helpers/deadlineHelper';
import {spellsHandle} from '../../lib/Helpers/handleHelper';
import {HOUR, SECOND} from '../../lib/Helpers/timeHelper';
import {deleteAccountCall} from '../../types/accountDeletion';
import {Failure} from '../../types/failure';
import {defineCallable, type Job, type ServerContext} from '../context';
import {deleteMatches, tryEach} from '../Helpers/writeHelper';
import {removeLike} from './likeService';
import {clearAwayPost, removePhoto, withdrawPost} from './postRemovalService';
import {handlePath} from './standingService';

const FIRST_SWEEP_MS = 8 * SECOND;
/** A call or a job that began before the deletion may write for this long. */
const LATE_WRITES_MS = HOUR;

const ownedBy = ({db}: ServerContext, collection: string, uid: string) =>
  db.collection(collection).where('userId', '==', uid);

/** Ends the membership and frees the handle. The tombstone tells the sweep to do the rest. */
function closeAccount({db, now}: ServerContext, uid: string, typed: string) {
  return db.runTransaction(async transaction => {
    const tombstone = await transaction.get(db.doc(`tombstones/${uid}`));
    // A retry after a lost answer finds its work done.
    if (tombstone.exists) {
      return;
    }
    const profile = await transaction.get(db.doc(`profiles/${uid}`));
    if (!profile.exists) {
      throw new Failure('common/signInNeeded');
    }
    if (!spellsHandle(typed, profile.get('handle'))) {
      throw new Failure('profile/handleMismatch');
    }
    transaction
      .create(tombstone.ref, {deletedAt: new Date(now()), isSwept: false})
      .delete(profile.ref)
      .delete(db.doc(handlePath(profile.get('handle'))))
      .delete(db.doc(`standings/${uid}`));
  });
}

async function withdrawPostsAndLogin(context: ServerContext, uid: string) {
  const {docs} = await ownedBy(context, 'posts', uid).get();
  await tryEach(
    docs.filter(post => post.get('status') !== 'deleted'),
    post => withdrawPost(context, post),
  );
  await context.auth.deleteUser(uid).catch((error: {code?: string}) => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });
}

/** Safe to repeat from any point. Files go last, so that a store that is down keeps nothing private alive. */
async function eraseRest(context: ServerContext, uid: string) {
  const {db} = context;
  const readOwned = async (collection: string) =>
    (await ownedBy(context, collection, uid).get()).docs;

  await Promise.all([
    db.recursiveDelete(db.doc(`members/${uid}`)),
    deleteMatches(ownedBy(context, 'pushTokens', uid)),
    deleteMatches(db.collection('reports').where('reporterId', '==', uid)),
    deleteMatches(db.collectionGroup('blocks').where('userId', '==', uid)),
  ]);
  await tryEach(await readOwned('likes'), async like => {
    // A like can outlast its post, and then has no count to correct.
    if (!(await removeLike(context, like.get('postId'), uid))) {
      await like.ref.delete();
    }
  });
  await tryEach(await readOwned('posts'), async post => {
    await clearAwayPost(context, post.id);
    await post.ref.delete();
  });
  await tryEach(await readOwned('photos'), photo =>
    removePhoto(context, photo),
  );
}

export const deleteAccount = defineCallable(
  deleteAccountCall,
  async (context, {uid}, {handle}) => {
    if (!uid) {
      throw new Failure('common/signInNeeded');
    }
    await closeAccount(context, uid, handle);
    // The account is closed, so the member is told so whatever happens next.
    try {
      await withdrawPostsAndLogin(context, uid);
      await withDeadline(eraseRest(context, uid), FIRST_SWEEP_MS);
    } catch (error) {
      console.error(`A deleted account is left to the sweep: ${error}`);
    }
    return null;
  },
);

export const sweepDeletedAccounts: Job = {
  name: 'sweepDeletedAccounts',
  schedule: '*/30 * * * *',
  async run(context) {
    const startedAt = context.now();
    const unswept = await context.db
      .collection('tombstones')
      .where('isSwept', '==', false)
      .get();
    await tryEach(unswept.docs, async tombstone => {
      await withdrawPostsAndLogin(context, tombstone.id);
      await eraseRest(context, tombstone.id);
      if (tombstone.get('deletedAt').toMillis() + LATE_WRITES_MS <= startedAt) {
        await tombstone.ref.update({isSwept: true});
      }
    });
    return {accounts: unswept.size};
  },
};
