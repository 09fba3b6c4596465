import {geoDistance} from 'd3-geo';
import fc from 'fast-check';
import cityTable from '../../data/generated/cities.json';
import {indexCities} from '../../lib/Helpers/cityHelper';
import {
  countUnknownHours,
  findNearest,
  indexDirectory,
  searchShops,
} from '../../lib/Helpers/directoryHelper';
import {roundDistance} from '../../lib/Helpers/distanceHelper';
import {directionsUrls, openFirst} from '../../lib/Helpers/handOffHelper';
import {searchTextOf} from '../../lib/Helpers/shopSearchHelper';
import {
  countByCountry,
  searchPlaces,
  townsWithBrand,
} from '../../lib/Helpers/townHelper';
import {describeDistance, whereIs} from '../../locales/dealerPhrases';

const ANY = {brandIds: []};
const cities = indexCities(cityTable);

function directoryOf(shops) {
  const dealers = shops.map((changes, id) => {
    const shop = {
      id: String(id),
      name: '',
      city: '',
      town: '',
      region: '',
      country: 'CH',
      lat: 46,
      lng: 6,
      brandIds: ['omega'],
      week: null,
      timeZone: 'UTC',
      ...changes,
    };
    return {...shop, searchText: searchTextOf(shop)};
  });
  return indexDirectory({dealers, manifest: {sources: []}});
}

const idsOf = results => results.map(({dealer}) => dealer.id);

describe('nearest', () => {
  const degrees = most =>
    fc
      .integer({min: -most * 1000, max: most * 1000})
      .map(value => value / 1000);
  const spot = fc.record({lat: degrees(90), lng: degrees(180)});

  test('fault 29: the nearest agree with brute force, whatever the limit and the filter', () => {
    fc.assert(
      fc.property(
        fc.array(spot, {maxLength: 400, size: 'max'}),
        spot,
        fc.integer({min: 1, max: 30}),
        (spots, origin, most) => {
          const directory = directoryOf(
            spots.map((one, index) => ({
              ...one,
              brandIds: [index % 3 ? 'omega' : 'tudor'],
            })),
          );
          const angleTo = ({lng, lat}) =>
            geoDistance([origin.lng, origin.lat], [lng, lat]);
          const expected = spots
            .filter((_, index) => index % 3 === 0)
            .map(angleTo)
            .sort((a, b) => a - b)
            .slice(0, most);
          const found = findNearest(
            directory,
            origin,
            {brandIds: ['tudor']},
            most,
          );
          expect(found.map(({dealer}) => angleTo(dealer))).toEqual(
            expected.map(angle => expect.closeTo(angle, 6)),
          );
        },
      ),
    );
  });

  test('the date line is no edge', () => {
    const directory = directoryOf([
      {lat: -17, lng: 178},
      {lat: -17, lng: -179.9},
    ]);
    const results = findNearest(directory, {lat: -17, lng: 179.9}, ANY, 2);
    expect(idsOf(results)).toEqual(['1', '0']);
    expect(results[0].km).toBeCloseTo(21.3, 1);
  });

  test('fault 30: asking for more never loses a result, even from the far side of the world', () => {
    const directory = directoryOf([{lng: 6}, {lng: 60}, {lng: 140}]);
    const from = most =>
      idsOf(findNearest(directory, {lat: -46, lng: -174}, ANY, most));
    expect([1, 2, 50].map(from)).toEqual([['2'], ['2', '1'], ['2', '1', '0']]);
  });

  test('Open now keeps open shops and counts the near ones with unknown hours', () => {
    const directory = directoryOf([
      {week: [[0, 600]]},
      {week: [[700, 800]]},
      {},
      {brandIds: ['tudor']},
      {lat: 50},
    ]);
    const origin = {lat: 46, lng: 6};
    const filter = {brandIds: ['omega'], openAt: () => 300};
    expect(idsOf(findNearest(directory, origin, filter, 9))).toEqual(['0']);
    expect(countUnknownHours(directory, origin, filter)).toBe(1);
    expect(
      countUnknownHours(directory, origin, {...filter, openAt: () => 650}),
    ).toBe(2);
  });

  test.each([
    [0.234, 'CH', '230 m'],
    [0.998, 'CH', '1 km'],
    [3.26, 'JP', '3.3 km'],
    [1146.4, 'NZ', '1,146 km'],
    [0.06, 'US', '200 ft'],
    [8, 'GB', '5 mi'],
  ])('%d km reads in %s as %s', (km, country, text) => {
    expect(describeDistance(roundDistance(km, country))).toBe(text);
  });
});

describe('places and shops', () => {
  const directory = directoryOf([
    {name: 'L’Échappement', town: 'Le Locle', lat: 47.056, lng: 6.749},
    {name: 'Spiral', town: 'Vandœuvres', lat: 46.22, lng: 6.2},
    {name: 'Spiral', town: 'Genève', lat: 46.2, lng: 6.15, brandIds: ['tudor']},
    {name: '見本時計店', town: 'Tokyo', country: 'JP', lat: 35.67, lng: 139.76},
    {town: 'Portland', country: 'US', lat: 45.52, lng: -122.68},
    {town: 'Portland', country: 'US', lat: 45.53, lng: -122.66},
    {town: 'Portland', country: 'US', lat: 43.66, lng: -70.26},
  ]);
  const search = text => searchPlaces(cities, directory.towns(), text, 6);
  const labelsFor = text =>
    search(text).map(({city}) => `${city.name}, ${whereIs(city)}`);

  test.each([
    ['Geneva', 'Genève, Geneva, Switzerland'],
    ['Genève', 'Genève, Geneva, Switzerland'],
    ['genf', 'Genève, Geneva, Switzerland'],
    ['gen', 'Genève, Geneva, Switzerland'],
    ['Geneva, Illinois', 'Geneva, Illinois, United States'],
    ['München', 'Munich, Bavaria, Germany'],
    ['東京', 'Tokyo, Tokyo, Japan'],
    ['st gallen', 'Sankt Gallen, Saint Gallen, Switzerland'],
    ['Le Locle', 'Le Locle, Switzerland'],
  ])('"%s" finds %s first', (text, label) => {
    expect(labelsFor(text)[0]).toBe(label);
  });

  test('fault 31: accents and ligatures are folded in the query and the data', () => {
    const namesFor = ['zurich', 'LODZ', 'vandoeuvres', 'Giessen', 'Lóndon'].map(
      text => search(text)[0].city.name,
    );
    expect(namesFor).toEqual([
      'Zürich',
      'Łódź',
      'Vandœuvres',
      'Gießen',
      'London',
    ]);
  });

  test('fault 32: exact names come first, largest first, with region and country', () => {
    expect(labelsFor('Münster').slice(0, 3)).toEqual([
      'Münster, North Rhine-Westphalia, Germany',
      'Munster, Indiana, United States',
      'Munster, Lower Saxony, Germany',
    ]);
    expect(labelsFor('Bath')[0]).toBe('Bath, England, United Kingdom');
  });

  test('any text can be searched, and no place comes twice', () => {
    fc.assert(
      fc.property(fc.string({maxLength: 4}), text => {
        const places = search(text).map(place => JSON.stringify(place));
        expect(new Set(places).size).toBe(places.length);
      }),
    );
  });

  test('a spot belongs to its city, and not to a district or a suburb', () => {
    expect(cities.cityAt({lat: 40.759, lng: -73.979}).name).toBe(
      'New York City',
    );
    expect(cities.cityAt({lat: 46.383, lng: 6.239}).name).toBe('Nyon');
  });

  test('namesakes are counted apart, and counts follow the brand', () => {
    expect(
      search('Portland')
        .slice(0, 2)
        .map(({city, dealerCount}) => [city.region, dealerCount]),
    ).toEqual([
      ['Oregon', 2],
      ['Maine', 1],
    ]);
    expect(
      Object.fromEntries(
        countByCountry(townsWithBrand(directory.towns(), 'omega')),
      ),
    ).toEqual({CH: 2, JP: 1, US: 3});
  });

  test('shops are found by the start of any word of their name or town, nearest first', () => {
    const found = text =>
      searchShops(directory, text, {lat: 46.2, lng: 6.1}, 9).map(({id}) => id);
    expect(
      ["l'echap", 'spi', 'spiral vand', '時計', 'iral', '?'].map(found),
    ).toEqual([['0'], ['2', '1'], ['1'], ['3'], [], []]);
    expect(found('echappement')).toEqual(['0']);
  });
});

describe('directions', () => {
  const shop = {name: 'Tick & Tock (Quay)', lat: 51.4778123, lng: -0.0000005};
  const onTheWeb =
    'https://www.google.com/maps/dir/?api=1&destination=51.4778123%2C-0.0000005';

  test.each([
    [
      'ios',
      '26.0',
      'https://maps.apple.com/directions?destination=51.4778123,-0.0000005',
    ],
    [
      'ios',
      '18.4',
      'https://maps.apple.com/directions?destination=51.4778123,-0.0000005',
    ],
    ['ios', '18.3.2', 'https://maps.apple.com/?daddr=51.4778123,-0.0000005'],
    [
      'android',
      '35',
      'geo:0,0?q=51.4778123,-0.0000005(Tick%20%26%20Tock%20%28Quay%29)',
    ],
    ['other', '0', onTheWeb],
  ])('%s %s gets %s', (os, version, url) => {
    expect(directionsUrls(shop, {os, version})[0]).toBe(url);
  });

  test('the web takes over when there is no maps app', async () => {
    const open = jest
      .fn()
      .mockRejectedValueOnce(new Error('No app'))
      .mockResolvedValue(undefined);
    expect(await openFirst({open}, directionsUrls(shop, {os: 'android'}))).toBe(
      true,
    );
    expect(open).toHaveBeenLastCalledWith(onTheWeb);
  });
});
