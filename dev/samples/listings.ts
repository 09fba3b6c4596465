import {range} from 'd3-array';
import {catalogue as bundledCatalogue} from '../../data/catalogue';
import {fromEuroRates} from '../../functions/Helpers/euroRatesHelper';
import {DAY} from '../../lib/Helpers/timeHelper';
import type {Catalogue, Reference} from '../../types/catalogue';
import {MARKET_SOURCES, type MarketSource} from '../../types/listing';
import type {ListingAttributes} from '../../types/listingAttributes';
import type {Money, PerUsd} from '../../types/money';
import {createChance} from './chance';
import type {DialLook} from './dialPicture';
import {sampleEuroRates} from './euroRates';
import {NOISE, writeTitle} from './listingTitles';
import {sampleSpecsOf} from './watchSpecs';

/** What a stand-in marketplace holds of one listing. */
export interface StockItem {
  source: MarketSource;
  title: string;
  /** Words that find it besides its title's. */
  tags: string;
  price: Money;
  shippingUsd: number;
  isAuction: boolean;
  /** The seller's form entries, which the title need not repeat. */
  form: Partial<ListingAttributes>;
  place: {city: string; country: string} | null;
  listedAt: number;
  look: DialLook;
}

const [latestRates] = sampleEuroRates(7, Date.now());

/** The rates that the stand-in marketplaces convert at. */
export const MARKET_PER_USD: PerUsd =
  (latestRates &&
    fromEuroRates(latestRates.day, latestRates.perEuro)?.perUsd) ??
  {};

const SELLERS = [
  {city: 'New York', country: 'US', currency: 'USD'},
  {city: 'Miami', country: 'US', currency: 'USD'},
  {city: 'Los Angeles', country: 'US', currency: 'USD'},
  {city: 'Chicago', country: 'US', currency: 'USD'},
  {city: 'London', country: 'GB', currency: 'GBP'},
  {city: 'Munich', country: 'DE', currency: 'EUR'},
  {city: 'Milan', country: 'IT', currency: 'EUR'},
  {city: 'Zürich', country: 'CH', currency: 'CHF'},
];
const JAPANESE_SELLER = {city: 'Tokyo', country: 'JP', currency: 'JPY'};
const WATCHES_A_REFERENCE = {ebay: 13, etsy: 4, rakuten: 7};
const CONDITION_PREMIUMS = {new: 1.08, unworn: 1.04, preOwned: 0.98};

/** A round price, which makes a conversion easy to check by eye. */
const ROUND_PRICED: StockItem = {
  source: 'ebay',
  title: 'Atelier Sample Meridian, Silver Dial, Manual Wind',
  tags: '',
  price: {amount: 10000, currency: 'USD'},
  shippingUsd: 0,
  isAuction: false,
  form: {condition: 'new', dialColour: 'silver', movement: 'manual'},
  place: {city: 'Boston', country: 'US'},
  listedAt: Date.now() - DAY,
  look: {dial: 'silver', kind: 'dress'},
};

/** What the sample listings of a reference centre on. */
export function samplePriceUsd({priceBandUsd: {low, high}}: Reference): number {
  return Number(Math.sqrt(low * high).toPrecision(3));
}

function stockOf(reference: Reference, brand: string, source: MarketSource) {
  const {between, next, pick} = createChance(`${source} ${reference.id}`);
  const {look, form: specs} = sampleSpecsOf(reference);
  const watch = {brand, ...reference};
  const thisYear = new Date().getUTCFullYear();

  function list(title: string, share: number, form: StockItem['form']) {
    const {currency, ...place} =
      source === 'rakuten' ? JAPANESE_SELLER : pick(SELLERS);
    const amount =
      samplePriceUsd(reference) * share * (MARKET_PER_USD[currency] ?? 1);
    return {
      source,
      title,
      tags: reference.nicknames.join(' '),
      price: {amount: Math.ceil(Number(amount.toPrecision(3))), currency},
      shippingUsd: pick([0, 0, 25, 60]),
      isAuction: false,
      form,
      place,
      listedAt: Math.round(Date.now() - between(0.1, 6) ** 2 * DAY),
      look,
    };
  }

  function listWatch(share: number) {
    const condition = pick([
      'new',
      'unworn',
      'preOwned',
      'preOwned',
      'preOwned',
    ] as const);
    const form = {
      ...specs,
      condition,
      year: thisYear - Math.ceil(between(0, condition === 'preOwned' ? 7 : 2)),
      boxPapers: condition !== 'preOwned' || next() < 0.6,
    };
    return list(
      writeTitle(source, watch, form, next),
      share * CONDITION_PREMIUMS[condition],
      form,
    );
  }

  return [
    ...range(WATCHES_A_REFERENCE[source]).map(() =>
      listWatch(between(0.91, 1.09)),
    ),
    ...NOISE[source]
      .filter(() => next() < 0.7)
      .map(({title, share, form}) => list(title(watch), share, form ?? {})),
    ...(source === 'ebay'
      ? [{...listWatch(between(0.5, 0.8)), isAuction: true}]
      : []),
  ];
}

/** Fictional listings of every reference, among the straps, parts and bids that real searches also bring. */
export function createSampleStock({
  brands,
  references,
}: Catalogue = bundledCatalogue): StockItem[] {
  const brandNames = new Map(brands.map(({id, name}) => [id, name]));
  const stock = references.flatMap(reference =>
    MARKET_SOURCES.flatMap(source =>
      stockOf(reference, brandNames.get(reference.brandId) ?? '', source),
    ),
  );
  return [...stock, ROUND_PRICED];
}
