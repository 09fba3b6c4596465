import {Failure} from '../../types/failure';
import type {PositionSource} from '../../types/position';

export const POSITION_KEY = 'dialtide.position';

export const POSITIONS: Record<string, PositionSource['current']> = {
  Geneva: async () => ({lat: 46.21022, lng: 6.14271}),
  London: async () => ({lat: 51.51134, lng: -0.14219}),
  'New York': async () => ({lat: 40.75874, lng: -73.97867}),
  Tokyo: async () => ({lat: 35.68124, lng: 139.76712}),
  'South Pacific': async () => ({lat: -21.20731, lng: -159.77542}),
  Denied: () => Promise.reject(new Failure('common/positionDenied')),
  'No answer': () => new Promise(() => {}),
};

export const chosenPosition = () =>
  localStorage.getItem(POSITION_KEY) ?? 'Geneva';

/** The position that the dev panel has chosen. */
export const switchedPosition: PositionSource = {
  current: () =>
    POSITIONS[chosenPosition()]?.() ??
    Promise.reject(new Failure('common/positionUnknown')),
};
