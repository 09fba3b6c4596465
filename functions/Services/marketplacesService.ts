import {setTimeout as sleep} from 'node:timers/promises';
import pThrottle from 'p-throttle';
import {SECOND} from '../../lib/Helpers/timeHelper';
import {
  MARKET_SOURCES,
  type Listing,
  type MarketSource,
} from '../../types/listing';
import {marketFiltersSchema} from '../../types/market';
import type {ServerSettings} from '../../types/serverSettings';
import {createEbay} from '../Apis/ebay';
import {createEtsy} from '../Apis/etsy';
import {requestJson} from '../Apis/jsonRequest';
import {
  SOURCE_TIMEOUT_MS,
  type Marketplace,
  type PageRequest,
  type Send,
} from '../Apis/marketplace';
import {createRakuten} from '../Apis/rakuten';
import type {ServerContext} from '../context';
import {readQuota, type Purpose} from './marketQuotaService';

// Over a second, since calls sent a second apart can arrive closer together.
const PACE_MS = 1250;
const LONGEST_RETRY_WAIT_MS = 3 * SECOND;

function withPace(marketplace: Marketplace | null) {
  return (
    marketplace && {
      ...marketplace,
      awaitTurn: pThrottle({
        limit: marketplace.callsPerSecond,
        interval: PACE_MS,
        strict: true,
      })(async () => {}),
    }
  );
}

// Tokens and the pace of calls outlive a request.
const connections = new WeakMap<
  ServerSettings,
  Record<MarketSource, ReturnType<typeof withPace>>
>();

/** Null for a source whose keys are not set. */
export function marketplaceOf(settings: ServerSettings, source: MarketSource) {
  const marketplaces = connections.get(settings) ?? {
    ebay: withPace(createEbay(settings)),
    etsy: withPace(createEtsy(settings)),
    rakuten: withPace(createRakuten(settings)),
  };
  connections.set(settings, marketplaces);
  return marketplaces[source];
}

/** The sources whose keys are set. */
export function enabledSources(settings: ServerSettings): MarketSource[] {
  return MARKET_SOURCES.filter(source => marketplaceOf(settings, source));
}

/** Fetches pages within a source's rate and quota. `close` records the calls that were made. */
export async function openSource(
  context: ServerContext,
  source: MarketSource,
  purpose: Purpose,
) {
  const marketplace = marketplaceOf(context.settings, source);
  if (!marketplace) {
    throw new Error('has no keys');
  }
  const {awaitTurn, callsPerSecond, callsPerDay} = marketplace;
  const quota = await readQuota(context, source, callsPerDay, purpose);
  let calls = 0;

  function createSend(deadline?: AbortSignal): Send {
    const sendOnce: Send = async (url, headers) => {
      if (calls >= quota.callsLeft) {
        throw new Error('has no calls left today');
      }
      const waitMs = (awaitTurn.queueSize / callsPerSecond + 1) * PACE_MS;
      if (deadline && waitMs > SOURCE_TIMEOUT_MS) {
        throw new Error('has too many calls waiting');
      }
      deadline?.throwIfAborted();
      calls++;
      await awaitTurn();
      return requestJson(url, {
        headers,
        signal: deadline ?? AbortSignal.timeout(SOURCE_TIMEOUT_MS),
      });
    };
    // Each running instance keeps its own pace, so together they can still be told to wait.
    return async (url, headers) => {
      const reply = await sendOnce(url, headers);
      const waitMs = Number(reply.headers.get('retry-after') ?? 1) * SECOND;
      return reply.status === 429 && waitMs <= LONGEST_RETRY_WAIT_MS
        ? sleep(waitMs).then(() => sendOnce(url, headers))
        : reply;
    };
  }

  return {
    /** With no deadline, a call waits its turn for as long as that takes. */
    fetchPage: (request: PageRequest, deadline?: AbortSignal) =>
      marketplace.search(request, createSend(deadline), context.now()),
    close: async () => calls > 0 && quota.record(calls),
  };
}

/** Asking prices for the nightly job, best match first. Rejects when the source fails on any page. */
export async function collectListings(
  context: ServerContext,
  source: MarketSource,
  text: string,
  mostPages: number,
): Promise<Listing[]> {
  const filters = marketFiltersSchema.parse({});
  const {fetchPage, close} = await openSource(context, source, 'nightly');
  // A listing can move to the next page between two calls.
  const listings = new Map<string, Listing>();
  try {
    for (let page = 0, hasMore = true; hasMore && page < mostPages; page++) {
      const found = await fetchPage({
        text,
        filters,
        sort: 'relevance',
        page,
        isBulk: true,
      });
      found.offers.forEach(offer => listings.set(offer.id, offer));
      hasMore = found.hasMore;
    }
  } finally {
    await close();
  }
  return [...listings.values()];
}
