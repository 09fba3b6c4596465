import {appendFileSync, mkdirSync} from 'node:fs';
import {runFolder} from '../../dev/backend/environment';

export const QUERY_LOG = `${runFolder}/queries.jsonl`;

/** The emulator enforces no indexes, so each query is noted for the index test. */
export function noteQuery(structuredQuery) {
  if (structuredQuery) {
    const {from, where, orderBy} = structuredQuery;
    mkdirSync(runFolder, {recursive: true});
    appendFileSync(QUERY_LOG, `${JSON.stringify({from, where, orderBy})}\n`);
  }
}

const queryOf = request =>
  request.structuredQuery ??
  request.structuredAggregationQuery?.structuredQuery;

/** Reads and writes as Firestore bills them: a query costs at least one read. */
export function createUsage() {
  const usage = {
    reads: 0,
    writes: 0,
    async during(work: () => Promise<unknown>) {
      const {reads, writes} = usage;
      const start = performance.now();
      await work();
      return {
        ms: performance.now() - start,
        reads: usage.reads - reads,
        writes: usage.writes - writes,
      };
    },
  };
  return usage;
}

export const FIRESTORE_REST_CALL =
  /\/documents.*:(runQuery|runAggregationQuery|batchGet|commit)/;

/** Counts one exchange of the phone's SDK. */
export function countRestCall(usage, request, answer) {
  noteQuery(queryOf(request));
  usage.writes += request.writes?.length ?? 0;
  usage.reads += request.documents?.length ?? 0;
  if (queryOf(request) && Array.isArray(answer)) {
    usage.reads += Math.max(1, answer.filter(row => row.document).length);
  }
}

/** Counts the server SDK's traffic. It has no public hook, so this wraps its two request methods. */
export function tapServer(db, usage) {
  const request = db.request.bind(db);
  const requestStream = db.requestStream.bind(db);
  db.request = (method, body, ...rest) => {
    usage.writes += body.writes?.length ?? 0;
    return request(method, body, ...rest);
  };
  db.requestStream = async (method, isTwoWay, body, ...rest) => {
    noteQuery(queryOf(body));
    usage.reads += body.documents?.length ?? 1;
    const stream = await requestStream(method, isTwoWay, body, ...rest);
    let found = 0;
    return stream.on('data', row => {
      if (row.document && ++found > 1) {
        usage.reads++;
      }
    });
  };
}
