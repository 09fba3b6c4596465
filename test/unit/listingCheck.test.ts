import {checkListings} from '../../functions/Services/listingCheckService';

const reasonsOf = table => checkListings(table).map(({reason}) => reason);

test('answers each row in order, with null for what a title does not say', () => {
  const [watch, ...others] = checkListings(
    [
      'brand,refNumber,title,price,currency',
      'Tudor,79030N,"Tudor M79030N-0001, unworn, black dial",3100,EUR',
      'Tudor,79030N,Tudor 79030B,,',
      'Sinn,104.010,Armband für Sinn 104.010,90,eur',
    ].join('\n'),
  );
  expect(watch).toEqual({
    matches: true,
    reason: null,
    condition: 'unworn',
    dialColour: 'black',
    bracelet: null,
    caseMaterial: null,
    movement: null,
    year: null,
    boxPapers: null,
  });
  expect(others).toMatchObject([
    {matches: false, reason: 'otherReference'},
    {matches: false, reason: 'part'},
  ]);
});

test('with no reference, asks only whether it is a whole watch', () => {
  expect(reasonsOf('Title\nOris Aquis\nOris Aquis links')).toEqual([
    null,
    'part',
  ]);
});

test('a row with no title matches nothing', () => {
  expect(reasonsOf('brand,title\nTotal,')).toEqual(['otherReference']);
});

test('reads a German spreadsheet’s prices', () => {
  expect(
    reasonsOf(
      [
        'Brand;Reference;Title;Price;Currency',
        'Rolex;116520;Rolex Daytona 116520 white dial;1.900,00 €;EUR',
        'Rolex;116520;Rolex Daytona 116520 white dial;21.900;EUR',
      ].join('\r\n'),
    ),
  ).toEqual(['part', null]);
});

test.each([
  ['16610,Rolex 16610,ask,EUR', 'Line 2: "ask" is not a number.'],
  ['16610,Rolex 16610,9.500,EUR', 'Line 2: "9.500" could mean 9.5 or 9500'],
  ['16610,Rolex 16610,9500,$', 'Line 2: "$" is not a currency code'],
  ['16610,Rolex 16610, boxed,9500,EUR', 'Line 2: it has more cells'],
])('refuses the row %s', (row, message) => {
  expect(() => checkListings(`refNumber,title,price,currency\n${row}`)).toThrow(
    message,
  );
});
