import fc from 'fast-check';
import {aspectClauses, fieldFilter} from '../../functions/Apis/ebayFilters';
import {
  meetsFilters,
  priceFits,
  rangeToAsk,
} from '../../functions/Helpers/marketFilterHelper';
import {readTypedNumber} from '../../lib/Helpers/typedNumberHelper';
import {marketFiltersSchema} from '../../types/market';

const perUsd = {EUR: 0.9, JPY: 150};
const filtersOf = chosen => marketFiltersSchema.parse(chosen);
const silentOffer = {
  price: {amount: 10000, currency: 'USD'},
  dialColour: null,
  year: null,
  boxPapers: null,
};

test.each([
  [{}, {}, true],
  [{dialColour: 'blue'}, {dialColour: ['black', 'blue']}, true],
  [{dialColour: 'green'}, {dialColour: ['blue']}, false],
  [{}, {dialColour: ['blue']}, null],
  [{boxPapers: false}, {boxPapers: true}, false],
  [{year: 1999}, {year: {min: 2000}}, false],
  [{era: {min: 1970, max: 1979}}, {year: {max: 1980}}, true],
  [{era: {min: 1970, max: 1979}}, {year: {min: 1975}}, null],
  [{era: {min: null, max: 2006}}, {year: {min: 2010}}, false],
  [{}, {price: {min: 9000, max: 9000}}, true],
  [{}, {price: {min: 9001}}, false],
  [{price: {amount: 500, currency: 'AED'}}, {price: {max: 900}}, null],
  [{price: {amount: 500, currency: 'AED'}}, {}, true],
])('%j against %j is %s', (offer, filters, verdict) => {
  expect(
    meetsFilters(
      {...silentOffer, ...offer},
      [],
      {filters: filtersOf(filters), currency: 'EUR'},
      perUsd,
    ),
  ).toBe(verdict);
});

test('the range sent to a source holds every price that the filter accepts', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 1e8}), yen => {
      const shown = Math.round((yen / 150) * 0.9);
      const wanted = {min: shown, max: shown};
      const asked = rangeToAsk(wanted, 'EUR', 'JPY', perUsd);
      expect(
        priceFits({amount: yen, currency: 'JPY'}, wanted, 'EUR', perUsd),
      ).toBe(true);
      expect(yen).toBeGreaterThanOrEqual(asked.min);
      expect(yen).toBeLessThanOrEqual(asked.max);
    }),
  );
});

test('filters are written in eBay’s syntax, and only where it can apply them in full', () => {
  const filters = filtersOf({
    price: {max: 50},
    condition: ['new', 'parts'],
    dialColour: ['grey', 'blue'],
    caseMaterial: ['steel', 'twoTone'],
    year: {min: 2019},
  });
  expect(fieldFilter(filters, false)).toBe(
    'price:[..50],priceCurrency:USD,conditionIds:{1000|7000}',
  );
  expect(Object.fromEntries(aspectClauses(filters, 2021))).toEqual({
    dialColour: 'Dial Color:{Blue|Gray}',
    year: 'Year Manufactured:{2020-2029|2019|2020|2021}',
  });
});

test.each([
  [' ', null],
  ['$5k', 5000],
  ['2.5K', 2500],
  ['38,5', 38.5],
  ['5 000 €', 5000],
  ['５０００', 5000],
  ['-5', NaN],
  ['3000-5000', NaN],
  ['1,2,3', NaN],
  ['cheap', NaN],
])('the typed number %j is %s', (typed, number) => {
  expect(readTypedNumber(typed)).toBe(number);
});

test('an amount reads back however a region writes it', () => {
  fc.assert(
    fc.property(
      fc.nat(2e9),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
      (cents, locale) => {
        expect(readTypedNumber((cents / 100).toLocaleString(locale))).toBe(
          cents / 100,
        );
      },
    ),
  );
});
