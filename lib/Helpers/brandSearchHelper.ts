import type {Brand} from '../../types/catalogue';
import {wordsOf} from './textHelper';

const compact = (text: string) => wordsOf(text).join('');

// Folding is the slow part of a keystroke, and a brand's names never change.
const foldedNames = new WeakMap<Brand, string[]>();

function namesOf(brand: Brand) {
  const names =
    foldedNames.get(brand) ?? [brand.name, ...brand.aliases].map(compact);
  foldedNames.set(brand, names);
  return names;
}

/** Exact names and aliases first, then those that start with the text, then those that hold it. */
export function searchBrands(brands: Brand[], text: string): Brand[] {
  const wanted = compact(text);
  if (!wanted) {
    return brands;
  }
  const tests = [
    (name: string) => name === wanted,
    (name: string) => name.startsWith(wanted),
    (name: string) => name.includes(wanted),
  ];
  return [
    ...new Set(
      tests.flatMap(test => brands.filter(brand => namesOf(brand).some(test))),
    ),
  ];
}
