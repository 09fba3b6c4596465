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

export interface HeadlineTags {
  brandIds: string[];
  referenceIds: string[];
}

const REFERENCE_LIKE =
  /^(?!(19|20)\d\ds?$|\d+(m|mm|ft)$)(\D*\d{4}|[a-z]{3,}\d{3})/;
const UNMISTAKABLE_NUMBER = /^(?=.*[a-z]).{6,}$|^.{10,}$/;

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

export function createHeadlineTagger(catalogue: Catalogue) {
  const findMentions = mentionFinderFor(catalogue);
  const tracked = catalogue.references.filter(reference => reference.tracked);
  const brandNames = new Map(catalogue.brands.map(({id, name}) => [id, name]));
  const findNumbers = createPhraseFinder(
    tracked.map((reference): [string, Reference] => [
      reference.refNumber,
      reference,
    ]),
  );
  const findNames = createPhraseFinder(
    tracked.flatMap(reference => {
      const {brandId, name, nicknames} = reference;
      const families = familiesOf(
        findMentions(readWords(`${brandNames.get(brandId)} ${name}`)),
        brandId,
      );
      return [name, ...nicknames].map(
        (
          text,
        ): [
          string,
          {reference: Reference; families: string[]; isNickname: boolean},
        ] => [text, {reference, families, isNickname: text !== name}],
      );
    }),
  );

  function byNumber(words: Word[], brandIds: string[]) {
    return findNumbers(words).flatMap(({start, end, meanings}) =>
      meanings.filter(
        ({brandId}) =>
          brandIds.includes(brandId) ||
          UNMISTAKABLE_NUMBER.test(keyOf(words.slice(start, end))),
      ),
    );
  }

  function byName(words: Word[], mentions: Mention[]) {
    const named = findNames(words).flatMap((phrase, at, phrases) =>
      phrase.meanings.filter(({reference: {brandId}, families}) => {
        const stated = familiesOf(mentions, brandId);
        const endsInModel =
          phrases[at + 1]?.start !== phrase.end &&
          mentions.some(
            ({start, end}) => start < phrase.end && end > phrase.start,
          );
        return (
          mentions.some(mention => mention.brandId === brandId) &&
          (stated.length === 0 ||
            families.length === 0 ||
            stated.some(family => families.includes(family))) &&
          !(endsInModel && goesOnToAnotherModel(words, phrase))
        );
      }),
    );
    // A nickname picks among the references that share a name, and a name with no model in it picks none.
    return named
      .filter(
        ({isNickname, families}) =>
          isNickname ||
          (families.length > 0 &&
            !named.some(
              other =>
                other.isNickname &&
                other.families.some(family => families.includes(family)),
            )),
      )
      .map(({reference}) => reference);
  }

  return (title: string): HeadlineTags => {
    const words = readWords(title);
    const mentions = findMentions(words);
    const brandIds = mentions.map(({brandId}) => brandId);
    const numbered = byNumber(words, brandIds);
    // A title that gives a number means that watch, whatever others share its name.
    const hasOtherNumber =
      numbered.length === 0 &&
      words.some(({folded}) => REFERENCE_LIKE.test(folded));
    const references = [
      ...numbered,
      ...(hasOtherNumber ? [] : byName(words, mentions)).filter(
        ({brandId}) =>
          !numbered.some(reference => reference.brandId === brandId),
      ),
    ];
    return {
      brandIds: [
        ...new Set([...brandIds, ...numbered.map(({brandId}) => brandId)]),
      ],
      referenceIds: [...new Set(references.map(({id}) => id))],
    };
  };
}
