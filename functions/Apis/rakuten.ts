import {z} from 'zod/v3';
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
} from './marketplace';

const WATCHES = 558929;
const MOST_KEYWORD_BYTES = 128;
const MOST_YEN = 999_999_998;
const SORTS = {
  relevance: 'standard',
  priceUp: '+itemPrice',
  priceDown: '-itemPrice',
  newest: '-updateTimestamp',
};

// Rakuten has written its own addresses with http, which phones refuse to load.
const addressSchema = webAddressSchema.transform(address =>
  address.replace(/^http:(?=\/\/[\w.-]+\.rakuten\.co\.jp\/)/, 'https:'),
);

const itemSchema = z
  .object({
    itemCode: z.string(),
    itemName: z.string(),
    itemPrice: z.number().positive(),
    itemUrl: addressSchema,
    mediumImageUrls: z.array(addressSchema).catch([]),
  })
  .transform(
    (item): Offer => ({
      ...readAttributes(item.itemName),
      id: `rakuten:${item.itemCode}`,
      source: 'rakuten',
      title: item.itemName,
      price: {amount: item.itemPrice, currency: 'JPY'},
      isAuction: false,
      imageUrl: item.mediumImageUrls[0]?.replace('?_ex=128x128', '') ?? null,
      url: item.itemUrl,
      location: {city: null, country: 'JP'},
      listedAt: null,
    }),
  );

const pageSchema = z.object({
  pageCount: z.number(),
  Items: z.array(z.unknown()).default([]),
});

/** A one-character word, or one byte too many, fails the whole query. */
function keywordOf(words: string[]) {
  const kept = words.filter(word => [...word].length > 1);
  while (Buffer.byteLength(kept.join(' ')) > MOST_KEYWORD_BYTES) {
    kept.pop();
  }
  return kept.join(' ');
}

/** The 5 of "Seiko 5" cannot be sent, so it is looked for in the titles. */
function hasLoneDigits(title: string, words: string[]) {
  const numbers: string[] = title.normalize('NFKC').match(/\d+/g) ?? [];
  return words.every(word => !/^\d$/.test(word) || numbers.includes(word));
}

function yenRange({min, max}: Range) {
  const minPrice = min ? Math.min(min, MOST_YEN - 1) : null;
  return {
    minPrice,
    maxPrice:
      max === null || max > MOST_YEN
        ? null
        : Math.max(max, (minPrice ?? 0) + 1),
  };
}

export const createRakuten: CreateMarketplace = settings => {
  const {RAKUTEN_APPLICATION_ID, RAKUTEN_ACCESS_KEY} = settings;
  if (!RAKUTEN_APPLICATION_ID || !RAKUTEN_ACCESS_KEY) {
    return null;
  }
  return {
    currency: 'JPY',
    callsPerSecond: settings.RAKUTEN_CALLS_PER_SECOND,
    callsPerDay: settings.RAKUTEN_CALLS_PER_DAY,
    async search({text, filters, sort, page}, send) {
      const words = keywordsOf(text);
      const keyword = keywordOf(words);
      if (!keyword) {
        return NO_OFFERS;
      }
      const url = addressOf(
        settings.RAKUTEN_URL,
        `/ichibams/api/IchibaItem/Search/${settings.RAKUTEN_VERSION}`,
        {
          applicationId: RAKUTEN_APPLICATION_ID,
          formatVersion: 2,
          keyword,
          genreId: WATCHES,
          ...yenRange(filters.price),
          sort: SORTS[sort],
          hits: 30,
          page: page + 1,
        },
      );
      const {pageCount, Items} = bodyOf(
        await send(url, {accessKey: RAKUTEN_ACCESS_KEY}),
        pageSchema,
      );
      return {
        offers: readableRows(Items, itemSchema).filter(({title}) =>
          hasLoneDigits(title, words),
        ),
        hasMore: page + 1 < pageCount,
        applied: [],
      };
    },
  };
};
