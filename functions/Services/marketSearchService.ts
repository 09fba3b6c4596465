import {
  listingSchema,
  MARKET_SOURCES,
  type MarketSource,
} from '../../types/listing';
import {
  MOST_SEARCH_PAGES,
  searchMarketCall,
  type MarketSearch,
  type SourceResult,
} from '../../types/market';
import type {PerUsd} from '../../types/money';
import type {OfferPage} from '../../types/offer';
import {NO_OFFERS} from '../Apis/marketplace';
import {defineCallable} from '../context';
import {notAWatchReason} from '../Helpers/listingMatchHelper';
import {
  meetsFilters,
  nextRankOf,
  rangeToAsk,
  rankOf,
} from '../Helpers/marketFilterHelper';
import {createPageReader} from './listingCacheService';
import {marketplaceOf} from './marketplacesService';
import {readLatestRates} from './ratesService';

const isSpare = (text: string) =>
  ['part', 'accessory'].includes(notAWatchReason(text) ?? '');

function listingsOn(page: OfferPage, search: MarketSearch, perUsd: PerUsd) {
  // Straps and boxes would otherwise fill the top of "Price up".
  const wantsSpares =
    search.filters.condition.includes('parts') || isSpare(search.text);
  return page.offers.flatMap(offer => {
    const verdict = meetsFilters(offer, page.applied, search, perUsd);
    return verdict === false || (!wantsSpares && isSpare(offer.title))
      ? []
      : {
          ...listingSchema.parse(offer),
          rank: rankOf(offer, search.sort, perUsd),
          isConfirmed: verdict === true,
        };
  });
}

export const searchMarket = defineCallable(
  searchMarketCall,
  async (context, caller, search) => {
    const {text, filters, currency, sort, pages} = search;
    const readPage = createPageReader(context, caller);
    const perUsd = (await readLatestRates(context))?.perUsd ?? {};

    async function ask(
      source: MarketSource,
      page: number,
    ): Promise<SourceResult> {
      const marketplace = marketplaceOf(context.settings, source);
      const found =
        marketplace &&
        (await readPage(source, {
          text,
          filters: {
            ...filters,
            price: rangeToAsk(
              filters.price,
              currency,
              marketplace.currency,
              perUsd,
            ),
          },
          sort,
          page,
        }));
      const {offers, hasMore} = found ?? NO_OFFERS;
      return {
        source,
        isAvailable: found !== null,
        listings: listingsOn(found ?? NO_OFFERS, search, perUsd),
        nextPage: hasMore && page + 1 < MOST_SEARCH_PAGES ? page + 1 : null,
        nextRank: nextRankOf(offers, sort, perUsd),
      };
    }

    return Promise.all(
      MARKET_SOURCES.flatMap(source => {
        const page = pages[source];
        return page === undefined ? [] : ask(source, page);
      }),
    );
  },
);
