import Papa from 'papaparse';
import {previewDealers} from '../../functions/Services/dealerImportService';
import {readDealerList} from '../../functions/Services/dealerListService';

export const TODAY = Date.parse('2026-05-04T12:00:00Z');

export const shopRow = (changes = {}) => ({
  source: 'omega',
  name: 'Remontoir',
  brands: 'Omega',
  address: '4 Rue du Balancier',
  city: 'Geneva',
  country: 'CH',
  lat: 46.2041,
  lng: 6.1472,
  phone: '',
  website: '',
  hours: '',
  sourceId: '',
  ...changes,
});

/** Shops that are far enough apart never to be taken for one. */
export const shopRows = (count, changes = {}) =>
  Array.from({length: count}, (_, shop) =>
    shopRow({
      name: `Shop ${shop}`,
      city: 'Bern',
      lat: 46.8 + (shop % 40) * 0.005,
      lng: 7.4 + Math.floor(shop / 40) * 0.008,
      ...changes,
    }),
  );

export const readList = (text, options = {}) =>
  readDealerList(text, options, TODAY);
export const recordsOf = (rows, options = {}) =>
  readList(Papa.unparse(rows), options).records;
export const dealersOf = rows => previewDealers(recordsOf(rows));

/** The phone's storage, with Android's limit on one value. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      if (Buffer.byteLength(value) > 2e6) {
        throw new Error('Row too big');
      }
      values.set(key, value);
    },
    getAllKeys: async () => [...values.keys()],
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
