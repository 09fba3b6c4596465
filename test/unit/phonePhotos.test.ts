import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageEditor from '@react-native-community/image-editor';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {phonePhotos} from '../../lib/Compat/Photos';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async uri => ({uri: `${uri}, resized`})),
}));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(async uri => ({uri: `${uri}, cropped`})),
}));

test('a photo loses its metadata before the crop, and ends as a 1080 px JPEG', async () => {
  launchCamera.mockResolvedValue({assets: [{uri: 'shot'}]});
  const photo = await phonePhotos.pick('camera');
  const file = await phonePhotos.cropSquare(photo, {x: 5, y: 7, side: 900});

  expect(file.uri).toBe('shot, resized, cropped, resized');
  expect(ImageEditor.cropImage.mock.calls[0][1]).toMatchObject({
    offset: {x: 5, y: 7},
    size: {width: 900, height: 900},
  });
  const resizes = ImageResizer.createResizedImage.mock.calls.map(
    ([, width, height, format, , , , keepsMetadata]) => ({
      width,
      height,
      format,
      keepsMetadata,
    }),
  );
  expect(resizes).toMatchObject([
    {keepsMetadata: false},
    {width: 1080, height: 1080, format: 'JPEG', keepsMetadata: false},
  ]);
});

test('cancelling is no failure, and a refused permission has words', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  launchCamera.mockResolvedValue({errorCode: 'permission'});
  expect(await phonePhotos.pick('gallery')).toBeNull();
  await expect(phonePhotos.pick('camera')).rejects.toThrow('wrist/photoDenied');
});
