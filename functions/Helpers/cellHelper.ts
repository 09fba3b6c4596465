import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';

type DecimalMark = '.' | ',';

const NUMBER_FORMS: [DecimalMark, RegExp][] = [
  [
    '.',
    /^[-+]?(\d+|[1-9]\d{0,2}([, ']\d{2,3})*[, ']\d{3}|(?=\.))(\.\d+)?(e[-+]?\d+)?$/i,
  ],
  [',', /^[-+]?(\d+|[1-9]\d{0,2}([. ']\d{3})+)(,\d+)?(e[-+]?\d+)?$/i],
];

/** What the cell means under each decimal mark that it fits. */
function numberReadings(cell: string) {
  const text = cell
    .normalize('NFKC')
    .trim()
    .replace('−', '-')
    .replace(/’/g, "'");
  return NUMBER_FORMS.filter(([, form]) => form.test(text)).map(([mark]) => ({
    style: mark,
    value: Number(
      text.replace(mark === '.' ? /[, ']/g : /[. ']/g, '').replace(',', '.'),
    ),
  }));
}

/**
 * For figures that nobody groups in thousands, such as coordinates and rates:
 * a lone point or comma is the decimal mark. Null when the cell is no number.
 */
export function readDecimal(cell: string): number | null {
  const readings = numberReadings(cell);
  const reading = readings.find(({style}) => cell.includes(style));
  return (reading ?? readings[0])?.value ?? null;
}

/** A cell that fits two styles takes the one that its column's other cells prove. */
function createColumnReader<Value>(
  column: string[],
  readingsOf: (cell: string) => {style: string; value: Value}[],
  {kind, advice}: {kind: string; advice: string},
) {
  const known = new Map(
    [...new Set(column)].map(cell => [cell, readingsOf(cell)]),
  );
  const proven = new Set(
    [...known.values()].flatMap(readings =>
      readings.length === 1 ? readings.map(({style}) => style) : [],
    ),
  );
  return (cell: string): Value => {
    const readings = known.get(cell) ?? readingsOf(cell);
    const likely = readings.filter(({style}) => proven.has(style));
    const [value, rival] = new Set(
      (likely.length > 0 ? likely : readings).map(reading => reading.value),
    );
    if (value === undefined) {
      throw new Error(
        cell ? `"${cell}" is not a ${kind}` : `a ${kind} is missing`,
      );
    }
    if (rival !== undefined) {
      throw new Error(`"${cell}" could mean ${value} or ${rival}: ${advice}`);
    }
    return value;
  };
}

/** Reads a column's amounts. The reader throws on what is no number, or is ambiguous as 1.226 is. */
export function createNumberReader(column: string[]) {
  return createColumnReader(column, numberReadings, {
    kind: 'number',
    advice: 'write amounts without thousands separators',
  });
}

// Separators are spaces by the time these apply. Two-digit years go first, as "yyyy" takes them too.
const DAY_FORMATS = {
  plain: ['yyyy M d', 'yyyyMMdd', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'],
  dayFirst: ['d M yy', 'd M yyyy'],
  monthFirst: ['M d yy', 'M d yyyy'],
};
const CENTURY_PIVOT = new Date(2020, 0);
const EARLIEST_YEAR = 1900;

function dayReadings(cell: string) {
  // The date counts as it is written, whatever time and zone follow it.
  const date = cell.normalize('NFKC').replace(/,?[T ]\s*\d{1,2}:\d\d.*$/, '');
  const text = date.replace(/[\s,./-]+/g, ' ').trim();
  const isDotted = /^\d+\.\s?\d+\./.test(date);
  return Object.entries(DAY_FORMATS)
    .filter(([style]) => !(isDotted && style === 'monthFirst'))
    .flatMap(([style, patterns]) => {
      const day = patterns
        .map(pattern => parse(text, pattern, CENTURY_PIVOT))
        .find(found => isValid(found) && found.getFullYear() >= EARLIEST_YEAR);
      return day ? [{style, value: format(day, 'yyyy-MM-dd')}] : [];
    });
}

/** Reads a column's dates as YYYY-MM-DD. The reader throws on what is no date, or is ambiguous as 3/4/2025 is. */
export function createDayReader(column: string[]) {
  return createColumnReader(column, dayReadings, {
    kind: 'date',
    advice: 'write dates as YYYY-MM-DD',
  });
}
