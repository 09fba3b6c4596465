import type {Coordinates} from '../../types/position';

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;

function onUnitSphere({lat, lng}: Coordinates) {
  const ring = Math.cos(lat * RADIANS);
  return [
    ring * Math.cos(lng * RADIANS),
    ring * Math.sin(lng * RADIANS),
    Math.sin(lat * RADIANS),
  ] as const;
}

/**
 * Searches by distance where a filter may pass few places. A tree would then
 * visit them all at great cost, while one pass needs three products a place.
 */
export function scanByDistance<Place extends Coordinates>(places: Place[]) {
  const points = new Float64Array(places.length * 3);
  places.forEach((place, row) => points.set(onUnitSphere(place), row * 3));

  /** A gap is the squared straight line through the globe. `visit` returns the gap that is still of interest. */
  function scan(
    origin: Coordinates,
    firstLimit: number,
    visit: (row: number, gap: number) => number,
  ) {
    const [x, y, z] = onUnitSphere(origin);
    let limit = firstLimit;
    for (let row = 0; row < places.length; row++) {
      const dx = (points[row * 3] as number) - x;
      const dy = (points[row * 3 + 1] as number) - y;
      const dz = (points[row * 3 + 2] as number) - z;
      const gap = dx * dx + dy * dy + dz * dz;
      if (gap < limit) {
        limit = visit(row, gap);
      }
    }
  }

  return {
    nearest(
      origin: Coordinates,
      most: number,
      accepts: (row: number) => boolean,
    ): Place[] {
      let best: {row: number; gap: number}[] = [];
      let limit = Infinity;
      const trimmed = () => best.sort((a, b) => a.gap - b.gap).slice(0, most);
      scan(origin, limit, (row, gap) => {
        if (accepts(row) && best.push({row, gap}) >= most * 2) {
          best = trimmed();
          limit = best[most - 1]?.gap ?? limit;
        }
        return limit;
      });
      return trimmed().map(({row}) => places[row] as Place);
    },

    countWithin(
      origin: Coordinates,
      km: number,
      accepts: (row: number) => boolean,
    ): number {
      const angle = km / EARTH_RADIUS_KM;
      const limit = angle < Math.PI ? (2 * Math.sin(angle / 2)) ** 2 : Infinity;
      let count = 0;
      scan(origin, limit, row => {
        count += accepts(row) ? 1 : 0;
        return limit;
      });
      return count;
    },
  };
}
