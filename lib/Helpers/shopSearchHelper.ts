import type {Shop} from '../../types/dealer';
import {wordsOf} from './textHelper';

/** Nobody types the apostrophe in a shop's name. */
export function shopWords(text: string): string[] {
  return wordsOf(text.replace(/['’`´]/g, ''));
}

export function searchTextOf({name, town, city}: Shop): string {
  const words = [...shopWords(`${name} ${town} ${city}`), ...wordsOf(name)];
  return ['', ...new Set(words)].join(' ');
}

/** Each typed word must start a word of the shop's name or town. */
export function matchesTyped(text: string): (searchText: string) => boolean {
  // Thai, Chinese and Japanese put no spaces between words.
  const [first, ...rest] = shopWords(text).map(word =>
    /[\u0e00-\u0e7f\u3040-\u9fff]/.test(word) ? word : ` ${word}`,
  );
  return searchText =>
    first !== undefined &&
    searchText.includes(first) &&
    rest.every(start => searchText.includes(start));
}
