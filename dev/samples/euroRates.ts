import {range} from 'd3-array';
import {publicationTimeOf} from '../../functions/Helpers/euroRatesHelper';
import {dayAt} from '../../lib/Helpers/dayHelper';
import {DAY} from '../../lib/Helpers/timeHelper';

const ROUGH_PER_EURO = {
  USD: 1.1,
  JPY: 165,
  CZK: 25,
  DKK: 7.5,
  GBP: 0.85,
  HUF: 390,
  PLN: 4.3,
  RON: 5,
  SEK: 11,
  CHF: 0.95,
  ISK: 145,
  NOK: 11.5,
  TRY: 45,
  AUD: 1.7,
  BRL: 6,
  CAD: 1.5,
  CNY: 8,
  HKD: 8.6,
  IDR: 18000,
  ILS: 4,
  INR: 95,
  KRW: 1550,
  MXN: 20,
  MYR: 4.8,
  NZD: 1.85,
  PHP: 64,
  SGD: 1.45,
  THB: 38,
  ZAR: 20,
};

/** Invented rates per euro for the working days that are published by now, newest first. */
export function sampleEuroRates(daysBack: number, now: number) {
  return range(dayAt(now), dayAt(now) - daysBack, -1)
    .filter(
      day =>
        ![0, 6].includes(new Date(day * DAY).getUTCDay()) &&
        (day < dayAt(now) || publicationTimeOf(day) <= now),
    )
    .map(day => ({
      day,
      perEuro: Object.fromEntries(
        Object.entries(ROUGH_PER_EURO).map(([currency, rate], phase) => {
          const drift =
            0.03 * Math.sin(day / 110 + phase) +
            0.004 * Math.sin(day / 9 + 2 * phase);
          return [currency, Number((rate * (1 + drift)).toPrecision(5))];
        }),
      ),
    }));
}
