import {TZDate} from '@date-fns/tz';
import {partsOfDay} from '../../lib/Helpers/dayHelper';
import type {PerUsd, RateHistory} from '../../types/money';
import type {Day} from '../../types/prices';

const PUBLICATION_HOUR = 16;
const RATE_DIGITS = 9;

export interface DayRates {
  day: Day;
  perUsd: PerUsd;
}

/** The bank quotes units per euro. Null without the dollar, which all the others go through. */
export function fromEuroRates(
  day: Day,
  perEuro: Record<string, number>,
): DayRates | null {
  const dollar = perEuro.USD;
  return dollar
    ? {
        day,
        perUsd: Object.fromEntries(
          Object.entries({...perEuro, EUR: 1}).map(([currency, rate]) => [
            currency,
            Number((rate / dollar).toPrecision(RATE_DIGITS)),
          ]),
        ),
      }
    : null;
}

/** Rates date from their publication, since the time of fetching would hide a stalled feed. */
export function publicationTimeOf(day: Day): number {
  const {year, month, date} = partsOfDay(day);
  return new TZDate(
    year,
    month,
    date,
    PUBLICATION_HOUR,
    'Europe/Berlin',
  ).getTime();
}

/** One currency's history with these days laid over it. */
export function mergeRates(
  currency: string,
  stored: RateHistory | undefined,
  days: DayRates[],
): RateHistory {
  const byDay = new Map(
    stored?.perUsd.map((rate, index) => [stored.firstDay + index, rate]),
  );
  for (const {day, perUsd} of days) {
    if (perUsd[currency]) {
      byDay.set(day, perUsd[currency]);
    }
  }
  const firstDay = Math.min(...byDay.keys());
  const lastDay = Math.max(...byDay.keys());
  return {
    currency,
    firstDay,
    perUsd: Array.from(
      {length: lastDay - firstDay + 1},
      (_, index) => byDay.get(firstDay + index) ?? 0,
    ),
    asOf: publicationTimeOf(lastDay),
  };
}
