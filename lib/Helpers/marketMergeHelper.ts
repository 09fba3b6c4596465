import type {MarketSource} from '../../types/listing';
import type {
  FoundListing,
  MarketSearch,
  MarketSort,
  SourceResult,
} from '../../types/market';

/** A source with this many listings waiting their turn is not asked for more yet. */
const ENOUGH_WAITING = 20;
const MOST_FRUITLESS_PAGES = 2;

const byRank = (a: FoundListing, b: FoundListing) =>
  (a.rank ?? Number.MAX_VALUE) - (b.rank ?? Number.MAX_VALUE);

function takeTurns(lanes: FoundListing[][]) {
  const length = Math.max(...lanes.map(lane => lane.length));
  return Array.from({length}, (_, turn) =>
    lanes.flatMap(lane => lane[turn] ?? []),
  ).flat();
}

/** Listings with no date keep their turns, while those with no comparable price go last. */
function putInOrder(listings: FoundListing[], sort: MarketSort) {
  const ordered = [...listings].sort(byRank);
  let next = 0;
  return sort === 'newest'
    ? listings.map(listing =>
        listing.rank === null ? listing : ordered[next++] ?? listing,
      )
    : ordered;
}

/**
 * Joins the rounds of a search into one list. A listing waits until no source's
 * later page can come before it, so that more results only add to the end. A
 * source whose pages keep bringing nothing stops holding the others up.
 */
export function mergeRounds(
  rounds: SourceResult[][],
  sort: MarketSort,
  showsUnconfirmed: boolean,
) {
  const latest = new Map<MarketSource, SourceResult & {fruitless: number}>();
  const seen = new Set<string>();
  const shown: FoundListing[] = [];
  let waiting: FoundListing[] = [];
  let edge = Infinity;
  let hiddenCount = 0;
  let fruitlessRounds = 0;

  function admit(result: SourceResult) {
    const fresh = result.listings.filter(
      ({id}) => !seen.has(id) && seen.add(id),
    );
    const kept = fresh.filter(
      ({isConfirmed}) => isConfirmed || showsUnconfirmed,
    );
    const fruitless =
      kept.length > 0 ? 0 : (latest.get(result.source)?.fruitless ?? 0) + 1;
    hiddenCount += fresh.length - kept.length;
    latest.set(result.source, {...result, fruitless});
    return kept;
  }

  for (const round of rounds) {
    const lanes = round.map(admit);
    edge = Math.min(
      ...[...latest.values()].map(({nextPage, nextRank, fruitless}) =>
        nextPage === null || fruitless >= MOST_FRUITLESS_PAGES
          ? Infinity
          : nextRank ?? Infinity,
      ),
    );
    const ranked = [...waiting, ...lanes.flat()]
      .filter(({rank}) => rank !== null)
      .sort(byRank);
    const due = ranked.filter(({rank}) => rank !== null && rank <= edge);
    const added = takeTurns([
      due,
      ...lanes.map(lane => lane.filter(({rank}) => rank === null)),
    ]);
    waiting = ranked.slice(due.length);
    fruitlessRounds = added.length > 0 ? 0 : fruitlessRounds + 1;
    shown.push(...added);
  }

  const nextPages: MarketSearch['pages'] = {};
  latest.forEach(({nextPage, nextRank}, source) => {
    const own = waiting.filter(listing => listing.source === source);
    if (
      nextPage !== null &&
      (nextRank === edge || own.length < ENOUGH_WAITING)
    ) {
      nextPages[source] = nextPage;
    }
  });

  return {
    listings: putInOrder(shown, sort),
    /** Listings left out because they do not say whether they fit. */
    hiddenCount,
    unavailable: [...latest.keys()].filter(
      source => !latest.get(source)?.isAvailable,
    ),
    nextPages: Object.keys(nextPages).length > 0 ? nextPages : undefined,
    /** False once going on would only spend the marketplaces' quotas. */
    isWorthGoingOn: fruitlessRounds < MOST_FRUITLESS_PAGES,
  };
}
