import {gzipSync} from 'node:zlib';
import {loadNewsSources} from '../../functions/Services/newsSourcesService';
import {DAY, HOUR, MINUTE} from '../../lib/Helpers/timeHelper';
import {NOW, rss} from '../support/newsFixtures';
import {createNewsroom, startPublisher} from '../support/newsroom';

const ONE = rss({});
const TWO = rss({link: 'https://paper.example/two'}, {});

const frozen = feed => (response, request) =>
  request.get('If-None-Match')
    ? response.status(304).end()
    : response.set('ETag', '"same"').end(feed);
const gzipped = feed => response =>
  response.set('Content-Encoding', 'gzip').end(gzipSync(feed));
const redirect = (status, to) => response => response.redirect(status, to);

test('fault 14: 304 is a success, and is not believed for more than a day', async () => {
  const room = await createNewsroom({paper: frozen(ONE)});
  await room.run();
  room.answers.paper = frozen(TWO);
  expect(await room.run(HOUR)).toMatchObject({added: 0, failures: []});
  expect((await room.statuses()).paper.answeredAt).toBe(NOW + HOUR);
  expect(await room.run(DAY)).toMatchObject({added: 1});
});

test('fault 14: a 200 is read though its ETag is unchanged', async () => {
  const room = await createNewsroom({paper: frozen(ONE)});
  await room.run();
  room.answers.paper = response => response.set('ETag', '"same"').end(TWO);
  expect(await room.run()).toMatchObject({added: 1});
});

test('fault 14: validators are not kept when the items were not', async () => {
  const room = await createNewsroom({paper: frozen(ONE)});
  jest.spyOn(room.context.db, 'batch').mockImplementationOnce(() => {
    throw new Error('Firestore is down.');
  });
  await expect(room.run()).rejects.toThrow('Firestore is down.');
  expect(await room.run()).toMatchObject({added: 1});
});

test.each([
  ['seconds', '3600'],
  ['a date', new Date(NOW + 75 * MINUTE).toUTCString()],
  ['no Retry-After', ''],
])('fault 15: a 429 with %s pauses that host alone', async (_, retryAfter) => {
  const room = await createNewsroom({paper: ONE, sibling: rss()});
  const elsewhere = await startPublisher({other: rss()});
  await loadNewsSources(room.context, [
    ...room.sources,
    elsewhere.source('other'),
  ]);
  await room.run();
  room.answers.paper = response =>
    response.status(429).set('Retry-After', retryAfter).end();
  await room.run();
  await room.run(retryAfter ? 59 * MINUTE : 15 * MINUTE);
  expect(room.requests).toHaveLength(4);
  expect(elsewhere.requests).toHaveLength(3);
  expect(await room.items()).toHaveLength(1);
  expect((await room.statuses()).paper.problem).toBe('rateLimited');

  room.answers.paper = TWO;
  expect(await room.run()).toMatchObject({added: 1, failures: []});
});

test.each([
  ['permanent', 308, ONE, 'new'],
  ['partly temporary', 302, ONE, 'paper'],
  ['permanent, to a page that is no feed', 308, '<html>Soon</html>', 'paper'],
])('fault 16: redirects that are %s', async (_, secondHop, body, askedNext) => {
  const room = await createNewsroom({paper: ONE});
  await room.run();
  Object.assign(room.answers, {
    paper: redirect(301, '/hop'),
    hop: redirect(secondHop, '/new'),
    new: body,
  });
  await room.run();
  room.requests.length = 0;
  await room.run();
  expect(room.requests[0].name).toBe(askedNext);
  expect(await room.items()).toHaveLength(1);
});

test('each broken feed fails alone, with its reason and its last answer', async () => {
  const broken = {
    slow: response => response.write('<rss>'),
    tooLarge: gzipped(ONE.padEnd(6e6)),
    cutOff: response =>
      response.write(ONE.slice(0, 60), () => response.destroy()),
    notAFeed: '<html>Checking your browser</html>',
    missing: response => response.status(404).end(TWO),
    refused: response => response.sendStatus(403),
    unreachable: redirect(302, '/unreachable'),
  };
  const problems = Object.keys(broken);
  const room = await createNewsroom(
    Object.fromEntries([...problems, 'paper'].map(id => [id, rss()])),
  );
  await room.run();
  Object.assign(room.answers, broken, {paper: gzipped(ONE)});
  expect(await room.run()).toMatchObject({added: 1});
  const statuses = await room.statuses();
  expect(statuses.paper.problem).toBeNull();
  expect(problems.map(id => statuses[id])).toMatchObject(
    problems.map(problem => ({problem, answeredAt: NOW})),
  );
});

test('a redirect to a name that is not public is not followed', async () => {
  const room = await createNewsroom({
    paper: (response, {socket}) =>
      response.redirect(`http://localhost:${socket.localPort}/inner`),
  });
  room.answers.inner = ONE;
  await room.run();
  expect(room.requests.map(request => request.name)).toEqual(['paper']);
  expect((await room.statuses()).paper.problem).toBe('refused');
});
