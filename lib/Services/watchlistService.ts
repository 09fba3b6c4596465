import {skipToken, useQuery} from '@tanstack/react-query';
import {
  collection,
  deleteDoc,
  doc,
  runTransaction,
  Timestamp,
} from 'firebase/firestore/lite';
import {useMemo} from 'react';
import {watchlistItemSchema, type WatchlistItem} from '../../types/watchlist';
import {awaitFirestore, readDocs} from '../Apis/firestore';
import {useCatalogue} from './catalogueService';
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

export function useWatch() {
  const {db} = useFirebase();
  return useMemberWrite<Watching, WatchlistItem[]>({
    subject: 'watchlist',
    write: ({item, change}, {uid}) =>
      awaitFirestore(
        runTransaction(
          db,
          async transaction => {
            const ref = doc(db, watchlistPath(uid), item.referenceId);
            const stored = (await transaction.get(ref)).data() ?? {
              ...item,
              addedAt: Timestamp.fromMillis(item.addedAt),
            };
            transaction.set(ref, {...stored, ...change});
          },
          {maxAttempts: 1},
        ),
      ),
    queryKey: ({uid}) => watchlistKey(uid),
    apply: (items, {item, change}) => [
      ...without(items, item.referenceId),
      {
        ...(items.find(({referenceId}) => referenceId === item.referenceId) ??
          item),
        ...change,
      },
    ],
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
