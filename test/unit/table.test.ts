import fc from 'fast-check';
import Papa from 'papaparse';
import {decodeText, parseTable} from '../../functions/Helpers/tableHelper';

const SHAPE = {
  columns: {name: ['shop'], lat: ['latitude'], note: []},
  required: ['name', 'lat'],
};

test('finds the header below a title, by any of its names, and counts lines', () => {
  const rows = parseTable(
    'Our shops, 2026\r\n\r\n SHOP ;Latitude\r\n"Two\r\nlines";46,2\r\n;\r\nB;47\r\n',
    SHAPE,
  );
  expect(rows).toEqual([
    {line: 4, cells: {name: 'Two\nlines', lat: '46,2', note: ''}},
    {line: 7, cells: {name: 'B', lat: '47', note: ''}},
  ]);
});

test('reads UTF-16, and refuses text that would be garbled', () => {
  expect(
    parseTable(
      decodeText(Buffer.from('\ufeffname\tlat\nZürich\t47', 'utf16le')),
      SHAPE,
    )[0].cells.name,
  ).toBe('Zürich');
  expect(() =>
    parseTable(decodeText(Buffer.from('name,lat\nZürich,47', 'latin1')), SHAPE),
  ).toThrow('Line 2 is not UTF-8');
});

test('names a missing column, and marks rows that lost their shape', () => {
  expect(() => parseTable('name,city\nA,B', SHAPE)).toThrow(
    'no column named lat',
  );
  expect(
    parseTable('name,lat\nA,46,2\n"B,47', SHAPE).map(row => row.problem),
  ).toEqual(['it has more cells than the header', 'a quote is not closed']);
});

test('the separator and the line ending never change the cells', () => {
  const cell = fc.stringMatching(/^[a-z][a-z,;"| ]{0,8}[a-z]$/);
  fc.assert(
    fc.property(
      fc.array(fc.record({name: cell, lat: cell, note: cell}), {minLength: 1}),
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n'),
      (rows, delimiter, newline) => {
        expect(
          parseTable(Papa.unparse(rows, {delimiter, newline}), SHAPE).map(
            row => row.cells,
          ),
        ).toEqual(rows);
      },
    ),
  );
});

test('marks the row in which a long file was cut off, but not a short typed row', () => {
  const lastProblem = text => parseTable(text, SHAPE).at(-1).problem;
  const long = `name,lat,note\n${'A,46.25,ok\n'.repeat(20)}`;
  expect(lastProblem(`${long}B,4`)).toBe('the file ends in the middle of it');
  expect(lastProblem(`${long}B,47\n`)).toBeUndefined();
  expect(lastProblem('name,lat,note\nA,46,ok\nB,47')).toBeUndefined();
});
