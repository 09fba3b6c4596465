import {
  createLocalPush,
  createLocalPushSender,
} from '../../dev/localParts/localPush';
import {asLocalFile} from '../../dev/samples/samplePost';
import {createPushStandIn} from '../../dev/standIns/push';
import {serve} from '../../dev/standIns/serve';
import {MOST_PHOTO_BYTES} from '../../types/media';
import {cleanUpLater} from '../support/cleanUp';
import {testMediaStore, testPushService} from '../support/partContracts';
import {plainJpeg, startLocalMedia} from '../support/wrist';

testMediaStore('the local store', async () => ({
  ...(await startLocalMedia()),
  fileOf: asLocalFile,
}));

testPushService('local push', async () => {
  const {origin, close} = await serve(createPushStandIn());
  cleanUpLater(close);
  return {
    sender: createLocalPushSender(origin),
    newDevice: () => createLocalPush(origin, 20),
  };
});

test('the local store takes only JPEGs of up to 2 MB, at photo paths', async () => {
  const {media, storedFiles} = await startLocalMedia();
  const jpeg = await plainJpeg();
  const upload = (path, bytes) => media.upload(path, asLocalFile(bytes));
  await expect(upload('posts/a/b.jpg', Buffer.from('words'))).rejects.toThrow(
    '415',
  );
  await expect(
    upload('posts/a/b.jpg', Buffer.concat([jpeg], MOST_PHOTO_BYTES + 1)),
  ).rejects.toThrow();
  await expect(upload('notes/b.jpg', jpeg)).rejects.toThrow('404');
  expect(storedFiles()).toEqual([]);
});
