import type {RateHistory} from '../../types/money';
import type {MedianPoint} from '../../types/prices';
import type {Target} from '../../types/watchlist';
import {medianAt} from './rateHistoryHelper';

/** A new point, and the one that targets were last judged on. */
export interface PriceMove {
  previous: MedianPoint | null;
  latest: MedianPoint;
}

/** Judged in the target's own currency, on the whole amount that the member sees. */
export function isTargetMet(
  target: Target,
  point: MedianPoint,
  rates: RateHistory | null,
): boolean {
  const median = medianAt(point, rates);
  if (median?.currency !== target.currency) {
    return false;
  }
  const amount = Math.round(median.amount);
  return target.direction === 'below'
    ? amount <= target.amount
    : amount >= target.amount;
}

/** True for the first point that meets a target, and again only after one that did not. */
export function crossesTarget(
  target: Target,
  {previous, latest}: PriceMove,
  rates: RateHistory | null,
): boolean {
  const counts = (point: MedianPoint | null) =>
    point !== null &&
    point.day > target.afterDay &&
    isTargetMet(target, point, rates);
  return counts(latest) && !counts(previous);
}
