import {hash} from 'node:crypto';

/** A stable document id for any text, 128 bits long. */
export function hashOf(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts)).slice(0, 32);
}
