import {
  queryOptions,
  skipToken,
  useIsRestoring,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {onAuthStateChanged} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore/lite';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {profileSchema, standingSchema, type Member} from '../../types/account';
import {readDoc} from '../Apis/firestore';
import {signedIn, signedOut} from '../Store/deviceSlice';
import {useChoice} from '../Store/store';
import {keptOffline} from './offlineCopyService';
import {MEMBER_KEY_ROOT, memberKey} from './queryService';
import {useFirebase} from './runtimeService';

async function fetchMember(db: Firestore, uid: string): Promise<Member | null> {
  const [profile, standing] = await Promise.all([
    readDoc(db, `profiles/${uid}`, profileSchema),
    readDoc(db, `standings/${uid}`, standingSchema),
  ]);
  return profile && standing && {uid, ...profile, ...standing};
}

export function memberQuery(db: Firestore, uid: string | null) {
  return queryOptions({
    queryKey: memberKey(uid, 'profile'),
    queryFn: uid ? () => fetchMember(db, uid) : skipToken,
    ...keptOffline,
  });
}

/** Null for a guest, and for someone who has signed in but has no profile yet. */
export function useMember(): Member | null {
  const {db} = useFirebase();
  const uid = useChoice(state => state.device.uid);
  return useQuery(memberQuery(db, uid)).data ?? null;
}

/** Mounted once: follows who is signed in, and drops everyone else's cached data. */
export function useSessionWatch() {
  const {auth} = useFirebase();
  const dispatch = useDispatch();
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  const uid = useChoice(state => state.device.uid);

  useEffect(
    () =>
      onAuthStateChanged(auth, user =>
        dispatch(user ? signedIn(user.uid) : signedOut()),
      ),
    [auth, dispatch],
  );

  useEffect(() => {
    if (!isRestoring) {
      // Deferred, as the offline copy starts listening for removals only after this effect.
      const timer = setTimeout(
        () =>
          queryClient.removeQueries({
            queryKey: [MEMBER_KEY_ROOT],
            predicate: query => query.queryKey[1] !== uid,
          }),
        0,
      );
      return () => clearTimeout(timer);
    }
  }, [isRestoring, queryClient, uid]);
}
