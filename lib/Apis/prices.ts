import {collection, type Firestore} from 'firebase/firestore/lite';
import {rateHistoryPath, rateHistorySchema} from '../../types/money';
import {
  BOARDS_PATH,
  boardSchema,
  decadeSchema,
  decadesPath,
  type PriceSummary,
} from '../../types/prices';
import {readDoc, readDocs} from './firestore';

export async function fetchSummaries(
  db: Firestore,
): Promise<Record<string, PriceSummary>> {
  const boards = await readDocs(collection(db, BOARDS_PATH), boardSchema);
  return Object.assign({}, ...boards.map(board => JSON.parse(board.summaries)));
}

/** Still packed, oldest decade first, so that the offline copy stays small. */
export async function fetchPackedHistory(db: Firestore, referenceId: string) {
  const decades = await readDocs(
    collection(db, decadesPath(referenceId)),
    decadeSchema,
  );
  return decades.map(decade => decade.points);
}

/** Null for dollars, and for a currency that has no rates. */
export async function fetchRateHistory(db: Firestore, currency: string) {
  return currency === 'USD'
    ? null
    : readDoc(db, rateHistoryPath(currency), rateHistorySchema);
}
