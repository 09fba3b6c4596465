import type {Dealer, DirectoryCopy} from '../../types/dealer';
import type {Coordinates} from '../../types/position';
import {indexByDistance, kmBetween} from './geoHelper';
import {once} from './onceHelper';
import {openingOf, type WorldClock} from './openingHelper';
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
    nearest: indexByDistance(dealers),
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
    (!openAt || openingOf(dealer, openAt)?.isOpen === true)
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
    .nearest(origin, {most, accepts: dealer => matches(dealer, filter)})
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
  return directory.dealers.filter(
    dealer =>
      matches(dealer, anyHours) &&
      kmBetween(origin, dealer) <= reachKm &&
      !openingOf(dealer, openAt),
  ).length;
}

export function searchShops(
  directory: Directory,
  text: string,
  origin: Coordinates | undefined,
  most: number,
): Dealer[] {
  const accepts = matchesTyped(text);
  return origin
    ? directory.nearest(origin, {most, accepts})
    : directory.dealers.filter(accepts).slice(0, most);
}
