import {
  fromEuroRates,
  mergeRates,
} from '../../functions/Helpers/euroRatesHelper';
import {summaryOf} from '../../functions/Helpers/priceHistoryHelper';
import {dayFromIso} from '../../lib/Helpers/dayHelper';
import {quoteOf} from '../../lib/Helpers/quoteHelper';
import {DAY} from '../../lib/Helpers/timeHelper';

export const FIRST_DAY = dayFromIso('2025-01-02');

export const BRAND = {
  id: 'marlow',
  name: 'Marlow',
  category: 'other',
  country: 'GB',
  heritage: 'An invented maker.',
  aliases: ['MRL'],
};

export const referenceOf = (refNumber = '48210', more = {}) => ({
  id: `marlow-${refNumber}`,
  brandId: BRAND.id,
  refNumber,
  name: 'Harbour Diver',
  nicknames: [],
  priceBandUsd: {low: 3000, high: 30000},
  tracked: true,
  ...more,
});

/** A collected point, `offset` days after the first day. */
export const point = (offset, medianUsd, more = {}) => ({
  day: FIRST_DAY + offset,
  medianUsd,
  lowUsd: medianUsd * 0.8,
  highUsd: medianUsd * 1.2,
  lowerQuartileUsd: medianUsd * 0.9,
  upperQuartileUsd: medianUsd * 1.1,
  sampleCount: 23,
  sourceCounts: {ebay: 15, etsy: 2, rakuten: 6},
  ...more,
});

/** From dollars per euro, by days after the first day. */
export const euroDays = dollarsByOffset =>
  Object.entries(dollarsByOffset).map(([offset, USD]) =>
    fromEuroRates(FIRST_DAY + Number(offset), {USD}),
  );

export const euroHistory = dollarsByOffset =>
  mergeRates('EUR', undefined, euroDays(dollarsByOffset));

export const quoteFrom = (
  history,
  {rates = null, daysLater = 0, reference = referenceOf()} = {},
) =>
  quoteOf(reference, BRAND.name, summaryOf(history, null), {
    rates,
    locale: 'en-US',
    now: ((history.at(-1)?.day ?? FIRST_DAY) + daysLater + 0.9) * DAY,
  });

let listingCount = 0;

export const listing = (amount, more = {}) => ({
  id: `listing:${++listingCount}`,
  source: 'ebay',
  title: `Marlow Harbour Diver ${more.refNumber ?? '48210'} automatic watch`,
  price: {amount, currency: 'USD'},
  isAuction: false,
  condition: null,
  imageUrl: null,
  ...more,
});

/** An odd number of listings, whose median is the amount. */
export const listingsAround = (amount, count = 5, more = {}) =>
  Array.from({length: count}, (_, index) =>
    listing(amount + (index - (count - 1) / 2) * 10, more),
  );

export const marketSettingsAt = origin => ({
  EBAY_URL: `${origin}/ebay`,
  ETSY_URL: `${origin}/etsy`,
  RAKUTEN_URL: `${origin}/rakuten`,
});
