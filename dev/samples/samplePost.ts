import type {ServerContext} from '../../functions/context';
import {reservePhoto} from '../../functions/Services/photoService';
import type {LocalFile, PhotoFolder} from '../../types/media';
import {HOST} from '../addresses';

export const NEW_POST = {
  caption: null,
  placeName: null,
  lat: null,
  lng: null,
  likeCount: 0,
  status: 'visible',
};

export const asLocalFile = (jpeg: Buffer): LocalFile => ({
  uri: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  size: jpeg.length,
});

export async function uploadSamplePhoto(
  context: ServerContext,
  uid: string,
  folder: PhotoFolder,
  jpeg: Buffer,
) {
  const photoId = context.db.collection('photos').doc().id;
  const {path} = await reservePhoto.run(
    context,
    {uid, address: HOST},
    {folder, photoId},
  );
  await context.media?.upload(path, asLocalFile(jpeg));
  return {photoId, path};
}

/** Takes the phone's steps on the server, where a post's date can be chosen. Resolves to its id. */
export async function createSamplePost(
  context: ServerContext,
  uid: string,
  jpeg: Buffer,
  fields: {brandId: string; model: string} & Record<string, unknown>,
) {
  const {photoId, path} = await uploadSamplePhoto(context, uid, 'posts', jpeg);
  await context.db.doc(`posts/${photoId}`).set({
    userId: uid,
    photoPath: path,
    ...NEW_POST,
    createdAt: new Date(context.now()),
    ...fields,
  });
  return photoId;
}
