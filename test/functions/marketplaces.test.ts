import {range} from 'd3-array';
import {
  collectListings,
  enabledSources,
} from '../../functions/Services/marketplacesService';
import {HOUR} from '../../lib/Helpers/timeHelper';
import {MARKET_SOURCES} from '../../types/listing';
import {atFirst, startMarket, stockItem} from '../support/marketplaces';

const stock = MARKET_SOURCES.flatMap(source =>
  range(230).map(index => stockItem(source, `Tudor 79030N no ${index}`, 3000)),
);

describe.each([
  ['ebay', 200, 'EBAY_CLIENT_SECRET'],
  ['etsy', 100, 'ETSY_SHARED_SECRET'],
  ['rakuten', 30, 'RAKUTEN_ACCESS_KEY'],
])('%s', (source, pageSize, secret) => {
  test('is read page by page up to the limit, and can be empty', async () => {
    const {context} = await startMarket({stock});
    expect(await collectListings(context, source, 'tudor', 9)).toHaveLength(
      230,
    );
    expect(await collectListings(context, source, 'tudor', 1)).toHaveLength(
      pageSize,
    );
    expect(await collectListings(context, source, 'nothing', 9)).toEqual([]);
  });

  test('is off without its key, and never quotes a wrong one', async () => {
    const keyless = await startMarket({stock, settings: {[secret]: ''}});
    expect(enabledSources(keyless.context.settings)).toEqual(
      MARKET_SOURCES.filter(other => other !== source),
    );
    for (const key of ['wrong-key', 'wrong-key\npasted']) {
      const {context} = await startMarket({stock, settings: {[secret]: key}});
      await expect(
        collectListings(context, source, 'tudor', 1),
      ).rejects.toThrow(/^(answered with status 40\d|could not be reached)$/);
    }
  });

  test('is asked again after a short 429, but no error passes for an empty result', async () => {
    const {context, ahead} = await startMarket({stock});
    const collectAfter = answer => {
      ahead.get(`/${source}/*rest`, atFirst(answer));
      return collectListings(context, source, 'tudor', 1);
    };
    const wait = seconds => response =>
      response.status(429).set('retry-after', seconds).json({});
    expect(await collectAfter(wait('0'))).toHaveLength(pageSize);
    await expect(collectAfter(wait('3600'))).rejects.toThrow('status 429');
    await expect(
      collectAfter(response => response.sendStatus(503)),
    ).rejects.toThrow('status 503');
    await expect(
      collectAfter(response => response.json({errors: [{errorId: 2001}]})),
    ).rejects.toThrow('unknown format');
    await expect(
      collectAfter(response => response.send('<h1>Maintenance')),
    ).rejects.toThrow('unknown format');
  });
});

test('one eBay token serves many searches, and is renewed when it expires or is refused', async () => {
  const {context, ahead, callsTo} = await startMarket({stock});
  const collect = () => collectListings(context, 'ebay', 'no 7', 1);
  await Promise.all([collect(), collect(), collect()]);
  expect(callsTo('token')).toBe(1);

  context.clock.now = Date.now() + 2 * HOUR;
  await collect();
  expect(callsTo('token')).toBe(2);

  ahead.get(
    '/ebay/*rest',
    atFirst(response => response.sendStatus(401)),
  );
  expect(await collect()).toHaveLength(1);
  expect(callsTo('token')).toBe(3);
});

test('a failed token request is not remembered', async () => {
  const {context, ahead} = await startMarket({stock});
  ahead.post(
    '/ebay/*rest',
    atFirst(response => response.sendStatus(500)),
  );
  await expect(collectListings(context, 'ebay', 'no 7', 1)).rejects.toThrow(
    'status 500',
  );
  expect(await collectListings(context, 'ebay', 'no 7', 1)).toHaveLength(1);
});

test('eBay gives the seller’s own price and condition, and no auctions for statistics', async () => {
  const price = {amount: 2400, currency: 'GBP'};
  const {context} = await startMarket({
    stock: [
      stockItem('ebay', 'Tudor 79030N', 0, {
        price,
        form: {condition: 'unworn'},
      }),
      stockItem('ebay', 'Tudor 79030N', 900, {isAuction: true}),
    ],
  });
  expect(await collectListings(context, 'ebay', 'tudor', 1)).toMatchObject([
    {price, condition: 'unworn', isAuction: false},
  ]);
});

test('a row with no price or no web address costs only itself', async () => {
  const {context, ahead} = await startMarket({stock});
  const row = {
    listing_id: 1,
    title: 'Men&#39;s Omega &amp; box',
    url: 'https://shop.test/1',
    price: {amount: 45050, divisor: 100, currency_code: 'EUR'},
  };
  const results = [
    row,
    {...row, listing_id: 2, price: null},
    {...row, listing_id: 3, url: 'file:///notes'},
  ];
  ahead.get('/etsy/*rest', (_request, response) =>
    response.json({count: 3, results}),
  );
  expect(await collectListings(context, 'etsy', 'omega', 1)).toMatchObject([
    {
      id: 'etsy:1',
      title: "Men's Omega & box",
      price: {amount: 450.5, currency: 'EUR'},
    },
  ]);
});

test('Rakuten is sent no one-character word and no overlong keyword', async () => {
  const {context} = await startMarket({
    stock: [
      stockItem('rakuten', 'Seiko 5 Sports', 30000),
      stockItem('rakuten', 'Seiko Presage SARY055', 50000),
    ],
  });
  expect(await collectListings(context, 'rakuten', 'Seiko 5', 1)).toMatchObject(
    [{title: 'Seiko 5 Sports'}],
  );
  expect(
    await collectListings(context, 'rakuten', 'seiko '.repeat(30), 1),
  ).toHaveLength(2);
});
