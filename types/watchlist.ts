import {z} from 'zod/v3';
import {idSchema, instantSchema} from './fields';
import {moneySchema} from './money';

export const WATCHLIST_ORDERS = [
  'added',
  'sinceAdded',
  'month',
  'price',
  'name',
] as const;
export const TARGET_DIRECTIONS = ['below', 'above'] as const;
export const MOST_TARGET_AMOUNT = 1e12;

export const targetSchema = moneySchema.extend({
  direction: z.enum(TARGET_DIRECTIONS),
  /** The day of the latest point when it was set, or 0. Only later points raise an alert. */
  afterDay: z.number(),
});

/** members/{uid}/watchlist/{referenceId} */
export const watchlistItemSchema = z.object({
  referenceId: idSchema,
  addedAt: instantSchema,
  /** Both null for a watch that had no price yet. */
  medianAtAddUsd: z.number().nullable(),
  baselineDay: z.number().nullable(),
  target: targetSchema.nullable(),
});

/** members/{uid}/alerts/{id}: written by the server. */
export const priceAlertSchema = z.object({
  id: z.string(),
  referenceId: idSchema,
  watchName: z.string(),
  day: z.number(),
  median: moneySchema,
  target: targetSchema,
  createdAt: instantSchema,
});

/** members/{uid}/alertMarks/seen: the time of the newest alert that the member has seen. */
export const alertMarkSchema = z.object({seenUntil: instantSchema});

export type WatchlistOrder = (typeof WATCHLIST_ORDERS)[number];
export type Target = z.infer<typeof targetSchema>;
export type WatchlistItem = z.infer<typeof watchlistItemSchema>;
export type PriceAlert = z.infer<typeof priceAlertSchema>;
