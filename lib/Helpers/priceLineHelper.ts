import type {DatedAmount} from '../../types/prices';

const SPARKLINE_INSET = 2;
// A line fills its height only when it moves this much, so that noise looks flat.
const LEAST_SPAN_SHARE = 0.04;

export type Interval = [number, number];

export function linearScale([from, to]: Interval, [start, end]: Interval) {
  return (value: number) =>
    start + (to === from ? 0.5 : (value - from) / (to - from)) * (end - start);
}

/** From the least amount to the greatest, widened where they are close. */
export function amountInterval(amounts: number[]): Interval {
  const low = amounts.reduce((a, b) => Math.min(a, b), Infinity);
  const high = amounts.reduce((a, b) => Math.max(a, b), 0);
  const slack = Math.max(0, high * LEAST_SPAN_SHARE - (high - low)) / 2;
  return [low - slack, high + slack];
}

export function dayInterval(points: {day: number}[]): Interval {
  return [points[0]?.day ?? 0, points[points.length - 1]?.day ?? 0];
}

/** An SVG path. A lone corner gets a line of no length, which round caps draw as a dot. */
export function pathThrough(corners: [x: number, y: number][]): string {
  const steps = corners.map(
    corner =>
      `${Math.round(corner[0] * 10) / 10},${Math.round(corner[1] * 10) / 10}`,
  );
  return `M${steps.join('L')}${steps.length === 1 ? 'h0.01' : ''}`;
}

export function sparklinePath(
  trail: DatedAmount[],
  width: number,
  height: number,
): string {
  const x = linearScale(dayInterval(trail), [
    SPARKLINE_INSET,
    width - SPARKLINE_INSET,
  ]);
  const y = linearScale(amountInterval(trail.map(step => step.amount)), [
    height - SPARKLINE_INSET,
    SPARKLINE_INSET,
  ]);
  return pathThrough(trail.map(step => [x(step.day), y(step.amount)]));
}
