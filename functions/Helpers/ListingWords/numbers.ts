import type {Wordings} from '../lexiconHelper';

/** Words before a number that show it is not the reference on offer. */
export const BEFORE_OTHER_NUMBER = {
  label: {
    en: 'cal, calib, caliber, calibre, eta, year, limited to',
    de: 'kal, kaliber, bj, baujahr',
    it: 'calibro, anno',
  },
  comparison: {
    en: `not, not a, not the, like, like a, like the, vs, than, replaces,
      similar to, alternative to, inspired by, successor to, successor of`,
    de: `nicht, kein, keine, wie, ähnlich, nachfolger, nachfolger der,
      vorgänger der`,
    it: 'simile a',
  },
} satisfies Wordings;

/** The same, after the number. */
export const AFTER_OTHER_NUMBER = {
  amount: {en: 'pcs, pieces', de: 'stück', ja: '円, 本限定'},
  comparison: {
    en: 'style, look, inspired, alternative',
    de: 'stil, optik',
    ja: '風デザイン, スタイル',
  },
} satisfies Wordings;

/** Words that show a year to be something other than when the watch was made. */
export const OTHER_YEARS = {
  ofEvent: {
    en: `until, till, thru, through, valid, valid to, expires, ends, ends on,
      since`,
    de: 'bis, seit',
    fr: 'jusqu en',
    it: 'fino al, fino a',
    es: 'hasta',
  },
  ofNumbering: {
    en: 'ref, reference, model no, limited to, one of',
    de: 'referenz, nr',
    it: 'rif, referenza',
  },
  ofCount: AFTER_OTHER_NUMBER.amount,
  // Lines that are named after the year of the design which they revive.
  ofDesign: {
    en: `reissue, re issue, re edition, remake, recreation, re creation,
      reinterpretation, tribute, heritage, revival, historiques, luminor,
      radiomir, submersible, prospex, presage, chronomaster, grande reverso,
      geophysic`,
    de: 'neuauflage',
    ja: `復刻, ルミノール, ラジオミール, サブマーシブル, プロスペックス,
      ヒストリーク, クロノマスター`,
  },
} satisfies Wordings;
