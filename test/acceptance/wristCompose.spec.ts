import sharp from 'sharp';
import {MOST_PHOTO_BYTES} from '../../types/media';
import {button, expect, field} from '../support/acceptance';
import {openApp} from '../support/browser';
import {
  cardOf,
  chooseInMenu,
  nameWatch,
  pickPhoto,
  postsOf,
  test,
  writeDraft,
} from '../support/wristPages';

async function photoOf(server, author) {
  const [{photoPath}] = await postsOf(server, author);
  const response = await fetch(server.media.urlFor(photoPath));
  const photo = sharp(Buffer.from(await response.arrayBuffer()));
  const colour = (await photo.stats()).channels.map(
    ({mean}) => Math.round(mean / 25.5) / 10,
  );
  return {...(await photo.metadata()), colour};
}

async function post(page, author, label = 'Post') {
  await button(page, label).click();
  await expect(cardOf(page, author)).toBeInViewport({ratio: 1});
}

test.beforeEach(({page, author}) => openApp(page, '/wrist', {member: author}));

test('acceptance check 3: a first post appears on top with 0 likes and no place', async ({
  page,
  server,
  author,
}) => {
  await page.getByRole('radio', {name: 'Following-brand'}).click();
  await writeDraft(page, 'Railmaster');
  await post(page, author);
  await expect(page.getByRole('article').first()).toHaveText(
    `T@${author.handle}Just nowOmegaRailmaster0 likes`,
  );

  const photo = await photoOf(server, author);
  expect(photo).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1080,
    colour: [0, 1, 0],
  });
  expect(photo.exif).toBeUndefined();
  expect(photo.size).toBeLessThanOrEqual(MOST_PHOTO_BYTES);
});

test('the crop keeps the part that was dragged into the frame', async ({
  page,
  server,
  author,
}) => {
  await button(page, 'New wrist check').click();
  await nameWatch(page, 'Ploprof');
  await pickPhoto(page);
  await button(page, 'Zoom in').click();
  await page
    .getByRole('img', {name: /part of the photo/})
    .hover({position: {x: 100, y: 10}});
  await page.mouse.down();
  await page.mouse.move(120, 840, {steps: 8});
  await page.mouse.up();
  await button(page, 'Use photo').click();
  await post(page, author);
  expect((await photoOf(server, author)).colour).toEqual([1, 0, 0]);
});

test('a post stores its city and not the phone’s position', async ({
  page,
  server,
  author,
}) => {
  await writeDraft(page, 'Genève');
  await button(page, /^Location/).click();
  await button(page, 'Use my current city').click();
  await post(page, author);
  expect(await postsOf(server, author)).toMatchObject([
    {
      placeName: expect.stringMatching(/^Gen.*Switzerland$/),
      lat: 46.2,
      lng: 6.15,
    },
  ]);
});

test('with location denied, a city can be searched for', async ({
  page,
  author,
}) => {
  await openApp(page, '/wrist', {position: 'Denied'});
  await writeDraft(page, 'Dynamic');
  await button(page, /^Location/).click();
  await button(page, 'Use my current city').click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await field(page, 'Search for a city').fill('osaka');
  await button(page, /Japan/).first().click();
  await post(page, author);
  await expect(cardOf(page, author)).toContainText('saka, Japan');
});

test('a failed upload keeps the draft, and no retry posts twice', async ({
  page,
  server,
  author,
}) => {
  await writeDraft(page, 'Flightmaster');
  await page.route(`**/posts/${author.uid}/*`, route => route.abort(), {
    times: 1,
  });
  await button(page, 'Post').click();
  await expect(page.getByText('The photo didn’t upload')).toBeVisible();
  await expect(field(page, 'Model')).toHaveValue('Flightmaster');
  expect(await postsOf(server, author)).toEqual([]);

  // This time the post lands, and its answer is lost.
  await page.route(
    /:commit/,
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await button(page, 'Retry').click();
  await expect.poll(() => postsOf(server, author)).toHaveLength(1);
  await post(page, author, 'Retry');
  expect(await postsOf(server, author)).toHaveLength(1);
});

test('Compose names what is missing or unreadable, and asks before discarding', async ({
  page,
}) => {
  await button(page, 'New wrist check').click();
  await button(page, 'Post').click();
  for (const words of [
    'Add a photo',
    'brand from the list',
    'Enter the model',
  ]) {
    await expect(page.getByText(words)).toBeVisible();
  }
  await pickPhoto(page, Buffer.from('not a picture'));
  await expect(page.getByText('couldn’t open that picture')).toBeVisible();

  await field(page, 'Model').fill('Half a thought');
  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await expect(field(page, 'Model')).toHaveValue('Half a thought');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Model')).toBeHidden();
});

test('a draft that is discarded during its upload is not posted', async ({
  page,
  server,
  author,
}) => {
  await writeDraft(page, 'Second thoughts');
  const upload = new Promise(resolve =>
    page.route(`**/posts/${author.uid}/*`, resolve),
  );
  await button(page, 'Post').click();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Model')).toBeHidden();
  const lastStep = page.waitForResponse(response =>
    response.request().postData()?.includes('documents/posts/'),
  );
  await (await upload).continue();
  await lastStep;
  expect(await postsOf(server, author)).toEqual([]);
});

test('deleting a post takes it off the feed and removes its photo', async ({
  page,
  server,
  author,
}) => {
  await writeDraft(page, 'Regret');
  await post(page, author);
  const [{photoPath}] = await postsOf(server, author);
  await chooseInMenu(page, author, 'Delete');
  await button(page, 'Delete post').click();
  await expect(page.getByText('Post deleted')).toBeVisible();
  await expect(cardOf(page, author)).toBeHidden();
  expect((await fetch(server.media.urlFor(photoPath))).status).toBe(404);
});

test('acceptance check 11: in airplane mode the feed stays and the Post button is disabled', async ({
  page,
}) => {
  await page.getByRole('article').first().waitFor();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await button(page, /^Like/).first().click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(button(page, /^Unlike/)).toBeHidden();

  await button(page, 'New wrist check').click();
  await expect(button(page, 'Post')).toBeDisabled();
  await expect(
    page.getByText('You can post when you’re connected'),
  ).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'Post')).toBeEnabled();
});
