import type {ServerParts} from '../../functions/context';
import type {Ports} from '../addresses';

export function createLocalParts(_ports: Ports): ServerParts {
  return {};
}
