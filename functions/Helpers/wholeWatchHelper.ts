import type {MismatchReason} from '../../types/listingAttributes';
import {
  findNear,
  isComponent,
  isPiece,
  readTerms,
  termAt,
  type Term,
} from './listingTermsHelper';

/** What an asking price looks like beside what such a watch costs. */
export type PriceLevel = 'ofPart' | 'ofWatch' | 'unclear';

/** A piece that the title names without saying that it comes with a watch. */
interface Mention {
  term: Term;
  at: number;
  before?: Term;
  after?: Term;
}

interface Reading {
  text: string;
  terms: Term[];
  mentions: Mention[];
}

type Sign = [weight: number, shows: (reading: Reading) => boolean];

const ENOUGH_FOR_A_PART = 3;
const PRICE_WEIGHTS = {ofPart: 4, unclear: 0, ofWatch: -3};
const OPENING_TERMS = 3;

const STRAP_WIDTH = /(?<![\d.,])(?:1[2-9]|2[0-2]) ?mm/;
const PART_NUMBER =
  /^#\w|\b[a-z]?\d\d-\d{3,5}(?:-\d+|-?[a-z])?\b(?<!-(?:19|20)\d\d)/;
const YEAR = /\b(?:19[3-9]|20[0-3])\d\b/;
const REFERENCE = /^(?!19\d\d$|20\d\d$|\d000$)\d{4,6}(?=[a-z]{0,4}$)(?!m$|ft$)/;

const has = (terms: Term[], value: Term['value']) =>
  terms.some(term => term.value === value);

const isLook = (term?: Term) =>
  term?.kind === 'colour' ||
  term?.kind === 'material' ||
  term?.kind === 'strapType' ||
  term?.kind === 'movementType';

const isPlain = ({before, after}: Mention) => !isLook(before) && !isLook(after);

const isStrap = (term?: Term) =>
  term?.value === 'strap' || term?.kind === 'strapType';

/** "On a leather strap", "no box", "箱・保証書付き". */
function comesWithWatch(terms: Term[], at: number) {
  const joiner = findNear(terms, at, -5, term => term.kind === 'grammar');
  const follower = findNear(terms, at, 4, term => term.kind === 'grammar');
  return (
    joiner?.value === 'with' ||
    joiner?.value === 'without' ||
    follower?.value === 'included' ||
    follower?.value === 'lacking'
  );
}

function findMentions(terms: Term[]) {
  const mentions: Mention[] = [];
  terms.forEach((term, at) => {
    if ((isPiece(term) || isStrap(term)) && !comesWithWatch(terms, at)) {
      const before = termAt(terms, at - 1);
      mentions.push({term, at, before, after: terms[at + 1]});
    }
  });
  return mentions;
}

/** "Bracelet for …", "fits …", "…用 ベルト". */
function isMadeForAWatch({terms, mentions}: Reading) {
  return terms.some(
    ({value}, at) =>
      (value === 'madeFor' && mentions.some(mention => mention.at > at)) ||
      ((value === 'for' || value === 'fits') &&
        (at < 2 || mentions.some(mention => mention.at < at))),
  );
}

function countReferences({terms}: Reading) {
  const numbers = new Set<string>();
  terms.forEach((term, at) => {
    const number = term.value === 'number' && REFERENCE.exec(term.text)?.[0];
    if (number && termAt(terms, at - 1)?.value !== 'calibre') {
      numbers.add(number);
    }
  });
  return numbers.size;
}

const someMention =
  (test: (mention: Mention, reading: Reading) => boolean) =>
  (reading: Reading) =>
    reading.mentions.some(mention => test(mention, reading));

const PART_SIGNS: Record<string, Sign> = {
  madeForAWatch: [7, isMadeForAWatch],
  componentOnly: [
    7,
    someMention(
      ({term, before, after}) =>
        term.kind !== 'extra' &&
        (before?.value === 'only' || after?.value === 'only'),
    ),
  ],
  extraOnly: [
    3,
    someMention(
      ({term, after}) => term.kind === 'extra' && after?.value === 'only',
    ),
  ],
  goods: [4, someMention(({term}) => term.kind === 'goods')],
  detail: [2, someMention(({term}) => term.kind === 'detail')],
  piece: [1, ({mentions}) => mentions.length > 0],
  opensTitle: [
    2,
    someMention(
      (mention, {terms}) =>
        mention.at < OPENING_TERMS &&
        (isPlain(mention) || isStrap(mention.term)) &&
        !terms.slice(0, mention.at).some(term => term.value === 'number'),
    ),
  ],
  followsNumber: [
    2,
    someMention(
      mention =>
        mention.before?.value === 'number' &&
        !YEAR.test(mention.before.text) &&
        !mention.before.text.endsWith('mm') &&
        mention.before.text.length > 3 &&
        mention.term.kind !== 'strapType' &&
        isPlain(mention),
    ),
  ],
  inTwoLanguages: [
    2,
    someMention(
      ({term}, {mentions}) =>
        isComponent(term) &&
        mentions.some(
          other => other.term.value === term.value && other.term !== term,
        ),
    ),
  ],
  strapWidth: [
    3,
    someMention(({term}, {text}) => isStrap(term) && STRAP_WIDTH.test(text)),
  ],
  twoReferences: [1, reading => countReferences(reading) > 1],
  manyReferences: [2, reading => countReferences(reading) > 2],
  partNumber: [1, ({text}) => PART_NUMBER.test(text)],
  partsTrade: [1, ({terms}) => has(terms, 'partsTrade')],
  substitute: [2, ({terms}) => has(terms, 'substitute')],
  calibre: [1, ({terms}) => has(terms, 'calibre')],
};

const WATCH_SIGNS: Record<string, Sign> = {
  // "Watch strap" names a strap.
  calledAWatch: [
    3,
    ({terms}) =>
      terms.some(
        (term, at) => term.value === 'watch' && !isPiece(terms[at + 1]),
      ),
  ],
  set: [3, ({terms}) => terms.some(term => term.kind === 'set')],
  boxAndPapers: [2, ({terms}) => has(terms, 'box') && has(terms, 'papers')],
  movementType: [
    1,
    ({terms}) => terms.some(term => term.kind === 'movementType'),
  ],
  wearing: [1, ({terms}) => has(terms, 'wearing')],
  year: [1, ({text}) => YEAR.test(text)],
};

function weigh(signs: Record<string, Sign>, reading: Reading) {
  let total = 0;
  for (const [weight, shows] of Object.values(signs)) {
    total += shows(reading) ? weight : 0;
  }
  return total;
}

function findVerdict(terms: Term[]): MismatchReason | null {
  for (const [at, term] of terms.entries()) {
    if (
      term.kind === 'verdict' &&
      !findNear(terms, at, -2, ({value}) => value === 'without')
    ) {
      return term.value;
    }
  }
  return has(terms, 'parts') ? 'part' : null;
}

/** The price only tips a title whose own words raise the question. */
function findPieceForSale(reading: Reading, price: PriceLevel) {
  const forPart = weigh(PART_SIGNS, reading);
  const margin = forPart + PRICE_WEIGHTS[price] - ENOUGH_FOR_A_PART;
  if (forPart === 0 || margin < 0 || margin < weigh(WATCH_SIGNS, reading)) {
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
  price: PriceLevel,
): MismatchReason | null {
  const terms = readTerms(text);
  return (
    findVerdict(terms) ??
    findPieceForSale({text, terms, mentions: findMentions(terms)}, price) ??
    (isModified(terms) ? 'modified' : null)
  );
}
