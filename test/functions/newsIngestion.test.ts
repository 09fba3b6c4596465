import {loadCatalogue} from '../../functions/Services/catalogueService';
import {loadNewsSources} from '../../functions/Services/newsSourcesService';
import {DAY, HOUR, MINUTE} from '../../lib/Helpers/timeHelper';
import {NOW, rss} from '../support/newsFixtures';
import {createNewsroom} from '../support/newsroom';
import {createTestContext} from '../support/server';

const date = NOW - HOUR;
const at = path => `https://paper.example/${path}`;

async function afterVersions(feeds, type = undefined) {
  const room = await createNewsroom({paper: ''}, type);
  const snapshots = [];
  for (const feed of feeds) {
    room.answers.paper = feed;
    await room.run();
    snapshots.push(await room.items());
  }
  return snapshots;
}

test('fault 1: a guid or link in another form makes no duplicate', async () => {
  const versions = await afterVersions([
    rss({guid: 'http://paper.example/?p=7', link: at('one')}),
    rss({guid: at('?p=7'), link: 'https://mirror.paper.example/one'}),
    rss({guid: 'other', link: 'http://www.paper.example/one?utm_source=rss'}),
    rss({guid: 'third', link: 'https://mirror.paper.example/one'}),
  ]);
  expect(versions.map(items => items.length)).toEqual([1, 1, 1, 1]);
});

test('fault 2: an edited headline updates the item, and repeats merge', async () => {
  const draft = {title: 'Draft', guid: 'a', link: at('48213/draft'), date};
  const [[first, ...repeats], reworded, renamed] = await afterVersions([
    rss(draft, draft, draft),
    rss({...draft, title: 'Better', date: NOW}),
    rss({title: 'Best Rolex', guid: 'b', link: at('48213/best'), date}),
  ]);
  const kept = {id: first.id, publishedAt: date};
  expect(repeats).toEqual([]);
  expect(reworded).toMatchObject([{...kept, title: 'Better'}]);
  expect(renamed).toMatchObject([
    {...kept, url: at('48213/best'), brandIds: ['rolex']},
  ]);
});

test('different articles stay apart though they share a guid, a date and a number', async () => {
  const [items] = await afterVersions([
    rss(
      {title: 'News', guid: 'same', link: at('rolex-124060-news'), date},
      {title: 'Review', guid: 'same', link: at('rolex-124060-review'), date},
    ),
  ]);
  expect(items).toHaveLength(2);
});

test('fault 3: a thread keeps one card and its first date through replies', async () => {
  const post = (number, title, postedAt) => ({
    title,
    guid: `post${number}`,
    link: at(`viewtopic.php?t=752&amp;p=${number}#p${number}`),
    date: postedAt,
  });
  const [before, after] = await afterVersions(
    [
      rss(post(2, 'Re: Lume', NOW), post(1, 'Lume', date)),
      rss(post(3, 'Re: Lume', NOW + MINUTE)),
    ],
    'forum',
  );
  expect(before).toMatchObject([{title: 'Lume', publishedAt: date}]);
  expect(after).toEqual(before);
});

test('fault 4: a future date becomes the time first seen, once', async () => {
  const [, items] = await afterVersions([
    rss({date: NOW + 30 * DAY}),
    rss({date: NOW + 30 * DAY, title: 'Edited'}),
  ]);
  expect(items).toMatchObject([{title: 'Edited', publishedAt: NOW}]);
});

test('fault 5: undated items are dated once, and a backlog stays out of 24 h', async () => {
  const both = rss({title: 'Later', link: at('later')}, {title: 'Backlog'});
  const [[backlog], second, third] = await afterVersions([
    rss({title: 'Backlog'}),
    both,
    both,
  ]);
  expect(backlog.publishedAt).toBeLessThan(NOW - DAY);
  expect(second).toMatchObject([{publishedAt: NOW + 15 * MINUTE}, backlog]);
  expect(third).toEqual(second);
});

test('fault 6: a years-old item takes its old place', async () => {
  const old = {title: 'Old', link: at('old'), date: NOW - 900 * DAY};
  const [, items] = await afterVersions([rss({date}), rss(old, {date})]);
  expect(items.map(item => item.publishedAt)).toEqual([date, old.date]);
});

test('a link that two sources carry is stored once, and one that is not http never', async () => {
  const feed = rss({}, {link: 'tel:123'});
  const room = await createNewsroom({paper: feed, mirror: feed});
  await room.run();
  expect(await room.items()).toMatchObject([{url: at('one')}]);
});

test('unchanged items cost no write, even when the server sends them again', async () => {
  const room = await createNewsroom({paper: rss({}, {link: at('two')})});
  await room.run();
  const {writes} = await room.context.usage.during(room.run);
  // The sources' status and the fetch notes.
  expect(writes).toBe(2);
});

test('tags items, and joins a later report to its story', async () => {
  const room = await createNewsroom({
    paper: rss(
      {title: 'Introducing the Tudor Pelagos Nightfall Titanium', date},
      {title: 'Living with the Rolex 126610LN', link: at('sub'), date: NOW},
    ),
    rival: rss(),
  });
  await room.run();
  room.answers.rival = rss({
    title: 'First look: the Tudor Pelagos Nightfall Titanium',
    link: 'https://rival.example/pelagos',
    date: NOW + MINUTE,
  });
  await room.run();
  const [report, rolex, launch] = await room.items();
  expect(rolex.referenceIds).toEqual(['rolex-126610ln']);
  expect(report).toMatchObject({brandIds: ['tudor'], storyId: launch.storyId});
  expect(rolex.storyId).not.toBe(launch.storyId);
});

test('loading the sources is safe to repeat, and switches off the unlisted', async () => {
  const context = createTestContext();
  const gone = {id: 'gone', name: 'Gone', type: 'forum', feedUrl: at('rss')};
  await loadNewsSources(context, [gone]);
  await loadNewsSources(context);
  const count = await loadNewsSources(context);
  const {docs} = await context.db.collection('newsSources').get();
  expect(docs).toHaveLength(count + 1);
  expect(docs.filter(doc => !doc.get('active')).map(doc => doc.id)).toEqual([
    'gone',
  ]);
});

test('a changed catalogue is used from the next run', async () => {
  const room = await createNewsroom({paper: rss({title: 'A new Rolex', date})});
  await room.run();
  await loadCatalogue(room.context, {brands: [], references: []});
  room.answers.paper = rss({title: 'An old Rolex', link: at('two'), date: NOW});
  await room.run();
  expect((await room.items()).map(item => item.brandIds)).toEqual([
    [],
    ['rolex'],
  ]);
});
