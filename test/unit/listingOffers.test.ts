import fc from 'fast-check';
import {catalogue} from '../../data/catalogue';
import {
  createListingMatcher,
  notAWatchReason,
} from '../../functions/Helpers/listingMatchHelper';
import {MISMATCH_REASONS} from '../../types/listingAttributes';

const daytona = createListingMatcher(
  {brand: 'Rolex', refNumber: '116500LN'},
  catalogue,
);

test.each([
  'Tudor Black Bay 58 79030N on bracelet',
  'Tudor Black Bay 58 79030N with two spare links and a NATO strap',
  'Tudor 79030N black dial steel bracelet 39mm',
  'Tudor 79030N men’s watch box papers',
  'Tudor 79030N box and papers',
  'Tudor 79030N 2022 box, papers, tags, extra links',
  'Tudor Pelagos 25600TN watch only, no box or papers',
  'Tudor Pelagos 25600TN titanium helium valve automatic',
  'Tudor Pelagos 25407N + rubber strap + box',
  'Rolex Submariner No Date 124060 ceramic bezel, all links',
  'Rolex Submariner 124060 full set 12 links',
  'Rolex Explorer II 16570 Swiss only dial',
  'Rolex GMT 16710 Pepsi insert 1999 box and papers',
  'Rolex Datejust 126334 factory dial, not aftermarket',
  'Genuine Rolex Submariner 16610, not a replica',
  'Omega Speedmaster 310.30.42.50.01.002 sapphire crystal manual wind',
  'Omega Seamaster 300M on aftermarket rubber strap',
  'Seiko SPB143 automatic watch for men, 20mm strap',
  'For sale: Seiko SKX007 diver',
  'TAG Heuer Link Calibre 5 WAT2110',
  'Oris Big Crown Pointer Date, power reserve 38 h',
  'Hamilton Khaki Field H69439931 hand-wound 38mm NATO',
  'Omega Seamaster Herrenuhr mit Stahlband und Ersatzgliedern',
  'Nomos Tangente 38 Handaufzug Saphirglas Lederarmband',
  'Rolex Explorer 124270 Zifferblatt schwarz, Box und Papiere',
  'Sinn 556 Armbanduhr für Herren',
  'Montre Cartier Tank Must cadran argenté sur bracelet cuir',
  'Orologio Tudor 79030N con scatola e garanzia',
  'セイコー SARB033 メカニカル 黒文字盤 メンズ 腕時計 あす楽対応 ベルト調整無料',
  'チューダー 79030N 替えベルト付き 未使用',
  '箱・保証書・冊子・純正ストラップ付 オメガ スピードマスター',
  'グランドセイコー SBGA211 本体のみ 中古',
  'セイコー コアショップ専用モデル SPB143 200m潜水用防水 シリコンバンド 腕時計',
  'カシオ Bluetooth対応 電波 ソーラー メンズ 腕時計 ブラック メタルバンド',
  'カシオ GA-2100-1A1JF カーボンコアガード 樹脂バンド 20気圧防水 メンズ',
])('"%s" is a whole watch', title => {
  expect(notAWatchReason(title)).toBeNull();
});

const LEFT_OUT = {
  part: [
    'Steel bracelet for Tudor Black Bay 58 79030N',
    'Tudor 79030N rivet bracelet 20mm',
    'Omega leather strap, brown',
    'Curved rubber strap for Rolex Submariner 126610LN automatic men’s watch',
    'Fits Seiko SKX007 SKX009 sloped ceramic',
    'Rolex Daytona 116500LN dial',
    'Rolex Daytona 116500LN white dial only',
    'Rolex Submariner No Date 124060 bezel',
    'Rolex Submariner 126610LN black ceramic bezel insert',
    'Rolex Submariner 126610LN Glidelock clasp',
    'Rolex Oyster link 126610LN 124060',
    'OEM Omega crystal Speedmaster 311.30.42.30.01.005',
    'Omega 1861 movement taken from a Speedmaster',
    'Genuine Rolex black dial 16610 16800 168000',
    'Seiko SKX007 replacement watch band',
    'Seiko SKX007 watch case with crown',
    'Seiko SKX007 automatic watch, for parts or repair',
    'Panerai PAM00111 brown leather strap 24/22mm',
    'Cartier Santos WSSA0018 OEM alligator strap and buckle',
    'Lederarmband passend für IWC IW371605',
    'Omega Ersatzglied Speedmaster Stahl',
    'Tudor Faltschließe Pelagos 25600TN',
    'Tissot PRX Herrenuhr defekt',
    'Maillon acier Tudor 79030N',
    'Quadrante Rolex Explorer 124270',
    'オメガ スピードマスター用 レザーベルト メンズ 腕時計',
    'ロレックス 126610LN 純正 コマ 1個',
    'セイコー SKX007 腕時計 ジャンク',
  ],
  accessory: [
    'Rolex 126610LN box only',
    'Rolex Submariner 126610LN box and papers, no watch',
    'Empty Omega Moonwatch presentation case',
    'Omega watch box with booklets for Speedmaster',
    'Rolex booklet Submariner 16610',
    'Rolex Daytona 116500LN framed poster',
    'Protective film for Rolex 126610LN',
    'Uhrenbox Tudor Black Bay ohne Uhr',
    'ロレックス 126610LN 対応 保護フィルム',
    'ロレックス 116500LN レンタル 1ヶ月',
  ],
  homage: [
    'Diver automatic 126610LN homage',
    'Super clone Daytona 116500LN full set',
    'Hommage an die 5711 Herrenuhr',
    'サブマリーナ オマージュ 自動巻き 腕時計',
  ],
  modified: [
    'Rolex Datejust 126334 iced out 14 ct',
    'Seiko SKX007 mod, automatic watch',
    'Rolex Day-Date 228238 Diamanten nachbesetzt',
    'カシオ GA-2100 カスタム 腕時計',
  ],
  wanted: [
    'WTB Rolex 126610LN full set',
    'Suche Omega Speedmaster mit Box',
    'ロレックス 116500LN 高価買取',
  ],
  auction: [
    'Tudor 79030N no reserve',
    'Omega Seamaster Auktion ab 1 Euro',
    'セイコー SARB033 1円スタート',
  ],
  otherReference: ['Lot of 4 Seiko divers SKX007', 'Konvolut Seiko SKX007'],
};

describe.each(Object.entries(LEFT_OUT))('left out as %s', (reason, titles) => {
  test.each(titles)('%s', title => {
    expect(notAWatchReason(title)).toBe(reason);
  });
});

test('a lookalike that quotes the reference is a homage', () => {
  expect(daytona({title: 'Panda chronograph 116500LN VK63'})).toBe('homage');
  expect(notAWatchReason('Microbrand diver NH35 automatic')).toBeNull();
});

describe('the asking price', () => {
  const title = 'Rolex Cosmograph Daytona 116500LN white dial';

  test.each([
    [2999, 'EUR', 'part'],
    [450000, 'JPY', 'part'],
    [29990, 'EUR', null],
    [4500000, 'JPY', null],
    [2999, 'KWD', null],
  ])('tells a dial from a watch at %d %s', (amount, currency, reason) => {
    expect(daytona({title, price: {amount, currency}})).toBe(reason);
  });

  test('is held against the brand for a reference outside the catalogue', () => {
    const reasonAt = (brand, refNumber, amount) =>
      createListingMatcher(
        {brand, refNumber},
        catalogue,
      )({
        title: `${brand} vintage ${refNumber} silver dial`,
        price: {amount, currency: 'USD'},
      });
    expect(reasonAt('Rolex', '16030', 450)).toBe('part');
    expect(reasonAt('Rolex', '16030', 3900)).toBeNull();
    expect(reasonAt('Omega', '166.010', 450)).toBeNull();
  });

  test('never decides on its own', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 1e6}), amount => {
        const price = {amount, currency: 'USD'};
        expect(daytona({title: 'Rolex Daytona 116500LN', price})).toBeNull();
        expect(daytona({title: 'Bracelet for Daytona 116500LN', price})).toBe(
          'part',
        );
      }),
    );
  });
});

test('what comes with a watch never turns it into a part', () => {
  const extras = [
    'on bracelet',
    'with box',
    'with spare links',
    'incl. rubber strap',
    'no papers',
    'booklet included',
    'mit Faltschließe',
    '保証書付き',
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(extras), chosen => {
      const title = ['Rolex Daytona 116500LN', ...chosen].join(', ');
      expect(daytona({title})).toBeNull();
    }),
  );
});

test('any text gets an answer, whatever the brand and reference', () => {
  const text = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string(),
    fc.constantFrom('constructor', 'Rolex'),
  );
  fc.assert(
    fc.property(text, text, text, (brand, refNumber, rest) => {
      const matcher = createListingMatcher({brand, refNumber}, catalogue);
      expect([null, ...MISMATCH_REASONS]).toContain(
        matcher({title: `${refNumber} ${rest}`}),
      );
    }),
  );
});
