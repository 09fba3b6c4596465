import {find as findTimeZones} from 'geo-tz/all';
import type {CityIndex} from '../../lib/Helpers/cityHelper';
import {kmBetween} from '../../lib/Helpers/geoHelper';
import {remembered} from '../../lib/Helpers/onceHelper';
import type {Shop} from '../../types/dealer';
import type {City} from '../../types/place';
import type {Coordinates} from '../../types/position';
import {countryOfZone, mayBeListedUnder, readCountry} from './countryHelper';

const CITY_REACH_KM = 60;
const NAMELESS_REACH_KM = 25;
const NEIGHBOURS = 40;

function titleCased(name: string) {
  return name === name.toUpperCase() || name === name.toLowerCase()
    ? name
        .toLowerCase()
        .replace(/(^|[ -])\p{L}/gu, start => start.toUpperCase())
    : name;
}

type Written = Pick<Shop, 'city' | 'region' | 'country'>;
type Located = Written & Pick<Shop, 'town' | 'timeZone'>;

/** Returns what places a shop, or gives null when its coordinates contradict its country. */
export function createShopLocator(cities: CityIndex) {
  const countryOf = remembered(readCountry);
  // Such as "Paris 8", "Dubai, UAE", "Kobe-shi" and "北京市".
  const citiesNamed = remembered((name: string) =>
    [
      ...new Set([
        name,
        name.replace(/[,(/\d].*|[ -](city|shi|ku)$|[市区]$/i, ''),
      ]),
    ].flatMap(cities.named),
  );

  function settleCountry(
    spot: Coordinates,
    stated?: string,
    actual?: string,
    named?: City,
  ) {
    // Where city and coordinates agree, they overrule the country.
    if (
      actual &&
      (!stated ||
        [stated, named?.country].includes(actual) ||
        mayBeListedUnder(actual, stated))
    ) {
      return actual;
    }
    // A pin may fall just over a border.
    return cities
      .nearest(spot, NEIGHBOURS, CITY_REACH_KM)
      .some(city => city.country === stated)
      ? stated
      : undefined;
  }

  function cityAround(spot: Coordinates, country: string) {
    return [
      cities.cityAt(spot),
      ...cities.nearest(spot, NEIGHBOURS, NAMELESS_REACH_KM),
    ].find(
      city =>
        city.country === country && kmBetween(spot, city) < NAMELESS_REACH_KM,
    );
  }

  return (spot: Coordinates, written: Written): Located | null => {
    const [timeZone = 'UTC'] = findTimeZones(spot.lat, spot.lng);
    const named = citiesNamed(written.city).find(
      city => kmBetween(spot, city) < CITY_REACH_KM,
    );
    const country = settleCountry(
      spot,
      countryOf(written.country),
      countryOfZone(timeZone),
      named,
    );
    if (!country) {
      return null;
    }
    const isReadable = /\p{sc=Latin}/u.test(written.city);
    const known =
      named?.country === country
        ? named
        : isReadable
        ? undefined
        : cityAround(spot, country);
    const town = known?.name ?? titleCased(written.city);
    const region = known?.region ?? written.region;
    return {city: written.city || town, town, region, country, timeZone};
  };
}
