import {Timestamp} from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import {DAY, HOUR, MINUTE, SECOND} from '../../lib/Helpers/timeHelper';
import {
  SOURCES_STATUS_PATH,
  type FeedProblem,
  type NewsSource,
} from '../../types/news';
import {fetchFeed, type Validators} from '../Apis/feeds';
import type {Job, ServerContext} from '../context';
import {readFeedDate} from '../Helpers/feedDateHelper';
import type {FeedFailure} from '../Helpers/feedFailure';
import type {FeedEntry} from '../Helpers/feedHelper';
import {planWrites} from './newsItemsService';
import {
  ledgerWrite,
  readLedgers,
  writeInOrder,
  type Write,
} from './newsLedgerService';
import {readActiveSources} from './newsSourcesService';

export const FEEDS_AT_ONCE = 10;
const FIRST_PAUSE_MS = 20 * MINUTE;
const LONGEST_OWN_PAUSE_MS = 6 * HOUR;
const LONGEST_ASKED_PAUSE_MS = 2 * DAY;

/** What one run leaves for the next about a source. */
interface FetchState {
  /** The listed address that all this was learned from. */
  feedUrl: string;
  movedTo?: string;
  validators?: Validators;
  /** The last answer with a body. */
  readAt?: number;
  answeredAt?: number;
  failure?: {problem: FeedProblem; message: string; count: number};
  /** Until then, nothing is asked of this source's host. */
  pausedUntil?: number;
}

interface Check {
  source: NewsSource;
  state: FetchState;
  entries?: FeedEntry[];
}

const addressOf = (state: FetchState) => state.movedTo ?? state.feedUrl;
const hostOf = (state: FetchState) => URL.parse(addressOf(state))?.host;

function pauseAfter({retryAfter}: FeedFailure, count: number, now: number) {
  const asked = retryAfter?.match(/^\d+$/)
    ? Number(retryAfter) * SECOND
    : (readFeedDate(retryAfter) ?? now) - now;
  return asked > 0
    ? Math.min(asked, LONGEST_ASKED_PAUSE_MS)
    : Math.min(FIRST_PAUSE_MS * 2 ** (count - 1), LONGEST_OWN_PAUSE_MS);
}

function checkSource({source, state}: Check, now: number): Promise<Check> {
  // Some servers answer "not modified" for ever.
  const trustsValidators = now - (state.readAt ?? 0) < DAY;
  return fetchFeed(
    addressOf(state),
    trustsValidators ? state.validators : undefined,
  ).then(
    answer => ({
      source,
      entries: answer?.entries,
      state: {
        feedUrl: state.feedUrl,
        movedTo: answer?.movedTo ?? state.movedTo,
        validators: answer?.validators ?? state.validators,
        readAt: answer ? now : state.readAt,
        answeredAt: now,
      },
    }),
    (failure: FeedFailure) => {
      const {problem, message} = failure;
      const count = (state.failure?.count ?? 0) + 1;
      const pausedUntil =
        problem === 'rateLimited'
          ? now + pauseAfter(failure, count, now)
          : undefined;
      return {
        source,
        state: {...state, failure: {problem, message, count}, pausedUntil},
      };
    },
  );
}

function checkSources(due: Check[], now: number): Promise<Check[]> {
  const pausedHosts = new Map<string | undefined, FetchState['failure']>();
  const notePause = ({state}: Check) => {
    if ((state.pausedUntil ?? 0) > now) {
      pausedHosts.set(hostOf(state), state.failure);
    }
  };
  due.forEach(notePause);
  // The longest unheard go first, so that the sources of a strict host take turns.
  const queue = due.toSorted(
    (a, b) => (a.state.answeredAt ?? 0) - (b.state.answeredAt ?? 0),
  );
  return pLimit(FEEDS_AT_ONCE).map(queue, async ({source, state}) => {
    const failure = pausedHosts.get(hostOf(state));
    if (failure) {
      return {source, state: {...state, failure}};
    }
    const check = await checkSource({source, state}, now);
    notePause(check);
    return check;
  });
}

function statusWrite(checks: Check[]): Write {
  const sources = checks.map(({source: {id, name, type}, state}) => ({
    id,
    name,
    type,
    answeredAt: state.answeredAt
      ? Timestamp.fromMillis(state.answeredAt)
      : null,
    problem: state.failure?.problem ?? null,
  }));
  sources.sort((a, b) => a.name.localeCompare(b.name, 'en'));
  return [SOURCES_STATUS_PATH, {sources}];
}

async function ingest(context: ServerContext) {
  const {db} = context;
  const [sources, [stored = []]] = await Promise.all([
    readActiveSources(context),
    readLedgers<[string, FetchState][]>(db, ['fetches']),
  ]);
  const states = new Map(stored);
  const checks = await checkSources(
    sources.map(source => {
      const {feedUrl} = source;
      const state = states.get(source.id);
      return {source, state: state?.feedUrl === feedUrl ? state : {feedUrl}};
    }),
    context.now(),
  );

  const {writes, ledgers, ...counts} = await planWrites(
    context,
    checks.flatMap(({source, entries}) => (entries ? [{source, entries}] : [])),
  );
  // Items first, or a failed write would hide them behind "not modified".
  await writeInOrder(db, writes, [
    ledgerWrite(
      'fetches',
      checks.map(({source, state}) => [source.id, state]),
    ),
    statusWrite(checks),
    ...ledgers,
  ]);

  const failures = checks.flatMap(({source, state}) =>
    state.failure ? [`${source.name}: ${state.failure.message}`] : [],
  );
  return {sources: sources.length, ...counts, failures};
}

export const ingestNews = {
  name: 'ingestNews',
  schedule: '*/15 * * * *',
  run: ingest,
} satisfies Job;
