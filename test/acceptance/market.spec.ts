import {originAt} from '../../dev/addresses';
import {ports} from '../../dev/backend/environment';
import {LATEST_RATES_PATH} from '../../types/money';
import {button, expect, field, test} from '../support/acceptance';
import {handOffsOf, openApp} from '../support/browser';

const rowsOf = page => page.getByRole('link', {name: /Sample|サンプル/});

async function searchFor(page, text) {
  await field(page, 'Search listings').fill(text);
  await field(page, 'Search listings').press('Enter');
}

const slowDown = source =>
  fetch(`${originAt(ports.marketplaces)}/control/slow`, {
    method: 'PUT',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({source}),
  });

test('acceptance check 7: with one source timing out, the others show beside a "Source unavailable" chip', async ({
  page,
  server,
}) => {
  await server.db.recursiveDelete(server.db.collection('listingCache'));
  const chip = button(page, /Source unavailable/);
  await openApp(page, '/market');
  await slowDown('etsy');
  try {
    await searchFor(page, 'Tudor 79030N');
    await expect(chip).toHaveText(/Etsy/, {timeout: 20000});
  } finally {
    await slowDown(null);
  }
  await expect(rowsOf(page).filter({hasText: 'eBay'}).first()).toBeVisible();
  await expect(rowsOf(page).filter({hasText: 'Rakuten'}).first()).toBeVisible();
  await expect(rowsOf(page).filter({hasText: 'Etsy'})).toHaveCount(0);

  await chip.click();
  await expect(rowsOf(page).filter({hasText: 'Etsy'}).first()).toBeVisible();
  await expect(chip).toHaveCount(0);
});

test('acceptance check 8: in EUR at 0.9 a dollar, a listing of 10,000 USD shows €9,000', async ({
  page,
  server,
  member,
}) => {
  const rates = server.db.doc(LATEST_RATES_PATH);
  const before = (await rates.get()).data();
  await server.db.doc(`members/${member.uid}`).update({currency: 'EUR'});
  await rates.update({'perUsd.EUR': 0.9, asOf: new Date()});
  try {
    await openApp(page, '/market?query=Meridian', {member});
    await expect(rowsOf(page).getByText('€9,000', {exact: true})).toBeVisible();
    await expect(
      rowsOf(page).getByText('$10,000', {exact: true}),
    ).toBeVisible();
  } finally {
    await rates.set(before);
  }
});

test('a guest filters and sorts, scrolls for more, and opens a listing', async ({
  page,
}) => {
  const count = async () =>
    parseInt(await page.getByText(/^\d+\+? listings/).textContent(), 10);
  await openApp(page, '/market');
  await button(page, 'Rolex').click();
  await page.getByRole('radio', {name: 'Price up'}).click();
  await button(page, 'Filters').click();
  await field(page, 'Min price (USD)').fill('12,000');
  await field(page, 'Max price (USD)').fill('900');
  await button(page, 'Apply').click();
  await expect(
    page.getByText('The maximum can’t be below the minimum.'),
  ).toBeVisible();
  await field(page, 'Max price (USD)').fill('');
  await button(page, 'Apply').click();
  await expect(button(page, 'From $12,000')).toBeVisible();
  await expect(rowsOf(page).first()).toContainText(/\$12,[01]\d\d/);

  const firstCount = await count();
  await rowsOf(page).first().hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 4000);
      return count();
    })
    .toBeGreaterThan(firstCount);

  await button(page, 'From $12,000').click();
  await searchFor(page, 'Meridian');
  await rowsOf(page).click();
  await expect(page.frameLocator('iframe').getByRole('heading')).toContainText(
    'Meridian',
  );
  await button(page, 'Open in browser').click();
  expect(JSON.stringify(await handOffsOf(page))).toContain('/items/');
});

test('a search that finds nothing, or cannot be sent, says so', async ({
  page,
}) => {
  await openApp(page, '/market');
  await page.route('**/searchMarket', route => route.abort(), {times: 1});
  await searchFor(page, 'no such watch');
  await button(page, 'Retry').click();
  await expect(page.getByText('No listings found')).toBeVisible();

  await button(page, 'Clear').click();
  await page.context().setOffline(true);
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await expect(field(page, 'Search listings')).not.toBeEditable();
});
