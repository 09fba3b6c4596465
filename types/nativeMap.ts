import type {ReactNode} from 'react';
import type {Coordinates} from './position';

/** What a map shows: its middle, and the degrees from edge to edge. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export interface MapPin extends Coordinates {
  /** Changes whenever the face does. */
  key: string;
  /** Read out by screen readers. */
  label: string;
  face: ReactNode;
  onPress?(): void;
}

export interface NativeMapProps {
  /** The map moves here whenever it is given another. */
  region: MapRegion;
  pins: MapPin[];
  onRegionChange(region: MapRegion): void;
}
