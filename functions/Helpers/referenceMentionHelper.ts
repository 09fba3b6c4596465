import type {Catalogue, Reference} from '../../types/catalogue';
import {mentionFinderFor, type Mention} from './brandMentionHelper';
import {
  createPhraseFinder,
  findTerms,
  isCapitalised,
  isRare,
  keyOf,
  readWords,
  type Phrase,
  type Word,
} from './headlineWordsHelper';

interface Named {
  reference: Reference;
  families: string[];
  isNickname: boolean;
}

const REFERENCE_LIKE =
  /^(?!(19|20)\d\ds?$|\d+(m|mm|ft)$)(\D*\d{4}|[a-z]{3,}\d{3})/;
const UNMISTAKABLE_NUMBER = /^(?=.*[a-z]).{6,}$|^.{10,}$/;

const overlap = (a: string[], b: string[]) => a.some(item => b.includes(item));

const familiesOf = (mentions: Mention[], brandId: string) =>
  mentions.flatMap(
    mention => (mention.brandId === brandId && mention.family) || [],
  );

/** "Black Bay 58 GMT" and "Speedy 57" are other watches than "Black Bay 58" and "Speedy". */
function goesOnToAnotherModel(words: Word[], {end}: Phrase<unknown>) {
  const next = words[end];
  if (!next || next.startsClause || /[&\p{L}]/u.test(next.gap)) {
    return false;
  }
  const term = findTerms(words).find(
    found => found.start <= end && end < found.end,
  );
  return term
    ? term.meanings.some(({kind}) => kind !== 'watch' && kind !== 'business')
    : /^\d\d$/.test(next.folded) || (isCapitalised(next) && isRare(next));
}

/** The brand last named up to a phrase, or else the first after it. */
const brandAt = (mentions: Mention[], {end}: Phrase<unknown>) =>
  (mentions.filter(({start}) => start < end).pop() ?? mentions[0])?.brandId;

function createNumberFinder(references: Reference[]) {
  // Collectors shorten 5711/1A to 5711, and 15500ST to 15500.
  const findNumbers = createPhraseFinder(
    references.flatMap(reference =>
      [
        reference.refNumber,
        ...(reference.refNumber.match(/^\d{4,}(?=\D)/) ?? []),
      ].map((text): [string, Reference] => [text, reference]),
    ),
  );
  return (words: Word[], mentions: Mention[]) =>
    findNumbers(words).flatMap(phrase => {
      const number = keyOf(words.slice(phrase.start, phrase.end));
      const goesOn = /^\d+$/.test(number) && words[phrase.end]?.gap === '/';
      return phrase.meanings.filter(
        ({brandId}) =>
          !goesOn &&
          (brandId === brandAt(mentions, phrase) ||
            UNMISTAKABLE_NUMBER.test(number)),
      );
    });
}

function createNameFinder(references: Reference[], catalogue: Catalogue) {
  const findMentions = mentionFinderFor(catalogue);
  const brandNames = new Map(catalogue.brands.map(({id, name}) => [id, name]));
  const findNames = createPhraseFinder(
    references.flatMap(reference => {
      const {brandId, name, nicknames} = reference;
      const families = familiesOf(
        findMentions(readWords(`${brandNames.get(brandId)} ${name}`)),
        brandId,
      );
      // A name with no model in it, such as "Mechanical", only describes the watch.
      return [...nicknames, ...(families.length > 0 ? [name] : [])].map(
        (text): [string, Named] => [
          text,
          {reference, families, isNickname: text !== name},
        ],
      );
    }),
  );
  return (words: Word[], mentions: Mention[]) => {
    const named = findNames(words).flatMap((phrase, at, phrases) => {
      const isCutShort =
        phrases[at + 1]?.start !== phrase.end &&
        mentions.some(
          ({start, end}) => start < phrase.end && end > phrase.start,
        ) &&
        goesOnToAnotherModel(words, phrase);
      return phrase.meanings.filter(({reference: {brandId}, families}) => {
        const stated = familiesOf(mentions, brandId);
        const isOtherFamily =
          stated.length > 0 &&
          families.length > 0 &&
          !overlap(stated, families);
        return (
          brandId === brandAt(mentions, phrase) && !isOtherFamily && !isCutShort
        );
      });
    });
    // A nickname picks among the references that share a name.
    const picked = named.flatMap(({isNickname, families}) =>
      isNickname ? families : [],
    );
    return named
      .filter(
        ({isNickname, families}) => isNickname || !overlap(families, picked),
      )
      .map(({reference}) => reference);
  };
}

/** Finds the tracked references that a title names, by number, name or nickname. */
export function createReferenceFinder(catalogue: Catalogue) {
  const tracked = catalogue.references.filter(reference => reference.tracked);
  const findByNumber = createNumberFinder(tracked);
  const findByName = createNameFinder(tracked, catalogue);
  return (words: Word[], mentions: Mention[]): Reference[] => {
    const numbered = findByNumber(words, mentions);
    // A title that gives a number means that watch, whatever others share its name.
    if (
      numbered.length === 0 &&
      words.some(({folded}) => REFERENCE_LIKE.test(folded))
    ) {
      return [];
    }
    return [
      ...numbered,
      ...findByName(words, mentions).filter(
        ({brandId}) => !numbered.some(other => other.brandId === brandId),
      ),
    ];
  };
}
