import type {DehydratedState} from '@tanstack/react-query';
import type {
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import {deviceStorage} from '../Store/deviceStorage';

/** The number is the format. Raising it needs a tested migration: see docs/data.md. */
const KEY_PREFIX = 'offline:1:';
const RECENT_QUERIES_KEPT = 30;
const PAGES_KEPT = 3;

/** Query options for data that must open offline. */
export const keptOffline = {meta: {keep: 'always'}, gcTime: Infinity} as const;
/** The same for open-ended families of keys, of which only the latest used stay. */
export const keptWhileRecent = {
  meta: {keep: 'recent'},
  gcTime: Infinity,
} as const;

type StoredQuery = DehydratedState['queries'][number];

function firstPagesOf(data: unknown) {
  const paged = data as {pages?: unknown[]; pageParams?: unknown[]} | null;
  return paged?.pages && paged.pageParams
    ? {
        pages: paged.pages.slice(0, PAGES_KEPT),
        pageParams: paged.pageParams.slice(0, PAGES_KEPT),
      }
    : data;
}

/** A failed refresh leaves its error beside the last good data, and only the data is kept. */
function serialize(query: StoredQuery) {
  const state = {
    ...query.state,
    data: firstPagesOf(query.state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
    fetchMeta: null,
  };
  return JSON.stringify({...query, state});
}

function selectKept(queries: StoredQuery[]) {
  const recent = queries
    .filter(query => query.meta?.keep === 'recent')
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, RECENT_QUERIES_KEPT);
  return [...queries.filter(query => query.meta?.keep === 'always'), ...recent];
}

function byStorageKey(queries: StoredQuery[]) {
  return new Map(queries.map(query => [KEY_PREFIX + query.queryHash, query]));
}

/** One storage row a query: a change rewrites only its own row, and no row nears Android's limit. */
function createRowPersister(): Persister {
  let stored = byStorageKey([]);
  let writes = Promise.resolve();

  async function replaceWith(queries: StoredQuery[]) {
    const wanted = byStorageKey(queries);
    const gone = [...stored.keys()].filter(key => !wanted.has(key));
    const changed = [...wanted].filter(([key, {state}]) => {
      const before = stored.get(key)?.state;
      return (
        before?.data !== state.data ||
        before?.dataUpdatedAt !== state.dataUpdatedAt
      );
    });
    if (gone.length > 0) {
      await deviceStorage.removeMany(gone);
    }
    if (changed.length > 0) {
      await deviceStorage.setMany(
        Object.fromEntries(
          changed.map(([key, query]) => [key, serialize(query)]),
        ),
      );
    }
    stored = wanted;
  }

  async function storedKeys() {
    return (await deviceStorage.getAllKeys()).filter(key =>
      key.startsWith(KEY_PREFIX),
    );
  }

  return {
    persistClient({clientState}) {
      writes = writes
        .then(() => replaceWith(selectKept(clientState.queries)))
        .catch(error => console.warn('The offline copy was not saved.', error));
      return writes;
    },
    async restoreClient() {
      const rows = Object.values(
        await deviceStorage.getMany(await storedKeys()),
      );
      const queries = rows.flatMap(row =>
        row ? [JSON.parse(row) as StoredQuery] : [],
      );
      stored = byStorageKey(queries);
      return {
        timestamp: Date.now(),
        buster: '',
        clientState: {queries, mutations: []},
      };
    },
    removeClient: async () => deviceStorage.removeMany(await storedKeys()),
  };
}

export function createOfflineCopy(): Omit<
  PersistQueryClientOptions,
  'queryClient'
> {
  return {
    persister: createRowPersister(),
    maxAge: Infinity,
    hydrateOptions: {defaultOptions: {queries: {gcTime: Infinity}}},
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.keep !== undefined && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
