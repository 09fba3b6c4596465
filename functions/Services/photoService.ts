import {FieldValue} from 'firebase-admin/firestore';
import {DAY} from '../../lib/Helpers/timeHelper';
import {Failure} from '../../types/failure';
import {reservePhotoCall, type PhotoFolder} from '../../types/media';
import {defineCallable, type Job, type ServerContext} from '../context';
import {isWritten, tryEach} from '../Helpers/writeHelper';
import {requireUnbanned} from './banService';
import {clearAwayPost, removePhoto} from './postRemovalService';
import {spendAllowance, type RateLimit} from './rateLimitService';

export const PHOTO_LIMITS: Record<PhotoFolder, RateLimit> = {
  posts: {name: 'posts', most: 30, windowMs: DAY, reason: 'wrist/postLimit'},
  avatars: {name: 'avatars', most: 30, windowMs: DAY},
};

const AVATAR_CHECK_MS = 30 * DAY;

/** photos/{id}. A MediaStore cannot list its files, so these are the list. */
interface PhotoRecord {
  userId: string;
  folder: PhotoFolder;
  path: string;
}

async function isPhotoInUse(
  {db}: ServerContext,
  photoId: string,
  {userId, folder, path}: PhotoRecord,
) {
  const usedPath: unknown =
    folder === 'posts'
      ? (await db.doc(`posts/${photoId}`).get()).get('photoPath')
      : (await db.doc(`profiles/${userId}`).get()).get('avatarPath');
  return usedPath === path;
}

export const reservePhoto = defineCallable(
  reservePhotoCall,
  async (context, caller, {folder, photoId}) => {
    const {uid} = await requireUnbanned(context, caller);
    if (!context.media) {
      throw new Failure('wrist/unavailable');
    }
    const path = `${folder}/${uid}/${photoId}.jpg`;
    const record = {userId: uid, folder, path};
    const checkAt = new Date(context.now() + DAY);
    const known = await context.db.doc(`photos/${photoId}`).get();
    if (!known.exists) {
      await spendAllowance(context, PHOTO_LIMITS[folder], uid);
      await known.ref.create({...record, checkAt});
      return {path, isInUse: false};
    }
    if (known.get('path') !== path) {
      throw new Failure('common/refused');
    }
    await known.ref.update({checkAt});
    return {path, isInUse: await isPhotoInUse(context, photoId, record)};
  },
);

/** Removes uploads that never became a post or an avatar, and finishes deletions that were cut short. */
export const sweepPhotos: Job = {
  name: 'sweepPhotos',
  schedule: '40 * * * *',
  async run(context) {
    const due = await context.db
      .collection('photos')
      .where('checkAt', '<=', new Date(context.now()))
      .get();
    await tryEach(due.docs, async photo => {
      const record = photo.data() as PhotoRecord;
      if (await isPhotoInUse(context, photo.id, record)) {
        // An avatar is replaced without the server, so it is looked at again.
        const checkAt =
          record.folder === 'avatars'
            ? new Date(context.now() + AVATAR_CHECK_MS)
            : FieldValue.delete();
        return isWritten(
          photo.ref.update({checkAt}, {lastUpdateTime: photo.updateTime}),
        );
      }
      return record.folder === 'posts'
        ? clearAwayPost(context, photo.id)
        : removePhoto(context, photo);
    });
    return {checked: due.size};
  },
};
