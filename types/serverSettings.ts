import {z} from 'zod/v3';

const address = z
  .string()
  .regex(/^https?:\/\/\S+$/, 'must be an http or https address');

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
  ETSY_URL: address.default('https://openapi.etsy.com'),
  ETSY_KEYSTRING: z.string().optional(),
  ETSY_SHARED_SECRET: z.string().optional(),
  RAKUTEN_URL: address.default('https://openapi.rakuten.co.jp'),
  RAKUTEN_VERSION: z.string().default('20260701'),
  RAKUTEN_APPLICATION_ID: z.string().optional(),
  RAKUTEN_ACCESS_KEY: z.string().optional(),
  /** The marketplaces whose listings may feed price points. */
  PRICE_SOURCES: z
    .string()
    .default('')
    .transform(list => list.toLowerCase().match(/[^\s,]+/g) ?? [])
    .pipe(z.array(z.enum(['ebay', 'etsy', 'rakuten']))),
  MODEL_URL: address.optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z.string().optional(),
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;
