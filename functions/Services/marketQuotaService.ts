import {sum} from 'd3-array';
import {FieldValue} from 'firebase-admin/firestore';
import {HOUR} from '../../lib/Helpers/timeHelper';
import type {MarketSource} from '../../types/listing';
import type {ServerContext} from '../context';

export type Purpose = 'search' | 'nightly';

/** marketUsage/{source}: calls made, by purpose and by hours since the epoch. */
type Usage = Partial<Record<Purpose, Record<string, number>>>;

export interface Quota {
  callsLeft: number;
  record(calls: number): Promise<unknown>;
}

/**
 * Counts over the last 24 hours, which is safe whenever a source's day begins.
 * There is no transaction, so that searches never queue on one document: calls
 * in flight can pass the limit by a few, which the reserve absorbs.
 */
export async function readQuota(
  {db, now, settings}: ServerContext,
  source: MarketSource,
  callsPerDay: number,
  purpose: Purpose,
): Promise<Quota> {
  const ref = db.doc(`marketUsage/${source}`);
  const usage: Usage = (await ref.get()).data() ?? {};
  const thisHour = Math.floor(now() / HOUR);
  const dayAgo = thisHour - 24;
  const usedSince = (firstHour: number, by: Purpose) =>
    sum(Object.entries(usage[by] ?? {}), ([hour, calls]) =>
      Number(hour) >= firstHour ? calls : 0,
    );
  // Last night's calls leave the window as tonight's enter, so the job counts only today's.
  const nightly =
    purpose === 'nightly'
      ? usedSince(thisHour - (thisHour % 24), 'nightly')
      : Math.max(usedSince(dayAgo, 'nightly'), settings.NIGHTLY_RESERVE_CALLS);
  const pastHours = Object.keys(usage[purpose] ?? {})
    .filter(hour => Number(hour) < dayAgo)
    .map(hour => [hour, FieldValue.delete()]);

  return {
    callsLeft: callsPerDay - usedSince(dayAgo, 'search') - nightly,
    record: calls =>
      ref.set(
        {
          [purpose]: {
            ...Object.fromEntries(pastHours),
            [thisHour]: FieldValue.increment(calls),
          },
        },
        {merge: true},
      ),
  };
}
