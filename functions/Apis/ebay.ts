import {z} from 'zod/v3';
import {MINUTE, SECOND} from '../../lib/Helpers/timeHelper';
import {currencySchema} from '../../types/fields';
import type {Offer} from '../../types/offer';
import {readAttributes} from '../Helpers/listingAttributesHelper';
import {
  aspectClauses,
  conditionOf,
  fieldFilter,
  WRISTWATCHES,
} from './ebayFilters';
import {addressOf, bodyOf, requestJson} from './jsonRequest';
import {
  keywordsOf,
  NO_OFFERS,
  readableRows,
  SOURCE_TIMEOUT_MS,
  webAddressSchema,
  type CreateMarketplace,
  type Send,
} from './marketplace';

const SORTS = {
  relevance: null,
  priceUp: 'price',
  priceDown: '-price',
  newest: 'newlyListed',
};

const tokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

const priceSchema = z.object({
  value: z.coerce.number().positive().finite(),
  currency: currencySchema,
  convertedFromValue: z.coerce.number().finite().optional(),
  convertedFromCurrency: currencySchema.optional(),
});
const imageSchema = z.object({imageUrl: webAddressSchema});

const itemSchema = z
  .object({
    itemId: z.string(),
    title: z.string(),
    itemWebUrl: webAddressSchema,
    price: priceSchema.optional(),
    currentBidPrice: priceSchema.optional(),
    buyingOptions: z.array(z.string()).default([]),
    conditionId: z.string().optional(),
    image: imageSchema.nullable().catch(null),
    thumbnailImages: z.array(imageSchema).catch([]),
    itemLocation: z
      .object({city: z.string().nullable().catch(null), country: z.string()})
      .nullable()
      .catch(null),
    itemOriginDate: z.string().optional(),
    itemCreationDate: z.string().optional(),
    shippingOptions: z.array(z.object({shippingCost: priceSchema})).catch([]),
  })
  .transform((item): Offer | null => {
    const isAuction =
      item.buyingOptions.includes('AUCTION') &&
      !item.buyingOptions.includes('FIXED_PRICE');
    const price = isAuction ? item.currentBidPrice ?? item.price : item.price;
    if (!price) {
      return null;
    }
    const attributes = readAttributes(item.title);
    const shipping = item.shippingOptions[0]?.shippingCost.value ?? 0;
    return {
      ...attributes,
      condition: conditionOf(item.conditionId) ?? attributes.condition,
      id: `ebay:${item.itemId}`,
      source: 'ebay',
      title: item.title,
      price:
        price.convertedFromValue && price.convertedFromCurrency
          ? {
              amount: price.convertedFromValue,
              currency: price.convertedFromCurrency,
            }
          : {amount: price.value, currency: price.currency},
      isAuction,
      imageUrl: (item.image ?? item.thumbnailImages[0])?.imageUrl ?? null,
      url: item.itemWebUrl,
      location: item.itemLocation,
      listedAt:
        Date.parse(item.itemOriginDate ?? item.itemCreationDate ?? '') || null,
      shippingShare: shipping / price.value,
    };
  });

// `total` tells an empty result from an error body that came with status 200.
const pageSchema = z.object({
  total: z.number(),
  next: z.string().optional(),
  itemSummaries: z.array(z.unknown()).default([]),
  warnings: z.array(z.unknown()).default([]),
});

export const createEbay: CreateMarketplace = settings => {
  const {EBAY_URL, EBAY_CLIENT_ID, EBAY_CLIENT_SECRET} = settings;
  if (!EBAY_CLIENT_ID || !EBAY_CLIENT_SECRET) {
    return null;
  }
  const credentials = Buffer.from(`${EBAY_CLIENT_ID}:${EBAY_CLIENT_SECRET}`);
  let token: Promise<string> | undefined;
  let renewAt = 0;

  async function fetchToken(now: number) {
    const reply = await requestJson(
      addressOf(EBAY_URL, '/identity/v1/oauth2/token'),
      {
        method: 'POST',
        headers: {Authorization: `Basic ${credentials.toString('base64')}`},
        body: new URLSearchParams({
          grant_type: 'client_credentials',
          scope: 'https://api.ebay.com/oauth/api_scope',
        }),
        signal: AbortSignal.timeout(SOURCE_TIMEOUT_MS),
      },
    );
    const granted = bodyOf(reply, tokenSchema);
    renewAt = now + granted.expires_in * SECOND - MINUTE;
    return granted.access_token;
  }

  /** Searches that run together share one token request. */
  function currentToken(now: number, refused?: Promise<string>) {
    if (!token || token === refused || now >= renewAt) {
      renewAt = Infinity;
      token = fetchToken(now);
      token.catch(() => (renewAt = 0));
    }
    return token;
  }

  async function sendWithToken(url: string, send: Send, now: number) {
    const sendAs = async (bearer: Promise<string>) =>
      send(url, {
        Authorization: `Bearer ${await bearer}`,
        'X-EBAY-C-MARKETPLACE-ID': 'EBAY_US',
      });
    const first = currentToken(now);
    const reply = await sendAs(first);
    return reply.status === 401 ? sendAs(currentToken(now, first)) : reply;
  }

  return {
    currency: 'USD',
    callsPerSecond: settings.EBAY_CALLS_PER_SECOND,
    callsPerDay: settings.EBAY_CALLS_PER_DAY,
    async search({text, filters, sort, page, isBulk}, send, now) {
      const keywords = keywordsOf(text);
      if (keywords.length === 0) {
        return NO_OFFERS;
      }
      if (filters.movement.join() === 'springDrive') {
        keywords.push('Spring Drive');
      }
      const limit = isBulk ? 200 : 50;
      const aspects = aspectClauses(filters, new Date(now).getUTCFullYear());
      const url = addressOf(EBAY_URL, '/buy/browse/v1/item_summary/search', {
        q: keywords.join(' '),
        category_ids: WRISTWATCHES,
        fieldgroups: isBulk ? null : 'MATCHING_ITEMS,EXTENDED',
        filter: fieldFilter(filters, !isBulk),
        aspect_filter:
          aspects.size > 0
            ? [`categoryId:${WRISTWATCHES}`, ...aspects.values()].join(',')
            : null,
        sort: SORTS[sort],
        limit,
        offset: page * limit,
      });
      const found = bodyOf(await sendWithToken(url, send, now), pageSchema);
      return {
        offers: readableRows(found.itemSummaries, itemSchema),
        hasMore: Boolean(found.next),
        // eBay ignores a filter that it cannot read, and only warns.
        applied: found.warnings.length > 0 ? [] : [...aspects.keys()],
      };
    },
  };
};
