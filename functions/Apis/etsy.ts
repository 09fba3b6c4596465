import {decodeHTMLStrict} from 'entities';
import {z} from 'zod/v3';
import {SECOND} from '../../lib/Helpers/timeHelper';
import {currencySchema} from '../../types/fields';
import type {Offer} from '../../types/offer';
import type {Range} from '../../types/ranges';
import {readAttributes} from '../Helpers/listingAttributesHelper';
import {addressOf, bodyOf} from './jsonRequest';
import {
  keywordsOf,
  NO_OFFERS,
  readableRows,
  webAddressSchema,
  type CreateMarketplace,
  type Send,
} from './marketplace';

const WRIST_WATCHES = 2831;
const SORTS = {
  relevance: {sort_on: 'score'},
  priceUp: {sort_on: 'price', sort_order: 'asc'},
  priceDown: {sort_on: 'price', sort_order: 'desc'},
  newest: {sort_on: 'created', sort_order: 'desc'},
};

/** `when_made` is a span (`2010_2019`), a decade (`1970s`), a century (`1800s`) or `before_2007`. */
function eraOf(whenMade: string): Range | undefined {
  const [first, last] = whenMade.match(/\d{4}/g)?.map(Number) ?? [];
  if (!first) {
    return undefined;
  }
  return whenMade.startsWith('before')
    ? {min: null, max: first - 1}
    : {min: first, max: last ?? first + (first < 1900 ? 99 : 9)};
}

const resultSchema = z
  .object({
    listing_id: z.number(),
    title: z.string().transform(title => decodeHTMLStrict(title)),
    url: webAddressSchema,
    price: z.object({
      amount: z.number().positive(),
      divisor: z.number().positive(),
      currency_code: currencySchema,
    }),
    when_made: z.string().catch(''),
    original_creation_timestamp: z.number().catch(0),
  })
  .transform(
    ({title, url, price, ...result}): Offer => ({
      ...readAttributes(title),
      id: `etsy:${result.listing_id}`,
      source: 'etsy',
      title,
      price: {
        amount: price.amount / price.divisor,
        currency: price.currency_code,
      },
      isAuction: false,
      imageUrl: null,
      url,
      location: null,
      listedAt: result.original_creation_timestamp * SECOND || null,
      era: eraOf(result.when_made),
    }),
  );

const detailSchema = z
  .object({
    listing_id: z.number(),
    images: z.array(z.object({url_570xN: webAddressSchema})).catch([]),
    shop: z
      .object({shop_location_country_iso: z.string()})
      .nullable()
      .catch(null),
  })
  .transform(({listing_id, images, shop}) => ({
    id: `etsy:${listing_id}`,
    imageUrl: images[0]?.url_570xN ?? null,
    location: shop && {city: null, country: shop.shop_location_country_iso},
  }));

const pageSchema = z.object({
  count: z.number(),
  results: z.array(z.unknown()).default([]),
});

export const createEtsy: CreateMarketplace = settings => {
  const {ETSY_URL, ETSY_KEYSTRING, ETSY_SHARED_SECRET} = settings;
  if (!ETSY_KEYSTRING || !ETSY_SHARED_SECRET) {
    return null;
  }
  const headers = {'x-api-key': `${ETSY_KEYSTRING}:${ETSY_SHARED_SECRET}`};

  /** A search names no pictures or places, so they take a second call. */
  async function addDetails(offers: Offer[], send: Send) {
    const url = addressOf(ETSY_URL, '/v3/application/listings/batch', {
      listing_ids: offers.map(({id}) => id.replace('etsy:', '')).join(','),
      includes: 'Images,Shop',
    });
    const {results} = bodyOf(await send(url, headers), pageSchema);
    const details = new Map(
      readableRows(results, detailSchema).map(detail => [detail.id, detail]),
    );
    return offers.map(offer => ({...offer, ...details.get(offer.id)}));
  }

  return {
    currency: 'USD',
    callsPerSecond: settings.ETSY_CALLS_PER_SECOND,
    callsPerDay: settings.ETSY_CALLS_PER_DAY,
    async search({text, filters, sort, page, isBulk}, send) {
      const keywords = keywordsOf(text).join(' ');
      if (!keywords) {
        return NO_OFFERS;
      }
      const limit = isBulk ? 100 : 50;
      const url = addressOf(ETSY_URL, '/v3/application/listings/active', {
        keywords,
        taxonomy_id: WRIST_WATCHES,
        is_safe: 'true',
        min_price: filters.price.min,
        max_price: filters.price.max,
        ...SORTS[sort],
        limit,
        offset: page * limit,
      });
      const {count, results} = bodyOf(await send(url, headers), pageSchema);
      const offers = readableRows(results, resultSchema);
      return {
        offers:
          isBulk || offers.length === 0
            ? offers
            : // Listings without pictures are worth more than none.
              await addDetails(offers, send).catch(() => offers),
        hasMore: results.length > 0 && (page + 1) * limit < count,
        applied: [],
      };
    },
  };
};
