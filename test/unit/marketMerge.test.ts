import fc from 'fast-check';
import {mergeRounds} from '../../lib/Helpers/marketMergeHelper';
import {MARKET_SOURCES} from '../../types/listing';

const listing = (source, id, rank, isConfirmed = true) => ({
  source,
  id: `${source}:${id}`,
  rank,
  isConfirmed,
});
const result = (source, ranks, nextRank = undefined, firstId = 0) => ({
  source,
  isAvailable: true,
  listings: ranks.map((rank, index) => listing(source, firstId + index, rank)),
  nextPage: nextRank === undefined ? null : 1,
  nextRank: nextRank ?? null,
});
const ranksOf = (rounds, sort = 'priceUp') =>
  mergeRounds(rounds, sort, false).listings.map(row => row.rank);

test('any three sorted sources merge into one sorted list that only grows at its end', () => {
  const ranks = fc
    .array(fc.integer({min: 1, max: 40}), {maxLength: 70, size: 'max'})
    .map(list => list.sort((a, b) => a - b));
  fc.assert(
    fc.property(
      fc.tuple(ranks, ranks, ranks),
      fc.integer({min: 3, max: 30}),
      (stocks, size) => {
        const pageOf = ([source, page]) => {
          const stock = stocks[MARKET_SOURCES.indexOf(source)];
          const slice = stock.slice(page * size, (page + 1) * size);
          return {
            ...result(source, slice, slice.at(-1), page * size),
            nextPage: (page + 1) * size < stock.length ? page + 1 : null,
          };
        };
        const rounds = [];
        let shown = '';
        let pages = {ebay: 0, etsy: 0, rakuten: 0};
        while (pages) {
          rounds.push(Object.entries(pages).map(pageOf));
          const merged = mergeRounds(rounds, 'priceUp', false);
          const ids = merged.listings.map(row => `${row.id},`).join('');
          expect(ids.startsWith(shown)).toBe(true);
          [shown, pages] = [ids, merged.nextPages];
        }
        expect(ranksOf(rounds)).toEqual(stocks.flat().sort((a, b) => a - b));
      },
    ),
  );
});

test('by relevance the sources take turns, and a listing that comes twice shows once', () => {
  const rounds = [
    [result('ebay', [null, null], null), result('etsy', [null])],
    [result('ebay', [null, null], undefined, 1)],
  ];
  expect(
    mergeRounds(rounds, 'relevance', false).listings.map(row => row.id),
  ).toEqual(['ebay:0', 'etsy:0', 'ebay:1', 'ebay:2']);
});

test('a listing that comes later than its source promised still takes its right place', () => {
  expect(
    ranksOf([
      [result('ebay', [10, 30], 30)],
      [result('ebay', [20, 40], undefined, 2)],
    ]),
  ).toEqual([10, 20, 30, 40]);
});

test('undated listings are mixed in, while prices with no rate go last', () => {
  const rounds = [[result('ebay', [1, 2]), result('rakuten', [null])]];
  expect(ranksOf(rounds, 'newest')).toEqual([1, null, 2]);
  expect(ranksOf(rounds, 'priceUp')).toEqual([1, 2, null]);
});

test('a source that fails, or keeps bringing nothing, stops holding the others up', () => {
  const first = [result('ebay', [500]), result('etsy', [], 5)];
  const failed = [first, [{...result('etsy', []), isAvailable: false}]];
  expect(ranksOf([first])).toEqual([]);
  expect(ranksOf([first, [result('etsy', [], 9)]])).toEqual([500]);
  expect(ranksOf(failed)).toEqual([500]);
  expect(mergeRounds(failed, 'priceUp', false)).toMatchObject({
    unavailable: ['etsy'],
    nextPages: undefined,
  });
});

test('listings that do not say are counted until asked for, and empty rounds stop the loading', () => {
  const rounds = [0, 1].map(id => [
    {...result('etsy', [], null), listings: [listing('etsy', id, null, false)]},
  ]);
  expect(mergeRounds(rounds, 'relevance', false)).toMatchObject({
    listings: [],
    hiddenCount: 2,
    isWorthGoingOn: false,
  });
  expect(mergeRounds(rounds, 'relevance', true)).toMatchObject({
    listings: [{}, {}],
    hiddenCount: 0,
    isWorthGoingOn: true,
  });
});
