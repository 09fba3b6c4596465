import {
  findNear,
  has,
  isComponent,
  isLook,
  isPiece,
  isStrap,
  termAt,
  type Term,
} from './listingTermsHelper';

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

const STRAP_WIDTH = /(?<![\d.,])(?:1[2-9]|2[0-2]) ?mm/;
const PART_NUMBER =
  /^#\w|\b[a-z]?\d\d-(?!(?:19|20)\d\d\b)\d{3,5}(?:-\d+|-?[a-z])?\b/;
const PLAIN_REFERENCE = /^\d{4,6}(?=[a-z]{0,4}$)/;

const isModelNumber = (term?: Term) => term?.value === 'modelNumber';

const saysFor = ({value}: Term) => value === 'for' || value === 'fits';

const endsPhrase = (term: Term) =>
  term.kind === 'grammar' || isModelNumber(term);

/** "On a leather strap", "no box", "箱・保証書付き". */
function comesWithWatch(terms: Term[], at: number) {
  const before = findNear(terms, at, -5, endsPhrase)?.value;
  // A list of what is included starts with the box and papers.
  const reach = terms[at]?.kind === 'extra' ? 8 : 3;
  const after = findNear(terms, at, reach, endsPhrase)?.value;
  return (
    before === 'with' ||
    before === 'without' ||
    after === 'included' ||
    after === 'lacking'
  );
}

export function findMentions(terms: Term[]): Mention[] {
  const mentions: Mention[] = [];
  terms.forEach((term, at) => {
    if ((isPiece(term) || isStrap(term)) && !comesWithWatch(terms, at)) {
      const before = termAt(terms, at - 1);
      mentions.push({term, at, before, after: terms[at + 1]});
    }
  });
  return mentions;
}

/** "Bracelet for …", "fits …", "…用 ベルト". "Dial for a jeweller" is the weak case. */
function madeForAWatch({terms, mentions}: Reading) {
  const saysMadeFor = ({value}: Term) => value === 'madeFor';
  if (mentions.some(({at}) => findNear(terms, at, -4, saysMadeFor))) {
    return 7;
  }
  const forAt = terms.findIndex(saysFor);
  if (forAt < 0 || (forAt > 1 && mentions.length === 0)) {
    return 0;
  }
  return terms.slice(forAt).some(isModelNumber) || has(terms, 'fits') ? 7 : 4;
}

/** "Box only" beside a dial or a bracelet is a watch that lacks its papers. */
function soldAlone({mentions}: Reading) {
  const alone = mentions.find(
    ({term, before, after}) =>
      after?.value === 'only' ||
      (before?.value === 'only' && term.kind !== 'extra'),
  );
  if (alone?.term.kind !== 'extra') {
    return alone ? 7 : 0;
  }
  return mentions.every(({term}) => term.kind === 'extra') ? 3 : 0;
}

function rarityOfPiece({mentions}: Reading) {
  if (mentions.some(({term}) => term.kind === 'goods')) {
    return 5;
  }
  if (mentions.some(({term}) => term.kind === 'detail')) {
    return 3;
  }
  return mentions.length > 0 ? 1 : 0;
}

/** A title leads with what it sells, so little but the brand comes before that. */
function opensTitle({terms, mentions}: Reading) {
  const first = mentions.find(({term}) => term.kind !== 'strapType');
  if (!first) {
    return 0;
  }
  const isJapanese = first.term.language === 'ja';
  // Japanese shops put their own words before a title that they import.
  const leadIn = terms
    .slice(0, first.at)
    .filter(
      ({kind, value, language}) =>
        (kind === 'unlisted' || kind === 'idiom' || value === 'ofDesign') &&
        (isJapanese || language !== 'ja'),
    );
  if (leadIn.length > 2 || leadIn.some(isModelNumber)) {
    return 0;
  }
  // One unlisted Japanese term may hold any number of words.
  const points = isJapanese ? 1 : leadIn.length < 2 ? 3 : 2;
  // "Blue dial" may open the title of a watch, as "leather strap" does not.
  const describesWatch = isLook(first.before) && !isStrap(first.term);
  return Math.max(0, points - (describesWatch ? 2 : 0));
}

/** "126610LN bezel", "watch case". In a Japanese list of keywords, order says nothing. */
function followsWatch({mentions}: Reading) {
  return mentions.some(
    ({term, before, after}) =>
      (isModelNumber(before) || before?.value === 'watch') &&
      term.kind !== 'strapType' &&
      !isLook(after) &&
      term.language !== 'ja',
  )
    ? 2
    : 0;
}

/** "Lünette Bezel": parts dealers name their goods for every market. */
function namedTwice({mentions}: Reading) {
  return mentions.some(
    ({term}) =>
      isComponent(term) &&
      mentions.some(
        other => other.term.value === term.value && other.term !== term,
      ),
  )
    ? 2
    : 0;
}

function strapWidth({text, mentions}: Reading) {
  return mentions.some(({term}) => isStrap(term)) && STRAP_WIDTH.test(text)
    ? 3
    : 0;
}

/** A part lists every reference that it fits. */
function severalReferences({terms}: Reading) {
  const numbers = terms.filter(
    (term, at) =>
      isModelNumber(term) && termAt(terms, at - 1)?.value !== 'calibre',
  );
  if (numbers.length < 2) {
    return 0;
  }
  const references = new Set(
    numbers.flatMap(({text}) => PLAIN_REFERENCE.exec(text) ?? []),
  );
  return Math.min(4, 2 * Math.max(0, references.size - 1));
}

function partsTradeWords({text, terms, mentions}: Reading) {
  return (
    Number(has(terms, 'partsTrade')) +
    Number(has(terms, 'substitute')) * 2 +
    Number(has(terms, 'calibre') && mentions.length > 0) +
    Number(PART_NUMBER.test(text))
  );
}

const PART_SIGNS = [
  madeForAWatch,
  soldAlone,
  rarityOfPiece,
  opensTitle,
  followsWatch,
  namedTwice,
  strapWidth,
  severalReferences,
  partsTradeWords,
];

export const pointsForPart = (reading: Reading) =>
  PART_SIGNS.reduce((sum, sign) => sum + sign(reading), 0);

export function pointsForWatch({terms: all}: Reading): number {
  // What follows "for" describes the watch that the goods would suit.
  const forAt = all.findIndex(saysFor);
  const terms = forAt < 0 ? all : all.slice(0, forAt);
  const isCalledAWatch = terms.some(
    ({value}, at) =>
      value === 'watch' && !isPiece(terms[at + 1]) && !isStrap(terms[at + 1]),
  );
  const hasKind = (kind: Term['kind']) =>
    terms.some(term => term.kind === kind);
  return (
    Number(isCalledAWatch) * 3 +
    Number(hasKind('set')) * 3 +
    Number(has(terms, 'box') && has(terms, 'papers')) * 2 +
    Number(has(terms, 'dial') && (terms.some(isStrap) || has(terms, 'box'))) *
      2 +
    Number(hasKind('movementType')) * (has(terms, 'movement') ? 1 : 2) +
    Number(has(terms, 'wearing') || has(terms, 'serviced')) +
    Number(has(terms, 'year'))
  );
}
