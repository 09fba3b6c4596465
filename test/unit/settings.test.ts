import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {parseEnv} from 'node:util';
import {standInSettings} from '../../dev/backend/environment';
import {readLiveSettings} from '../../dev/backend/liveSettings';
import {parseSettings} from '../../lib/Helpers/settingsHelper';
import {serverSettingsSchema} from '../../types/serverSettings';

test('the sample file lists every server setting, and is valid as it stands', () => {
  const sample = parseEnv(readFileSync('functions/sample.env', 'utf8'));
  expect(Object.keys(sample)).toEqual(
    expect.arrayContaining(Object.keys(serverSettingsSchema.shape)),
  );
  expect(parseSettings(serverSettingsSchema, sample).PRICE_SOURCES).toEqual([]);
});

test('a wrong setting is named, and its value is not repeated', () => {
  const parse = () =>
    parseSettings(serverSettingsSchema, {
      SMTP_URL: 'user:hunter2@mail',
      PRICE_SOURCES: 'ebay,other',
    });
  expect(parse).toThrow(/SMTP_URL .*PRICE_SOURCES /);
  expect(parse).not.toThrow('hunter2');
});

test('a live run takes the services that have settings, and no stand-in but mail', () => {
  const folder = mkdtempSync(join(tmpdir(), 'dialtide-'));
  writeFileSync(
    join(folder, 'live.env'),
    'MODEL_URL=http://127.0.0.1:9\nEBAY_CLIENT_ID=\nSMTP_URL=\n',
  );
  expect(readLiveSettings(join(folder, 'live.env'))).toEqual({
    MODEL_URL: 'http://127.0.0.1:9',
    SMTP_URL: standInSettings.SMTP_URL,
    MAIL_FROM: standInSettings.MAIL_FROM,
  });
  rmSync(folder, {recursive: true});
});
