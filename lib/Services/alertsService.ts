import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  collection,
  doc,
  getCount,
  limit,
  orderBy,
  query,
  setDoc,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import {alertMarkSchema, priceAlertSchema} from '../../types/watchlist';
import {awaitFirestore, readDoc, readDocs} from '../Apis/firestore';
import {keptOffline} from './offlineCopyService';
import {memberKey} from './queryService';
import {useFirebase} from './runtimeService';
import {useMember} from './sessionService';

const ALERTS_SHOWN = 50;

const unseenKey = (uid?: string) => memberKey(uid, 'unseenAlerts');
const markPath = (uid: string) => `members/${uid}/alertMarks/seen`;
const alertsOf = (db: Firestore, uid: string) =>
  collection(db, `members/${uid}/alerts`);

async function fetchSeenUntil(db: Firestore, uid: string) {
  return (await readDoc(db, markPath(uid), alertMarkSchema))?.seenUntil ?? 0;
}

async function countUnseen(db: Firestore, uid: string) {
  const seenUntil = Timestamp.fromMillis(await fetchSeenUntil(db, uid));
  const unseen = query(alertsOf(db, uid), where('createdAt', '>', seenUntil));
  return (await awaitFirestore(getCount(unseen))).data().count;
}

async function fetchAlerts(db: Firestore, uid: string) {
  const [seenUntil, alerts] = await Promise.all([
    fetchSeenUntil(db, uid),
    readDocs(
      query(
        alertsOf(db, uid),
        orderBy('createdAt', 'desc'),
        limit(ALERTS_SHOWN),
      ),
      priceAlertSchema,
    ),
  ]);
  return alerts.map(alert => ({...alert, isNew: alert.createdAt > seenUntil}));
}

export function useUnseenAlerts() {
  const {db} = useFirebase();
  const uid = useMember()?.uid;
  return useQuery({
    queryKey: unseenKey(uid),
    queryFn: uid ? () => countUnseen(db, uid) : skipToken,
  });
}

export function useUnseenAlertCount(): number {
  return useUnseenAlerts().data ?? 0;
}

export function useAlerts(uid: string) {
  const {db} = useFirebase();
  return useQuery({
    queryKey: memberKey(uid, 'alerts'),
    queryFn: () => fetchAlerts(db, uid),
    staleTime: 0,
    ...keptOffline,
  });
}

/** A failure needs no message: the alerts stay new, and the next visit tries again. */
export function useMarkAlertsSeen(uid: string) {
  const {db} = useFirebase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newestAt: number) =>
      awaitFirestore(
        setDoc(doc(db, markPath(uid)), {
          seenUntil: Timestamp.fromMillis(newestAt),
        }),
      ),
    async onSuccess() {
      await queryClient.cancelQueries({queryKey: unseenKey(uid)});
      queryClient.setQueryData(unseenKey(uid), 0);
    },
  }).mutate;
}
