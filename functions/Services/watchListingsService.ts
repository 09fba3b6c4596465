import {sort} from 'd3-array';
import type {Catalogue, Reference} from '../../types/catalogue';
import {Failure} from '../../types/failure';
import {listingSchema, MARKET_SOURCES} from '../../types/listing';
import {
  marketFiltersSchema,
  referenceListingsCall,
  type WatchListings,
} from '../../types/market';
import type {PerUsd} from '../../types/money';
import {OPEN_RANGE, type Range} from '../../types/ranges';
import {defineCallable, type Caller, type ServerContext} from '../context';
import {createListingMatcher} from '../Helpers/listingMatchHelper';
import {priceFits, rangeToAsk, rankOf} from '../Helpers/marketFilterHelper';
import {readCatalogue} from './catalogueService';
import {createPageReader} from './listingCacheService';
import {marketplaceOf} from './marketplacesService';
import {readLatestRates} from './ratesService';

const MOST_REFERENCE_LISTINGS = 20;

/** Finds whole watches of one reference at a fixed price within a budget, cheapest first. */
export function createWatchSearch(
  context: ServerContext,
  caller: Caller,
  catalogue: Catalogue,
  perUsd: PerUsd = {},
) {
  const readPage = createPageReader(context, caller);
  return async (
    {brandId, refNumber}: Pick<Reference, 'brandId' | 'refNumber'>,
    budget: Range = OPEN_RANGE,
    currency = 'USD',
  ): Promise<WatchListings> => {
    const brand = catalogue.brands.find(({id}) => id === brandId)?.name ?? '';
    const band = catalogue.references.find(
      known => known.brandId === brandId && known.refNumber === refNumber,
    )?.priceBandUsd;
    const plausible = {min: band?.low ?? null, max: band?.high ?? null};
    const pages = await Promise.all(
      MARKET_SOURCES.flatMap(source => {
        const marketplace = marketplaceOf(context.settings, source);
        return marketplace
          ? readPage(source, {
              // Japanese shops often write the brand in katakana only.
              text: source === 'rakuten' ? refNumber : `${brand} ${refNumber}`,
              filters: {
                ...marketFiltersSchema.parse({}),
                price: rangeToAsk(
                  budget,
                  currency,
                  marketplace.currency,
                  perUsd,
                ),
              },
              sort: 'relevance',
              page: 0,
            })
          : [];
      }),
    );
    const mismatchOf = createListingMatcher({brand, refNumber}, catalogue);
    const matches = pages
      .flatMap(page => page?.offers ?? [])
      .filter(
        offer =>
          !offer.isAuction &&
          offer.condition !== 'parts' &&
          priceFits(offer.price, budget, currency, perUsd) &&
          priceFits(offer.price, plausible, 'USD', perUsd) !== false &&
          mismatchOf(offer) === null,
      );
    return {
      listings: sort(
        matches,
        offer => rankOf(offer, 'priceUp', perUsd) ?? Infinity,
      ).map(offer => listingSchema.parse(offer)),
      isComplete: pages.length > 0 && pages.every(Boolean),
    };
  };
}

export const findReferenceListings = defineCallable(
  referenceListingsCall,
  async (context, caller, {referenceId}) => {
    const [catalogue, rates] = await Promise.all([
      readCatalogue(context),
      readLatestRates(context),
    ]);
    const reference = catalogue.references.find(({id}) => id === referenceId);
    if (!reference) {
      throw new Failure('common/invalid');
    }
    const search = createWatchSearch(context, caller, catalogue, rates?.perUsd);
    const {listings, isComplete} = await search(reference);
    if (listings.length === 0 && !isComplete) {
      throw new Failure('market/unavailable');
    }
    return listings.slice(0, MOST_REFERENCE_LISTINGS);
  },
);
