import {useMutation, useQueryClient} from '@tanstack/react-query';
import {doc, updateDoc} from 'firebase/firestore/lite';
import {
  renameProfileCall,
  type Member,
  type Profile,
} from '../../types/account';
import type {LocalFile} from '../../types/media';
import {call} from '../Apis/callables';
import {awaitFirestore} from '../Apis/firestore';
import {refuseWhenOffline} from './connectionService';
import {newPhotoId, useUploadPhoto} from './photosService';
import {editPostLists} from './postsService';
import {publicProfileKey} from './publicProfilesService';
import {useFirebase, useRuntime} from './runtimeService';
import {memberQuery} from './sessionService';

/** Resolves to the new avatar's path. Null removes the avatar. */
export function useSaveAvatar() {
  const {db} = useFirebase();
  const uploadPhoto = useUploadPhoto();
  return async (uid: string, file: LocalFile | null) => {
    const avatarPath =
      file && (await uploadPhoto('avatars', newPhotoId(db), file)).path;
    await awaitFirestore(updateDoc(doc(db, 'profiles', uid), {avatarPath}));
    return avatarPath;
  };
}

function useProfileChange<Input>(
  {uid}: Member,
  save: (input: Input) => Promise<Partial<Profile>>,
) {
  const {db} = useFirebase();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(input: Input) {
      refuseWhenOffline();
      return save(input);
    },
    onSuccess(change) {
      queryClient.setQueryData(
        memberQuery(db, uid).queryKey,
        member => member && {...member, ...change},
      );
      queryClient.invalidateQueries({queryKey: publicProfileKey(uid)});
      editPostLists(queryClient, uid, posts =>
        posts.map(post =>
          post.userId === uid
            ? {...post, author: {...post.author, ...change}}
            : post,
        ),
      );
    },
  });
}

export function useRename(member: Member) {
  const {functions} = useFirebase();
  return useProfileChange(member, async (change: {handle: string}) => {
    await call(functions, renameProfileCall, change);
    return change;
  });
}

export function useChangeAvatar(member: Member) {
  const {media} = useRuntime();
  const saveAvatar = useSaveAvatar();
  return useProfileChange(member, async (file: LocalFile | null) => {
    const avatarPath = await saveAvatar(member.uid, file);
    if (member.avatarPath) {
      // If this fails, the server's sweep removes the file.
      media?.remove(member.avatarPath).catch(() => null);
    }
    return {avatarPath};
  });
}
