import {readFeed} from '../../functions/Helpers/feedHelper';

export const NOW = Date.UTC(2026, 5, 15, 12);

export const newsItem = (id, fields = {}) => ({
  id,
  sourceId: 'paper',
  sourceName: 'Test Paper',
  type: 'article',
  title: `Headline ${id}`,
  summary: null,
  url: `https://paper.example/${id}`,
  thumbnailUrl: null,
  videoId: null,
  isShort: false,
  publishedAt: NOW,
  isUndated: false,
  brandIds: [],
  referenceIds: [],
  storyId: id,
  ...fields,
});

/** Items named prefix0, prefix1 and so on, each a second older than the last. */
export const newsItems = (prefix, count, {publishedAt = NOW, ...fields} = {}) =>
  Array.from({length: count}, (_, index) =>
    newsItem(prefix + index, {
      ...fields,
      publishedAt: publishedAt - index * 1000,
    }),
  );

const tag = (name, content) => (content ? `<${name}>${content}</${name}>` : '');

/** Values go in as they are, so a test writes its own escapes. */
export function rss(...items) {
  const entries = items.map(
    ({
      title = 'A headline',
      link = 'https://paper.example/one',
      guid,
      date,
      more = '',
    }) =>
      tag(
        'item',
        tag('title', title) +
          tag('link', link) +
          tag('guid', guid) +
          tag('pubDate', date && new Date(date).toUTCString()) +
          more,
      ),
  );
  return `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/" xmlns:content="http://purl.org/rss/1.0/modules/content/"><channel><title>Test Paper</title>${entries.join(
    '',
  )}</channel></rss>`;
}

export const firstEntryOf = (feed, origin = undefined) =>
  readFeed(Buffer.from(feed), origin)[0];
