import {sort} from 'd3-array';
import {Router} from 'express';
import {SECOND} from '../../lib/Helpers/timeHelper';
import {standInSettings} from '../backend/environment';
import {
  isBetween,
  isWholeNumber,
  linksOf,
  parametersOf,
  type Shelf,
  type ShelfItem,
} from './marketShelf';

const ORDERS: Partial<Record<string, (item: ShelfItem) => number>> = {
  score: () => 0,
  price: item => item.priceUsd,
  created: item => item.listedAt,
  updated: item => item.listedAt,
};

const listingOf = (item: ShelfItem, url: string) => ({
  listing_id: item.id,
  title: item.title,
  url,
  price: {
    amount: Math.round(item.price.amount * 100),
    divisor: 100,
    currency_code: item.price.currency,
  },
  when_made: item.form.year ? '2020_2026' : 'made_to_order',
  original_creation_timestamp: Math.floor(item.listedAt / SECOND),
});

/** Etsy's search of active listings, and the batch call that has their pictures. */
export function createEtsyStandIn(shelf: Shelf) {
  const {ETSY_KEYSTRING, ETSY_SHARED_SECRET} = standInSettings;
  return Router()
    .use((request, response, next) =>
      request.get('x-api-key') === `${ETSY_KEYSTRING}:${ETSY_SHARED_SECRET}`
        ? next()
        : response.status(403).json({error: 'The API key is not valid.'}),
    )
    .get('/v3/application/listings/active', (request, response) => {
      const asked = parametersOf(request);
      const {limit = '25', offset = '0', sort_on = 'created'} = asked;
      const order = ORDERS[sort_on];
      if (
        !order ||
        !isWholeNumber(limit, 1, 100) ||
        !isWholeNumber(offset, 0, Infinity)
      ) {
        return response.status(400).json({error: 'A parameter is not valid.'});
      }
      const direction = /^(asc|up)/.test(asked.sort_order ?? '') ? 1 : -1;
      const matches = shelf
        .search('etsy', asked.keywords ?? '')
        .filter(item =>
          isBetween(item.priceUsd, asked.min_price, asked.max_price),
        );
      return response.json({
        count: matches.length,
        results: sort(matches, item => direction * order(item))
          .slice(Number(offset), Number(offset) + Number(limit))
          .map(item => listingOf(item, linksOf(request, item).page)),
      });
    })
    .get('/v3/application/listings/batch', (request, response) => {
      const {listing_ids, includes = ''} = parametersOf(request);
      const ids = listing_ids ? listing_ids.split(',') : [];
      if (ids.length === 0 || ids.length > 100) {
        return response.status(400).json({error: 'Name 1 to 100 listings.'});
      }
      const results = ids
        .flatMap(id => shelf.get(id) ?? [])
        .map(item => {
          const {page, picture} = linksOf(request, item);
          return {
            ...listingOf(item, page),
            images: includes.includes('Images') ? [{url_570xN: picture}] : null,
            shop: includes.includes('Shop')
              ? {shop_location_country_iso: item.place?.country ?? null}
              : null,
          };
        });
      return response.json({count: results.length, results});
    });
}
