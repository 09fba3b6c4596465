import {serve} from '../../dev/standIns/serve';
import {catalogue} from '../../data/catalogue';
import {ingestNews} from '../../functions/Services/newsIngestionService';
import {newsItemWrite} from '../../functions/Services/newsItemsService';
import {writeAll} from '../../functions/Services/newsLedgerService';
import {loadNewsSources} from '../../functions/Services/newsSourcesService';
import {MINUTE} from '../../lib/Helpers/timeHelper';
import {CATALOGUE_PATH} from '../../types/catalogue';
import {
  newsItemSchema,
  SOURCES_STATUS_PATH,
  sourcesStatusSchema,
} from '../../types/news';
import {cleanUpLater} from './cleanUp';
import {NOW} from './newsFixtures';
import {createTestContext} from './server';

export const storeItems = ({db}, items) =>
  writeAll(db, items.map(newsItemWrite));

/** A loopback publisher. Each path of `answers` holds a body, or a handler. */
export async function startPublisher(answers) {
  const requests = [];
  const server = await serve((request, response) => {
    const name = request.path.slice(1);
    const answer = answers[name];
    requests.push({name, headers: request.headers});
    if (typeof answer === 'function') {
      answer(response, request);
    } else {
      response.end(answer);
    }
  });
  cleanUpLater(server.close);
  const source = (id, type = 'article') => ({
    id,
    name: id,
    type,
    feedUrl: `${server.origin}/${id}`,
  });
  return {answers, requests, source};
}

/** An empty project with one source for each of `answers`, and the real ingestion. */
export async function createNewsroom(answers, type = undefined) {
  const context = createTestContext();
  const publisher = await startPublisher(answers);
  const sources = Object.keys(answers).map(id => publisher.source(id, type));
  await Promise.all([
    context.db.doc(CATALOGUE_PATH).set(catalogue),
    loadNewsSources(context, sources),
  ]);
  return {
    ...publisher,
    context,
    sources,
    /** The first run is at NOW. */
    run(later = 15 * MINUTE) {
      context.clock.now = context.clock.now ? context.clock.now + later : NOW;
      return ingestNews.run(context);
    },
    async items() {
      const {docs} = await context.db
        .collection('newsItems')
        .orderBy('publishedAt', 'desc')
        .get();
      return docs.map(doc => newsItemSchema.parse({id: doc.id, ...doc.data()}));
    },
    async statuses() {
      const stored = await context.db.doc(SOURCES_STATUS_PATH).get();
      const statuses = sourcesStatusSchema.parse(stored.data()).sources;
      return Object.fromEntries(statuses.map(status => [status.id, status]));
    },
  };
}
