import type {Dealer} from '../../types/dealer';

/** A stored dealer is a row of these, in this order. Any change is a new DIRECTORY_FORMAT. */
const FIELDS = [
  'id',
  'name',
  'address',
  'postcode',
  'city',
  'town',
  'region',
  'country',
  'lat',
  'lng',
  'phone',
  'phoneLabel',
  'website',
  'hours',
  'week',
  'timeZone',
  'brandIds',
  'claims',
  'searchText',
] as const satisfies (keyof Dealer)[];

export function packDealer(dealer: Dealer): unknown[] {
  return FIELDS.map(field => dealer[field]);
}

export function unpackDealers(json: string): Dealer[] {
  return (JSON.parse(json) as unknown[][]).map(row => {
    const dealer: Partial<Record<keyof Dealer, unknown>> = {};
    FIELDS.forEach((field, column) => (dealer[field] = row[column]));
    return dealer as Dealer;
  });
}
