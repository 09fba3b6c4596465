import type {DocumentReference, Timestamp} from 'firebase-admin/firestore';
import {warn} from 'firebase-functions/logger';
import {withDeadline} from '../../lib/Helpers/deadlineHelper';
import {DAY, MINUTE} from '../../lib/Helpers/timeHelper';
import type {MarketSource} from '../../types/listing';
import type {OfferPage} from '../../types/offer';
import {
  keywordsOf,
  SOURCE_TIMEOUT_MS,
  type PageRequest,
} from '../Apis/marketplace';
import type {Caller, ServerContext} from '../context';
import {hashOf} from '../Helpers/hashHelper';
import {openSource} from './marketplacesService';
import {spendAllowance, type RateLimit} from './rateLimitService';

const CACHE_MS = 10 * MINUTE;

// Only calls that reach a marketplace count, as the rest spend no one's quota.
export const SEARCH_LIMITS: [RateLimit, RateLimit] = [
  {name: 'marketMinute', most: 40, windowMs: MINUTE, reason: 'market/tooFast'},
  {name: 'marketDay', most: 400, windowMs: DAY, reason: 'market/dailyLimit'},
];

// Accounts are free, so those used from one address also share a limit.
export const ADDRESS_LIMIT = {
  ...SEARCH_LIMITS[1],
  name: 'marketAddress',
  most: 1000,
};

type SearchRequest = Omit<PageRequest, 'isBulk'>;

/** Resolves to null when the source is unavailable. */
type ReadPage = (
  source: MarketSource,
  request: SearchRequest,
) => Promise<OfferPage | null>;

/** One string, as nothing queries its fields and so none needs an index. */
export function cacheEntryOf(
  {now}: ServerContext,
  value: unknown,
  lifetimeMs: number,
) {
  return {json: JSON.stringify(value), expiresAt: new Date(now() + lifetimeMs)};
}

/** Firestore removes expired documents up to a day late, so the time is checked here. */
export async function readCached<Value>(
  {now}: ServerContext,
  ref: DocumentReference,
): Promise<Value | null> {
  const entry = (await ref.get()).data() as
    | {json: string; expiresAt: Timestamp}
    | undefined;
  return entry && entry.expiresAt.toMillis() > now()
    ? JSON.parse(entry.json)
    : null;
}

async function fetchAndKeep(
  context: ServerContext,
  source: MarketSource,
  request: SearchRequest,
  ref: DocumentReference,
) {
  const {fetchPage, close} = await openSource(context, source, 'search');
  const page = await withDeadline(
    fetchPage(
      {...request, isBulk: false},
      AbortSignal.timeout(SOURCE_TIMEOUT_MS),
    ),
    SOURCE_TIMEOUT_MS,
  ).catch((error: Error) => {
    warn('A marketplace is unavailable.', {source, cause: error.message});
    return null;
  });
  await Promise.all([
    close(),
    page && ref.set(cacheEntryOf(context, page, CACHE_MS)),
  ]);
  return page;
}

/** Reads pages for one call. Its first miss of the cache counts against the caller's limits. */
export function createPageReader(
  context: ServerContext,
  {uid, address}: Caller,
): ReadPage {
  let allowance: Promise<unknown> | undefined;
  return async (source, {text, filters, sort, page}) => {
    const words = keywordsOf(text).join(' ').toLowerCase();
    const request = {text: words, filters, sort, page};
    const ref = context.db.doc(
      `listingCache/${hashOf(source, JSON.stringify(request))}`,
    );
    const kept = await readCached<OfferPage>(context, ref);
    if (kept) {
      return kept;
    }
    await (allowance ??= Promise.all([
      ...SEARCH_LIMITS.map(limit =>
        spendAllowance(context, limit, uid ?? address),
      ),
      uid && spendAllowance(context, ADDRESS_LIMIT, address),
    ]));
    return fetchAndKeep(context, source, request, ref);
  };
}
