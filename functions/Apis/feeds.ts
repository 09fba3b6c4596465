import {isIP} from 'node:net';
import {SECOND} from '../../lib/Helpers/timeHelper';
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

function failureOf({status, headers}: Response) {
  const message = `The server answered ${status}.`;
  const retryAfter = headers.get('retry-after');
  if (status === 429 || (status === 503 && retryAfter)) {
    return new FeedFailure('rateLimited', message, retryAfter);
  }
  if (status === 404 || status === 410) {
    return new FeedFailure('missing', message);
  }
  return new FeedFailure(status < 500 ? 'refused' : 'unreachable', message);
}

/** A publisher must not be able to steer the server toward its own network. */
function nextAddress(location: string | null, from: string) {
  const address = webAddress(location ?? undefined, from);
  const host = address ? new URL(address).hostname.replace(/\.$/, '') : '';
  const isPublicName =
    !isIP(host) && /\.(?!(internal|local|localhost)$)[\w-]+$/.test(host);
  if (!address || !(isPublicName || host === new URL(from).hostname)) {
    throw new FeedFailure('refused', 'It redirects to no public web address.');
  }
  return address;
}

/** Counts bytes after decompression, whatever the headers claim. */
async function readBody({body}: Response) {
  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    for await (const chunk of body ?? []) {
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
  {etag, lastModified}: Validators,
  signal: AbortSignal,
): Promise<FeedAnswer | null> {
  const headers = {
    ...HEADERS,
    ...(etag && {'If-None-Match': etag}),
    ...(lastModified && {'If-Modified-Since': lastModified}),
    // Without this, fetch adds "no-cache" to a conditional request, and many servers then never answer 304.
    'Cache-Control': 'max-age=0',
  };
  let address = feedUrl;
  let isPermanent = true;
  for (let hops = 0; hops <= MOST_REDIRECTS; hops++) {
    const response = await fetch(address, {
      headers,
      signal,
      redirect: 'manual',
    });
    const header = (name: string) => response.headers.get(name) ?? undefined;
    if (response.ok) {
      return {
        entries: readFeed(await readBody(response), {
          feedUrl: address,
          charset: header('content-type')?.match(/charset=["']?([\w-]+)/i)?.[1],
        }),
        validators: {
          etag: header('etag'),
          lastModified: header('last-modified'),
        },
        movedTo: hops > 0 && isPermanent ? address : undefined,
      };
    }
    await response.body?.cancel();
    if (response.status === 304) {
      return null;
    }
    if (!REDIRECTS.includes(response.status)) {
      throw failureOf(response);
    }
    isPermanent &&= PERMANENT_REDIRECTS.includes(response.status);
    address = nextAddress(response.headers.get('location'), address);
  }
  throw new FeedFailure('unreachable', 'It redirects too many times.');
}

/** Null when the feed has not changed. Rejects only with a FeedFailure. */
export async function fetchFeed(
  feedUrl: string,
  validators: Validators = {},
): Promise<FeedAnswer | null> {
  const signal = AbortSignal.timeout(DEADLINE_SECONDS * SECOND);
  return follow(feedUrl, validators, signal).catch((error: Error) => {
    if (signal.aborted) {
      throw new FeedFailure('slow', `It took over ${DEADLINE_SECONDS} s.`);
    }
    throw error instanceof FeedFailure
      ? error
      : new FeedFailure('unreachable', String(error.cause ?? error));
  });
}
