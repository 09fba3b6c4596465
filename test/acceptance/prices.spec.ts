import {raiseAlerts} from '../../functions/Services/priceAlertsService';
import {TEST_PASSWORD} from '../../dev/logins';
import {dayAt} from '../../lib/Helpers/dayHelper';
import {
  button,
  expect,
  field,
  signInByPassword,
  test as base,
} from '../support/acceptance';
import {openApp} from '../support/browser';
import {FIRST_DAY, point} from '../support/prices';
import {swapHistory} from '../support/priceSwap';

const REFERENCE_ID = 'rolex-126610lv';
const NAME = 'Rolex 126610LV';

const pointAt = (daysBack, usd) =>
  point(dayAt(Date.now()) - daysBack - FIRST_DAY, usd);
const rowOf = page => button(page, /126610LV · /);
const chartOf = page => page.getByRole('img', {name: /^Chart of the median/});
const itemOf = (server, {uid}) =>
  server.db.doc(`members/${uid}/watchlist/${REFERENCE_ID}`);

const test = base.extend({
  /** Leaves the reference with two points, and puts its history back afterwards. */
  twoPoints: [
    async ({server}, provide) => {
      const original = await swapHistory(server, REFERENCE_ID, [
        pointAt(31, 15000),
        pointAt(1, 16500),
      ]);
      await provide();
      await swapHistory(server, REFERENCE_ID, original);
    },
    {auto: true},
  ],
});

const watchFromFirstPoint = (server, member) =>
  itemOf(server, member).set({
    referenceId: REFERENCE_ID,
    addedAt: new Date(2025, 0),
    medianAtAddUsd: 15000,
    baselineDay: pointAt(31).day,
    target: null,
  });

test('acceptance check 9: a reference with two points is added at a change of 0.0%', async ({
  page,
  server,
  member,
}) => {
  await server.db.doc(`members/${member.uid}`).update({currency: 'JPY'});
  await openApp(page, `/trends/${REFERENCE_ID}`, {member});
  await button(page, 'Add to watchlist').click();
  await expect(page.getByText(/is on your watchlist/)).toBeVisible();
  await openApp(page, '/watchlist');
  await expect(rowOf(page)).toContainText(/¥.*Since added0\.0%$/);
});

test('a guest finds a watch by nickname, and its one tap completes after sign-in', async ({
  page,
  member,
}) => {
  await openApp(page, '/trends');
  await field(page, 'Search brand, model or reference').fill('starbucks');
  await expect(rowOf(page)).toContainText('$16,500+10.0%');
  await button(page, `Add ${NAME} to watchlist`).click();
  await signInByPassword(page, member.email, TEST_PASSWORD);
  await expect(button(page, `Remove ${NAME} from watchlist`)).toBeVisible();
  await rowOf(page).click();
  await expect(page.getByText(/may not have this watch/)).toBeVisible();
  await button(page, 'See live listings').click();
  await expect(field(page, 'Search listings')).toHaveValue(NAME);
});

test('Trends opens on the watchlist, where a swipe removes and Undo keeps the baseline', async ({
  page,
  server,
  member,
}) => {
  await watchFromFirstPoint(server, member);
  const stored = async () => (await itemOf(server, member).get()).data();
  const before = await stored();
  await openApp(page, '/trends', {member});
  await expect(rowOf(page)).toContainText('Since added+$1,500 (+10.0%)');
  const {y} = await rowOf(page).boundingBox();
  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(60, y + 20, {steps: 8});
  await page.mouse.up();
  await expect(page.getByText('Follow your first watch')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(rowOf(page)).toContainText('Since added+$1,500 (+10.0%)');
  await expect.poll(stored).toEqual(before);
});

test('offline, the watchlist opens and a chart that was never opened scrubs', async ({
  page,
  server,
  member,
}) => {
  await watchFromFirstPoint(server, member);
  const chartFetched = page.waitForResponse(
    new RegExp(`${REFERENCE_ID}:runQuery`),
  );
  await openApp(page, '/trends', {member});
  await (await chartFetched).finished();
  await expect(rowOf(page)).toBeVisible();
  await page.route(/\/documents.*:\w+/, route => route.abort());
  await page.reload();
  await rowOf(page).click();
  await chartOf(page).hover({position: {x: 10, y: 50}});
  await page.mouse.down();
  await expect(page.getByText(/^\$15,000 on /)).toBeVisible();
  await chartOf(page).hover({position: {x: 250, y: 50}});
  await chartOf(page).hover({position: {x: 260, y: 50}});
  await expect(page.getByText(/^\$16,500 on /)).toBeVisible();
});

test('a target survives a failed save, and its alert is new until seen', async ({
  page,
  server,
  member,
}) => {
  await openApp(page, `/trends/${REFERENCE_ID}`, {member});
  await button(page, 'Set a price target').click();
  await button(page, 'Save target').click();
  await expect(page.getByText(/Enter a whole amount/)).toBeVisible();
  await field(page, 'Target in USD').fill('15,500');
  await page.context().setOffline(true);
  await button(page, 'Save target').click();
  await expect(
    page.getByRole('dialog').getByText(/You’re offline/),
  ).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline\./)).toBeHidden();
  await button(page, 'Save target').click();
  await expect(button(page, 'Price target $15,500 or below')).toBeVisible();

  await raiseAlerts(
    server,
    {
      brandName: 'Rolex',
      reference: {id: REFERENCE_ID, name: 'Submariner', refNumber: '126610LV'},
    },
    {previous: pointAt(1, 16500), latest: pointAt(0, 15400)},
  );
  await openApp(page, '/trends');
  await button(page, 'Price alerts, 1 new').click();
  await expect(button(page, /Fell to \$15,400.*New/)).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Price alerts')).toBeVisible();
});
