import {decodeBuffer} from 'encoding-sniffer';
import Papa from 'papaparse';
import {wordsOf} from '../../lib/Helpers/textHelper';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 30;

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
  /** Set when the row has a stray separator or quote, so its cells cannot be trusted. */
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
      const hasExtraCells = values
        .slice(header.row.length)
        .some(value => value.trim());
      const problem = misquoted.has(rowIndex)
        ? 'a quote is not closed'
        : hasExtraCells
        ? 'it has more cells than the header'
        : undefined;
      rows.push({line, cells, problem});
    }
    line += rowText.split('\n').length;
  });
  return rows;
}
