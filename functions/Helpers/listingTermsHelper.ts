import {createLexicon, type TermOf} from './lexiconHelper';
import {CONDITION_WORDS, MOVEMENT_TYPES, SETS} from './ListingWords/facts';
import {GRAMMAR, IDIOMS} from './ListingWords/grammar';
import {COLOURS, MATERIALS, STRAP_TYPES} from './ListingWords/looks';
import {OTHER_YEARS} from './ListingWords/numbers';
import {HINTS, VERDICTS} from './ListingWords/offers';
import {DETAILS, EXTRAS, FEATURES, GOODS} from './ListingWords/pieces';

export const LISTING_VOCABULARY = {
  feature: FEATURES,
  detail: DETAILS,
  goods: GOODS,
  extra: EXTRAS,
  verdict: VERDICTS,
  hint: HINTS,
  grammar: GRAMMAR,
  idiom: IDIOMS,
  colour: COLOURS,
  material: MATERIALS,
  strapType: STRAP_TYPES,
  movementType: MOVEMENT_TYPES,
  condition: CONDITION_WORDS,
  set: SETS,
  otherYear: OTHER_YEARS,
};

export type Term = TermOf<typeof LISTING_VOCABULARY>;

// Built on first use, since most functions start without reading a title.
let lexicon: ((text: string) => Term[]) | undefined;

export function readTerms(foldedTitle: string): Term[] {
  lexicon ??= createLexicon(LISTING_VOCABULARY);
  return lexicon(foldedTitle);
}

export const has = (terms: Term[], value: Term['value']) =>
  terms.some(term => term.value === value);

export const isLook = (term?: Term) =>
  term?.kind === 'colour' ||
  term?.kind === 'material' ||
  term?.kind === 'strapType';

export const isStrap = (term?: Term) =>
  term?.value === 'strap' || term?.kind === 'strapType';

export const isComponent = (term?: Term) =>
  term?.kind === 'feature' || term?.kind === 'detail';

/** Anything that could be for sale in place of a watch. */
export const isPiece = (term?: Term) =>
  isComponent(term) || term?.kind === 'goods' || term?.kind === 'extra';

/**
 * The nearest term that passes the test within `reach` terms of a position and
 * in the same clause. A negative reach looks back.
 */
export function findNear(
  terms: Term[],
  at: number,
  reach: number,
  test: (term: Term) => boolean,
): Term | undefined {
  for (let step = 1; step <= Math.abs(reach); step++) {
    const term = termAt(terms, at + step * Math.sign(reach));
    if (!term || term.value === 'pause') {
      break;
    }
    if (test(term)) {
      return term;
    }
  }
  return undefined;
}

/** A negative index would put V8 on its slow path for arrays. */
export const termAt = (terms: Term[], at: number) =>
  at < 0 ? undefined : terms[at];
