import {fetchNewsPage, NEWS_PAGE_SIZE, searchNews} from '../../lib/Apis/news';
import {distinctWordsOf, unmutedBy} from '../../lib/Helpers/newsHelper';
import {DAY, SECOND} from '../../lib/Helpers/timeHelper';
import {clientUsage, createTestClient} from '../support/client';
import {newsItem, newsItems, NOW} from '../support/newsFixtures';
import {storeItems} from '../support/newsroom';
import {createTestContext} from '../support/server';

const context = createTestContext();
const tied = newsItems('tied', 45).map((item, index) => ({
  ...item,
  publishedAt: NOW - 20 * DAY,
  brandIds: [`brand${index}`, `brand${44 - index}`],
}));
let db;

beforeAll(async () => {
  ({db} = await createTestClient(context));
  await storeItems(context, [
    ...newsItems('thread', 500, {type: 'forum', sourceId: 'flood'}),
    ...tied,
    newsItem('inside', {
      type: 'video',
      title: 'Headline: Lange & Söhne',
      publishedAt: NOW - 7 * DAY,
      referenceIds: ['lange-1'],
    }),
    newsItem('outside', {type: 'video', publishedAt: NOW - 7 * DAY - SECOND}),
  ]);
});

const page = (filter, request = undefined) =>
  fetchNewsPage(
    db,
    {types: [], range: 'all', brandIds: [], ...filter},
    NOW,
    request,
  );
const idsOf = ({items}) => items.map(item => item.id);

test('Video with 7 d finds one video behind 500 threads, for one read', async () => {
  const {reads} = await clientUsage.during(async () =>
    expect(idsOf(await page({types: ['video'], range: 'week'}))).toEqual([
      'inside',
    ]),
  );
  expect(reads).toBe(1);
});

test.each([
  ['a type', {types: ['article']}],
  ['45 brands', {brandIds: tied.map(item => item.brandIds[0])}],
  [
    'two types and 45 brands',
    {types: ['article', 'video'], brandIds: tied.map(item => item.brandIds[0])},
  ],
])('paging by %s neither skips nor repeats equal times', async (_, filter) => {
  const seen = [];
  let after = null;
  do {
    const answer = await page({...filter, range: 'month'}, {after});
    seen.push(...idsOf(answer));
    after = answer.next;
  } while (after);
  expect(seen.sort()).toEqual(idsOf({items: tied}).sort());
});

test('fault 17: a page still fills when a flooding source is muted', async () => {
  const isWanted = unmutedBy([{kind: 'source', sourceId: 'flood'}]);
  const {items} = await page({}, {isWanted});
  expect(items.length).toBeGreaterThanOrEqual(NEWS_PAGE_SIZE);
  expect(items.map(item => item.sourceId)).not.toContain('flood');
});

test('search wants every word whole, and reads by the rarest', async () => {
  const found = async (text, scope = {}) =>
    idsOf(await searchNews(db, {words: distinctWordsOf(text), ...scope}));
  const {reads} = await clientUsage.during(async () =>
    expect(await found('headline SOHNE')).toEqual(['inside']),
  );
  expect(reads).toBe(3);
  expect(await found('sohn')).toEqual([]);
  expect(await found('söhne outside')).toEqual([]);
  expect(await found('', {referenceId: 'lange-1'})).toEqual(['inside']);
  expect(await found('tied3', {brandId: 'brand3'})).toEqual(['tied3']);
});
