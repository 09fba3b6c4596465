import type {MapRegion} from '../../types/nativeMap';
import {WORLD_SIZE, type City, type LandTile} from '../../types/place';
import type {Coordinates} from '../../types/position';

const EQUATOR_KM = 40075;
const MOST_LATITUDE = 85;
const FIT_MARGIN = 48;
const RADIANS = Math.PI / 180;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The short way round, so that the date line is no edge. */
const wrapped = (degrees: number) =>
  ((((degrees + 180) % 360) + 360) % 360) - 180;

/** A latitude's height on a Mercator map, in degrees of longitude. */
function heightOf(lat: number) {
  const within = Math.max(-MOST_LATITUDE, Math.min(MOST_LATITUDE, lat));
  return Math.asinh(Math.tan(within * RADIANS)) / RADIANS;
}

const latitudeAt = (height: number) =>
  Math.atan(Math.sinh(height * RADIANS)) / RADIANS;

function extentOf(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return {middle: (low + high) / 2, span: high - low};
}

const kmPerDegree = (lat: number) =>
  (EQUATOR_KM / 360) * Math.cos(lat * RADIANS);

/** The closest view that shows every spot, and at least so many km across. */
export function fitRegion(
  spots: Coordinates[],
  {width, height}: Size,
  leastKm: number,
): MapRegion {
  const anchor = spots[0]?.lng ?? 0;
  const across = extentOf(spots.map(({lng}) => wrapped(lng - anchor)));
  const upward = extentOf(spots.map(({lat}) => heightOf(lat)));
  const lat = latitudeAt(upward.middle);
  const inside = (length: number) =>
    Math.max(length - 2 * FIT_MARGIN, length / 2);
  const degreesPerPoint = Math.max(
    across.span / inside(width),
    upward.span / inside(height),
    leastKm / kmPerDegree(lat) / width,
  );
  const halfHeight = (degreesPerPoint * height) / 2;
  return {
    lat,
    lng: wrapped(anchor + across.middle),
    latSpan:
      latitudeAt(upward.middle + halfHeight) -
      latitudeAt(upward.middle - halfHeight),
    lngSpan: Math.min(360, degreesPerPoint * width),
  };
}

export function viewOf(region: MapRegion, size: Size) {
  const pointsPerDegree = size.width / region.lngSpan;
  const middle = heightOf(region.lat);
  const halfHeight = size.height / 2 / pointsPerDegree;
  const [south, north] = [
    latitudeAt(middle - halfHeight),
    latitudeAt(middle + halfHeight),
  ];
  return {
    ...size,
    worldWidth: 360 * pointsPerDegree,
    kmPerPoint: kmPerDegree(region.lat) / pointsPerDegree,
    edges: {
      west: region.lng - region.lngSpan / 2,
      south,
      east: region.lng + region.lngSpan / 2,
      north,
    },
    shows: ({lat, lng}: Coordinates) =>
      lat > south &&
      lat < north &&
      Math.abs(wrapped(lng - region.lng)) <= region.lngSpan / 2,
    pointOf: ({lat, lng}: Coordinates): Point => ({
      x: size.width / 2 + wrapped(lng - region.lng) * pointsPerDegree,
      y: size.height / 2 - (heightOf(lat) - middle) * pointsPerDegree,
    }),
  };
}

export type MapView = ReturnType<typeof viewOf>;

/** The tiles in view, each with the SVG transform that puts it in its place. */
export function placeTiles(tiles: LandTile[], view: MapView) {
  const scale = view.worldWidth / WORLD_SIZE;
  const middle = view.pointOf({lat: 0, lng: 0});
  const top = middle.y - view.worldWidth / 2;
  const overlaps = (start: number, tile: LandTile, length: number) =>
    start < length && start + tile.size * scale > 0;
  return [-1.5, -0.5, 0.5].flatMap(worlds => {
    const left = middle.x + worlds * view.worldWidth;
    const transform = `translate(${left} ${top}) scale(${scale})`;
    return tiles
      .filter(
        tile =>
          overlaps(left + tile.x * scale, tile, view.width) &&
          overlaps(top + tile.y * scale, tile, view.height),
      )
      .map(tile => ({
        ...tile,
        key: `${worlds} ${tile.x} ${tile.y}`,
        scale,
        transform,
      }));
  });
}

const MOST_LABELS = 14;
const MOST_LABELS_TRIED = 300;
const LETTER_WIDTH = 7;
const LABEL_HEIGHT = 20;
const PIN_WIDTH = 32;

type Box = Point & Size;

const collide = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width &&
  Math.abs(a.y - b.y) * 2 < a.height + b.height;

/** Names as many of the towns as fit, the first ones first. A name steps aside for a pin. */
export function placeLabels(towns: City[], pins: Coordinates[], view: MapView) {
  const pinBoxes = pins.map(pin => ({
    ...view.pointOf(pin),
    width: PIN_WIDTH,
    height: PIN_WIDTH,
  }));
  const labels: (Box & {name: string})[] = [];
  for (const town of towns.filter(view.shows).slice(0, MOST_LABELS_TRIED)) {
    const {name} = town;
    const {x, y} = view.pointOf(town);
    const size = {
      width: (name.length + 1) * LETTER_WIDTH,
      height: LABEL_HEIGHT,
    };
    const label = [0, 1, -1, 1.5, -1.5]
      .map(steps => ({name, x, y: y + steps * PIN_WIDTH, ...size}))
      .filter(box => box.y > LABEL_HEIGHT && box.y < view.height - FIT_MARGIN)
      .find(box => !pinBoxes.some(pin => collide(box, pin)));
    if (
      label &&
      Math.min(x, view.width - x) * 2 > label.width &&
      !labels.some(other => other.name === name || collide(label, other))
    ) {
      labels.push(label);
    }
    if (labels.length === MOST_LABELS) {
      break;
    }
  }
  return labels;
}
