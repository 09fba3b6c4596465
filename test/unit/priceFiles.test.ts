import {
  createDayReader,
  createNumberReader,
  readDecimal,
} from '../../functions/Helpers/cellHelper';
import {
  parsePriceFile,
  parseRateFile,
} from '../../functions/Helpers/priceFileHelper';
import {FIRST_DAY} from '../support/prices';

const TODAY = FIRST_DAY + 200;
const firstOf = (createReader, column) => createReader(column)(column[0]);
const readPrices = (...rows) =>
  parsePriceFile(
    [
      'Brand;Reference;Date;Median;Currency;Sample count;Low',
      ...rows.map(row => `Marlow;48210;${row}`),
    ].join('\r\n'),
    TODAY,
  );

test('fault 25: 1.226 € is read by the file’s own decimal mark, or refused', () => {
  expect(
    readPrices('2025-01-02;1.226 €;EUR;9', '2025-01-03;1.230,50 €;EUR;9').map(
      row => row.median,
    ),
  ).toEqual([1226, 1230.5]);
  expect(() => readPrices('2025-01-02;1.226 €;EUR;9')).toThrow(
    'Line 2: "1.226" could mean 1.226 or 1226',
  );
});

test.each([
  '12500.5',
  '12500,5',
  '12,500.50',
  '12.500,50',
  '12\u00a0500,5',
  '12’500.50',
  '1.25005E+04',
])('reads the number %s', cell =>
  expect(firstOf(createNumberReader, [cell])).toBe(12500.5),
);

test('a lone mark in an ungrouped figure is its decimal mark', () => {
  expect(
    ['1.181', '1,181', '−6,14', '20,082.05', '', 'N/A'].map(readDecimal),
  ).toEqual([1.181, 1.181, -6.14, 20082.05, null, null]);
});

test.each([
  ['2025-03-04'],
  ['2025/3/4'],
  ['20250304'],
  ['2025-03-04 23:30:00-08:00'],
  ['04.03.2025'],
  ['4 March 2025'],
  ['04-Mar-25'],
  ['Mar 4, 2025'],
  ['04/03/2025', '25/03/2025'],
  ['3/4/25', '3/25/25'],
])('reads the date %s', (...column) =>
  expect(firstOf(createDayReader, column)).toBe('2025-03-04'),
);

test.each([
  ['03/04/2025;9000;USD;9', 'could mean 2025-04-03 or 2025-03-04'],
  ['2025-02-30;9000;USD;9', 'is not a date'],
  ['2031-01-02;9000;USD;9', 'is in the future'],
  ['2025-01-02;;USD;9', 'a number is missing'],
  ['2025-01-02;-5;USD;9', 'above zero'],
  ['2025-01-02;€9000;USD;9', 'is not an amount in USD'],
  ['2025-01-02;9000;AED;9', 'is not a currency with exchange rates'],
  ['2025-01-02;9000;USD;many', 'is not a count'],
  ['2025-01-02;9000;USD;9;9500', 'out of order'],
])('refuses the row %s', (row, cause) =>
  expect(() => readPrices(row)).toThrow(cause),
);

test('reads the bank’s history, with its trailing comma and retired currencies', () => {
  expect(
    parseRateFile(
      'Date,USD,JPY,CYP,ISK,\n2025-01-02,1.25,150,N/A,N/A,\n',
      TODAY,
    ),
  ).toEqual([{day: FIRST_DAY, perUsd: {USD: 1, JPY: 120, EUR: 0.8}}]);
});

test.each([
  ['Date,USD\n2025-01-02,1.1\n2025-01-02,1.2', 'line 2 has other figures'],
  ['Date,USD,EUR\n2025-01-02,1,0.9', 'rates per euro'],
  ['Date,USD\n2025-01-02,0', 'is not a rate for USD'],
  ['Date,USD', 'no rows'],
])('refuses the rates %j', (text, cause) =>
  expect(() => parseRateFile(text, TODAY)).toThrow(cause),
);
