import {greatest, least} from 'd3-array';
import type {RateHistory} from '../../types/money';
import type {Change, MedianPoint, Quote} from '../../types/prices';
import type {WatchlistItem, WatchlistOrder} from '../../types/watchlist';
import {dayAt} from './dayHelper';
import {holdsDay, unpackPoints} from './pricePackHelper';
import {changeBetween, watchNameOf} from './quoteHelper';
import {foldText} from './textHelper';

export interface WatchedQuote {
  item: WatchlistItem;
  quote: Quote;
  sinceAdded: Change | null;
}

export function newWatchlistItem(
  {reference, latest}: Quote,
  now: number,
): WatchlistItem {
  return {
    referenceId: reference.id,
    addedAt: now,
    medianAtAddUsd: latest?.medianUsd ?? null,
    baselineDay: latest?.day ?? null,
    target: null,
  };
}

/** The point it was added at. If there was none, or it was withdrawn as wrong, the first one since. */
function baselineOf(
  {addedAt, medianAtAddUsd, baselineDay}: WatchlistItem,
  decades: string[],
): MedianPoint | undefined {
  if (baselineDay === null || medianAtAddUsd === null) {
    const history = decades.flatMap(unpackPoints);
    // History imported later can reach back past the day it was added.
    return history.filter(({day}) => day <= dayAt(addedAt)).pop() ?? history[0];
  }
  const stored = {day: baselineDay, medianUsd: medianAtAddUsd};
  return decades.some(packed => holdsDay(packed, baselineDay))
    ? stored
    : decades.flatMap(unpackPoints).find(({day}) => day > baselineDay) ??
        stored;
}

export function changeSinceAdded(
  item: WatchlistItem,
  latest: MedianPoint | null,
  decades: string[],
  rates: RateHistory | null,
): Change | null {
  const baseline = baselineOf(item, decades);
  return latest && baseline && baseline.day <= latest.day
    ? // One day has one rate, so its change needs none.
      changeBetween(baseline, latest, rates) ??
        (baseline.day === latest.day
          ? changeBetween(baseline, latest, null)
          : null)
    : null;
}

const RANKS: Record<WatchlistOrder, (row: WatchedQuote) => number | undefined> =
  {
    added: row => row.item.addedAt,
    sinceAdded: row => row.sinceAdded?.percent,
    month: row => row.quote.change?.percent,
    price: row => row.quote.latest?.medianUsd,
    name: () => 0,
  };

/** Greatest first, unknown last, and ties by name. */
export function sortWatchlist(rows: WatchedQuote[], order: WatchlistOrder) {
  const rankOf = (row: WatchedQuote) =>
    RANKS[order](row) ?? -Number.MAX_SAFE_INTEGER;
  const nameOf = (row: WatchedQuote) => foldText(watchNameOf(row.quote));
  return [...rows].sort(
    (a, b) => rankOf(b) - rankOf(a) || (nameOf(a) < nameOf(b) ? -1 : 1),
  );
}

/** An old figure is no news, so stale quotes do not count. */
export function biggestMovers(quotes: Quote[]) {
  const moving = (direction: Change['direction']) =>
    quotes.filter(
      quote => !quote.isStale && quote.change?.direction === direction,
    );
  const percentOf = (quote: Quote) => quote.change?.percent;
  return {
    rise: greatest(moving('rise'), percentOf),
    fall: least(moving('fall'), percentOf),
  };
}
