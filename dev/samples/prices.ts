import pLimit from 'p-limit';
import type {ServerContext} from '../../functions/context';
import {fromEuroRates} from '../../functions/Helpers/euroRatesHelper';
import {readCatalogue} from '../../functions/Services/catalogueService';
import {raiseAlerts} from '../../functions/Services/priceAlertsService';
import {collectPrices} from '../../functions/Services/priceJobService';
import {
  publishBoards,
  revisePrices,
} from '../../functions/Services/priceStoreService';
import {refreshRates, storeRates} from '../../functions/Services/ratesService';
import {dayAt} from '../../lib/Helpers/dayHelper';
import {DAY} from '../../lib/Helpers/timeHelper';
import type {Reference} from '../../types/catalogue';
import type {Day, PriceCheck, PricePoint, Quote} from '../../types/prices';
import type {BackendOptions} from '../backend/options';
import {TEST_LOGINS} from '../logins';
import {createChance} from './chance';
import {sampleEuroRates} from './euroRates';
import {samplePriceUsd} from './listings';
import {inventHistory} from './priceHistory';

const HISTORY_DAYS = 730;
const OUTAGE_DAYS_BACK = {from: 52, to: 58};

/** References that show what thin, stale, short and missing data look like. */
const QUIRKS: Record<
  string,
  {listings?: number; days?: number; daysStale?: number}
> = {
  'a-lange-sohne-405-035': {listings: 7},
  'vacheron-constantin-81180-000r-9159': {listings: 6, daysStale: 9},
  'tag-heuer-cbs2210': {days: 13},
  'patek-philippe-6119r': {days: 0},
};

/** The collector's watches: how many days ago each was added, and its target as a share of the price. */
const WATCHED: Record<
  string,
  {daysBack: number; below?: number; above?: number}
> = {
  'omega-310-30-42-50-01-002': {daysBack: 12, below: 1.005},
  'rolex-126710blro': {daysBack: 40, below: 0.92},
  'tudor-79030n': {daysBack: 75},
  'grand-seiko-sbga211': {daysBack: 130},
  'cartier-wssa0018': {daysBack: 170, above: 1.1},
  'a-lange-sohne-405-035': {daysBack: 220},
  'seiko-spb143': {daysBack: 300},
};

function inventPrices(reference: Reference, yesterday: Day) {
  const {between} = createChance(`${reference.id} sample`);
  const upTo = (most: number) => Math.ceil(between(0, most));
  const {
    listings = 18 + upTo(30),
    days = HISTORY_DAYS,
    daysStale = 0,
  } = QUIRKS[reference.id] ?? {};
  const history = inventHistory({
    seed: reference.id,
    lastDay: yesterday - daysStale,
    lastUsd: samplePriceUsd(reference) * between(0.99, 1.01),
    days,
    listings,
  }).filter(
    ({day}) =>
      yesterday - day < OUTAGE_DAYS_BACK.from ||
      yesterday - day > OUTAGE_DAYS_BACK.to,
  );
  const latest = history.at(-1);
  const check: PriceCheck = {
    day: yesterday,
    ...(latest?.day === yesterday
      ? {outcome: 'stored', kept: latest.sampleCount}
      : {outcome: 'tooFew', kept: 3}),
    leftOut: {
      otherReference: upTo(6),
      part: upTo(4),
      auction: upTo(3),
      crossPost: upTo(2),
    },
  };
  return {history, check};
}

async function watchAsCollector(
  context: ServerContext,
  watch: Pick<Quote, 'reference' | 'brandName'>,
  history: PricePoint[],
) {
  const referenceId = watch.reference.id;
  const {daysBack, below, above} = WATCHED[referenceId] ?? {};
  const [baseline, latest] = [
    daysBack && history.at(-daysBack),
    history.at(-1),
  ];
  if (!baseline || !latest) {
    return;
  }
  const share = below ?? above;
  await context.db
    .doc(`members/${TEST_LOGINS.collector.uid}/watchlist/${referenceId}`)
    .set({
      referenceId,
      addedAt: new Date((baseline.day + 1) * DAY),
      medianAtAddUsd: baseline.medianUsd,
      baselineDay: baseline.day,
      target: share
        ? {
            amount: Math.ceil((latest.medianUsd * share) / 50) * 50,
            currency: 'USD',
            direction: below ? 'below' : 'above',
            afterDay: latest.day - 1,
          }
        : null,
    });
  await raiseAlerts(context, watch, {previous: null, latest});
}

export async function loadSamplePrices(
  context: ServerContext,
  options: BackendOptions,
) {
  if (options.listings) {
    await refreshRates.run(context);
    // Rakuten's one request a second would hold up the start.
    await collectPrices.run({
      ...context,
      settings: {...context.settings, PRICE_SOURCES: ['ebay']},
    });
    return;
  }
  await storeRates(
    context,
    sampleEuroRates(HISTORY_DAYS + 30, context.now()).flatMap(
      ({day, perEuro}) => fromEuroRates(day, perEuro) ?? [],
    ),
  );
  const {brands, references} = await readCatalogue(context);
  await pLimit(8).map(
    references.filter(reference => reference.tracked),
    async reference => {
      const prices = inventPrices(reference, dayAt(context.now()) - 1);
      const brandName =
        brands.find(({id}) => id === reference.brandId)?.name ?? '';
      await revisePrices(context, reference.id, () => prices);
      await watchAsCollector(context, {reference, brandName}, prices.history);
    },
  );
  await publishBoards(context);
}
