import {z} from 'zod/v3';

export const PHOTO_SIDE = 1080;
export const PHOTO_QUALITY = 85;
export const MOST_PHOTO_BYTES = 2_000_000;

/** A JPEG on the device. */
export interface LocalFile {
  uri: string;
  size: number;
}

export interface MediaStore {
  /** Replaces any file at the path. Resolves to its public address, and rejects when it was not stored. */
  upload(path: string, file: LocalFile): Promise<string>;
  /** Succeeds when the file is already gone. */
  remove(path: string): Promise<void>;
  urlFor(path: string): string;
}

export const photoIdSchema = z.string().regex(/^[A-Za-z0-9]{1,64}$/);
const photoFolderSchema = z.enum(['posts', 'avatars']);

export type PhotoFolder = z.infer<typeof photoFolderSchema>;

/** Comes before each upload, so that the server knows of every file that it may have to remove. */
export const reservePhotoCall = {
  name: 'reservePhoto',
  input: z.object({folder: photoFolderSchema, photoId: photoIdSchema}),
  output: z.object({path: z.string(), isInUse: z.boolean()}),
};
