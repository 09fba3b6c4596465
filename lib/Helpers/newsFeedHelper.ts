import type {
  NewsFilter,
  NewsItem,
  NewsPage,
  SourceStatus,
} from '../../types/news';
import {foldStories, rangeStart} from './newsHelper';
import {HOUR} from './timeHelper';

// Feeds have passing outages, and these are not worth a warning above the list.
const SILENCE_MS = 3 * HOUR;

export function matchesFilter(
  item: NewsItem,
  {types, range, brandIds}: NewsFilter,
  now: number,
): boolean {
  return (
    item.publishedAt >= rangeStart(range, now) &&
    (types.length === 0 || types.includes(item.type)) &&
    (brandIds.length === 0 || item.brandIds.some(id => brandIds.includes(id)))
  );
}

export function itemsOf(pages: NewsPage[]): NewsItem[] {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}

/** The cards that would come in above the list. An old item that arrives late is not one. */
export function countArrivals(latest: NewsItem[], shown: NewsItem[]) {
  const shownIds = new Set(shown.map(item => item.id));
  const arrivals = latest.filter(
    item =>
      !shownIds.has(item.id) &&
      item.publishedAt >= (shown[0]?.publishedAt ?? 0),
  );
  return {
    count: foldStories(arrivals).length,
    areAllNew: arrivals.length === latest.length,
  };
}

export function isSilent({answeredAt}: SourceStatus, now: number): boolean {
  return now - (answeredAt ?? 0) > SILENCE_MS;
}
