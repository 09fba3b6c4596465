import {foldText, wordsOf} from '../../lib/Helpers/textHelper';
import type {Catalogue} from '../../types/catalogue';
import type {MismatchReason} from '../../types/listingAttributes';
import type {Money} from '../../types/money';

/** Null when the title offers a whole watch. */
export function notAWatchReason(title: string): MismatchReason | null {
  const text = foldText(title);
  if (/\b(homage|replica)\b/.test(text)) {
    return 'homage';
  }
  if (/\b(wanted|wtb|suche)\b/.test(text)) {
    return 'wanted';
  }
  return /\b(bracelet|strap|dial|bezel|box|link) (for|only)\b/.test(text)
    ? 'part'
    : null;
}

/** `brand` is a brand's name or id. The matcher answers null for a match. */
export function createListingMatcher(
  {refNumber}: {brand: string; refNumber: string},
  _catalogue: Catalogue,
) {
  const pattern = new RegExp(`\\bm?${wordsOf(refNumber).join('[ ./-]?')}\\b`);
  return ({title}: {title: string; price?: Money}): MismatchReason | null =>
    pattern.test(foldText(title)) ? notAWatchReason(title) : 'otherReference';
}
