import {button, expect, field, test} from '../support/acceptance';
import {openApp} from '../support/browser';
import {FIRESTORE_REST_CALL} from '../support/firestoreUsage';

const heading = (page, name) => page.getByRole('heading', {name, exact: true});
const chip = (page, name) => page.getByRole('radio', {name, exact: true});
const search = (page, text) => field(page, 'Search brands').fill(text);
const sectionButtons = (page, title) =>
  heading(page, title).locator('../..').getByRole('button');
const cutFirestore = page =>
  page.route(FIRESTORE_REST_CALL, route => route.abort());

test('the directory runs from A to Z, with an index, categories and search', async ({
  page,
}) => {
  await openApp(page, '/more');
  await button(page, /^Brands/).click();
  await expect(button(page, /^A. Lange & Söhne/)).toBeInViewport();

  const index = page.getByRole('slider', {name: 'Jump to letter'});
  const letter = await index.getByText('T').boundingBox();
  await page.mouse.click(letter.x, letter.y + letter.height / 2);
  await expect(button(page, /^TAG Heuer/)).toBeInViewport();

  await chip(page, 'Japanese').click();
  await expect(button(page, /^Casio/)).toBeInViewport();
  await expect(button(page, /Switzerland/)).toHaveCount(0);

  await search(page, 'muhle');
  await button(page, 'Search all brands').click();
  await expect(button(page, /^Mühle-Glashütte/)).toBeInViewport();

  await search(page, 'qqzz');
  await expect(heading(page, 'No such brand')).toBeVisible();
});

test('a brand leads to its references, dealers, news, wrist checks and listings', async ({
  page,
}) => {
  await openApp(page, '/brands/omega');
  await expect(page.getByText('Switzerland', {exact: true})).toBeVisible();
  await expect(page.getByText('1848', {exact: true})).toBeVisible();

  await button(page, /^Show all/).click();
  for (const [title, address] of [
    ['Tracked references', /trends\/omega-/],
    ['Dealers', /dealers\?brandId=omega/],
    ['In the news', /news\/./],
    ['On the wrist', /wrist\/./],
  ]) {
    await sectionButtons(page, title).nth(1).click();
    await expect(page).toHaveURL(address);
    await page.goBack();
  }

  await button(page, 'See live listings').click();
  await expect(page.getByRole('textbox')).toHaveValue('Omega');
});

test('the directory opens after a restart with no connection', async ({
  page,
}) => {
  // The copy is written a moment after the list shows.
  await expect(async () => {
    await page.unrouteAll();
    await openApp(page, '/brands');
    await expect(field(page, 'Search brands')).toBeVisible();
    await page.waitForLoadState('networkidle');
    await cutFirestore(page);
    await page.reload();
    await expect(field(page, 'Search brands')).toBeVisible({timeout: 8000});
  }).toPass({timeout: 40_000});
  await search(page, 'jlc');
  await page.context().setOffline(true);
  await button(page, /^Jaeger-LeCoultre/).click();
  await expect(page.getByText(/swivelling Reverso/)).toBeVisible();
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
});

test('a first load that fails can be retried, and an unknown brand leads back', async ({
  page,
}) => {
  await cutFirestore(page);
  await openApp(page, '/brands/no-such-brand');
  await expect(heading(page, 'No connection')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await button(page, 'Browse brands').click();
  await expect(field(page, 'Search brands')).toBeVisible();
});
