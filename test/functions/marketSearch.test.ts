import {MARKET_PER_USD} from '../../dev/samples/listings';
import {
  ADDRESS_LIMIT,
  SEARCH_LIMITS,
} from '../../functions/Services/listingCacheService';
import {collectListings} from '../../functions/Services/marketplacesService';
import {searchMarket} from '../../functions/Services/marketSearchService';
import {spendAllowance} from '../../functions/Services/rateLimitService';
import {findReferenceListings} from '../../functions/Services/watchListingsService';
import {mergeRounds} from '../../lib/Helpers/marketMergeHelper';
import {convert} from '../../lib/Helpers/moneyHelper';
import {DAY, HOUR, MINUTE} from '../../lib/Helpers/timeHelper';
import {MARKET_SOURCES} from '../../types/listing';
import {atFirst, startMarket, stockItem} from '../support/marketplaces';
import {newGuest} from '../support/server';

jest.mock('firebase-functions/logger', () => ({warn: jest.fn()}));

const search = (context, input, caller = newGuest()) =>
  searchMarket.run(context, caller, {text: 'Tudor', ...input});
const listingsOf = results => results.flatMap(result => result.listings);
const sourcesOf = rows => [...new Set(rows.map(row => row.source))].sort();
const availableIn = results =>
  sourcesOf(results.filter(result => result.isAvailable));
const amountIn = (currency, {price}) =>
  convert(price, currency, MARKET_PER_USD).amount;

describe('on the sample stock', () => {
  let context;
  beforeAll(async () => ({context} = await startMarket()));

  test('every source gives listings with a picture, a place and a link', async () => {
    const listings = listingsOf(await search(context, {text: 'Tudor 79030N'}));
    expect(sourcesOf(listings)).toEqual(MARKET_SOURCES);
    expect(
      listings.filter(row => !row.imageUrl || !row.location || !row.url),
    ).toEqual([]);
  });

  test.each([
    ['condition', ['unworn', 'new'], 'Tudor'],
    ['dialColour', ['blue'], 'Tudor'],
    ['bracelet', ['leather'], 'Patek Philippe'],
    ['caseMaterial', ['titanium'], 'Tudor'],
    ['caseMaterial', ['twoTone'], 'Rolex GMT'],
    ['movement', ['manual'], 'Omega'],
    ['movement', ['springDrive'], 'Grand Seiko'],
    ['boxPapers', true, 'Tudor'],
  ])('%s %j works on every source', async (name, wanted, text) => {
    const listings = listingsOf(
      await search(context, {text, filters: {[name]: wanted}}),
    );
    const allowed = [wanted, null].flat();
    expect(listings.filter(row => !allowed.includes(row[name]))).toEqual([]);
    expect(sourcesOf(listings.filter(row => row.isConfirmed))).toEqual(
      MARKET_SOURCES,
    );
    expect(
      listings.filter(
        row => row.source !== 'ebay' && row.isConfirmed && row[name] === null,
      ),
    ).toEqual([]);
  });

  test('a price range is compared in the chosen currency', async () => {
    const all = listingsOf(await search(context, {text: '79030N'}));
    const wanted = all.filter(
      row => Math.abs(Math.round(amountIn('GBP', row)) - 2550) <= 150,
    );
    const found = await search(context, {
      text: '79030N',
      currency: 'GBP',
      filters: {price: {min: 2400, max: 2700}},
    });
    expect(listingsOf(found)).toEqual(wanted);
    expect(wanted.length).toBeGreaterThan(3);
    expect(wanted.length).toBeLessThan(all.length);
  });

  test.each([
    ['priceUp', row => amountIn('USD', row)],
    ['priceDown', row => -amountIn('USD', row)],
    ['newest', row => row.listedAt && -row.listedAt],
  ])(
    '%s stays in order as pages load, and ends with every listing',
    async (sort, keyOf) => {
      const rounds = [];
      let merged = {listings: [], nextPages: undefined};
      do {
        const before = merged.listings;
        rounds.push(
          await search(context, {
            text: 'Submariner',
            sort,
            pages: merged.nextPages,
          }),
        );
        merged = mergeRounds(rounds, sort, true);
        expect(merged.listings.slice(0, before.length)).toEqual(before);
      } while (merged.nextPages);
      const keys = merged.listings.map(keyOf).filter(Boolean);
      expect(keys).toEqual([...keys].sort((a, b) => a - b));
      expect(merged.listings).toHaveLength(listingsOf(rounds.flat()).length);
      expect(rounds.length).toBeGreaterThan(1);
    },
  );

  test.each([
    [{text: '  '}, 'market/queryLength'],
    [{text: 'x'.repeat(101)}, 'market/queryLength'],
    [{filters: {price: {min: 9, max: 1}}}, 'market/priceOrder'],
    [{filters: {year: {min: 95}}}, 'market/yearFormat'],
    [{pages: {ebay: 400}}, 'common/invalid'],
  ])('%j is refused', (input, reason) =>
    expect(search(context, input)).rejects.toThrow(reason),
  );
});

test('a title that contradicts a filter is dropped even when eBay vouches for it', async () => {
  const form = {dialColour: 'blue', year: 1995};
  const {context} = await startMarket({
    stock: [
      stockItem('ebay', 'Tudor Prince', 2000, {form}),
      stockItem('ebay', 'Tudor Prince Black Dial', 2000, {form}),
      stockItem('ebay', 'Tudor Prince, year 2012', 2000, {form}),
      stockItem('ebay', 'Tudor Ranger', 2000, {form: {...form, year: 2022}}),
    ],
  });
  const filters = {dialColour: ['blue'], year: {min: 1990, max: 1999}};
  expect(listingsOf(await search(context, {filters}))).toMatchObject([
    {title: 'Tudor Prince', isConfirmed: true},
  ]);
});

test('eBay does not vouch for a filter that it warns about', async () => {
  const {context, ahead} = await startMarket({stock: []});
  const item = {
    itemId: '1',
    title: 'Tudor',
    itemWebUrl: 'https://shop.test/1',
    price: {value: '900.00', currency: 'USD'},
  };
  ahead.get('/ebay/*rest', (_request, response) =>
    response.json({
      total: 1,
      itemSummaries: [item],
      warnings: [{errorId: 12018}],
    }),
  );
  expect(
    listingsOf(await search(context, {filters: {dialColour: ['blue']}})),
  ).toMatchObject([{isConfirmed: false}]);
});

test('straps show only to someone who asks for them or for parts', async () => {
  const {context} = await startMarket({
    stock: [
      stockItem('etsy', 'Tudor Prince on leather strap', 2000),
      stockItem('etsy', 'Leather strap for Tudor', 40),
    ],
  });
  const pricesFor = async input =>
    listingsOf(await search(context, input)).map(row => row.price.amount);
  expect(await pricesFor({})).toEqual([2000]);
  expect(await pricesFor({text: 'strap for Tudor'})).toEqual([40]);
  expect(await pricesFor({filters: {condition: ['parts']}})).toContain(40);
});

test('the same search within 10 minutes makes no outside call', async () => {
  const {context, calls} = await startMarket();
  context.clock.now = Date.now();
  const first = await search(context, {
    filters: {dialColour: ['blue', 'black']},
  });
  calls.length = 0;
  const repeat = () =>
    search(context, {
      text: ' TUDOR ',
      currency: 'EUR',
      filters: {dialColour: ['black', 'blue']},
    });

  context.clock.now += 10 * MINUTE - 1;
  expect(await repeat()).toEqual(first);
  expect(calls).toEqual([]);
  context.clock.now += 1;
  await repeat();
  expect(calls).toHaveLength(4);
});

test('a source that fails or has no keys is unavailable, and only the failed one is asked again', async () => {
  const {context, ahead, callsTo} = await startMarket({
    settings: {ETSY_KEYSTRING: ''},
  });
  ahead.use(
    '/rakuten',
    atFirst(response => response.sendStatus(500)),
  );
  expect(availableIn(await search(context, {}))).toEqual(['ebay']);
  expect(availableIn(await search(context, {}))).toEqual(['ebay', 'rakuten']);
  expect(['item_summary', 'etsy', 'rakuten'].map(callsTo)).toEqual([1, 0, 2]);
});

test('a caller past the limit is refused new searches, but not cached ones, and others go on', async () => {
  const {context} = await startMarket();
  const caller = newGuest();
  const [limit] = SEARCH_LIMITS;
  context.clock.now = Date.now();
  for (let spent = 1; spent < limit.most; spent++) {
    await spendAllowance(context, limit, caller.address);
  }
  await search(context, {}, caller);
  await expect(search(context, {text: 'Omega'}, caller)).rejects.toThrow(
    'market/tooFast',
  );
  expect(availableIn(await search(context, {}, caller))).toEqual(
    MARKET_SOURCES,
  );
  expect(availableIn(await search(context, {text: 'Omega'}))).toEqual(
    MARKET_SOURCES,
  );
});

test('accounts on one address share a limit', async () => {
  const {context} = await startMarket();
  await spendAllowance(context, ADDRESS_LIMIT, 'shared');
  const [spent] = await context.db.collection('rateLimits').listDocuments();
  await spent.update({count: ADDRESS_LIMIT.most - 1});
  await search(context, {}, {uid: 'first', address: 'shared'});
  await expect(
    search(context, {text: 'Omega'}, {uid: 'second', address: 'shared'}),
  ).rejects.toThrow('market/dailyLimit');
});

test('searches leave the nightly job its reserve of the daily quota', async () => {
  const {context, callsTo} = await startMarket({
    settings: {EBAY_CALLS_PER_DAY: '3', NIGHTLY_RESERVE_CALLS: '1'},
  });
  const isServed = async text =>
    (await search(context, {text, pages: {ebay: 0}}))[0].isAvailable;
  const collect = () => collectListings(context, 'ebay', 'Tudor', 1);
  context.clock.now = Date.UTC(2027, 0, 5, 12);

  expect([
    await isServed('Rolex'),
    await isServed('Omega'),
    await isServed('Seiko'),
  ]).toEqual([true, true, false]);
  expect(await collect()).not.toEqual([]);
  await expect(collect()).rejects.toThrow('no calls left');
  expect(callsTo('item_summary')).toBe(3);

  context.clock.now += DAY + HOUR;
  expect(await isServed('Seiko')).toBe(true);
  const usage = await context.db.doc('marketUsage/ebay').get();
  expect(Object.values(usage.get('search'))).toEqual([1]);
});

test('a reference’s listings are whole watches of it at a plausible fixed price, cheapest first', async () => {
  const {context, ahead, withCatalogue} = await startMarket({
    stock: [
      stockItem('ebay', 'Rolex Submariner 126610LN', 14000),
      stockItem('etsy', 'Rolex Submariner 126610LN full set', 13000),
      stockItem('ebay', 'Rolex Submariner 126610LV', 15000, {tags: '126610LN'}),
      stockItem('ebay', 'Rolex Submariner 126610LN', 9000, {isAuction: true}),
      stockItem('ebay', 'Rolex Submariner 126610LN', 250),
      stockItem('etsy', 'Bracelet for Rolex 126610LN', 9000),
    ],
  });
  await withCatalogue();
  const find = referenceId =>
    findReferenceListings.run(context, newGuest(), {referenceId});
  expect((await find('rolex-126610ln')).map(row => row.price.amount)).toEqual([
    13000, 14000,
  ]);

  ahead.use((_request, response) => response.sendStatus(500));
  await expect(find('tudor-79030n')).rejects.toThrow('market/unavailable');
});
