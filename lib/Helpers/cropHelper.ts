import type {PickedPhoto, Square} from '../../types/photos';

type Size = Pick<PickedPhoto, 'width' | 'height'>;

/** A move in the photo's pixels, and a factor to zoom by. */
export type CropChange = Partial<Record<'dx' | 'dy' | 'zoom', number>>;

const MOST_ZOOM = 4;

const within = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

export function sideLimits({width, height}: Size) {
  const most = Math.min(width, height);
  return {least: Math.ceil(most / MOST_ZOOM), most};
}

export function centredSquare(photo: Size): Square {
  const side = sideLimits(photo).most;
  return {x: (photo.width - side) / 2, y: (photo.height - side) / 2, side};
}

/** Moves the square, and zooms about its centre, as far as the photo allows. */
export function adjustSquare(
  photo: Size,
  square: Square,
  {dx = 0, dy = 0, zoom = 1}: CropChange,
): Square {
  const {least, most} = sideLimits(photo);
  const side = within(square.side / zoom, least, most);
  const inset = (square.side - side) / 2;
  return {
    x: within(square.x + inset + dx, 0, photo.width - side),
    y: within(square.y + inset + dy, 0, photo.height - side),
    side,
  };
}

/** Rounds down, since the native cropper refuses a square that passes an edge. */
export function inWholePixels({x, y, side}: Square): Square {
  return {x: Math.floor(x), y: Math.floor(y), side: Math.floor(side)};
}
