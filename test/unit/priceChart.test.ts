import {cumsum, range} from 'd3-array';
import fc from 'fast-check';
import {
  amountAxisOf,
  chartSeriesOf,
  layOutChart,
} from '../../lib/Helpers/priceChartHelper';
import {euroHistory, FIRST_DAY, point} from '../support/prices';

const runSizes = offsets =>
  chartSeriesOf(
    offsets.map(offset => point(offset, 100)),
    'All',
    null,
  ).runs.map(run => run.length);

test('missing days break the line, and a weekly rhythm does not', () => {
  expect(runSizes([0, 1, 2, 4, 5, 6])).toEqual([3, 3]);
  expect(runSizes([0, 1, 2, 12, 22, 23, 24])).toEqual([3, 1, 3]);
  expect(runSizes([0, 7, 14, 21, 28, 29, 30, 31])).toEqual([8]);
  expect(runSizes([0, 7, 14, 42, 49, 56])).toEqual([3, 3]);
  expect(runSizes([0, 400])).toEqual([1, 1]);
});

test('a range ends at the latest point, and has its own low, high and change', () => {
  const history = [
    point(0, 500),
    point(310, 120),
    point(350, 90),
    point(400, 108),
  ];
  expect(chartSeriesOf(history, '3M', null)).toMatchObject({
    low: {median: 90},
    high: {median: 120, day: FIRST_DAY + 310},
    change: {percent: -10},
  });
  expect(chartSeriesOf(history, 'All', null).high.median).toBe(500);
  expect(chartSeriesOf(history.slice(0, 2), '3M', null)).toBeNull();
});

test('fault 21: a missing rate leaves the whole chart in dollars, and says so', () => {
  const history = range(0, 201, 50).map(offset => point(offset, 100));
  const rates = euroHistory({150: 1.25, 200: 2});
  const figuresOf = ({currency, points}) => [
    currency,
    ...points.map(({median}) => median),
  ];
  expect(figuresOf(chartSeriesOf(history, '3M', rates))).toEqual([
    'EUR',
    80,
    50,
  ]);
  expect(figuresOf(chartSeriesOf(history, 'All', rates))).toEqual([
    'USD',
    100,
    100,
    100,
    100,
    100,
  ]);
});

test('every point is drawn inside the plot, and scrubbing over it finds it', () => {
  const step = fc.tuple(
    fc.integer({min: 1, max: 500}),
    fc.integer({min: 50, max: 1e6}),
  );
  fc.assert(
    fc.property(fc.array(step, {minLength: 2}), steps => {
      const offsets = cumsum(steps, ([days]) => days);
      const series = chartSeriesOf(
        steps.map(([, usd], index) => point(offsets[index], usd)),
        'All',
        null,
      );
      const layout = layOutChart(series, amountAxisOf(series, null), {
        width: 300,
        height: 180,
      });
      expect(layout.line + layout.band + layout.dots).not.toMatch(/NaN|-/);
      expect(layout.dayTicks.length).toBeGreaterThan(0);
      expect(layout.pointAt(-50)).toBe(series.points[0]);
      expect(layout.pointAt(900)).toBe(series.points.at(-1));
      series.points.forEach(shown =>
        expect(layout.pointAt(layout.x(shown.day))).toBe(shown),
      );
    }),
  );
});
