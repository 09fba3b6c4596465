import countries from 'i18n-iso-countries';
import {getCountryCallingCode, isSupportedCountry} from 'libphonenumber-js/max';
import {placeKey} from '../../lib/Helpers/cityHelper';
import {once, remembered} from '../../lib/Helpers/onceHelper';

// Names that lists use and ISO 3166 does not.
const OTHER_COUNTRY_NAMES = {
  BN: ['Brunei'],
  BQ: ['Caribbean Netherlands'],
  CN: ['Mainland China'],
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
  KR: ['Korea'],
  MK: ['Macedonia'],
  VI: ['US Virgin Islands', 'United States Virgin Islands'],
};

const countryByKey = once(() => {
  // Later entries win, so English and the codes come last.
  const tables: Record<string, string | string[]>[] = [
    ...[...countries.getSupportedLanguages(), 'en'].map(language =>
      countries.getNames(language, {select: 'all'}),
    ),
    OTHER_COUNTRY_NAMES,
    countries.getAlpha2Codes(),
  ];
  return new Map(
    tables.flatMap(table =>
      Object.entries(table).flatMap(([code, names]) =>
        [names, code].flat().map(name => [placeKey(name), code] as const),
      ),
    ),
  );
});

/** The ISO code for a country's code or its name, in any common language. */
export function readCountry(cell: string) {
  return [cell, cell.replace(/(,| \(| SAR\b| Region\b).*/i, '')]
    .map(name => countryByKey().get(placeKey(name)))
    .find(Boolean);
}

function timeZonesOf(country: string) {
  // Node 20 has a getter where later versions have a method.
  const locale: Intl.Locale & {
    timeZones?: string[];
    getTimeZones?(): string[] | undefined;
  } = new Intl.Locale(`und-${country}`);
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}

const countryByZone = once(
  () =>
    new Map(
      Object.keys(countries.getAlpha2Codes()).flatMap(country =>
        timeZonesOf(country).map(zone => [zone, country]),
      ),
    ),
);

/** Zones end at borders, so a zone names its country. The open sea has none. */
export const countryOfZone = remembered((timeZone: string) => {
  try {
    const format = new Intl.DateTimeFormat('en', {timeZone});
    return countryByZone().get(format.resolvedOptions().timeZone);
  } catch {
    // The zone is newer than this Node.
    return undefined;
  }
});

/** As Jersey is listed under the United Kingdom, or Guam under the United States. */
export function mayBeListedUnder(territory: string, country: string) {
  return (
    isSupportedCountry(territory) &&
    isSupportedCountry(country) &&
    getCountryCallingCode(territory) === getCountryCallingCode(country) &&
    timeZonesOf(territory).length === 1
  );
}
