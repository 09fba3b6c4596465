import {
  collection,
  documentId,
  getCount,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import {
  NEWS_TYPES,
  newsItemSchema,
  type NewsCursor,
  type NewsFilter,
  type NewsItem,
  type NewsPage,
  type NewsSearch,
} from '../../types/news';
import {matchesSearch, newestFirst, rangeStart} from '../Helpers/newsHelper';
import {awaitFirestore, readDocs, splitForQueries} from './firestore';

export const NEWS_PAGE_SIZE = 20;
// A page gives up after this many unwanted items, and the reader may ask for more.
const MOST_SKIPPED = 1000;
const LARGEST_BATCH = 200;
// Firestore bills a count of up to this many as one read.
const MOST_COUNTED = 1000;

interface PageRequest {
  after?: NewsCursor | null;
  size?: number;
  isWanted?(item: NewsItem): boolean;
}

function newsQuery(db: Firestore, ...conditions: QueryConstraint[]) {
  return query(
    collection(db, 'newsItems'),
    ...conditions,
    orderBy('publishedAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
}

async function readMerged(
  queries: Query[],
  after: NewsCursor | null,
  size: number,
) {
  const start = after
    ? [startAfter(Timestamp.fromMillis(after.publishedAt), after.id)]
    : [];
  const answers = await Promise.all(
    queries.map(part =>
      readDocs(query(part, ...start, limit(size)), newsItemSchema),
    ),
  );
  const byId = new Map(answers.flat().map(item => [item.id, item]));
  return [...byId.values()].sort(newestFirst).slice(0, size);
}

/** Reads on, in growing batches, until the page is full of wanted items. */
async function fillPage(
  queries: Query[],
  {after = null, size = NEWS_PAGE_SIZE, isWanted = () => true}: PageRequest,
): Promise<NewsPage> {
  const page: NewsPage = {items: [], firstId: null, skipped: 0, next: after};
  do {
    const batchSize = Math.min(
      size - page.items.length + page.skipped,
      LARGEST_BATCH,
    );
    const batch = await readMerged(queries, page.next, batchSize);
    const wanted = batch.filter(isWanted);
    const last = batch[batchSize - 1];
    page.items.push(...wanted);
    page.firstId ??= batch[0]?.id ?? null;
    page.skipped += batch.length - wanted.length;
    page.next = last ? {id: last.id, publishedAt: last.publishedAt} : null;
  } while (
    page.next &&
    page.items.length < size &&
    page.skipped < MOST_SKIPPED
  );
  return page;
}

export function fetchNewsPage(
  db: Firestore,
  {types, range, brandIds}: NewsFilter,
  now: number,
  request: PageRequest = {},
): Promise<NewsPage> {
  const isByType = types.length > 0 && types.length < NEWS_TYPES.length;
  const conditions = isByType ? [where('type', 'in', types)] : [];
  if (range !== 'all') {
    const start = Timestamp.fromMillis(rangeStart(range, now));
    conditions.push(where('publishedAt', '>=', start));
  }
  if (brandIds.length === 0) {
    return fillPage([newsQuery(db, ...conditions)], request);
  }
  const queries = splitForQueries(brandIds, isByType ? types.length : 1).map(
    ids =>
      newsQuery(
        db,
        ...conditions,
        where('brandIds', 'array-contains-any', ids),
      ),
  );
  return fillPage(queries, request);
}

async function rarestOf(queries: Query[]) {
  if (queries.length < 2) {
    return queries;
  }
  const answers = await Promise.all(
    queries.map(part =>
      awaitFirestore(getCount(query(part, limit(MOST_COUNTED)))),
    ),
  );
  const counts = answers.map(answer => answer.data().count);
  const position = counts.indexOf(Math.min(...counts));
  return queries.slice(position, position + 1);
}

/** Firestore matches one term a query, so it gets the rarest and the phone checks the rest. */
export async function searchNews(
  db: Firestore,
  search: NewsSearch,
  {isWanted = () => true, ...request}: PageRequest = {},
): Promise<NewsPage> {
  const holding = (field: string, value?: string) =>
    value ? [newsQuery(db, where(field, 'array-contains', value))] : [];
  const queries = await rarestOf([
    ...search.words.flatMap(word => holding('words', word)),
    ...holding('brandIds', search.brandId),
    ...holding('referenceIds', search.referenceId),
  ]);
  return fillPage(queries, {
    ...request,
    isWanted: item => matchesSearch(item, search) && isWanted(item),
  });
}
