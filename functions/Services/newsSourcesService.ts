import type {z} from 'zod/v3';
import bundledSources from '../../data/newsSources.json';
import {newsSourceSchema, type NewsSource} from '../../types/news';
import type {ServerContext} from '../context';

const sourcesSchema = newsSourceSchema.array();

export async function readActiveSources({
  db,
}: ServerContext): Promise<NewsSource[]> {
  const {docs} = await db
    .collection('newsSources')
    .where('active', '==', true)
    .get();
  return sourcesSchema.parse(docs.map(doc => ({...doc.data(), id: doc.id})));
}

/** A stored source that is no longer listed is switched off, and its items stay. */
export async function loadNewsSources(
  context: ServerContext,
  listed?: z.input<typeof sourcesSchema>,
): Promise<number> {
  const sources = sourcesSchema.parse(listed ?? bundledSources);
  const ids = new Set(sources.map(source => source.id));
  const dropped = (await readActiveSources(context))
    .filter(source => !ids.has(source.id))
    .map(source => ({...source, active: false}));
  const batch = context.db.batch();
  for (const {id, ...source} of [...sources, ...dropped]) {
    batch.set(context.db.doc(`newsSources/${id}`), source);
  }
  await batch.commit();
  return sources.length;
}
