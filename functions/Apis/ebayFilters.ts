import {range} from 'd3-array';
import {CONDITIONS} from '../../types/listingAttributes';
import type {MarketFilters} from '../../types/market';
import {isOpen, type Range} from '../../types/ranges';

export const WRISTWATCHES = '31387';

export const CONDITION_IDS = {
  new: ['1000'],
  unworn: ['1500', '1750'],
  preOwned: ['3000', '2990', '3010', '2000', '2010', '2020', '2030', '2500'],
  parts: ['7000'],
};

type AspectValues = Partial<Record<string, string[]>>;

/** Each filter's aspect on EBAY_US. A value that is missing here is read from titles instead. */
export const ASPECTS = {
  dialColour: {
    name: 'Dial Color',
    values: {
      black: ['Black'],
      blue: ['Blue'],
      white: ['White'],
      silver: ['Silver'],
      grey: ['Gray'],
      green: ['Green'],
      brown: ['Brown'],
      pink: ['Pink'],
      red: ['Red'],
      orange: ['Orange'],
      yellow: ['Yellow'],
      purple: ['Purple'],
    } as AspectValues,
  },
  bracelet: {
    name: 'Band Material',
    values: {
      metal: [
        'Stainless Steel',
        'Titanium',
        'Yellow Gold',
        'Rose Gold',
        'White Gold',
        'Platinum',
      ],
      leather: ['Leather'],
      rubber: ['Rubber', 'Silicone', 'Resin'],
      fabric: ['Nylon', 'Canvas'],
    } as AspectValues,
  },
  caseMaterial: {
    name: 'Case Material',
    values: {
      steel: ['Stainless Steel'],
      yellowGold: ['Yellow Gold'],
      roseGold: ['Rose Gold'],
      whiteGold: ['White Gold'],
      platinum: ['Platinum'],
      titanium: ['Titanium'],
      ceramic: ['Ceramic'],
      bronze: ['Bronze'],
      carbon: ['Carbon Fiber'],
    } as AspectValues,
  },
  movement: {
    name: 'Movement',
    values: {
      automatic: ['Mechanical (Automatic)'],
      manual: ['Mechanical (Manual)'],
      quartz: ['Quartz'],
    } as AspectValues,
  },
};
export const ASPECT_FILTERS = Object.keys(ASPECTS) as (keyof typeof ASPECTS)[];
export const YEAR_ASPECT = 'Year Manufactured';
export const BOX_PAPERS_ASPECTS = [
  'With Original Box/Packaging',
  'With Papers',
];

const FIRST_YEAR = 1900;

const oneOf = (name: string, values: (string | number)[]) =>
  `${name}:{${values.join('|')}}`;

export function conditionOf(conditionId = '') {
  return CONDITIONS.find(name => CONDITION_IDS[name].includes(conditionId));
}

/** eBay has no year range: sellers pick a year or a decade, so each is listed. */
function yearValues({min, max}: Range, thisYear: number) {
  const last = Math.min(max ?? thisYear, thisYear);
  const years = range(Math.max(min ?? FIRST_YEAR, FIRST_YEAR), last + 1);
  const decades = years
    .filter(year => year % 10 === 0 && Math.min(year + 9, thisYear) <= last)
    .map(year => `${year}-${year + 9}`);
  return [...decades, ...years];
}

export function fieldFilter(
  {price, condition}: MarketFilters,
  hasAuctions: boolean,
) {
  return [
    !isOpen(price) &&
      `price:[${price.min ?? ''}..${price.max ?? ''}],priceCurrency:USD`,
    condition.length > 0 &&
      oneOf(
        'conditionIds',
        condition.flatMap(name => CONDITION_IDS[name]),
      ),
    hasAuctions && oneOf('buyingOptions', ['AUCTION', 'FIXED_PRICE']),
  ]
    .filter(Boolean)
    .join(',');
}

/** The clause of `aspect_filter` for each filter that eBay can apply in full. */
export function aspectClauses(filters: MarketFilters, thisYear: number) {
  const clauses = new Map<keyof MarketFilters, string>();
  for (const filter of ASPECT_FILTERS) {
    const {name, values} = ASPECTS[filter];
    const chosen = filters[filter].map(value => values[value]);
    if (chosen.length > 0 && chosen.every(names => names !== undefined)) {
      clauses.set(filter, oneOf(name, chosen.flat()));
    }
  }
  if (filters.boxPapers) {
    clauses.set(
      'boxPapers',
      BOX_PAPERS_ASPECTS.map(name => oneOf(name, ['Yes'])).join(','),
    );
  }
  if (!isOpen(filters.year)) {
    const years = yearValues(filters.year, thisYear);
    if (years.length > 0) {
      clauses.set('year', oneOf(YEAR_ASPECT, years));
    }
  }
  return clauses;
}
