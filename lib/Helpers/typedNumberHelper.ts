import type {Range} from '../../types/ranges';

export type TypedRange = Record<keyof Range, string>;

/**
 * A number as people type it in a form: 5000, 5,000, 5.000, $5k or 38,5.
 * Null for a blank, and NaN, which every schema refuses, for anything else.
 */
export function readTypedNumber(typed: string): number | null {
  const text = typed.normalize('NFKC').trim();
  const parts =
    /^[$€£¥]?\s*(\d+|[1-9]\d{0,2}(?:[.,'’ ]\d{2,3})*[.,'’ ]\d{3})(?:[.,](\d{0,2}))?\s*(k)?\s*[$€£¥]?$/i.exec(
      text,
    );
  if (!parts) {
    return text ? NaN : null;
  }
  const [, whole = '', fraction, thousands] = parts;
  return Number(
    `${whole.replace(/\D/g, '')}.${fraction || 0}e${thousands ? 3 : 0}`,
  );
}

export function readTypedRange({min, max}: TypedRange): Range {
  return {min: readTypedNumber(min), max: readTypedNumber(max)};
}

export function writeTypedRange({min, max}: Range): TypedRange {
  return {min: String(min ?? ''), max: String(max ?? '')};
}
