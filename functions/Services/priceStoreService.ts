import {range, rollup} from 'd3-array';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {partsOfDay} from '../../lib/Helpers/dayHelper';
import {packPoints, unpackPoints} from '../../lib/Helpers/pricePackHelper';
import type {PriceMove} from '../../lib/Helpers/targetHelper';
import {
  BOARDS_PATH,
  decadesPath,
  type PriceCheck,
  type PricePoint,
  type PriceSummary,
} from '../../types/prices';
import type {ServerContext} from '../context';
import {summaryOf} from '../Helpers/priceHistoryHelper';
import type {NightMemory} from '../Helpers/priceNightHelper';

// A summary is under 1 KB, and a document holds 1 MiB.
const SUMMARIES_PER_BOARD = 400;

/** prices/{referenceId}: the server's own record of a reference. */
export interface PriceRecord {
  summary: PriceSummary;
  memory?: NightMemory;
  /** How often it was searched on the day of its latest check. */
  tries?: number;
  /** Set until members' targets have been judged on it. */
  dueMove?: PriceMove | null;
}

type Revision = Omit<PriceRecord, 'summary'> & {
  history: PricePoint[];
  check?: PriceCheck;
};

function recordIn(stored: DocumentSnapshot): PriceRecord {
  return stored.exists
    ? {...stored.data(), summary: JSON.parse(stored.get('summary'))}
    : {summary: summaryOf([], null)};
}

function decadeOf({day}: PricePoint) {
  return String(Math.floor(partsOfDay(day).year / 10) * 10);
}

export async function readPriceRecords({db}: ServerContext) {
  const {docs} = await db.collection('prices').get();
  return new Map(docs.map(stored => [stored.id, recordIn(stored)]));
}

/** Changes a reference's points and its record together. Lists show it after `publishBoards`. */
export function revisePrices(
  {db}: ServerContext,
  referenceId: string,
  revise: (history: PricePoint[], record: PriceRecord) => Revision,
): Promise<PriceRecord> {
  const recordRef = db.doc(`prices/${referenceId}`);
  const decades = db.collection(decadesPath(referenceId));
  return db.runTransaction(async transaction => {
    const before = recordIn(await transaction.get(recordRef));
    // Every writer holds the record first, so the decades need no lock of their own.
    const {docs} = await decades.get();
    const stored = new Map<string, string>(
      docs.map(decade => [decade.id, decade.get('points')]),
    );
    const {history, check, ...notes} = revise(
      [...stored.values()].flatMap(unpackPoints),
      before,
    );
    const wanted = rollup(history, packPoints, decadeOf);
    for (const decade of new Set([...stored.keys(), ...wanted.keys()])) {
      const points = wanted.get(decade);
      if (!points) {
        transaction.delete(decades.doc(decade));
      } else if (points !== stored.get(decade)) {
        transaction.set(decades.doc(decade), {points});
      }
    }
    const summary = summaryOf(history, check ?? before.summary.check);
    const record = {...before, ...notes, summary};
    transaction.set(recordRef, {...record, summary: JSON.stringify(summary)});
    return record;
  });
}

export async function clearDueMove({db}: ServerContext, referenceId: string) {
  await db.doc(`prices/${referenceId}`).update({dueMove: null});
}

/** Rebuilds what lists read from the records, in one write, and returns the records. */
export async function publishBoards(context: ServerContext) {
  const boards = context.db.collection(BOARDS_PATH);
  const records = await readPriceRecords(context);
  const summaries = [...records].map(([id, {summary}]) => [id, summary]);
  const wanted = new Map(
    range(0, summaries.length, SUMMARIES_PER_BOARD).map((start, index) => [
      String(index),
      Object.fromEntries(summaries.slice(start, start + SUMMARIES_PER_BOARD)),
    ]),
  );
  const batch = context.db.batch();
  wanted.forEach((board, id) =>
    batch.set(boards.doc(id), {summaries: JSON.stringify(board)}),
  );
  (await boards.select().get()).docs
    .filter(board => !wanted.has(board.id))
    .forEach(board => batch.delete(board.ref));
  await batch.commit();
  return records;
}
