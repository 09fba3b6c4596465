import type {Dealer, DirectoryCopy} from '../../types/dealer';
import type {Coordinates} from '../../types/position';
import {kmBetween} from './geoHelper';
import {scanByDistance} from './nearestScanHelper';
import {once} from './onceHelper';
import {isOpenAt, type WorldClock} from './openingHelper';
import {matchesTyped} from './shopSearchHelper';
import {groupTowns} from './townHelper';

export const NEAR_KM = 25;

function countByBrand(dealers: Dealer[]) {
  const counts = new Map<string, number>();
  dealers.forEach(({brandIds}) =>
    brandIds.forEach(id => counts.set(id, (counts.get(id) ?? 0) + 1)),
  );
  return counts;
}

export function indexDirectory({dealers, manifest}: DirectoryCopy) {
  return {
    dealers,
    sources: manifest.sources,
    ...scanByDistance(dealers),
    brandCounts: once(() => countByBrand(dealers)),
    towns: once(() => groupTowns(dealers)),
  };
}

export type Directory = ReturnType<typeof indexDirectory>;

export interface DealerFilter {
  /** Any of these. With none, every dealer. */
  brandIds: string[];
  /** Only these dealers. */
  dealerIds?: string[];
  /** Only those that are open by this clock. */
  openAt?: WorldClock;
}

export interface NearbyDealer {
  dealer: Dealer;
  km: number;
}

function matches(dealer: Dealer, {brandIds, dealerIds, openAt}: DealerFilter) {
  return (
    (brandIds.length === 0 ||
      brandIds.some(id => dealer.brandIds.includes(id))) &&
    (!dealerIds || dealerIds.includes(dealer.id)) &&
    (!openAt || isOpenAt(dealer, openAt))
  );
}

/** There is no radius, so even a remote place has a nearest dealer. */
export function findNearest(
  directory: Directory,
  origin: Coordinates,
  filter: DealerFilter,
  most: number,
): NearbyDealer[] {
  return directory
    .nearest(origin, most, dealer => matches(dealer, filter))
    .map(dealer => ({dealer, km: kmBetween(origin, dealer)}));
}

/** The shops that Open now hides though they may be open: those that are near, or nearer than the first open one. */
export function countUnknownHours(
  directory: Directory,
  origin: Coordinates,
  filter: DealerFilter,
): number {
  const {openAt, ...anyHours} = filter;
  if (!openAt) {
    return 0;
  }
  const [firstOpen] = findNearest(directory, origin, filter, 1);
  const reachKm = Math.max(NEAR_KM, firstOpen?.km ?? Infinity);
  return directory.countWithin(
    origin,
    reachKm,
    dealer =>
      (!dealer.week || openAt(dealer.timeZone) === null) &&
      matches(dealer, anyHours),
  );
}

export function searchShops(
  directory: Directory,
  text: string,
  origin: Coordinates | undefined,
  most: number,
): Dealer[] {
  const accepts = matchesTyped(text);
  return origin
    ? directory.nearest(origin, most, accepts)
    : directory.dealers.filter(accepts).slice(0, most);
}
