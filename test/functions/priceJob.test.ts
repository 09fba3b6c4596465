import {loadCatalogue} from '../../functions/Services/catalogueService';
import {collectListings} from '../../functions/Services/marketplacesService';
import {collectPrices} from '../../functions/Services/priceJobService';
import {storeRates} from '../../functions/Services/ratesService';
import {unpackPoints} from '../../lib/Helpers/pricePackHelper';
import {DAY, HOUR, MINUTE} from '../../lib/Helpers/timeHelper';
import {
  BRAND,
  euroDays,
  FIRST_DAY,
  listingsAround,
  referenceOf,
} from '../support/prices';
import {createTestContext, newMember} from '../support/server';

// Each night's market is scripted here. priceSources.test.ts goes through the real adapters.
jest.mock('../../functions/Services/marketplacesService', () => ({
  ...jest.requireActual('../../functions/Services/marketplacesService'),
  collectListings: jest.fn(),
}));

const {id: REFERENCE_ID} = referenceOf();

const marketAt = amount => (source, refNumber) =>
  source === 'ebay' ? listingsAround(amount, 5, {refNumber}) : [];

async function setUp({references = 1, settings = {}} = {}) {
  const context = createTestContext({settings});
  const {db} = context;
  context.mail = {send: jest.fn(async () => {})};
  await loadCatalogue(context, {
    brands: [BRAND],
    references: Array.from({length: references}, (_, index) =>
      referenceOf(String(48210 + index)),
    ),
  });
  const dataIn = async path =>
    (await db.collection(path).get()).docs.map(stored => stored.data());
  return {
    context,
    runNight(offset, market) {
      context.clock.now = (FIRST_DAY + offset) * DAY + 20 * HOUR;
      collectListings.mockReset();
      collectListings.mockImplementation(async (_context, source, text) =>
        market(source, text.split(' ').pop()),
      );
      return collectPrices.run(context);
    },
    board: async () => JSON.parse((await dataIn('priceBoards'))[0].summaries),
    points: async () =>
      (await dataIn(`prices/${REFERENCE_ID}/decades`)).flatMap(({points}) =>
        unpackPoints(points),
      ),
    alertsOf: ({uid}) => dataIn(`members/${uid}/alerts`),
    async newWatcher(target, {emailAlerts = false} = {}) {
      const member = await newMember(context);
      await db.doc(`members/${member.uid}`).update({emailAlerts});
      await db.doc(`members/${member.uid}/watchlist/${REFERENCE_ID}`).set({
        referenceId: REFERENCE_ID,
        target: {currency: 'USD', direction: 'below', afterDay: 0, ...target},
      });
      return member;
    },
  };
}

test('stores quartiles and source counts, and a second run changes and asks nothing', async () => {
  const {runNight, points, board} = await setUp();
  expect(await runNight(0, marketAt(9000))).toMatchObject({stored: 1});
  const first = [await points(), await board()];
  expect(first[0]).toEqual([
    {
      day: FIRST_DAY,
      lowUsd: 8980,
      lowerQuartileUsd: 8990,
      medianUsd: 9000,
      upperQuartileUsd: 9010,
      highUsd: 9020,
      sampleCount: 5,
      sourceCounts: {ebay: 5},
    },
  ]);
  await runNight(0, marketAt(9500));
  expect(collectListings).not.toHaveBeenCalled();
  expect([await points(), await board()]).toEqual(first);
});

test('a history carries on into a new decade’s document', async () => {
  const {context, runNight, points} = await setUp();
  await runNight(1824, marketAt(9000));
  await runNight(1825, marketAt(9100));
  expect((await points()).map(point => point.medianUsd)).toEqual([9000, 9100]);
  expect(
    (
      await context.db.collection(`prices/${REFERENCE_ID}/decades`).get()
    ).docs.map(({id}) => id),
  ).toEqual(['2020', '2030']);
});

test('asks only the sources that may feed prices', async () => {
  await (
    await setUp({settings: {PRICE_SOURCES: 'ebay'}})
  ).runNight(0, marketAt(9000));
  expect(collectListings.mock.calls.map(([, source]) => source)).toEqual([
    'ebay',
  ]);
  await expect(
    (await setUp({settings: {PRICE_SOURCES: ''}})).runNight(0),
  ).rejects.toThrow('PRICE_SOURCES');
});

test('one failing reference stops no other', async () => {
  const {runNight, board} = await setUp({references: 3});
  const summary = await runNight(0, (source, refNumber) =>
    refNumber === '48210' ? [null] : marketAt(9000)(source, refNumber),
  );
  expect(summary).toMatchObject({stored: 2, failed: 1});
  expect(Object.keys(await board())).toEqual(['marlow-48211', 'marlow-48212']);
});

test('a run that is out of time is resumed, with the result of an unbroken one', async () => {
  const [whole, broken] = [
    await setUp({references: 6}),
    await setUp({references: 6}),
  ];
  await whole.runNight(0, marketAt(9000));
  const {stored, postponed} = await broken.runNight(0, (...search) => {
    broken.context.clock.now += 3 * MINUTE;
    return marketAt(9000)(...search);
  });
  expect([stored, postponed]).toEqual([3, 3]);
  expect(await broken.runNight(0, marketAt(9000))).toMatchObject({stored: 3});
  expect(await broken.board()).toEqual(await whole.board());
});

test('a run that dies after storing a point leaves its board and alert to the next', async () => {
  const {context, runNight, newWatcher, alertsOf, board} = await setUp();
  const member = await newWatcher({amount: 9000});
  const collection = context.db.collection.bind(context.db);
  const crash = jest
    .spyOn(context.db, 'collection')
    .mockImplementation(path => {
      if (path === 'priceBoards') {
        throw new Error('Out of memory');
      }
      return collection(path);
    });
  await expect(runNight(0, marketAt(8000))).rejects.toThrow('Out of memory');
  crash.mockRestore();
  expect(await runNight(0, marketAt(8000))).toMatchObject({
    stored: 0,
    alerts: 1,
  });
  expect((await board())[REFERENCE_ID].latest.medianUsd).toBe(8000);
  expect(await alertsOf(member)).toHaveLength(1);
});

test('a source that fails for a night causes no move and no alert, and is tried three times', async () => {
  const {runNight, newWatcher, alertsOf, points} = await setUp();
  const member = await newWatcher({amount: 10000});
  const healthy = source =>
    source === 'rakuten'
      ? listingsAround(12000, 11, {source})
      : marketAt(9000)(source);
  const failing = source =>
    source === 'rakuten' ? Promise.reject(new Error('503')) : healthy(source);
  await runNight(0, healthy);
  expect(await runNight(1, failing)).toMatchObject({
    sourceDown: 1,
    problems: {'rakuten: 503': 1},
  });
  for (const sourceDown of [1, 1, 0]) {
    expect(await runNight(1, failing)).toMatchObject({sourceDown});
  }
  await runNight(2, failing);
  await runNight(2, healthy);
  expect(
    (await points()).map(point => [point.day - FIRST_DAY, point.medianUsd]),
  ).toEqual([
    [0, 11975],
    [2, 11975],
  ]);
  expect(await alertsOf(member)).toEqual([]);
});

test('alerts once for each crossing, in the currency of the target', async () => {
  const {context, runNight, newWatcher, alertsOf} = await setUp();
  await storeRates(context, euroDays({0: 1.25}));
  const member = await newWatcher({amount: 8000, currency: 'EUR'});
  for (const [offset, usd] of [10500, 9900, 9800, 10100, 9000].entries()) {
    await runNight(offset, marketAt(usd));
    await runNight(offset, marketAt(usd));
  }
  expect((await alertsOf(member)).map(alert => alert.median)).toEqual([
    {amount: 7920, currency: 'EUR'},
    {amount: 7200, currency: 'EUR'},
  ]);
  expect(context.mail.send).not.toHaveBeenCalled();
});

test('mails only confirmed members who asked, retries a failed mail, and writes nothing for the deleted', async () => {
  const {context, runNight, newWatcher, alertsOf} = await setUp();
  const [member, unconfirmed, deleted] = await Promise.all(
    [1, 2, 3].map(() => newWatcher({amount: 9000}, {emailAlerts: true})),
  );
  await context.auth.updateUser(unconfirmed.uid, {emailVerified: false});
  await context.db.doc(`standings/${deleted.uid}`).delete();
  context.mail.send.mockRejectedValueOnce(
    new Error(`450 ${member.email} is busy`),
  );

  const failed = await runNight(0, marketAt(8000));
  expect(failed).toMatchObject({alerts: 2, mailed: 0});
  expect(JSON.stringify(failed)).not.toContain(member.email);
  expect(await runNight(0)).toMatchObject({alerts: 0, mailed: 1});
  expect(await runNight(0)).toMatchObject({mailed: 0});
  expect(context.mail.send.mock.calls).toEqual(
    Array(2).fill([
      member.email,
      'Marlow Harbour Diver 48210 is at US$8,000',
      expect.stringContaining('US$9,000 or below'),
    ]),
  );
  expect(await alertsOf(deleted)).toEqual([]);
});
