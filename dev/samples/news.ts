import {Timestamp} from 'firebase-admin/firestore';
import type {ServerContext} from '../../functions/context';
import {ingestNews} from '../../functions/Services/newsIngestionService';
import {writeAll} from '../../functions/Services/newsLedgerService';
import {loadNewsSources} from '../../functions/Services/newsSourcesService';
import {MINUTE} from '../../lib/Helpers/timeHelper';
import {newsItemSchema} from '../../types/news';
import {originAt} from '../addresses';
import {ports} from '../backend/environment';
import type {BackendOptions} from '../backend/options';
import {TEST_LOGINS} from '../logins';
import {readFeedFolder} from './feedFolder';
import {SAMPLE_SOURCES} from './newsStories';

async function saveSomeForCollector({db, now}: ServerContext) {
  const {docs} = await db
    .collection('newsItems')
    .select(...newsItemSchema.keyof().options)
    .orderBy('publishedAt', 'desc')
    .limit(18)
    .get();
  await writeAll(
    db,
    docs
      .filter((_, position) => position % 4 === 2)
      .map((item, position) => [
        `members/${TEST_LOGINS.collector.uid}/savedNews/${item.id}`,
        {
          ...item.data(),
          savedAt: Timestamp.fromMillis(now() - position * MINUTE),
        },
      ]),
  );
}

/** Points the sources at the feeds stand-in, and runs the real ingestion. */
export async function loadSampleNews(
  context: ServerContext,
  {feeds}: BackendOptions,
) {
  const sources = feeds ? readFeedFolder(feeds) : SAMPLE_SOURCES;
  await loadNewsSources(
    context,
    sources.map(({id, name, type}) => ({
      id,
      name,
      type,
      feedUrl: `${originAt(ports.feeds)}/feeds/${id}`,
    })),
  );
  await ingestNews.run(context);
  await saveSomeForCollector(context);
}
