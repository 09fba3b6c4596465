import type {Money, RateHistory} from '../../types/money';
import type {Day, MedianPoint} from '../../types/prices';

// Well past the longest closure of the bank, which is four days at Easter.
export const MOST_CARRIED_DAYS = 10;

/**
 * Units per dollar on a day; no history means dollars. A closed day takes the last
 * rate before it, as does any day after the history ends. Null when there is none.
 */
export function rateOn(rates: RateHistory | null, day: Day): number | null {
  if (!rates) {
    return 1;
  }
  const start = Math.min(day - rates.firstDay, rates.perUsd.length - 1);
  for (let index = start; index >= start - MOST_CARRIED_DAYS; index--) {
    const rate = rates.perUsd[index];
    if (rate) {
      return rate;
    }
  }
  return null;
}

/** A point's median at its own day's rate. */
export function medianAt(
  point: MedianPoint,
  rates: RateHistory | null,
): Money | null {
  const rate = rateOn(rates, point.day);
  return rate === null
    ? null
    : {amount: point.medianUsd * rate, currency: rates?.currency ?? 'USD'};
}
