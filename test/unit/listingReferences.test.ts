import fc from 'fast-check';
import {catalogue} from '../../data/catalogue';
import {createListingMatcher} from '../../functions/Helpers/listingMatchHelper';
import {wordsOf} from '../../lib/Helpers/textHelper';

const {references} = catalogue;
const reasonFor = (brand, refNumber, title) =>
  createListingMatcher({brand, refNumber}, catalogue)({title});
const titleOf = ({brandId, name, refNumber}) =>
  `${
    catalogue.brands.find(({id}) => id === brandId).name
  } ${name} ${refNumber}`;

describe('the tracked references', () => {
  test('are at least 60, of at least 15 brands in the directory', () => {
    const tracked = references.filter(reference => reference.tracked);
    const brandIds = [...new Set(tracked.map(({brandId}) => brandId))];
    expect(tracked.length).toBeGreaterThanOrEqual(60);
    expect(brandIds.length).toBeGreaterThanOrEqual(15);
    expect(catalogue.brands.map(({id}) => id)).toEqual(
      expect.arrayContaining(brandIds),
    );
  });

  test('each have their own id, a nickname and a price band', () => {
    expect(new Set(references.map(({id}) => id)).size).toBe(references.length);
    for (const {
      id,
      brandId,
      refNumber,
      nicknames,
      priceBandUsd,
    } of references) {
      expect(id).toBe([brandId, ...wordsOf(refNumber)].join('-'));
      expect(nicknames).not.toEqual([]);
      expect(priceBandUsd.high).toBeGreaterThan(2 * priceBandUsd.low);
    }
  });

  test('each match their own title and that of no other', () => {
    for (const {id, brandId: brand, refNumber} of references) {
      const matcher = createListingMatcher({brand, refNumber}, catalogue);
      const matched = references.filter(
        other => !matcher({title: `${titleOf(other)} ${other.nicknames[0]}`}),
      );
      expect(matched.map(other => other.id)).toEqual([id]);
    }
  });
});

test.each([
  ['Tudor', '79030N', 'Tudor BB58 M79030N-0001 from 2021'],
  ['Tudor', 'M79030N-0001', 'Tudor BB58 79030N from 2021'],
  ['Rolex', '126610LN', 'Rolex Sub Date 126610 LN, worn twice'],
  ['Rolex', '126610LN', 'ROLEX Sub Ref126610ln'],
  ['Rolex', '126610LN', 'ロレックス　１２６６１０ＬＮ　ランダム番'],
  ['Rolex', 'Ref. 126610LN', 'Rolex Submariner126610LN'],
  ['Rolex', '16610', 'Rolex Sub 16610T, engraved rehaut'],
  ['Rolex', '16710', 'Rolex GMT 16710BLRO from a collection'],
  ['Rolex', '16233', 'ロレックス デイトジャスト 16233G 中古'],
  ['Rolex', '5513', 'Rolex 5513 meters first, lovely patina'],
  ['Rolex', '126710BLRO', 'Rolex GMT 126710 Pepsi, June 2022'],
  ['Rolex', '126610LV', 'Rolex 126610LV, successor to 116610LV'],
  ['Panerai', 'PAM00111', 'Officine Panerai Pam 111 sandwich'],
  ['Panerai', 'PAM111', 'Officine Panerai PAM00111 sandwich'],
  ['Jaeger-LeCoultre', 'Q3978480', 'JLC Reverso 3978480'],
  ['JLC', '3978480', 'JLC Reverso Q3978480'],
  ['IWC', 'IW371605', 'IWC Portugieser 3716-05'],
  ['Omega', '310.30.42.50.01.002', 'Omega Moonwatch 31030425001002'],
  ['Omega', '31030425001002', 'Omega Moonwatch 310.30.42.50.01.002'],
  ['Omega', '3570.50', 'Omega Speedmaster 3570.50.00'],
  ['Seiko', 'SKX007', 'Seiko diver SKX007K2'],
  ['Casio', 'GA-2100-1A1', 'G-Shock GA2100-1A1ER all black'],
  ['Breitling', 'AB0138', 'Breitling Navitimer AB0138211B1P1'],
  ['Audemars Piguet', '15500ST', 'AP Royal Oak 15500ST.OO.1220ST.03'],
  ['Patek Philippe', '5711/1A', 'Patek Nautilus 5711-1A-010'],
  ['A. Lange & Sohne', '191.032', 'Lange 1 in pink gold, 191.032E'],
  ['Grand Seiko', 'SBGA211', 'Seiko Grand Seiko Snowflake SBGA211G'],
  ['Grand Seiko', 'SBGA211', 'SEIKO セイコー グランドセイコー SBGA211'],
  ['Tudor', '79090', 'Rolex Tudor Submariner 79090'],
  ['Unlisted Works', 'UW-12/B', 'Unlisted Works field watch UW12B'],
  ['', '116234', 'Datejust 116234 fluted'],
])('%s %s is offered by "%s"', (brand, refNumber, title) => {
  expect(reasonFor(brand, refNumber, title)).toBeNull();
});

test.each([
  ['Rolex', '126610LN', 'Rolex Sub Date 126610LV'],
  ['Rolex', '126610LN', 'Rolex Sub Date 126610'],
  ['Rolex', '16610', 'Rolex Sub Date 116610LN'],
  ['Rolex', '16610', 'Rolex Sub Date 16610-LV'],
  ['Rolex', '16610', 'Rolex Sub Date 16610T Kermit'],
  ['Rolex', '14060', 'Rolex Sub 14060M'],
  ['Rolex', '116400', 'Rolex Milgauss 116400 GV'],
  ['Rolex', '1675', 'Rolex GMT 16753'],
  ['Rolex', '126710BLNR', 'Rolex GMT 126710GRNR'],
  ['Rolex', '126710BLRO', 'Rolex GMT 126710 BLNR, swap for a Pepsi'],
  ['Rolex', '1530', 'Rolex Air-King 5500 cal. 1530'],
  ['Rolex', '5500', 'Rolex Datejust, was $5500'],
  ['Rolex', '116610LV', 'Rolex 126610LV green 116610LV 16610LV'],
  ['Rolex', '124060', 'Rolex Sub 114060, like the 124060'],
  ['Rolex', '124060', 'Diver 124060 style, 41 mm'],
  ['Rolex', '16610', 'Tissot Seastar 16610 quartz'],
  ['Rolex', '126610LN', 'Tissot diver, Rolex 126610LN size'],
  ['Panerai', 'PAM00111', 'Panerai PAM01111'],
  ['Omega', '310.30.42.50.01.002', 'Omega Moonwatch 310.30.42.50.01.001'],
  ['Patek Philippe', '5711/1A', 'Patek Nautilus 5711/1R-001'],
  ['Casio', 'GA-2100-1A', 'Casio GA-2100-1A1ER'],
  ['Seiko', 'SKX007', 'Seiko diver SKX009K2'],
  ['Rolex', '(*', 'Rolex Sub (* 126610LN'],
])('%s %s is not offered by "%s"', (brand, refNumber, title) => {
  expect(reasonFor(brand, refNumber, title)).toBe('otherReference');
});

test('a reference matches whatever its case, width and separators', () => {
  const widen = text =>
    text.replace(/[!-~]/g, sign =>
      String.fromCharCode(sign.charCodeAt(0) + 0xfee0),
    );
  fc.assert(
    fc.property(
      fc.constantFrom(...references),
      fc.constantFrom('', ' ', '-', '.', '/'),
      fc.constantFrom(widen, text => text.toLowerCase(), String),
      (reference, separator, restyle) => {
        const refNumber = reference.refNumber.replace(/\W/g, separator);
        const title = restyle(titleOf({...reference, refNumber}));
        expect(
          reasonFor(reference.brandId, reference.refNumber, title),
        ).toBeNull();
      },
    ),
  );
});

test('one more digit at either end makes another reference', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...references),
      fc.integer({min: 1, max: 9}),
      fc.boolean(),
      ({brandId, refNumber}, digit, isBefore) => {
        const longer = isBefore ? digit + refNumber : refNumber + digit;
        expect(reasonFor(brandId, refNumber, `Watch ${longer}`)).toBe(
          'otherReference',
        );
      },
    ),
  );
});
