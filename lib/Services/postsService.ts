import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {Post, PostCursor, PostFilter, PostPage} from '../../types/post';
import {readPost, readPostPage, type PostReader} from '../Apis/posts';
import {useBlockedMembers} from './blocksService';
import {useCatalogue} from './catalogueService';
import {refuseWhenOffline} from './connectionService';
import {keptOffline, keptWhileRecent} from './offlineCopyService';
import {useProfileReader} from './publicProfilesService';
import {memberKey} from './queryService';
import {useFirebase, useRuntime} from './runtimeService';
import {useMember} from './sessionService';
import {showFailure} from './toastService';

type PostPages = InfiniteData<PostPage, PostCursor | null>;

// What a reader sees includes their likes and hidden posts, so it leaves with them.
export const postsKey = (uid: string | undefined, ...subject: unknown[]) =>
  memberKey(uid, 'posts', ...subject);

/** Rewrites the cached pages of the lists that fit the filter, or of all lists. */
export function editPostLists(
  queryClient: QueryClient,
  uid: string | undefined,
  edit: (posts: Post[], pageIndex: number) => Post[],
  filter: Partial<PostFilter> = {},
) {
  queryClient.setQueriesData<PostPages>(
    {queryKey: postsKey(uid, 'list', filter)},
    cached =>
      cached && {
        ...cached,
        pages: cached.pages.map((page, index) => ({
          ...page,
          posts: edit(page.posts, index),
        })),
      },
  );
}

export function usePostReader(): PostReader {
  const {db} = useFirebase();
  const {readProfile} = useProfileReader();
  return {db, uid: useMember()?.uid, readProfile};
}

function usePostList<Shown>(filter: PostFilter, show: (post: Post) => Shown) {
  const reader = usePostReader();
  const blocked = useBlockedMembers().data;
  const isBlocked = useCallback(
    (post: Post) => blocked?.some(({uid}) => uid === post.userId),
    [blocked],
  );
  return useInfiniteQuery({
    queryKey: postsKey(reader.uid, 'list', filter),
    async queryFn({pageParam}) {
      let page = await readPostPage(reader, filter, pageParam);
      // A page that adds no row would never bring the list to its end again.
      while (page.next && page.posts.every(isBlocked)) {
        const {posts, next} = await readPostPage(reader, filter, page.next);
        page = {posts: [...page.posts, ...posts], next};
      }
      return page;
    },
    initialPageParam: null as PostCursor | null,
    getNextPageParam: page => page.next,
    select: useCallback(
      ({pages}: PostPages) =>
        pages
          .flatMap(page => page.posts)
          .filter(post => !isBlocked(post))
          .map(show),
      [isBlocked, show],
    ),
    // A guest who signs in to like a post keeps their place.
    placeholderData: (previous, previousQuery) =>
      reader.uid && previousQuery?.queryKey[1] === null ? previous : undefined,
    refetchOnMount: 'always',
    ...(filter.kind === 'latest' ? keptOffline : keptWhileRecent),
  });
}

/** A list reports its end only once, so a refresh in progress is waited for and not skipped. */
export async function loadMorePosts(query: UseInfiniteQueryResult) {
  if (query.isRefetching) {
    await query.refetch({cancelRefetch: false});
  }
  if (query.hasNextPage) {
    await query.fetchNextPage({cancelRefetch: false});
  }
}

const asItIs = (post: Post) => post;

export function usePostFeed(filter: PostFilter) {
  const queryClient = useQueryClient();
  const uid = useMember()?.uid;
  const query = usePostList(filter, asItIs);
  // A plain refetch would read every page that was scrolled through.
  const refresh = useMutation({
    async mutationFn() {
      refuseWhenOffline();
      queryClient.setQueryData<PostPages>(
        postsKey(uid, 'list', filter),
        cached =>
          cached && {pages: cached.pages.slice(0, 1), pageParams: [null]},
      );
      const {error} = await query.refetch();
      if (error) {
        throw error;
      }
    },
    onError: showFailure,
  });
  return {query, refresh};
}

/** Names a post's watch: its brand, then its model. */
export function useWatchName() {
  const brands = useCatalogue().data?.brandById;
  return useCallback(
    ({brandId, model}: Post) =>
      `${brands?.get(brandId)?.name ?? ''} ${model}`.trim(),
    [brands],
  );
}

export function usePostPhotos(filter: PostFilter) {
  const {media} = useRuntime();
  const watchNameOf = useWatchName();
  return usePostList(
    filter,
    useCallback(
      (post: Post) => ({
        id: post.id,
        url: media?.urlFor(post.photoPath),
        label: watchNameOf(post),
        isHidden: post.status === 'hidden',
      }),
      [media, watchNameOf],
    ),
  );
}

export function useBrandPosts(brandId: string) {
  return usePostPhotos({kind: 'brands', brandIds: [brandId]});
}

export function usePost(postId: string) {
  const reader = usePostReader();
  return useQuery({
    queryKey: postsKey(reader.uid, 'one', postId),
    queryFn: () => readPost(reader, postId),
    staleTime: 0,
  });
}
