import {readdirSync, readFileSync} from 'node:fs';
import {i18n} from '../../locales/i18n';
import {POLICY_PAGES} from '../../scripts/policyPages';

test.each(Object.entries(POLICY_PAGES))(
  '%s says what the app says',
  (file, text) => {
    expect(readFileSync(file, 'utf8')).toBe(text);
  },
);

test('every reason for a failure has words', () => {
  const namespaces = Object.keys(i18n.getDataByLanguage('en')).join('|');
  const pattern = new RegExp(
    `(?<!PATH = |doc\\()'((?:${namespaces})/[a-zA-Z]+)'`,
    'g',
  );
  const reasons = ['components', 'functions', 'lib', 'types']
    .flatMap(folder =>
      readdirSync(folder, {recursive: true}).map(file => `${folder}/${file}`),
    )
    .filter(file => /\.tsx?$/.test(file) && !file.endsWith('linking.ts'))
    .flatMap(file =>
      [...readFileSync(file, 'utf8').matchAll(pattern)].map(match => match[1]),
    );
  expect(reasons).toContain('account/handleTaken');
  expect(
    reasons.filter(reason => !i18n.exists(reason.replace('/', ':errors.'))),
  ).toEqual([]);
});
