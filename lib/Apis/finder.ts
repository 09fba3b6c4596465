import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  startAfter,
  type Firestore,
} from 'firebase/firestore/lite';
import {finderQuerySchema} from '../../types/finder';
import {finderQueriesPath} from '../Helpers/finderHelper';
import {readDocs} from './firestore';

export const HISTORY_PAGE = 20;

export const newFinderQueryId = (db: Firestore, uid: string) =>
  doc(collection(db, finderQueriesPath(uid))).id;

/** Newest first, from before the given time. */
export function fetchFinderHistory(
  db: Firestore,
  uid: string,
  before: number | null,
) {
  return readDocs(
    query(
      collection(db, finderQueriesPath(uid)),
      orderBy('createdAt', 'desc'),
      ...(before === null ? [] : [startAfter(new Date(before))]),
      limit(HISTORY_PAGE),
    ),
    finderQuerySchema,
  );
}
