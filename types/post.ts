import {z} from 'zod/v3';
import type {Profile} from './account';
import {instantSchema} from './fields';
import {photoIdSchema, type LocalFile} from './media';
import type {City} from './place';

export const MODEL_LENGTH = 60;
export const CAPTION_LENGTH = 280;

/** A post shares its id with its photo. */
export const postIdSchema = photoIdSchema;

/** posts/{id}. A deleted post has the status "deleted", and nobody can read it. */
export const postSchema = z.object({
  id: z.string(),
  userId: z.string(),
  brandId: z.string(),
  model: z.string(),
  photoPath: z.string(),
  caption: z.string().nullable(),
  placeName: z.string().nullable(),
  likeCount: z.number(),
  status: z.enum(['visible', 'hidden']),
  createdAt: instantSchema,
});

export const draftSchema = z.object({
  photo: z
    .custom<LocalFile | null>()
    .refine(file => file !== null, 'wrist/photoNeeded'),
  brandId: z.string().min(1, 'wrist/brandNeeded'),
  model: z
    .string()
    .trim()
    .min(1, 'wrist/modelNeeded')
    .max(MODEL_LENGTH, 'wrist/modelLength'),
  caption: z.string().trim().max(CAPTION_LENGTH, 'wrist/captionLength'),
  place: z.custom<Place>().nullable(),
});

export type Place = Pick<City, 'name' | 'lat' | 'lng'>;
export type Draft = z.infer<typeof draftSchema>;
export type StoredPost = z.infer<typeof postSchema>;

/** A post as one reader saw it at `readAt`. */
export interface Post extends StoredPost {
  author: Profile;
  isLiked: boolean;
  readAt: number;
}

export type PostFilter =
  | {kind: 'latest'}
  | {kind: 'own'}
  | {kind: 'brands'; brandIds: string[]};

export type PostCursor = Pick<StoredPost, 'createdAt' | 'id'>;

export interface PostPage {
  posts: Post[];
  next: PostCursor | null;
}

/** What a tap on a heart shows, in place of any copy of the post read before `holdsUntil`. */
export interface LikeTap {
  postId: string;
  isLiked: boolean;
  likeCount: number;
  holdsUntil: number;
}

export const setLikeCall = {
  name: 'setLike',
  input: z.object({postId: postIdSchema, isLiked: z.boolean()}),
  output: z.object({hasChanged: z.boolean()}),
};

export const deletePostCall = {
  name: 'deletePost',
  input: z.object({postId: postIdSchema}),
  output: z.null(),
};
