import fc from 'fast-check';
import {judgeNight} from '../../functions/Helpers/priceNightHelper';
import {cleanSample, pointOf} from '../../functions/Helpers/priceSampleHelper';
import {packPoints, unpackPoints} from '../../lib/Helpers/pricePackHelper';
import {MARKET_SOURCES} from '../../types/listing';
import {FIRST_DAY, listing, listingsAround, point} from '../support/prices';

const WIDE_BAND = {low: 1, high: 1e7};

const clean = (listings, band = WIDE_BAND) =>
  cleanSample(listings, {
    mismatchOf: ({title}) => (title.includes('homage') ? 'homage' : null),
    band,
    perUsd: {EUR: 0.8},
  });

/** Each night is its listings, or `{listings, failed}`. */
function runNights(nights, history = [], band = WIDE_BAND) {
  const start = (history.at(-1)?.day ?? FIRST_DAY) + 1;
  const last = nights.reduce(
    (state, night, index) => {
      const {listings = night, failed = []} = night;
      const answered = MARKET_SOURCES.filter(
        source => !failed.includes(source),
      );
      return judgeNight(
        {
          day: start + index,
          band,
          sample: clean(listings, band),
          answered,
          failed,
        },
        state.history,
        state.memory,
      );
    },
    {history},
  );
  return {...last, medians: last.history.map(stored => stored.medianUsd)};
}

describe('a clean sample', () => {
  test('counts what it leaves out by reason', () => {
    const kept = listing(28000, {imageUrl: 'one.jpg'});
    const sample = clean(
      [
        kept,
        kept,
        listing(28000, {imageUrl: 'rival.jpg'}),
        listing(28000, {imageUrl: 'one.jpg'}),
        listing(28700, {source: 'etsy'}),
        listing(0, {price: {amount: 2999, currency: 'EUR'}}),
        listing(21000, {isAuction: true}),
        listing(21000, {condition: 'parts'}),
        listing(21000, {title: 'homage'}),
      ],
      {low: 18000, high: 60000},
    );
    expect(sample.offers).toHaveLength(2);
    expect(sample.leftOut).toEqual({
      crossPost: 2,
      implausible: 1,
      auction: 1,
      part: 1,
      homage: 1,
    });
  });

  test('fault 20: a price in a currency with no rate is left out, never read as another', () => {
    const sample = clean([
      listing(0, {price: {amount: 200000, currency: 'CZK'}}),
      listing(0, {price: {amount: 8000, currency: 'EUR'}}),
    ]);
    expect(sample.offers.map(offer => offer.usd)).toEqual([10000]);
    expect(sample.leftOut).toEqual({noRate: 1});
  });

  test('accounts for every listing, and its point is in order and survives packing', () => {
    const offer = fc.record({
      amount: fc.integer({min: 1, max: 1e6}),
      source: fc.constantFrom(...MARKET_SOURCES),
    });
    fc.assert(
      fc.property(fc.array(offer, {minLength: 1}), drawn => {
        const {offers, leftOut} = clean(
          drawn.map(({amount, source}) => listing(amount, {source})),
        );
        expect(offers.length + (leftOut.crossPost ?? 0)).toBe(drawn.length);
        const found = pointOf(FIRST_DAY, offers);
        const amounts = [
          found.lowUsd,
          found.lowerQuartileUsd,
          found.medianUsd,
          found.upperQuartileUsd,
          found.highUsd,
        ];
        expect(amounts).toEqual([...amounts].sort((a, b) => a - b));
        expect(unpackPoints(packPoints([found]))).toEqual([found]);
      }),
    );
  });

  test('a decade of the longest rows fills under half of a document', () => {
    const longest = pointOf(99999, clean(listingsAround(1e7 / 3, 401)).offers);
    expect(packPoints(Array(3653).fill(longest)).length).toBeLessThan(2 ** 19);
  });
});

describe('a night', () => {
  test('needs five listings', () => {
    expect(runNights([listingsAround(9000).slice(1)])).toMatchObject({
      medians: [],
      check: {outcome: 'tooFew', kept: 4},
    });
    expect(runNights([listingsAround(9000)]).medians).toEqual([9000]);
  });

  test('cuts listings under 10% or over 1000% of the previous median', () => {
    const edges = [999, 1000, 100000, 100001].map(amount => listing(amount));
    const {history, check} = runNights([
      listingsAround(10000),
      [...listingsAround(10000), ...edges],
    ]);
    expect(history[1]).toMatchObject({
      lowUsd: 1000,
      highUsd: 100000,
      sampleCount: 7,
    });
    expect(check.leftOut).toEqual({outlier: 2});
  });

  test.each([300, 2999, 400000])('corrects a bad first night at %i', wrong => {
    const nights = [wrong, 28000, 28100, 28200].map(amount =>
      listingsAround(amount),
    );
    const {medians} = runNights(nights);
    expect(medians).not.toContain(wrong);
    expect(medians.slice(-2)).toEqual([28100, 28200]);
  });

  test('corrects a bad first night whose listings stay on sale', () => {
    const mixed = () => [...listingsAround(300), ...listingsAround(28000, 11)];
    expect(runNights([listingsAround(300), mixed(), mixed()]).medians).toEqual([
      28000,
    ]);
  });

  test('drops a first point that a corrected band rules out, at once', () => {
    const {medians} = runNights([listingsAround(28000)], [point(0, 300)], {
      low: 18000,
      high: 60000,
    });
    expect(medians).toEqual([28000]);
  });

  test('of junk does not unseat a good price', () => {
    const nights = [28000, 300, 28100].map(amount => listingsAround(amount));
    expect(runNights(nights).medians).toEqual([28000, 28100]);
  });

  test('never withdraws imported history', () => {
    const nights = [9000, 9100].map(amount => listingsAround(amount));
    expect(
      runNights(nights, [point(0, 2000, {sourceCounts: {}})]).medians,
    ).toEqual([2000, 9000, 9100]);
  });
});

describe('a missing source', () => {
  const cheap = () => listingsAround(9000);
  const both = () => [
    ...cheap(),
    ...listingsAround(12000, 11, {source: 'rakuten'}),
  ];
  const down = () => ({listings: cheap(), failed: ['rakuten']});

  test.each([
    ['fails', down],
    ['answers with nothing', cheap],
  ])('that %s leaves a gap, not a move', (_, night) => {
    expect(runNights([both(), night()]).check.outcome).toBe('sourceDown');
    expect(runNights([both(), night(), both()]).medians).toEqual([
      11975, 11975,
    ]);
  });

  test('holds nothing up when it fed nothing', () => {
    expect(runNights([cheap(), down()]).medians).toEqual([9000, 9000]);
  });

  test('is given up on after three nights', () => {
    expect(runNights([both(), down(), down(), down()]).medians).toEqual([
      11975,
    ]);
    expect(
      runNights([both(), down(), down(), down(), down(), down()]).medians,
    ).toEqual([11975, 9000, 9000]);
  });
});
