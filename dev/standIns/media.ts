import {mkdir, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import express, {Router} from 'express';
import {MOST_PHOTO_BYTES} from '../../types/media';

const PHOTO_PATH = /^\/(?:posts|avatars)\/[\w-]+\/\w+\.jpg$/;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** Keeps photos as files in a folder. It asks nobody who they are, so it is for loopback only. */
export function createMediaStandIn(folder: string) {
  const readBody = express.raw({type: () => true, limit: MOST_PHOTO_BYTES});
  return Router()
    .put(PHOTO_PATH, readBody, async ({path, body}, response) => {
      if (body?.indexOf(JPEG_START) !== 0) {
        return response.sendStatus(415);
      }
      const file = join(folder, path);
      await mkdir(dirname(file), {recursive: true});
      await writeFile(file, body);
      return response.sendStatus(204);
    })
    .delete(PHOTO_PATH, async ({path}, response) => {
      await rm(join(folder, path), {force: true});
      response.sendStatus(204);
    })
    .use(express.static(folder));
}
