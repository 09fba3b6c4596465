import {z} from 'zod/v3';
import type {FailureReason} from './failure';

/** Null leaves that end open. */
export interface Range {
  min: number | null;
  max: number | null;
}

export const OPEN_RANGE: Range = {min: null, max: null};

export const isOpen = ({min, max}: Range) => min === null && max === null;

export function boundSchema(
  least: number,
  most: number,
  reason: FailureReason,
) {
  return z
    .number({message: reason})
    .min(least, reason)
    .max(most, reason)
    .nullable()
    .default(null);
}

export function rangeSchema(
  bound: z.ZodType<number | null, z.ZodTypeDef, number | null | undefined>,
  orderReason: FailureReason,
) {
  return z
    .object({min: bound, max: bound})
    .refine(({min, max}) => min === null || max === null || min <= max, {
      message: orderReason,
      path: ['max'],
    })
    .default(OPEN_RANGE);
}

export const amountSchema = boundSchema(0, 1e12, 'market/amountFormat');
