import {rollup} from 'd3-array';
import type {NewsType} from '../../types/news';
import type {FeedEntry} from './feedHelper';
import {webAddress} from './feedMarkupHelper';
import {hashOf} from './hashHelper';

const MOST_ENTRIES = 300;

const THREAD_NUMBERS = [
  // XenForo, whose slug may itself start with a number
  /[/?]threads\/(?:[^/]*\.)?(\d+)(?:[/?&]|$)/,
  // phpBB, vBulletin 3, MyBB and SMF
  /\.php\?(?:.*[&;])?(?:t|tid|topic)=(\d+)/,
  // vBulletin 4, Invision and NodeBB
  /(?:showthread\.php[/?]|\/threads\/|\/topic\/)(\d+)/,
  // Discourse
  /\/t\/[^/]+\/(\d+)/,
];

export interface KeyedEntry extends FeedEntry {
  title: string;
  url: string;
  /** The item is known if any of these is. The first becomes a new item's id. */
  keys: [string, ...string[]];
  /** Changes only when the stored item should. */
  fingerprint: string;
}

const shortHashOf = (...parts: unknown[]) =>
  hashOf(...parts.map(String)).slice(0, 20);

const siteOf = (url: URL) => url.host.replace(/^www\./, '');

/** For comparing only: the stored link stays as it was published. */
function normaliseLink(link: string): string {
  const url = new URL(link);
  const query = [...url.searchParams]
    .filter(([name]) => !/^utm_/i.test(name))
    .map(pair => pair.join('='))
    .join('&');
  const anchor = url.hash.includes('utm_') ? '' : url.hash;
  return `${siteOf(url)}${url.pathname.replace(/\/$/, '')}?${query}${anchor}`;
}

export function threadOf(link: string): string | undefined {
  const url = new URL(link);
  const number = THREAD_NUMBERS.map(
    pattern => (url.pathname + url.search).match(pattern)?.[1],
  ).find(Boolean);
  return number && `thread ${siteOf(url)} ${number}`;
}

/** Keys that only mean something inside one source. */
function localKeysOf({guid, url, publishedAt}: FeedEntry & {url: string}) {
  const {pathname, search} = new URL(url);
  // A number in a link may be a watch's reference, so it counts only together with the date.
  const number = (pathname + search).match(
    /(?<![\w%])(?!20\d\d\b)\d{3,}(?!\w)/,
  )?.[0];
  return [
    guid && `guid ${webAddress(guid) ? normaliseLink(guid) : guid}`,
    number && publishedAt && `number ${number} ${publishedAt}`,
  ].filter(key => typeof key === 'string');
}

/** The storable items of one answer, each once, with the keys that recognise it later. */
export function keyEntries(entries: FeedEntry[], type: NewsType): KeyedEntry[] {
  const isForum = type === 'forum';
  const byPlace = new Map<string, Omit<KeyedEntry, 'keys' | 'fingerprint'>>();
  for (const {title, url, ...entry} of entries) {
    if (!title || !url) {
      continue;
    }
    const place =
      entry.videoId ?? ((isForum && threadOf(url)) || normaliseLink(url));
    const twin = byPlace.get(place);
    // Of a thread's posts, the earliest is nearest to its start.
    if (!twin || (entry.publishedAt ?? Infinity) < (twin.publishedAt ?? 0)) {
      byPlace.set(place, {
        ...entry,
        url,
        title: isForum ? title.replace(/(^|• )Re: /, '$1') : title,
      });
    }
  }

  const kept = [...byPlace]
    .sort(([, a], [, b]) => (b.publishedAt ?? 0) - (a.publishedAt ?? 0))
    .slice(0, MOST_ENTRIES)
    .map(([place, entry]) => ({place, entry, local: localKeysOf(entry)}));
  // A key that different items share in one answer identifies none of them.
  const titlesPerKey = rollup(
    kept.flatMap(({local, entry}) => local.map(key => ({key, entry}))),
    uses => new Set(uses.map(({entry}) => entry.title)).size,
    use => use.key,
  );
  return kept.map(({place, entry, local}) => ({
    ...entry,
    keys: [
      shortHashOf(place),
      ...local
        .filter(key => titlesPerKey.get(key) === 1)
        .map(key => shortHashOf(key)),
    ],
    // A thread's text follows its latest reply, which is no reason to write.
    fingerprint: isForum
      ? shortHashOf(entry.title)
      : shortHashOf(
          entry.title,
          entry.summary,
          entry.thumbnailUrl,
          new URL(entry.url).pathname,
        ),
  }));
}

export interface LedgerLine {
  id: string;
  fingerprint: string;
  keys: string[];
}

const LEDGER_LINES = 2 * MOST_ENTRIES;
const KEYS_PER_LINE = 8;

/** Sorts an answer against what a source has given before, without reading any stored item. */
export function reconcile(entries: KeyedEntry[], ledger: LedgerLine[]) {
  const lineByKey = new Map(
    ledger.flatMap(line => line.keys.map(key => [key, line] as const)),
  );
  const current = new Map<string, LedgerLine>();
  const changed: (KeyedEntry & {id: string})[] = [];
  let hasNewKeys = false;
  for (const entry of entries) {
    const known = entry.keys.map(key => lineByKey.get(key)).find(Boolean);
    const id = known?.id ?? entry.keys[0];
    if (current.has(id)) {
      continue;
    }
    const keys = [...new Set([...entry.keys, ...(known?.keys ?? [])])];
    const line = {
      id,
      fingerprint: entry.fingerprint,
      keys: keys.slice(0, KEYS_PER_LINE),
    };
    hasNewKeys ||= keys.length !== known?.keys.length;
    current.set(id, line);
    entry.keys.forEach(key => lineByKey.set(key, line));
    if (known?.fingerprint !== entry.fingerprint) {
      changed.push({...entry, id});
    }
  }
  const lines = [
    ...current.values(),
    ...ledger.filter(line => !current.has(line.id)),
  ];
  return {
    changed,
    /** Null when the stored one is still right. */
    ledger:
      hasNewKeys || changed.length > 0 ? lines.slice(0, LEDGER_LINES) : null,
  };
}
