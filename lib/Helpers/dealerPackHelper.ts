import type {Dealer} from '../../types/dealer';

/** A stored dealer is a row. Any change to it is a new DIRECTORY_FORMAT. */
export function packDealer(dealer: Dealer) {
  return [
    dealer.id,
    dealer.name,
    dealer.address,
    dealer.postcode,
    dealer.city,
    dealer.town,
    dealer.region,
    dealer.country,
    dealer.lat,
    dealer.lng,
    dealer.phone,
    dealer.phoneLabel,
    dealer.website,
    dealer.hours,
    dealer.week,
    dealer.timeZone,
    dealer.brandIds,
    dealer.claims,
    dealer.searchText,
  ] as const;
}

export function unpackDealers(json: string): Dealer[] {
  const rows: ReturnType<typeof packDealer>[] = JSON.parse(json);
  // One literal gives every dealer the same shape, which searches read far faster than keys added in a loop.
  return rows.map(row => ({
    id: row[0],
    name: row[1],
    address: row[2],
    postcode: row[3],
    city: row[4],
    town: row[5],
    region: row[6],
    country: row[7],
    lat: row[8],
    lng: row[9],
    phone: row[10],
    phoneLabel: row[11],
    website: row[12],
    hours: row[13],
    week: row[14],
    timeZone: row[15],
    brandIds: row[16],
    claims: row[17],
    searchText: row[18],
  }));
}
