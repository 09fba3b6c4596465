import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readListingsFile} from '../../dev/samples/listingsFile';

const folder = mkdtempSync(join(tmpdir(), 'dialtide-'));
afterAll(() => rmSync(folder, {recursive: true}));

function read(text) {
  writeFileSync(join(folder, 'listings.csv'), text);
  return readListingsFile(join(folder, 'listings.csv'));
}

test.each([
  'title,price,currency\n"Tudor, blue dial",2450.5,EUR\n',
  '\ufeffCurrency;Title;Price\r\neur;Tudor, blue dial;2.450,50 €\r\n',
])('a listings file is read as it was saved: %j', text => {
  expect(read(text)).toMatchObject([
    {
      title: 'Tudor, blue dial',
      price: {amount: 2450.5, currency: 'EUR'},
      form: {dialColour: 'blue'},
    },
  ]);
});

test('rows that cannot be read are counted aloud, and a missing column is refused', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  expect(read('title,price,currency\nOmega,ask,EUR\nTudor,9,EUR')).toHaveLength(
    1,
  );
  expect(warn.mock.calls[0][0]).toContain('1 of 2 rows, first line 2');
  expect(() => read('title,currency\nOmega,EUR')).toThrow(
    'no column named price',
  );
});
