import {
  parseAtomFeed,
  parseJsonFeed,
  parseRdfFeed,
  parseRssFeed,
  type AtomFeed,
  type JsonFeed,
  type MediaNs,
  type RdfFeed,
  type RssFeed,
} from 'feedsmith';
import {FeedFailure} from './feedFailure';
import {readPlainText, readTitleMarkup, type Picture} from './feedMarkupHelper';

type Candidates = (string | undefined)[];

/** One item in any format. Each list runs from the best field to the worst. */
export interface RawEntry {
  guid?: string;
  title: string;
  /** The item's own xml:base. */
  base?: string;
  links: Candidates;
  dates: Candidates;
  pictures: Picture[];
  html: Candidates;
  plainSummary?: string;
  videoId?: string;
}

interface RawFeed {
  /** Where the feed says that it lives. */
  homes: Candidates;
  base?: string;
  entries: RawEntry[];
}

interface Attachment extends Picture {
  type?: string;
  medium?: string;
}

function isPicture({url = '', type, medium}: Attachment) {
  const kind = medium ?? type;
  return (
    /\.(jpe?g|png|webp|gif|avif)(\?|$)/i.test(url) ||
    (kind
      ? kind.startsWith('image')
      : !/\.(mp[34]|m4[av]|mov|ogg|webm|pdf|zip)(\?|$)/i.test(url))
  );
}

function mediaPictures(media: MediaNs.ItemOrFeed | undefined): Picture[] {
  return [media, ...(media?.groups ?? [])].flatMap(part => [
    ...(part?.thumbnails ?? []),
    ...(part?.contents ?? []).flatMap(content => [
      ...(isPicture(content) ? [content] : []),
      ...(content.thumbnails ?? []),
    ]),
  ]);
}

function linksOf(links: AtomFeed.Link<string>[] = [], wanted = 'alternate') {
  return links.filter(({rel = 'alternate'}) => rel === wanted);
}

function fromRssItem(
  item: RssFeed.Item<string> & RdfFeed.Item<string>,
): RawEntry {
  const guid = item.guid?.value ?? item.rdf?.about;
  return {
    guid,
    title: readTitleMarkup(item.title ?? item.dc?.titles?.[0] ?? ''),
    base: item.xml?.base,
    links: [
      item.link,
      linksOf(item.atom?.links)[0]?.href,
      guid?.match(/^(https?:)?\/.+/i)?.[0],
    ],
    dates: [
      item.pubDate,
      item.atom?.published,
      item.dcterms?.issued?.[0],
      item.dc?.dates?.[0],
      item.dcterms?.created?.[0],
      item.atom?.updated,
      item.dcterms?.modified?.[0],
    ],
    pictures: [
      ...mediaPictures(item.media),
      ...(item.enclosures ?? []).filter(isPicture),
      {url: item.itunes?.image},
    ],
    html: [item.description, item.content?.encoded],
  };
}

function fromAtomEntry(entry: AtomFeed.Entry<string>): RawEntry {
  const {value: title = '', type = 'text'} = entry.title ?? {};
  const alternates = linksOf(entry.links);
  return {
    guid: entry.id,
    title: /html/.test(type) ? readTitleMarkup(title) : readPlainText(title),
    base: entry.xml?.base,
    links: [
      alternates.find(link => /html/.test(link.type ?? 'html'))?.href,
      alternates[0]?.href,
      entry.id?.match(/^https?:.+/i)?.[0],
    ],
    dates: [entry.published, entry.updated, entry.dc?.dates?.[0]],
    pictures: [
      ...mediaPictures(entry.media),
      ...linksOf(entry.links, 'enclosure')
        .map(link => ({url: link.href, type: link.type}))
        .filter(isPicture),
      {url: entry.itunes?.image},
    ],
    html: [entry.summary?.value, entry.content?.value],
    plainSummary: entry.media?.groups?.[0]?.description?.value,
    videoId: entry.yt?.videoId,
  };
}

function fromJsonItem(item: JsonFeed.Item<string>): RawEntry {
  return {
    guid: item.id,
    title: readPlainText(item.title ?? ''),
    links: [item.url, item.external_url, item.id?.match(/^https?:.+/i)?.[0]],
    dates: [item.date_published, item.date_modified],
    pictures: [
      {url: item.image},
      {url: item.banner_image},
      ...(item.attachments ?? [])
        .map(file => ({url: file.url, type: file.mime_type}))
        .filter(isPicture),
    ],
    html: [item.content_html],
    plainSummary: item.summary ?? item.content_text,
  };
}

function parseAs(root: string | undefined, text: string): RawFeed {
  if (!root) {
    const feed = parseJsonFeed(JSON.parse(text));
    return {
      homes: [feed.feed_url, feed.home_page_url],
      entries: (feed.items ?? []).map(fromJsonItem),
    };
  }
  if (root === 'feed') {
    const {links, xml, entries = []} = parseAtomFeed(text);
    return {
      homes: [linksOf(links, 'self')[0]?.href, linksOf(links)[0]?.href],
      base: xml?.base,
      entries: entries.map(fromAtomEntry),
    };
  }
  const feed = root === 'rss' ? parseRssFeed(text) : parseRdfFeed(text);
  return {
    homes: [linksOf(feed.atom?.links, 'self')[0]?.href, feed.link],
    base: feed.xml?.base,
    entries: (feed.items ?? []).map(fromRssItem),
  };
}

/** RSS, Atom, RDF or JSON Feed. */
export function parseRawFeed(text: string): RawFeed {
  const isJson = /^\s*\{/.test(text);
  const root = isJson
    ? undefined
    : text.match(/<(?:\w+:)?(rss|feed|rdf)[\s>]/i)?.[1]?.toLowerCase();
  // The XML parser forgives a missing end, and would hand over half an item.
  const isCutOff = root
    ? !new RegExp(`</(\\w+:)?${root}\\s*>`, 'i').test(text)
    : isJson && !text.trimEnd().endsWith('}');
  if (isCutOff) {
    throw new FeedFailure('cutOff', 'The feed is cut off before its end.');
  }
  try {
    return parseAs(root, text);
  } catch {
    throw new FeedFailure(
      'notAFeed',
      'This is not an RSS, Atom, RDF or JSON feed.',
    );
  }
}
