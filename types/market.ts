import {z} from 'zod/v3';
import {currencySchema, idSchema} from './fields';
import {listingSchema, MARKET_SOURCES, marketSourceSchema} from './listing';
import {
  BRACELETS,
  CASE_MATERIALS,
  CONDITIONS,
  DIAL_COLOURS,
  MOVEMENTS,
} from './listingAttributes';
import {amountSchema, boundSchema, rangeSchema} from './ranges';

export const MARKET_SORTS = [
  'relevance',
  'priceUp',
  'priceDown',
  'newest',
] as const;
export const MOST_QUERY_LENGTH = 100;
export const MOST_SEARCH_PAGES = 40;

/** The filters that take any of several values, with those values. */
export const FILTER_CHOICES = {
  condition: CONDITIONS,
  dialColour: DIAL_COLOURS,
  bracelet: BRACELETS,
  caseMaterial: CASE_MATERIALS,
  movement: MOVEMENTS,
};
export type ChoiceFilter = keyof typeof FILTER_CHOICES;
export const CHOICE_FILTERS = Object.keys(FILTER_CHOICES) as ChoiceFilter[];

/** Comes out in a fixed order, so that equal choices share a cache entry. */
export function anyOf<Value extends string>(
  values: readonly [Value, ...Value[]],
) {
  return z
    .array(z.enum(values))
    .max(values.length)
    .default([])
    .transform(chosen =>
      values.filter(value => (chosen as Value[]).includes(value)),
    );
}

export const marketFiltersSchema = z.object({
  price: rangeSchema(amountSchema, 'market/priceOrder'),
  condition: anyOf(CONDITIONS),
  dialColour: anyOf(DIAL_COLOURS),
  bracelet: anyOf(BRACELETS),
  caseMaterial: anyOf(CASE_MATERIALS),
  movement: anyOf(MOVEMENTS),
  boxPapers: z.boolean().default(false),
  year: rangeSchema(
    boundSchema(1800, 2100, 'market/yearFormat').refine(
      year => Number.isInteger(year ?? 0),
      'market/yearFormat',
    ),
    'market/yearOrder',
  ),
});

/** The filters, with the two choices that the phone applies itself. */
export const marketChoicesSchema = marketFiltersSchema.extend({
  sources: z
    .array(marketSourceSchema)
    .min(1, 'market/noSource')
    .default([...MARKET_SOURCES]),
  showsUnconfirmed: z.boolean().default(false),
});

export const noChoices = () => marketChoicesSchema.parse({});

const foundListingSchema = listingSchema.extend({
  /** Ascends in the chosen order, across sources. Null when the listing cannot be placed. */
  rank: z.number().nullable(),
  /** False when neither the source nor the title says whether a filter is met. */
  isConfirmed: z.boolean(),
});

const sourceResultSchema = z.object({
  source: marketSourceSchema,
  isAvailable: z.boolean(),
  listings: z.array(foundListingSchema),
  nextPage: z.number().nullable(),
  /** The lowest rank that this source's later pages can hold. */
  nextRank: z.number().nullable(),
});

export const searchMarketCall = {
  name: 'searchMarket',
  input: z.object({
    text: z
      .string()
      .trim()
      .min(1, 'market/queryLength')
      .max(MOST_QUERY_LENGTH, 'market/queryLength'),
    filters: marketFiltersSchema.default({}),
    /** The currency of the price filter. */
    currency: currencySchema.default('USD'),
    sort: z.enum(MARKET_SORTS).default('relevance'),
    /** The sources to ask, each with the page wanted from it, counted from 0. */
    pages: z
      .record(marketSourceSchema, z.number().int().min(0).lt(MOST_SEARCH_PAGES))
      .default({ebay: 0, etsy: 0, rakuten: 0}),
  }),
  output: z.array(sourceResultSchema),
};

export const watchListingsSchema = z.object({
  listings: z.array(listingSchema),
  /** False when a source failed or none has keys, so that no listings need not mean none for sale. */
  isComplete: z.boolean(),
});

export const referenceListingsCall = {
  name: 'findReferenceListings',
  input: z.object({referenceId: idSchema}),
  output: z.array(listingSchema),
};

export type MarketSort = (typeof MARKET_SORTS)[number];
export type MarketFilters = z.infer<typeof marketFiltersSchema>;
export type MarketChoices = z.infer<typeof marketChoicesSchema>;
export type MarketSearch = z.infer<typeof searchMarketCall.input>;
export type FoundListing = z.infer<typeof foundListingSchema>;
export type SourceResult = z.infer<typeof sourceResultSchema>;
export type WatchListings = z.infer<typeof watchListingsSchema>;
