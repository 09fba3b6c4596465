import {useMutation} from '@tanstack/react-query';
import {collection, doc, type Firestore} from 'firebase/firestore/lite';
import {Failure, type FailureReason} from '../../types/failure';
import {
  MOST_PHOTO_BYTES,
  reservePhotoCall,
  type LocalFile,
  type PhotoFolder,
} from '../../types/media';
import type {PhotoSource, PickedPhoto, Square} from '../../types/photos';
import {call} from '../Apis/callables';
import {inWholePixels} from '../Helpers/cropHelper';
import {withDeadline} from '../Helpers/deadlineHelper';
import {SECOND} from '../Helpers/timeHelper';
import {useRuntime} from './runtimeService';

const UPLOAD_DEADLINE_MS = 45 * SECOND;

const failAs = (reason: FailureReason) => (error: unknown) => {
  throw error instanceof Failure ? error : new Failure(reason);
};

export const newPhotoId = (db: Firestore) => doc(collection(db, 'photos')).id;

export function usePickPhoto(onPicked: (photo: PickedPhoto) => void) {
  const {photos} = useRuntime();
  return useMutation({
    mutationFn: (source: PhotoSource) =>
      photos.pick(source).catch(failAs('wrist/photoUnreadable')),
    onSuccess: photo => photo && onPicked(photo),
  });
}

export function useCropPhoto(photo: PickedPhoto) {
  const {photos} = useRuntime();
  return useMutation({
    async mutationFn(square: Square) {
      const file = await photos
        .cropSquare(photo, inWholePixels(square))
        .catch(failAs('wrist/photoUnreadable'));
      if (file.size > MOST_PHOTO_BYTES) {
        throw new Failure('wrist/photoTooLarge');
      }
      return file;
    },
  });
}

/** A photo that is in use got through on an earlier try, and is left as it is. */
export function useUploadPhoto() {
  const {firebase, media} = useRuntime();
  return async (folder: PhotoFolder, photoId: string, file: LocalFile) => {
    if (!media) {
      throw new Failure('wrist/unavailable');
    }
    const reserved = await call(firebase.functions, reservePhotoCall, {
      folder,
      photoId,
    });
    if (!reserved.isInUse) {
      await withDeadline(
        media.upload(reserved.path, file).catch(failAs('wrist/uploadFailed')),
        UPLOAD_DEADLINE_MS,
        'wrist/uploadFailed',
      );
    }
    return reserved;
  };
}
