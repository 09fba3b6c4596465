import type {Dealer} from '../../types/dealer';
import type {City} from '../../types/place';
import {placeKey, type CityIndex} from './cityHelper';
import {kmBetween} from './geoHelper';
import {remembered} from './onceHelper';

// Namesakes further apart than this are two towns.
const SAME_TOWN_KM = 120;

export interface Town {
  key: string;
  /** It stands where its first dealer does, and borrows that dealer's id. */
  id: string;
  city: City;
  dealers: Dealer[];
}

const isSameTown = (town: Town, {country, lat, lng}: City | Dealer) =>
  town.city.country === country &&
  kmBetween(town.city, {lat, lng}) < SAME_TOWN_KM;

/** The towns that have dealers, those with the most first. */
export function groupTowns(dealers: Dealer[]): Town[] {
  const keyOf = remembered(placeKey);
  const townsByKey = new Map<string, Town[]>();
  for (const dealer of dealers) {
    const {id, town: name, region, country, lat, lng} = dealer;
    const key = keyOf(name);
    const namesakes = townsByKey.get(key) ?? [];
    const town = namesakes.find(namesake => isSameTown(namesake, dealer));
    if (town) {
      town.dealers.push(dealer);
    } else {
      const city = {name, region, country, lat, lng};
      townsByKey.set(key, [...namesakes, {key, id, city, dealers: [dealer]}]);
    }
  }
  return [...townsByKey.values()].flat().sort(byMostDealers);
}

const byMostDealers = (a: Town, b: Town) =>
  b.dealers.length - a.dealers.length || (a.key < b.key ? -1 : 1);

export function townsWithBrand(towns: Town[], brandId: string): Town[] {
  return towns
    .map(town => ({
      ...town,
      dealers: town.dealers.filter(({brandIds}) => brandIds.includes(brandId)),
    }))
    .filter(town => town.dealers.length > 0)
    .sort(byMostDealers);
}

export function countByCountry(towns: Town[]): Map<string, number> {
  const counts = new Map<string, number>();
  towns.forEach(({city: {country}, dealers}) =>
    counts.set(country, (counts.get(country) ?? 0) + dealers.length),
  );
  return counts;
}

export interface Place {
  city: City;
  dealerCount?: number;
}

/** A town stands at its centre, if it is one of the bundled cities. */
function placeOf(town: Town, cities: CityIndex): Place {
  const city = cities
    .named(town.city.name)
    .find(
      namesake =>
        placeKey(namesake.name) === town.key && isSameTown(town, namesake),
    );
  return {city: city ?? town.city, dealerCount: town.dealers.length};
}

export function busiestPlaces(cities: CityIndex, towns: Town[], most: number) {
  return towns
    .filter(town => town.key)
    .slice(0, most)
    .map(town => placeOf(town, cities));
}

/** Bundled cities and dealers' own towns, however small: exact names first, then places with dealers, each by size. */
export function searchPlaces(
  cities: CityIndex,
  towns: Town[],
  text: string,
  most: number,
): Place[] {
  const [name = ''] = text.split(',');
  const key = placeKey(name);
  const exactNames = cities.named(name).map(city => city.name);
  const found = cities.search(text, most);
  const foundKeys = new Set(found.map(city => placeKey(city.name)));
  const candidates = towns.filter(
    town => foundKeys.has(town.key) || town.key.startsWith(key),
  );
  const bundled = found.map(city => {
    const cityKey = placeKey(city.name);
    const town = candidates.find(
      one => one.key === cityKey && isSameTown(one, city),
    );
    return {city, town, isExact: exactNames.includes(city.name)};
  });
  const others = candidates
    .filter(
      town =>
        key &&
        town.key.startsWith(key) &&
        !bundled.some(place => place.town === town),
    )
    .sort((a, b) => Number(b.key === key) - Number(a.key === key))
    .slice(0, most)
    .map(town => ({...placeOf(town, cities), town, isExact: town.key === key}));
  const rankOf = ({isExact, town}: (typeof bundled)[number]) =>
    isExact ? 0 : town ? 1 : 2;
  return [...bundled, ...others]
    .sort((a, b) => rankOf(a) - rankOf(b))
    .slice(0, most)
    .map(({city, town}) => ({city, dealerCount: town?.dealers.length}));
}
