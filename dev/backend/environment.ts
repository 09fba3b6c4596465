import {HOST, originAt, portsAt, PROJECT_ID} from '../addresses';

export const portOffset = Number(process.env.DIALTIDE_PORT_OFFSET ?? 0);
export const ports = portsAt(portOffset);

/** Each copy keeps its files apart, so that two can run from one checkout. */
export const runFolder = `.dev/${portOffset}`;

/** Points Google's server libraries at the emulators, and keeps them off the cloud metadata address. */
export const emulatorEnvironment = {
  GOOGLE_CLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

/** Server settings that lead the real adapters to the stand-ins, which accept only these keys. */
export const standInSettings = {
  SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
  MAIL_FROM: 'Dialtide <hello@dialtide.test>',
  RATES_URL: `${originAt(ports.rates)}/eurofxref-hist-90d.xml`,
  EBAY_URL: `${originAt(ports.marketplaces)}/ebay`,
  EBAY_CLIENT_ID: 'sample-ebay-id',
  EBAY_CLIENT_SECRET: 'sample-ebay-secret',
  ETSY_URL: `${originAt(ports.marketplaces)}/etsy`,
  ETSY_KEYSTRING: 'sample-etsy-key',
  ETSY_SHARED_SECRET: 'sample-etsy-secret',
  RAKUTEN_URL: `${originAt(ports.marketplaces)}/rakuten`,
  RAKUTEN_APPLICATION_ID: 'sample-rakuten-id',
  RAKUTEN_ACCESS_KEY: 'sample-rakuten-key',
  PRICE_SOURCES: 'ebay,etsy,rakuten',
  EBAY_CALLS_PER_SECOND: '20',
  ETSY_CALLS_PER_SECOND: '20',
  RAKUTEN_CALLS_PER_SECOND: '20',
  MODEL_URL: originAt(ports.model),
  MODEL_NAME: 'sample-model',
  MODEL_KEY: 'sample-model-key',
};
