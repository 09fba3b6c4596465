import {min} from 'd3-array';
import {newestFirst} from '../../lib/Helpers/newsHelper';
import {DAY} from '../../lib/Helpers/timeHelper';
import type {NewsItem} from '../../types/news';
import {STORY_WINDOW_MS} from './storyHelper';

// Some feeds run days behind, and their reports should still find their story.
const HEADLINES_KEPT_MS = STORY_WINDOW_MS + 3 * DAY;
const MOST_HEADLINE_BYTES = 900_000;

export type Headline = Pick<
  NewsItem,
  'id' | 'sourceId' | 'type' | 'title' | 'publishedAt' | 'brandIds' | 'storyId'
>;

/** What story grouping compares new items with, in one document so that it costs one read. */
export function recentHeadlines(items: Headline[], now: number): Headline[] {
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

/** The stories, each whole, that a fresh item could join: near in time, and not about other brands. */
export function joinableHeadlines(known: Headline[], fresh: Headline[]) {
  const since =
    (min(fresh, item => item.publishedAt) ?? Infinity) - STORY_WINDOW_MS;
  const brandIds = new Set(fresh.flatMap(item => item.brandIds));
  const isUnbranded = (item: Headline) => item.brandIds.length === 0;
  const fitsAnyBrand = fresh.some(isUnbranded);
  const storyIds = new Set(
    known
      .filter(
        item =>
          item.publishedAt >= since &&
          (fitsAnyBrand ||
            isUnbranded(item) ||
            item.brandIds.some(id => brandIds.has(id))),
      )
      .map(item => item.storyId),
  );
  return known.filter(item => storyIds.has(item.storyId));
}
