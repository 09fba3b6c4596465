import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import {DAY} from '../../lib/Helpers/timeHelper';
import {Failure} from '../../types/failure';
import {
  reportPostCall,
  REPORTS_TO_HIDE,
  reviewPostCall,
} from '../../types/moderation';
import {defineCallable} from '../context';
import {requireUnbanned} from './banService';
import {spendAllowance, type RateLimit} from './rateLimitService';
import {requireModerator} from './standingService';

export const REPORT_LIMIT: RateLimit = {
  name: 'reports',
  most: 50,
  windowMs: DAY,
  reason: 'moderation/reportLimit',
};

async function requirePost(
  db: Firestore,
  transaction: Transaction,
  postId: string,
) {
  const post = await transaction.get(db.doc(`posts/${postId}`));
  if (!post.exists || post.get('status') === 'deleted') {
    throw new Failure('wrist/postGone');
  }
  return post;
}

export const reportPost = defineCallable(
  reportPostCall,
  async (context, caller, {postId, reason}) => {
    const {db, now} = context;
    const {uid} = await requireUnbanned(context, caller);
    await spendAllowance(context, REPORT_LIMIT, uid);
    const reportRef = db.doc(`reports/${postId}_${uid}`);
    const caseRef = db.doc(`reportCases/${postId}`);
    await db.runTransaction(async transaction => {
      const post = await requirePost(db, transaction, postId);
      if (post.get('userId') === uid) {
        throw new Failure('common/refused');
      }
      const [report, reportCase] = await transaction.getAll(reportRef, caseRef);
      // A report outlives its dismissal, so the same members cannot hide a post twice.
      if (report?.exists) {
        return;
      }
      const createdAt = new Date(now());
      const count = (reportCase?.get('count') ?? 0) + 1;
      transaction.create(reportRef, {
        postId,
        reporterId: uid,
        reason,
        createdAt,
      });
      transaction.set(
        caseRef,
        {
          state: reportCase?.get('state') ?? 'open',
          count,
          reasons: {[reason]: FieldValue.increment(1)},
          updatedAt: createdAt,
        },
        {merge: true},
      );
      if (count >= REPORTS_TO_HIDE) {
        transaction.update(post.ref, {status: 'hidden'});
      }
    });
    return null;
  },
);

export const reviewPost = defineCallable(
  reviewPostCall,
  async (context, caller, {postId, verdict}) => {
    const {db, now} = context;
    await requireModerator(context, caller);
    const caseRef = db.doc(`reportCases/${postId}`);
    await db.runTransaction(async transaction => {
      const post = await requirePost(db, transaction, postId);
      if (verdict === 'hide') {
        transaction
          .update(post.ref, {status: 'hidden'})
          .set(
            caseRef,
            {state: 'hidden', updatedAt: new Date(now())},
            {merge: true},
          );
      } else {
        transaction.update(post.ref, {status: 'visible'}).delete(caseRef);
      }
    });
    return null;
  },
);
