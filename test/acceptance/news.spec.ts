import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/logins';
import {DAY, MINUTE, SECOND} from '../../lib/Helpers/timeHelper';
import {
  button,
  expect,
  field,
  openTab,
  signInByPassword,
  test,
} from '../support/acceptance';
import {handOffsOf, openApp} from '../support/browser';
import {cleanUpLater} from '../support/cleanUp';
import {newsItem, newsItems} from '../support/newsFixtures';
import {storeItems} from '../support/newsroom';

const cards = page => page.getByRole('article');
const card = (page, hasText) => cards(page).filter({hasText});
const chip = (page, name) => page.getByRole('checkbox', {name, exact: true});
const shown = (page, text) => page.getByText(text).filter({visible: true});

async function publish(server, items) {
  const withdraw = () =>
    Promise.all(items.map(({id}) => server.db.doc(`newsItems/${id}`).delete()));
  cleanUpLater(withdraw);
  await storeItems(server, items);
  return withdraw;
}

test('acceptance check 1: a guest’s bookmark leads through Sign-in to Saved news', async ({
  page,
  server,
  member,
}) => {
  await publish(server, [newsItem('wanted', {publishedAt: Date.now()})]);
  await openApp(page);
  await button(card(page, 'Headline wanted'), 'Save').click();
  await signInByPassword(page, member.email, TEST_PASSWORD);
  await expect(button(page, 'Remove from saved')).toBeVisible();
  await button(page, 'Saved news').click();
  await expect(cards(page)).toHaveText([/Headline wanted/]);
});

test('acceptance check 2: Video and 7 d show only that week’s videos, and are remembered', async ({
  newPhone,
  server,
}) => {
  const edge = Date.now() - 7 * DAY;
  const report = (id, type, publishedAt) =>
    newsItem(id, {type, publishedAt, sourceId: id, storyId: 'edge'});
  await publish(server, [
    report('inside', 'video', edge + 5 * MINUTE),
    report('outside', 'video', edge - SECOND),
    report('written', 'article', Date.now()),
  ]);
  const page = await newPhone({viewport: {width: 390, height: 3000}});
  await openApp(page);
  await button(card(page, 'Headline written'), '2 more sources').click();
  await expect(page.getByText('Headline outside')).toBeVisible();

  await chip(page, 'Video').click();
  await page.getByRole('radio', {name: '7 d'}).click();
  await expect(page.getByText('That’s everything')).toBeVisible();
  await page.reload();
  await expect(card(page, 'Headline inside')).toBeVisible();
  await expect(page.getByText(/Headline (outside|written)/)).toHaveCount(0);
  await expect(card(page, /more source/)).toHaveCount(0);
  await expect(cards(page).getByRole('img', {name: 'Video'})).toHaveCount(
    await cards(page).count(),
  );
  await expect(page.getByText(/^([7-9]|\d\d) d ago/)).toHaveCount(0);
});

test('acceptance check 11 and fault 19: a save outlives its item, and opens offline', async ({
  page,
  server,
  member,
}) => {
  const withdraw = await publish(
    server,
    newsItems('kept', 2, {
      publishedAt: Date.now(),
      summary: 'A short account.',
    }),
  );
  await openApp(page, '/', {member});
  await button(card(page, 'kept0'), 'Save').click();
  await button(card(page, 'kept1'), 'Save').click();
  const saves = server.db.collection(`members/${member.uid}/savedNews`);
  const storedSaves = expect.poll(async () => (await saves.get()).size);
  await storedSaves.toBe(2);
  await withdraw();
  await page.goto('/news/saved');
  await expect(cards(page)).toHaveText([/kept1/, /kept0/]);

  await card(page, 'kept0').hover();
  await page.mouse.down();
  const {y, height} = await card(page, 'kept0').boundingBox();
  await page.mouse.move(10, y + height / 2, {steps: 12});
  await page.mouse.up();
  await expect(cards(page)).toHaveText([/kept1/]);
  await button(page, 'Undo').click();
  await storedSaves.toBe(2);

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline\./)).toBeVisible();
  await expect(cards(page)).toHaveCount(2);
  await page.getByLabel('Search saved news').fill('KÉPT0');
  await expect(cards(page)).toHaveText([/kept0/]);
  await button(page, /Headline kept0/).click();
  await expect(
    page.getByRole('heading', {name: 'Headline kept0'}),
  ).toBeVisible();
  await expect(shown(page, 'A short account.')).toBeVisible();
});

test('fault 18: arrivals wait behind a button, and the list keeps its place', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await openApp(page);
  const reading = card(page, 'assembles every movement twice');
  await cards(page).first().hover();
  await page.mouse.wheel(0, 400);
  await expect(reading).toBeInViewport({ratio: 1});
  await reading.hover();
  const place = await reading.boundingBox();

  await publish(server, newsItems('fresh', 12, {publishedAt: Date.now()}));
  await page.clock.fastForward(MINUTE);
  await expect(button(page, '12 new')).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);
  await button(page, '12 new').click();
  await expect(card(page, 'fresh0')).toBeInViewport();

  await page.mouse.wheel(0, 2500);
  await expect(card(page, 'fresh0')).not.toBeInViewport();
  await openTab(page, 'News');
  await expect(card(page, 'fresh0')).toBeInViewport();
});

test('a guest’s next visit shows what was read, and where the last one ended', async ({
  page,
  server,
}) => {
  await openApp(page);
  await button(page, /Snowflake at 40/).click();
  const player = page.frameLocator('iframe').frameLocator('iframe');
  await expect(player.getByText('Sample video')).toBeVisible();
  await publish(server, [newsItem('overnight', {publishedAt: Date.now()})]);

  await openApp(page);
  await expect(card(page, 'Snowflake at 40')).toContainText('· Read');
  await expect(button(page, '1 new')).toBeVisible();
  await openTab(page, 'News');
  await expect(cards(page).first()).toContainText('Headline overnight');
  const rows = cards(page).or(page.getByText('You’re caught up'));
  await expect(rows.nth(1)).toHaveText('You’re caught up');
});

test('fault 17: one tap mutes a flooding forum, and a word can be muted too', async ({
  page,
  server,
}) => {
  const flood = {type: 'forum', sourceId: 'flood', sourceName: 'Flood'};
  await publish(
    server,
    newsItems('thread', 70, {...flood, publishedAt: Date.now()}),
  );
  await openApp(page);
  await button(page, 'Mute Flood').first().click();
  await expect(card(page, 'Harbour Fog').first()).toBeInViewport();
  await expect(card(page, 'Flood')).toHaveCount(0);

  await button(card(page, 'Harbour Fog').first(), 'More options').click();
  await button(page, 'Mute a word').click();
  await field(page, 'Word or phrase to mute').fill('harbour FOG');
  await button(page, 'Mute').click();
  await expect(card(page, 'Harbour Fog')).toHaveCount(0);
  await openTab(page, 'News');

  await button(page, 'Sources').click();
  await expect(page.getByText(/Last answered/)).toHaveCount(8);
  await page.getByRole('radio', {name: 'Words and Shorts'}).click();
  await button(page, 'Unmute harbour FOG').click();
  await page.goBack();
  await expect(card(page, 'Harbour Fog').first()).toBeInViewport();
});

test('search finds a story, which shares, opens outside and leads to its price', async ({
  page,
}) => {
  await openApp(page, '/news/search');
  await page.getByLabel('Search headlines').fill('RÉGRETS 126610ln');
  await button(page, /One year with the Rolex/).click();
  await expect(page.frameLocator('iframe').getByRole('heading')).toBeVisible();
  await button(page, 'Share').click();
  await button(page, 'Open in browser').click();
  expect(await handOffsOf(page)).toEqual([
    expect.stringMatching(/^Share: One year .+\/threads\//),
    expect.stringMatching(/^http.+\/threads\//),
  ]);
  await button(page, /Rolex Submariner Date.*\$\d/).click();
  await expect(page).toHaveURL(/trends\/rolex-126610ln/);
});

test('the brand filter and My watches narrow the feed', async ({
  page,
  server,
}) => {
  const publishedAt = Date.now();
  await publish(server, [
    newsItem('watched', {publishedAt, brandIds: ['rolex']}),
    newsItem('picked', {publishedAt, brandIds: ['bell-ross']}),
  ]);
  await openApp(page, '/', {member: TEST_LOGINS.collector});
  await button(page, 'Brands').click();
  await page.getByLabel('Search brands').fill('bell');
  await chip(page, 'Bell & Ross').click();
  await button(page, 'Done').click();
  await expect(card(page, 'Headline')).toHaveText([/picked/]);
  await chip(page, 'My watches').click();
  await expect(card(page, 'Headline')).toHaveText([/watched/]);
});
