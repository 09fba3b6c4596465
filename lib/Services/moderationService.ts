import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {collection, query, where} from 'firebase/firestore/lite';
import type {z} from 'zod/v3';
import type {CallContract} from '../../types/callable';
import {
  reportPostCall,
  reviewPostCall,
  setBanCall,
} from '../../types/moderation';
import {call} from '../Apis/callables';
import {refuseWhenOffline} from './connectionService';
import {postsKey} from './postsService';
import {useProfileReader} from './publicProfilesService';
import {memberKey} from './queryService';
import {useFirebase} from './runtimeService';
import {useMember} from './sessionService';

const bansKey = (uid?: string) => memberKey(uid, 'bans');

function useModerationCall<Input extends z.ZodTypeAny>(
  contract: CallContract<Input>,
  changedKey: (uid?: string) => unknown[],
) {
  const {functions} = useFirebase();
  const queryClient = useQueryClient();
  const uid = useMember()?.uid;
  return useMutation({
    async mutationFn(input: z.input<Input>) {
      refuseWhenOffline();
      await call(functions, contract, input);
      queryClient.invalidateQueries({queryKey: changedKey(uid)});
    },
  });
}

export const useReportPost = () => useModerationCall(reportPostCall, postsKey);
export const useReviewPost = () => useModerationCall(reviewPostCall, postsKey);
export const useSetBan = () => useModerationCall(setBanCall, bansKey);

export function useBannedMembers() {
  const {db} = useFirebase();
  const {readMembers} = useProfileReader();
  return useQuery({
    queryKey: bansKey(useMember()?.uid),
    queryFn: () =>
      readMembers(
        query(collection(db, 'standings'), where('isBanned', '==', true)),
      ),
    staleTime: 0,
  });
}
