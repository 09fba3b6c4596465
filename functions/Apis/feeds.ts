import http, {type IncomingMessage} from 'node:http';
import https from 'node:https';
import {isIP} from 'node:net';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {withDeadline} from '../../lib/Helpers/deadlineHelper';
import {SECOND} from '../../lib/Helpers/timeHelper';
import {Failure} from '../../types/failure';
import {FeedFailure} from '../Helpers/feedFailure';
import {readFeed, type FeedEntry} from '../Helpers/feedHelper';
import {webAddress} from '../Helpers/feedMarkupHelper';

const DEADLINE_SECONDS = 10;
const MOST_MEGABYTES = 5;
const MOST_REDIRECTS = 5;
const PERMANENT_REDIRECTS = [301, 308];
const REDIRECTS = [...PERMANENT_REDIRECTS, 302, 303, 307];
const HEADERS = {
  'User-Agent': 'Dialtide/1.0 (watch news feed reader)',
  'Accept-Encoding': 'gzip',
  Accept:
    'application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8',
};

export interface Validators {
  etag?: string;
  lastModified?: string;
}

interface FeedAnswer {
  entries: FeedEntry[];
  validators: Validators;
  /** Set when every redirect on the way was permanent. */
  movedTo?: string;
}

function failureOf({statusCode: status = 0, headers}: IncomingMessage) {
  const message = `The server answered ${status}.`;
  const retryAfter = headers['retry-after'];
  if (status === 429 || (status === 503 && retryAfter)) {
    return new FeedFailure('rateLimited', message, retryAfter);
  }
  if (status === 404 || status === 410) {
    return new FeedFailure('missing', message);
  }
  return new FeedFailure(status < 500 ? 'refused' : 'unreachable', message);
}

/** A publisher must not be able to steer the server toward its own network. */
function nextAddress(location: string | undefined, from: string) {
  const address = webAddress(location, from);
  const host = address ? new URL(address).hostname.replace(/\.$/, '') : '';
  const isPublicName =
    !isIP(host) && /\.(?!(internal|local|localhost)$)[\w-]+$/.test(host);
  if (!address || !(isPublicName || host === new URL(from).hostname)) {
    throw new FeedFailure('refused', 'It redirects to no public web address.');
  }
  return address;
}

/** Counts bytes after decompression, whatever the headers claim. */
async function readBody(response: IncomingMessage) {
  // The pipeline's errors surface in the loop below.
  const body: AsyncIterable<Buffer> = /gzip/i.test(
    response.headers['content-encoding'] ?? '',
  )
    ? pipeline(response, createGunzip(), () => {})
    : response;
  const chunks: Buffer[] = [];
  let size = 0;
  try {
    for await (const chunk of body) {
      size += chunk.length;
      if (size >= MOST_MEGABYTES * 1e6) {
        throw new FeedFailure('tooLarge', `It is over ${MOST_MEGABYTES} MB.`);
      }
      chunks.push(chunk);
    }
  } catch (error) {
    throw error instanceof FeedFailure
      ? error
      : new FeedFailure('cutOff', 'The connection broke during the answer.');
  }
  return Buffer.concat(chunks);
}

async function follow(
  feedUrl: string,
  get: (address: string) => Promise<IncomingMessage>,
): Promise<FeedAnswer | null> {
  let address = feedUrl;
  let isPermanent = true;
  for (let hops = 0; hops <= MOST_REDIRECTS; hops++) {
    const response = await get(address);
    const {statusCode: status = 0, headers} = response;
    if (status < 300) {
      return {
        entries: readFeed(await readBody(response), {
          feedUrl: address,
          charset: headers['content-type']?.match(
            /charset=["']?([\w-]+)/i,
          )?.[1],
        }),
        validators: {
          etag: headers.etag,
          lastModified: headers['last-modified'],
        },
        movedTo: hops > 0 && isPermanent ? address : undefined,
      };
    }
    if (status === 304) {
      response.resume();
      return null;
    }
    response.destroy();
    if (!REDIRECTS.includes(status)) {
      throw failureOf(response);
    }
    isPermanent &&= PERMANENT_REDIRECTS.includes(status);
    address = nextAddress(headers.location, address);
  }
  throw new FeedFailure('unreachable', 'It redirects too many times.');
}

/**
 * Null when the feed has not changed. Rejects only with a FeedFailure.
 * Most answers are an empty 304, which costs far less through node:http than through fetch.
 */
export async function fetchFeed(
  feedUrl: string,
  {etag, lastModified}: Validators = {},
): Promise<FeedAnswer | null> {
  const headers = {
    ...HEADERS,
    ...(etag && {'If-None-Match': etag}),
    ...(lastModified && {'If-Modified-Since': lastModified}),
  };
  let request: http.ClientRequest | undefined;
  const get = (address: string) =>
    new Promise<IncomingMessage>((resolve, reject) => {
      const client = address.startsWith('https:') ? https : http;
      request = client.get(address, {headers}, resolve).on('error', reject);
    });
  try {
    return await withDeadline(follow(feedUrl, get), DEADLINE_SECONDS * SECOND);
  } catch (error) {
    request?.destroy();
    if (error instanceof Failure) {
      throw new FeedFailure('slow', `It took over ${DEADLINE_SECONDS} s.`);
    }
    throw error instanceof FeedFailure
      ? error
      : new FeedFailure('unreachable', String(error));
  }
}
