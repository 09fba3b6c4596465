import type {Coordinates} from './position';

export interface City extends Coordinates {
  name: string;
  /** Empty where the country has none. */
  region: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
}

/** The bundled cities. A few long strings load far faster on a phone than 25,000 objects. */
export interface CityTable {
  /** A line a city, largest first: name, region, country, lat, lng and people, split by tabs. A district counts no people. */
  rows: string;
  /** Every name as `|key=row`, likeliest first, under the key's first character. Rows are in base 36. */
  names: Record<string, string>;
}

/** The side of the square Mercator world in which land is drawn. */
export const WORLD_SIZE = 2 ** 17;

export interface LandTile {
  x: number;
  y: number;
  size: number;
  /** SVG paths. */
  land: string;
  borders: string;
}
