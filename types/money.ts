import {z} from 'zod/v3';
import {currencySchema, instantSchema} from './fields';

/** The euro and the currencies in the European Central Bank's reference rates. */
export const CURRENCIES =
  'AUD BRL CAD CHF CNY CZK DKK EUR GBP HKD HUF IDR ILS INR ISK JPY KRW MXN MYR NOK NZD PHP PLN RON SEK SGD THB TRY USD ZAR'.split(
    ' ',
  );

export const moneySchema = z.object({
  amount: z.number(),
  currency: currencySchema,
});

export const LATEST_RATES_PATH = 'rates/latest';
export const ratesSchema = z.object({
  perUsd: z.record(z.number()),
  asOf: instantSchema,
});

/** One currency's rate for each day from `firstDay` on, with 0 where none was published. */
export const rateHistoryPath = (currency: string) => `rates/${currency}`;
export const rateHistorySchema = z.object({
  currency: currencySchema,
  firstDay: z.number(),
  perUsd: z.string().transform((packed): number[] => JSON.parse(packed)),
  asOf: instantSchema,
});

export type RateHistory = z.infer<typeof rateHistorySchema>;
export type Money = z.infer<typeof moneySchema>;
export type Rates = z.infer<typeof ratesSchema>;
export type PerUsd = Rates['perUsd'];
