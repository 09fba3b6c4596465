import {group, sort} from 'd3-array';
import type {Brand} from '../../types/catalogue';
import type {Quote} from '../../types/prices';
import {foldText, wordsOf} from './textHelper';

/** A name from each of its words on, without spaces, so that "gmtmaster" and "master" both find GMT-Master. */
function tailsOf(name: string) {
  return wordsOf(name).map(
    (_, start, words) => ` ${words.slice(start).join('')}`,
  );
}

/** Finds quotes by brand, reference, model or nickname, and groups them by brand from A to Z. */
export function createReferenceSearch(
  quotes: Quote[],
  brandById: Map<string, Brand>,
) {
  const ordered = sort(quotes, quote => foldText(quote.brandName));
  const names = new Map<Quote, string>();

  function namesOf(quote: Quote) {
    const {brandId, name, nicknames, refNumber} = quote.reference;
    const folded =
      names.get(quote) ??
      [
        quote.brandName,
        ...(brandById.get(brandId)?.aliases ?? []),
        name,
        ...nicknames,
        refNumber,
      ]
        .flatMap(tailsOf)
        .join('');
    names.set(quote, folded);
    return folded;
  }

  return (text: string) => {
    // Words match from their start, and numbers anywhere: 01312 is in PAM01312.
    const wanted = wordsOf(text).map(word =>
      /\d/.test(word) ? word : ` ${word}`,
    );
    const found = ordered.filter(quote =>
      wanted.every(word => namesOf(quote).includes(word)),
    );
    // A pasted code can be longer than the reference, as M79030N-0001 is.
    const pasted = wordsOf(text).join('');
    return group(
      found.length > 0
        ? found
        : ordered.filter(({reference}) =>
            pasted.includes(wordsOf(reference.refNumber).join('')),
          ),
      quote => quote.brandName,
    );
  };
}
