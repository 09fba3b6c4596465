import type {Wordings} from '../lexiconHelper';

/** Phrases that rule a listing out on their own, by the reason that they give. */
export const VERDICTS = {
  wanted: {
    en: 'wanted, wtb, want to buy, looking for, looking to buy, we buy',
    de: 'suche, suchen, kaufe, ankauf, kaufgesuch, gesuch',
    fr: 'cherche, achète, rachat',
    it: 'cerco, cercasi, compro',
    es: 'busco, se busca',
    nl: 'gezocht, gevraagd',
    ja: `求む, 探しています, 買います, 高価買取, 買取します, 買取価格,
      買取査定`,
  },
  auction: {
    en: 'auction, no reserve, bid, bids, bidding',
    de: 'auktion, versteigerung, gebot, gebote, startgebot, startpreis',
    fr: 'enchère, enchères',
    it: 'asta',
    es: 'subasta',
    nl: 'veiling',
    ja: 'オークション, 入札, 円スタート',
  },
  homage: {
    en: `homage, replica, clone, superclone, fake, counterfeit, copy,
      imitation, lookalike, look alike, dupe, unbranded, sterile,
      clean factory, vsf, noob, dummy`,
    de: 'hommage, replika, replik, nachbau, kopie, fälschung, imitat, attrappe',
    fr: 'réplique, copie',
    it: 'omaggio a, imitazione',
    es: 'homenaje, imitación',
    ja: 'オマージュ, レプリカ, コピー, 模造, 偽物',
  },
  accessory: {
    en: `no watch, without watch, without the watch, watch not included,
      watch is not included, not a watch, empty, repair service,
      polishing service, rental, for rent, deposit, raffle`,
    de: 'ohne uhr, keine uhr, leer, leere, leerbox, mieten, anzahlung',
    fr: 'sans montre, vide',
    it: 'senza orologio, no orologio, vuota, noleggio',
    es: 'sin reloj, vacía',
    ja: `時計なし, 時計無し, 本体なし, 本体無し, 時計は付属しません, 空箱,
      空き箱, 見積, 修理受付, 時計修理, 腕時計修理, レンタル`,
  },
  otherReference: {
    en: 'lot of, job lot, watch lot, two watches, 2 watches, 3 watches',
    de: 'konvolut',
    fr: 'lot de',
    it: 'lotto',
    ja: 'まとめ売り, 本セット',
  },
} satisfies Wordings;

/** Phrases that lean one way without settling it. */
export const HINTS = {
  watch: {
    en: 'watch, watches, wristwatch, timepiece',
    de: '-uhr',
    fr: 'montre',
    it: 'orologio',
    es: 'reloj',
    nl: '-horloge',
  },
  wearing: {
    en: `men, mens, women, womens, ladies, gents, unisex, unpolished, serial,
      year, for men, for women, for ladies, for him, for her`,
    de: 'herren, damen, für herren, für damen, lc100, baujahr, bj',
    fr: 'homme, femme, pour homme, pour femme',
    it: 'uomo, donna, per uomo, per donna, anno, seriale',
    es: 'hombre, mujer, para hombre, para mujer',
    ja: `腕時計, メンズ, レディース, 男性用, 女性用, 紳士用, 婦人用, 男女兼用,
      防水`,
  },
  serviced: {
    en: 'serviced, overhauled, overhaul, rsc',
    de: 'revision, revidiert',
    fr: 'révisée',
    it: 'revisionato',
    ja: 'オーバーホール済',
  },
  partsTrade: {
    en: 'genuine, original, orig, oem, factory sealed, loose, pair, kit',
    de: 'originale, originales, originaler, org, satz',
    fr: 'd origine',
    ja: '純正',
  },
  substitute: {
    en: 'replacement, generic, blister, handmade, refinished',
    de: 'ersatz, austausch, zubehör',
    fr: 'générique, rechange',
    it: 'generico',
    ja: '交換用, 互換, 汎用, 単品',
  },
  calibre: {
    en: 'cal, calib, caliber, calibre, eta',
    de: 'kal, kaliber',
    it: 'calibro',
    ja: 'キャリバー',
  },
  // Makers of lookalikes, and the stock movements that they and modders fit.
  copyTrade: {
    en: `pagani, parnis, san martin, steeldive, addiesdive, heimdallr, bliger,
      corgeut, tandorio, sugess, cadisen, benyar, nh34, nh34a, nh35, nh35a,
      nh36, nh36a, nh38, vk63, vk64, pt5000, dg2813`,
  },
  altered: {
    en: `custom, customs, customized, customised, aftermarket, after market,
      afterset, after set, iced, bust down, bustdown, mod, modded, modified,
      converted, conversion, franken, frankenwatch`,
    de: 'umbau, umgebaut, nachbesetzt, nachträglich, modifiziert',
    fr: 'modifiée, personnalisée',
    it: 'modificato, personalizzato',
    es: 'modificado',
    ja: 'カスタム, アフターダイヤ, 改造, 社外',
  },
} satisfies Wordings;
