import {greatest} from 'd3-array';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {dayAt, isoOfDay} from '../../lib/Helpers/dayHelper';
import {requireSetting} from '../../lib/Helpers/settingsHelper';
import {
  LATEST_RATES_PATH,
  rateHistoryPath,
  rateHistorySchema,
  ratesSchema,
  type RateHistory,
  type Rates,
} from '../../types/money';
import {fetchEuroRates} from '../Apis/ecb';
import type {Job, ServerContext} from '../context';
import {
  mergeRates,
  publicationTimeOf,
  type DayRates,
} from '../Helpers/euroRatesHelper';

function latestIn(stored?: DocumentSnapshot) {
  return stored?.exists ? ratesSchema.parse(stored.data()) : null;
}

function historiesIn(stored: DocumentSnapshot[]) {
  return new Map(
    stored
      .filter(history => history.exists)
      .map(history => [history.id, rateHistorySchema.parse(history.data())]),
  );
}

export async function readLatestRates({
  db,
}: ServerContext): Promise<Rates | null> {
  return latestIn(await db.doc(LATEST_RATES_PATH).get());
}

/** By currency. Dollars map to null, and a currency with no rates is absent. */
export async function readRateHistories(
  {db}: ServerContext,
  currencies: string[],
) {
  const refs = [...new Set(currencies)]
    .filter(currency => currency !== 'USD')
    .map(currency => db.doc(rateHistoryPath(currency)));
  return new Map<string, RateHistory | null>([
    ['USD', null],
    ...historiesIn(refs.length > 0 ? await db.getAll(...refs) : []),
  ]);
}

/** Adds days to each currency's history. The latest rates only ever move forward. */
export async function storeRates({db}: ServerContext, days: DayRates[]) {
  const newest = greatest(days, rates => rates.day);
  if (!newest) {
    throw new Error('There is no day with a rate for USD.');
  }
  const asOf = publicationTimeOf(newest.day);
  const currencies = [
    ...new Set(days.flatMap(({perUsd}) => Object.keys(perUsd))),
  ].filter(currency => currency !== 'USD');

  await db.runTransaction(async transaction => {
    const [latest, ...stored] = await transaction.getAll(
      db.doc(LATEST_RATES_PATH),
      ...currencies.map(currency => db.doc(rateHistoryPath(currency))),
    );
    const histories = historiesIn(stored);
    for (const currency of currencies) {
      const history = mergeRates(currency, histories.get(currency), days);
      transaction.set(db.doc(rateHistoryPath(currency)), {
        ...history,
        perUsd: JSON.stringify(history.perUsd),
        asOf: new Date(history.asOf),
      });
    }
    if (asOf >= (latestIn(latest)?.asOf ?? 0)) {
      transaction.set(db.doc(LATEST_RATES_PATH), {
        perUsd: newest.perUsd,
        asOf: new Date(asOf),
      });
    }
  });
  return {
    days: days.length,
    currencies: currencies.length,
    newest: isoOfDay(newest.day),
  };
}

export const refreshRates: Job = {
  name: 'refreshRates',
  // After the bank publishes, and twice more in case it is late, before prices are collected.
  schedule: '30 15,17,19 * * *',
  async run(context) {
    const days = await fetchEuroRates(
      requireSetting(context.settings, 'RATES_URL'),
    );
    // A day in the future would hold the latest rates in place until it came.
    return storeRates(
      context,
      days.filter(({day}) => day <= dayAt(context.now())),
    );
  },
};
