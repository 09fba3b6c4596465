import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setLogLevel} from 'firebase/firestore/lite';
import sharp from 'sharp';
import {createLocalMedia} from '../../dev/localParts/localMedia';
import {createSamplePost, NEW_POST} from '../../dev/samples/samplePost';
import {createMediaStandIn} from '../../dev/standIns/media';
import {serve} from '../../dev/standIns/serve';
import {readDoc} from '../../lib/Apis/firestore';
import {profileSchema} from '../../types/account';
import {cleanUpLater} from './cleanUp';
import {createTestContext} from './server';

export const plainJpeg = (background = 'navy') =>
  sharp({create: {width: 64, height: 64, channels: 3, background}})
    .jpeg()
    .toBuffer();

export async function startLocalMedia() {
  const folder = mkdtempSync(join(tmpdir(), 'dialtide-media-'));
  const {origin, close} = await serve(createMediaStandIn(folder));
  cleanUpLater(() => rmSync(folder, {recursive: true}));
  cleanUpLater(close);
  return {
    media: createLocalMedia(origin),
    storedFiles: () =>
      readdirSync(folder, {recursive: true}).filter(name =>
        name.endsWith('.jpg'),
      ),
  };
}

/** A server context whose photos are real files, and whose pushes gather in `pushes`. */
export async function createWristContext() {
  // The phone's SDK logs each refusal, and these tests ask for some.
  setLogLevel('silent');
  const {media, storedFiles} = await startLocalMedia();
  const pushes = [];
  const push = {send: async (tokens, {body}) => pushes.push({tokens, body})};
  return {...createTestContext({parts: {media, push}}), storedFiles, pushes};
}

export const newPost = async (context, {uid}, fields = {}) =>
  createSamplePost(context, uid, await plainJpeg(), {
    brandId: 'omega',
    model: 'Railmaster',
    ...fields,
  });

/** Many members at once: just enough of each to call a function. */
export async function newCrowd({db}, length) {
  const crowd = Array.from({length}, (_, index) => ({
    uid: `fan${index}`,
    address: `fan${index}`,
  }));
  const batch = db.batch();
  crowd.forEach(({uid}) =>
    batch
      .set(db.doc(`standings/${uid}`), {isModerator: false, isBanned: false})
      .set(db.doc(`profiles/${uid}`), {handle: uid, avatarPath: null}),
  );
  await batch.commit();
  return crowd;
}

/** Writes posts without photos, each from its own fields. */
export async function writePosts({db}, posts) {
  for (let start = 0; start < posts.length; start += 500) {
    const batch = db.batch();
    posts.slice(start, start + 500).forEach(fields =>
      batch.set(db.collection('posts').doc(), {
        ...NEW_POST,
        brandId: 'omega',
        model: 'Railmaster',
        photoPath: 'posts/nobody/none.jpg',
        ...fields,
      }),
    );
    await batch.commit();
  }
}

export const readerOf = ({db}, member = undefined) => ({
  db,
  uid: member?.uid,
  readProfile: uid => readDoc(db, `profiles/${uid}`, profileSchema),
});

export const stored = async ({db}, path) => (await db.doc(path).get()).data();
