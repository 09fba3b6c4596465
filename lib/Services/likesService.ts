import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {setLikeCall, type LikeTap} from '../../types/post';
import {call} from '../Apis/callables';
import {
  toggled,
  withTap,
  withTapLanded,
  type LikeState,
} from '../Helpers/likeHelper';
import {MINUTE} from '../Helpers/timeHelper';
import {useMemberWrite} from './memberWriteService';
import {keptOffline} from './offlineCopyService';
import {postsKey} from './postsService';
import {memberKey} from './queryService';
import {useFirebase} from './runtimeService';
import {useMember} from './sessionService';

const NO_TAPS: LikeTap[] = [];

const tapsKey = (uid?: string) => memberKey(uid, 'likeTaps');

/** A post is cached in several lists, so taps are kept once, beside them, and laid over each. */
export function useLikes() {
  const {functions} = useFirebase();
  const queryClient = useQueryClient();
  const {data: taps = NO_TAPS} = useQuery({
    queryKey: tapsKey(useMember()?.uid),
    queryFn: skipToken,
    initialData: NO_TAPS,
    ...keptOffline,
  });

  const saveTap = useMemberWrite<LikeTap, LikeTap[]>({
    subject: 'likes',
    async write(tap, {uid}) {
      const {postId, isLiked} = tap;
      const {hasChanged} = await call(functions, setLikeCall, {
        postId,
        isLiked,
      });
      queryClient.setQueryData<LikeTap[]>(tapsKey(uid), (shown = NO_TAPS) =>
        withTapLanded(shown, tap, Date.now()),
      );
      // The tap was made on an outdated heart, such as a guest's, so its count is off by one.
      if (!hasChanged) {
        queryClient.invalidateQueries({queryKey: postsKey(uid)});
      }
    },
    queryKey: ({uid}) => tapsKey(uid),
    apply: withTap,
  });

  const toggleLike = useCallback(
    (postId: string, shown: LikeState) =>
      saveTap({postId, ...toggled(shown), holdsUntil: Date.now() + MINUTE}),
    [saveTap],
  );
  return {taps, toggleLike};
}
