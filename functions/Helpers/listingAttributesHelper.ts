import type {ListingAttributes} from '../../types/listingAttributes';
import {foldTitle} from './lexiconHelper';
import {
  findNear,
  isComponent,
  isPiece,
  readTerms,
  termAt,
  type Term,
} from './listingTermsHelper';

type TermOfKind<Kind> = Extract<Term, {kind: Kind}>;

const YEAR = /^(?:bj|\d\d?\.(?:\d\d?\.)?)?((?:19\d|20[0-3])\d)$/;
const LAST_REVIVED_YEAR = 1979;
const SERVICING = /^(?:servic|revision)/;

/** The different things of one kind that a title says. */
function valuesOf<Kind extends Term['kind']>(
  terms: Term[],
  kind: Kind,
  counts: (at: number) => boolean = () => true,
) {
  return new Set<TermOfKind<Kind>['value']>(
    terms
      .filter(
        (term, at): term is TermOfKind<Kind> =>
          term.kind === kind && counts(at),
      )
      .map(term => term.value),
  );
}

/** A title that says two things has not said which. */
function sole<Value>(values: Set<Value>): Value | null {
  const [first = null] = values;
  return values.size === 1 ? first : null;
}

/** The component that a colour or material describes: "blue Roman dial", "cadran bleu". */
function describedAt(terms: Term[], at: number, reach: number) {
  const next = findNear(
    terms,
    at,
    reach,
    term => term.value !== 'word' && term.value !== 'partsTrade',
  );
  if (next?.kind === 'strapType') {
    return 'strap';
  }
  if (isComponent(next)) {
    return next?.value;
  }
  const before = termAt(terms, at - 1);
  const isTaken = ['colour', 'material', 'strapType'].includes(
    termAt(terms, at - 2)?.kind ?? '',
  );
  return isComponent(before) && !isTaken ? before?.value : undefined;
}

function readCondition(terms: Term[]) {
  // "New strap" and "new service" are said of a used watch.
  const said = valuesOf(
    terms,
    'condition',
    at =>
      terms[at]?.value !== 'new' ||
      !(
        isComponent(terms[at + 1]) || SERVICING.test(terms[at + 1]?.text ?? '')
      ),
  );
  return (
    (['parts', 'unworn', 'preOwned', 'new'] as const).find(condition =>
      said.has(condition),
    ) ?? null
  );
}

function readBracelet(terms: Term[]) {
  const types = valuesOf(
    terms,
    'strapType',
    at => terms[at + 1]?.value !== 'dial',
  );
  if (
    valuesOf(terms, 'material', at => terms[at + 1]?.value === 'strap').size
  ) {
    types.add('metal');
  }
  return sole(types);
}

function readCaseMaterial(terms: Term[]) {
  const ofCase = valuesOf(
    terms,
    'material',
    at => describedAt(terms, at, 1) === 'case',
  );
  const said = ofCase.size
    ? ofCase
    : valuesOf(terms, 'material', at => !isComponent(terms[at + 1]));
  if (!ofCase.size) {
    // On its own, "ceramic" nearly always means the bezel.
    said.delete('ceramic');
  }
  if (said.has('plated')) {
    return null;
  }
  const hasColouredGold =
    said.has('gold') || said.has('yellowGold') || said.has('roseGold');
  if (said.has('twoTone') || (said.has('steel') && hasColouredGold)) {
    return 'twoTone';
  }
  const material = sole(said);
  return material === 'gold' || material === 'plated' ? null : material;
}

function readMovement(terms: Term[]) {
  const said = valuesOf(
    terms,
    'movementType',
    // "Box and manual", and an automatic's "手巻き付き".
    at =>
      terms[at]?.value !== 'manual' ||
      !(
        (terms[at].text === 'manual' &&
          findNear(terms, at, -2, term => term.kind === 'extra')) ||
        findNear(terms, at, 2, term => term.value === 'included')
      ),
  );
  return said.has('springDrive') ? 'springDrive' : sole(said);
}

function readYear(terms: Term[]) {
  const isRevival = terms.some(term => term.value === 'ofDesign');
  const years = new Set<number>();
  terms.forEach((term, at) => {
    const year = term.value === 'number' && Number(YEAR.exec(term.text)?.[1]);
    if (!year || (isRevival && year <= LAST_REVIVED_YEAR)) {
      return;
    }
    const before = termAt(terms, at - 1)?.value;
    const cue = findNear(terms, at, -3, ({text}) => !/^\d\d?$/.test(text));
    const isDecade = year % 10 === 0 && terms[at + 1]?.text === 's';
    const isOtherNumber = before === 'ofNumbering' || before === 'calibre';
    const isOtherDate =
      cue?.value === 'ofEvent' || SERVICING.test(cue?.text ?? '');
    if (!isDecade && !isOtherNumber && !isOtherDate) {
      years.add(year);
    }
  });
  return sole(years);
}

function readBoxPapers(terms: Term[]) {
  const isDenied = (at: number) =>
    findNear(terms, at, -2, term => term.value !== 'partsTrade')?.value ===
      'without' ||
    findNear(terms, at, 2, term => !isPiece(term))?.value === 'lacking';
  const isAlone = (at: number) =>
    termAt(terms, at - 1)?.value === 'only' || terms[at + 1]?.value === 'only';
  const hasEither = (extras: Set<string>) =>
    extras.has('box') || extras.has('papers');
  const sets = valuesOf(terms, 'set');
  const extras = valuesOf(terms, 'extra');
  if (
    sets.has('bare') ||
    valuesOf(terms, 'set', isDenied).size > 0 ||
    hasEither(valuesOf(terms, 'extra', isDenied))
  ) {
    return false;
  }
  if (sets.has('full') || (extras.has('box') && extras.has('papers'))) {
    return true;
  }
  return hasEither(valuesOf(terms, 'extra', isAlone)) ? false : null;
}

/** What a title says outright. Nothing is inferred from the model or the reference. */
export function readAttributes(title: string): ListingAttributes {
  const terms = readTerms(foldTitle(title));
  return {
    condition: readCondition(terms),
    dialColour: sole(
      valuesOf(terms, 'colour', at => describedAt(terms, at, 3) === 'dial'),
    ),
    bracelet: readBracelet(terms),
    caseMaterial: readCaseMaterial(terms),
    movement: readMovement(terms),
    year: readYear(terms),
    boxPapers: readBoxPapers(terms),
  };
}
