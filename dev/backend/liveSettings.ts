import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {standInSettings} from './environment';

const USUAL_SETTINGS_FILE = 'functions/.env';

/** A service with no settings stays off, so that samples never mix with real data. Only mail falls back. */
export function readLiveSettings(file?: string) {
  const text =
    file || existsSync(USUAL_SETTINGS_FILE)
      ? readFileSync(file ?? USUAL_SETTINGS_FILE, 'utf8')
      : '';
  const {SMTP_URL, MAIL_FROM} = standInSettings;
  return {
    SMTP_URL,
    MAIL_FROM,
    ...Object.fromEntries(
      Object.entries(parseEnv(text)).filter(([, value]) => value),
    ),
  };
}
