import {PHOTO_QUALITY, PHOTO_SIDE} from '../../types/media';
import type {Photos, PhotoSource} from '../../types/photos';

function chooseFile(source: PhotoSource) {
  return new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    if (source === 'camera') {
      input.capture = 'environment';
    }
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function decode(uri: string) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

export const browserPhotos: Photos = {
  async pick(source) {
    const file = await chooseFile(source);
    if (!file) {
      return null;
    }
    const {src, width, height} = await decode(URL.createObjectURL(file));
    return {uri: src, width, height};
  },

  async cropSquare(photo, {x, y, side}) {
    const canvas = new OffscreenCanvas(PHOTO_SIDE, PHOTO_SIDE);
    const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
    const image = await decode(photo.uri);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(image, x, y, side, side, 0, 0, PHOTO_SIDE, PHOTO_SIDE);
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_QUALITY / 100,
    });
    return {uri: URL.createObjectURL(jpeg), size: jpeg.size};
  },
};
