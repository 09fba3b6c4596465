import {foldText} from '../../lib/Helpers/textHelper';

type Language = 'en' | 'de' | 'fr' | 'it' | 'es' | 'nl' | 'ja';

/**
 * For each meaning and language, the phrases that say it, separated by commas.
 * A leading hyphen marks a word that may also end a compound: `-glied` covers
 * "Bandglied".
 */
export type Wordings = Record<string, Partial<Record<Language, string>>>;
type Vocabulary = Record<string, Wordings>;

/** A phrase of the vocabulary, or a word that it does not list. */
export type TermOf<Words extends Vocabulary> = {
  text: string;
  language: Language | null;
} & (
  | {[Kind in keyof Words]: {kind: Kind; value: keyof Words[Kind]}}[keyof Words]
  | {kind: 'unlisted'; value: ReturnType<typeof shapeOf>}
);

interface Branch<Term> {
  term?: Term;
  next?: Map<string, Branch<Term>>;
}

/** Marketplaces allow 255 characters at most. */
const LONGEST_TITLE = 500;
const SHORTEST_COMPOUND = 7;
const MOST_REMEMBERED_WORDS = 20000;

const TOKEN =
  /w\/(?:o\b)?|[a-z]+(?![a-z\d])|[a-z\d]+(?:\.\d[a-z\d]*)*|[+&#,;|•()[\]]|[-–/](?<= .)(?= )|[【】\u3041-\u30ff\u4e00-\u9fff]+/g;
const FIRST_JAPANESE_CODE = 0x3000;
const YEAR = /^(?:bj|\d\d?\.(?:\d\d?\.)?)?(?:19[2-9]|20[0-3])\d$/;
const MEASURE = /^(?:.{1,3}|\d{3}0s|\d000|[\d.]+(?:mm|ft)|\d+0m(?<!\d{5}m))$/;

function shapeOf(token: string) {
  if (!/\d/.test(token)) {
    return 'word';
  }
  if (YEAR.test(token)) {
    return 'year';
  }
  return /\d{3}/.test(token) && !MEASURE.test(token) ? 'modelNumber' : 'number';
}

/** Folded text, by a short cut for the many titles that are plain ASCII. */
export function foldTitle(title: string): string {
  const text = title.slice(0, LONGEST_TITLE);
  return /[^ -~]/.test(text) ? foldText(text) : text.toLowerCase();
}

export function listTerms<Words extends Vocabulary>(vocabulary: Words) {
  return Object.entries(vocabulary).flatMap(([kind, wordings]) =>
    Object.entries(wordings).flatMap(([value, wording]) =>
      Object.entries(wording).flatMap(([language, phrases]) =>
        foldText(phrases)
          .split(/,\s+/)
          .map(text => ({kind, value, text, language} as TermOf<Words>)),
      ),
    ),
  );
}

/** Words and marks. Japanese has no spaces, so each of its letters is a token. */
function tokensOf(text: string) {
  const tokens: string[] = [];
  for (const token of text.match(TOKEN) ?? []) {
    if (isJapanese(token)) {
      tokens.push(...token.normalize().replaceAll('・', ''));
    } else {
      tokens.push(token);
    }
  }
  return tokens;
}

const isJapanese = (token: string) =>
  token.charCodeAt(0) >= FIRST_JAPANESE_CODE;

/** Returns a function that cuts folded text into terms, longest phrase first. */
export function createLexicon<Words extends Vocabulary>(vocabulary: Words) {
  type Term = TermOf<Words>;
  const listed = listTerms(vocabulary);
  const root: Branch<Term> = {};
  for (const term of listed) {
    let branch = root;
    for (const token of tokensOf(` ${term.text} `)) {
      const next = branch.next?.get(token) ?? {};
      (branch.next ??= new Map()).set(token, next);
      branch = next;
    }
    branch.term = term;
  }
  const heads = listed.flatMap(({text}) => /^-(\w+)/.exec(text)?.[1] ?? []);
  const compound = new RegExp(`(?:${heads.join('|')})$`);

  function readUnlisted(text: string): Term {
    const head = text.length >= SHORTEST_COMPOUND && compound.exec(text)?.[0];
    const language = isJapanese(text) ? 'ja' : null;
    const term = head && root.next?.get(head)?.term;
    return term || {kind: 'unlisted', value: shapeOf(text), text, language};
  }

  // The same few thousand words make up nearly all titles.
  const remembered = new Map<string, Branch<Term> & {term: Term}>();

  function lookUp(token: string) {
    let entry = remembered.get(token);
    if (!entry) {
      if (remembered.size >= MOST_REMEMBERED_WORDS) {
        remembered.clear();
      }
      const branch = root.next?.get(token);
      entry = {term: branch?.term ?? readUnlisted(token), next: branch?.next};
      remembered.set(token, entry);
    }
    return entry;
  }

  return (text: string): Term[] => {
    const tokens = tokensOf(text);
    const terms: Term[] = [];
    let isInUnlistedRun = false;
    for (let at = 0; at < tokens.length; at++) {
      let {term, next} = lookUp(tokens[at] ?? '');
      for (let end = at + 1; next && end < tokens.length; end++) {
        const branch = next.get(tokens[end] ?? '');
        if (branch?.term) {
          term = branch.term;
          at = end;
        }
        next = branch?.next;
      }
      // A run of unlisted Japanese letters counts as one word.
      const isUnlistedLetter =
        term.kind === 'unlisted' && term.language === 'ja';
      if (!(isUnlistedLetter && isInUnlistedRun)) {
        terms.push(term);
      }
      isInUnlistedRun = isUnlistedLetter;
    }
    return terms;
  };
}
