import type {Reference} from '../../types/catalogue';
import type {RateHistory} from '../../types/money';
import type {
  Change,
  MedianPoint,
  PriceSummary,
  Quote,
} from '../../types/prices';
import {dayAt} from './dayHelper';
import {areRatesStale} from './moneyHelper';
import {medianAt, rateOn} from './rateHistoryHelper';

export const CHANGE_DAYS = 30;
const CHANGE_DAYS_LEEWAY = 3;
const THIN_BELOW_SAMPLES = 10;
const STALE_AFTER_DAYS = 3;

/** Amount, percentage and direction, all from the same two points. Null when either has no rate. */
export function changeBetween(
  earlier: MedianPoint,
  later: MedianPoint,
  rates: RateHistory | null,
): Change | null {
  const from = medianAt(earlier, rates);
  const to = medianAt(later, rates);
  if (!from || !to) {
    return null;
  }
  const amount = to.amount - from.amount;
  const size = Math.round((Math.abs(amount) / from.amount) * 1000) / 10;
  const direction = size === 0 ? 'flat' : amount > 0 ? 'rise' : 'fall';
  return {
    difference: {amount, currency: to.currency},
    percent: direction === 'fall' ? -size : size,
    direction,
    days: later.day - earlier.day,
  };
}

/** The span to name for a change: 30 when it is about that, else the true one. */
export function namedSpanOf({days}: Change): number {
  return Math.abs(days - CHANGE_DAYS) <= CHANGE_DAYS_LEEWAY
    ? CHANGE_DAYS
    : days;
}

export function quoteOf(
  reference: Reference,
  brandName: string,
  summary: PriceSummary | undefined,
  {
    rates,
    locale,
    now,
  }: {rates: RateHistory | null; locale: string; now: number},
): Quote {
  const {latest = null, trail = [], check = null} = summary ?? {};
  const converted = latest && medianAt(latest, rates);
  const earlier = trail.length > 1 ? trail[0] : undefined;
  return {
    reference,
    brandName,
    locale,
    latest,
    check,
    median:
      converted ?? (latest && {amount: latest.medianUsd, currency: 'USD'}),
    change:
      latest && earlier
        ? changeBetween({day: earlier[0], medianUsd: earlier[1]}, latest, rates)
        : null,
    trail: trail
      .map(step => ({
        day: step[0],
        amount: step[1] * (rateOn(rates, step[0]) ?? 0),
      }))
      .filter(step => step.amount > 0),
    isApproximate: Boolean(
      converted && rates && areRatesStale(rates.asOf, now),
    ),
    isThin: latest !== null && latest.sampleCount < THIN_BELOW_SAMPLES,
    isStale: latest !== null && dayAt(now) - latest.day > STALE_AFTER_DAYS,
  };
}

export function watchNameOf({
  brandName,
  reference,
}: Pick<Quote, 'brandName' | 'reference'>): string {
  return `${brandName} ${reference.name} ${reference.refNumber}`;
}
