import {around, distance} from 'geokdbush';
import KDBush from 'kdbush';
import type {Coordinates} from '../../types/position';

export function kmBetween(from: Coordinates, to: Coordinates): number {
  return distance(from.lng, from.lat, to.lng, to.lat);
}

export interface NearestOptions<Place> {
  most?: number;
  withinKm?: number;
  accepts?(place: Place): boolean;
}

/** Returns a search for places by true distance, nearest first. */
export function indexByDistance<Place extends Coordinates>(places: Place[]) {
  const tree = new KDBush(places.length);
  places.forEach(({lat, lng}) => tree.add(lng, lat));
  tree.finish();
  const placeAt = (row: number) => places[row] as Place;
  return (
    {lat, lng}: Coordinates,
    {most, withinKm, accepts}: NearestOptions<Place>,
  ) =>
    around(
      tree,
      lng,
      lat,
      most,
      withinKm,
      accepts && (row => accepts(placeAt(row))),
    ).map(placeAt);
}
