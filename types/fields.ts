import {z} from 'zod/v3';

/** A Firestore timestamp, read as epoch milliseconds so that it survives JSON. */
export const instantSchema = z
  .custom<{toMillis(): number}>(value => typeof value?.toMillis === 'function')
  .transform(timestamp => Math.floor(timestamp.toMillis()));

/** Safe as one segment of a document path. */
export const idSchema = z.string().regex(/^(?!__)[\w-]{1,128}$/);

export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;
