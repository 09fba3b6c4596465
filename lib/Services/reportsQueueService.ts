import {useEffect, useReducer, useState} from 'react';
import {Failure} from '../../types/failure';
import {reportCaseSchema, type ReportCase} from '../../types/moderation';
import type {FirebaseHandles} from '../../types/runtime';
import {SECOND} from '../Helpers/timeHelper';
import {useFirebase} from './runtimeService';

const CASES_PER_PAGE = 50;
const FIRST_ANSWER_MS = 15 * SECOND;

async function watchCases(
  {loadLiveDb}: FirebaseHandles,
  {state, most}: {state: ReportCase['state']; most: number},
  onCases: (cases: ReportCase[]) => void,
  onError: (error: unknown) => void,
) {
  const db = await loadLiveDb();
  const {collection, limit, onSnapshot, orderBy, query, where} = await import(
    'firebase/firestore'
  );
  return onSnapshot(
    query(
      collection(db, 'reportCases'),
      where('state', '==', state),
      orderBy('updatedAt', 'desc'),
      limit(most),
    ),
    {includeMetadataChanges: true},
    ({docs, metadata}) => {
      // Offline, the SDK's cache would answer that the queue is empty.
      if (!metadata.fromCache) {
        onCases(
          docs.map(row => reportCaseSchema.parse({id: row.id, ...row.data()})),
        );
      }
    },
    onError,
  );
}

/** The cases in one state, newest first and kept live. */
export function useReportCases(state: ReportCase['state']) {
  const firebase = useFirebase();
  const [data, setData] = useState<ReportCase[]>();
  const [error, setError] = useState<unknown>(null);
  const [most, setMost] = useState(CASES_PER_PAGE);
  const [attempt, refetch] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const giveUp = () => setError(new Failure('common/unreachable'));
    const timer = setTimeout(giveUp, FIRST_ANSWER_MS);
    setError(null);
    const watching = watchCases(
      firebase,
      {state, most},
      setData,
      setError,
    ).catch(giveUp);
    return () => {
      clearTimeout(timer);
      watching.then(stop => stop?.());
    };
  }, [attempt, firebase, most, state]);

  const loadMore = () =>
    data?.length === most && setMost(most + CASES_PER_PAGE);
  return {data, error, isFetching: !error, refetch, loadMore};
}
