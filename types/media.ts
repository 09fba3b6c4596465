/** A JPEG on the device. */
export interface LocalFile {
  uri: string;
  size: number;
}

export interface MediaStore {
  /** Resolves to the file's public address, and rejects when it was not stored. */
  upload(path: string, file: LocalFile): Promise<string>;
  /** Succeeds when the file is already gone. */
  remove(path: string): Promise<void>;
  urlFor(path: string): string;
}
