import type {Runtime} from '../../types/runtime';
import type {Ports} from '../addresses';

export function createLocalParts(
  _ports: Ports,
): Pick<Runtime, 'media' | 'push'> {
  return {};
}
