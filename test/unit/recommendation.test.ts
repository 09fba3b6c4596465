import fc from 'fast-check';
import {catalogue} from '../../data/catalogue';
import {
  readRecommendations,
  withoutLinks,
} from '../../functions/Helpers/recommendationHelper';

const pick = (brand, refNumber, more = {}) => ({
  brand,
  model: 'Model',
  refNumber,
  reason: 'It fits.',
  ...more,
});
const FILLERS = ['1', '2', '3'].map(refNumber => pick('Omega', refNumber));
const read = picks => readRecommendations({picks}, catalogue.brands);

test('brands are matched to the directory however they are spelt, and the rest are dropped', () => {
  const picks = [
    'a. lange and sohne',
    'Rolexx',
    'JLC',
    'Grand',
    'TAG-Heuer',
    '',
  ].map(brand => pick(brand, '1'));
  expect(read(picks).map(watch => watch.brandId)).toEqual([
    'a-lange-sohne',
    'jaeger-lecoultre',
    'tag-heuer',
  ]);
});

test('there are 3 to 6 different watches, or the answer is refused', () => {
  expect(
    read([...'123456789'].map(refNumber => pick('Tudor', refNumber))),
  ).toHaveLength(6);
  expect(() =>
    read([
      pick('Tudor', '79030N'),
      pick('tudor', 'Ref. 79030-n'),
      pick('Omega', '1'),
      null,
    ]),
  ).toThrow('only 2');
});

test('a card names its brand once, keeps only specs that it understands, and has no link', () => {
  const [card] = read([
    pick('Tudor', 'Ref. 79030N', {
      model: 'Tudor Black Bay 58',
      reason: 'Slim for a diver (https://shop.test/bb58).',
      url: 'https://shop.test/bb58',
      caseSizeMm: 39,
      waterResistanceM: 0,
      movement: 'other',
      dialColour: 'black',
      complications: ['gmt', 'other', 'gmt'],
    }),
    ...FILLERS,
  ]);
  expect(card).toEqual({
    brandId: 'tudor',
    referenceName: 'Tudor Black Bay 58',
    refNumber: '79030N',
    reason: 'Slim for a diver.',
    specs: {
      caseSizeMm: 39,
      waterResistanceM: null,
      caseMaterial: null,
      dialColour: 'black',
      bracelet: null,
      movement: null,
      complications: ['gmt'],
    },
  });
});

test.each([
  ['See [the maker](https://shop.test/a) first.', 'See the maker first.'],
  ['A <a href="https://shop.test">fine</a> watch', 'A fine watch'],
  ['Fine. www.shop.test/a?b=1', 'Fine.'],
  ['Fine. Watch-Shop.example/deal', 'Fine.'],
  ['Fine. SHOP.EXAMPLE.COM', 'Fine.'],
  ['Fine. x.test/a', 'Fine.'],
  ['Fine. sales@shop.test', 'Fine.'],
])('the link in %j is dropped', (text, clean) => {
  expect(withoutLinks(text)).toBe(clean);
});

test.each([
  'F.P.Journe, e.g. the 38.5mm, c.1970',
  '15500ST.OO.1220ST.01',
  '542.NX.1171.RX',
  ...catalogue.references
    .map(({refNumber}) => refNumber)
    .filter(refNumber => refNumber.includes('/')),
])('%j is no link', text => {
  expect(withoutLinks(text)).toBe(text);
});

test('no web address survives', () => {
  fc.assert(
    fc.property(fc.webUrl({withQueryParameters: true}), url => {
      expect(withoutLinks(`Buy ${url} today`)).toBe('Buy today');
    }),
  );
});
