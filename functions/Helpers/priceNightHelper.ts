import {
  LEAST_SAMPLES,
  type Day,
  type PriceCheck,
  type PricePoint,
} from '../../types/prices';
import {isImported} from './priceHistoryHelper';
import {
  isInBand,
  pointOf,
  type PricedListing,
  type PriceBand,
  type Sample,
} from './priceSampleHelper';

/** Listings under 10% or over 1000% of the previous median are cut. */
const CUT_FACTOR = 10;
const MOST_NIGHTS_HELD = 3;
/** A history this short may still be a false start. */
const YOUNG_HISTORY_POINTS = 7;
const AGREEMENT_FACTOR = 2;

/** What one night leaves for the next. */
export interface NightMemory {
  /** The first of an unbroken run of nights with a source down. */
  downSince: Day | null;
  /** Whether the cut threw away most of the last sample. */
  isDisputed: boolean;
}

export interface Night {
  day: Day;
  band: PriceBand;
  sample: Sample;
  answered: string[];
  failed: string[];
}

const isWithin = (factor: number, usd: number, anchorUsd: number) =>
  usd * factor >= anchorUsd && usd <= anchorUsd * factor;

const cutAround = (anchorUsd: number, offers: PricedListing[]) =>
  offers.filter(offer => isWithin(CUT_FACTOR, offer.usd, anchorUsd));

const isYoung = (history: PricePoint[]) =>
  history.length <= YOUNG_HISTORY_POINTS && !history.some(isImported);

/** Marketplaces differ in price, so a median without one that fed the last would be a false move. */
function lacksASource(
  {sample, answered, failed}: Night,
  previous?: PricePoint,
) {
  if (!previous || isImported(previous) || answered.length === 0) {
    return failed.length > 0;
  }
  const countBefore = (source: string) => previous.sourceCounts[source] ?? 0;
  const hasFallenSilent = (source: string) =>
    countBefore(source) >= LEAST_SAMPLES &&
    !sample.offers.some(offer => offer.listing.source === source);
  return (
    failed.some(source => countBefore(source) > 0) ||
    answered.some(hasFallenSilent)
  );
}

/** When the cut rejects most of the market two nights running, the previous median is what is wrong. */
function applyCut(
  {sample, band}: Night,
  history: PricePoint[],
  wasDisputed: boolean,
) {
  const {offers} = sample;
  const anchor = history.at(-1)?.medianUsd;
  const kept =
    anchor && isInBand(anchor, band) ? cutAround(anchor, offers) : offers;
  const cutCount = offers.length - kept.length;
  const isDisputed =
    cutCount >= LEAST_SAMPLES &&
    cutCount > kept.length &&
    (kept.length < LEAST_SAMPLES || isYoung(history));
  return isDisputed && wasDisputed
    ? {
        kept: cutAround(pointOf(0, offers).medianUsd, offers),
        isDisputed: false,
        isCorrected: true,
      }
    : {kept, isDisputed, isCorrected: false};
}

/** Withdraws a young history's points that the band, or two later nights, show to be wrong. */
function withoutFalseStart(
  history: PricePoint[],
  point: PricePoint,
  band: PriceBand,
  isCorrected: boolean,
) {
  if (!isYoung(history)) {
    return history;
  }
  const agrees = ({medianUsd}: PricePoint) =>
    isWithin(AGREEMENT_FACTOR, medianUsd, point.medianUsd);
  const isConfirmed = isCorrected || history.slice(-1).some(agrees);
  return history.filter(
    earlier =>
      isInBand(earlier.medianUsd, band) && (!isConfirmed || agrees(earlier)),
  );
}

/** Decides whether a night adds a point. `history` holds the points before that night. */
export function judgeNight(
  night: Night,
  history: PricePoint[],
  memory: NightMemory = {downSince: null, isDisputed: false},
): {history: PricePoint[]; check: PriceCheck; memory: NightMemory} {
  const {day, sample, band} = night;
  const {kept, isDisputed, isCorrected} = applyCut(
    night,
    history,
    memory.isDisputed,
  );
  const outlier = sample.offers.length - kept.length;
  const found = {
    day,
    kept: kept.length,
    leftOut: {...sample.leftOut, ...(outlier > 0 && {outlier})},
  };
  const previous = history.at(-1);
  const downSince = lacksASource(
    night,
    previous && isInBand(previous.medianUsd, band) ? previous : undefined,
  )
    ? memory.downSince ?? day
    : null;

  if (
    downSince !== null &&
    (day - downSince < MOST_NIGHTS_HELD || night.answered.length === 0)
  ) {
    return {
      history,
      check: {...found, outcome: 'sourceDown'},
      memory: {downSince, isDisputed: memory.isDisputed},
    };
  }
  if (kept.length < LEAST_SAMPLES) {
    return {
      history,
      check: {...found, outcome: 'tooFew'},
      memory: {downSince, isDisputed},
    };
  }
  const point = pointOf(day, kept);
  return {
    history: [...withoutFalseStart(history, point, band, isCorrected), point],
    check: {...found, outcome: 'stored'},
    memory: {downSince: null, isDisputed},
  };
}
