import {z} from 'zod/v3';
import {idSchema, instantSchema} from './fields';
import {postIdSchema} from './post';

export const REPORT_REASONS = [
  'spam',
  'offensive',
  'not_watch',
  'other',
] as const;
export const REPORTS_TO_HIDE = 3;

/** reportCases/{postId}: the reports since the last dismissal, without their reporters. */
export const reportCaseSchema = z.object({
  id: z.string(),
  state: z.enum(['open', 'hidden']),
  count: z.number().default(0),
  reasons: z.record(z.enum(REPORT_REASONS), z.number()).default({}),
  updatedAt: instantSchema,
});

export type ReportReason = (typeof REPORT_REASONS)[number];
export type ReportCase = z.infer<typeof reportCaseSchema>;

export const reportPostCall = {
  name: 'reportPost',
  input: z.object({postId: postIdSchema, reason: z.enum(REPORT_REASONS)}),
  output: z.null(),
};

export const reviewPostCall = {
  name: 'reviewPost',
  input: z.object({postId: postIdSchema, verdict: z.enum(['hide', 'restore'])}),
  output: z.null(),
};

export const setBanCall = {
  name: 'setBan',
  input: z.object({userId: idSchema, isBanned: z.boolean()}),
  output: z.null(),
};
