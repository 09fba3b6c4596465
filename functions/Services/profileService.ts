import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {createProfileCall, renameProfileCall} from '../../types/account';
import {Failure} from '../../types/failure';
import {defineCallable} from '../context';
import {requireUnbanned} from './banService';
import {handlePath} from './standingService';

async function claimHandle(
  db: Firestore,
  transaction: Transaction,
  handle: string,
  uid: string,
) {
  const claim = await transaction.get(db.doc(handlePath(handle)));
  if (claim.exists && claim.get('uid') !== uid) {
    throw new Failure('account/handleTaken');
  }
  transaction.set(claim.ref, {uid});
}

export const createProfile = defineCallable(
  createProfileCall,
  async ({db, auth, now}, {uid}, {handle, currency}) => {
    const [user] = uid ? (await auth.getUsers([{uid}])).users : [];
    if (!user) {
      throw new Failure('common/signInNeeded');
    }
    if (!user.emailVerified) {
      throw new Failure('account/unconfirmed');
    }
    const profileRef = db.doc(`profiles/${uid}`);
    await db.runTransaction(async transaction => {
      const [profile, tombstone] = await transaction.getAll(
        profileRef,
        db.doc(`tombstones/${uid}`),
      );
      if (tombstone?.exists) {
        throw new Failure('common/signInNeeded');
      }
      // A retry after a lost answer finds its work done.
      if (profile?.exists) {
        return;
      }
      await claimHandle(db, transaction, handle, user.uid);
      const createdAt = new Date(now());
      transaction.set(profileRef, {handle, avatarPath: null, createdAt});
      transaction.set(db.doc(`standings/${uid}`), {
        isModerator: false,
        isBanned: false,
        termsAcceptedAt: createdAt,
      });
      transaction.set(db.doc(`members/${uid}`), {
        currency,
        pushLikes: true,
        emailAlerts: false,
      });
    });
    return null;
  },
);

export const renameProfile = defineCallable(
  renameProfileCall,
  async (context, caller, {handle}) => {
    const {db} = context;
    const {uid} = await requireUnbanned(context, caller);
    await db.runTransaction(async transaction => {
      const profile = await transaction.get(db.doc(`profiles/${uid}`));
      const oldPath = handlePath(profile.get('handle'));
      await claimHandle(db, transaction, handle, uid);
      if (oldPath !== handlePath(handle)) {
        transaction.delete(db.doc(oldPath));
      }
      transaction.update(profile.ref, {handle});
    });
    return null;
  },
);
