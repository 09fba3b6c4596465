import {least, sort} from 'd3-array';
import {escapeUTF8} from 'entities';
import {Router, type Request} from 'express';
import {convert, formatMoney} from '../../lib/Helpers/moneyHelper';
import {wordsOf} from '../../lib/Helpers/textHelper';
import type {MarketSource} from '../../types/listing';
import {createChance} from '../samples/chance';
import {drawDialPicture} from '../samples/dialPicture';
import {MARKET_PER_USD, type StockItem} from '../samples/listings';

export type ShelfItem = StockItem & {id: number; priceUsd: number};
export type Shelf = ReturnType<typeof createShelf>;

const FIRST_ID = 100001;

/** The stock of all three stand-ins, numbered and searchable. */
export function createShelf(stock: StockItem[]) {
  const {next} = createChance('best match');
  const items = stock.map((item, index) => ({
    ...item,
    id: FIRST_ID + index,
    priceUsd: (convert(item.price, 'USD', MARKET_PER_USD) ?? item.price).amount,
    words: new Set(wordsOf(`${item.title} ${item.tags}`)),
    relevance: next(),
  }));
  const bestFirst = sort(items, item => item.relevance);
  const byWord = new Map<string, typeof items>();
  for (const item of bestFirst) {
    for (const word of item.words) {
      const holders = byWord.get(word) ?? [];
      holders.push(item);
      byWord.set(word, holders);
    }
  }
  return {
    get: (id: unknown): ShelfItem | undefined => items[Number(id) - FIRST_ID],
    /** The items that have every word of the text. */
    search(source: MarketSource, text: string): ShelfItem[] {
      const wanted = wordsOf(text);
      const rarest = least(
        wanted.map(word => byWord.get(word) ?? []),
        holders => holders.length,
      );
      return (rarest ?? bestFirst).filter(
        item =>
          item.source === source && wanted.every(word => item.words.has(word)),
      );
    },
  };
}

export const parametersOf = (request: Request) =>
  request.query as Partial<Record<string, string>>;

export const isWholeNumber = (text: string, min: number, max: number) =>
  /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;

export const isBetween = (amount: number, min?: string, max?: string) =>
  amount >= Number(min || 0) && amount <= Number(max || Infinity);

export const originOf = (request: Request) => `http://${request.get('host')}`;

export function linksOf(request: Request, {id}: ShelfItem) {
  const page = `${originOf(request)}/items/${id}`;
  return {page, picture: `${page}/picture.jpg`};
}

function writePage({id, title, price, place}: ShelfItem) {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
    <meta name="viewport" content="width=device-width,initial-scale=1">
    <title>${escapeUTF8(title)}</title>
    <style>
      :root{color-scheme:light dark}
      body{margin:0;font:16px/1.4 system-ui,sans-serif;background:Canvas}
      img{display:block;width:100%;aspect-ratio:1}
      h1,p{margin:16px}h1{font-size:18px}strong{font-size:24px}
    </style>
    <main><img src="/items/${id}/picture.jpg" alt="A drawing of a watch">
    <h1>${escapeUTF8(title)}</h1>
    <p><strong>${formatMoney(price, 'en-US')}</strong></p>
    ${place ? `<p>Ships from ${place.city}</p>` : ''}
    <p>This page stands in for the marketplace’s own. Nothing on it is for sale.</p></main></html>`;
}

/** Each item's web page and drawn picture. */
export function createItemPages(shelf: Shelf) {
  const pictures = new Map<number, Promise<Buffer>>();
  return Router()
    .get('/:id', (request, response, next) => {
      const item = shelf.get(request.params.id);
      return item ? response.type('html').send(writePage(item)) : next();
    })
    .get('/:id/picture.jpg', async (request, response, next) => {
      const item = shelf.get(request.params.id);
      if (!item) {
        return next();
      }
      const picture =
        pictures.get(item.id) ??
        drawDialPicture(`listing ${item.id}`, 400, 400, item.look);
      pictures.set(item.id, picture);
      return response
        .type('jpeg')
        .set('Cache-Control', 'max-age=600')
        .send(await picture);
    });
}
