import {cross, range} from 'd3-array';
import {geoMercator, geoPath, type GeoPermissibleObjects} from 'd3-geo';
import {merge, mesh} from 'topojson-client';
import {WORLD_SIZE, type LandTile} from '../../types/place';

type Square = Pick<LandTile, 'x' | 'y' | 'size'>;

const worldProjection = () =>
  geoMercator()
    .scale(WORLD_SIZE / (2 * Math.PI))
    .translate([WORLD_SIZE / 2, WORLD_SIZE / 2])
    .precision(0);

/** Whole steps from the point before take a third of the room of d3's own paths. */
function pathWithin({x, y, size}: Square, shape: GeoPermissibleObjects) {
  let path = '';
  let pen = {x: 0, y: 0};
  const projection = worldProjection().clipExtent([
    [x, y],
    [x + size, y + size],
  ]);
  geoPath(projection, {
    moveTo(toX, toY) {
      pen = {x: Math.round(toX), y: Math.round(toY)};
      path += `M${pen.x} ${pen.y}l`;
    },
    lineTo(toX, toY) {
      const from = pen;
      pen = {x: Math.round(toX), y: Math.round(toY)};
      path += ` ${pen.x - from.x} ${pen.y - from.y}`;
    },
    closePath() {
      path += 'z';
    },
    beginPath() {},
    arc() {},
  })(shape);
  return path.replace(/(?<=l) | (?=-)/g, '');
}

/** The world cut into squares, so that a map draws only those that it shows. */
export function buildLandTiles(
  scale: '10m' | '110m',
  tilesAcross: number,
): LandTile[] {
  const world = require(`world-atlas/countries-${scale}.json`);
  const {countries} = world.objects;
  const borders = mesh(world, countries, (left, right) => left !== right);
  const measure = geoPath(worldProjection());
  const masses = merge(world, countries.geometries)
    .coordinates.map(coordinates => ({type: 'Polygon' as const, coordinates}))
    // A few islets are wound the wrong way, and would flood the sea with land.
    .filter(shape => measure.area(shape) < WORLD_SIZE ** 2 / 2)
    .map(shape => ({shape, bounds: measure.bounds(shape)}));

  const size = Math.ceil(WORLD_SIZE / tilesAcross);
  const edges = range(0, WORLD_SIZE, size);
  return cross(edges, edges, (x, y) => {
    const square = {x, y, size};
    const geometries = masses
      .filter(
        ({bounds: [[left, top], [right, bottom]]}) =>
          left < x + size && right > x && top < y + size && bottom > y,
      )
      .map(mass => mass.shape);
    const land = pathWithin(square, {type: 'GeometryCollection', geometries});
    return {...square, land, borders: land && pathWithin(square, borders)};
  }).filter(tile => tile.land);
}
