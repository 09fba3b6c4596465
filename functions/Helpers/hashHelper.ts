import {createHash} from 'node:crypto';

/** A stable document id for any text, 128 bits long. */
export function hashOf(...parts: string[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, 32);
}
