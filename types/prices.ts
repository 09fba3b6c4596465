import {z} from 'zod/v3';
import type {Reference} from './catalogue';
import type {MismatchReason} from './listingAttributes';
import type {Money} from './money';

/** A calendar date as days since 1970-01-01, which no time zone can shift. */
export type Day = number;

/** A day needs this many listings to get a point. */
export const LEAST_SAMPLES = 5;

export interface MedianPoint {
  day: Day;
  medianUsd: number;
}

/** An imported point has no sources, and may lack everything that is nullable. */
export interface PricePoint extends MedianPoint {
  lowUsd: number | null;
  highUsd: number | null;
  lowerQuartileUsd: number | null;
  upperQuartileUsd: number | null;
  sampleCount: number;
  sourceCounts: Record<string, number>;
}

export type LeftOutReason =
  | MismatchReason
  | 'noRate'
  | 'implausible'
  | 'outlier'
  | 'crossPost';

/** What the latest nightly search of a reference found. */
export interface PriceCheck {
  day: Day;
  outcome: 'stored' | 'tooFew' | 'sourceDown';
  kept: number;
  leftOut: Partial<Record<LeftOutReason, number>>;
}

/** All that a list needs to know of one reference. */
export interface PriceSummary {
  latest: PricePoint | null;
  /** `[day, medianUsd]`, from the point nearest 30 days back to the latest. */
  trail: [Day, number][];
  check: PriceCheck | null;
}

/** Summaries by reference id, as JSON text, a few hundred to a document. */
export const BOARDS_PATH = 'priceBoards';
export const boardSchema = z.object({summaries: z.string()});

/** A reference's points, packed, ten years to a document. */
export const decadesPath = (referenceId: string) =>
  `prices/${referenceId}/decades`;
export const decadeSchema = z.object({points: z.string()});

export interface DatedAmount {
  day: Day;
  amount: number;
}

export interface Change {
  difference: Money;
  /** Rounded to one decimal place. */
  percent: number;
  direction: 'rise' | 'fall' | 'flat';
  days: number;
}

/** A reference with its latest figures in the member's currency, or in USD where there is no rate. */
export interface Quote {
  reference: Reference;
  brandName: string;
  /** How its amounts are written. */
  locale: string;
  latest: PricePoint | null;
  median: Money | null;
  /** Over about 30 days. Null when it is unknown. */
  change: Change | null;
  trail: DatedAmount[];
  check: PriceCheck | null;
  isApproximate: boolean;
  isThin: boolean;
  isStale: boolean;
}
