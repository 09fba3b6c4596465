import {z} from 'zod/v3';

export const CONDITIONS = ['new', 'unworn', 'preOwned', 'parts'] as const;
export const DIAL_COLOURS = [
  'black',
  'blue',
  'white',
  'silver',
  'grey',
  'green',
  'champagne',
  'brown',
  'pink',
  'red',
  'orange',
  'yellow',
  'purple',
  'turquoise',
  'motherOfPearl',
] as const;
export const BRACELETS = ['metal', 'leather', 'rubber', 'fabric'] as const;
export const CASE_MATERIALS = [
  'steel',
  'twoTone',
  'yellowGold',
  'roseGold',
  'whiteGold',
  'platinum',
  'titanium',
  'ceramic',
  'bronze',
  'carbon',
] as const;
export const MOVEMENTS = [
  'automatic',
  'manual',
  'quartz',
  'springDrive',
] as const;

/** Null means that the listing does not say. */
export const listingAttributesSchema = z.object({
  condition: z.enum(CONDITIONS).nullable(),
  dialColour: z.enum(DIAL_COLOURS).nullable(),
  bracelet: z.enum(BRACELETS).nullable(),
  caseMaterial: z.enum(CASE_MATERIALS).nullable(),
  movement: z.enum(MOVEMENTS).nullable(),
  year: z.number().int().nullable(),
  boxPapers: z.boolean().nullable(),
});

export type ListingAttributes = z.infer<typeof listingAttributesSchema>;

/** Why a title is not a whole watch of a reference. */
export const MISMATCH_REASONS = [
  'otherReference',
  'part',
  'accessory',
  'homage',
  'modified',
  'wanted',
  'auction',
] as const;

export type MismatchReason = (typeof MISMATCH_REASONS)[number];
