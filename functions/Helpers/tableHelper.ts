import {decodeBuffer} from 'encoding-sniffer';
import Papa from 'papaparse';
import {wordsOf} from '../../lib/Helpers/textHelper';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 30;
const MOST_TYPED_ROWS = 10;

export interface TableShape<Column extends string> {
  /** Each column, with the other headers that mean it. Case, accents and punctuation do not count. */
  columns: Record<Column, string[]>;
  required: NoInfer<Column>[];
}

export interface TableRow<Column extends string> {
  /** Where the row starts in the file, for messages. */
  line: number;
  /** Trimmed, and empty for a column that the file lacks. */
  cells: Record<Column, string>;
  /** Set when the row is cut off or has a stray separator or quote, so its cells cannot be trusted. */
  problem?: string;
}

const headerKey = (header: string) => wordsOf(header).join('');

export function decodeText(bytes: Buffer): string {
  return decodeBuffer(bytes, {defaultEncoding: 'utf-8'});
}

function positionsIn<Column extends string>(
  header: string[],
  {columns}: TableShape<Column>,
) {
  const keys = header.map(headerKey);
  return new Map(
    (Object.keys(columns) as Column[]).map(column => [
      column,
      [column, ...columns[column]]
        .map(name => keys.indexOf(headerKey(name)))
        .find(position => position >= 0),
    ]),
  );
}

/** The header is the first row, under any separator, that names the required columns. */
function findHeader<Column extends string>(
  text: string,
  shape: TableShape<Column>,
) {
  const [best] = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROWS,
    }).data.map((row, rowIndex) => {
      const positions = positionsIn(row, shape);
      const missing = shape.required.filter(
        column => positions.get(column) === undefined,
      );
      const known = [...positions.values()].filter(
        position => position !== undefined,
      ).length;
      return {delimiter, rowIndex, row, positions, missing, known};
    }),
  ).sort(
    (a, b) =>
      a.missing.length - b.missing.length ||
      b.known - a.known ||
      a.rowIndex - b.rowIndex,
  );
  if (!best || best.missing.length > 0) {
    throw new Error(
      `The file has no column named ${(best?.missing ?? shape.required).join(
        ' or ',
      )}.`,
    );
  }
  return best;
}

/** Reads delimited text as people save it: any separator, title lines and empty rows. */
export function parseTable<Column extends string>(
  source: string,
  shape: TableShape<Column>,
): TableRow<Column>[] {
  const text = source.replace(/\r\n?/g, '\n');
  const garbledAt = text.indexOf('\ufffd');
  if (garbledAt >= 0) {
    throw new Error(
      `Line ${
        text.slice(0, garbledAt).split('\n').length
      } is not UTF-8 text. Save the file as CSV UTF-8.`,
    );
  }
  const header = findHeader(text, shape);
  const {data, errors} = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
  });
  const misquoted = new Set(errors.map(error => error.row));
  function problemWith(values: string[], rowIndex: number) {
    const width = header.row.length;
    if (misquoted.has(rowIndex)) {
      return 'a quote is not closed';
    }
    if (values.slice(width).some(value => value.trim())) {
      return 'it has more cells than the header';
    }
    // People who type a file leave out empty cells, but seldom in the last of many rows alone.
    const isCutOff =
      rowIndex === data.length - 1 &&
      rowIndex > header.rowIndex + MOST_TYPED_ROWS &&
      values.length < width &&
      data.slice(-MOST_TYPED_ROWS, -1).every(row => row.length >= width);
    return isCutOff ? 'the file ends in the middle of it' : undefined;
  }
  const headerText = header.row.join('');
  const rows: TableRow<Column>[] = [];
  let line = 1;
  data.forEach((values, rowIndex) => {
    const rowText = values.join('');
    if (
      rowIndex > header.rowIndex &&
      rowText.trim() &&
      rowText !== headerText
    ) {
      const cells = {} as Record<Column, string>;
      header.positions.forEach(
        (position = -1, column) =>
          (cells[column] = values[position]?.trim() ?? ''),
      );
      rows.push({line, cells, problem: problemWith(values, rowIndex)});
    }
    line += rowText.split('\n').length;
  });
  return rows;
}
