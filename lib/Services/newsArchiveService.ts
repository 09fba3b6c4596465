import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {idSchema} from '../../types/fields';
import {
  newsItemSchema,
  SOURCES_STATUS_PATH,
  sourcesStatusSchema,
  type NewsItem,
  type NewsSearch,
} from '../../types/news';
import {readDoc} from '../Apis/firestore';
import {searchNews} from '../Apis/news';
import {cachedNewsItems, NEWS_LISTS_KEY, newsPaging} from './newsFeedService';
import {keptOffline} from './offlineCopyService';
import {useFirebase} from './runtimeService';
import {useSavedNews} from './savedNewsService';

export function useNewsSearch(search: NewsSearch) {
  const {db} = useFirebase();
  return useInfiniteQuery({
    queryKey: [...NEWS_LISTS_KEY, 'search', search],
    queryFn: ({pageParam: after}) => searchNews(db, search, {after}),
    enabled: Boolean(search.words[0] ?? search.brandId ?? search.referenceId),
    ...newsPaging,
  });
}

/** From a list or a save when one holds it. Null when there is no such item. */
export function useNewsItem(itemId: string) {
  const {db} = useFirebase();
  const queryClient = useQueryClient();
  const saves = useSavedNews().data ?? [];
  const saved = saves.find(save => save.id === itemId);
  const query = useQuery<NewsItem | null>({
    queryKey: ['news', 'item', itemId],
    queryFn: () =>
      idSchema.safeParse(itemId).success
        ? readDoc(db, `newsItems/${itemId}`, newsItemSchema)
        : null,
    initialData: () =>
      cachedNewsItems(queryClient).find(item => item.id === itemId) ?? saved,
    staleTime: Infinity,
  });
  return {query, item: query.data ?? saved ?? query.data};
}

export function useSourceStatuses(options: {staleTime?: number} = {}) {
  const {db} = useFirebase();
  return useQuery({
    queryKey: ['news', 'sources'],
    queryFn: async () =>
      (await readDoc(db, SOURCES_STATUS_PATH, sourcesStatusSchema))?.sources ??
      [],
    ...options,
    ...keptOffline,
  });
}
