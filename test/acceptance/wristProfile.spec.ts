import {TEST_PASSWORD} from '../../dev/logins';
import {
  button,
  expect,
  field,
  openTab,
  signInByPassword,
} from '../support/acceptance';
import {openApp} from '../support/browser';
import {newPost, stored} from '../support/wrist';
import {cardOf, pickPhoto, postsOf, test} from '../support/wristPages';

test('acceptance check 12: deleting the account returns to the guest state, and its posts are gone', async ({
  page,
  server,
  author,
}) => {
  await newPost(server, author);
  await openApp(page, '/wrist', {member: author});
  await expect(cardOf(page, author)).toBeVisible();
  await openTab(page, 'More');
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();

  await field(page, 'Type your handle to confirm').fill('someone_else');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await field(page, 'Type your handle to confirm').fill(author.handle);
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();

  await openTab(page, 'Wrist');
  await page.getByRole('article').first().waitFor();
  await expect(cardOf(page, author)).toBeHidden();
  expect(await postsOf(server, author)).toEqual([]);
});

test('Profile shows the member’s posts, and a new handle reaches them', async ({
  page,
  server,
  author,
  member,
}) => {
  await newPost(server, author);
  await openApp(page, '/profile', {member: author});
  await button(page, /Change handle/).click();
  await field(page, 'Handle').fill(member.handle);
  await button(page, 'Save').click();
  await expect(page.getByText('That handle is taken')).toBeVisible();

  const handle = `${author.handle}_2`;
  await field(page, 'Handle').fill(handle);
  await button(page, 'Save').click();
  await button(page, 'Omega Railmaster').click();
  await expect(cardOf(page, {handle})).toBeVisible();
});

test('an avatar chosen at Profile setup is stored, and removing it removes the file', async ({
  page,
  server,
  member,
}) => {
  const email = `new.${member.email}`;
  const {uid} = await server.auth.createUser({
    email,
    emailVerified: true,
    password: TEST_PASSWORD,
  });
  await openApp(page, '/profile');
  await button(page, 'Sign in').click();
  await signInByPassword(page, email, TEST_PASSWORD);
  await button(page, 'Add a profile photo').click();
  await pickPhoto(page);
  await button(page, 'Use photo').click();
  await field(page, 'Handle').fill(`${member.handle}_4`);
  await page.getByRole('checkbox', {name: /terms/}).check();
  await button(page, 'Finish').click();
  await expect(page.getByText('No wrist checks yet')).toBeVisible();

  const url = server.media.urlFor(
    (await stored(server, `profiles/${uid}`)).avatarPath,
  );
  expect((await fetch(url)).status).toBe(200);
  await button(page, 'Change profile photo').click();
  await button(page, 'Remove photo').click();
  await expect.poll(async () => (await fetch(url)).status).toBe(404);
});
