import fc from 'fast-check';
import land from '../../data/generated/land.json';
import {scaleWithin} from '../../lib/Helpers/distanceHelper';
import {kmBetween} from '../../lib/Helpers/geoHelper';
import {
  fitRegion,
  placeLabels,
  placeTiles,
  viewOf,
} from '../../lib/Helpers/mapViewHelper';
import {clusterPins} from '../../lib/Helpers/pinClusterHelper';

const SIZE = {width: 390, height: 420};
const fit = (spots, leastKm = 1) =>
  viewOf(fitRegion(spots, SIZE, leastKm), SIZE);

test('a fitted map shows every place once, on either side of the date line', () => {
  const spot = fc.record({
    lat: fc.integer({min: -5000, max: 5000}).map(value => value / 100),
    lng: fc
      .integer({min: 12000, max: 24000})
      .map(value => (value > 18000 ? value - 36000 : value) / 100),
  });
  fc.assert(
    fc.property(fc.array(spot, {minLength: 1}), spots => {
      const view = fit(spots);
      for (const {x, y} of spots.map(view.pointOf)) {
        expect(Math.min(x, y, SIZE.width - x, SIZE.height - y)).toBeGreaterThan(
          22,
        );
      }
      expect(
        clusterPins(spots)(view).flatMap(cluster => cluster.places),
      ).toHaveLength(spots.length);
    }),
  );
});

test('a cluster comes apart when the map is fitted to it', () => {
  const pair = [
    {lat: 46.2, lng: 6.14},
    {lat: 46.201, lng: 6.141},
  ];
  const places = [...pair, {lat: 47.37, lng: 8.54}];
  const sizesIn = view =>
    clusterPins(places)(view)
      .map(cluster => cluster.places.length)
      .sort();
  expect(sizesIn(fit(places))).toEqual([1, 2]);
  expect(sizesIn(fit(pair, 0.15))).toEqual([1, 1]);
});

test('the scale is true, and a round figure', () => {
  const [west, east] = [
    {lat: 60, lng: 24},
    {lat: 60, lng: 25},
  ];
  const view = fit([west, east]);
  expect(
    (view.pointOf(east).x - view.pointOf(west).x) * view.kmPerPoint,
  ).toBeCloseTo(kmBetween(west, east), 0);
  expect(scaleWithin(0.7, 'CH')).toEqual({value: 500, unit: 'm', km: 0.5});
  expect(scaleWithin(40, 'US')).toMatchObject({value: 20, unit: 'mi'});
});

test('only the land in view is drawn, from both ends of the world at the date line', () => {
  const tiles = placeTiles(land.fine, fit([{lat: -17, lng: 180}], 200));
  expect(tiles.map(tile => Math.round(tile.x / tile.size)).sort()).toEqual([
    0, 23,
  ]);
});

test('a town’s name steps aside for a pin, and a smaller town’s gives way', () => {
  const city = {name: 'City', lat: 46.2, lng: 6.14};
  const towns = [
    city,
    {...city, name: 'Suburb'},
    {...city, name: 'Abroad', lng: 9},
  ];
  const labels = placeLabels(towns, [city], fit([city]));
  expect(labels.map(label => label.name)).toEqual(['City']);
  expect(labels[0].y).toBeGreaterThan(SIZE.height / 2 + 22);
});
