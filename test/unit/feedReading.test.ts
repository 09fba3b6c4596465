import {escapeUTF8} from 'entities';
import fc from 'fast-check';
import {readFeedDate} from '../../functions/Helpers/feedDateHelper';
import {readFeed} from '../../functions/Helpers/feedHelper';
import {threadOf} from '../../functions/Helpers/newsIdentityHelper';
import {unmutedBy} from '../../lib/Helpers/newsHelper';
import {NEWS_LIMITS} from '../../types/news';
import {firstEntryOf, newsItem, NOW, rss} from '../support/newsFixtures';

const atom = entry =>
  `<feed xmlns="http://www.w3.org/2005/Atom"><title>T</title><entry>${entry}</entry></feed>`;
const jsonFeed = item =>
  JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title: 'T',
    items: [{id: '1', ...item}],
  });
const pictureOf = more => firstEntryOf(rss({more})).thumbnailUrl;
const described = html => `<description><![CDATA[${html}]]></description>`;

test.each([
  ['RSS', rss({title: 'Hello', date: NOW})],
  [
    'Atom',
    atom(
      '<title>Hello</title><link rel="replies" href="https://paper.example/replies"/><link href="https://paper.example/one"/><updated>2026-07-01T00:00:00Z</updated><published>2026-06-15T14:00:00+02:00</published>',
    ),
  ],
  [
    'RDF',
    '<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>T</title></channel><item><title>Hello</title><link>https://paper.example/one</link><dc:date>2026-06-15T12:00Z</dc:date></item></rdf:RDF>',
  ],
  [
    'JSON Feed',
    jsonFeed({
      title: 'Hello',
      url: 'https://paper.example/one',
      date_published: '2026-06-15T12:00:00.750Z',
    }),
  ],
])('reads %s, and refuses it when cut off', (_format, feed) => {
  expect(firstEntryOf(`\ufeff\n${feed}`)).toMatchObject({
    title: 'Hello',
    url: 'https://paper.example/one',
    publishedAt: NOW,
  });
  expect(() => firstEntryOf(feed.slice(0, -30))).toThrow('cut off');
});

test.each(['', '<html><body>Back soon</body></html>', '{"error": "no"}'])(
  'refuses %p as not a feed',
  text => expect(() => firstEntryOf(text)).toThrow('not an RSS'),
);

test('fault 7: a title that was escaped twice is decoded', () => {
  const title = 'It&amp;#39;s Bell &amp;amp; Ross &amp;hellip; R&amp;D';
  expect(firstEntryOf(rss({title})).title).toBe("It's Bell & Ross … R&D");
});

test.each([
  rss({title: '&lt;WTS&gt; &lt;b&gt;Seiko&lt;/b&gt; &amp;lt;b&amp;gt;'}),
  atom('<title>&lt;WTS&gt; Seiko &lt;b&gt;</title>'),
  jsonFeed({title: '<WTS> Seiko <b>'}),
])('fault 8: words in angle brackets stay (%#)', feed => {
  expect(firstEntryOf(feed).title).toBe('<WTS> Seiko <b>');
});

test('fault 9: accents survive, however the encoding is declared', () => {
  const feed = rss({title: 'Söhne à Genève'});
  const titles = [
    [Buffer.from(feed)],
    [Buffer.from(`<?xml version='1.0' encoding='UTF-8'?>${feed}`)],
    [
      Buffer.from(
        `<?xml version='1.0' encoding='ISO-8859-1'?>${feed}`,
        'latin1',
      ),
    ],
    [Buffer.from(feed, 'latin1'), {charset: 'iso-8859-1'}],
    [Buffer.from(`\ufeff${feed}`, 'utf16le')],
  ].map(([bytes, origin]) => readFeed(bytes, origin)[0].title);
  expect(new Set(titles)).toEqual(new Set(['Söhne à Genève']));
});

test('fault 10: emoji, avatars and pixels are never the thumbnail', () => {
  const junk = `<img src="/a.gif" width="1" height="1"><img class="wp-smiley" src="/b.png">
    <img src="/styles/smilies/grin.gif"><img src="data:image/gif;base64,AAAA">
    <img src="https://pixel.paper.example/c.gif"><img src="/d.png" style="width: 16px">`;
  const avatar =
    '<media:content medium="image" url="https://1.gravatar.com/avatar/abc"/>';
  expect(pictureOf(avatar + described(junk))).toBeNull();
  expect(pictureOf(avatar + described(`${junk}<img src="/dial.jpg">`))).toBe(
    'https://paper.example/dial.jpg',
  );
});

test.each([
  described('<img alt="a > b" src="/dial.jpg?w=6&#038;h=4">'),
  described('<img src="data:," data-src="dial.jpg?w=6&amp;h=4" width="25%">'),
  '<enclosure type="image/jpeg" url="//paper.example/dial.jpg?w=6&amp;h=4"/>',
  '<media:group><media:thumbnail url="/dial.jpg?w=6&amp;h=4"/></media:group>',
  '<enclosure type="audio/mpeg" url="/talk.mp3"/><content:encoded>&lt;img src="/dial.jpg?w=6&amp;amp;h=4"&gt;</content:encoded>',
])('fault 11: the picture is found in %s', more => {
  expect(pictureOf(more)).toBe('https://paper.example/dial.jpg?w=6&h=4');
});

test('fault 12: Shorts are marked, and muting them leaves full videos', () => {
  const [short, full] = ['shorts/', 'watch?feature=x&amp;v='].map(path =>
    firstEntryOf(rss({link: `https://www.youtube.com/${path}abcDEF_12-3`})),
  );
  expect(short).toMatchObject({videoId: 'abcDEF_12-3', isShort: true});
  expect(full).toMatchObject({videoId: 'abcDEF_12-3', isShort: false});
  const kept = [newsItem('short', short), newsItem('full', full)].filter(
    unmutedBy([{kind: 'shorts'}]),
  );
  expect(kept.map(item => item.id)).toEqual(['full']);
});

test('resolves relative links, and keeps only http and https', () => {
  const origin = {feedUrl: 'https://paper.example/blog/feed'};
  const urlOf = link => firstEntryOf(rss({link}), origin).url;
  expect(urlOf('post')).toBe('https://paper.example/blog/post');
  expect(['tel:123', 'data:text/html,x', 'ftp://a/b'].map(urlOf)).toEqual([
    null,
    null,
    null,
  ]);
});

test('a summary is plain text, and stands in for a missing title', () => {
  const more = described(
    '<style>p {}</style><p>Blued <b>hands</b></p><p>&amp; more</p>',
  );
  expect(firstEntryOf(rss({title: '', more}))).toMatchObject({
    title: 'Blued hands & more',
    summary: 'Blued hands & more',
  });
});

test('any text comes out whole-charactered and within the limits', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', size: '+2'}), text => {
      const content = escapeUTF8(`x${text}`);
      const {title, summary} = firstEntryOf(
        rss({title: content, more: described(content)}),
      );
      expect(title.length).toBeLessThanOrEqual(NEWS_LIMITS.title);
      expect(summary.length).toBeLessThanOrEqual(NEWS_LIMITS.summary);
      expect(title.isWellFormed() && summary.isWellFormed()).toBe(true);
    }),
  );
});

test.each([
  'Mon, 15 Jun 2026 08:00:00  EDT',
  'Mon, 15 Jun 26 14:00 CEST',
  '15 June 2026 17:30:00 GMT+5:30',
  'mar., 15 juin 2026 14:00:00 +0200',
  'Monday, June 15, 2026 - 12:00',
  'Jun 15th, 2026 5:00 AM PDT',
  'Mon Jun 15 12:00:00 UTC 2026',
  '2026/6/15 12:00:00',
  '2026-06-15T09:00:00-03',
])('reads the date %s', text => expect(readFeedDate(text)).toBe(NOW));

test.each([
  'soon',
  'Issue 12',
  '2026-02-30',
  '0001-01-01T00:00:00Z',
  'Mon, 01 Jan 0001 00:00:00 +0000',
  'Thu, 01 Jan 1970 00:00:00 GMT',
])('finds no date in %s', text => expect(readFeedDate(text)).toBeNull());

test('reads back any date in the two standard forms', () => {
  fc.assert(
    fc.property(fc.integer({min: 1e8, max: 2e9}), seconds => {
      const date = new Date(seconds * 1000);
      expect(readFeedDate(date.toUTCString())).toBe(date.getTime());
      expect(readFeedDate(date.toISOString())).toBe(date.getTime());
    }),
  );
});

test.each([
  'threads/16610-bezel.752/',
  'threads/a-title.752/post-9',
  'index.php?threads/a-title.752/',
  'viewtopic.php?f=2&t=752&p=9#p9',
  'showthread.php?t=752&goto=newpost',
  'showthread.php?752-a-title',
  'topic/752/a-title',
  't/a-title/752/3',
])('finds the thread number in %s', path => {
  expect(threadOf(`https://www.forum.example/${path}`)).toBe(
    'thread forum.example 752',
  );
});
