import {decodeHTMLStrict} from 'entities';
import {Parser} from 'htmlparser2';
import {NEWS_LIMITS} from '../../types/news';

const INLINE_TAGS =
  'a|abbr|acronym|b|big|cite|code|del|em|font|i|img|ins|kbd|mark|nobr|q|s|small|span|strike|strong|sub|sup|tt|u|var|wbr';
const BLOCK_TAGS = 'blockquote|br|div|figure|h[1-6]|hr|li|ol|p|pre|td|th|tr|ul';
const KNOWN_TAG = new RegExp(
  `</?(${INLINE_TAGS}|${BLOCK_TAGS})(?:\\s+[\\w:-]+=[^<>]*)?\\s*/?>`,
  'gi',
);
const BLOCK_TAG = new RegExp(`^(${BLOCK_TAGS})$`, 'i');
const UNSPOKEN_TAGS = ['script', 'style', 'figcaption', 'iframe', 'aside'];
const LONGEST_TITLE_MARKUP = 5000;

const LARGEST_ICON = 32;
const JUNK_PICTURES = [
  /\/(emojis?|emoticons?|smil(ie|ey)s?)\/|twemoji|joypixels|wpcom-smileys/,
  /gravatar\.com|\/(user_|letter_)?avatars?(_proxy)?\/|favicon/,
  /\/\/(pixel|stats?|analytics|track(ing)?|counter|ads?|feeds)\./,
  /feedburner\.com|feedsportal|feedblitz\.com\/|doubleclick\.net|vgwort\.de|\/~(r|ff)\//,
  /\/(_\/stat|(pixel|spacer|blank|1x1|beacon|piwik|matomo|count(er)?|track(er|ing)?)(\.\w+)?)(\?|$)/,
  /\/((display-)?ads?|adverts?|buttons?|badges?)\/|\.(svg|ico)(\?|$)/,
];

export interface Picture {
  url?: string;
  width?: number;
  height?: number;
}

/** Null for anything but an http or https address of a sane length. */
export function webAddress(link: string | undefined, base?: string) {
  const url = link?.trim() ? URL.parse(link, base) : null;
  return url &&
    /^https?:$/.test(url.protocol) &&
    url.href.length <= NEWS_LIMITS.url
    ? url.href
    : null;
}

function collapse(text: string) {
  return text
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Cs}]/gu, '')
    .trim();
}

export function shorten(text: string, most: number): string {
  return text.length <= most
    ? text
    : `${collapse(text.slice(0, most - 1)).replace(/ \S{0,20}$/, '')}…`;
}

/** For a field that holds no markup. Publishers often escape twice, so entities are decoded again. */
export function readPlainText(text: string): string {
  return collapse(decodeHTMLStrict(text));
}

/** Only real HTML tags go, and before the last decoding, so that "<WTS> Seiko" survives. */
export function readTitleMarkup(markup: string): string {
  return readPlainText(
    markup
      .slice(0, LONGEST_TITLE_MARKUP)
      .replace(/^<!\[CDATA\[(.*)\]\]>$/s, '$1')
      .replace(KNOWN_TAG, (_tag, name) => (BLOCK_TAG.test(name) ? ' ' : '')),
  );
}

/** Stops once it has enough for a summary, since feeds carry whole articles. */
export function readOpeningText(html: string): string {
  let text = '';
  let unspokenDepth = 0;
  const crossTag = (name: string, step: number) => {
    unspokenDepth += UNSPOKEN_TAGS.includes(name) ? step : 0;
    text += BLOCK_TAG.test(name) ? ' ' : '';
  };
  const parser = new Parser({
    onopentagname: name => crossTag(name, 1),
    onclosetag: name => crossTag(name, -1),
    ontext(piece) {
      text += unspokenDepth > 0 ? '' : piece.replace(/\s+/g, ' ');
      if (text.length > 2 * NEWS_LIMITS.summary) {
        parser.pause();
      }
    },
  });
  parser.end(html);
  // WordPress signs every summary this way.
  return collapse(text.slice(0, 3 * NEWS_LIMITS.summary)).replace(
    / ?The post .+ (appeared first|first appeared) on .+$/,
    '',
  );
}

export function usablePicture({url, width, height}: Picture, base?: string) {
  const address = webAddress(url?.replaceAll('&amp;', '&'), base);
  const isTiny = [width, height].some(
    side => side !== undefined && side <= LARGEST_ICON,
  );
  return address &&
    !isTiny &&
    !JUNK_PICTURES.some(junk => junk.test(address.toLowerCase()))
    ? address
    : null;
}

function sideOf(attributes: Record<string, string>, name: string) {
  const pixels =
    attributes[name]?.match(/^(\d+)(px)?$/) ??
    attributes.style?.match(`(?:^|[;\\s])${name}:\\s*(\\d+)px`);
  return pixels ? Number(pixels[1]) : undefined;
}

export function findPictureIn(html: string, base?: string): string | null {
  let found: string | null = null;
  const parser = new Parser({
    onopentag(name, attributes) {
      if (
        name !== 'img' ||
        /emoji|smil(ie|ey)|avatar|site-icon/.test(attributes.class ?? '')
      ) {
        return;
      }
      found ??= usablePicture(
        {
          url:
            attributes['data-lazy-src'] ??
            attributes['data-src'] ??
            attributes.src,
          width: sideOf(attributes, 'width'),
          height: sideOf(attributes, 'height'),
        },
        base,
      );
      if (found) {
        parser.pause();
      }
    },
  });
  const start = html.search(/<img\b/i);
  parser.end(start < 0 ? '' : html.slice(start));
  return found;
}
