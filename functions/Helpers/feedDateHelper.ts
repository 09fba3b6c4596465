import {foldText} from '../../lib/Helpers/textHelper';
import {HOUR, MINUTE, SECOND} from '../../lib/Helpers/timeHelper';

// Earlier dates, such as 1970 or the year 1, are how publishing tools write "none".
const EARLIEST = Date.UTC(1971, 0);
const LONGEST_TEXT = 100;

// prettier-ignore
const ZONE_HOURS: Record<string, number> = {
  hst: -10, akst: -9, akdt: -8, pst: -8, pt: -8, pdt: -7, mst: -7, mt: -7, mdt: -6,
  cst: -6, ct: -6, cdt: -5, est: -5, et: -5, edt: -4, ast: -4, adt: -3, brt: -3,
  bst: 1, west: 1, cet: 1, met: 1, mez: 1, cest: 2, mest: 2, mesz: 2, eet: 2, sast: 2,
  eest: 3, msk: 3, ist: 5.5, hkt: 8, sgt: 8, awst: 8, jst: 9, kst: 9,
  aest: 10, aedt: 11, nzst: 12, nzdt: 13,
};

// Servers write months in their own language, though RSS asks for English.
const MONTHS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz|mrt|maa)/,
  /^a[pvb]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const CLOCK =
  /(\d\d?):(\d\d?)(?::(\d\d?))?(?:[.,]\d+)?\s*(?:([ap])\.?m\b)?(.*)$/;

function readDay(text: string): number {
  const [, year, month, day] =
    text.match(/(\d{4})[-/.](\d\d?)[-/.](\d\d?)/) ??
    text.match(/^(\d{4})(\d\d)(\d\d)(?!\d)/) ??
    [];
  if (year) {
    return calendarDay(Number(year), Number(month) - 1, Number(day));
  }
  // The last name wins, as a weekday such as "mardi" can pass for a month.
  const named = (text.match(/[a-z]{3,}/g) ?? [])
    .map(word => MONTHS.findIndex(pattern => pattern.test(word)))
    .findLast(index => index >= 0);
  const [first = NaN, second = NaN] = (text.match(/\d+/g) ?? []).map(Number);
  const [dayNumber, years] = first > 31 ? [second, first] : [first, second];
  const century = years >= 100 ? 0 : years < 70 ? 2000 : 1900;
  return calendarDay(century + years, named ?? NaN, dayNumber);
}

function calendarDay(year: number, month: number, day: number) {
  const date = new Date(Date.UTC(year, month, day));
  return date.getUTCMonth() === month ? date.getTime() : NaN;
}

function readOffset(zone: string): number {
  const [, sign, hours, minutes = 0] =
    zone.match(/([+-])(\d\d?):?(\d\d)?(?!\d)/) ?? [];
  return sign
    ? (sign === '-' ? -1 : 1) *
        (Number(hours) * HOUR + Number(minutes) * MINUTE)
    : (ZONE_HOURS[zone.match(/[a-z]+/)?.[0] ?? ''] ?? 0) * HOUR;
}

/**
 * Whole seconds, in UTC when no zone is given. Date.parse would use the server's zone,
 * knows no European zone or month, and finds a date in almost any text.
 */
export function readFeedDate(stated: string | undefined): number | null {
  if (!stated || stated.length > LONGEST_TEXT || /\b000[01] \d/.test(stated)) {
    return null;
  }
  const text = foldText(stated).replace(/\s+/g, ' ');
  const clock = text.match(CLOCK);
  const [, hours = 0, minutes = 0, seconds = 0, half, zone = ''] = clock ?? [];
  const hour = half
    ? (Number(hours) % 12) + (half === 'p' ? 12 : 0)
    : Number(hours);
  const lateYear = zone.match(/ \d{4}$/)?.[0] ?? '';
  const instant =
    readDay(text.slice(0, clock?.index) + lateYear) +
    hour * HOUR +
    Number(minutes) * MINUTE +
    Number(seconds) * SECOND -
    readOffset(zone);
  return instant >= EARLIEST ? instant : null;
}
