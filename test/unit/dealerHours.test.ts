import fc from 'fast-check';
import {readWeek} from '../../functions/Helpers/weeklyHoursHelper';
import {
  hoursByDay,
  openingOf,
  worldClockAt,
} from '../../lib/Helpers/openingHelper';
import {describeOpening} from '../../locales/dealerPhrases';

function claim(hours, instant, timeZone = 'UTC') {
  const opening = openingOf(
    {week: readWeek(hours), timeZone},
    worldClockAt(Date.parse(instant)),
  );
  return opening && describeOpening(opening);
}

// 4 May 2026 is a Monday.
test.each([
  ['Mo-Fr 09:30-12:00,14:00-18:30', '2026-05-04T09:29Z', 'Opens 09:30'],
  ['Mo-Fr 09:30-12:00,14:00-18:30', '2026-05-04T09:30Z', 'Open until 12:00'],
  ['Mo-Fr 09:30-12:00,14:00-18:30', '2026-05-04T12:00Z', 'Opens 14:00'],
  ['Mo-Fr 09:30-12:00,14:00-18:30', '2026-05-04T18:29Z', 'Open until 18:30'],
  ['Mo-Fr 10:00-18:30', '2026-05-08T18:30Z', 'Opens Monday 10:00'],
  ['Mo 10:00-12:00', '2026-05-04T13:00Z', 'Opens Monday 10:00'],
  ['Fr 18:00-02:00', '2026-05-09T00:00Z', 'Open until 02:00'],
  ['Su 18:00-02:00', '2026-05-03T23:00Z', 'Open until 02:00'],
  ['Su 18:00-02:00', '2026-05-04T01:00Z', 'Open until 02:00'],
  ['Su 18:00-02:00', '2026-05-04T02:00Z', 'Opens Sunday 18:00'],
  ['Mo-Su 10:00-00:00', '2026-05-03T23:59Z', 'Open until 24:00'],
  ['Mo-Fr 00:00-24:00', '2026-05-05T03:00Z', 'Open until Friday 24:00'],
  ['24/7', '2026-05-04T00:00Z', 'Open 24 hours'],
  [
    'Monday – Saturday: 10am to 6:30pm',
    '2026-05-04T12:00Z',
    'Open until 18:30',
  ],
])('%s at %s: %s', (hours, instant, expected) => {
  expect(claim(hours, instant)).toBe(expected);
});

test('fault 26: hours are judged in the shop’s time zone', () => {
  const at = zone => claim('Mo-Fr 10:00-19:00', '2026-05-04T02:00Z', zone);
  expect(at('Asia/Tokyo')).toBe('Open until 19:00');
  expect(at('Europe/Zurich')).toBe('Opens 10:00');
  expect(at('America/New_York')).toBe('Opens Monday 10:00');
});

test('the shop’s clock changes are followed', () => {
  const at = instant => claim('Mo-Su 10:00-18:00', instant, 'Europe/Zurich');
  expect(at('2026-03-28T08:30Z')).toBe('Opens 10:00');
  expect(at('2026-03-29T08:30Z')).toBe('Open until 18:00');
  expect(at('2026-10-24T16:30Z')).toBe('Opens Sunday 10:00');
  expect(at('2026-10-25T16:30Z')).toBe('Open until 18:00');
});

test('fault 27: a Sunday that is off with the holidays is closed', () => {
  expect(claim('Mo-Sa 09:00-19:00; Su,PH off', '2026-05-03T12:00Z')).toBe(
    'Opens Monday 09:00',
  );
});

test('fault 28: twelve-hour times are read rightly, or nothing is claimed', () => {
  const at = hours => claim(hours, '2026-05-04T15:00Z');
  expect(at('Mo-Su 6:00 AM-8:00 PM')).toBe('Open until 20:00');
  expect(at('Mo-Su 12:00 PM-12:00 AM')).toBe('Open until 24:00');
  expect(at('Mo-Su 6:00-8:00 PM')).toBeNull();
  expect(at('Mo-Su 10:00-6:00')).toBeNull();
});

test.each([
  'Ring the bell',
  'Tu-Fr',
  'off',
  'Mo-Fr 10:00-18:00; Aug off',
  'Mo-Fr 10:00-18:00 "ring first"',
  'Mo-Fr 10:00+',
  'Sa[1] 10:00-16:00',
  'Mo-Fr 10:00-12:00; 14:00-18:00',
  'Tu 21:00-17:00',
  'Tu 10:00-39:00',
  'Th 12:00-02:00; Fr 12:00-18:00',
])('nothing is claimed from "%s"', hours => {
  expect(readWeek(hours)).toBeNull();
});

test('nothing is claimed in a zone that the phone does not know', () => {
  expect(claim('24/7', '2026-05-04T15:00Z', 'Atlantis/Harbour')).toBeNull();
});

test('the week lists each day’s spans, and a night under its evening', () => {
  const spansOf = hours =>
    hoursByDay(readWeek(hours)).map(({spans}) => spans.join());
  expect(spansOf('Tu 09:00-12:00,14:00-18:00; Su 20:00-01:00')).toEqual([
    '',
    '09:00–12:00,14:00–18:00',
    '',
    '',
    '',
    '',
    '20:00–01:00',
  ]);
  expect(spansOf('24/7')).toEqual(Array(7).fill('00:00–24:00'));
});

test('a shop is open exactly within the hours that were written', () => {
  const DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
  const span = fc.tuple(
    fc.integer({min: 0, max: 12}),
    fc.integer({min: 13, max: 24}),
  );
  fc.assert(
    fc.property(
      fc.array(fc.option(span), {minLength: 7, maxLength: 7}),
      fc.nat(7 * 24 * 60 - 1),
      (days, minute) => {
        fc.pre(days.some(Boolean));
        const text = days
          .map(
            (hours, day) =>
              `${DAYS[day]} ${hours ? `${hours[0]}:00-${hours[1]}:00` : 'off'}`,
          )
          .join('; ');
        const [opens, closes] = days[Math.floor(minute / 1440)] ?? [0, 0];
        const hour = (minute % 1440) / 60;
        expect(
          openingOf({week: readWeek(text), timeZone: 'UTC'}, () => minute)
            .isOpen,
        ).toBe(hour >= opens && hour < closes);
      },
    ),
  );
});
