import {
  PENDING_MS,
  QUERIES_A_DAY,
  type FinderQuery,
  type FinderQuota,
} from '../../types/finder';
import {DAY, utcDayOf} from './timeHelper';

export const finderQueriesPath = (uid: string) =>
  `members/${uid}/finderQueries`;

export const finderQuotaPath = (uid: string, now: number) =>
  `members/${uid}/finderQuota/${utcDayOf(now)}`;

/** The next midnight in UTC. */
export const quotaResetAt = (now: number) => (Math.floor(now / DAY) + 1) * DAY;

export function queriesLeft(
  claims: FinderQuota['claims'],
  now: number,
): number {
  const counted = Object.values(claims).filter(until => until > now);
  return Math.max(QUERIES_A_DAY - counted.length, 0);
}

/** A query whose server died stays pending in the database, and counts as failed. */
export function statusOf(
  {status, createdAt}: Pick<FinderQuery, 'status' | 'createdAt'>,
  now: number,
) {
  return status === 'pending' && now >= createdAt + PENDING_MS
    ? 'failed'
    : status;
}
