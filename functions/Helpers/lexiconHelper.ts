import {foldText} from '../../lib/Helpers/textHelper';

type Language = 'en' | 'de' | 'fr' | 'it' | 'es' | 'nl' | 'ja';

/**
 * The phrases that say one thing, separated by commas. A leading hyphen marks
 * a word that may also end a compound: `-glied` covers "Bandglied".
 */
type Wording = Partial<Record<Language, string>>;
export type Wordings = Record<string, Wording>;
type Vocabulary = Record<string, Wordings>;

/** A phrase of the vocabulary, or a word that it does not list. */
export type TermOf<Words extends Vocabulary> = {text: string} & (
  | {[Kind in keyof Words]: {kind: Kind; value: keyof Words[Kind]}}[keyof Words]
  | {kind: 'unlisted'; value: 'word' | 'number'}
);

interface Branch<Term> {
  term?: Term;
  next: Map<string, Branch<Term>>;
}

const SHORTEST_COMPOUND = 7;
const LATIN_TOKEN =
  /w\/o?(?![a-z])|w\/|[a-z]+(?![a-z\d])|[a-z\d]+(?:\.\d[a-z\d]*)*|[+&#,;|•()[\]【】]|(?<= )[-–/](?= )/g;
const JAPANESE_LETTER = /[\u3041-\u30fa\u30fc\u4e00-\u9fff]/;

/** Folded text, by a short cut for the many titles that are plain ASCII. */
export const foldTitle = (title: string) =>
  /[^ -~]/.test(title) ? foldText(title) : title.toLowerCase();

export const phrasesOf = (wording: Wording) =>
  Object.values(wording).flatMap(phrases => foldText(phrases).split(/,\s+/));

export function listTerms<Words extends Vocabulary>(vocabulary: Words) {
  return Object.entries(vocabulary).flatMap(([kind, wordings]) =>
    Object.entries(wordings).flatMap(([value, wording]) =>
      phrasesOf(wording).map(text => ({kind, value, text} as TermOf<Words>)),
    ),
  );
}

/** Returns a function that cuts folded text into terms, longest phrase first. */
export function createLexicon<Words extends Vocabulary>(vocabulary: Words) {
  type Term = TermOf<Words>;
  const root: Branch<Term> = {next: new Map()};
  const endings: string[] = [];
  const japanese: string[] = [];

  for (const term of listTerms(vocabulary)) {
    const isJapanese = JAPANESE_LETTER.test(term.text);
    const tokens = (!isJapanese && term.text.match(LATIN_TOKEN)) || [term.text];
    let branch = root;
    for (const token of tokens) {
      const next = branch.next.get(token) ?? {next: new Map()};
      branch.next.set(token, next);
      branch = next;
    }
    branch.term = term;
    if (isJapanese) {
      japanese.push(term.text);
    } else if (/^-\w/.test(term.text)) {
      endings.push(term.text.slice(1));
    }
  }

  const ending = new RegExp(`(?:${endings.join('|')})$`);
  // Japanese has no spaces, so its tokens are the listed phrases and the runs between them.
  const listed = japanese.sort((a, b) => b.length - a.length).join('|');
  const mixedToken = new RegExp(
    `${listed}|${LATIN_TOKEN.source}|(?:(?!${listed})${JAPANESE_LETTER.source})+`,
    'g',
  );

  function readUnlisted(text: string): Term {
    if (/\d/.test(text)) {
      return {kind: 'unlisted', value: 'number', text};
    }
    const head = text.length >= SHORTEST_COMPOUND && ending.exec(text)?.[0];
    const term = head && root.next.get(head)?.term;
    return term || {kind: 'unlisted', value: 'word', text};
  }

  return (text: string): Term[] => {
    const tokens =
      text.match(JAPANESE_LETTER.test(text) ? mixedToken : LATIN_TOKEN) ?? [];
    const terms: Term[] = [];
    let readUpTo = 0;
    tokens.forEach((token, start) => {
      if (start < readUpTo) {
        return;
      }
      let longest: Term | undefined;
      let branch = root.next.get(token);
      for (let end = start + 1; branch; end++) {
        if (branch.term) {
          longest = branch.term;
          readUpTo = end;
        }
        branch = branch.next.get(tokens[end] ?? '');
      }
      terms.push(longest ?? readUnlisted(token));
    });
    return terms;
  };
}
