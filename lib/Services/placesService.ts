import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {City, LandTile} from '../../types/place';
import type {Coordinates} from '../../types/position';
import {indexCities, type CityIndex} from '../Helpers/cityHelper';
import {once} from '../Helpers/onceHelper';

const MOST_CITIES = 8;

const loadCities = once(async () =>
  indexCities((await import('../../data/generated/cities.json')).default),
);

const bundled = {staleTime: Infinity, structuralSharing: false};
const citiesQuery = {queryKey: ['cities'], queryFn: loadCities, ...bundled};

export function useCities() {
  return useQuery(citiesQuery);
}

export function useCitySearch(text: string) {
  return useQuery({
    ...citiesQuery,
    select: useCallback(
      (cities: CityIndex) => cities.search(text, MOST_CITIES),
      [text],
    ),
  });
}

export async function findNearestCity(spot: Coordinates): Promise<City> {
  return (await loadCities()).cityAt(spot);
}

export function useLand() {
  return useQuery({
    queryKey: ['land'],
    queryFn: async (): Promise<Record<'coarse' | 'fine', LandTile[]>> =>
      (await import('../../data/generated/land.json')).default,
    ...bundled,
  });
}
