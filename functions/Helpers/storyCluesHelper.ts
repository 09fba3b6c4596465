import type {Mention} from './brandMentionHelper';
import type {TermKind} from './headlineVocabulary/terms';
import {CHATTER} from './headlineVocabulary/words';
import {
  findTerms,
  isCapitalised,
  isFiller,
  isLaunchVerb,
  textOf,
  isRare,
  type Word,
} from './headlineWordsHelper';

export type ClueKind =
  | TermKind
  | 'range'
  | 'family'
  | 'reference'
  | 'modelNumber'
  | 'size'
  | 'name'
  | 'commonName'
  | 'rareWord'
  | 'commonWord';

/** What a headline says besides its brand: each word, term or number, with its kind. */
export type Clues = Map<string, ClueKind>;

type Clue = [string, ClueKind];

const RECENT_YEAR = /^20[2-9]\d$/;
const YEAR_OR_AMOUNT = /^((19|20)\d\d|\d+(st|nd|rd|th|s|m|k|hz))$/;
/** Families so large that several unrelated watches come out in one week. */
const WIDE_RANGE =
  /^(Prospex|Presage|Seiko 5|Promaster|Eco-Drive|El Primero|Evolution 9)/;

const hasDigit = ({folded}: Word) => /\d/.test(folded);

export const isChatter = (words: Word[]) => CHATTER.test(textOf(words));

export const announces = (words: Word[]) =>
  words.some(isLaunchVerb) || /\b(new|first look|gets)\b/.test(textOf(words));

function kindOfWord(word: Word, isInName: boolean): ClueKind {
  if (isRare(word)) {
    return isInName ? 'name' : 'rareWord';
  }
  return isInName ? 'commonName' : 'commonWord';
}

function numberClue(
  words: Word[],
  word: Word,
  isInName: boolean,
): Clue | undefined {
  const at = words.indexOf(word);
  const [previous, next] = [words[at - 1], words[at + 1]];
  const [, prefix = '', digits = '', suffix = ''] =
    word.folded.match(/^(\D*)(\d+)(.*)$/) ?? [];
  const continuesNumber =
    /^[-./,]$/.test(word.gap) && previous && hasDigit(previous);
  if (continuesNumber || RECENT_YEAR.test(word.folded)) {
    return undefined;
  }
  const number = next?.gap === '.' ? `${digits}.${next.folded}` : digits;
  if (suffix === 'mm') {
    return [number, 'size'];
  }
  const followsName =
    isInName ||
    (previous &&
      !word.startsClause &&
      isCapitalised(previous) &&
      !isFiller(previous));
  if (
    YEAR_OR_AMOUNT.test(word.folded) ||
    /[$€£]/.test(word.gap) ||
    (!followsName && /^\d{1,3}$/.test(word.folded))
  ) {
    return [number, 'commonWord'];
  }
  if (digits.length < 3) {
    return [number, 'modelNumber'];
  }
  // DW-5600 is also written DW5600E, so letters count only where they tell watches apart: SPB143, 126610LV.
  if (digits.length === 3 && prefix.length >= 3) {
    return [prefix + digits, 'reference'];
  }
  return [digits.length < 5 ? number : digits + suffix, 'reference'];
}

/** A watch's name runs on from its brand or family, until a word that cannot be part of it. */
function nameAfter(words: Word[], {start, end, family}: Mention): Word[] {
  const rest = words[end - 1]?.isPossessive ? [] : words.slice(end);
  const length = rest.findIndex((word, at) => {
    const followsSubject = at === 0 && start === 0 && !family;
    const isVerb =
      /[^su\d]s$/.test(word.folded) && (followsSubject || !isRare(word));
    return (
      isVerb ||
      word.startsClause ||
      isFiller(word) ||
      /^(watch|timepiece)/.test(word.folded) ||
      !(hasDigit(word) || isCapitalised(word))
    );
  });
  return length < 0 ? rest : rest.slice(0, length);
}

export function readClues(words: Word[], mentions: Mention[]): Clues {
  const terms = findTerms(words);
  const nameWords = new Set(
    mentions.flatMap(mention => nameAfter(words, mention)),
  );

  function clueOf(word: Word, at: number): Clue | undefined {
    const covers = ({start, end}: {start: number; end: number}) =>
      start <= at && at < end;
    const mention = mentions.find(covers);
    if (mention) {
      // The 58 of BB58 tells Black Bays apart, but the 1 of Lange 1 is in every one.
      const isShortForm = /^[^/\d]+\//.test(mention.family ?? '');
      return isShortForm && hasDigit(word)
        ? numberClue(words, word, true)
        : undefined;
    }
    if (hasDigit(word)) {
      return numberClue(words, word, nameWords.has(word));
    }
    const term = terms.find(covers)?.meanings[0];
    if (term) {
      return [term.term, term.kind];
    }
    return isFiller(word)
      ? undefined
      : [word.stem, kindOfWord(word, nameWords.has(word))];
  }

  const families = mentions.flatMap(({family}): Clue[] =>
    family ? [[family, WIDE_RANGE.test(family) ? 'range' : 'family']] : [],
  );
  // Reversed, so that a repeated word keeps the kind of its first use.
  return new Map([
    ...families,
    ...words
      .map(clueOf)
      .filter(clue => clue !== undefined)
      .reverse(),
  ]);
}
