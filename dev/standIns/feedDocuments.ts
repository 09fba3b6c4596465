import {escapeUTF8} from 'entities';
import {generateAtomFeed, generateJsonFeed, generateRssFeed} from 'feedsmith';
import type {SampleSource, SampleStory} from '../samples/newsStories';

const pictureOf = (story: SampleStory) => `/pictures/${story.number}.jpg`;

export function writeFeed(
  {name, type, format}: SampleSource,
  stories: SampleStory[],
  origin: string,
): string {
  const entries = stories.map(story => ({
    ...story,
    id: `sample:${story.number}`,
    url: origin + story.path,
    date: new Date(story.publishedAt),
    picture: type === 'forum' ? undefined : origin + pictureOf(story),
  }));
  if (format === 'json') {
    const items = entries.map(({id, url, title, summary, picture, date}) => ({
      id,
      url,
      title,
      content_text: summary,
      image: picture,
      date_published: date,
    }));
    return JSON.stringify(generateJsonFeed({title: name, items}));
  }
  if (format === 'atom') {
    return generateAtomFeed({
      id: origin,
      title: {value: name},
      updated: entries[0]?.date,
      entries: entries.map(entry => ({
        id: entry.id,
        title: {value: entry.title},
        links: [{href: entry.url}],
        published: entry.date,
        updated: entry.date,
        yt: {videoId: entry.videoId},
        media: {
          groups: [
            {
              thumbnails: [{url: entry.picture}],
              description: {value: entry.summary},
            },
          ],
        },
      })),
    });
  }
  return generateRssFeed({
    title: name,
    link: origin,
    description: 'A fictional source.',
    items: entries.map(({id, url, title, summary, picture, date}) => ({
      title,
      link: url,
      guid: {value: id, isPermaLink: false},
      pubDate: date,
      description: `${
        picture ? `<img src="${picture}">` : ''
      }<p>${summary}</p>`,
    })),
  });
}

const page = (title: string, style: string, body: string) =>
  `<!DOCTYPE html><html lang="en"><meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${escapeUTF8(
    title,
  )}</title><style>${style}</style><main>${body}</main></html>`;

export function writeStoryPage(story: SampleStory): string {
  return page(
    story.title,
    `body {margin: 20px; font: 17px/1.6 Georgia, serif; background: Canvas}
    header {font: 700 12px sans-serif; letter-spacing: .12em; text-transform: uppercase}
    h1 {font-size: 27px; line-height: 1.2} img {width: 100%; aspect-ratio: 16/9}`,
    `<header>${escapeUTF8(story.source.name)}</header>
    <h1>${escapeUTF8(story.title)}</h1>
    <img src="${pictureOf(story)}" alt="A drawing of an imaginary watch">
    <p>${story.summary}</p>
    <p>The first thing you notice is how the light moves across the dial. The case sits low,
    the crown winds with a fine, even resistance, and by the second morning you have stopped
    checking it against your phone.</p>
    <p>This page is a sample. Its publisher, its author and its news are all made up.</p>`,
  );
}

export function writePlayerPage(story: SampleStory): string {
  return page(
    story.title,
    `body {margin: 0} main {display: grid; place-items: end start; height: 100vh;
    background: #000 url(${pictureOf(story)}) center/cover}
    p {margin: 12px; padding: 6px 12px; border-radius: 6px; font: 14px sans-serif; color: #fff; background: #000}`,
    '<p>▶ Sample video</p>',
  );
}

/** As much of YouTube's IFrame API as the app's player page calls. */
export const PLAYER_API = `window.YT = {Player: function (id, options) { options.events.onReady({}); }};
onYouTubeIframeAPIReady();`;
