import {withDeadline} from '../../lib/Helpers/deadlineHelper';
import {plainJpeg} from './wrist';

const DELIVERY_MS = 20_000;

/** `setUp` resolves to the store and to a function that turns bytes into a file it can read. */
export function testMediaStore(name, setUp) {
  describe(`${name} is a MediaStore`, () => {
    const path = 'posts/contract/one.jpg';
    let media, fileOf;

    const upload = async bytes => media.upload(path, await fileOf(bytes));
    const download = async () =>
      Buffer.from(await (await fetch(media.urlFor(path))).arrayBuffer());

    beforeAll(async () => {
      ({media, fileOf} = await setUp());
    });
    afterEach(() => media.remove(path));

    test('anyone can load an upload from its address', async () => {
      const bytes = await plainJpeg();
      expect(await upload(bytes)).toBe(media.urlFor(path));
      expect(await download()).toEqual(bytes);
    });

    test('a second upload replaces the first', async () => {
      const second = await plainJpeg('teal');
      await upload(await plainJpeg());
      await upload(second);
      expect(await download()).toEqual(second);
    });

    test('a removed file is gone, and can be removed again', async () => {
      await upload(await plainJpeg());
      await media.remove(path);
      await media.remove(path);
      expect((await fetch(media.urlFor(path))).ok).toBe(false);
    });

    test('an upload that stored nothing rejects', async () => {
      await expect(
        media.upload(path, {uri: 'file:///no-such-photo.jpg', size: 1}),
      ).rejects.toBeDefined();
      expect((await fetch(media.urlFor(path))).ok).toBe(false);
    });
  });
}

/** `setUp` resolves to the sender and to a function that makes one more device's PushService. */
export function testPushService(name, setUp) {
  describe(`${name} is a PushService`, () => {
    let sender, device, otherDevice;

    const send = (tokens, body) => sender.send(tokens, {title: 'Likes', body});

    async function deliver(tokens, body, receiver = device) {
      let stop;
      const received = new Promise(
        resolve => (stop = receiver.onReceive(resolve)),
      );
      await send(tokens, body);
      return withDeadline(received, DELIVERY_MS).finally(stop);
    }

    beforeEach(async () => {
      const parts = await setUp();
      sender = parts.sender;
      [device, otherDevice] = [parts.newDevice(), parts.newDevice()];
    });
    afterEach(() =>
      Promise.all([device.unregister(), otherDevice.unregister()]),
    );

    test('a message reaches the device with that token, and no other', async () => {
      const token = await device.register();
      await send([await otherDevice.register()], 'For the other');
      expect(await deliver([token], 'Söhne ♥')).toMatchObject({
        title: 'Likes',
        body: 'Söhne ♥',
      });
    });

    test('registering again keeps the token', async () => {
      expect(await device.register()).toBe(await device.register());
    });

    test('a handler that stopped listening is not called', async () => {
      const stopped = jest.fn();
      device.onReceive(stopped)();
      await deliver([await device.register()], 'Anyone?');
      expect(stopped).not.toHaveBeenCalled();
    });

    test('an unregistered token gets nothing, and does not spoil a send', async () => {
      const handler = jest.fn();
      const oldToken = await device.register();
      device.onReceive(handler);
      await device.unregister();
      await deliver(
        [oldToken, await otherDevice.register()],
        'Both',
        otherDevice,
      );
      expect(handler).not.toHaveBeenCalled();
    });
  });
}
