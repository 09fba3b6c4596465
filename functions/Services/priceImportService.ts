import {group} from 'd3-array';
import pLimit from 'p-limit';
import {dayAt, dayFromIso} from '../../lib/Helpers/dayHelper';
import {MOST_CARRIED_DAYS, rateOn} from '../../lib/Helpers/rateHistoryHelper';
import {wordsOf} from '../../lib/Helpers/textHelper';
import type {Catalogue, Reference} from '../../types/catalogue';
import type {RateHistory} from '../../types/money';
import {LEAST_SAMPLES, type PricePoint} from '../../types/prices';
import type {ServerContext} from '../context';
import {
  createRepeatCheck,
  readEveryRow,
  type PriceRow,
} from '../Helpers/priceFileHelper';
import {withImported} from '../Helpers/priceHistoryHelper';
import {isInBand, storedAmount} from '../Helpers/priceSampleHelper';
import {readCatalogue} from './catalogueService';
import {publishBoards, revisePrices} from './priceStoreService';
import {readRateHistories} from './ratesService';

// The past may lie well outside today's band, but not as far as a wrong currency or separator puts it.
const BAND_LEEWAY = 10;
const REFERENCES_AT_ONCE = 8;

const keyOf = (brand: string, refNumber: string) =>
  [brand, refNumber].map(text => wordsOf(text).join('')).join(' ');

function indexReferences({brands, references}: Catalogue) {
  const byBrand = group(references, reference => reference.brandId);
  return new Map(
    brands.flatMap(({id, name, aliases}) =>
      (byBrand.get(id) ?? []).flatMap(reference =>
        [id, name, ...aliases].map(
          brand => [keyOf(brand, reference.refNumber), reference] as const,
        ),
      ),
    ),
  );
}

function toPoint(
  row: PriceRow,
  {priceBandUsd: {low, high}}: Reference,
  rates: RateHistory | null | undefined,
): PricePoint {
  const day = dayFromIso(row.date);
  const isCovered =
    rates === null || (rates && day <= dayAt(rates.asOf) + MOST_CARRIED_DAYS);
  const rate = isCovered && rateOn(rates, day);
  if (!rate) {
    throw new Error(
      `there is no ${row.currency} rate for ${row.date}, so run import-rates first`,
    );
  }
  const medianUsd = storedAmount(row.median / rate);
  if (
    !isInBand(medianUsd, {low: low / BAND_LEEWAY, high: high * BAND_LEEWAY})
  ) {
    throw new Error(
      `${row.median} ${row.currency} is not a plausible price for ${row.refNumber}`,
    );
  }
  const inUsd = (amount: number | null) =>
    amount && storedAmount(amount / rate);
  return {
    day,
    medianUsd,
    lowUsd: inUsd(row.low),
    highUsd: inUsd(row.high),
    lowerQuartileUsd: inUsd(row.lowerQuartile),
    upperQuartileUsd: inUsd(row.upperQuartile),
    sampleCount: row.sampleCount,
    sourceCounts: {},
  };
}

/** Checks every row before it writes any. Rows of unknown references, or of too few listings, are skipped. */
export async function importPrices(context: ServerContext, rows: PriceRow[]) {
  const references = indexReferences(await readCatalogue(context));
  const histories = await readRateHistories(
    context,
    rows.map(row => row.currency),
  );
  const isRepeat = createRepeatCheck();
  const unknown = new Set<string>();
  let tooFew = 0;

  const accepted = readEveryRow(rows, row => {
    const reference = references.get(keyOf(row.brand, row.refNumber));
    if (!reference) {
      unknown.add(`${row.brand} ${row.refNumber}`);
      return [];
    }
    if (row.sampleCount < LEAST_SAMPLES) {
      tooFew++;
      return [];
    }
    const point = toPoint(row, reference, histories.get(row.currency));
    return isRepeat(`${reference.id} ${row.date}`, row.line, point)
      ? []
      : {referenceId: reference.id, point};
  }).flat();

  const byReference = group(accepted, ({referenceId}) => referenceId);
  await pLimit(REFERENCES_AT_ONCE).map([...byReference], ([id, found]) =>
    revisePrices(context, id, history => ({
      history: withImported(
        history,
        found.map(({point}) => point),
      ),
    })),
  );
  if (accepted.length > 0) {
    await publishBoards(context);
  }
  return {
    points: accepted.length,
    references: byReference.size,
    tooFew,
    unknown: [...unknown],
  };
}
