import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useRef} from 'react';
import {
  askFinderCall,
  finderListingsCall,
  finderQuerySchema,
  finderQuotaSchema,
  type FinderInput,
} from '../../types/finder';
import {call} from '../Apis/callables';
import {
  fetchFinderHistory,
  HISTORY_PAGE,
  newFinderQueryId,
} from '../Apis/finder';
import {readDoc} from '../Apis/firestore';
import {
  finderQueriesPath,
  finderQuotaPath,
  queriesLeft,
  statusOf,
} from '../Helpers/finderHelper';
import {SECOND} from '../Helpers/timeHelper';
import {refuseWhenOffline} from './connectionService';
import {memberKey} from './queryService';
import {useFirebase} from './runtimeService';

const POLL_MS = 3 * SECOND;

const finderKey = (uid: string, ...subject: string[]) =>
  memberKey(uid, 'finder', ...subject);

export function useFinderQueriesLeft(uid: string) {
  const {db} = useFirebase();
  return useQuery({
    queryKey: finderKey(uid, 'quota'),
    async queryFn() {
      const now = Date.now();
      const quota = await readDoc(
        db,
        finderQuotaPath(uid, now),
        finderQuotaSchema,
      );
      return queriesLeft(quota?.claims ?? {}, now);
    },
  });
}

/** Resolves to the query's id. Give the id of a failed query to try that one again. */
export function useAskFinder(uid: string, failedId?: string) {
  const {db, functions} = useFirebase();
  const queryClient = useQueryClient();
  // A call that got no answer may still have run, so the same wishes go again under the same id.
  const unanswered = useRef(new Map<string, string>()).current;
  return useMutation({
    async mutationFn(input: FinderInput) {
      refuseWhenOffline();
      const wishes = JSON.stringify(input);
      const queryId =
        failedId ?? unanswered.get(wishes) ?? newFinderQueryId(db, uid);
      unanswered.set(wishes, queryId);
      await call(functions, askFinderCall, {queryId, input});
      unanswered.delete(wishes);
      return queryId;
    },
    onSettled: () => queryClient.invalidateQueries({queryKey: finderKey(uid)}),
  });
}

/** Null when the member has no such query. */
export function useFinderQuery(uid: string, queryId: string) {
  const {db} = useFirebase();
  return useQuery({
    queryKey: finderKey(uid, 'query', queryId),
    async queryFn() {
      const found = await readDoc(
        db,
        `${finderQueriesPath(uid)}/${queryId}`,
        finderQuerySchema,
      );
      return found && {...found, status: statusOf(found, Date.now())};
    },
    refetchInterval: ({state}) =>
      state.data?.status === 'pending' && !state.error && POLL_MS,
  });
}

export function useFinderListings(uid: string, queryId: string) {
  const {functions} = useFirebase();
  return useQuery({
    queryKey: memberKey(uid, 'finderListings', queryId),
    queryFn() {
      refuseWhenOffline();
      return call(functions, finderListingsCall, {queryId});
    },
    // The server decides how long listings may be shown again.
    gcTime: 0,
  });
}

export function useFinderHistory(uid: string) {
  const {db} = useFirebase();
  return useInfiniteQuery({
    queryKey: finderKey(uid, 'history'),
    queryFn: ({pageParam}) => fetchFinderHistory(db, uid, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: page => page[HISTORY_PAGE - 1]?.createdAt,
    select: ({pages}) => pages.flat(),
  });
}
