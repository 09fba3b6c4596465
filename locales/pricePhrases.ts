import {dayAt, partsOfDay} from '../lib/Helpers/dayHelper';
import {formatMoney} from '../lib/Helpers/moneyHelper';
import type {Change, Day} from '../types/prices';
import {i18n} from './i18n';

const SIGNS = {rise: '+', fall: '−', flat: ''};
const YEARLESS_DAYS = 180;

export function monthName(month: number): string {
  return i18n.t('trends:months').split(' ')[month] ?? '';
}

/** "6 Jan", with the year once that could be in doubt. */
export function describeDay(day: Day, now = Date.now()): string {
  const {year, month, date} = partsOfDay(day);
  const isRecent = Math.abs(dayAt(now) - day) <= YEARLESS_DAYS;
  return i18n.t(isRecent ? 'trends:day' : 'trends:dayAndYear', {
    date,
    month: monthName(month),
    year,
  });
}

export function describePercent({direction, percent}: Change): string {
  return `${SIGNS[direction]}${Math.abs(percent).toFixed(1)}%`;
}

export function describeDifference(
  {direction, difference}: Change,
  locale: string,
): string {
  const size = {...difference, amount: Math.abs(difference.amount)};
  return SIGNS[direction] + formatMoney(size, locale);
}
