import {Timestamp} from 'firebase-admin/firestore';
import {distinctWordsOf, newestFirst} from '../../lib/Helpers/newsHelper';
import {DAY} from '../../lib/Helpers/timeHelper';
import {
  NEWS_LIMITS,
  newsItemSchema,
  type NewsItem,
  type NewsSource,
} from '../../types/news';
import type {ServerContext} from '../context';
import type {FeedEntry} from '../Helpers/feedHelper';
import {createHeadlineTagger} from '../Helpers/headlineTagHelper';
import {
  keyEntries,
  reconcile,
  type KeyedEntry,
  type LedgerLine,
} from '../Helpers/newsIdentityHelper';
import {assignStories, STORY_WINDOW_MS} from '../Helpers/storyHelper';
import {readCatalogue} from './catalogueService';
import {
  ledgerWrite,
  readAll,
  readLedgers,
  writeAll,
  type Write,
} from './newsLedgerService';

// Outside every range but All.
const UNDATED_BACKLOG_AGE = 31 * DAY;
// Some feeds run days behind, and their reports should still find their story.
const HEADLINES_KEPT_MS = STORY_WINDOW_MS + 3 * DAY;
const MOST_HEADLINE_BYTES = 900_000;

export interface FetchedFeed {
  source: NewsSource;
  entries: FeedEntry[];
}

interface Change {
  source: NewsSource;
  entry: KeyedEntry & {id: string};
  /** The date that it gets if it is new. */
  dating: Pick<NewsItem, 'publishedAt' | 'isUndated'>;
}

type Headline = Pick<
  NewsItem,
  'id' | 'sourceId' | 'type' | 'title' | 'publishedAt' | 'brandIds' | 'storyId'
>;

const itemPath = (id: string) => `newsItems/${id}`;
const ledgerName = (source: NewsSource) => `source-${source.id}`;

export function newsItemWrite({id, ...item}: NewsItem): Write {
  return [
    itemPath(id),
    {
      ...item,
      publishedAt: Timestamp.fromMillis(item.publishedAt),
      words: distinctWordsOf(item.title),
    },
  ];
}

/** What story grouping compares new items with, in one document so that it costs one read. */
function recentHeadlines(items: Headline[], now: number): Headline[] {
  let bytes = 0;
  return [...new Map(items.map(item => [item.id, item])).values()]
    .filter(item => item.publishedAt >= now - HEADLINES_KEPT_MS)
    .sort(newestFirst)
    .map(({id, sourceId, type, title, publishedAt, brandIds, storyId}) => ({
      id,
      sourceId,
      type,
      title,
      publishedAt,
      brandIds,
      storyId,
    }))
    .filter(headline => {
      bytes += Buffer.byteLength(JSON.stringify(headline));
      return bytes < MOST_HEADLINE_BYTES;
    });
}

async function storeChanges(context: ServerContext, changes: Change[]) {
  const {db} = context;
  const [catalogue, stored, [headlines = []]] = await Promise.all([
    readCatalogue(context),
    readAll(
      db,
      changes.map(({entry}) => itemPath(entry.id)),
    ),
    readLedgers<Headline[]>(db, ['headlines']),
  ]);
  const tag = createHeadlineTagger(catalogue);
  const fresh = new Map<string, NewsItem>();
  const edited: NewsItem[] = [];

  changes.forEach(({source, entry, dating}, index) => {
    const {id, title, summary, url, thumbnailUrl, videoId, isShort} = entry;
    const tags = tag(title);
    const heading = {
      title,
      brandIds: tags.brandIds.slice(0, NEWS_LIMITS.tags),
      referenceIds: tags.referenceIds.slice(0, NEWS_LIMITS.tags),
    };
    const body = {summary, url, thumbnailUrl, videoId, isShort};
    const before = stored[index];
    if (before?.sourceId === source.id) {
      edited.push({
        ...newsItemSchema.parse({...before, id}),
        ...heading,
        // A thread keeps its opening post, where the feed now shows a reply.
        ...(source.type !== 'forum' && body),
      });
    } else if (!before && !fresh.has(id)) {
      fresh.set(id, {
        id,
        sourceId: source.id,
        sourceName: source.name,
        type: source.type,
        storyId: id,
        ...heading,
        ...body,
        ...dating,
      });
    }
  });

  const dated = [...fresh.values()].filter(item => !item.isUndated);
  const storyIds = assignStories(dated, headlines, catalogue);
  dated.forEach(item => (item.storyId = storyIds.get(item.id) ?? item.id));
  const items = [...fresh.values(), ...edited];
  await writeAll(db, [
    ledgerWrite(
      'headlines',
      recentHeadlines([...headlines, ...items], context.now()),
    ),
    ...items.map(newsItemWrite),
  ]);
  return {added: fresh.size, edited: edited.length};
}

/**
 * Stores what is new or edited. An unchanged item is neither read nor written.
 * The ledgers that it returns are the caller's to write, now that the items are safe.
 */
export async function storeFeeds(context: ServerContext, feeds: FetchedFeed[]) {
  const now = context.now();
  const known = await readLedgers<LedgerLine[]>(
    context.db,
    feeds.map(({source}) => ledgerName(source)),
  );
  const changes: Change[] = [];
  const ledgers: Write[] = [];

  feeds.forEach(({source, entries}, index) => {
    const isFirstFetch = !known[index];
    const {changed, ledger} = reconcile(
      keyEntries(entries, source.type),
      known[index] ?? [],
    );
    changed.forEach((entry, position) => {
      const isUndated = entry.publishedAt === null && isFirstFetch;
      // A millisecond apart, so that items with no date keep the feed's order.
      const seenAt = now - (isUndated ? UNDATED_BACKLOG_AGE : 0) - position;
      const publishedAt = Math.min(entry.publishedAt ?? seenAt, now);
      changes.push({source, entry, dating: {publishedAt, isUndated}});
    });
    if (ledger || isFirstFetch) {
      ledgers.push(ledgerWrite(ledgerName(source), ledger ?? []));
    }
  });

  const counts =
    changes.length > 0
      ? await storeChanges(context, changes)
      : {added: 0, edited: 0};
  return {...counts, ledgers};
}
