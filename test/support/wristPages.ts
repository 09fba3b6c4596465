import sharp from 'sharp';
import {deleteAccount} from '../../functions/Services/accountDeletionService';
import {button, field, test as base} from './acceptance';
import {newMember} from './server';
import {stored} from './wrist';

export const test = base.extend({
  /** A member whose posts leave the shared feed when the test ends. */
  author: async ({server}, provide) => {
    const author = await newMember(server);
    await provide(author);
    const profile = await stored(server, `profiles/${author.uid}`);
    await deleteAccount.run(server, author, profile ?? author);
  },
});

export const cardOf = (page, {handle}) =>
  page.getByRole('article').filter({hasText: `@${handle}`});

export const postsOf = async ({db}, {uid}) =>
  (await db.collection('posts').where('userId', '==', uid).get()).docs.map(
    post => post.data(),
  );

/** As a camera saves it: on its side, with GPS tags. Upright, it is red, green and blue squares from the top. */
function cameraJpeg() {
  const bands = ['#f00', '#0f0', '#00f'].map(
    (fill, index) =>
      `<rect x="${index * 600}" width="600" height="600" fill="${fill}"/>`,
  );
  return sharp(
    Buffer.from(`<svg width="1800" height="600">${bands.join('')}</svg>`),
  )
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '46/1 12/1 36/1'}})
    .jpeg()
    .toBuffer();
}

export async function pickPhoto(page, buffer = undefined) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  await (
    await chooser
  ).setFiles({
    name: 'wrist.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await cameraJpeg()),
  });
}

export async function nameWatch(page, model) {
  await button(page, /^Brand/).click();
  await field(page, 'Search brands').fill('ome');
  await button(page, /^Omega/).click();
  await field(page, 'Model').fill(model);
}

/** From the feed to a Compose screen that is ready to post. */
export async function writeDraft(page, model) {
  await button(page, 'New wrist check').click();
  await pickPhoto(page);
  await button(page, 'Use photo').click();
  await nameWatch(page, model);
}

export async function chooseInMenu(page, author, choice) {
  await button(cardOf(page, author), 'Post options').click();
  await button(page, choice).click();
}
