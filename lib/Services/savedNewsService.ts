import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  Timestamp,
} from 'firebase/firestore/lite';
import {Failure} from '../../types/failure';
import {MOST_SAVES, savedNewsSchema, type SavedNews} from '../../types/news';
import {awaitFirestore, readDocs} from '../Apis/firestore';
import {useMemberWrite} from './memberWriteService';
import {keptOffline} from './offlineCopyService';
import {memberKey} from './queryService';
import {useFirebase} from './runtimeService';
import {useMember} from './sessionService';

const savesKey = (uid?: string) => memberKey(uid, 'savedNews');
const savesPath = (uid: string) => `members/${uid}/savedNews`;

export function useSavedNews() {
  const {db} = useFirebase();
  const uid = useMember()?.uid;
  return useQuery({
    queryKey: savesKey(uid),
    queryFn: uid
      ? () =>
          readDocs(
            query(
              collection(db, savesPath(uid)),
              orderBy('savedAt', 'desc'),
              limit(MOST_SAVES),
            ),
            savedNewsSchema,
          )
      : skipToken,
    ...keptOffline,
  });
}

export function useChangeSave() {
  const {db} = useFirebase();
  const queryClient = useQueryClient();
  return useMemberWrite<{save: SavedNews; isKept: boolean}, SavedNews[]>({
    subject: 'savedNews',
    async write({save: {id, ...copy}, isKept}, {uid}) {
      const place = doc(db, savesPath(uid), id);
      if (!isKept) {
        return awaitFirestore(deleteDoc(place));
      }
      const saves = queryClient.getQueryData<SavedNews[]>(savesKey(uid)) ?? [];
      if (saves.length > MOST_SAVES) {
        throw new Failure('news/tooManySaves');
      }
      return awaitFirestore(
        setDoc(place, {
          ...copy,
          publishedAt: Timestamp.fromMillis(copy.publishedAt),
          savedAt: Timestamp.fromMillis(copy.savedAt),
        }),
      );
    },
    queryKey: ({uid}) => savesKey(uid),
    apply: (saves, {save, isKept}) =>
      saves
        .filter(other => other.id !== save.id)
        .concat(isKept ? [save] : [])
        .sort((a, b) => b.savedAt - a.savedAt),
  });
}
