import {useQueryClient} from '@tanstack/react-query';
import type {Query} from 'firebase/firestore/lite';
import {z} from 'zod/v3';
import {profileSchema, type Profile} from '../../types/account';
import {readDoc, readDocs} from '../Apis/firestore';
import {useFirebase, useRuntime} from './runtimeService';

export type NamedMember = Profile & {uid: string};

const documentIdSchema = z.object({id: z.string()}).transform(({id}) => id);

export const publicProfileKey = (uid: string) => ['publicProfile', uid];

/** Reads through the cache, so that an author costs one read however many pages they are on. */
export function useProfileReader() {
  const {db} = useFirebase();
  const queryClient = useQueryClient();
  const readProfile = (uid: string) =>
    queryClient.fetchQuery({
      queryKey: publicProfileKey(uid),
      queryFn: () => readDoc(db, `profiles/${uid}`, profileSchema),
    });
  async function readMembers(keyedByUid: Query): Promise<NamedMember[]> {
    const uids = await readDocs(keyedByUid, documentIdSchema);
    const profiles = await Promise.all(uids.map(readProfile));
    return uids.flatMap((uid, index) =>
      profiles[index] ? {uid, ...profiles[index]} : [],
    );
  }
  return {readProfile, readMembers};
}

/** Undefined with no path, and where no MediaStore was handed in. */
export function usePhotoUrl(path: string | null | undefined) {
  const {media} = useRuntime();
  return path ? media?.urlFor(path) : undefined;
}
