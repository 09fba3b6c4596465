import type {Day} from '../../types/prices';
import {DAY, utcDayOf} from './timeHelper';

/** The UTC date of an instant. */
export function dayAt(instant: number): Day {
  return Math.floor(instant / DAY);
}

export function dayFromIso(isoDate: string): Day {
  return dayAt(Date.parse(`${isoDate}T00:00:00Z`));
}

export function isoOfDay(day: Day): string {
  return utcDayOf(day * DAY);
}

/** The month counts from 0. */
export function partsOfDay(day: Day) {
  const midnight = new Date(day * DAY);
  return {
    year: midnight.getUTCFullYear(),
    month: midnight.getUTCMonth(),
    date: midnight.getUTCDate(),
  };
}
