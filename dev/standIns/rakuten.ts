import {sort} from 'd3-array';
import {Router} from 'express';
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
  standard: () => 0,
  '+itemPrice': item => item.price.amount,
  '-itemPrice': item => -item.price.amount,
  '-updateTimestamp': item => -item.listedAt,
};

/** Rakuten Ichiba's item search. */
export function createRakutenStandIn(shelf: Shelf) {
  const {RAKUTEN_APPLICATION_ID, RAKUTEN_ACCESS_KEY} = standInSettings;
  return Router().get(
    '/ichibams/api/IchibaItem/Search/:version',
    (request, response) => {
      const asked = parametersOf(request);
      if (
        (request.get('accessKey') ?? asked.accessKey) !== RAKUTEN_ACCESS_KEY
      ) {
        return response
          .status(403)
          .json({errors: {errorCode: 403, errorMessage: 'Invalid Access Key'}});
      }
      const {keyword = '', hits = '30', page = '1', minPrice, maxPrice} = asked;
      const order = ORDERS[asked.sort ?? 'standard'];
      const wrong = [
        asked.applicationId !== RAKUTEN_APPLICATION_ID && 'applicationId',
        (Buffer.byteLength(keyword) > 128 || /(^| ).( |$)/u.test(keyword)) &&
          'keyword',
        !isWholeNumber(hits, 1, 30) && 'hits',
        !isWholeNumber(page, 1, 100) && 'page',
        minPrice && !isWholeNumber(minPrice, 1, Infinity) && 'minPrice',
        maxPrice &&
          !isWholeNumber(maxPrice, Number(minPrice ?? 0) + 1, Infinity) &&
          'maxPrice',
      ].find(Boolean);
      if (wrong || !order) {
        return response.status(400).json({
          error: 'wrong_parameter',
          error_description: `${wrong || 'sort'} is not valid`,
        });
      }

      const matches = shelf
        .search('rakuten', keyword)
        .filter(item => isBetween(item.price.amount, minPrice, maxPrice));
      const skipped = (Number(page) - 1) * Number(hits);
      const isFlat = asked.formatVersion === '2';
      const Items = sort(matches, order)
        .slice(skipped, skipped + Number(hits))
        .map(item => {
          const links = linksOf(request, item);
          const imageUrl = `${links.picture}?_ex=128x128`;
          const Item = {
            itemCode: `sample-shop:${item.id}`,
            itemName: item.title,
            itemPrice: item.price.amount,
            itemUrl: links.page,
            mediumImageUrls: [isFlat ? imageUrl : {imageUrl}],
          };
          return isFlat ? Item : {Item};
        });
      return response.json({
        count: matches.length,
        page: Number(page),
        first: Items.length && skipped + 1,
        last: Items.length && skipped + Items.length,
        hits: Items.length,
        pageCount: Math.min(Math.ceil(matches.length / Number(hits)), 100),
        ...(Items.length > 0 && {Items}),
      });
    },
  );
}
