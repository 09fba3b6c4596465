import type {Coordinates} from './position';

export interface NativeMapProps {
  pins: Coordinates[];
}
