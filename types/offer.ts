import type {Listing} from './listing';
import type {MarketFilters} from './market';
import type {Range} from './ranges';

/** A listing with what else its source tells, which only the server needs. */
export interface Offer extends Listing {
  /** Shipping as a share of the price, where the source's price order includes it. */
  shippingShare?: number;
  /** The span in which it was made, where the source gives no year. */
  era?: Range;
}

export interface OfferPage {
  offers: Offer[];
  hasMore: boolean;
  /** The filters that the source vouches for. */
  applied: (keyof MarketFilters)[];
}
