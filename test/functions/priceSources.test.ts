import {catalogue} from '../../data/catalogue';
import {createSampleStock, samplePriceUsd} from '../../dev/samples/listings';
import {createMarketplacesStandIn} from '../../dev/standIns/marketplaces';
import {createRatesStandIn} from '../../dev/standIns/rates';
import {serve} from '../../dev/standIns/serve';
import {parsePriceFile} from '../../functions/Helpers/priceFileHelper';
import {loadCatalogue} from '../../functions/Services/catalogueService';
import {importPrices} from '../../functions/Services/priceImportService';
import {collectPrices} from '../../functions/Services/priceJobService';
import {revisePrices} from '../../functions/Services/priceStoreService';
import {
  readLatestRates,
  refreshRates,
  storeRates,
} from '../../functions/Services/ratesService';
import {
  fetchPackedHistory,
  fetchRateHistory,
  fetchSummaries,
} from '../../lib/Apis/prices';
import {unpackPoints} from '../../lib/Helpers/pricePackHelper';
import {CURRENCIES} from '../../types/money';
import {cleanUpLater} from '../support/cleanUp';
import {createTestClient} from '../support/client';
import {
  BRAND,
  euroDays,
  FIRST_DAY,
  marketSettingsAt,
  point,
  referenceOf,
} from '../support/prices';
import {createTestContext} from '../support/server';

async function originOf(handler) {
  const {origin, close} = await serve(handler);
  cleanUpLater(close);
  return origin;
}

describe('the rates job', () => {
  test.each(['daily', 'hist-90d'])('reads the bank’s %s file', async file => {
    const RATES_URL = `${await originOf(
      createRatesStandIn(),
    )}/eurofxref-${file}.xml`;
    const context = createTestContext({settings: {RATES_URL}});
    await refreshRates.run(context);
    const {perUsd, asOf} = await readLatestRates(context);
    expect(Object.keys(perUsd).sort()).toEqual(CURRENCIES);
    const yen = await fetchRateHistory(
      (
        await createTestClient(context)
      ).db,
      'JPY',
    );
    expect([yen.perUsd.at(-1), yen.asOf]).toEqual([perUsd.JPY, asOf]);
  });

  test.each([
    [503, '', 'status 503'],
    [200, '<html><p>Closed for maintenance</p></html>', 'XML format'],
  ])(
    'keeps the stored rates after a bad answer with status %i',
    async (status, body, cause) => {
      const RATES_URL = await originOf((_request, response) =>
        response.status(status).send(body),
      );
      const context = createTestContext({settings: {RATES_URL}});
      await storeRates(context, euroDays({0: 1.25}));
      await expect(refreshRates.run(context)).rejects.toThrow(cause);
      expect((await readLatestRates(context)).perUsd.EUR).toBe(0.8);
    },
  );

  test('older days extend the history and leave the latest rates alone', async () => {
    const context = createTestContext();
    await storeRates(context, euroDays({3: 1.25}));
    await storeRates(context, euroDays({0: 2, 1: 1}));
    expect((await readLatestRates(context)).perUsd.EUR).toBe(0.8);
    expect(
      await fetchRateHistory((await createTestClient(context)).db, 'EUR'),
    ).toMatchObject({
      firstDay: FIRST_DAY,
      perUsd: [0.5, 1, 0, 0.8],
    });
  });
});

test('the nightly job prices a watch through all three adapters', async () => {
  const reference = catalogue.references.find(
    ({refNumber}) => refNumber === '126610LN',
  );
  const one = {
    brands: catalogue.brands.filter(({id}) => id === reference.brandId),
    references: [reference],
  };
  const context = createTestContext({
    settings: {
      RATES_URL: `${await originOf(createRatesStandIn())}/eurofxref-daily.xml`,
      ...marketSettingsAt(
        await originOf(createMarketplacesStandIn({}, createSampleStock(one))),
      ),
    },
  });
  await loadCatalogue(context, one);
  await refreshRates.run(context);
  expect((await collectPrices.run(context)).problems).toEqual({});
  const {latest, check} = (
    await fetchSummaries((await createTestClient(context)).db)
  )[reference.id];
  expect(
    Math.abs(latest.medianUsd / samplePriceUsd(reference) - 1),
  ).toBeLessThan(0.08);
  expect(Object.keys(latest.sourceCounts).sort()).toEqual([
    'ebay',
    'etsy',
    'rakuten',
  ]);
  expect(check.leftOut).not.toEqual({});
});

describe('importing prices', () => {
  async function setUp() {
    const context = createTestContext();
    const reference = referenceOf();
    await loadCatalogue(context, {brands: [BRAND], references: [reference]});
    await storeRates(context, euroDays({0: 1.25, 1: 2}));
    await revisePrices(context, reference.id, () => ({
      history: [point(2, 7777)],
    }));
    const {db} = await createTestClient(context);
    return {
      load: (...rows) =>
        importPrices(
          context,
          parsePriceFile(
            ['brand,refNumber,date,median,currency,sampleCount', ...rows].join(
              '\n',
            ),
            Infinity,
          ),
        ),
      medians: async () =>
        (await fetchPackedHistory(db, reference.id))
          .flatMap(unpackPoints)
          .map(({medianUsd}) => medianUsd),
    };
  }

  test('converts at each day’s rate, keeps collected points, and is safe to repeat', async () => {
    const {load, medians} = await setUp();
    const rows = [
      'MRL,48210,2025-01-03,6000,EUR,9',
      'Marlow,48210,2025-01-02,6000,EUR,9',
      'Marlow,48210,2025-01-04,6000,USD,9',
      'Marlow,48210,2025-01-05,6000,USD,4',
      'Marlow,999,2025-01-05,6000,USD,9',
    ];
    await load(...rows);
    expect(await load(...rows)).toMatchObject({
      tooFew: 1,
      unknown: ['Marlow 999'],
    });
    expect(await medians()).toEqual([7500, 12000, 7777]);
  });

  test.each([
    ['2024-06-01,6000,EUR,9', 'no EUR rate for 2024-06-01'],
    ['2025-06-01,6000,EUR,9', 'no EUR rate for 2025-06-01'],
    ['2025-01-03,6.5,USD,9', 'not a plausible price'],
    ['2025-01-02,6100,USD,9', 'line 2 has other figures'],
  ])('writes nothing when a row is %s', async (row, cause) => {
    const {load, medians} = await setUp();
    await expect(
      load('Marlow,48210,2025-01-02,6000,USD,9', `Marlow,48210,${row}`),
    ).rejects.toThrow(cause);
    expect(await medians()).toEqual([7777]);
  });
});
