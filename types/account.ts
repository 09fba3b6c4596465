import {z} from 'zod/v3';
import {currencySchema} from './fields';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'account/emailFormat')
  .email('account/emailFormat');
export const newPasswordSchema = z
  .string()
  .min(8, 'account/passwordLength')
  .max(128, 'account/passwordLength');
export const codeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'account/codeFormat');
export const handleSchema = z
  .string()
  .trim()
  .regex(/^\w{3,20}$/, 'account/handleFormat');

/** profiles/{uid}: public. */
export const profileSchema = z.object({
  handle: z.string(),
  avatarPath: z.string().nullable(),
});

/** standings/{uid}: what only the server may decide about a member. */
export const standingSchema = z.object({
  isModerator: z.boolean().default(false),
  isBanned: z.boolean().default(false),
});

/** members/{uid}: the member's own settings. Their private lists sit below it. */
export const memberSettingsSchema = z.object({
  currency: currencySchema,
  pushLikes: z.boolean(),
  emailAlerts: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
export type MemberSettings = z.infer<typeof memberSettingsSchema>;
export type Member = {uid: string} & Profile & z.infer<typeof standingSchema>;

export const sendCodeCall = {
  name: 'sendSignInCode',
  input: z.object({email: emailSchema}),
  output: z.null(),
};

export const redeemCodeCall = {
  name: 'redeemSignInCode',
  input: z.object({email: emailSchema, code: codeSchema}),
  output: z.object({token: z.string()}),
};

export const createProfileCall = {
  name: 'createProfile',
  input: z.object({
    handle: handleSchema,
    currency: currencySchema,
    acceptsTerms: z.boolean().refine(Boolean, 'account/termsNeeded'),
  }),
  output: z.null(),
};

export const renameProfileCall = {
  name: 'renameProfile',
  input: z.object({handle: handleSchema}),
  output: z.null(),
};
