import type {MediaStore} from '../../types/media';
import {askStandIn} from './askStandIn';

/** The same on a phone, in a browser and on Node: each one's fetch reads its own local addresses. */
export function createLocalMedia(origin: string): MediaStore {
  const urlFor = (path: string) => `${origin}/${path}`;
  return {
    urlFor,
    async upload(path, file) {
      await askStandIn(urlFor(path), {
        method: 'PUT',
        headers: {'content-type': 'image/jpeg'},
        body: await (await fetch(file.uri)).blob(),
      });
      return urlFor(path);
    },
    async remove(path) {
      await askStandIn(urlFor(path), {method: 'DELETE'});
    },
  };
}
