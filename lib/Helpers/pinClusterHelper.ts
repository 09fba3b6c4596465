import Supercluster from 'supercluster';
import type {Coordinates} from '../../types/position';
import type {MapView} from './mapViewHelper';

const TILE_POINTS = 256;
const CLUSTER_POINTS = 40;
// Closer than any map zooms, so that pins on one spot stay a cluster.
const CLOSEST_ZOOM = 20;

export interface Cluster<Place> extends Coordinates {
  places: Place[];
}

/** Returns what groups the places that would overlap in a view. */
export function clusterPins<Place extends Coordinates>(places: Place[]) {
  const index = new Supercluster<{place: Place}>({
    extent: TILE_POINTS,
    radius: CLUSTER_POINTS,
    maxZoom: CLOSEST_ZOOM,
  }).load(
    places.map(place => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [place.lng, place.lat]},
      properties: {place},
    })),
  );
  return ({edges, worldWidth}: MapView): Cluster<Place>[] =>
    index
      .getClusters(
        [edges.west, edges.south, edges.east, edges.north],
        Math.min(CLOSEST_ZOOM, Math.log2(worldWidth / TILE_POINTS)),
      )
      .map(({geometry, properties}) => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        const leaves =
          'cluster_id' in properties
            ? index.getLeaves(properties.cluster_id, Infinity)
            : [{properties}];
        return {lat, lng, places: leaves.map(leaf => leaf.properties.place)};
      });
}
