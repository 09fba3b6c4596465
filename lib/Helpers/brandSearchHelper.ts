import type {Brand} from '../../types/catalogue';
import {wordsOf} from './textHelper';

interface FoldedName {
  whole: string;
  /** The name from each of its later words on: "langesohne", "sohne". */
  tails: string[];
}

// "Bell and Ross" is "Bell & Ross", but "and" alone may be the start of "Andersen".
const searchWords = (text: string) =>
  wordsOf(text).filter((word, at) => at === 0 || word !== 'and');

// Folding is the slow part of a keystroke, and a brand's names never change.
const foldedNames = new WeakMap<Brand, FoldedName[]>();

function namesOf(brand: Brand) {
  const names =
    foldedNames.get(brand) ??
    [brand.name, ...brand.aliases].map(searchWords).map(words => {
      const [whole = '', ...tails] = words.map((_, at) =>
        words.slice(at).join(''),
      );
      return {whole, tails};
    });
  foldedNames.set(brand, names);
  return names;
}

/** Exact names and aliases first, then those that start with the text, have a word that does, or hold it. */
export function searchBrands(brands: Brand[], text: string): Brand[] {
  const wanted = searchWords(text).join('');
  if (!wanted) {
    return brands;
  }
  const tests: ((name: FoldedName) => boolean)[] = [
    ({whole}) => whole === wanted,
    ({whole}) => whole.startsWith(wanted),
    ({tails}) => tails.some(tail => tail.startsWith(wanted)),
    ({whole}) => whole.includes(wanted),
  ];
  return [
    ...new Set(
      tests.flatMap(test => brands.filter(brand => namesOf(brand).some(test))),
    ),
  ];
}

/** Puts each letter before its brands, which must be in the catalogue's order. */
export function withLetterHeadings(brands: Brand[]): (Brand | string)[] {
  const letterOf = (brand?: Brand) =>
    brand?.id.charAt(0).toUpperCase().replace(/\d/, '#') ?? '';
  return brands.flatMap((brand, at) =>
    letterOf(brand) === letterOf(brands[at - 1])
      ? [brand]
      : [letterOf(brand), brand],
  );
}

/** "AP" for Audemars Piguet, and "Om" for Omega. */
export function monogramOf(name: string): string {
  const [first = '', ...rest] = wordsOf(name);
  const second = rest.find(
    word => !/^(de|der|van|und|y|co|cie|watch|watches|company)$/.test(word),
  );
  return (
    first.charAt(0).toUpperCase() +
    (second?.charAt(0).toUpperCase() ?? first.charAt(1))
  );
}
