import {chromium} from '@playwright/test';
import which from 'which';
import {HOST, originAt} from '../../dev/addresses';
import {ports} from '../../dev/backend/environment';
import {cleanUpLater} from './cleanUp';
import {
  countRestCall,
  createUsage,
  FIRESTORE_REST_CALL,
  noteQuery,
} from './firestoreUsage';

export const phoneOptions = {
  baseURL: originAt(ports.preview),
  viewport: {width: 390, height: 844},
  locale: 'en-US',
};

export function launchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it, or name it in CHROMIUM_PATH.',
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--no-first-run',
      // Real feeds name outside pictures, and nothing may leave this machine.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
    ],
  };
}

/** Counts a page's Firestore reads and writes. */
export function watchUsage(page) {
  const usage = createUsage();
  // A listener sends its query as a form field.
  page.on('request', request => {
    if (request.url().includes('/Listen/channel')) {
      [...new URLSearchParams(request.postData() ?? '').values()]
        .filter(value => value.includes('structuredQuery'))
        .forEach(value =>
          noteQuery(JSON.parse(value).addTarget.query.structuredQuery),
        );
    }
  });
  page.on('response', async response => {
    const request = response.request();
    if (
      request.method() === 'POST' &&
      FIRESTORE_REST_CALL.test(request.url())
    ) {
      countRestCall(
        usage,
        JSON.parse(request.postData()),
        await response.json().catch(() => null),
      );
    }
  });
  return usage;
}

/** A phone-sized page outside Playwright's runner, for benchmarks and screenshots. */
export async function launchPhone(options = {}) {
  const browser = await chromium.launch(launchOptions());
  cleanUpLater(() => browser.close());
  const page = await (
    await browser.newContext({...phoneOptions, ...options})
  ).newPage();
  return {page, usage: watchUsage(page)};
}

/** Opens a path in the app: as a guest, or as the given member, and at one of the dev panel's positions. */
export async function openApp(
  page,
  path = '/',
  {member = undefined, position = undefined} = {},
) {
  if (position) {
    await page.addInitScript(
      name => localStorage.setItem('dialtide.position', name),
      position,
    );
  }
  if (member) {
    await page.goto('/more');
    await page.waitForFunction(() => window.dialtide);
    await page.evaluate(email => window.dialtide.signIn(email), member.email);
    await page.getByText(`@${member.handle}`).waitFor();
  }
  await page.goto(path);
}

/** Addresses and shares that the app handed to other apps. */
export const handOffsOf = page => page.evaluate(() => window.dialtide.handOffs);
