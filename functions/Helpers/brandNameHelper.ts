import {EVERYDAY_NAMES, OTHER_SENSES} from './headlineVocabulary/names';
import {
  findTerms,
  isCapitalised,
  isFiller,
  isLaunchVerb,
  isRare,
  textOf,
  itemsOf,
  keyOf,
  readWords,
  stemsOf,
  type Word,
} from './headlineWordsHelper';

/** A brand's name where it stands in a title. */
interface Use {
  words: Word[];
  start: number;
  end: number;
  isListedWithBrand: boolean;
}

const nameKey = (name: string) => keyOf(readWords(name));
const everydayNames = new Set(itemsOf(EVERYDAY_NAMES).map(nameKey));
const otherSenses = new Map(
  Object.entries(OTHER_SENSES).map(([name, senses]) => [
    nameKey(name),
    stemsOf(senses),
  ]),
);

const PRESENTS_A_WATCH =
  /\b(introducing|review(ing|ed)?|hands on( with| debut)?|look( at)?|release|unboxing|proposition|new|wts|fs)( the)?$/;

const speaksOfWatches = (words: Word[]) =>
  findTerms(words).some(({meanings}) =>
    meanings.some(({kind}) =>
      ['watch', 'complication', 'feature'].includes(kind),
    ),
  );

function neighboursOf({words, start, end}: Use) {
  return {
    before: words[start]?.startsClause ? undefined : words[start - 1],
    after: words[end]?.startsClause ? undefined : words[end],
  };
}

function hasOtherSense(use: Use, senses: Set<string>) {
  const {before, after} = neighboursOf(use);
  const suspects = speaksOfWatches(use.words) ? [before, after] : use.words;
  // "In-house" and "hands-on" are no house and no hands.
  const inTerms = findTerms(use.words)
    .filter(({start, end}) => end - start > 1)
    .flatMap(({start, end}) => use.words.slice(start, end));
  return suspects.some(
    word => word && senses.has(word.stem) && !inTerms.includes(word),
  );
}

function isUsedAsBrand(use: Use) {
  const {words, start, end} = use;
  const {before, after} = neighboursOf(use);
  if (
    use.isListedWithBrand ||
    [before, after].some(word => word?.folded === 'x')
  ) {
    return true;
  }
  if (!after) {
    return /^(by|from)$/.test(before?.folded ?? '') && speaksOfWatches(words);
  }
  // As in "Sector dial" or "Split-Seconds".
  if (findTerms(words).some(term => term.start <= end && end < term.end)) {
    return after.stem === 'watch';
  }
  const isSubject =
    !before && (/[^s]s$/.test(after.folded) || words[end - 1]?.isPossessive);
  if (isSubject && isLaunchVerb(after)) {
    return true;
  }
  // As in "Singer Ed Sheeran's".
  const isPerson = words.slice(end, end + 2).some(word => word.isPossessive);
  const leadsAName =
    !isPerson && !isFiller(after) && /^[\p{Lu}\d]/u.test(after.written);
  if (leadsAName && PRESENTS_A_WATCH.test(textOf(words.slice(0, start)))) {
    return true;
  }
  const opensClause = !before || before.folded === 'the';
  return (
    Boolean(
      (isSubject && !leadsAName) ||
        (opensClause && leadsAName && isRare(after)),
    ) && speaksOfWatches(words)
  );
}

/** Tells whether a title means the brand by this name, when none of its models settles it. */
export function createNameJudge(name: string): (use: Use) => boolean {
  const senses = otherSenses.get(nameKey(name));
  const isEveryday = everydayNames.has(nameKey(name));
  if (!senses && !isEveryday) {
    return () => true;
  }
  const isInitials = name === name.toUpperCase();
  return use => {
    const own = use.words.slice(use.start, use.end);
    if (isInitials && own.some(({written}) => !/^\p{Lu}+s?$/u.test(written))) {
      return false;
    }
    return senses
      ? !hasOtherSense(use, senses)
      : keyOf(own) === nameKey(name) &&
          own.every(isCapitalised) &&
          isUsedAsBrand(use);
  };
}
