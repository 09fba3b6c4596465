import {z} from 'zod/v3';
import {idSchema} from './fields';

export const BRAND_CATEGORIES = [
  'swissMajor',
  'german',
  'japanese',
  'independent',
  'microbrand',
  'other',
] as const;

export const brandSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: z.enum(BRAND_CATEGORIES),
  /** ISO 3166-1 alpha-2. */
  country: z.string().length(2),
  founded: z.number().int().optional(),
  heritage: z.string(),
  aliases: z.array(z.string()),
});

export const referenceSchema = z.object({
  id: idSchema,
  brandId: idSchema,
  refNumber: z.string(),
  name: z.string(),
  nicknames: z.array(z.string()),
  /** The least and the most that a whole watch could plausibly be offered for. */
  priceBandUsd: z.object({low: z.number(), high: z.number()}),
  tracked: z.boolean(),
});

/** Every brand and reference in one document, so that the phone pays one read. */
export const CATALOGUE_PATH = 'catalogue/directory';
export const catalogueSchema = z.object({
  brands: z.array(brandSchema),
  references: z.array(referenceSchema),
});

export type Brand = z.infer<typeof brandSchema>;
export type Reference = z.infer<typeof referenceSchema>;
export type Catalogue = z.infer<typeof catalogueSchema>;
