import {sort} from 'd3-array';
import pLimit from 'p-limit';
import {dayAt, isoOfDay} from '../../lib/Helpers/dayHelper';
import {MINUTE, SECOND} from '../../lib/Helpers/timeHelper';
import type {Catalogue, Reference} from '../../types/catalogue';
import type {MarketSource} from '../../types/listing';
import type {PerUsd} from '../../types/money';
import type {Day, MedianPoint} from '../../types/prices';
import type {Job, ServerContext} from '../context';
import {createListingMatcher} from '../Helpers/listingMatchHelper';
import {judgeNight, type Night} from '../Helpers/priceNightHelper';
import {cleanSample} from '../Helpers/priceSampleHelper';
import {readCatalogue} from './catalogueService';
import {collectListings, enabledSources} from './marketplacesService';
import {mailDueAlerts, raiseAlerts} from './priceAlertsService';
import {
  clearDueMove,
  publishBoards,
  readPriceRecords,
  revisePrices,
  type PriceRecord,
} from './priceStoreService';
import {readLatestRates} from './ratesService';

const TIME_LIMIT_MS = 30 * MINUTE;
// Leaves time for searches under way, the boards and the alerts.
const SEARCH_TIME_MS = 22 * MINUTE;
const REFERENCES_AT_ONCE = 4;
const MOST_TRIES = 3;
const MOST_PAGES: Record<MarketSource, number> = {ebay: 2, etsy: 1, rakuten: 2};

interface Run {
  day: Day;
  catalogue: Catalogue;
  sources: MarketSource[];
  perUsd: PerUsd;
  /** Counts a failure for the log, which must not stop the run. */
  note(subject: string, error: unknown): void;
}

function brandNameOf({brands}: Catalogue, {brandId}: Reference) {
  return brands.find(brand => brand.id === brandId)?.name ?? brandId;
}

async function searchReference(
  context: ServerContext,
  {day, catalogue, sources, perUsd, note}: Run,
  reference: Reference,
): Promise<Night> {
  const {refNumber, priceBandUsd: band} = reference;
  const brand = brandNameOf(catalogue, reference);
  const found = await Promise.all(
    sources.map(source =>
      collectListings(
        context,
        source,
        // Japanese titles often name the brand in katakana only.
        source === 'rakuten' ? refNumber : `${brand} ${refNumber}`,
        MOST_PAGES[source],
      ).catch((error: unknown) => note(source, error)),
    ),
  );
  const mismatchOf = createListingMatcher({brand, refNumber}, catalogue);
  return {
    day,
    band,
    sample: cleanSample(
      found.flatMap(listings => listings ?? []),
      {mismatchOf, band, perUsd},
    ),
    answered: sources.filter((_, index) => found[index]),
    failed: sources.filter((_, index) => !found[index]),
  };
}

function medianPointOf(point?: MedianPoint): MedianPoint | null {
  return point ? {day: point.day, medianUsd: point.medianUsd} : null;
}

/** A reference is searched once a day, and again only while a source is down. */
function isDue(day: Day, record?: PriceRecord) {
  const {latest, check} = record?.summary ?? {};
  if (latest && latest.day >= day) {
    return false;
  }
  return (
    check?.day !== day ||
    (check.outcome === 'sourceDown' && (record?.tries ?? 0) < MOST_TRIES)
  );
}

function storeNight(context: ServerContext, referenceId: string, night: Night) {
  return revisePrices(context, referenceId, (history, record) => {
    // Another run may have got there during the search.
    if (!isDue(night.day, record)) {
      return {history};
    }
    const judged = judgeNight(night, history, record.memory);
    const latest = medianPointOf(judged.history.at(-1));
    const previous = record.dueMove
      ? record.dueMove.previous
      : medianPointOf(judged.history.at(-2));
    const isRetry = record.summary.check?.day === night.day;
    return {
      ...judged,
      tries: isRetry ? (record.tries ?? 0) + 1 : 1,
      ...(latest?.day === night.day && {dueMove: {previous, latest}}),
    };
  });
}

async function collectDuePoints(context: ServerContext, run: Run) {
  const deadline = context.now() + SEARCH_TIME_MS;
  const records = await readPriceRecords(context);
  // Longest unchecked first, so that a short night starves no reference.
  const due = sort(
    run.catalogue.references.filter(
      ({id, tracked}) => tracked && isDue(run.day, records.get(id)),
    ),
    ({id}) => records.get(id)?.summary.check?.day ?? 0,
  );
  const tally = {stored: 0, tooFew: 0, sourceDown: 0, failed: 0, postponed: 0};
  const bandsToReview: string[] = [];

  await pLimit(REFERENCES_AT_ONCE).map(due, async reference => {
    if (context.now() > deadline) {
      tally.postponed++;
      return;
    }
    try {
      const night = await searchReference(context, run, reference);
      const {check} = (await storeNight(context, reference.id, night)).summary;
      tally[check?.outcome ?? 'stored']++;
      if (
        (night.sample.leftOut.implausible ?? 0) > night.sample.offers.length
      ) {
        bandsToReview.push(reference.id);
      }
    } catch (error) {
      tally.failed++;
      run.note(reference.id, error);
    }
  });
  return {...tally, bandsToReview};
}

/** Publishes first, so that an alert never speaks of a price that the app does not show. */
async function announce(context: ServerContext, {catalogue, note}: Run) {
  const records = await publishBoards(context);
  let alerts = 0;
  await pLimit(REFERENCES_AT_ONCE).map(
    catalogue.references,
    async reference => {
      const move = records.get(reference.id)?.dueMove;
      if (!move) {
        return;
      }
      try {
        const brandName = brandNameOf(catalogue, reference);
        const raised = await raiseAlerts(context, {reference, brandName}, move);
        alerts += raised;
        await clearDueMove(context, reference.id);
      } catch (error) {
        note(reference.id, error);
      }
    },
  );
  const mailed = await mailDueAlerts(context, error => note('mail', error));
  return {alerts, mailed};
}

export const collectPrices = {
  name: 'collectPrices',
  // After the day's rates are out. The first run does the work, and later ones resume or retry it.
  schedule: '0,30 20-23 * * *',
  timeoutSeconds: TIME_LIMIT_MS / SECOND,
  async run(context) {
    const sources = enabledSources(context.settings).filter(source =>
      context.settings.PRICE_SOURCES.includes(source),
    );
    if (sources.length === 0) {
      throw new Error(
        'PRICE_SOURCES names no marketplace whose keys are set. See sample.env.',
      );
    }
    const problems: Record<string, number> = {};
    const run: Run = {
      day: dayAt(context.now()),
      catalogue: await readCatalogue(context),
      sources,
      perUsd: (await readLatestRates(context))?.perUsd ?? {},
      note(subject, error) {
        const problem = `${subject}: ${
          error instanceof Error ? error.message : error
        }`;
        problems[problem] = (problems[problem] ?? 0) + 1;
      },
    };
    return {
      day: isoOfDay(run.day),
      ...(await collectDuePoints(context, run)),
      ...(await announce(context, run)),
      problems,
    };
  },
} satisfies Job;
