import type {Wordings} from '../lexiconHelper';

/** The small words that say how the things in a title belong together. */
export const GRAMMAR = {
  with: {
    en: 'with, w/, on, in, incl, including, includes, plus, extra, +',
    de: 'mit, am, an, inkl, inklusive',
    fr: 'avec, sur',
    it: 'con',
    nl: 'met',
  },
  without: {
    en: 'no, not, without, w/o, missing',
    de: 'ohne, kein, keine, nicht',
    fr: 'sans, pas de',
    it: 'senza, non',
    es: 'sin',
    nl: 'zonder, geen',
  },
  // These two follow the thing that they speak of.
  included: {
    en: 'included',
    de: 'dabei, vorhanden',
    ja: '付き, 付属, 付, あり, 有り, 仕様, 搭載, 完備, プレゼント',
  },
  lacking: {
    en: 'not included',
    de: 'fehlt, fehlen',
    ja: 'なし, 無し, 欠品',
  },
  for: {
    en: 'for, taken from, removed from',
    de: 'für, fuer',
    fr: 'pour',
    it: 'per',
    es: 'para',
    nl: 'voor',
  },
  fits: {
    en: 'fits, fit, to fit, fit for, suitable for, compatible, compatible with',
    de: 'passend, passend für, passt, kompatibel, kompatibel mit',
    fr: 'compatible avec',
    it: 'compatibile, compatibile con, adatto',
  },
  // This follows the watch and comes before the thing that is made for it.
  madeFor: {ja: '用, 専用, 対応, 適合'},
  only: {
    en: 'only',
    de: 'nur',
    fr: 'seul, seule, seulement',
    it: 'solo',
    ja: 'のみ',
  },
  pause: {en: ',, ;, |, •, (, ), [, ], -, –, /', ja: '【, 】'},
} satisfies Wordings;

/** Names and idioms that hold a listed word without meaning it. */
export const IDIOMS = {
  name: {
    en: `tag heuer, tag heuer link, big crown, crown guard, crown guards,
      golden bridge, mobile link, black bay, black seal, white birch, red sub,
      new york, glass box, glassbox, 1815, 1858, 1908`,
    de: 'glashütte original',
    fr: 'pour le mérite',
    ja: `コマンダー, コマンド, ブラックベイ, ブラックシール, 白樺, 銀座, 青山,
      アルベルト, ギャラリー, ギャラクシー, バチスカーフ`,
  },
  description: {
    en: `swiss only, only swiss, time only, left hand, three hand, three hands,
      3 hand, 3 hands, two hand, 2 hand, screw down, screw back, full links,
      all links, full link, solid end links, solid link, solid links,
      new style, new model, new generation, new buckle, new clasp, new battery,
      most wanted, vintage inspired, retro inspired, copy of, invoice copy,
      receipt copy, papers copy, a lot of, no date, non date, no holes,
      no hole, in stock, in house, chapter ring, gas tube, open balance,
      o clock, for sale, for trade, for collectors, for collector`,
    de: 'für sammler, ohne datum',
    it: 'solo tempo, no data, senza data, vetro verde',
    ja: `使用, 着用, 採用, 実用, 愛用, 利用, 用品, 軍用, ビジネス用,
      日常生活用, 潜水用, プレゼント用, ギフト用, 贈答用, 信用, 適用,
      専用モデル, ショップ専用, 専用箱, 専用ボックス, 楽対応, ギフト対応,
      ラッピング対応, 配送対応, 電波対応, ベルト調整, バンド調整, コマ調整,
      フルコマ, 余りコマ, あまりコマ, 予備コマ, 余り駒, ケース径, ケースサイズ`,
  },
} satisfies Wordings;
