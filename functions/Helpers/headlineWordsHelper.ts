import {foldText} from '../../lib/Helpers/textHelper';
import {TERMS, type TermKind} from './headlineVocabulary/terms';
import {
  COMMON_WORDS,
  FILLER_WORDS,
  LAUNCH_VERBS,
} from './headlineVocabulary/words';

export interface Word {
  written: string;
  folded: string;
  stem: string;
  /** What lies between it and the word before, with any "and". */
  gap: string;
  startsClause: boolean;
  isPossessive: boolean;
}

/** The words from `start` up to `end`, and all that they can mean. */
export interface Phrase<Meaning> {
  start: number;
  end: number;
  meanings: Meaning[];
}

const WORD = /([\p{L}\p{M}\p{N}]+)(['’]s(?![\p{L}\p{N}]))?/giu;
const DOT_BETWEEN_INITIALS = /(?<=\b[a-z])\.(?=[a-z]\b)/gi;
const CLAUSE_MARK = /[,:;|!?()[\]–—]|\s-|-\s/;
const AND = /^(and|et|und)$/;
const MOST_CHARACTERS = 400;
const MOST_WORDS_REMEMBERED = 20_000;

/** Rough, but the same for "colours" and "colored", or "traveller" and "traveler". */
const stemOf = (folded: string) =>
  folded.length < 4 || /\d/.test(folded)
    ? folded
    : folded
        .replace(/(?<=..)ie[sd]$/, 'y')
        .replace(/(?<=..[^s])s$/, '')
        .replace(/(?<=...)(ing|ed|e)$/, '')
        .replace(/(?<=...)our/, 'or')
        .replace(/([^aeiou])\1/g, '$1');

// Folding and stemming are most of the cost of reading a title, and titles share most words.
const knownForms = new Map<string, {folded: string; stem: string}>();

function formsOf(written: string) {
  let forms = knownForms.get(written);
  if (!forms) {
    const folded = foldText(written);
    forms = {folded, stem: stemOf(folded)};
    if (knownForms.size < MOST_WORDS_REMEMBERED) {
      knownForms.set(written, forms);
    }
  }
  return forms;
}

export function readWords(title: string): Word[] {
  const text = title
    .slice(0, MOST_CHARACTERS)
    .replace(DOT_BETWEEN_INITIALS, '');
  const words: Word[] = [];
  let end = 0;
  for (const match of text.matchAll(WORD)) {
    const [whole, written = '', possessive] = match;
    const {folded, stem} = formsOf(written);
    if (!AND.test(folded)) {
      const gap = text.slice(end, match.index);
      words.push({
        written,
        folded,
        stem,
        gap,
        startsClause: end === 0 || CLAUSE_MARK.test(gap),
        isPossessive: Boolean(possessive),
      });
      end = match.index + whole.length;
    }
  }
  return words;
}

export const stemsOf = (list: string) =>
  new Set(list.trim().split(/\s+/).map(stemOf));

const launchVerbs = stemsOf(LAUNCH_VERBS);
const fillerWords = stemsOf(FILLER_WORDS);
const commonWords = stemsOf(COMMON_WORDS);

export const isLaunchVerb = ({stem}: Word) => launchVerbs.has(stem);

export const isFiller = ({stem}: Word) => fillerWords.has(stem);

export const isRare = (word: Word) =>
  !isFiller(word) && !commonWords.has(word.stem);

export const itemsOf = (list: string) => list.split(/,\s*/);

export const keyOf = (words: Word[]) => words.map(word => word.folded).join('');

export const textOf = (words: Word[]) =>
  words.map(word => word.folded).join(' ');

export const isCapitalised = (word: Word) =>
  word.written !== word.written.toLowerCase();

/**
 * Finds the longest phrases from left to right, so Grand Seiko is not Seiko.
 * A phrase may be plural or run together ("GShocks"), but "or is" is not Oris.
 */
export function createPhraseFinder<Meaning>(entries: [string, Meaning][]) {
  const index = new Map<string, {mostWords: number; meanings: Meaning[]}>();
  const beginnings = new Set<string>();
  for (const [text, meaning] of entries) {
    const words = readWords(text);
    const key = keyOf(words);
    const {mostWords = 0, meanings = []} = index.get(key) ?? {};
    index.set(key, {
      mostWords: Math.max(
        mostWords,
        words.length + Number(/\d/.test(key) && /\D/.test(key)),
      ),
      meanings: [...meanings, meaning],
    });
    for (let length = 1; length < key.length; length++) {
      beginnings.add(key.slice(0, length));
    }
  }

  function longestAt(words: Word[], start: number) {
    let found: Phrase<Meaning> | undefined;
    let key = '';
    for (let end = start + 1; end <= words.length; end++) {
      key += words[end - 1]?.folded;
      const entry =
        index.get(key) ??
        (key.length > 3 && key.endsWith('s')
          ? index.get(key.slice(0, /(x|ch)es$/.test(key) ? -2 : -1))
          : undefined);
      if (entry && end - start <= entry.mostWords) {
        found = {start, end, meanings: entry.meanings};
      }
      if (!beginnings.has(key) || words[end]?.startsClause) {
        break;
      }
    }
    return found;
  }

  return (words: Word[]) => {
    const phrases: Phrase<Meaning>[] = [];
    for (let start = 0; start < words.length; ) {
      const phrase = longestAt(words, start);
      if (phrase) {
        phrases.push(phrase);
      }
      start = phrase?.end ?? start + 1;
    }
    return phrases;
  };
}

export const findTerms = createPhraseFinder(
  (Object.keys(TERMS) as TermKind[]).flatMap(kind =>
    itemsOf(TERMS[kind]).flatMap(term =>
      term
        .split('/')
        .map((form): [string, {kind: TermKind; term: string}] => [
          form,
          {kind, term},
        ]),
    ),
  ),
);
