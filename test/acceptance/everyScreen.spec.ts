import axe from 'axe-core';
import {ports} from '../../dev/backend/environment';
import {TEST_LOGINS} from '../../dev/logins';
import {button, expect, test} from '../support/acceptance';
import {openApp} from '../support/browser';

const LOOKS = [
  [320, 'light'],
  [430, 'dark'],
];
const PUBLIC_DATA = [
  '/',
  '/news/sources',
  '/wrist',
  '/market?query=Omega',
  '/trends',
  '/trends/rolex-126610ln',
  '/dealers',
  '/dealers/browse',
  '/brands',
  '/brands/jaeger-lecoultre',
];
const MEMBER_DATA = [
  '/news/saved',
  '/watchlist',
  '/finder/history',
  '/profile',
  '/settings/blocked',
];
const OTHERS = [
  '/more',
  '/alerts',
  '/news/search',
  '/finder',
  '/settings',
  '/settings/delete-account',
  '/about',
  '/about/privacy',
];

const isBackend = url =>
  [ports.firestore, ports.functions].includes(Number(url.port));

async function settle(page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByText('This screen stopped working')).toHaveCount(0);
}

async function expectAccessible(page, name) {
  await settle(page);
  await page.evaluate(axe.source);
  for (const [width, colorScheme] of LOOKS) {
    await page.setViewportSize({width, height: 700});
    await page.emulateMedia({colorScheme});
    const findSerious = async () =>
      (
        await page.evaluate(() =>
          window.axe.run({iframes: false, resultTypes: ['violations']}),
        )
      ).violations
        .filter(({impact}) => ['serious', 'critical'].includes(impact))
        .map(
          ({id, nodes}) =>
            `${id}: ${nodes[0].html
              .replace(/ (class|style)="[^"]*"/g, '')
              .slice(0, 200)}`,
        );
    await expect
      .configure({soft: true, timeout: 4000})
      .poll(findSerious, `${name} at ${width}, ${colorScheme}`)
      .toEqual([]);
  }
}

test.describe.configure({timeout: 400_000});

test('no screen has a serious accessibility fault, narrow or wide, light or dark', async ({
  page,
}) => {
  await openApp(page, '/more');
  await button(page, 'Sign in').click();
  await expectAccessible(page, 'Sign in');
  await page.goto('/');
  await button(page, 'Brands').click();
  await expect(
    page.getByRole('checkbox', {name: 'Audemars Piguet'}),
  ).toBeInViewport();
  await expectAccessible(page, 'Brand filter');
  await openApp(page, '/reports', {member: TEST_LOGINS.moderator});
  await expectAccessible(page, '/reports');
  await openApp(page, '/more', {member: TEST_LOGINS.collector});
  for (const path of [...PUBLIC_DATA, ...MEMBER_DATA, ...OTHERS]) {
    await page.goto(path);
    await expectAccessible(page, path);
  }
});

for (const [fault, answer] of [
  ['is cut', route => route.abort()],
  ['hangs', () => {}],
]) {
  test(`when the backend ${fault}, every first load ends in Retry`, async ({
    page,
    member,
  }) => {
    await openApp(page, '/about', {member});
    await page.clock.install();
    await page.route(isBackend, answer);
    for (const path of [...PUBLIC_DATA, ...MEMBER_DATA]) {
      await page.goto(path);
      await expect(async () => {
        await page.clock.fastForward(30_000);
        await expect(button(page, 'Retry').first()).toBeVisible({timeout: 300});
      }, path).toPass({timeout: 20_000});
      await settle(page);
    }
  });
}

test('a guest reaches the policies and the credits from About', async ({
  page,
}) => {
  await openApp(page, '/more');
  await button(page, 'About').click();
  await expect(page.getByText(/GeoNames/)).toBeVisible();
  await button(page, 'Deleting your account').click();
  await expect(
    page.getByRole('heading', {name: 'Within 30 days'}),
  ).toBeVisible();
});

test('a wide window shows the app in a frame, and the panel signs in', async ({
  newPhone,
}) => {
  const desk = await newPhone({viewport: {width: 1200, height: 900}});
  await desk.goto('/more');
  const phone = desk.frameLocator('iframe');
  await phone.getByText('Make it yours').waitFor();
  await button(desk, 'moderator').click();
  await expect(button(phone, 'Reports queue')).toBeVisible();
});
