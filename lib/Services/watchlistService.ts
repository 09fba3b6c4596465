import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  collection,
  deleteDoc,
  doc,
  runTransaction,
  Timestamp,
  type Firestore,
} from 'firebase/firestore/lite';
import {useMemo} from 'react';
import {watchlistItemSchema, type WatchlistItem} from '../../types/watchlist';
import {awaitFirestore, readDocs} from '../Apis/firestore';
import {useCatalogue} from './catalogueService';
import {refuseWhenOffline} from './connectionService';
import {useMemberWrite} from './memberWriteService';
import {keptOffline} from './offlineCopyService';
import {memberKey} from './queryService';
import {useFirebase} from './runtimeService';
import {useMember} from './sessionService';

const watchlistKey = (uid?: string) => memberKey(uid, 'watchlist');
const watchlistPath = (uid: string) => `members/${uid}/watchlist`;

export function useWatchlist() {
  const {db} = useFirebase();
  const uid = useMember()?.uid;
  return useQuery({
    queryKey: watchlistKey(uid),
    queryFn: uid
      ? () => readDocs(collection(db, watchlistPath(uid)), watchlistItemSchema)
      : skipToken,
    ...keptOffline,
  });
}

/** Sorted, and the same array until the set of brands changes. */
export function useWatchedBrandIds(): string[] {
  const items = useWatchlist().data ?? [];
  const references = useCatalogue().data?.referenceById;
  const brandIds = items.flatMap(
    item => references?.get(item.referenceId)?.brandId ?? [],
  );
  const joined = [...new Set(brandIds)].sort().join();
  return useMemo(() => (joined ? joined.split(',') : []), [joined]);
}

interface Watching {
  /** Stored only when the watch is not on the list yet, so that no baseline is ever replaced. */
  item: WatchlistItem;
  change?: Pick<WatchlistItem, 'target'>;
}

function storeWatching(db: Firestore, uid: string, {item, change}: Watching) {
  const ref = doc(db, watchlistPath(uid), item.referenceId);
  const fresh = {...item, addedAt: Timestamp.fromMillis(item.addedAt)};
  return awaitFirestore(
    runTransaction(
      db,
      async transaction => {
        const stored = (await transaction.get(ref)).data();
        transaction.set(ref, {...(stored ?? fresh), ...change});
      },
      // A retry could land after the member has been told that it failed.
      {maxAttempts: 1},
    ),
  );
}

function applyWatching(items: WatchlistItem[], {item, change}: Watching) {
  const stored = items.find(
    ({referenceId}) => referenceId === item.referenceId,
  );
  return [
    ...without(items, item.referenceId),
    {...(stored ?? item), ...change},
  ];
}

export function useWatch() {
  const {db} = useFirebase();
  return useMemberWrite<Watching, WatchlistItem[]>({
    subject: 'watchlist',
    write: (watching, {uid}) => storeWatching(db, uid, watching),
    queryKey: ({uid}) => watchlistKey(uid),
    apply: applyWatching,
  });
}

/** Not optimistic: the form stays open, with what was typed, until the target is stored. */
export function useSaveTarget(uid: string) {
  const {db} = useFirebase();
  const queryClient = useQueryClient();
  return useMutation({
    scope: {id: 'watchlist'},
    mutationFn(watching: Watching) {
      refuseWhenOffline();
      return storeWatching(db, uid, watching);
    },
    onSuccess: (_result, watching) =>
      queryClient.setQueryData<WatchlistItem[]>(
        watchlistKey(uid),
        items => items && applyWatching(items, watching),
      ),
  });
}

export function useUnwatch() {
  const {db} = useFirebase();
  return useMemberWrite<string, WatchlistItem[]>({
    subject: 'watchlist',
    write: (referenceId, {uid}) =>
      awaitFirestore(deleteDoc(doc(db, watchlistPath(uid), referenceId))),
    queryKey: ({uid}) => watchlistKey(uid),
    apply: without,
  });
}

function without(items: WatchlistItem[], referenceId: string) {
  return items.filter(item => item.referenceId !== referenceId);
}
