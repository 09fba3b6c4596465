import {foldText} from '../../lib/Helpers/textHelper';
import {listTerms, type Wordings} from './lexiconHelper';
import {AFTER_OTHER_NUMBER, BEFORE_OTHER_NUMBER} from './ListingWords/numbers';

/** How a brand's references are written, as parts of regular expressions. */
interface Numbering {
  /** What may stand before the number without changing the watch. */
  prefix?: string;
  /** The same after it: codes for the market, the strap or the dial. */
  suffix?: string;
  /** Codes that make it another reference, even when written apart. */
  variant?: string;
}

const ROLEX_BEZELS = 'ln|lb|blro|blnr|chnr|grnr|vtnr';

const NUMBERINGS: Record<string, Numbering> = {
  'a-lange-sohne': {prefix: 'ls', suffix: '[a-z]{1,2}'},
  'audemars-piguet': {suffix: '(?:oo|zz)\\w+'},
  breitling: {suffix: '(?<=\\b\\w{6})\\w\\w(?:\\d[a-z]\\d[a-z]\\d)?'},
  cartier: {prefix: 'cr'},
  casio: {suffix: 'j[fr]|[cde]r|[de]f'},
  'grand-seiko': {suffix: '[gj]'},
  iwc: {prefix: 'iw'},
  'jaeger-lecoultre': {prefix: 'q'},
  omega: {prefix: 'o', suffix: '(?<=\\b\\d{4}\\.?\\d\\d)\\.?00'},
  panerai: {suffix: '[a-z]'},
  rolex: {
    prefix: 'm',
    // Bezel codes became part of the reference with the sixth digit.
    suffix: `-\\d{4}|(?<=\\d)(?:[tnb]|n?[agr])|(?<=(?<!\\d)\\d{5})t? ?(?:${ROLEX_BEZELS})`,
    variant: `t? ?lv|gv|[rt]br|rbow|sa(?:ru|br|nr|ts|co)|(?<=\\d{6}\\W*)(?:${ROLEX_BEZELS})`,
  },
  seiko: {suffix: '[jkp][\\dc]?'},
  tudor: {prefix: 'm', suffix: '-\\d{4}'},
};

const GAP = '[ ./_–‐−-]{0,3}';
/** From this length a number is safe to recognise however it is punctuated. */
const LONG_NUMBER = 6;

// A whole word may be run together with the number, as a code may not.
const START = '(?:(?<![a-z\\d]|\\d\\.)|(?<=\\br[ei]f|[a-z]{5}))';
const END = '(?=[a-z]{5}|(?![a-z\\d]|(?<=\\d)\\.\\d))';

const anyPhrase = (wordings: Wordings) =>
  listTerms({wordings})
    .map(({text}) => text)
    .join('|');
const CLEAR_BEFORE = new RegExp(
  `${START}(?<![$€£¥]|\\b(?:${anyPhrase(BEFORE_OTHER_NUMBER)})[ .:]*)`,
  'y',
);
const CLEAR_AFTER = new RegExp(
  `(?!(?:€|[ -]?(?:${anyPhrase(AFTER_OTHER_NUMBER)}))(?![a-z\\d]))`,
  'y',
);

function holdsAt(pattern: RegExp, text: string, position: number) {
  pattern.lastIndex = position;
  return pattern.test(text);
}

/** The number without the parts that sellers may leave off. */
export function coreOf(refNumber: string, brandId: string): string {
  const {prefix = '', suffix = ''} = NUMBERINGS[brandId] ?? {};
  return foldText(refNumber)
    .trim()
    .replace(/^ref(?:erence)?\b\W*/, '')
    .replace(new RegExp(`^(?:${prefix}) ?(?=\\d)`), '')
    .replace(new RegExp(`(?:${suffix})$`), '')
    .replace(/^pam\W*0*/, 'pam');
}

function spell(core: string) {
  const groups = core.match(/\p{L}+|\d+/gu) ?? [];
  return groups
    .map(group =>
      group.length >= LONG_NUMBER ? [...group].join('[./-]?') : group,
    )
    .join(groups[0] === 'pam' ? `${GAP}0*` : GAP);
}

/**
 * Returns a function that gives where a folded title first names one of a
 * brand's references as the thing on offer.
 */
export function createReferenceFinder(cores: string[], brandId: string) {
  const {prefix = '', suffix = '', variant} = NUMBERINGS[brandId] ?? {};
  const spellings = cores.map(spell).filter(Boolean).join('|') || '(?!)';
  const noVariant = variant ? `(?!${GAP}(?:${variant})(?![a-z]))` : '';
  const pattern = new RegExp(
    `(?:${prefix})?(?:${spellings})${noVariant}(?:${suffix})?${END}`,
    'g',
  );
  return (text: string): {start: number; end: number} | null => {
    pattern.lastIndex = 0;
    for (let found; (found = pattern.exec(text)); ) {
      const [start, end] = [found.index, pattern.lastIndex];
      if (
        holdsAt(CLEAR_BEFORE, text, start) &&
        holdsAt(CLEAR_AFTER, text, end)
      ) {
        return {start, end};
      }
    }
    return null;
  };
}
