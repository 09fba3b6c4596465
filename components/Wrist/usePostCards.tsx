import {useCallback, useState} from 'react';
import {likeStateOf} from '../../lib/Helpers/likeHelper';
import {useLikes} from '../../lib/Services/likesService';
import type {Post} from '../../types/post';
import {PostCard} from './PostCard';
import {PostMenu, type PostTask} from './PostMenu';

/** Cards with working hearts, and the one menu that they share. */
export function usePostCards(onDeleted?: () => void) {
  const {taps, toggleLike} = useLikes();
  const [task, setTask] = useState<PostTask | null>(null);
  const openMenu = useCallback(
    (post: Post) => setTask({post, step: 'choose'}),
    [],
  );

  const renderCard = useCallback(
    ({item: post}: {item: Post}) => (
      <PostCard
        post={post}
        {...likeStateOf(post, taps)}
        onToggleLike={toggleLike}
        onMenu={openMenu}
      />
    ),
    [openMenu, taps, toggleLike],
  );
  const menu = task && (
    <PostMenu {...task} onTask={setTask} onDeleted={onDeleted} />
  );
  return {renderCard, menu};
}
