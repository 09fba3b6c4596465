import {catalogue} from '../../data/catalogue';
import {ports} from '../../dev/backend/environment';
import {TEST_PASSWORD} from '../../dev/logins';
import {sendLikePushes} from '../../functions/Services/likePushService';
import {button, expect, signInByPassword} from '../support/acceptance';
import {openApp} from '../support/browser';
import {newMember} from '../support/server';
import {newPost, stored} from '../support/wrist';
import {cardOf, chooseInMenu, test} from '../support/wristPages';

const tokenCountOf = async ({db}, {uid}) =>
  (await db.collection('pushTokens').where('userId', '==', uid).get()).size;
const segment = (page, name) => page.getByRole('radio', {name}).click();

let postId;

test.beforeEach(async ({server, author}) => {
  postId = await newPost(server, author);
});

test('acceptance check 5: a like adds one, a second tap takes it back, and the author gets one push', async ({
  page,
  newPhone,
  server,
  author,
  member,
}) => {
  const authorsPage = await newPhone();
  const pushes = [];
  authorsPage.on('response', async response => {
    if (response.url().endsWith('/collect')) {
      pushes.push(...(await response.json().catch(() => [])));
    }
  });
  await openApp(authorsPage, '/more');
  await button(authorsPage, 'Sign in').click();
  await signInByPassword(authorsPage, author.email, TEST_PASSWORD);
  await expect.poll(() => tokenCountOf(server, author)).toBe(1);

  await openApp(page, '/wrist', {member});
  const card = cardOf(page, author);
  for (const likeCount of [1, 0, 1]) {
    await button(card, /like/).click();
    await expect(
      button(card, likeCount ? 'Unlike, 1 like' : 'Like, 0 likes'),
    ).toBeVisible();
    await expect
      .poll(() => stored(server, `posts/${postId}`))
      .toMatchObject({likeCount});
    if (pushes.length === 0) {
      await expect(
        authorsPage.getByText('A collector liked your Railmaster.'),
      ).toBeVisible();
    }
  }
  await sendLikePushes.run(server);
  await authorsPage.waitForResponse(/collect$/);
  await authorsPage.waitForResponse(/collect$/);
  expect(pushes).toHaveLength(1);

  await page.reload();
  await expect(button(card, 'Unlike, 1 like')).toBeVisible();
});

test('a guest’s like lands after sign-in, quick taps stay exact, and a refused like rolls back', async ({
  page,
  server,
  author,
  member,
}) => {
  await openApp(page, '/wrist');
  const heart = button(cardOf(page, author), /like/);
  let answers = 0;
  page.on(
    'response',
    response => (answers += Number(response.url().endsWith('/setLike'))),
  );
  await heart.click();
  await signInByPassword(page, member.email, TEST_PASSWORD);
  await expect(heart).toHaveText('1 like');

  for (let tap = 0; tap < 5; tap++) {
    await heart.click();
  }
  await expect.poll(() => answers).toBe(6);
  await expect(heart).toHaveText('0 likes');
  expect((await stored(server, `posts/${postId}`)).likeCount).toBe(0);

  await server.db.doc(`posts/${postId}`).update({status: 'hidden'});
  await heart.click();
  await expect(page.getByText('That post was deleted or hidden')).toBeVisible();
  await expect(heart).toHaveText('0 likes');
});

test('acceptance check 6: three reports take a post off others’ feeds and into the Reports queue', async ({
  page,
  newPhone,
  server,
  author,
}) => {
  const queue = await newPhone();
  await openApp(queue, '/reports', {
    member: await newMember(server, {isModerator: true}),
  });
  for (const reason of ['Spam', 'Spam', 'Not a watch']) {
    await openApp(page, '/wrist', {member: await newMember(server)});
    await chooseInMenu(page, author, 'Report');
    await button(page, reason).click();
    await expect(page.getByText('We have your report')).toBeVisible();
  }
  await expect(cardOf(page, author)).toBeHidden();
  await expect(cardOf(queue, author)).toContainText(
    /3 reports.*Spam × 2.*Not a watch × 1/,
  );

  await openApp(page, '/wrist', {member: author});
  const label = cardOf(page, author).getByText('Hidden', {exact: true});
  await expect(label).toBeVisible();

  await button(cardOf(queue, author), 'Dismiss').click();
  await expect(cardOf(queue, author)).toBeHidden();
  await page.getByRole('tab', {name: 'Wrist'}).click();
  await expect(label).toBeHidden();
  await expect(cardOf(page, author)).toBeVisible();
});

test('a moderator hides a post by hand, bans its author, and undoes both', async ({
  page,
  server,
  author,
}) => {
  await openApp(page, '/wrist', {
    member: await newMember(server, {isModerator: true}),
  });
  await chooseInMenu(page, author, /^Hide/);
  await expect(page.getByText('Post hidden')).toBeVisible();
  await expect(cardOf(page, author)).toBeHidden();

  await openApp(page, '/reports');
  await segment(page, 'Hidden');
  await button(cardOf(page, author), 'Ban author').click();
  await button(page, 'Ban and hide post').click();
  await expect(page.getByText(`Banned @${author.handle}`)).toBeVisible();
  await button(cardOf(page, author), 'Restore').click();
  await expect
    .poll(() => stored(server, `posts/${postId}`))
    .toMatchObject({status: 'visible'});
  await segment(page, 'Banned');
  await button(page, 'Lift ban').click();
  await expect
    .poll(() => stored(server, `standings/${author.uid}`))
    .toMatchObject({isBanned: false});
});

test('a blocked member’s posts stay away until they are unblocked', async ({
  page,
  author,
  member,
}) => {
  await openApp(page, '/wrist', {member});
  await chooseInMenu(page, author, /^Block/);
  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await page.getByRole('article').first().waitFor();
  await expect(cardOf(page, author)).toBeHidden();

  await openApp(page, '/settings/blocked');
  await Promise.all([
    page.waitForResponse(/:commit/),
    button(page, 'Unblock').click(),
  ]);
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await openApp(page, '/wrist');
  await expect(cardOf(page, author)).toBeVisible();
});

test('the feed scrolls to its last page, and opens from the offline copy', async ({
  page,
  server,
  author,
}) => {
  await newPost(server, author, {model: 'The oldest', createdAt: new Date(0)});
  await openApp(page, '/wrist');
  await cardOf(page, author).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('The oldest')).toBeVisible({timeout: 300});
  }).toPass();

  await page.route(
    url => url.port === String(ports.firestore),
    route => route.abort(),
  );
  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(cardOf(page, author)).toContainText('Railmaster');
});

test('Following-brand shows only the watchlist’s brands', async ({
  page,
  server,
  author,
  member,
}) => {
  const {id} = catalogue.references.find(({brandId}) => brandId === 'omega');
  await server.db.doc(`members/${member.uid}/watchlist/${id}`).set({
    referenceId: id,
    addedAt: new Date(),
    medianAtAddUsd: null,
    baselineDay: null,
    target: null,
  });
  await newPost(server, author, {brandId: 'junghans', model: 'Meister'});
  await openApp(page, '/wrist', {member});
  await expect(cardOf(page, author)).toHaveCount(2);
  await segment(page, 'Following-brand');
  await expect(cardOf(page, author)).toContainText('Railmaster');
});

test('signing out drops this device’s push token, also after a spell offline', async ({
  page,
  server,
  member,
}) => {
  await openApp(page, '/settings');
  await button(page, 'Sign in').click();
  await signInByPassword(page, member.email, TEST_PASSWORD);
  await expect.poll(() => tokenCountOf(server, member)).toBe(1);
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign out')).toBeHidden();
  await page.context().setOffline(false);
  await expect.poll(() => tokenCountOf(server, member)).toBe(0);
});
