import type {Range} from '../types/ranges';
import {i18n} from './i18n';

/** Null for a range that is open at both ends. */
export function describeRange(
  {min, max}: Range,
  write: (value: number) => string = String,
): string | null {
  if (min === null) {
    return max === null ? null : i18n.t('market:range.upTo', {max: write(max)});
  }
  return max === null
    ? i18n.t('market:range.from', {min: write(min)})
    : i18n.t('market:range.between', {min: write(min), max: write(max)});
}
