import {minIndex, range} from 'd3-array';
import {CHANGE_DAYS} from '../../lib/Helpers/quoteHelper';
import type {PriceCheck, PricePoint, PriceSummary} from '../../types/prices';

const TRAIL_STEPS = 15;

export function isImported(point: PricePoint): boolean {
  return Object.keys(point.sourceCounts).length === 0;
}

/** An import replaces earlier imports, but never a collected point, which cannot be rebuilt. */
export function withImported(history: PricePoint[], imported: PricePoint[]) {
  const collected = history.filter(point => !isImported(point));
  const byDay = new Map(
    [...history, ...imported, ...collected].map(point => [point.day, point]),
  );
  return [...byDay.values()].sort((a, b) => a.day - b.day);
}

export function summaryOf(
  history: PricePoint[],
  check: PriceCheck | null,
): PriceSummary {
  const latest = history.at(-1);
  if (!latest) {
    return {latest: null, trail: [], check};
  }
  const nearest = minIndex(history.slice(0, -1), point =>
    Math.abs(latest.day - CHANGE_DAYS - point.day),
  );
  const span = history.slice(Math.max(0, nearest));
  const shown = new Set(
    range(TRAIL_STEPS + 1).map(step =>
      Math.round((step / TRAIL_STEPS) * (span.length - 1)),
    ),
  );
  return {
    latest,
    trail: span
      .filter((_, index) => shown.has(index))
      .map(point => [point.day, point.medianUsd]),
    check,
  };
}
