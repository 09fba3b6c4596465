import fc from 'fast-check';
import {
  areRatesStale,
  convert,
  formatMoney,
} from '../../lib/Helpers/moneyHelper';
import {HOUR} from '../../lib/Helpers/timeHelper';

test('10,000 dollars at 0.9 show as €9,000', () => {
  expect(
    formatMoney(
      convert({amount: 10000, currency: 'USD'}, 'EUR', {EUR: 0.9}),
      'en-US',
    ),
  ).toBe('€9,000');
});

test('a currency with no rate is not converted, either way', () => {
  expect(convert({amount: 100, currency: 'AED'}, 'EUR', {EUR: 0.9})).toBeNull();
  expect(convert({amount: 100, currency: 'EUR'}, 'AED', {EUR: 0.9})).toBeNull();
});

test('rates turn stale just after 48 hours', () => {
  expect(areRatesStale(0, 48 * HOUR)).toBe(false);
  expect(areRatesStale(0, 48 * HOUR + 1)).toBe(true);
});

test('converting there and back returns the amount', () => {
  const rate = fc.double({min: 0.01, max: 20000, noNaN: true});
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 1e7}),
      rate,
      rate,
      (amount, EUR, JPY) => {
        const there = convert({amount, currency: 'EUR'}, 'JPY', {EUR, JPY});
        expect(convert(there, 'EUR', {EUR, JPY}).amount).toBeCloseTo(amount, 4);
      },
    ),
  );
});
