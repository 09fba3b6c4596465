import OpeningHours from 'opening_hours';
import {DAY_MINUTES, WEEK_MINUTES} from '../../lib/Helpers/openingHelper';
import {MINUTE} from '../../lib/Helpers/timeHelper';
import type {Week} from '../../types/dealer';

// The library guesses at almost any text, so it gets only days and times.
const DAY =
  '(?:mo|mon|monday|tu|tues?|tuesday|we|wed|wednesday|th|thu|thurs?|thursday|fr|fri|friday|sa|sat|saturday|su|sun|sunday|ph)\\b';
const DAYS = `${DAY}(?:[-,]${DAY})*`;
const SPAN = '(\\d\\d?):([0-5]\\d)-(\\d\\d?):([0-5]\\d)';
const TIMES = `(?:${SPAN}(?:,${SPAN})*|off|closed)`;
const PLAIN_WEEK = new RegExp(
  `^(?:24/7|(?:${DAYS} )?${TIMES})(?:[;,]${DAYS} ${TIMES})*$`,
);
const TWELVE_HOUR_TIME = '(1[0-2]|0?[1-9])(:\\d\\d)? ?([ap])\\.?m\\.?';

// A week with no clock change anywhere and no holiday in this place, so that holiday rules drop out.
const MONDAY = new Date(2024, 0, 22);
const NEXT_MONDAY = new Date(2024, 0, 29);
const PLACE = {address: {country_code: 'de'}} as ConstructorParameters<
  typeof OpeningHours
>[1];

function toTwentyFourHours(span: string) {
  return span.replace(
    new RegExp(TWELVE_HOUR_TIME, 'g'),
    (_time, hour, minutes = ':00', half) =>
      String((hour % 12) + (half === 'p' ? 12 : 0)).padStart(2, '0') + minutes,
  );
}

function tidy(text: string) {
  return text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[–—]| to /g, '-')
    .replace(/ ?([-,;]) ?/g, '$1')
    .replace(/([a-z]): ?/g, '$1 ')
    .replace(
      new RegExp(`(?<![\\d:.])${TWELVE_HOUR_TIME}-${TWELVE_HOUR_TIME}`, 'g'),
      toTwentyFourHours,
    )
    .replace(/;$/, '')
    .trim();
}

/** "10:00-6:00" is far likelier to end in the evening than at dawn, and "20:00-18:00" to be a slip. */
function isDoubtful([, opens, , closes = '']: RegExpMatchArray) {
  const [from, until] = [Number(opens), Number(closes)];
  const latestNightHour = from > 12 ? 9 : closes.length === 1 ? 0 : 3;
  return until > 24 || (until <= from && until > latestNightHour);
}

function evaluate(rules: string): Week {
  const minuteOf = (date: Date) => (date.getTime() - MONDAY.getTime()) / MINUTE;
  return new OpeningHours(rules, PLACE)
    .getOpenIntervals(MONDAY, NEXT_MONDAY)
    .map(([opens, closes]) => [minuteOf(opens), minuteOf(closes)]);
}

function joinOverSundayNight(week: Week): Week {
  const [first, ...rest] = week;
  const last = rest.pop();
  return first?.[0] === 0 && last?.[1] === WEEK_MINUTES
    ? [...rest, [last[0], WEEK_MINUTES + first[1]]]
    : week;
}

/** By the syntax, Saturday's own rule cancels what is left of Friday night. Few who write it mean that. */
function losesANight(rules: string, week: Week) {
  const cutBeforeMidnight = rules.replace(
    new RegExp(SPAN, 'g'),
    (span, opens, opensMinutes, closes, closesMinutes) =>
      Number(closes) < Number(opens) && Number(closes + closesMinutes) > 0
        ? `${opens}:${opensMinutes}-23:59`
        : span,
  );
  return (
    cutBeforeMidnight !== rules &&
    evaluate(cutBeforeMidnight).some(
      ([, cut]) =>
        (cut + 1) % DAY_MINUTES === 0 &&
        week.some(([, closes]) => closes === cut + 1),
    )
  );
}

/** The week that a text means, public holidays aside. Null when it means anything more, or might. */
export function readWeek(text: string): Week | null {
  const rules = tidy(text);
  if (
    !PLAIN_WEEK.test(rules) ||
    [...rules.matchAll(new RegExp(SPAN, 'g'))].some(isDoubtful)
  ) {
    return null;
  }
  try {
    const week = joinOverSundayNight(evaluate(rules));
    return week.length === 0 || losesANight(rules, week) ? null : week;
  } catch {
    // The library refuses times that no clock shows.
    return null;
  }
}
