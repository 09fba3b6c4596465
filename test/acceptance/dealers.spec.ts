import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/logins';
import {
  button,
  expect,
  field,
  openTab,
  signInByPassword,
  test,
} from '../support/acceptance';
import {handOffsOf, openApp} from '../support/browser';

const FIRESTORE = /\/v1\/projects\//;
const DIRECTIONS = /maps\/dir\/\?api=1&destination=4[67]\.\d+%2C6\.\d+$/;

const search = page => field(page, 'Search a city or shop');
const chip = (page, name) => page.getByRole('checkbox', {name, exact: true});
const showAs = (page, name) => page.getByRole('radio', {name}).click();
const shopsIn = (page, town) =>
  button(page, new RegExp(`\\d \\w+ \\w+, ${town}`));

async function chooseCity(page, text, name) {
  await search(page).fill(text);
  await button(page, name).first().click();
}

async function chooseBrand(page, name) {
  await button(page, 'Brands').click();
  await field(page, 'Search brands').fill(name);
  await chip(page, name).click();
  await button(page, 'Done').click();
}

test('acceptance check 4: with location denied, Dealers offers a city search', async ({
  page,
}) => {
  await openApp(page, '/more', {position: 'Denied'});
  await button(page, /^Dealers/).click();
  await expect(page.getByText(/Location is off/)).toBeVisible();
  await chooseCity(page, 'Genf', /^Genève Geneva, Switzerland/);
  await expect(page.getByText('Near Genève')).toBeVisible();

  await chooseBrand(page, 'Omega');
  await expect(shopsIn(page, 'Genève').first()).toContainText(/\d (mi|ft)/);
  await expect(
    shopsIn(page, 'Genève').filter({hasNotText: 'Omega'}),
  ).toHaveCount(0);
});

test('directions to the nearest open dealer of my watches are five taps from launch', async ({
  page,
}) => {
  await openApp(page, '/', {member: TEST_LOGINS.collector});
  await openTab(page, 'More');
  await button(page, /^Dealers/).click();
  await chip(page, 'My watches').click();
  await chip(page, 'Open now').click();
  await button(page, /^Directions to/)
    .first()
    .click();

  expect(await handOffsOf(page)).toEqual([expect.stringMatching(DIRECTIONS)]);
  await expect(page.getByText(/\d+ shops? with unknown hours/)).toBeVisible();
  await expect(
    shopsIn(page, 'Genève').filter({hasNotText: /Open (until|24)/}),
  ).toHaveCount(0);
});

test('after one sync, list, search, map and detail work with the backend cut', async ({
  page,
}) => {
  await openApp(page, '/dealers');
  await expect(
    shopsIn(page, 'Genève').filter({hasText: 'Omega'}).first(),
  ).toBeVisible();
  await page.route(FIRESTORE, route => route.abort());
  await page.reload();
  await expect(page.getByText(/^Offline\./)).toBeVisible();

  await chooseCity(page, '東京', /^Tokyo Tokyo, Japan/);
  await showAs(page, 'Map');
  await expect(page.getByRole('img', {name: 'Tokyo'})).toBeVisible();
  await shopsIn(page, 'Tokyo').click();
  await expect(
    page.getByText(/^Source: .+, checked \d+ \w+ \d{4}$/).first(),
  ).toBeVisible();
});

test('a first sync that fails offers Retry', async ({page}) => {
  await page.route(FIRESTORE, route =>
    route.request().postData()?.includes('dealerParts')
      ? route.fulfill({status: 500, json: {error: {status: 'INTERNAL'}}})
      : route.continue(),
  );
  await openApp(page, '/dealers');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute(FIRESTORE);
  await button(page, 'Retry').click();
  await expect(shopsIn(page, 'Genève').first()).toBeVisible();
});

test('a remote place gets its nearest dealer, and a brand without data says so', async ({
  newPhone,
}) => {
  const page = await newPhone({locale: 'en-NZ'});
  await openApp(page, '/dealers', {position: 'South Pacific'});
  await expect(page.getByText(/The nearest is 1,1\d\d km away/)).toBeVisible();
  await expect(shopsIn(page, 'Papeete').first()).toBeVisible();

  await chooseBrand(page, 'Baltic');
  await expect(
    page.getByText('We have no dealer data for Baltic yet'),
  ).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(shopsIn(page, 'Papeete').first()).toBeVisible();
});

test('the map fits a tapped cluster, and shares its selection with the list', async ({
  page,
}) => {
  await openApp(page, '/dealers', {position: 'South Pacific'});
  await showAs(page, 'Map');
  await button(page, '2 dealers').click();
  await expect(button(page, 'Show all')).toBeVisible();
  const pin = button(
    page,
    /^(?!Directions)\D+(Watches|Jewellers|Horology|Watchmakers)$/,
  ).first();
  const name = await pin.getAttribute('aria-label');
  await pin.click();
  await expect(shopsIn(page, 'Auckland')).toContainText(name);

  await showAs(page, 'List');
  await shopsIn(page, 'Los Angeles').first().click();
  await page.getByLabel('Dealers, back').click();
  await showAs(page, 'Map');
  await expect(shopsIn(page, 'Los Angeles').first()).toBeVisible();
});

test('browsing leads to a dealer that can be called, shared and kept', async ({
  page,
  member,
}) => {
  await openApp(page, '/dealers');
  await button(page, 'Browse').click();
  await button(page, /^Omega [\d,]+ dealers/).click();
  await field(page, 'Filter this list').fill('swit');
  await button(page, /^Switzerland \d+ dealers/).click();
  await button(page, /^Le Locle \d dealer/).click();
  await shopsIn(page, 'Le Locle').first().click();
  await expect(page.getByText('Wednesday', {exact: true})).toBeVisible();

  for (const action of ['Call', 'Website', 'Directions', 'Share']) {
    await button(page, action).click();
  }
  expect(await handOffsOf(page)).toEqual([
    expect.stringMatching(/^tel:\+\d+$/),
    expect.stringContaining('https://dealer.example.com'),
    expect.stringMatching(DIRECTIONS),
    expect.stringContaining('Le Locle, Switzerland'),
  ]);

  await page.evaluate(() => (window.dialtide.canOpenLinks = false));
  await button(page, 'Directions').click();
  await expect(
    page.getByRole('dialog').getByText(/Le Locle, Switzerland/),
  ).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Add to favourites').click();
  const saved = page.waitForResponse(response =>
    Boolean(
      response.request().postData()?.includes('savedAt') &&
        response.url().includes(':commit'),
    ),
  );
  await signInByPassword(page, member.email, TEST_PASSWORD);
  await saved;
  await expect(button(page, 'Remove from favourites')).toBeVisible();
  await page.goto('/dealers');
  await chip(page, 'Favourites').click();
  await expect(button(page, /^Directions to/)).toHaveCount(1);
  await expect(shopsIn(page, 'Le Locle')).toBeVisible();
});
