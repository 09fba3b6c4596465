import {dayFromIso} from '../../lib/Helpers/dayHelper';
import {readTypedNumber} from '../../lib/Helpers/typedNumberHelper';
import {CURRENCIES} from '../../types/money';
import type {Day} from '../../types/prices';
import {createDayReader, createNumberReader, readDecimal} from './cellHelper';
import {fromEuroRates, type DayRates} from './euroRatesHelper';
import {parseTable, type TableRow} from './tableHelper';

const PROBLEMS_SHOWN = 5;
const AMOUNTS = [
  'low',
  'lowerQuartile',
  'median',
  'upperQuartile',
  'high',
] as const;
const CURRENCY_SIGN = /^(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3})|(?:\p{Sc}|[A-Z]{3})$/u;
const NO_VALUE = /^(n\/?a|nan|null|[-–—])?$/i;

const PRICE_COLUMNS = {
  brand: ['make', 'brand name'],
  refNumber: ['reference', 'ref', 'ref no', 'reference number'],
  date: ['day'],
  median: ['median price', 'price'],
  currency: ['currency code'],
  sampleCount: ['samples', 'listings', 'count'],
  low: ['min', 'lowest'],
  high: ['max', 'highest'],
  lowerQuartile: ['q1', 'p25'],
  upperQuartile: ['q3', 'p75'],
};

export type PriceRow = Record<(typeof AMOUNTS)[number], number | null> & {
  line: number;
  brand: string;
  refNumber: string;
  date: string;
  median: number;
  currency: string;
  sampleCount: number;
};

/** Reads every row, and refuses the whole file when any is wrong. */
export function readEveryRow<
  Row extends {line: number; problem?: string},
  Read,
>(rows: Row[], read: (row: Row) => Read): Read[] {
  if (rows.length === 0) {
    throw new Error('The file has no rows to import.');
  }
  const problems: string[] = [];
  const results = rows.flatMap(row => {
    try {
      if (row.problem) {
        throw new Error(row.problem);
      }
      return [read(row)];
    } catch (error) {
      problems.push(`Line ${row.line}: ${(error as Error).message}.`);
      return [];
    }
  });
  if (problems.length > 0) {
    throw new Error(
      [
        ...problems.slice(0, PROBLEMS_SHOWN),
        `Nothing was imported. Rows to correct: ${problems.length}.`,
      ].join('\n'),
    );
  }
  return results;
}

/** A repeated row is harmless, but two that disagree leave no way to choose. */
export function createRepeatCheck() {
  const seen = new Map<string, {line: number; figures: string}>();
  return (key: string, line: number, value: unknown) => {
    const figures = JSON.stringify(value);
    const earlier = seen.get(key);
    if (earlier && earlier.figures !== figures) {
      throw new Error(
        `line ${earlier.line} has other figures for the same day`,
      );
    }
    seen.set(key, {line, figures});
    return earlier !== undefined;
  };
}

function createPastDateReader(rows: TableRow<'date'>[], today: Day) {
  const readDate = createDayReader(rows.map(row => row.cells.date));
  return (cell: string) => {
    const date = readDate(cell);
    if (dayFromIso(date) > today) {
      throw new Error(`${date} is in the future`);
    }
    return date;
  };
}

const signsByCurrency = new Map<string, string[]>();

function signsOf(currency: string) {
  const signs =
    signsByCurrency.get(currency) ??
    (['code', 'symbol', 'narrowSymbol'] as const).map(currencyDisplay =>
      new Intl.NumberFormat('en-GB', {
        style: 'currency',
        currency,
        currencyDisplay,
      })
        .format(0)
        .replace(/[\d.\s]/g, ''),
    );
  signsByCurrency.set(currency, signs);
  return signs;
}

export function parsePriceFile(text: string, today: Day): PriceRow[] {
  const rows = parseTable(text, {
    columns: PRICE_COLUMNS,
    required: [
      'brand',
      'refNumber',
      'date',
      'median',
      'currency',
      'sampleCount',
    ],
  });
  const unsigned = (cell: string) => cell.replace(CURRENCY_SIGN, '').trim();
  const readDate = createPastDateReader(rows, today);
  const readNumber = createNumberReader(
    rows.flatMap(({cells}) => AMOUNTS.map(column => unsigned(cells[column]))),
  );

  return readEveryRow(rows, ({line, cells}) => {
    const currency = cells.currency.toUpperCase();
    if (!CURRENCIES.includes(currency)) {
      throw new Error(
        `"${cells.currency}" is not a currency with exchange rates`,
      );
    }
    if (!cells.brand || !cells.refNumber) {
      throw new Error('the brand or the reference is missing');
    }
    const sampleCount = readTypedNumber(cells.sampleCount) ?? NaN;
    if (!Number.isInteger(sampleCount)) {
      throw new Error(`"${cells.sampleCount}" is not a count of listings`);
    }
    const amountIn = (cell: string) => {
      const sign = CURRENCY_SIGN.exec(cell)?.[0];
      if (sign && !signsOf(currency).includes(sign)) {
        throw new Error(`"${cell}" is not an amount in ${currency}`);
      }
      return readNumber(unsigned(cell));
    };
    const optional = (cell: string) =>
      NO_VALUE.test(cell) ? null : amountIn(cell);
    const row = {
      line,
      brand: cells.brand,
      refNumber: cells.refNumber,
      date: readDate(cells.date),
      median: amountIn(cells.median),
      currency,
      sampleCount,
      low: optional(cells.low),
      lowerQuartile: optional(cells.lowerQuartile),
      upperQuartile: optional(cells.upperQuartile),
      high: optional(cells.high),
    };
    const amounts = AMOUNTS.flatMap(column => row[column] ?? []);
    if (amounts.some(amount => amount <= 0)) {
      throw new Error('a price must be above zero');
    }
    if (amounts.some((amount, index) => amount < (amounts[index - 1] ?? 0))) {
      throw new Error('the low, quartiles, median and high are out of order');
    }
    return row;
  });
}

/** The ECB's history file: a row a day, with each currency's units per euro. */
export function parseRateFile(text: string, today: Day): DayRates[] {
  const rows = parseTable<string>(text, {
    columns: {
      date: PRICE_COLUMNS.date,
      ...Object.fromEntries(CURRENCIES.map(currency => [currency, []])),
    },
    required: ['date', 'USD'],
  });
  const readDate = createPastDateReader(rows, today);
  const isRepeat = createRepeatCheck();

  return readEveryRow(rows, ({line, cells}) => {
    const date = readDate(cells.date ?? '');
    const perEuro: Record<string, number> = {};
    for (const currency of CURRENCIES) {
      const cell = cells[currency] ?? '';
      const rate = readDecimal(cell);
      if (rate !== null && rate > 0) {
        perEuro[currency] = rate;
      } else if (!NO_VALUE.test(cell)) {
        throw new Error(`"${cell}" is not a rate for ${currency}`);
      }
    }
    const rates = fromEuroRates(dayFromIso(date), perEuro);
    if (!rates || (perEuro.EUR ?? 1) !== 1) {
      throw new Error('it needs rates per euro, with one for USD');
    }
    return isRepeat(date, line, rates) ? [] : rates;
  }).flat();
}
