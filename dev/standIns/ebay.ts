import {randomUUID} from 'node:crypto';
import {sort} from 'd3-array';
import {Router, urlencoded, type Request} from 'express';
import {
  ASPECT_FILTERS,
  ASPECTS,
  BOX_PAPERS_ASPECTS,
  CONDITION_IDS,
  YEAR_ASPECT,
} from '../../functions/Apis/ebayFilters';
import {standInSettings} from '../backend/environment';
import {
  isBetween,
  isWholeNumber,
  linksOf,
  originOf,
  parametersOf,
  type Shelf,
  type ShelfItem,
} from './marketShelf';

/** A test of an item, or the id of the warning that eBay gives as it ignores a filter. */
type Clause = ((item: ShelfItem) => boolean) | number;

const ORDERS: Partial<Record<string, (item: ShelfItem) => number>> = {
  price: item => item.priceUsd + item.shippingUsd,
  '-price': item => -(item.priceUsd + item.shippingUsd),
  newlyListed: item => -item.listedAt,
};

const entry = (errorId: number, domain = 'API_BROWSE') => ({
  errorId,
  domain,
  category: 'REQUEST',
  message: 'The request is not valid.',
});

const pairsOf = (text = '') =>
  new Map(
    [...text.matchAll(/([^,:]+):([^,]*)/g)].map(([, name = '', value = '']) => [
      name,
      value,
    ]),
  );
const setOf = (value: string) => /^\{(.+)\}$/.exec(value)?.[1]?.split('|');
const conditionIdOf = ({form}: ShelfItem) =>
  form.condition ? CONDITION_IDS[form.condition][0] : undefined;
const buyingOptionOf = (item: ShelfItem) =>
  item.isAuction ? 'AUCTION' : 'FIXED_PRICE';

function aspectOf({form}: ShelfItem, name: string) {
  const filter = ASPECT_FILTERS.find(key => ASPECTS[key].name === name);
  if (filter) {
    return ASPECTS[filter].values[form[filter] ?? '']?.[0];
  }
  if (BOX_PAPERS_ASPECTS.includes(name)) {
    return form.boxPapers ? 'Yes' : 'No';
  }
  return name === YEAR_ASPECT ? String(form.year) : undefined;
}

function among(
  value: string,
  read: (item: ShelfItem) => string | undefined,
  warningId: number,
): Clause {
  const wanted = setOf(value);
  return wanted ? item => wanted.includes(read(item) ?? '') : warningId;
}

function fieldClauses(filter = ''): Clause[] {
  const fields = pairsOf(`buyingOptions:{FIXED_PRICE},${filter}`);
  const hasCurrency = fields.delete('priceCurrency');
  return [...fields].map(([name, value]) => {
    if (name === 'conditionIds') {
      return among(value, conditionIdOf, 12520);
    }
    if (name === 'buyingOptions') {
      return among(value, buyingOptionOf, 12002);
    }
    const bounds = /^\[(\d*)(?:\.\.(\d*))?\]$/.exec(value);
    if (name !== 'price' || !bounds) {
      return 12002;
    }
    return hasCurrency
      ? item => isBetween(item.priceUsd, bounds[1], bounds[2])
      : 12012;
  });
}

function aspectClauses(filter?: string, categoryId?: string): Clause[] {
  const aspects = pairsOf(filter);
  if (filter && (!categoryId || aspects.get('categoryId') !== categoryId)) {
    return [12017];
  }
  aspects.delete('categoryId');
  return [...aspects].map(([name, value]) =>
    among(value, item => aspectOf(item, name), 12018),
  );
}

function summaryOf(item: ShelfItem, request: Request) {
  const {page, picture} = linksOf(request, item);
  const isExtended = parametersOf(request).fieldgroups?.includes('EXTENDED');
  const price = {
    value: item.priceUsd.toFixed(2),
    currency: 'USD',
    ...(item.price.currency !== 'USD' && {
      convertedFromValue: item.price.amount.toFixed(2),
      convertedFromCurrency: item.price.currency,
    }),
  };
  return {
    itemId: `v1|${item.id}|0`,
    title: item.title,
    ...(item.isAuction ? {currentBidPrice: price, bidCount: 7} : {price}),
    buyingOptions: [buyingOptionOf(item)],
    conditionId: conditionIdOf(item),
    shippingOptions: [
      {shippingCost: {value: item.shippingUsd.toFixed(2), currency: 'USD'}},
    ],
    image: {imageUrl: picture},
    itemWebUrl: page,
    itemLocation: item.place
      ? {...item.place, city: isExtended ? item.place.city : undefined}
      : undefined,
    itemOriginDate: new Date(item.listedAt).toISOString(),
  };
}

/** eBay's application tokens and Browse search. */
export function createEbayStandIn(shelf: Shelf) {
  const {EBAY_CLIENT_ID, EBAY_CLIENT_SECRET} = standInSettings;
  const client = `Basic ${btoa(`${EBAY_CLIENT_ID}:${EBAY_CLIENT_SECRET}`)}`;
  const bearers = new Set<string | undefined>();

  return Router()
    .post('/identity/v1/oauth2/token', urlencoded(), (request, response) => {
      if (request.get('authorization') !== client) {
        return response.status(401).json({
          error: 'invalid_client',
          error_description: 'client authentication failed',
        });
      }
      if (request.body?.grant_type !== 'client_credentials') {
        return response.status(400).json({error: 'unsupported_grant_type'});
      }
      const token = randomUUID();
      bearers.add(`Bearer ${token}`);
      return response.json({
        access_token: token,
        expires_in: 7200,
        token_type: 'Application Access Token',
      });
    })
    .get('/buy/browse/v1/item_summary/search', (request, response) => {
      if (!bearers.has(request.get('authorization'))) {
        return response.status(401).json({errors: [entry(1001, 'OAuth')]});
      }
      const asked = parametersOf(request);
      const {q = '', category_ids, limit = '50', offset = '0'} = asked;
      const refusal = [
        !q && !category_ids && 12001,
        category_ids?.includes(',') && 12030,
        !isWholeNumber(limit, 1, 200) && 12006,
        !isWholeNumber(offset, 0, 9999) && 12029,
        Number(offset) % Number(limit) > 0 && 12515,
      ].find(Boolean);
      if (refusal) {
        return response.status(400).json({errors: [entry(refusal)]});
      }

      const order = ORDERS[asked.sort ?? ''];
      const clauses = [
        ...fieldClauses(asked.filter),
        ...aspectClauses(asked.aspect_filter, category_ids),
        ...(asked.sort && !order ? [12008] : []),
      ];
      const warnings = clauses.filter(clause => typeof clause === 'number');
      const matches = shelf
        .search('ebay', q.slice(0, 100))
        .filter(item =>
          clauses.every(clause => typeof clause === 'number' || clause(item)),
        );
      const end = Number(offset) + Number(limit);
      const page = (order ? sort(matches, order) : matches).slice(
        Number(offset),
        end,
      );
      const next = new URL(request.originalUrl, originOf(request));
      next.searchParams.set('offset', String(end));
      return response.json({
        total: matches.length,
        limit: Number(limit),
        offset: Number(offset),
        ...(end < matches.length && {next}),
        ...(page.length > 0 && {
          itemSummaries: page.map(item => summaryOf(item, request)),
        }),
        ...(warnings.length > 0 && {warnings: warnings.map(id => entry(id))}),
      });
    });
}
