import {convert} from '../../lib/Helpers/moneyHelper';
import type {Reference} from '../../types/catalogue';
import type {Money} from '../../types/money';
import type {PriceLevel} from './wholeWatchHelper';

/** Good for an order of magnitude only. No stored or shown figure uses these. */
const ROUGHLY_PER_USD = {EUR: 1, GBP: 1, CHF: 1, CAD: 1.5, AUD: 1.5, JPY: 150};

/** Makers that have hardly a working watch for less, however old or small. */
const CHEAPEST_WATCH_USD = new Map([
  ['a-lange-sohne', 3000],
  ['audemars-piguet', 2000],
  ['panerai', 1500],
  ['patek-philippe', 3000],
  ['rolex', 1500],
  ['vacheron-constantin', 1500],
]);

/** Without a band of its own, a reference is held against the rest of its brand, and loosely. */
export function createPriceGauge(
  brandId: string,
  ofBrand: Reference[],
  reference?: Reference,
) {
  const lows = (reference ? [reference] : ofBrand).map(
    ({priceBandUsd}) => priceBandUsd.low,
  );
  const watchesFrom = Math.min(...lows);
  const partsBelow = reference
    ? watchesFrom / 3
    : CHEAPEST_WATCH_USD.get(brandId) ?? watchesFrom / 20;

  return (price?: Money): PriceLevel => {
    const usd = price && convert(price, 'USD', ROUGHLY_PER_USD)?.amount;
    if (!usd || lows.length === 0) {
      return 'unclear';
    }
    if (usd < partsBelow) {
      return 'ofPart';
    }
    return usd < watchesFrom ? 'unclear' : 'ofWatch';
  };
}
