import {z} from 'zod/v3';
import {currencySchema, idSchema, instantSchema} from './fields';
import {
  BRACELETS,
  DIAL_COLOURS,
  listingAttributesSchema,
} from './listingAttributes';
import {anyOf, watchListingsSchema} from './market';
import {amountSchema, boundSchema, isOpen, rangeSchema} from './ranges';

export const QUERIES_A_DAY = 10;
export const MOST_STYLE_LENGTH = 500;
/** A query that is still pending after this long has died with its server. */
export const PENDING_MS = 70_000;

export const COMPLICATIONS = [
  'date',
  'dayDate',
  'chronograph',
  'gmt',
  'worldTime',
  'moonphase',
  'powerReserve',
  'annualCalendar',
  'perpetualCalendar',
  'alarm',
  'tourbillon',
] as const;
export const GENDERS = ['men', 'women', 'unisex', 'any'] as const;

export const finderInputSchema = z
  .object({
    style: z
      .string()
      .trim()
      .max(MOST_STYLE_LENGTH, 'finder/styleLength')
      .default(''),
    budget: rangeSchema(amountSchema, 'finder/budgetOrder'),
    currency: currencySchema.default('USD'),
    complications: anyOf(COMPLICATIONS),
    dialColour: z.enum(DIAL_COLOURS).nullable().default(null),
    bracelet: z.enum(BRACELETS).nullable().default(null),
    minWaterResistanceM: boundSchema(0, 12000, 'finder/waterFormat'),
    gender: z.enum(GENDERS).default('any'),
    caseSizeMm: rangeSchema(
      boundSchema(15, 65, 'finder/sizeFormat'),
      'finder/sizeOrder',
    ),
  })
  .refine(
    input =>
      input.style ||
      input.complications.length > 0 ||
      input.dialColour ||
      input.bracelet ||
      input.minWaterResistanceM ||
      input.gender !== 'any' ||
      !isOpen(input.budget) ||
      !isOpen(input.caseSizeMm),
    {message: 'finder/emptyForm', path: ['style']},
  );

export const watchSpecsSchema = listingAttributesSchema
  .pick({dialColour: true, bracelet: true, caseMaterial: true, movement: true})
  .extend({
    caseSizeMm: z.number().positive().max(100).nullable(),
    waterResistanceM: z.number().positive().max(20000).nullable(),
    complications: z.array(z.enum(COMPLICATIONS)),
  });

const recommendationSchema = z.object({
  brandId: idSchema,
  /** The brand as the directory writes it, then the model. */
  referenceName: z.string(),
  refNumber: z.string(),
  specs: watchSpecsSchema,
  reason: z.string(),
});

/** members/{uid}/finderQueries/{id} */
export const finderQuerySchema = z.object({
  id: idSchema,
  input: finderInputSchema,
  createdAt: instantSchema,
  status: z.enum(['pending', 'done', 'failed']),
  recommendations: z.array(recommendationSchema),
});

/** members/{uid}/finderQuota/{day in UTC} */
export const finderQuotaSchema = z.object({
  /** Until when each query counts, in epoch milliseconds. */
  claims: z.record(z.number()).default({}),
  /** Every call to the model, failed ones too. */
  attempts: z.number().default(0),
});

/** The phone names the query, so that sending it twice asks the model once. Its document holds the outcome. */
export const askFinderCall = {
  name: 'askFinder',
  input: z.object({queryId: idSchema, input: finderInputSchema}),
  output: z.null(),
  deadlineMs: PENDING_MS,
};

/** One entry for each of the query's recommendations, in order. */
export const finderListingsCall = {
  name: 'findFinderListings',
  input: z.object({queryId: idSchema}),
  output: z.array(watchListingsSchema),
};

export type FinderInput = z.infer<typeof finderInputSchema>;
export type FinderQuery = z.infer<typeof finderQuerySchema>;
export type FinderQuota = z.infer<typeof finderQuotaSchema>;
export type Recommendation = z.infer<typeof recommendationSchema>;
