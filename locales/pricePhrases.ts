import {dayAt, partsOfDay} from '../lib/Helpers/dayHelper';
import {formatMoney} from '../lib/Helpers/moneyHelper';
import type {Change, Day} from '../types/prices';
import type {Target} from '../types/watchlist';
import {i18n} from './i18n';

const SIGNS = {rise: '+', fall: '−', flat: ''};
const YEARLESS_DAYS = 180;

export function monthName(month: number): string {
  return i18n.t('trends:months').split(' ')[month] ?? '';
}

function writeDay(day: Day, form: 'day' | 'dayAndYear') {
  const {year, month, date} = partsOfDay(day);
  return i18n.t(`trends:${form}`, {date, month: monthName(month), year});
}

export function describeFullDay(day: Day): string {
  return writeDay(day, 'dayAndYear');
}

/** "6 Jan", with the year once that could be in doubt. */
export function describeDay(day: Day): string {
  return writeDay(
    day,
    dayAt(Date.now()) - day <= YEARLESS_DAYS ? 'day' : 'dayAndYear',
  );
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

export function describeTarget(target: Target, locale: string): string {
  return i18n.t(`trends:target.${target.direction}`, {
    amount: formatMoney(target, locale),
  });
}
