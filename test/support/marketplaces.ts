import {Router} from 'express';
import {createSampleStock, MARKET_PER_USD} from '../../dev/samples/listings';
import {createMarketplacesStandIn} from '../../dev/standIns/marketplaces';
import {createModelStandIn} from '../../dev/standIns/model';
import {serve} from '../../dev/standIns/serve';
import {loadCatalogue} from '../../functions/Services/catalogueService';
import {LATEST_RATES_PATH} from '../../types/money';
import {cleanUpLater} from './cleanUp';
import {createTestContext} from './server';

let sampleStandIn;

export const stockItem = (source, title, amount, more = {}) => ({
  source,
  title,
  tags: '',
  price: {amount, currency: source === 'rakuten' ? 'JPY' : 'USD'},
  shippingUsd: 0,
  isAuction: false,
  form: {},
  place: null,
  listedAt: Date.UTC(2026, 0),
  look: {},
  ...more,
});

/**
 * A server context with stand-in marketplaces and a stand-in model of its own.
 * `calls` lists the paths asked for, and routes added to `ahead` answer before the stand-ins.
 */
export async function startMarket({stock = undefined, settings = {}} = {}) {
  const calls = [];
  const ahead = Router();
  const marketplaces = stock
    ? createMarketplacesStandIn({}, stock)
    : (sampleStandIn ??= createMarketplacesStandIn({}, createSampleStock()));
  const {origin, close} = await serve(
    Router().use(
      (request, _response, next) => {
        calls.push(request.path);
        next();
      },
      ahead,
      marketplaces,
      createModelStandIn(),
    ),
  );
  cleanUpLater(close);
  const context = createTestContext({
    settings: {
      EBAY_URL: `${origin}/ebay`,
      ETSY_URL: `${origin}/etsy`,
      RAKUTEN_URL: `${origin}/rakuten`,
      MODEL_URL: origin,
      ...settings,
    },
  });
  await context.db
    .doc(LATEST_RATES_PATH)
    .set({perUsd: MARKET_PER_USD, asOf: new Date()});
  return {
    context,
    calls,
    ahead,
    withCatalogue: () => loadCatalogue(context),
    callsTo: part => calls.filter(path => path.includes(part)).length,
  };
}

/** A handler that answers the first requests itself, and leaves the rest to the stand-in. */
export function atFirst(answer, times = 1) {
  let left = times;
  return (request, response, next) =>
    left-- > 0 ? answer(response, request) : next();
}
