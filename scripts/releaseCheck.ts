import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

export interface BuiltBundle {
  file: string;
  /** Every file that went into it, from the project's root. */
  sources: string[];
}

const SECRET_NAMES = [
  'SMTP_URL',
  'EBAY_CLIENT_SECRET',
  'ETSY_SHARED_SECRET',
  'RAKUTEN_ACCESS_KEY',
  'MODEL_KEY',
  'ANDROID_KEYSTORE_PASSWORD',
  'ANDROID_KEY_PASSWORD',
];
const DEV_MARKS = ['@dialtide.test', 'dialtide-sample', 'demo-dialtide'];

/** Gives each secret a marked value in this build, so that a bundle which takes one in gives itself away. */
export function plantSecrets(): Record<string, string> {
  const secrets = Object.fromEntries(
    SECRET_NAMES.map(name => [name, randomUUID()]),
  );
  Object.assign(process.env, secrets);
  return secrets;
}

export function checkReleaseBundle(
  {file, sources}: BuiltBundle,
  secrets: Record<string, string>,
) {
  const code = readFileSync(file, 'utf8');
  const found = [
    ...sources.filter(source => /^(dev|test)[\\/]/.test(source)),
    ...DEV_MARKS.filter(mark => code.includes(mark)),
    ...Object.entries(secrets).flatMap(([name, value]) =>
      code.includes(value) ? [name] : [],
    ),
  ];
  if (found.length > 0) {
    throw new Error(`${file} must not hold: ${found.join(', ')}`);
  }
}
