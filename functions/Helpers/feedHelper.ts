import {decodeBuffer} from 'encoding-sniffer';
import {NEWS_LIMITS} from '../../types/news';
import {readFeedDate} from './feedDateHelper';
import {parseRawFeed, type RawEntry} from './feedFormatHelper';
import {
  findPictureIn,
  readOpeningText,
  readPlainText,
  shorten,
  usablePicture,
  webAddress,
} from './feedMarkupHelper';

const STAND_IN_TITLE_LENGTH = 100;
const VIDEO_LINK =
  /^https?:\/\/(?:(?:www\.|m\.)?youtube\.com\/(?:watch\?(?:.*&)?v=|shorts\/|live\/|embed\/)|youtu\.be\/)([\w-]{11})(?![\w-])/;

export interface FeedEntry {
  guid: string | null;
  title: string | null;
  summary: string | null;
  url: string | null;
  publishedAt: number | null;
  thumbnailUrl: string | null;
  videoId: string | null;
  isShort: boolean;
}

export interface FeedOrigin {
  /** Where the bytes came from, for relative links. */
  feedUrl?: string;
  /** From the Content-Type header. */
  charset?: string;
}

function firstOf<T, Found>(candidates: T[], read: (value: T) => Found | null) {
  return candidates.reduce<Found | null>(
    (found, candidate) => found || read(candidate) || null,
    null,
  );
}

function readEntry(raw: RawEntry, feedBase?: string): FeedEntry {
  const base = webAddress(raw.base, feedBase) ?? feedBase;
  const url = firstOf(raw.links, link => webAddress(link, base));
  const opening =
    readPlainText(raw.plainSummary ?? '') ||
    firstOf(raw.html, (html = '') => readOpeningText(html));
  const videoId =
    raw.videoId?.match(/^[\w-]{11}$/)?.[0] ??
    url?.match(VIDEO_LINK)?.[1] ??
    null;
  return {
    guid: raw.guid ?? null,
    title:
      shorten(raw.title, NEWS_LIMITS.title) ||
      (opening && shorten(opening, STAND_IN_TITLE_LENGTH)),
    summary: opening && shorten(opening, NEWS_LIMITS.summary),
    url,
    publishedAt: firstOf(raw.dates, readFeedDate),
    thumbnailUrl:
      firstOf(raw.pictures, picture => usablePicture(picture, url ?? base)) ??
      firstOf(raw.html, (html = '') => findPictureIn(html, url ?? base)),
    videoId,
    isShort: Boolean(videoId && url?.includes('/shorts/')),
  };
}

/** Every item as it stands in the feed, in order. Throws a FeedFailure. */
export function readFeed(
  bytes: Buffer,
  {feedUrl, charset}: FeedOrigin = {},
): FeedEntry[] {
  const feed = parseRawFeed(
    decodeBuffer(bytes, {
      transportLayerEncodingLabel: charset,
      defaultEncoding: 'utf-8',
    }),
  );
  const origin = webAddress(feedUrl) ?? undefined;
  const home = firstOf(feed.homes, link => webAddress(link, origin)) ?? origin;
  const base = webAddress(feed.base, home) ?? home;
  return feed.entries.map(entry => readEntry(entry, base));
}
