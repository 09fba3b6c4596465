import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageEditor from '@react-native-community/image-editor';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
} from 'react-native-image-picker';
import {Failure, type FailureReason} from '../../types/failure';
import {PHOTO_QUALITY, PHOTO_SIDE} from '../../types/media';
import type {Photos} from '../../types/photos';

// Sharp enough to zoom into, and small enough for a phone to hold in memory.
const WORKING_SIDE = 3 * PHOTO_SIDE;
const WORKING_QUALITY = 95;

const PICKER_REASONS: Record<ErrorCode, FailureReason> = {
  camera_unavailable: 'wrist/noCamera',
  permission: 'wrist/photoDenied',
  others: 'wrist/photoUnreadable',
};

/** An upright JPEG without the original's metadata. */
function resize(
  uri: string,
  side: number,
  quality: number,
  options: Parameters<typeof ImageResizer.createResizedImage>[8],
) {
  const keepsMetadata = false;
  return ImageResizer.createResizedImage(
    uri,
    side,
    side,
    'JPEG',
    quality,
    0,
    null,
    keepsMetadata,
    options,
  );
}

export const phonePhotos: Photos = {
  async pick(source) {
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const {assets, errorCode} = await launch({mediaType: 'photo'});
    if (errorCode) {
      throw new Failure(PICKER_REASONS[errorCode]);
    }
    const original = assets?.[0]?.uri;
    if (!original) {
      return null;
    }
    // Before the crop, because Android's cropper copies the GPS tags.
    const {uri, width, height} = await resize(
      original,
      WORKING_SIDE,
      WORKING_QUALITY,
      {onlyScaleDown: true},
    );
    return {uri, width, height};
  },

  async cropSquare(photo, {x, y, side}) {
    const square = await ImageEditor.cropImage(photo.uri, {
      offset: {x, y},
      size: {width: side, height: side},
      quality: WORKING_QUALITY / 100,
    });
    // From a square to a square nothing stretches, and this mode alone never rounds a side down.
    const {uri, size} = await resize(square.uri, PHOTO_SIDE, PHOTO_QUALITY, {
      mode: 'stretch',
    });
    return {uri, size};
  },
};
