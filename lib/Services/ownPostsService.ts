import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import {doc, serverTimestamp, setDoc} from 'firebase/firestore/lite';
import {useEffect, useRef, useState} from 'react';
import {reasonOf} from '../../types/failure';
import {deletePostCall, type Draft} from '../../types/post';
import {call} from '../Apis/callables';
import {awaitFirestore} from '../Apis/firestore';
import {readPost} from '../Apis/posts';
import {refuseWhenOffline} from './connectionService';
import {newPhotoId, useUploadPhoto} from './photosService';
import {editPostLists, postsKey, usePostReader} from './postsService';
import {useFirebase} from './runtimeService';

const PUBLISH_KEY = ['publishPost'];

const toTwoDecimals = (degrees: number) => Math.round(degrees * 100) / 100;

/** Every try from one screen uses one id, so a retry never posts twice. */
export function usePublishPost() {
  const reader = usePostReader();
  const queryClient = useQueryClient();
  const uploadPhoto = useUploadPhoto();
  const [postId] = useState(() => newPhotoId(reader.db));
  // A draft that is discarded during its upload must not be posted after all.
  const isDraftOpen = useRef(true);
  useEffect(() => {
    isDraftOpen.current = true;
    return () => {
      isDraftOpen.current = false;
    };
  }, []);

  async function write(
    {brandId, model, caption, place}: Draft,
    photoPath: string,
  ) {
    try {
      await awaitFirestore(
        setDoc(doc(reader.db, 'posts', postId), {
          userId: reader.uid,
          brandId,
          model,
          photoPath,
          caption: caption || null,
          placeName: place && place.name,
          lat: place && toTwoDecimals(place.lat),
          lng: place && toTwoDecimals(place.lng),
          likeCount: 0,
          status: 'visible',
          createdAt: serverTimestamp(),
        }),
      );
    } catch (error) {
      // An earlier try that timed out may have landed since, and a post cannot be written twice.
      const hasLanded =
        reasonOf(error) === 'common/refused' &&
        (await readPost(reader, postId));
      if (!hasLanded) {
        throw error;
      }
    }
  }

  return useMutation({
    mutationKey: PUBLISH_KEY,
    async mutationFn(draft: Draft) {
      refuseWhenOffline();
      const {path, isInUse} = await uploadPhoto('posts', postId, draft.photo);
      if (!isInUse && isDraftOpen.current) {
        await write(draft, path);
      }
      return readPost(reader, postId);
    },
    onSuccess(post) {
      if (post) {
        editPostLists(
          queryClient,
          reader.uid,
          (posts, pageIndex) => [
            ...(pageIndex === 0 ? [post] : []),
            ...posts.filter(({id}) => id !== postId),
          ],
          {kind: 'latest'},
        );
      }
      queryClient.invalidateQueries({queryKey: postsKey(reader.uid)});
    },
  });
}

/** Changes each time a post is published from this phone. */
export function useLastPublishedAt(): number | undefined {
  return useMutationState({
    filters: {mutationKey: PUBLISH_KEY, status: 'success'},
    select: mutation => mutation.state.submittedAt,
  }).at(-1);
}

export function useDeletePost(postId: string, onDeleted: () => void) {
  const {functions} = useFirebase();
  const {uid} = usePostReader();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      refuseWhenOffline();
      await call(functions, deletePostCall, {postId});
    },
    onSuccess() {
      editPostLists(queryClient, uid, posts =>
        posts.filter(({id}) => id !== postId),
      );
      queryClient.setQueryData(postsKey(uid, 'one', postId), null);
      onDeleted();
    },
  });
}
