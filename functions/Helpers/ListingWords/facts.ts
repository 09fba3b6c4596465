import type {Wordings} from '../lexiconHelper';

export const MOVEMENT_TYPES = {
  automatic: {
    en: 'automatic, auto, self winding, selfwinding, self wind',
    de: 'automatik, automatikuhr',
    fr: 'automatique',
    it: 'automatico',
    nl: 'automaat',
    ja: '自動巻, オートマティック, オートマチック',
  },
  manual: {
    en: `manual, manual wind, manual winding, hand wound, handwound, hand wind,
      handwind, hand winding, handwinding, manually wound`,
    de: 'handaufzug',
    fr: 'remontage manuel',
    it: 'manuale',
    es: 'a cuerda',
    ja: '手巻',
  },
  quartz: {
    en: 'quartz, oysterquartz, superquartz, qz, solar, eco drive, kinetic',
    de: 'quarz, quarzuhr',
    it: 'quarzo',
    es: 'cuarzo',
    ja: 'クォーツ, クオーツ, ソーラー, エコドライブ, エコ・ドライブ, 電池式',
  },
  springDrive: {en: 'spring drive, springdrive', ja: 'スプリングドライブ'},
} satisfies Wordings;

export const CONDITION_WORDS = {
  parts: {
    en: `for parts, for spares, for repair, for restoration, parts or repair,
      parts repair, spares or repair, spares or repairs, needs repair,
      not working, non working, not running, non running, non runner, broken,
      faulty`,
    de: 'defekt, defekte, bastler, ersatzteilspender, läuft nicht',
    fr: 'pour pièces, à réparer, en panne',
    it: 'per ricambi, non funzionante, da riparare',
    es: 'para piezas, para reparar, no funciona',
    ja: 'ジャンク, 不動, 部品取り',
  },
  unworn: {
    en: 'unworn, never worn, not worn, unused, never used, nos, new old stock',
    de: 'ungetragen, ungetragene, nie getragen',
    fr: 'jamais porté, jamais portée',
    it: 'mai indossato',
    es: 'sin estrenar',
    nl: 'ongedragen',
    ja: '未使用, デッドストック',
  },
  preOwned: {
    en: `pre owned, preowned, used, worn, second hand, like new, as new,
      near new, almost new, like nos, mint, very good, good condition,
      good conditions, excellent, top condition, top conditions,
      great condition`,
    de: `gebraucht, getragen, wie neu, neuwertig, sehr gut, guter zustand,
      top zustand`,
    fr: 'occasion, comme neuf, comme neuve, bon état',
    it: 'usato, come nuovo, pari al nuovo, secondo polso',
    es: 'usado, como nuevo, segunda mano',
    nl: 'gebruikt',
    ja: '中古, 美品, 良品, 新品同様, 新品仕上, デッドストック級, 未使用に近い',
  },
  new: {
    en: 'new, bnib, nib, nwt',
    de: 'neu, fabrikneu, nagelneu',
    fr: 'neuf, neuve',
    it: 'nuovo',
    es: 'nuevo',
    nl: 'nieuw',
    ja: '新品',
  },
} satisfies Wordings;

/** Whether a watch comes with its box and papers, said in one phrase. */
export const SETS = {
  full: {
    en: 'full set, fullset, complete set, full kit, b&p, b+p, b/p, bnp',
    de: 'komplettset',
    fr: 'set complet',
    it: 'corredo completo',
    ja: 'フルセット, 付属品完備, 箱保',
  },
  bare: {
    en: 'watch only, only watch, head only, naked',
    de: 'nur uhr, nur die uhr',
    fr: 'montre seule',
    it: 'solo orologio',
    es: 'solo reloj',
    ja: '本体のみ, 時計のみ, 付属品なし, 付属品無し',
  },
} satisfies Wordings;
