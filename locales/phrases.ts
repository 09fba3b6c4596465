import {DAY, HOUR, MINUTE} from '../lib/Helpers/timeHelper';
import {reasonOf} from '../types/failure';
import {i18n} from './i18n';

/** Words for a thrown error, or for a reason that a form's schema gave. */
export function describeFailure(error: unknown): string {
  const reason = typeof error === 'string' ? error : reasonOf(error);
  return i18n.t(reason.replace('/', ':errors.'), {
    defaultValue: i18n.t('errors.unknown'),
  });
}

export function describeAge(instant: number, now: number): string {
  const age = now - instant;
  if (age < MINUTE) {
    return i18n.t('age.now');
  }
  if (age < HOUR) {
    return i18n.t('age.minutes', {count: Math.floor(age / MINUTE)});
  }
  if (age < DAY) {
    return i18n.t('age.hours', {count: Math.floor(age / HOUR)});
  }
  if (age < 31 * DAY) {
    return i18n.t('age.days', {count: Math.floor(age / DAY)});
  }
  return new Date(instant).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function countryName(isoCode: string): string {
  return i18n.t(`countries:${isoCode}`, {defaultValue: isoCode});
}

export function currencyName(isoCode: string): string {
  return i18n.t(`currencies:${isoCode}`, {defaultValue: isoCode});
}
