import {json, Router} from 'express';
import {SECOND} from '../../lib/Helpers/timeHelper';
import {marketSourceSchema, type MarketSource} from '../../types/listing';
import type {BackendOptions} from '../backend/options';
import {createSampleStock, type StockItem} from '../samples/listings';
import {readListingsFile} from '../samples/listingsFile';
import {createEbayStandIn} from './ebay';
import {createEtsyStandIn} from './etsy';
import {createItemPages, createShelf} from './marketShelf';
import {createRakutenStandIn} from './rakuten';

const SLOW_MS = 12 * SECOND;

/** The three marketplaces. `/control/slow` names one that answers too late. */
export function createMarketplacesStandIn(
  {listings}: BackendOptions = {},
  stock: StockItem[] = listings
    ? readListingsFile(listings)
    : createSampleStock(),
) {
  const shelf = createShelf(stock);
  let slowSource: MarketSource | null = null;

  return Router()
    .put('/control/slow', json(), (request, _response, next) => {
      slowSource =
        marketSourceSchema.safeParse(request.body?.source).data ?? null;
      next();
    })
    .all('/control/slow', (_request, response) =>
      response.json({source: slowSource}),
    )
    .use('/:source', (request, response, next) => {
      if (request.params.source !== slowSource) {
        return next();
      }
      const timer = setTimeout(next, SLOW_MS);
      response.on('close', () => clearTimeout(timer));
    })
    .use('/ebay', createEbayStandIn(shelf))
    .use('/etsy', createEtsyStandIn(shelf))
    .use('/rakuten', createRakutenStandIn(shelf))
    .use('/items', createItemPages(shelf));
}
