import type {z} from 'zod/v3';

/** What the phone and the server agree on for one callable function. */
export interface CallContract<
  Input extends z.ZodTypeAny = z.ZodTypeAny,
  Output extends z.ZodTypeAny = z.ZodTypeAny,
> {
  name: string;
  input: Input;
  output: Output;
  /** How long the phone waits, where the usual deadline is too short. */
  deadlineMs?: number;
}
