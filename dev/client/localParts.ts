import type {Runtime} from '../../types/runtime';
import {originAt, type Ports} from '../addresses';
import {createLocalMedia} from '../localParts/localMedia';
import {createLocalPush} from '../localParts/localPush';

export function createLocalParts(
  ports: Ports,
): Pick<Runtime, 'media' | 'push'> {
  return {
    media: createLocalMedia(originAt(ports.media)),
    push: createLocalPush(originAt(ports.push)),
  };
}
