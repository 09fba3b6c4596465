import {TEST_PASSWORD} from '../../dev/logins';
import {
  button,
  expect,
  field,
  mailTo,
  signInByPassword,
  test,
} from '../support/acceptance';
import {openApp} from '../support/browser';

async function enterCode(page, email) {
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await field(page, 'Code').fill(
    (await mailTo(email))[0].text.match(/\d{6}/)[0],
  );
  await button(page, 'Continue').click();
}

async function setUpProfile(page, handle) {
  await field(page, 'Handle').fill(handle);
  await page.getByRole('checkbox', {name: 'I accept the terms of use'}).check();
  await button(page, 'Finish').click();
}

async function signOut(page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('Make it yours')).toBeVisible();
}

function storedKeysOf(page) {
  return page.evaluate(async () => {
    const resultOf = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const db = await resultOf(window.indexedDB.open('dialtide'));
    const [name] = db.objectStoreNames;
    return (
      await resultOf(db.transaction(name).objectStore(name).getAllKeys())
    ).join();
  });
}

test.beforeEach(async ({page}) => {
  await openApp(page, '/more');
  await button(page, 'Sign in').click();
});

test('a newcomer signs in by code and picks a free handle', async ({
  page,
  member,
}) => {
  const email = `new.${member.email}`;
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('12345');
  await button(page, 'Continue').click();
  await expect(page.getByText('Enter the 6 digits')).toBeVisible();
  await enterCode(page, email);
  await setUpProfile(page, member.handle.toUpperCase());
  await expect(page.getByText('That handle is taken')).toBeVisible();
  await setUpProfile(page, `${member.handle}_2`);
  await expect(page.getByText(`@${member.handle}_2`)).toBeVisible();
});

test('a password sign-up confirms the address, and the password then works', async ({
  page,
  member,
}) => {
  const email = `new.${member.email}`;
  await page.getByRole('radio', {name: 'Password'}).click();
  await button(page, 'Create an account').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill('a long password');
  await button(page, 'Create account').click();
  await enterCode(page, email);
  await setUpProfile(page, `${member.handle}_3`);
  await signOut(page);

  await button(page, 'Sign in').click();
  await signInByPassword(page, email, 'not the password');
  await expect(page.getByText('don’t match')).toBeVisible();
  await signInByPassword(page, email, 'a long password');
  await expect(page.getByText(`@${member.handle}_3`)).toBeVisible();
});

test('a forgotten password is replaced after a code', async ({
  page,
  member,
}) => {
  await page.getByRole('radio', {name: 'Password'}).click();
  await field(page, 'E-mail').fill(member.email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send code').click();
  await enterCode(page, member.email);
  await field(page, 'New password').fill('remembered now');
  await button(page, 'Save password').click();
  await signOut(page);

  await button(page, 'Sign in').click();
  await signInByPassword(page, member.email, 'remembered now');
  await expect(page.getByText(`@${member.handle}`)).toBeVisible();
});

test('signing out removes the member’s offline copy', async ({
  page,
  member,
}) => {
  await signInByPassword(page, member.email, TEST_PASSWORD);
  await expect.poll(() => storedKeysOf(page)).toContain(member.uid);
  await signOut(page);
  await expect.poll(() => storedKeysOf(page)).not.toContain(member.uid);
});

test('offline, a setting is refused with a message and stays as it was', async ({
  page,
  member,
}) => {
  await signInByPassword(page, member.email, TEST_PASSWORD);
  await button(page, 'Settings').click();
  const alerts = page.getByRole('switch', {name: 'E-mail price alerts'});
  await alerts.waitFor();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await alerts.click();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(alerts).not.toBeChecked();
  await page.context().setOffline(false);
  await expect(page.getByText(/^Offline/)).toBeHidden();
  await alerts.click();
  await expect(alerts).toBeChecked();
});
