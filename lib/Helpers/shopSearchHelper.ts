/* eslint-disable no-bitwise */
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

const holdsAll = (text: string, parts: string[]) =>
  parts.every(part => text.includes(part));

/** One bit for each letter that starts a word, folded into 32. */
function initialsOf(searchText: string) {
  let bits = 0;
  for (
    let at = searchText.indexOf(' ');
    at >= 0;
    at = searchText.indexOf(' ', at + 1)
  ) {
    bits |= 1 << searchText.charCodeAt(at + 1) % 32;
  }
  return bits;
}

/** Each typed word must start a word of the shop's name or town. The initials rule most rows out unread. */
export function indexSearchTexts(searchTexts: string[]) {
  const initials = Int32Array.from(searchTexts, initialsOf);
  return function rowsMatching(text: string) {
    // Thai, Chinese and Japanese put no spaces between words.
    const starts = shopWords(text).map(word =>
      /[\u0e00-\u0e7f\u3040-\u9fff]/.test(word) ? word : ` ${word}`,
    );
    const wanted = initialsOf(starts.join(''));
    return (row: number) =>
      starts.length > 0 &&
      ((initials[row] as number) & wanted) === wanted &&
      holdsAll(searchTexts[row] as string, starts);
  };
}
