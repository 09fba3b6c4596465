import {readFileSync} from 'node:fs';
import {createNumberReader} from '../../functions/Helpers/cellHelper';
import {readAttributes} from '../../functions/Helpers/listingAttributesHelper';
import {decodeText, parseTable} from '../../functions/Helpers/tableHelper';
import {MINUTE} from '../../lib/Helpers/timeHelper';
import type {StockItem} from './listings';

const withoutSymbol = (price: string) => price.replace(/\p{Sc}/u, '');

/** The rows of a CSV file as eBay stock. Their titles stand for the sellers' forms. */
export function readListingsFile(path: string): StockItem[] {
  const rows = parseTable(decodeText(readFileSync(path)), {
    columns: {title: ['name'], price: ['amount'], currency: [], brand: []},
    required: ['title', 'price', 'currency'],
  });
  const readAmount = createNumberReader(
    rows.map(({cells}) => withoutSymbol(cells.price)),
  );

  function readRow({cells, problem}: (typeof rows)[number], index: number) {
    if (problem || !cells.title || !/^[a-z]{3}$/i.test(cells.currency)) {
      throw new Error(problem ?? 'its title or its currency code is missing');
    }
    return {
      source: 'ebay' as const,
      title: cells.title,
      tags: cells.brand,
      price: {
        amount: readAmount(withoutSymbol(cells.price)),
        currency: cells.currency.toUpperCase(),
      },
      shippingUsd: 0,
      isAuction: false,
      form: readAttributes(cells.title),
      place: null,
      listedAt: Date.now() - index * MINUTE,
      look: {},
    };
  }

  const skipped: string[] = [];
  const stock = rows.flatMap((row, index) => {
    try {
      return readRow(row, index);
    } catch (error) {
      skipped.push(`line ${row.line}: ${(error as Error).message}`);
      return [];
    }
  });
  if (skipped.length > 0) {
    console.warn(
      `${path}: left out ${skipped.length} of ${rows.length} rows, first ${skipped[0]}.`,
    );
  }
  return stock;
}
