import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import type {NewsCursor, NewsFilter, NewsPage} from '../../types/news';
import {fetchNewsPage} from '../Apis/news';
import {countArrivals, itemsOf, matchesFilter} from '../Helpers/newsFeedHelper';
import {newestFirst, unmutedBy} from '../Helpers/newsHelper';
import {MINUTE, SECOND} from '../Helpers/timeHelper';
import {useChoice} from '../Store/store';
import {keptOffline, keptWhileRecent} from './offlineCopyService';
import {useFirebase} from './runtimeService';
import {showFailure} from './toastService';

/** Every paged list of items sits under this key. */
export const NEWS_LISTS_KEY = ['news', 'list'];
export const NEWS_FEEDS_KEY = [...NEWS_LISTS_KEY, 'feed'];

const feedKey = (filter: NewsFilter) => [...NEWS_FEEDS_KEY, filter];
const waitingKey = (filter: NewsFilter) => ['news', 'waiting', filter];

export const newsPaging = {
  initialPageParam: null as NewsCursor | null,
  getNextPageParam: (page: NewsPage) => page.next,
};

export function cachedNewsItems(queryClient: QueryClient) {
  return itemsOf(
    queryClient
      .getQueriesData<InfiniteData<NewsPage>>({queryKey: NEWS_LISTS_KEY})
      .flatMap(([, data]) => data?.pages ?? []),
  );
}

const whileEmpty = (query: {state: {data?: unknown}}) => !query.state.data;

/**
 * The list changes only when the reader asks. A newer first page waits beside it,
 * so that "N new" can swap it in at once. The filter must keep its identity between renders.
 */
export function useNewsFeed(filter: NewsFilter, isInView: boolean) {
  const {db} = useFirebase();
  const queryClient = useQueryClient();
  const mutes = useChoice(state => state.news.mutes);
  const isWanted = useMemo(() => unmutedBy(mutes), [mutes]);

  const list = useInfiniteQuery({
    queryKey: feedKey(filter),
    async queryFn({pageParam: after}) {
      const page = await fetchNewsPage(db, filter, Date.now(), {
        after,
        isWanted,
      });
      if (!after) {
        queryClient.setQueryData(waitingKey(filter), page);
      }
      return page;
    },
    ...newsPaging,
    staleTime: Infinity,
    refetchOnMount: whileEmpty,
    refetchOnReconnect: whileEmpty,
    refetchOnWindowFocus: whileEmpty,
    ...(filter.brandIds.length > 0 ? keptWhileRecent : keptOffline),
  });
  const pages = list.data?.pages;

  const waiting = useQuery({
    queryKey: waitingKey(filter),
    async queryFn({queryKey}): Promise<NewsPage> {
      const known = queryClient.getQueryData<NewsPage>(queryKey) ?? pages?.[0];
      // Most checks find nothing, and cost one read.
      const top = await fetchNewsPage(db, filter, Date.now(), {size: 1});
      return top.firstId === known?.firstId
        ? known
        : fetchNewsPage(db, filter, Date.now(), {isWanted});
    },
    enabled: isInView && pages !== undefined,
    staleTime: 10 * SECOND,
    refetchInterval: MINUTE,
    refetchOnWindowFocus: 'always',
  });

  const showPage = async (shownFilter: NewsFilter, page: NewsPage) => {
    // A next page that is on its way would bring the old list back with it.
    await queryClient.cancelQueries({
      queryKey: feedKey(shownFilter),
      exact: true,
    });
    queryClient.setQueryData(waitingKey(shownFilter), page);
    queryClient.setQueryData(feedKey(shownFilter), {
      pages: [page],
      pageParams: [null],
    });
  };
  const showWaiting = () => waiting.data && showPage(filter, waiting.data);

  const reload = useMutation({
    mutationFn: (request: {filter: NewsFilter; isAsked: boolean}) =>
      fetchNewsPage(db, request.filter, Date.now(), {isWanted}),
    onSuccess: (page, request) => showPage(request.filter, page),
    onError: (error, request) => request.isAsked && showFailure(error),
  });

  const checkedAt = Math.max(waiting.dataUpdatedAt, waiting.errorUpdatedAt);
  // Each check ages the cards, and lets the oldest fall out of the range.
  const now = useMemo(() => Math.max(Date.now(), checkedAt), [checkedAt]);
  const hasFailed = list.errorUpdateCount > 0;
  const items = useMemo(() => {
    // Offline, chips that were never tried still sift what the other lists hold.
    const spare = () =>
      hasFailed ? cachedNewsItems(queryClient).sort(newestFirst) : [];
    return (pages ? itemsOf(pages) : spare()).filter(
      item => matchesFilter(item, filter, now) && isWanted(item),
    );
  }, [filter, hasFailed, isWanted, now, pages, queryClient]);

  const latest = useMemo(
    () => waiting.data?.items.filter(isWanted) ?? [],
    [isWanted, waiting.data],
  );
  const isBehind = Boolean(
    pages && waiting.data && waiting.data.firstId !== pages[0]?.firstId,
  );
  const {count, areAllNew} = countArrivals(isBehind ? latest : [], items);

  // An empty list has no place to keep, and neither has one whose top item is gone.
  const hasNoPlace =
    isBehind &&
    (items.length === 0 ||
      (count === 0 && !latest.some(item => item.id === items[0]?.id)));
  const replaceList = useEffectEvent(showWaiting);
  useEffect(() => {
    if (hasNoPlace) {
      replaceList();
    }
  }, [hasNoPlace]);

  // Other chips start from the top, so their stored list is renewed without asking.
  const lastFilter = useRef(filter);
  const renewStored = useEffectEvent(
    () => pages && reload.mutate({filter, isAsked: false}),
  );
  useEffect(() => {
    if (lastFilter.current !== filter) {
      lastFilter.current = filter;
      renewStored();
    }
  }, [filter]);

  return {
    list,
    items,
    now,
    hasMuted: () =>
      pages?.some(page => page.skipped > 0 || !page.items.every(isWanted)),
    arrivals: {
      count: reload.isPending ? 0 : count,
      hasMore: areAllNew && Boolean(waiting.data?.next),
      show: showWaiting,
    },
    isRefreshing: reload.isPending && reload.variables.isAsked,
    refresh: () => reload.mutate({filter, isAsked: true}),
  };
}
