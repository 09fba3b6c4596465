import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {PROJECT_ID} from '../../dev/addresses';
import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/logins';
import {checkReleaseBundle} from '../../scripts/releaseCheck';

const folder = mkdtempSync(join(tmpdir(), 'dialtide-'));
afterAll(() => rmSync(folder, {recursive: true}));

function check(code, sources = ['App.tsx']) {
  const file = join(folder, 'bundle.js');
  writeFileSync(file, code);
  return () =>
    checkReleaseBundle({file, sources}, {MODEL_KEY: 'planted-value'});
}

test('a clean bundle passes', () => {
  expect(
    check('start()', ['App.tsx', 'node_modules/some/dev/file.js']),
  ).not.toThrow();
});

test('a file from dev/ fails it', () => {
  expect(check('start()', ['dev/logins.ts'])).toThrow('dev/logins.ts');
});

test.each([TEST_PASSWORD, TEST_LOGINS.moderator.email, PROJECT_ID])(
  '%s fails it',
  text => {
    expect(check(`signIn("${text}")`)).toThrow('must not hold');
  },
);

test('a secret fails it by name, without being printed', () => {
  expect(check('key = "planted-value"')).toThrow(/must not hold: MODEL_KEY$/);
});
