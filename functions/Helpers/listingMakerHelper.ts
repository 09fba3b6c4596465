import {foldText, wordsOf} from '../../lib/Helpers/textHelper';
import type {Brand} from '../../types/catalogue';

interface MakerName {
  maker: Brand;
  words: string[];
}

const OPENING_WORD = /^(?:new )?(\w*)/;

// A night builds a matcher for every reference, and they should share one index.
const indexes = new WeakMap<Brand[], ReturnType<typeof buildIndex>>();

function buildIndex(brands: Brand[]) {
  const byName = new Map<string, Brand>();
  const byFirstWord = new Map<string | undefined, MakerName[]>();
  for (const maker of brands) {
    for (const words of [maker.id, maker.name, ...maker.aliases].map(wordsOf)) {
      byName.set(words.join(''), maker);
      const others = byFirstWord.get(words[0]) ?? [];
      byFirstWord.set(words[0], [...others, {maker, words}]);
    }
  }
  return {byName, byFirstWord};
}

function indexOf(brands: Brand[]) {
  const index = indexes.get(brands) ?? buildIndex(brands);
  indexes.set(brands, index);
  return index;
}

export const findMaker = (name: string, brands: Brand[]) =>
  indexOf(brands).byName.get(wordsOf(name).join(''));

/** Numbers repeat between makers, and homages quote the watch that they copy. */
export function createOtherMakerTest(ours: Brand, brands: Brand[]) {
  const {byFirstWord} = indexOf(brands);
  const ourName = foldText(ours.name);
  const nameOpening = (title: string[]) =>
    byFirstWord
      .get(title[0])
      ?.find(({words}) => words.every((word, at) => word === title[at]));

  return (foldedTitle: string): boolean => {
    if (
      foldedTitle.startsWith(ourName) ||
      !byFirstWord.has(OPENING_WORD.exec(foldedTitle)?.[1])
    ) {
      return false;
    }
    const title = wordsOf(foldedTitle.replace(/^new /, ''));
    const first = nameOpening(title);
    // Sellers file a Grand Seiko under Seiko, and write "Rolex Tudor".
    return (
      first !== undefined &&
      !ours.name.includes(first.maker.name) &&
      nameOpening(title.slice(first.words.length))?.maker !== ours
    );
  };
}
