import {execFileSync} from 'node:child_process';
import fc from 'fast-check';
import {publicationTimeOf} from '../../functions/Helpers/euroRatesHelper';
import {packPoints} from '../../lib/Helpers/pricePackHelper';
import {changeBetween, namedSpanOf} from '../../lib/Helpers/quoteHelper';
import {rateOn} from '../../lib/Helpers/rateHistoryHelper';
import {createReferenceSearch} from '../../lib/Helpers/referenceSearchHelper';
import {crossesTarget} from '../../lib/Helpers/targetHelper';
import {DAY} from '../../lib/Helpers/timeHelper';
import {
  biggestMovers,
  changeSinceAdded,
  newWatchlistItem,
  sortWatchlist,
} from '../../lib/Helpers/watchlistHelper';
import {
  BRAND,
  euroHistory,
  FIRST_DAY,
  point,
  quoteFrom,
  referenceOf,
} from '../support/prices';

const price = fc.integer({min: 50, max: 500000});
const dollarsPerEuro = fc.double({min: 0.8, max: 1.6, noNaN: true});

describe('rates', () => {
  test('a watch flat at €6,000 shows 0.0% in euros and +14.4% in dollars', () => {
    const ends = [point(0, 6000 * 1.0321), point(180, 6000 * 1.181)];
    expect(
      changeBetween(...ends, euroHistory({0: 1.0321, 180: 1.181})),
    ).toMatchObject({percent: 0, direction: 'flat'});
    expect(changeBetween(...ends, null).percent).toBe(14.4);
  });

  test('a closed day takes the rate before it, and a long hole has none', () => {
    const rates = euroHistory({0: 1.25, 4: 2, 90: 1});
    expect(
      [-1, 0, 3, 4, 50, 400].map(offset => rateOn(rates, FIRST_DAY + offset)),
    ).toEqual([null, 0.8, 0.8, 0.5, null, 1]);
  });

  test('date from 16:00 in Frankfurt, winter and summer', () => {
    expect(
      [0, 180].map(offset =>
        new Date(publicationTimeOf(FIRST_DAY + offset)).toISOString(),
      ),
    ).toEqual(['2025-01-02T15:00:00.000Z', '2025-07-01T14:00:00.000Z']);
  });

  test('older than 48 hours make a converted median approximate', () => {
    const rates = euroHistory({0: 1.25});
    expect(quoteFrom([point(0, 10000)], {rates})).toMatchObject({
      median: {amount: 8000, currency: 'EUR'},
      isApproximate: false,
    });
    expect(
      quoteFrom([point(0, 10000)], {rates, daysLater: 2}).isApproximate,
    ).toBe(true);
    expect(quoteFrom([point(0, 10000)], {daysLater: 2}).isApproximate).toBe(
      false,
    );
  });
});

describe('the 30-day change', () => {
  test('starts from the point nearest 30 days back', () => {
    const {change, trail} = quoteFrom([
      point(0, 100),
      point(12, 8000),
      point(20, 100),
      point(40, 8500),
    ]);
    expect(change).toMatchObject({percent: 6.3, days: 28});
    expect(namedSpanOf(change)).toBe(30);
    expect(trail.map(step => step.amount)).toEqual([8000, 100, 8500]);
  });

  test('names its true span when that is not about 30 days', () => {
    expect(namedSpanOf(quoteFrom([point(0, 100), point(6, 110)]).change)).toBe(
      6,
    );
  });

  test('fault 23: it ends at the latest stored point, and is unknown, not zero, without two', () => {
    expect(
      quoteFrom([point(0, 100), point(30, 110)], {daysLater: 9}),
    ).toMatchObject({change: {percent: 10}, isStale: true});
    expect(quoteFrom([point(0, 100)]).change).toBeNull();
    expect(
      quoteFrom([point(0, 100), point(30, 110)], {
        rates: euroHistory({30: 1.1}),
      }).change,
    ).toBeNull();
  });

  test('fault 24: amount, percentage, direction and sparkline always agree', () => {
    fc.assert(
      fc.property(
        price,
        price,
        dollarsPerEuro,
        dollarsPerEuro,
        (from, to, early, late) => {
          const {change, trail} = quoteFrom([point(0, from), point(30, to)], {
            rates: euroHistory({0: early, 30: late}),
          });
          const moved = trail[1].amount - trail[0].amount;
          expect(change.difference.amount).toBe(moved);
          expect(
            Math.abs(change.percent - (moved / trail[0].amount) * 100),
          ).toBeLessThan(0.051);
          expect(change.direction).toBe(
            ['fall', 'flat', 'rise'][Math.sign(change.percent) + 1],
          );
        },
      ),
    );
  });
});

test('fault 22: 5 January is 5 January in every time zone', () => {
  const script = `
    const {createDayReader} = require('./functions/Helpers/cellHelper');
    const {dayFromIso} = require('./lib/Helpers/dayHelper');
    const {describeDay} = require('./locales/pricePhrases');
    for (process.env.TZ of ['Pacific/Pago_Pago', 'Pacific/Kiritimati'])
      for (const cell of ['2025-01-05', '2025-01-05T00:00:00+09:00'])
        console.log(describeDay(dayFromIso(createDayReader([])(cell))));`;
  expect(
    String(execFileSync(process.execPath, ['--import', 'tsx', '-e', script])),
  ).toBe('5 Jan 2025\n'.repeat(4));
});

describe('the change since added', () => {
  const addedOn = (offset, history) =>
    newWatchlistItem(quoteFrom(history), (FIRST_DAY + offset) * DAY);
  const percentOf = (item, history, rates = null) =>
    changeSinceAdded(item, history.at(-1) ?? null, [packPoints(history)], rates)
      ?.percent;

  test('is 0.0% for a watch just added, however rates have moved since its point', () => {
    fc.assert(
      fc.property(price, dollarsPerEuro, dollarsPerEuro, (usd, then, now) => {
        const history = [point(0, usd)];
        expect(
          percentOf(
            addedOn(5, history),
            history,
            euroHistory({0: then, 5: now}),
          ),
        ).toBe(0);
        expect(
          percentOf(addedOn(5, history), history, euroHistory({5: now})),
        ).toBe(0);
      }),
    );
  });

  test('starts at the first point of a watch that had none', () => {
    expect(percentOf(addedOn(0, []), [])).toBeUndefined();
    expect(
      percentOf(addedOn(0, []), [point(3, 200), point(4, 210), point(9, 220)]),
    ).toBe(10);
  });

  test('moves on from a baseline that was withdrawn as wrong', () => {
    expect(
      percentOf(addedOn(0, [point(0, 300)]), [
        point(2, 28000),
        point(3, 28280),
      ]),
    ).toBe(1);
  });
});

test('a watchlist sorts unknown figures last, and its movers ignore stale ones', () => {
  const quotes = [
    quoteFrom([point(0, 100)]),
    quoteFrom([point(0, 100), point(30, 90)]),
    quoteFrom([point(0, 100), point(30, 105)]),
    quoteFrom([point(0, 100), point(30, 150)], {daysLater: 20}),
  ];
  const sorted = sortWatchlist(
    quotes.map(quote => ({quote})),
    'month',
  );
  expect(sorted.map(row => row.quote.change?.percent)).toEqual([
    50,
    5,
    -10,
    undefined,
  ]);
  expect(biggestMovers(quotes)).toEqual({rise: quotes[2], fall: quotes[1]});
});

describe('a target', () => {
  const target = {
    amount: 100,
    currency: 'USD',
    direction: 'below',
    afterDay: FIRST_DAY,
  };
  const alertDays = (wanted, medians, rates = null) =>
    medians.flatMap((usd, day) => {
      const move = {
        previous: day ? point(day - 1, medians[day - 1]) : null,
        latest: point(day, usd),
      };
      return crossesTarget(wanted, move, rates) ? day : [];
    });

  test('alerts once for each crossing', () => {
    expect(alertDays(target, [110, 105, 100, 95, 101, 99, 98])).toEqual([2, 5]);
    expect(
      alertDays({...target, direction: 'above'}, [110, 105, 104, 95, 101]),
    ).toEqual([1, 4]);
  });

  test('is judged in its own currency, and not at all without a rate', () => {
    const inEuros = {...target, currency: 'EUR'};
    expect(
      alertDays(inEuros, [110, 110, 110], euroHistory({0: 1, 2: 1.2})),
    ).toEqual([2]);
    expect(alertDays(inEuros, [110, 90])).toEqual([]);
  });
});

test.each([
  ['marlow', ['48210', 'HD.77/1A']],
  ['mrl  HARBOUR', ['48210']],
  ['creme', ['HD.77/1A']],
  ['worldtimer', ['HD.77/1A']],
  ['hd771a', ['HD.77/1A']],
  ['77/1a', ['HD.77/1A']],
  ['821', ['48210']],
  ['M48210-0001', ['48210']],
  ['arbour', []],
])('searching references for "%s"', (text, expected) => {
  const quotes = [
    referenceOf(),
    referenceOf('HD.77/1A', {name: 'World-Timer', nicknames: ['Crème']}),
  ].map(reference => quoteFrom([], {reference}));
  const found = createReferenceSearch(
    quotes,
    new Map([[BRAND.id, BRAND]]),
  )(text);
  expect(
    (found.get(BRAND.name) ?? []).map(quote => quote.reference.refNumber),
  ).toEqual(expected);
});
