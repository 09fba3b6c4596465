import {z} from 'zod/v3';
import {idSchema, instantSchema} from './fields';

export const NEWS_TYPES = ['article', 'forum', 'video'] as const;
export const NEWS_RANGES = ['day', 'week', 'month', 'all'] as const;

/** The rules hold a save to the same sizes. */
export const NEWS_LIMITS = {title: 300, summary: 400, url: 2000, tags: 20};
export const MOST_SAVES = 1000;

/** newsItems/{id}. The stored document also has `words`, for search. */
export const newsItemSchema = z.object({
  id: z.string(),
  sourceId: z.string(),
  sourceName: z.string(),
  type: z.enum(NEWS_TYPES),
  title: z.string(),
  summary: z.string().nullable(),
  url: z.string(),
  thumbnailUrl: z.string().nullable(),
  videoId: z.string().nullable(),
  isShort: z.boolean(),
  publishedAt: instantSchema,
  /** The feed gave no date and the item was there from the start, so `publishedAt` only sorts it. */
  isUndated: z.boolean(),
  brandIds: z.array(z.string()),
  referenceIds: z.array(z.string()),
  storyId: z.string(),
});

/** members/{uid}/savedNews/{itemId}: a whole copy, so that it outlives the item. */
export const savedNewsSchema = newsItemSchema.extend({savedAt: instantSchema});

/** newsSources/{id} */
export const newsSourceSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(100),
  type: z.enum(NEWS_TYPES),
  feedUrl: z.string().regex(/^https?:\/\/\S+$/),
  active: z.boolean().default(true),
});

export const FEED_PROBLEMS = [
  'slow',
  'tooLarge',
  'cutOff',
  'notAFeed',
  'rateLimited',
  'refused',
  'missing',
  'unreachable',
] as const;

/** Every source in one document, so that a run pays one write and the phone one read. */
export const SOURCES_STATUS_PATH = 'newsStatus/sources';
export const sourceStatusSchema = newsSourceSchema
  .pick({id: true, name: true, type: true})
  .extend({
    answeredAt: instantSchema.nullable(),
    problem: z.enum(FEED_PROBLEMS).nullable(),
  });
export const sourcesStatusSchema = z.object({
  sources: z.array(sourceStatusSchema),
});

export type NewsType = (typeof NEWS_TYPES)[number];
export type NewsRange = (typeof NEWS_RANGES)[number];
export type NewsItem = z.infer<typeof newsItemSchema>;
export type SavedNews = z.infer<typeof savedNewsSchema>;
export type NewsSource = z.infer<typeof newsSourceSchema>;
export type FeedProblem = (typeof FEED_PROBLEMS)[number];
export type SourceStatus = z.infer<typeof sourceStatusSchema>;

/** An empty list leaves nothing out. */
export interface NewsFilter {
  types: NewsType[];
  range: NewsRange;
  brandIds: string[];
}

export interface NewsSearch {
  words: string[];
  brandId?: string;
  referenceId?: string;
}

export type NewsMute =
  | {kind: 'source'; sourceId: string}
  | {kind: 'words'; text: string}
  | {kind: 'shorts'};

export type NewsCursor = Pick<NewsItem, 'id' | 'publishedAt'>;

export interface NewsPage {
  items: NewsItem[];
  /** The first item read, even when it was not wanted. */
  firstId: string | null;
  /** How many items were read and not wanted. */
  skipped: number;
  next: NewsCursor | null;
}
