import type {City, CityTable} from '../../types/place';
import type {Coordinates} from '../../types/position';
import {indexByDistance, kmBetween} from './geoHelper';
import {once} from './onceHelper';
import {wordsOf} from './textHelper';

const NAMESAKES_CONSIDERED = 40;
const NEIGHBOURS_CONSIDERED = 60;

/** The same for every way of typing one name. */
export function placeKey(name: string): string {
  return wordsOf(name.replace(/(^|[ -])(st|sankt)[. -]/gi, ' saint ')).join('');
}

function parseRow(row = '') {
  const [name = '', region = '', country = '', lat, lng, people] =
    row.split('\t');
  const spot = {lat: Number(lat), lng: Number(lng)};
  const city: City = {name, region, country, ...spot};
  return {...spot, city, people: Number(people)};
}

export function indexCities(table: CityTable) {
  const rows = table.rows.split('\n');
  const entries = once(() => rows.map(parseRow));
  const nearestEntries = once(() => indexByDistance(entries()));

  function citiesWith(starts: string[], most: number) {
    const found = new Set<number>();
    for (const start of starts) {
      const names = table.names[start.charAt(0)] ?? '';
      let at = names.indexOf(`|${start}`);
      while (at >= 0 && found.size < most) {
        const rowAt = names.indexOf('=', at) + 1;
        found.add(parseInt(names.slice(rowAt, rowAt + 4), 36));
        at = names.indexOf(`|${start}`, rowAt);
      }
    }
    return [...found].map(row => parseRow(rows[row]).city);
  }

  return {
    /** Cities with just this name, in any language. */
    named: (name: string) => citiesWith([`${placeKey(name)}=`], Infinity),

    /** Exact names first, then names that start so, each by size. A region or country code may follow a comma. */
    search(text: string, most: number): City[] {
      const [key = '', where] = text.split(',').map(placeKey);
      const found = citiesWith(
        [`${key}=`, key],
        where ? NAMESAKES_CONSIDERED : most,
      );
      const there = found.filter(
        ({region, country}) =>
          where &&
          (placeKey(region).startsWith(where) || placeKey(country) === where),
      );
      return (there.length > 0 ? there : found).slice(0, most);
    },

    nearest: (spot: Coordinates, most: number, withinKm?: number) =>
      nearestEntries()(spot, {most, withinKm}).map(({city}) => city),

    /** A large city reaches further, so that its own streets are not named after a suburb. */
    cityAt(spot: Coordinates): City {
      return nearestEntries()(spot, {most: NEIGHBOURS_CONSIDERED})
        .map(({city, people}) => ({
          city,
          pull: Math.sqrt(people) / (kmBetween(spot, city) + 0.1),
        }))
        .reduce((best, next) => (next.pull > best.pull ? next : best)).city;
    },

    largestFirst: once(() => entries().map(({city}) => city)),
  };
}

export type CityIndex = ReturnType<typeof indexCities>;
