import type {Timestamp} from 'firebase-admin/firestore';
import {Failure, type FailureReason} from '../../types/failure';
import type {ServerContext} from '../context';
import {hashOf} from '../Helpers/hashHelper';

export interface RateLimit {
  name: string;
  most: number;
  windowMs: number;
  reason?: FailureReason;
}

/** Counts one use by `who`, or refuses. A window starts at its first use. */
export async function spendAllowance(
  {db, now}: ServerContext,
  limit: RateLimit,
  who: string,
) {
  const ref = db.doc(`rateLimits/${hashOf(limit.name, who)}`);
  const isAllowed = await db.runTransaction(async transaction => {
    const stored = (await transaction.get(ref)).data() as
      | {count: number; expiresAt: Timestamp}
      | undefined;
    const current =
      stored && stored.expiresAt.toMillis() > now()
        ? stored
        : {count: 0, expiresAt: new Date(now() + limit.windowMs)};
    if (current.count >= limit.most) {
      return false;
    }
    transaction.set(ref, {
      count: current.count + 1,
      expiresAt: current.expiresAt,
    });
    return true;
  });
  if (!isAllowed) {
    throw new Failure(limit.reason ?? 'common/tooOften');
  }
}
