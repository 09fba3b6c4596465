import {convert} from '../../lib/Helpers/moneyHelper';
import type {Reference} from '../../types/catalogue';
import type {Money} from '../../types/money';
import type {PriceLevel} from './wholeWatchHelper';

/** Good for an order of magnitude only. No stored or shown figure uses these. */
const ROUGHLY_PER_USD = {EUR: 1, GBP: 1, CHF: 1, CAD: 1.5, AUD: 1.5, JPY: 150};

/** What an ordinary watch costs from makers that have no cheap ones, however old or small. */
const ENTRY_PRICES_USD = new Map([
  ['a-lange-sohne', 9000],
  ['audemars-piguet', 6000],
  ['panerai', 3600],
  ['patek-philippe', 9000],
  ['rolex', 4500],
  ['vacheron-constantin', 4500],
]);

/** Without a band of its own, a reference is held against the rest of its brand, and loosely. */
function boundsOf(
  brandId: string,
  ofBrand: Reference[],
  reference?: Reference,
) {
  const low = reference?.priceBandUsd.low ?? ENTRY_PRICES_USD.get(brandId);
  const watchesFrom =
    low ?? Math.min(...ofBrand.map(({priceBandUsd}) => priceBandUsd.low));
  return {watchesFrom, partsBelow: watchesFrom / (low ? 3 : 20)};
}

export function createPriceGauge(
  brandId: string,
  ofBrand: Reference[],
  reference?: Reference,
) {
  const {partsBelow, watchesFrom} = boundsOf(brandId, ofBrand, reference);
  return (price?: Money): PriceLevel => {
    const usd = price && convert(price, 'USD', ROUGHLY_PER_USD)?.amount;
    if (!usd || !Number.isFinite(partsBelow)) {
      return 'unclear';
    }
    if (usd < partsBelow) {
      return 'ofPart';
    }
    return usd < watchesFrom ? 'unclear' : 'ofWatch';
  };
}
