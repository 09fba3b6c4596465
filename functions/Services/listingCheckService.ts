import {catalogue} from '../../data/catalogue';
import {wordsOf} from '../../lib/Helpers/textHelper';
import {currencySchema} from '../../types/fields';
import {createNumberReader} from '../Helpers/cellHelper';
import {readAttributes} from '../Helpers/listingAttributesHelper';
import {
  createListingMatcher,
  notAWatchReason,
} from '../Helpers/listingMatchHelper';
import {parseTable, type TableRow} from '../Helpers/tableHelper';

const COLUMNS = {
  title: ['listing title', 'item title', 'item name'],
  brand: ['make', 'manufacturer'],
  refNumber: ['reference', 'reference number', 'ref', 'ref no'],
  price: ['amount', 'asking price'],
  currency: ['currency code'],
};

type Cells = TableRow<keyof typeof COLUMNS>['cells'];
type Matcher = ReturnType<typeof createListingMatcher>;

const amountOf = ({price}: Cells) => price.replace(/\p{Sc}/u, '');

/** Judges each row of a table of listings. A row that cannot be read refuses the whole table. */
export function checkListings(table: string) {
  const rows = parseTable(table, {columns: COLUMNS, required: ['title']});
  const readAmount = createNumberReader(rows.map(({cells}) => amountOf(cells)));
  const matchers = new Map<string, Matcher>();

  function readPrice(cells: Cells) {
    if (!cells.price || !cells.currency) {
      return undefined;
    }
    const currency = wordsOf(cells.currency).join('').toUpperCase();
    if (!currencySchema.safeParse(currency).success) {
      throw new Error(`"${cells.currency}" is not a currency code such as EUR`);
    }
    return {amount: readAmount(amountOf(cells)), currency};
  }

  function judge(cells: Cells) {
    if (!cells.refNumber) {
      return cells.title ? notAWatchReason(cells.title) : 'otherReference';
    }
    const key = `${cells.brand}\n${cells.refNumber}`;
    const matcher = matchers.get(key) ?? createListingMatcher(cells, catalogue);
    matchers.set(key, matcher);
    return matcher({title: cells.title, price: readPrice(cells)});
  }

  return rows.map(({line, cells, problem}) => {
    try {
      if (problem) {
        throw new Error(problem);
      }
      const reason = judge(cells);
      return {matches: reason === null, reason, ...readAttributes(cells.title)};
    } catch (error) {
      throw new Error(`Line ${line}: ${(error as Error).message}.`);
    }
  });
}
