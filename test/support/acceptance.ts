import {test as base, expect} from '@playwright/test';
import {originAt, PROJECT_ID} from '../../dev/addresses';
import {ports} from '../../dev/backend/environment';
import {createLocalParts} from '../../dev/backend/localParts';
import {phoneOptions, watchUsage} from './browser';
import {runCleanUps} from './cleanUp';
import {createTestContext, newMember} from './server';

// The browser and Firestore log every failed request, and tests cut the network on purpose.
const NETWORK_NOISE =
  /Failed to load resource|net::ERR_|HTTP error has no status|\[vite\]/;

function watchConsole(page, complaints) {
  page.on('pageerror', error => complaints.push(error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) {
      complaints.push(message.text());
    }
  });
}

export const test = base.extend({
  /** Opens another phone. Any console error on any of them fails the test. */
  newPhone: async ({browser}, provide) => {
    const complaints = [];
    const contexts = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({...phoneOptions, ...options});
      contexts.push(context);
      const page = await context.newPage();
      watchUsage(page);
      watchConsole(page, complaints);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(complaints).toEqual([]);
  },
  page: async ({newPhone}, provide) => provide(await newPhone()),
  /** The server's side of the project that the preview uses. */
  server: async ({browser: _browser}, provide) => {
    await provide(
      createTestContext({
        projectId: PROJECT_ID,
        parts: createLocalParts(ports),
      }),
    );
    await runCleanUps();
  },
  member: async ({server}, provide) => provide(await newMember(server)),
});

export {expect};

export async function mailTo(email) {
  const inbox = await (await fetch(`${originAt(ports.control)}/mail`)).json();
  return inbox.filter(mail => mail.to.includes(email));
}

export const button = (page, name) =>
  page.getByRole('button', {name, exact: typeof name === 'string'});
export const field = (page, name) =>
  page.getByRole('textbox', {name, exact: true});
export const openTab = (page, name) => page.getByRole('tab', {name}).click();

/** Goes through the Sign-in screen, which must be open. */
export async function signInByPassword(page, email, password) {
  await page.getByRole('radio', {name: 'Password'}).click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
