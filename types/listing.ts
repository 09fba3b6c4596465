import {z} from 'zod/v3';
import {listingAttributesSchema} from './listingAttributes';
import {moneySchema} from './money';

export const MARKET_SOURCES = ['ebay', 'etsy', 'rakuten'] as const;
export const marketSourceSchema = z.enum(MARKET_SOURCES);

export const listingSchema = listingAttributesSchema.extend({
  /** The source and its own id, as in `etsy:123`. */
  id: z.string(),
  source: marketSourceSchema,
  title: z.string(),
  /** In the seller's currency, without shipping. */
  price: moneySchema,
  /** The price is a running bid, not an asking price. */
  isAuction: z.boolean(),
  imageUrl: z.string().nullable(),
  url: z.string(),
  location: z
    .object({city: z.string().nullable(), country: z.string()})
    .nullable(),
  /** Epoch milliseconds. Rakuten gives no date. */
  listedAt: z.number().nullable(),
});

export type MarketSource = z.infer<typeof marketSourceSchema>;
export type Listing = z.infer<typeof listingSchema>;
