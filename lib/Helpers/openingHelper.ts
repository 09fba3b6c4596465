import type {Shop, Week} from '../../types/dealer';
import {remembered} from './onceHelper';

export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;
export const WEEKDAYS = [
  'Mon',
  'Tue',
  'Wed',
  'Thu',
  'Fri',
  'Sat',
  'Sun',
] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export interface Opening {
  isOpen: boolean;
  /** When that ends. It has no day when the time alone is clear, and a shop that never closes has none at all. */
  change?: {day?: Weekday; time: string};
}

export function weekdayAt(minute: number): Weekday {
  return WEEKDAYS[Math.floor(minute / DAY_MINUTES) % 7] as Weekday;
}

function timeAt(minute: number) {
  return [Math.floor(minute / 60) % 24, minute % 60]
    .map(figure => String(figure).padStart(2, '0'))
    .join(':');
}

const closingTimeAt = (minute: number) =>
  timeAt(minute).replace('00:00', '24:00');

const formatIn = remembered(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    }),
);

function readClock(timeZone: string, now: number) {
  try {
    const text = formatIn(timeZone).format(now);
    const day = WEEKDAYS.findIndex(name => text.includes(name));
    const time = /(\d+):(\d+)$/.exec(text);
    return day >= 0 && time
      ? day * DAY_MINUTES + (Number(time[1]) % 24) * 60 + Number(time[2])
      : null;
  } catch {
    // An old phone may not know a new zone.
    return null;
  }
}

/** Gives the minute of the week in any time zone. */
export type WorldClock = (timeZone: string) => number | null;

export function worldClockAt(now: number): WorldClock {
  return remembered(timeZone => readClock(timeZone, now));
}

/** Positive only within the span, which may have begun last week. */
const minutesLeft = (span: Week[number], minute: number) =>
  span[1] - (minute < span[0] ? minute + WEEK_MINUTES : minute);

/** Quick enough to ask of every dealer. Null when it is not known. */
export function isOpenAt(
  {week, timeZone}: Pick<Shop, 'week' | 'timeZone'>,
  clock: WorldClock,
): boolean | null {
  const minute = week && clock(timeZone);
  return week && minute !== null
    ? week.some(span => minutesLeft(span, minute) > 0)
    : null;
}

/** Null when nothing can be claimed. */
export function openingOf(
  {week, timeZone}: Pick<Shop, 'week' | 'timeZone'>,
  clock: WorldClock,
): Opening | null {
  const minute = week && clock(timeZone);
  if (!week?.[0] || minute === null) {
    return null;
  }
  for (const [opens, closes] of week) {
    if (closes - opens >= WEEK_MINUTES) {
      return {isOpen: true};
    }
    const left = minutesLeft([opens, closes], minute);
    if (left > 0) {
      const day = left > DAY_MINUTES ? weekdayAt(closes - 1) : undefined;
      return {isOpen: true, change: {day, time: closingTimeAt(closes)}};
    }
  }
  const next =
    week.find(([opens]) => opens > minute)?.[0] ?? week[0][0] + WEEK_MINUTES;
  const isToday =
    Math.floor(next / DAY_MINUTES) === Math.floor(minute / DAY_MINUTES);
  return {
    isOpen: false,
    change: {day: isToday ? undefined : weekdayAt(next), time: timeAt(next)},
  };
}

/** A night stays with the day on which it began. Only a stretch of more than a day is cut at midnight. */
function daySpans([opens, closes]: Week[number]): Week {
  const midnight = (Math.floor(opens / DAY_MINUTES) + 1) * DAY_MINUTES;
  return closes - opens > DAY_MINUTES
    ? [[opens, midnight], ...daySpans([midnight, closes])]
    : [[opens, closes]];
}

export function hoursByDay(week: Week): {day: Weekday; spans: string[]}[] {
  const spans = week.flatMap(daySpans);
  return WEEKDAYS.map(day => ({
    day,
    spans: spans
      .filter(([opens]) => weekdayAt(opens) === day)
      .map(([opens, closes]) => `${timeAt(opens)}–${closingTimeAt(closes)}`)
      .sort(),
  }));
}
