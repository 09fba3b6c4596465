import type {ServerParts} from '../../functions/context';
import {originAt, type Ports} from '../addresses';
import {createLocalMedia} from '../localParts/localMedia';
import {createLocalPushSender} from '../localParts/localPush';

export function createLocalParts(ports: Ports): ServerParts {
  return {
    media: createLocalMedia(originAt(ports.media)),
    push: createLocalPushSender(originAt(ports.push)),
  };
}
