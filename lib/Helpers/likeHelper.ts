import type {LikeTap, Post} from '../../types/post';

const TAPS_KEPT = 200;

export type LikeState = Pick<Post, 'isLiked' | 'likeCount'>;

export function likeStateOf(post: Post, taps: LikeTap[]): LikeState {
  const tap = taps.find(({postId}) => postId === post.id);
  const {isLiked, likeCount} = tap && post.readAt < tap.holdsUntil ? tap : post;
  return {isLiked, likeCount};
}

export function toggled({isLiked, likeCount}: LikeState): LikeState {
  return {
    isLiked: !isLiked,
    likeCount: Math.max(0, likeCount + (isLiked ? -1 : 1)),
  };
}

export function withTap(taps: LikeTap[], tap: LikeTap): LikeTap[] {
  const others = taps.filter(({postId}) => postId !== tap.postId);
  return [tap, ...others].slice(0, TAPS_KEPT);
}

/** Whatever is read from now on includes this tap. One made at sign-in may not be in the list yet. */
export function withTapLanded(
  taps: LikeTap[],
  tap: LikeTap,
  now: number,
): LikeTap[] {
  const latest = taps.find(({postId}) => postId === tap.postId) ?? tap;
  return latest.holdsUntil === tap.holdsUntil
    ? withTap(taps, {...latest, holdsUntil: now})
    : taps;
}
