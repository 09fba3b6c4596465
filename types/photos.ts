import type {LocalFile} from './media';

export type PhotoSource = 'camera' | 'gallery';

/** Its width and height are those of the upright picture, in pixels. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface Square {
  x: number;
  y: number;
  side: number;
}

export interface Photos {
  /** Resolves to null when the member cancels. */
  pick(source: PhotoSource): Promise<PickedPhoto | null>;
  /** A JPEG of PHOTO_SIDE pixels each way, with none of the original's metadata. */
  cropSquare(photo: PickedPhoto, square: Square): Promise<LocalFile>;
}
