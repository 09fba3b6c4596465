import type {Dealer, DirectoryCopy} from '../../types/dealer';
import type {Coordinates} from '../../types/position';
import {kmBetween} from './geoHelper';
import {scanByDistance} from './nearestScanHelper';
import {once} from './onceHelper';
import {isOpenAt, type WorldClock} from './openingHelper';
import {indexSearchTexts} from './shopSearchHelper';
import {groupTowns} from './townHelper';

export const NEAR_KM = 25;

function listRowsByBrand(dealers: Dealer[]) {
  const rowsByBrand = new Map<string, number[]>();
  dealers.forEach(({brandIds}, row) =>
    brandIds.forEach(id => {
      const rows = rowsByBrand.get(id) ?? [];
      rows.push(row);
      rowsByBrand.set(id, rows);
    }),
  );
  return rowsByBrand;
}

/** Many shops keep the same hours in the same zone, and one of them can answer for all. */
function groupBySchedule(dealers: Dealer[]) {
  const examples: Dealer[] = [];
  const numberByKey = new Map<string, number>();
  const scheduleOfRow = dealers.map(dealer => {
    const key = dealer.week
      ? `${dealer.timeZone} ${dealer.hours ?? dealer.week}`
      : '';
    const schedule = numberByKey.get(key) ?? examples.push(dealer) - 1;
    numberByKey.set(key, schedule);
    return schedule;
  });
  return {examples, scheduleOfRow};
}

/** Searches read compact columns, since visiting every dealer's object is what takes the time. */
export function indexDirectory({dealers, manifest}: DirectoryCopy) {
  const rowsByBrand = once(() => listRowsByBrand(dealers));
  return {
    dealers,
    sources: manifest.sources,
    ...scanByDistance(dealers),
    rowsByBrand,
    brandCounts: once(
      () =>
        new Map(Array.from(rowsByBrand(), ([id, rows]) => [id, rows.length])),
    ),
    schedules: once(() => groupBySchedule(dealers)),
    textIndex: once(() =>
      indexSearchTexts(dealers.map(dealer => dealer.searchText)),
    ),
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

function rowsWhoseHours(
  directory: Directory,
  fit: (dealer: Dealer) => boolean,
) {
  const {examples, scheduleOfRow} = directory.schedules();
  const fits = new Array<boolean | null>(examples.length).fill(null);
  return (row: number) => {
    const schedule = scheduleOfRow[row] as number;
    return (fits[schedule] ??= fit(examples[schedule] as Dealer));
  };
}

function rowsWithAnyBrand(directory: Directory, brandIds: string[]) {
  const marks = new Uint8Array(directory.dealers.length);
  brandIds.forEach(id =>
    directory
      .rowsByBrand()
      .get(id)
      ?.forEach(row => (marks[row] = 1)),
  );
  return (row: number) => brandIds.length === 0 || marks[row] === 1;
}

function rowsMatching(
  directory: Directory,
  {brandIds, dealerIds, openAt}: DealerFilter,
) {
  const hasBrand = rowsWithAnyBrand(directory, brandIds);
  const isOpen =
    openAt &&
    rowsWhoseHours(directory, dealer => isOpenAt(dealer, openAt) === true);
  const wantedIds = dealerIds && new Set<string | undefined>(dealerIds);
  return (row: number) =>
    hasBrand(row) &&
    (!isOpen || isOpen(row)) &&
    (!wantedIds || wantedIds.has(directory.dealers[row]?.id));
}

/** There is no radius, so even a remote place has a nearest dealer. */
export function findNearest(
  directory: Directory,
  origin: Coordinates,
  filter: DealerFilter,
  most: number,
): NearbyDealer[] {
  return directory
    .nearest(origin, most, rowsMatching(directory, filter))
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
  const isWanted = rowsMatching(directory, anyHours);
  const isUnknown = rowsWhoseHours(
    directory,
    dealer => isOpenAt(dealer, openAt) === null,
  );
  return directory.countWithin(
    origin,
    reachKm,
    row => isWanted(row) && isUnknown(row),
  );
}

export function searchShops(
  directory: Directory,
  text: string,
  origin: Coordinates | undefined,
  most: number,
): Dealer[] {
  const accepts = directory.textIndex()(text);
  return origin
    ? directory.nearest(origin, most, accepts)
    : directory.dealers.filter((_, row) => accepts(row)).slice(0, most);
}
