import {quantileSorted, rollup} from 'd3-array';
import {convert} from '../../lib/Helpers/moneyHelper';
import {wordsOf} from '../../lib/Helpers/textHelper';
import type {Reference} from '../../types/catalogue';
import type {Listing} from '../../types/listing';
import type {MismatchReason} from '../../types/listingAttributes';
import type {PerUsd} from '../../types/money';
import type {
  Day,
  LeftOutReason,
  PriceCheck,
  PricePoint,
} from '../../types/prices';

// Sellers pass each marketplace's fees on, so one watch is rarely at one price.
const CROSS_POST_PRICE_GAP = 0.05;
const AMOUNT_DIGITS = 9;

export type PriceBand = Reference['priceBandUsd'];

export interface PricedListing {
  listing: Listing;
  usd: number;
}

export interface Sample {
  offers: PricedListing[];
  leftOut: PriceCheck['leftOut'];
}

interface SampleRules {
  mismatchOf(listing: Listing): MismatchReason | null;
  band: PriceBand;
  perUsd: PerUsd;
}

export function isInBand(usd: number, {low, high}: PriceBand): boolean {
  return usd >= low && usd <= high;
}

/** Short enough to store, and exact enough to convert back to the whole yen that was asked. */
export function storedAmount(usd: number): number {
  return Number(usd.toPrecision(AMOUNT_DIGITS));
}

/** On one marketplace, rival sellers often share a plain title and a round price, so the picture decides. */
function isSameWatch(a: PricedListing, b: PricedListing) {
  return (
    Math.abs(a.usd / b.usd - 1) <= CROSS_POST_PRICE_GAP &&
    (a.listing.source !== b.listing.source ||
      (Boolean(a.listing.imageUrl) &&
        a.listing.imageUrl === b.listing.imageUrl))
  );
}

/** Keeps the asking prices of distinct, whole watches of the reference, and counts the rest by reason. */
export function cleanSample(
  listings: Listing[],
  {mismatchOf, band, perUsd}: SampleRules,
): Sample {
  const sample: Sample = {offers: [], leftOut: {}};
  const offersByTitle = new Map<string, PricedListing[]>();

  function admit(listing: Listing): LeftOutReason | null {
    const mismatch = mismatchOf(listing);
    if (mismatch) {
      return mismatch;
    }
    if (listing.isAuction) {
      return 'auction';
    }
    if (listing.condition === 'parts') {
      return 'part';
    }
    const usd = convert(listing.price, 'USD', perUsd)?.amount;
    if (usd === undefined) {
      return 'noRate';
    }
    if (!isInBand(usd, band)) {
      return 'implausible';
    }
    const offer = {listing, usd};
    const title = wordsOf(listing.title).sort().join(' ');
    const namesakes = offersByTitle.get(title) ?? [];
    if (namesakes.some(other => isSameWatch(offer, other))) {
      return 'crossPost';
    }
    offersByTitle.set(title, [...namesakes, offer]);
    sample.offers.push(offer);
    return null;
  }

  // Pages shift while they are read, so a listing can come twice.
  for (const listing of new Map(listings.map(one => [one.id, one])).values()) {
    const reason = admit(listing);
    if (reason) {
      sample.leftOut[reason] = (sample.leftOut[reason] ?? 0) + 1;
    }
  }
  return sample;
}

export function pointOf(day: Day, offers: PricedListing[]): PricePoint {
  const sorted = offers.map(offer => offer.usd).sort((a, b) => a - b);
  const at = (share: number) =>
    storedAmount(quantileSorted(sorted, share) ?? 0);
  return {
    day,
    medianUsd: at(0.5),
    lowUsd: at(0),
    highUsd: at(1),
    lowerQuartileUsd: at(0.25),
    upperQuartileUsd: at(0.75),
    sampleCount: offers.length,
    sourceCounts: Object.fromEntries(
      rollup(
        offers,
        group => group.length,
        offer => offer.listing.source,
      ),
    ),
  };
}
