import type {MismatchReason} from '../../types/listingAttributes';
import {
  findNear,
  has,
  isStrap,
  readTerms,
  termAt,
  type Term,
} from './listingTermsHelper';
import {findMentions, pointsForPart, pointsForWatch} from './partSignsHelper';

const ENOUGH_FOR_A_PART = 3;
const PRICE_POINTS = {ofPart: 4, unclear: 0, ofWatch: -3};

/** What an asking price looks like beside what such a watch costs. */
export type PriceLevel = keyof typeof PRICE_POINTS;

interface Circumstances {
  price?: PriceLevel;
  /** The brand is one that others copy, and fits none of their stock movements. */
  isCopiedBrand?: boolean;
}

function findVerdict(terms: Term[]): MismatchReason | null {
  const verdict = terms.find(
    (term, at) =>
      term.kind === 'verdict' &&
      !findNear(terms, at, -2, ({value}) => value === 'without'),
  );
  if (verdict?.kind === 'verdict') {
    return verdict.value;
  }
  return has(terms, 'parts') ? 'part' : null;
}

/** The price only tips a title whose own words raise the question. */
function findPieceForSale(text: string, terms: Term[], price: PriceLevel) {
  const reading = {text, terms, mentions: findMentions(terms)};
  const points = pointsForPart(reading);
  const lead = points + PRICE_POINTS[price] - ENOUGH_FOR_A_PART;
  if (points === 0 || lead < 0 || lead < pointsForWatch(reading)) {
    return null;
  }
  const pieces = reading.mentions.map(({term}) => term);
  return has(pieces, 'merchandise') || pieces[0]?.kind === 'extra'
    ? 'accessory'
    : 'part';
}

/** Another maker's strap leaves the watch as it was. */
const isModified = (terms: Term[]) =>
  terms.some(
    (term, at) =>
      term.value === 'altered' &&
      termAt(terms, at - 1)?.value !== 'without' &&
      !findNear(terms, at, 2, isStrap),
  );

/** Why a folded title does not offer a whole, genuine watch, or null if it does. */
export function judgeOffer(
  text: string,
  {price = 'unclear', isCopiedBrand}: Circumstances = {},
): MismatchReason | null {
  const terms = readTerms(text);
  const reason = findVerdict(terms) ?? findPieceForSale(text, terms, price);
  if (reason || isModified(terms)) {
    return reason ?? 'modified';
  }
  return isCopiedBrand && has(terms, 'copyTrade') ? 'homage' : null;
}
