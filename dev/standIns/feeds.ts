import {Router, type Request, type Response} from 'express';
import {hashOf} from '../../functions/Helpers/hashHelper';
import type {BackendOptions} from '../backend/options';
import {drawDialPicture} from '../samples/dialPicture';
import {readFeedFolder} from '../samples/feedFolder';
import {
  createSampleStories,
  inventStory,
  lookOf,
  SAMPLE_SOURCES,
} from '../samples/newsStories';
import {
  PLAYER_API,
  writeFeed,
  writePlayerPage,
  writeStoryPage,
} from './feedDocuments';

/** Express answers 304 by itself when the request names this ETag. */
function sendFeed(response: Response, bytes: Buffer, contentType: string) {
  response.setHeader('Content-Type', contentType);
  response.set('ETag', `"${hashOf(bytes.toString('latin1'))}"`).send(bytes);
}

function serveFolder(folder: string) {
  const files = readFeedFolder(folder);
  return Router().get('/feeds/:id', (request, response) => {
    const file = files.find(({id}) => id === request.params.id);
    return file
      ? sendFeed(response, file.read(), file.contentType)
      : response.sendStatus(404);
  });
}

function serveSamples() {
  const stories = createSampleStories(Date.now());
  const pictures = new Map<string, Promise<Buffer>>();
  const originOf = (request: Request) => `http://${request.host}`;

  return Router()
    .get('/feeds/:id', (request, response) => {
      const source = SAMPLE_SOURCES.find(({id}) => id === request.params.id);
      if (!source) {
        return response.sendStatus(404);
      }
      const own = stories.filter(story => story.source === source);
      return sendFeed(
        response,
        Buffer.from(writeFeed(source, own, originOf(request))),
        source.format === 'json'
          ? 'application/feed+json'
          : `application/${source.format}+xml`,
      );
    })
    .post('/control/publish', (_request, response) => {
      const story = inventStory(stories.length, 0, Date.now());
      stories.unshift(story);
      response.json(story.title);
    })
    .get('/pages/*path', (request, response) => {
      const story = stories.find(({path}) => path === request.path);
      return story
        ? response.send(writeStoryPage(story))
        : response.sendStatus(404);
    })
    .get('/pictures/:name', async ({params: {name}}, response) => {
      const story = stories.find(({number}) => name === `${number}.jpg`);
      const picture =
        pictures.get(name) ??
        drawDialPicture(name, 720, 405, story && lookOf(story));
      pictures.set(name, picture);
      response
        .type('jpeg')
        .set('Cache-Control', 'max-age=86400')
        .send(await picture);
    })
    .get('/player/iframe_api', (_request, response) =>
      response.type('js').send(PLAYER_API),
    )
    .get('/player/embed/:id', (request, response) => {
      const story = stories.find(({videoId}) => videoId === request.params.id);
      return story
        ? response.send(writePlayerPage(story))
        : response.sendStatus(404);
    });
}

export function createFeedsStandIn({feeds}: BackendOptions) {
  return feeds ? serveFolder(feeds) : serveSamples();
}
