import {Timestamp} from 'firebase-admin/firestore';
import {distinctWordsOf} from '../../lib/Helpers/newsHelper';
import {DAY} from '../../lib/Helpers/timeHelper';
import {CATALOGUE_PATH, type Catalogue} from '../../types/catalogue';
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
import {
  joinableHeadlines,
  recentHeadlines,
  type Headline,
} from '../Helpers/recentHeadlinesHelper';
import {assignStories, type Readings} from '../Helpers/storyHelper';
import {readCatalogue} from './catalogueService';
import {
  ledgerWrite,
  readAll,
  readLedgers,
  type Write,
} from './newsLedgerService';

// Far enough back to sort at the end of All.
const UNDATED_BACKLOG_AGE = 30 * 365 * DAY;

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

let warm:
  | {version?: Timestamp; catalogue: Catalogue; readings: Readings}
  | undefined;

/** Reading the catalogue and recent titles outweighs a quiet run, so an instance keeps both until the catalogue changes. */
async function currentCatalogue(context: ServerContext) {
  const {db} = context;
  const [stamp] = await db.getAll(db.doc(CATALOGUE_PATH), {fieldMask: []});
  const version = stamp?.updateTime;
  if (!version || !warm?.version?.isEqual(version)) {
    warm = {
      version,
      catalogue: await readCatalogue(context),
      readings: new Map(),
    };
  }
  return warm;
}

async function planChanges(context: ServerContext, changes: Change[]) {
  const {db} = context;
  const [{catalogue, readings}, stored, [headlines = []]] = await Promise.all([
    currentCatalogue(context),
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
  const storyIds = assignStories(
    dated,
    joinableHeadlines(headlines, dated),
    catalogue,
    readings,
  );
  dated.forEach(item => (item.storyId = storyIds.get(item.id) ?? item.id));
  const items = [...fresh.values(), ...edited];
  const writes = [
    ledgerWrite(
      'headlines',
      recentHeadlines([...headlines, ...items], context.now()),
    ),
    ...items.map(newsItemWrite),
  ];
  return {writes, added: fresh.size, edited: edited.length};
}

/** The writes for what is new or edited. An unchanged item is neither read nor written. */
export async function planWrites(context: ServerContext, feeds: FetchedFeed[]) {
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

  const plan =
    changes.length > 0
      ? await planChanges(context, changes)
      : {writes: [], added: 0, edited: 0};
  return {...plan, ledgers};
}
