import {
  focusManager,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import type {NewsFilter, NewsItem, NewsMute, NewsPage} from '../../types/news';
import {MINUTE} from '../Helpers/timeHelper';
import {newestShown, unmuted} from '../Store/newsSlice';
import {useChoice, type RootState} from '../Store/store';
import {NEWS_FEEDS_KEY} from './newsFeedService';
import {useMember} from './sessionService';
import {useWatchedBrandIds} from './watchlistService';

const VISIT_GAP_MS = 10 * MINUTE;

/** The chips as they apply now: My watches lapses while nobody is signed in. */
export function useNewsChips() {
  const chips = useChoice(state => state.news.chips);
  return {...chips, isMyWatches: useMember() !== null && chips.isMyWatches};
}

/** Null when My watches is on and has no brands to follow. */
export function useNewsFilter(): NewsFilter | null {
  const {types, range, brandIds: chosenIds, isMyWatches} = useNewsChips();
  const watchedIds = useWatchedBrandIds();
  const brandIds = isMyWatches ? watchedIds : chosenIds;
  return useMemo(
    () =>
      isMyWatches && brandIds.length === 0
        ? null
        : {types: [...types].sort(), range, brandIds: [...brandIds].sort()},
    [brandIds, isMyWatches, range, types],
  );
}

export function useUnmute() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  return useCallback(
    (mute: NewsMute) => {
      dispatch(unmuted(mute));
      // Pages read under a mute lack its items. Deferred, so that the feed knows the new mutes first.
      setTimeout(
        () =>
          queryClient.refetchQueries({
            queryKey: NEWS_FEEDS_KEY,
            type: 'active',
            predicate: ({state}) =>
              (state.data as InfiniteData<NewsPage> | undefined)?.pages.some(
                page => page.skipped > 0,
              ) ?? false,
          }),
        0,
      );
    },
    [dispatch, queryClient],
  );
}

export function useIsRead(items: NewsItem[]): boolean {
  return useChoice(state =>
    items.some(item => state.news.readIds.includes(item.id)),
  );
}

/**
 * The date of the newest item that the last visit showed, and this visit's is noted for the next.
 * Each choice of types and brands has its own, since seeing the videos says nothing of the articles.
 */
export function useLastVisitMark(
  {types, brandIds}: NewsFilter,
  newest: number | undefined,
): number | undefined {
  const store = useStore<RootState>();
  const [marks, setMarks] = useState(() => store.getState().news.seen);
  const view = [...types, ...brandIds].join();

  useEffect(() => {
    if (newest !== undefined) {
      store.dispatch(newestShown({view, upTo: newest}));
    }
  }, [newest, store, view]);

  useEffect(() => {
    let leftAt = Date.now();
    return focusManager.subscribe(isFocused => {
      if (!isFocused) {
        leftAt = Date.now();
      } else if (Date.now() - leftAt > VISIT_GAP_MS) {
        setMarks(store.getState().news.seen);
      }
    });
  }, [store]);

  const upToIn = (name: string) => marks.find(mark => mark.view === name)?.upTo;
  // The unfiltered list showed this view's items too.
  return Math.max(upToIn(view) ?? 0, upToIn('') ?? 0) || undefined;
}
