import type {Money, PerUsd} from '../../types/money';
import {HOUR} from './timeHelper';

const FRESH_RATES_MS = 48 * HOUR;

/** Unrounded. Null when either currency has no rate. */
export function convert(
  price: Money,
  currency: string,
  perUsd: PerUsd,
): Money | null {
  if (price.currency === currency) {
    return price;
  }
  const rateOf = (code: string) => (code === 'USD' ? 1 : perUsd[code]);
  const [from, to] = [rateOf(price.currency), rateOf(currency)];
  return from && to ? {amount: (price.amount / from) * to, currency} : null;
}

export function areRatesStale(asOf: number, now: number): boolean {
  return now - asOf > FRESH_RATES_MS;
}

// Building a formatter costs far more than using one, above all on Android.
const formatters = new Map<string, Intl.NumberFormat>();

/** Rounds to a whole unit. */
export function formatMoney({amount, currency}: Money, locale: string): string {
  const key = `${locale} ${currency}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    });
  formatters.set(key, formatter);
  return formatter.format(Math.round(amount));
}
