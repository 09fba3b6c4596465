import {FirebaseError} from 'firebase/app';
import {
  doc,
  getDoc,
  getDocs,
  type Firestore,
  type Query,
} from 'firebase/firestore/lite';
import {Failure, reasonOf} from '../../types/failure';
import type {Schema} from '../../types/fields';
import {withDeadline} from '../Helpers/deadlineHelper';
import {SECOND} from '../Helpers/timeHelper';
import {reportBackend} from './reachability';

const DEADLINE_MS = 10 * SECOND;
const MOST_DISJUNCTIONS = 30;
// The lite SDK reports a request that got no HTTP answer as "unknown".
const UNREACHABLE_CODES = ['unknown', 'unavailable', 'deadline-exceeded'];

function toFailure(error: unknown) {
  if (error instanceof FirebaseError) {
    if (UNREACHABLE_CODES.includes(error.code)) {
      return new Failure('common/unreachable');
    }
    if (error.code === 'permission-denied') {
      return new Failure('common/refused');
    }
  }
  return error;
}

/** Every Firestore read and write goes through here, so that none can hang. */
export async function awaitFirestore<T>(
  request: Promise<T>,
  deadlineMs = DEADLINE_MS,
): Promise<T> {
  try {
    const answer = await withDeadline(request, deadlineMs);
    reportBackend(true);
    return answer;
  } catch (error) {
    const failure = toFailure(error);
    reportBackend(reasonOf(failure) !== 'common/unreachable');
    throw failure;
  }
}

/** The schema also sees the document's `id`. Null when there is no such document. */
export async function readDoc<T>(
  db: Firestore,
  path: string,
  schema: Schema<T>,
  deadlineMs?: number,
): Promise<T | null> {
  const snapshot = await awaitFirestore(getDoc(doc(db, path)), deadlineMs);
  return snapshot.exists()
    ? schema.parse({id: snapshot.id, ...snapshot.data()})
    : null;
}

export async function readDocs<T>(
  query: Query,
  schema: Schema<T>,
): Promise<T[]> {
  const {docs} = await awaitFirestore(getDocs(query));
  return docs.map(snapshot =>
    schema.parse({id: snapshot.id, ...snapshot.data()}),
  );
}

/** One list for each query. Another filter's alternatives multiply toward the same limit. */
export function splitForQueries<T>(values: T[], otherAlternatives = 1): T[][] {
  const size = Math.floor(MOST_DISJUNCTIONS / otherAlternatives);
  return Array.from({length: Math.ceil(values.length / size)}, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}
