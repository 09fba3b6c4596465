import type {ListingAttributes} from '../../types/listingAttributes';
import {foldTitle} from './lexiconHelper';
import {
  findNear,
  isComponent,
  isLook,
  isPiece,
  readTerms,
  termAt,
  type Term,
} from './listingTermsHelper';

type ValueOf<Kind> = Extract<Term, {kind: Kind}>['value'];

const NOUN_FIRST_LANGUAGES: Term['language'][] = ['fr', 'it', 'es'];
const LAST_REVIVED_YEAR = 1979;

const isService = (term?: Term) =>
  term?.value === 'serviced' || term?.text === 'service';

/** The different things of one kind that a title says. */
function valuesOf<Kind extends Term['kind']>(
  terms: Term[],
  kind: Kind,
  counts: (at: number) => boolean = () => true,
) {
  return new Set(
    terms
      .filter((term, at) => term.kind === kind && counts(at))
      .map(term => term.value as ValueOf<Kind>),
  );
}

/** A title that says two things has not said which. */
function sole<Value>(values: Set<Value>): Value | null {
  const [first = null] = values;
  return values.size === 1 ? first : null;
}

const comesFirst = (noun: Term) => NOUN_FIRST_LANGUAGES.includes(noun.language);

const nextListed = (terms: Term[], at: number, reach: number) =>
  findNear(
    terms,
    at,
    reach,
    ({value}) => value !== 'word' && value !== 'partsTrade',
  );

/** The component that a colour or material describes: "blue Roman dial", "cadran bleu". */
function describedAt(terms: Term[], at: number, reach: number) {
  const before = termAt(terms, at - 1);
  if (before && isComponent(before) && comesFirst(before)) {
    return before.value;
  }
  const next = nextListed(terms, at, reach);
  if (next && isComponent(next) && !comesFirst(next)) {
    return next.value;
  }
  return isComponent(before) && !isLook(termAt(terms, at - 2))
    ? before?.value
    : undefined;
}

function readCondition(terms: Term[]) {
  // "New strap" and "new service" are said of a used watch.
  const said = valuesOf(terms, 'condition', at => {
    const noun = terms[terms[at + 1]?.kind === 'strapType' ? at + 2 : at + 1];
    return (
      terms[at]?.value !== 'new' || !(isComponent(noun) || isService(noun))
    );
  });
  return (
    (['parts', 'unworn', 'preOwned', 'new'] as const).find(condition =>
      said.has(condition),
    ) ?? null
  );
}

function readBracelet(title: string, terms: Term[]) {
  // Rolex makes a Jubilee dial as well as a Jubilee bracelet.
  const types = valuesOf(
    terms,
    'strapType',
    at => nextListed(terms, at, 2)?.value !== 'dial',
  );
  const materials = valuesOf(
    terms,
    'material',
    at => describedAt(terms, at, 1) === 'strap',
  );
  materials.delete('ceramic');
  materials.delete('carbon');
  const isMetal = materials.size > 0 || title.includes(' on bracelet');
  return sole(isMetal ? types.add('metal') : types);
}

function readCaseMaterial(terms: Term[]) {
  const ofCase = valuesOf(
    terms,
    'material',
    at => describedAt(terms, at, 1) === 'case',
  );
  const said = valuesOf(
    terms,
    'material',
    at =>
      (describedAt(terms, at, 1) ?? 'case') === 'case' &&
      describedAt(terms, at, 2) !== 'bezel',
  );
  if (said.has('plated')) {
    return null;
  }
  // On its own, "ceramic" nearly always means the bezel.
  if (!ofCase.has('ceramic')) {
    said.delete('ceramic');
  }
  const hasGold =
    said.delete('gold') || said.has('yellowGold') || said.has('roseGold');
  if (said.has('twoTone') || (said.has('steel') && hasGold)) {
    return 'twoTone';
  }
  const material = sole(said) ?? sole(ofCase);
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

function readYear(title: string, terms: Term[]) {
  const isRevival = terms.some(term => term.value === 'ofDesign');
  const years = new Set<number>();
  terms.forEach((term, at) => {
    const year = term.value === 'year' && Number(term.text.slice(-4));
    if (!year || (isRevival && year <= LAST_REVIVED_YEAR)) {
      return;
    }
    const before = termAt(terms, at - 1);
    const cue = findNear(
      terms,
      at,
      -3,
      ({text}) => !/^(?:\d\d?|in)$/.test(text),
    );
    const isDecade = year % 10 === 0 && terms[at + 1]?.text === 's';
    const isOtherNumber =
      before?.value === 'ofNumbering' ||
      before?.value === 'calibre' ||
      (before?.value === 'word' &&
        before.text.length <= 3 &&
        title.includes(`${before.text}-${year}`)) ||
      terms[at + 1]?.value === 'ofCount';
    const isOtherDate = cue?.value === 'ofEvent' || isService(cue);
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
  const text = foldTitle(title);
  const terms = readTerms(text);
  return {
    condition: readCondition(terms),
    dialColour: sole(
      valuesOf(terms, 'colour', at => describedAt(terms, at, 3) === 'dial'),
    ),
    bracelet: readBracelet(text, terms),
    caseMaterial: readCaseMaterial(terms),
    movement: readMovement(terms),
    year: readYear(text, terms),
    boxPapers: readBoxPapers(terms),
  };
}
