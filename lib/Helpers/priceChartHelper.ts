import {bisector, greatest, least, range, ticks} from 'd3-array';
import type {RateHistory} from '../../types/money';
import type {Change, Day, PricePoint} from '../../types/prices';
import {dayAt, partsOfDay} from './dayHelper';
import {
  amountInterval,
  dayInterval,
  linearScale,
  pathThrough,
  type Interval,
} from './priceLineHelper';
import {changeBetween} from './quoteHelper';
import {rateOn} from './rateHistoryHelper';

export const CHART_RANGES = ['3M', '6M', '1Y', 'All'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAYS = {'3M': 92, '6M': 183, '1Y': 366, All: Infinity};
const LONGEST_JOINED_DAYS = 45;
const GAP_FACTOR = 1.5;
const INSET = 8;
// A target further off than this would flatten the line, so only the legend names it.
const TARGET_REACH = 0.25;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120];
const MOST_DAY_TICKS = 5;

export interface ChartPoint {
  day: Day;
  median: number;
  middleHalf: Interval | null;
  sampleCount: number;
}

export interface ChartSeries {
  currency: string;
  points: ChartPoint[];
  /** The same points, split wherever days are missing. */
  runs: ChartPoint[][];
  low: ChartPoint;
  high: ChartPoint;
  change: Change | null;
}

/** A gap is a step well above the usual ones on either side, so weekly history stays joined. */
function followsGap(points: {day: Day}[], index: number) {
  const stepTo = (at: number) =>
    (points[at]?.day ?? NaN) - (points[at - 1]?.day ?? NaN);
  const step = stepTo(index);
  if (step === 1 || step > LONGEST_JOINED_DAYS) {
    return step > 1;
  }
  const usualOn = (side: number) => {
    const steps = [1, 2, 3]
      .map(distance => stepTo(index + side * distance))
      .filter(Boolean)
      .sort((a, b) => a - b);
    return steps[Math.floor((steps.length - 1) / 2)] ?? 0;
  };
  return step > GAP_FACTOR * (Math.max(usualOn(-1), usualOn(1)) || step);
}

function splitRuns<Point>(
  points: Point[],
  startsRun: (index: number) => boolean,
) {
  const runs: Point[][] = [];
  points.forEach((point, index) => {
    if (index === 0 || startsRun(index)) {
      runs.push([]);
    }
    runs[runs.length - 1]?.push(point);
  });
  return runs;
}

/**
 * The range that ends at the latest point, each point at its own day's rate. It stays
 * in dollars when any of them has no rate, and is null with fewer than two points.
 */
export function chartSeriesOf(
  history: PricePoint[],
  chartRange: ChartRange,
  wantedRates: RateHistory | null,
): ChartSeries | null {
  const start = dayInterval(history)[1] - RANGE_DAYS[chartRange];
  const shown = history.filter(point => point.day >= start);
  const rates = shown.every(point => rateOn(wantedRates, point.day))
    ? wantedRates
    : null;
  const points = shown.map((point): ChartPoint => {
    const rate = rateOn(rates, point.day) ?? 1;
    const {lowerQuartileUsd: lower, upperQuartileUsd: upper} = point;
    return {
      day: point.day,
      median: point.medianUsd * rate,
      middleHalf: lower && upper ? [lower * rate, upper * rate] : null,
      sampleCount: point.sampleCount,
    };
  });
  const [first, last] = [shown[0], shown[shown.length - 1]];
  const low = least(points, point => point.median);
  const high = greatest(points, point => point.median);
  return first && last && low && high && first !== last
    ? {
        currency: rates?.currency ?? 'USD',
        points,
        runs: splitRuns(points, index => followsGap(points, index)),
        low,
        high,
        change: changeBetween(first, last, rates),
      }
    : null;
}

/** A year, unless that holds too little of the history to draw. */
export function openingRangeOf(history: PricePoint[]): ChartRange {
  const [before, latest] = dayInterval(history.slice(-2));
  return latest - before > RANGE_DAYS['1Y'] ? 'All' : '1Y';
}

/** Starts of months or of years, or the two ends of a span too short for those. */
function dayTicks([first, last]: Interval) {
  const monthAt = (day: Day) =>
    partsOfDay(day).year * 12 + partsOfDay(day).month;
  const months = range(monthAt(first - 1) + 1, monthAt(last) + 1);
  if (months.length < 2) {
    return [first, last].map(day => ({day, unit: 'day' as const}));
  }
  const step = MONTH_STEPS.find(size => months.length / size <= MOST_DAY_TICKS);
  return months
    .filter(month => month % (step ?? months.length) === 0)
    .map(month => ({
      day: dayAt(Date.UTC(Math.floor(month / 12), month % 12)),
      unit: month % 12 === 0 ? ('year' as const) : ('month' as const),
    }));
}

/** The amounts that the chart spans, and the round ones among them. */
export function amountAxisOf({points}: ChartSeries, target: number | null) {
  let [low, high] = amountInterval(
    points.flatMap(point => point.middleHalf ?? point.median),
  );
  if (
    target &&
    target >= low * (1 - TARGET_REACH) &&
    target <= high * (1 + TARGET_REACH)
  ) {
    [low, high] = amountInterval([low, high, target]);
  }
  return {low, high, ticks: ticks(low, high, 4).filter(Number.isInteger)};
}

export function layOutChart(
  {points, runs}: ChartSeries,
  axis: {low: number; high: number},
  size: {width: number; height: number},
) {
  const days = dayInterval(points);
  const across: Interval = [INSET / 2, size.width - INSET];
  const x = linearScale(days, across);
  const y = linearScale([axis.low, axis.high], [size.height - INSET, INSET]);
  const edge = (run: ChartPoint[], side: 0 | 1) =>
    run.map(
      (point): Interval => [x(point.day), y(point.middleHalf?.[side] ?? 0)],
    );
  const byDay = bisector((point: ChartPoint) => point.day);
  const lineThrough = (chosen: ChartPoint[][]) =>
    chosen
      .map(run =>
        pathThrough(run.map(point => [x(point.day), y(point.median)])),
      )
      .join('');
  return {
    ...size,
    x,
    y,
    days,
    dayTicks: dayTicks(days),
    line: lineThrough(runs.filter(run => run.length > 1)),
    dots: lineThrough([
      ...runs.filter(run => run.length === 1),
      points.slice(-1),
    ]),
    band: runs
      .flatMap(run =>
        splitRuns(
          run,
          index => !run[index]?.middleHalf || !run[index - 1]?.middleHalf,
        ),
      )
      .filter(run => run.length > 1)
      .map(
        run => `${pathThrough([...edge(run, 1), ...edge(run, 0).reverse()])}Z`,
      )
      .join(''),
    pointAt: (offset: number) =>
      points[byDay.center(points, linearScale(across, days)(offset))],
  };
}

export type ChartLayout = ReturnType<typeof layOutChart>;
