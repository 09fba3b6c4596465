export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The calendar date in UTC, as YYYY-MM-DD. */
export function utcDayOf(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
}
