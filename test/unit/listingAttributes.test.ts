import fc from 'fast-check';
import {listTerms} from '../../functions/Helpers/lexiconHelper';
import {readAttributes} from '../../functions/Helpers/listingAttributesHelper';
import {
  LISTING_VOCABULARY,
  readTerms,
} from '../../functions/Helpers/listingTermsHelper';
import {listingAttributesSchema} from '../../types/listingAttributes';

test.each([
  'Used Longines Spirit 2021 automatic, steel, blue dial, leather strap, box and papers',
  'Longines Spirit Automatik Edelstahl blaues Zifferblatt Lederarmband Bj.2021 Box & Papiere gebraucht',
  'Longines Spirit automatique acier cadran bleu bracelet cuir 2021 boîte et papiers occasion',
  'Longines Spirit automatico acciaio quadrante blu cinturino pelle 2021 scatola e garanzia usato',
  '【中古】ロンジン スピリット 自動巻き ステンレス ブルー文字盤 革ベルト 2021年 箱・保証書付き',
])('reads everything in "%s"', title => {
  expect(readAttributes(title)).toEqual({
    condition: 'preOwned',
    dialColour: 'blue',
    bracelet: 'leather',
    caseMaterial: 'steel',
    movement: 'automatic',
    year: 2021,
    boxPapers: true,
  });
});

const EXAMPLES = {
  condition: [
    ['Brand new Tissot PRX', 'new'],
    ['Tissot PRX like new', 'preOwned'],
    ['Tissot PRX wie neu', 'preOwned'],
    ['Tissot PRX new, never worn', 'unworn'],
    ['Tissot Seastar, new strap', null],
    ['Tissot Seastar, new leather strap', null],
    ['Tissot Seastar, new battery', null],
    ['Tissot PRX mint green dial', null],
    ['Used Tissot, not running', 'parts'],
  ],
  dialColour: [
    ['Green bezel black dial', 'black'],
    ['Slate Roman dial', 'grey'],
    ['Black dial blue strap', 'black'],
    ['Zifferblatt weiß', 'white'],
    ['Pink mother-of-pearl dial', 'motherOfPearl'],
    ['White gold diamond dial', null],
    ['Tudor Black Bay gilt dial', null],
    ['Blue bezel', null],
  ],
  bracelet: [
    ['Datejust on Jubilee', 'metal'],
    ['Black Bay on bracelet', 'metal'],
    ['Datejust Jubilee dial', null],
    ['Oyster Perpetual 36', null],
    ['Pelagos titanium bracelet', 'metal'],
    ['Daytona Oysterflex', 'rubber'],
    ['Khaki on NATO', 'fabric'],
    ['Steel bracelet and rubber strap', null],
  ],
  caseMaterial: [
    ['Datejust Stahl/Gold', 'twoTone'],
    ['Gold and steel case', 'twoTone'],
    ['Steel, white gold fluted bezel', 'steel'],
    ['Everose Day-Date', 'roseGold'],
    ['Titanium case, steel bracelet', 'titanium'],
    ['Submariner ceramic', null],
    ['Black ceramic case', 'ceramic'],
    ['Rose gold plated', null],
    ['Gold tone stainless steel', null],
  ],
  movement: [
    ['Hand-wound Khaki', 'manual'],
    ['Citizen Eco-Drive', 'quartz'],
    ['Spring Drive automatic', 'springDrive'],
    ['G-Shock with box and manual', null],
    ['自動巻き(手巻き付き)', 'automatic'],
    ['Automatic or quartz', null],
  ],
  year: [
    ['Explorer 03/2019', 2019],
    ['Explorer from 1998, serviced 2024', 1998],
    ['Explorer from 1998, serviced in 2024', 1998],
    ['Explorer warranty until 05/2029', null],
    ['Luminor 1950 from 2016', 2016],
    ['Prospex 1965 Diver', null],
    ['Seamaster from the 1960s', null],
    ['Seamaster 1970’s', null],
    ['Limited 2000 pieces', null],
    ['Zenith 03.2020.670', null],
    ['Casio GA-2000', null],
    ['Santos ref. 1960', null],
  ],
  boxPapers: [
    ['Full set', true],
    ['B&P', true],
    ['Submariner No Date box papers', true],
    ['With box, no papers', false],
    ['Ohne Box und Papiere', false],
    ['Papers only', false],
    ['Watch only', false],
    ['箱あり 保証書なし', false],
    ['With box', null],
  ],
};

describe.each(Object.entries(EXAMPLES))('%s', (attribute, examples) => {
  test.each(examples)('of "%s" is %s', (title, value) => {
    expect(readAttributes(title)[attribute]).toBe(value);
  });
});

test('the order of a title’s clauses changes nothing', () => {
  const clauses = [
    ['condition', 'unworn', 'unworn'],
    ['dialColour', 'green', 'green dial'],
    ['bracelet', 'rubber', 'black rubber strap'],
    ['caseMaterial', 'roseGold', 'rose gold'],
    ['movement', 'manual', 'manual winding'],
    ['year', 2018, '2018'],
    ['boxPapers', true, 'box and papers'],
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(clauses),
      fc.constantFrom(' ', ', ', ' | ', ' - '),
      (chosen, separator) => {
        const read = readAttributes(
          chosen.map(([, , words]) => words).join(separator),
        );
        expect(
          Object.fromEntries(
            Object.entries(read).filter(([, value]) => value !== null),
          ),
        ).toEqual(Object.fromEntries(chosen));
      },
    ),
  );
});

describe('the vocabulary', () => {
  const terms = listTerms(LISTING_VOCABULARY);

  test('gives each phrase one meaning', () => {
    const misread = terms.filter(({text, kind, value}) => {
      const [term, extra] = readTerms(` ${text} `);
      return extra || term?.kind !== kind || term.value !== value;
    });
    expect(misread).toEqual([]);
  });

  test('names each meaning once, whatever its kind', () => {
    const values = Object.values(LISTING_VOCABULARY).flatMap(Object.keys);
    expect(values.filter((value, at) => values.indexOf(value) < at)).toEqual(
      [],
    );
  });

  test('yields valid attributes in any combination', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...terms)), chosen => {
        const read = readAttributes(chosen.map(({text}) => text).join(' '));
        expect(listingAttributesSchema.parse(read)).toEqual(read);
      }),
    );
  });
});
