import {readFile, stat} from 'node:fs/promises';

const MOST_MEGABYTES = 50;

export async function readInputFile(path: string): Promise<Buffer> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) {
    throw new Error(`There is no file at ${path}.`);
  }
  if (file.size > MOST_MEGABYTES * 1e6) {
    throw new Error(
      `${path} is over ${MOST_MEGABYTES} MB. Split it into smaller files.`,
    );
  }
  return readFile(path);
}
