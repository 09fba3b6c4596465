import {skipToken, useQuery} from '@tanstack/react-query';
import {
  collection,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';
import {awaitFirestore} from '../Apis/firestore';
import {useMemberWrite} from './memberWriteService';
import {keptOffline} from './offlineCopyService';
import {useProfileReader, type NamedMember} from './publicProfilesService';
import {memberKey} from './queryService';
import {useFirebase} from './runtimeService';
import {useMember} from './sessionService';

const blocksKey = (uid?: string) => memberKey(uid, 'blocks');

export function useBlockedMembers() {
  const {db} = useFirebase();
  const {readMembers} = useProfileReader();
  const uid = useMember()?.uid;
  return useQuery({
    queryKey: blocksKey(uid),
    queryFn: uid
      ? () => readMembers(collection(db, `members/${uid}/blocks`))
      : skipToken,
    ...keptOffline,
  });
}

export function useSetBlock() {
  const {db} = useFirebase();
  return useMemberWrite<
    {other: NamedMember; isBlocked: boolean},
    NamedMember[]
  >({
    subject: 'blocks',
    write({other, isBlocked}, {uid}) {
      const block = doc(db, `members/${uid}/blocks/${other.uid}`);
      return awaitFirestore(
        isBlocked
          ? setDoc(block, {userId: other.uid, createdAt: serverTimestamp()})
          : deleteDoc(block),
      );
    },
    queryKey: ({uid}) => blocksKey(uid),
    apply: (blocked, {other, isBlocked}) => [
      ...(isBlocked ? [other] : []),
      ...blocked.filter(({uid}) => uid !== other.uid),
    ],
  });
}
