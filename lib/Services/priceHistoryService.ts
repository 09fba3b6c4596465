import {
  queryOptions,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {Firestore} from 'firebase/firestore/lite';
import {useEffect, useMemo} from 'react';
import {fetchPackedHistory} from '../Apis/prices';
import {unpackPoints} from '../Helpers/pricePackHelper';
import {HOUR, MINUTE} from '../Helpers/timeHelper';
import {changeSinceAdded, type WatchedQuote} from '../Helpers/watchlistHelper';
import {useChoice} from '../Store/store';
import {keptOffline, keptWhileRecent} from './offlineCopyService';
import {memberKey} from './queryService';
import {useRateHistory} from './ratesService';
import {useFirebase} from './runtimeService';
import {useCurrency} from './settingsService';
import {joinQueries, type useQuotes} from './trendsService';
import {useWatchlist} from './watchlistService';

// Prices are public, but which charts a phone holds tells what its owner watches.
const historiesKey = (uid: string | null) => memberKey(uid, 'priceHistory');

function historyQuery(db: Firestore, uid: string | null, referenceId: string) {
  return queryOptions({
    queryKey: [...historiesKey(uid), referenceId],
    queryFn: () => fetchPackedHistory(db, referenceId),
  });
}

const unpackDecades = (decades: string[]) => decades.flatMap(unpackPoints);
const dataOfEach = (results: {data?: string[]}[]) =>
  results.map(({data}) => data);

export function usePriceHistory(referenceId: string, isWatched: boolean) {
  const {db} = useFirebase();
  const uid = useChoice(state => state.device.uid);
  return useQuery({
    ...historyQuery(db, uid, referenceId),
    ...(isWatched ? keptOffline : keptWhileRecent),
    staleTime: MINUTE,
    select: unpackDecades,
  });
}

/** The watchlist with its figures. It also keeps each watch's chart on the phone. */
export function useWatchedQuotes(quotes: ReturnType<typeof useQuotes>) {
  const {db} = useFirebase();
  const queryClient = useQueryClient();
  const uid = useChoice(state => state.device.uid);
  const rates = useRateHistory(useCurrency()).data ?? null;
  const watchlist = useWatchlist();
  const items = watchlist.data;
  const histories = useQueries({
    queries: (items ?? []).map(({referenceId}) => ({
      ...historyQuery(db, uid, referenceId),
      ...keptOffline,
      // A watch with no price yet is waiting for its baseline.
      staleTime: ({state}: {state: {data?: string[]}}) =>
        state.data?.length ? 12 * HOUR : 0,
      enabled: Boolean(quotes.data?.get(referenceId)?.latest),
    })),
    combine: dataOfEach,
  });

  useEffect(() => {
    if (items) {
      queryClient.removeQueries({
        queryKey: historiesKey(uid),
        predicate: query =>
          query.meta?.keep === keptOffline.meta.keep &&
          query.getObserversCount() === 0 &&
          !items.some(item => query.queryKey.includes(item.referenceId)),
      });
    }
  }, [items, queryClient, uid]);

  const rows = useMemo(
    () =>
      quotes.data &&
      items?.flatMap((item, index): WatchedQuote | [] => {
        const quote = quotes.data?.get(item.referenceId);
        const decades = histories[index] ?? [];
        return quote
          ? {
              item,
              quote,
              sinceAdded: changeSinceAdded(item, quote.latest, decades, rates),
            }
          : [];
      }),
    [histories, items, quotes.data, rates],
  );
  return joinQueries(rows, [watchlist, quotes]);
}
