import {z} from 'zod/v3';

export const deleteAccountCall = {
  name: 'deleteAccount',
  input: z.object({handle: z.string().max(100)}),
  output: z.null(),
  deadlineMs: 40_000,
};
