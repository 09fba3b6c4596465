import {max} from 'd3-array';
import {convert} from '../../lib/Helpers/moneyHelper';
import {
  CHOICE_FILTERS,
  type MarketFilters,
  type MarketSort,
} from '../../types/market';
import type {Money, PerUsd} from '../../types/money';
import type {Offer, OfferPage} from '../../types/offer';
import {OPEN_RANGE, type Range} from '../../types/ranges';

/** True, false, or null where the listing does not say. */
type Verdict = boolean | null;

// A marketplace converts at its own rate, so it is asked for a little more than is shown.
const RATE_SLACK = 0.03;

function spanFits(span: Range, wanted: Range): Verdict {
  const [low, high] = [span.min ?? -Infinity, span.max ?? Infinity];
  const [least, most] = [wanted.min ?? -Infinity, wanted.max ?? Infinity];
  if (high < least || low > most) {
    return false;
  }
  return low >= least && high <= most ? true : null;
}

const spanOf = (value: number): Range => ({min: value, max: value});

/** Compares the whole amount that the screen shows. */
export function priceFits(
  price: Money,
  wanted: Range,
  currency: string,
  perUsd: PerUsd,
): Verdict {
  const shown = convert(price, currency, perUsd);
  return spanFits(
    shown ? spanOf(Math.round(shown.amount)) : OPEN_RANGE,
    wanted,
  );
}

/** The range to ask a marketplace for, in whole units of its currency. Open when there is no rate. */
export function rangeToAsk(
  wanted: Range,
  currency: string,
  sourceCurrency: string,
  perUsd: PerUsd,
): Range {
  const rate = convert({amount: 1, currency}, sourceCurrency, perUsd)?.amount;
  if (!rate) {
    return OPEN_RANGE;
  }
  return {
    min:
      wanted.min &&
      Math.floor(Math.max(wanted.min - 0.5, 0) * rate * (1 - RATE_SLACK)),
    max:
      wanted.max === null
        ? null
        : Math.ceil((wanted.max + 0.5) * rate * (1 + RATE_SLACK)),
  };
}

/** False when the listing contradicts a filter, even one that its source applied. */
export function meetsFilters(
  offer: Offer,
  applied: OfferPage['applied'],
  {filters, currency}: {filters: MarketFilters; currency: string},
  perUsd: PerUsd,
): Verdict {
  const made = offer.year === null ? offer.era : spanOf(offer.year);
  const verdicts: [keyof MarketFilters, Verdict][] = [
    ['price', priceFits(offer.price, filters.price, currency, perUsd)],
    ['year', spanFits(made ?? OPEN_RANGE, filters.year)],
    ['boxPapers', !filters.boxPapers || offer.boxPapers],
  ];
  for (const name of CHOICE_FILTERS) {
    const chosen: string[] = filters[name];
    const value = offer[name];
    verdicts.push([
      name,
      chosen.length === 0 || (value && chosen.includes(value)),
    ]);
  }
  if (verdicts.some(([, verdict]) => verdict === false)) {
    return false;
  }
  return (
    verdicts.every(([name, verdict]) => verdict || applied.includes(name)) ||
    null
  );
}

/** A number that ascends in the chosen order. Null when the listing cannot be placed in it. */
export function rankOf(
  {price, listedAt}: Offer,
  sort: MarketSort,
  perUsd: PerUsd,
): number | null {
  if (sort === 'relevance') {
    return null;
  }
  const value =
    sort === 'newest' ? listedAt : convert(price, 'USD', perUsd)?.amount;
  return value ? (sort === 'priceUp' ? value : -value) : null;
}

/**
 * The lowest rank to expect on a source's later pages. eBay sorts by price with
 * shipping, so a later listing can be cheaper by as much as its shipping costs.
 */
export function nextRankOf(
  offers: Offer[],
  sort: MarketSort,
  perUsd: PerUsd,
): number | null {
  const placed = offers.flatMap(offer => {
    const rank = rankOf(offer, sort, perUsd);
    const share = sort === 'newest' ? 0 : offer.shippingShare ?? 0;
    return rank === null ? [] : [{rank, shipping: rank * share}];
  });
  const last = placed.at(-1);
  const mostShipping = Math.max(max(placed, ({shipping}) => shipping) ?? 0, 0);
  return last ? last.rank + last.shipping - mostShipping : null;
}
