import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {Reference} from '../../types/catalogue';
import {
  referenceListingsCall,
  searchMarketCall,
  type MarketChoices,
  type MarketSearch,
  type MarketSort,
  type SourceResult,
} from '../../types/market';
import {isOpen} from '../../types/ranges';
import {call} from '../Apis/callables';
import {mergeRounds} from '../Helpers/marketMergeHelper';
import {HOUR, MINUTE} from '../Helpers/timeHelper';
import {refuseWhenOffline} from './connectionService';
import {useFirebase} from './runtimeService';
import {useCurrency} from './settingsService';

export function useMarketSearch(
  text: string,
  {sources, showsUnconfirmed, ...filters}: MarketChoices,
  sort: MarketSort,
) {
  const {functions} = useFirebase();
  const queryClient = useQueryClient();
  const chosenCurrency = useCurrency();
  const currency = isOpen(filters.price) ? undefined : chosenCurrency;
  const search = {text, filters, currency, sort};
  const queryKey = ['market', 'search', search, sources];
  const firstPages: MarketSearch['pages'] = Object.fromEntries(
    sources.map(source => [source, 0]),
  );
  const merge = useCallback(
    ({pages}: Pick<InfiniteData<SourceResult[]>, 'pages'>) =>
      mergeRounds(pages, sort, showsUnconfirmed),
    [showsUnconfirmed, sort],
  );

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam: pages}) => {
      refuseWhenOffline();
      return call(functions, searchMarketCall, {...search, pages});
    },
    initialPageParam: firstPages,
    getNextPageParam: (_last, pages) => merge({pages}).nextPages,
    select: merge,
    // A result that lacks a source is asked for again when its search comes back.
    staleTime: ({state}) =>
      state.data?.pages.flat().every(result => result.isAvailable)
        ? 10 * MINUTE
        : 0,
    // The list should not reshuffle under someone who only looked at another app.
    refetchOnWindowFocus: ({state}) => Date.now() - state.dataUpdatedAt > HOUR,
  });
  return {query, startOver: () => queryClient.resetQueries({queryKey})};
}

/** Whole watches of exactly this reference that are for sale now, cheapest first. */
export function useReferenceListings(reference?: Pick<Reference, 'id'>) {
  const {functions} = useFirebase();
  const referenceId = reference?.id;
  return useQuery({
    queryKey: ['market', 'reference', referenceId],
    queryFn: referenceId
      ? () => {
          refuseWhenOffline();
          return call(functions, referenceListingsCall, {referenceId});
        }
      : skipToken,
  });
}
