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

/** Families so large that several unrelated watches come out in one week. */
const WIDE_RANGE =
  /^(Prospex|Presage|Seiko 5|Promaster|Eco-Drive|El Primero|Evolution 9)/;

export const isChatter = (words: Word[]) => CHATTER.test(textOf(words));

export const announces = (words: Word[]) =>
  words.some(isLaunchVerb) || /\b(new|first look|gets)\b/.test(textOf(words));

function kindOfWord(word: Word, isInName: boolean): ClueKind {
  if (isRare(word)) {
    return isInName ? 'name' : 'rareWord';
  }
  return isInName ? 'commonName' : 'commonWord';
}

/** "DW-5600" is also written "DW5600E", so letters are kept only where they tell watches apart: SPB143, 126610LV. */
function numberClue(word: Word, isInName: boolean): [string, ClueKind] | null {
  const [, prefix = '', digits = '', suffix = ''] =
    word.folded.match(/^(\D*)(\d+)(.*)$/) ?? [];
  if (!prefix && /^20[2-9]\d$/.test(word.folded)) {
    return null;
  }
  if (suffix === 'mm') {
    return [digits, 'size'];
  }
  if (
    !prefix &&
    (/^(st|nd|rd|th|s|m|k|hz)$/.test(suffix) ||
      /[$€£]/.test(word.gap) ||
      /^(19|20)\d\d$/.test(word.folded))
  ) {
    return [digits, 'commonWord'];
  }
  if (!prefix && !suffix && !isInName && digits.length < 4) {
    return [digits, 'commonWord'];
  }
  if (digits.length < 3) {
    return [digits, 'modelNumber'];
  }
  if (digits.length === 3 && prefix.length >= 3) {
    return [prefix + digits, 'reference'];
  }
  return [digits.length < 5 ? digits : digits + suffix, 'reference'];
}

export function readClues(words: Word[], mentions: Mention[]): Clues {
  const clues: Clues = new Map();
  const terms = findTerms(words);
  // A watch's name runs on from its brand or family, until a word that cannot be part of it.
  let isInName = false;
  words.forEach((word, at) => {
    const covers = ({start, end}: {start: number; end: number}) =>
      start <= at && at < end;
    const mention = mentions.find(covers);
    const term = terms.find(covers)?.meanings[0];
    const previous = words[at - 1];
    const hasDigit = /\d/.test(word.folded);
    const subject = mentions.find(({end, family}) => end === at && !family);
    const isVerb =
      subject && /[^su]s$/.test(word.folded) && subject.start === 0;
    isInName =
      Boolean(mention) ||
      (isInName &&
        !word.startsClause &&
        !isVerb &&
        !/^(watch|timepiece)/.test(word.folded) &&
        !previous?.isPossessive &&
        !isFiller(word) &&
        (hasDigit || isCapitalised(word)));

    if (mention?.family) {
      clues.set(
        mention.family,
        WIDE_RANGE.test(mention.family) ? 'range' : 'family',
      );
    }
    if (hasDigit && (!mention || mention.family)) {
      const continuesNumber =
        /^[-./,]$/.test(word.gap) && /\d/.test(previous?.folded ?? '');
      const followsName = Boolean(
        previous &&
          !word.startsClause &&
          isCapitalised(previous) &&
          !isFiller(previous),
      );
      const isFamilyName = /^[^/]*\d/.test(mention?.family ?? '');
      const clue =
        continuesNumber || isFamilyName
          ? null
          : numberClue(word, isInName || followsName);
      if (clue) {
        const next = words[at + 1];
        clues.set(
          next?.gap === '.' ? `${clue[0]}.${next.folded}` : clue[0],
          clue[1],
        );
      }
    } else if (term && !mention) {
      clues.set(term.term, term.kind);
    } else if (!mention && !isFiller(word) && clues.get(word.stem) !== 'name') {
      clues.set(word.stem, kindOfWord(word, isInName));
    }
  });
  return clues;
}
