import type {LocalFile} from './media';

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface Photos {
  /** Resolves to null when the member cancels. */
  pick(source: 'camera' | 'gallery'): Promise<PickedPhoto | null>;
  cropSquare(
    photo: PickedPhoto,
    square: {x: number; y: number; side: number},
  ): Promise<LocalFile>;
}
