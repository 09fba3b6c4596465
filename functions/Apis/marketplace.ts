import {z} from 'zod/v3';
import type {Schema} from '../../types/fields';
import type {MarketFilters, MarketSort} from '../../types/market';
import type {OfferPage} from '../../types/offer';
import type {ServerSettings} from '../../types/serverSettings';
import type {JsonReply} from './jsonRequest';

export interface PageRequest {
  text: string;
  /** With the price range in the marketplace's currency. */
  filters: MarketFilters;
  sort: MarketSort;
  /** Counted from 0. */
  page: number;
  /** For statistics: the largest pages, with no auctions and no extra call for pictures. */
  isBulk: boolean;
}

/** Makes one counted call, at the pace that the source allows. */
export type Send = (
  url: string,
  headers: Record<string, string>,
) => Promise<JsonReply>;

export interface Marketplace {
  /** What its price filter is written in. */
  currency: string;
  callsPerSecond: number;
  callsPerDay: number;
  search(request: PageRequest, send: Send, now: number): Promise<OfferPage>;
}

/** Null until the marketplace's keys are set. */
export type CreateMarketplace = (
  settings: ServerSettings,
) => Marketplace | null;

export const SOURCE_TIMEOUT_MS = 8000;
export const NO_OFFERS: OfferPage = {offers: [], hasMore: false, applied: []};

export const webAddressSchema = z.string().regex(/^https?:\/\/\S+$/i);

/** One odd row must not cost the page, but a page of nothing else means that the format has changed. */
export function readableRows<Row>(
  rows: unknown[],
  schema: Schema<Row | null>,
): Row[] {
  const readable = rows.flatMap(row => {
    const {data} = schema.safeParse(row);
    return data ? [data] : [];
  });
  if (readable.length === 0 && rows.length > 1) {
    throw new Error('answered with listings in an unknown format');
  }
  return readable;
}

/** The words of a query, without the signs that marketplaces read as operators. */
export function keywordsOf(text: string): string[] {
  return (
    text.normalize('NFKC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}./'’&+-]*/gu) ??
    []
  );
}
