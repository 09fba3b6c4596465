import {z} from 'zod/v3';
import {MARKET_SOURCES} from './listing';

const address = z
  .string()
  .regex(/^https?:\/\/\S+$/, 'must be an http or https address');

const calls = z.coerce.number().int().positive();

export const serverSettingsSchema = z.object({
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .optional(),
  MAIL_FROM: z.string().optional(),
  RATES_URL: address.optional(),
  EBAY_URL: address.default('https://api.ebay.com'),
  EBAY_CLIENT_ID: z.string().optional(),
  EBAY_CLIENT_SECRET: z.string().optional(),
  EBAY_CALLS_PER_SECOND: calls.default(10),
  EBAY_CALLS_PER_DAY: calls.default(5000),
  ETSY_URL: address.default('https://openapi.etsy.com'),
  ETSY_KEYSTRING: z.string().optional(),
  ETSY_SHARED_SECRET: z.string().optional(),
  ETSY_CALLS_PER_SECOND: calls.default(5),
  ETSY_CALLS_PER_DAY: calls.default(5000),
  RAKUTEN_URL: address.default('https://openapi.rakuten.co.jp'),
  RAKUTEN_VERSION: z.string().default('20260701'),
  RAKUTEN_APPLICATION_ID: z.string().optional(),
  RAKUTEN_ACCESS_KEY: z.string().optional(),
  RAKUTEN_CALLS_PER_SECOND: calls.default(1),
  RAKUTEN_CALLS_PER_DAY: calls.default(86400),
  /** The part of each marketplace's daily calls that searches leave for the nightly prices. */
  NIGHTLY_RESERVE_CALLS: z.coerce.number().int().nonnegative().default(1200),
  /** The marketplaces whose listings may feed price points. */
  PRICE_SOURCES: z
    .string()
    .default('')
    .transform(list => list.toLowerCase().match(/[^\s,]+/g) ?? [])
    .pipe(z.array(z.enum(MARKET_SOURCES))),
  MODEL_URL: address.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z.string().optional(),
  MODEL_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(60).default(50),
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;
