import {Timestamp} from 'firebase-admin/firestore';
import Papa from 'papaparse';
import type {ServerContext} from '../../functions/context';
import {importDealers} from '../../functions/Services/dealerImportService';
import {readDealerList} from '../../functions/Services/dealerListService';
import {DAY, utcDayOf} from '../../lib/Helpers/timeHelper';
import {TEST_LOGINS} from '../logins';
import {createChance} from './chance';

const TOWNS = [
  ['Genève', 'CH', 46.2012, 6.1405, 12],
  ['Lausanne', 'CH', 46.523, 6.633, 3],
  ['Nyon', 'CH', 46.385, 6.231, 1],
  ['Le Locle', 'CH', 47.056, 6.749, 2],
  ['Zürich', 'CH', 47.378, 8.535, 6],
  ['Annecy', 'FR', 45.906, 6.118, 2],
  ['Paris', 'FR', 48.87, 2.329, 8],
  ['München', 'DE', 48.139, 11.577, 5],
  ['Münster', 'DE', 51.962, 7.627, 2],
  ['Milano', 'IT', 45.468, 9.194, 5],
  ['London', 'GB', 51.514, -0.144, 11],
  ['Windsor', 'GB', 51.479, -0.613, 1],
  ['New York', 'US', 40.759, -73.979, 11],
  ['White Plains', 'US', 41.032, -73.766, 1],
  ['Los Angeles', 'US', 34.06, -118.3, 4],
  ['Tokyo', 'JP', 35.676, 139.762, 10],
  ['Yokohama', 'JP', 35.466, 139.612, 2],
  ['Singapore', 'SG', 1.304, 103.833, 5],
  ['Dubai', 'AE', 25.197, 55.279, 5],
  ['Auckland', 'NZ', -36.858, 174.763, 2],
  ['Papeete', 'PF', -17.546, -149.558, 1],
] as const;

const FIRMS = [
  'Tick & Tock',
  'Mainspring',
  'Maison Remontoir',
  'Bezel Brothers',
  'Half Past Four',
  'Crown & Stem',
  'Escapement',
  'Lume & Lug',
  'Tempus Fictum',
  'Pallet Fork',
  'The Honourable Company of Hairspring and Balance Wheel',
  'Second Hand',
];
const TRADES = ['Watches', 'Jewellers', 'Horology', 'Watchmakers'];
const STREETS = [
  'Sample Street',
  'Example Avenue',
  'Specimen Lane',
  'Fiction Square',
];
const BRANDS = [
  'Omega',
  'Rolex',
  'Tudor',
  'Cartier',
  'Grand Seiko',
  'IWC',
  'Breitling',
  'TAG Heuer',
  'Longines',
  'Patek Philippe',
  'Audemars Piguet',
  'Jaeger-LeCoultre',
  'A. Lange & Söhne',
  'Nomos',
  'Oris',
  'Seiko',
  'Tissot',
  'Zenith',
];
// With the late and the round-the-clock shop, Open now finds something at any hour.
const HOURS = [
  'Mo-Fr 10:00-18:30; Sa 10:00-17:00; Su,PH off',
  'Tu-Sa 09:30-12:30,14:00-19:00',
  '24/7',
  'Mo-Sa 10:00-19:00; Su 12:00-18:00',
  'By appointment',
  'Mo-Su 11:00-01:00',
  '',
];
const SOURCES = [
  {source: 'Sample brand list', daysAgo: 6},
  {source: 'Sample trade register', daysAgo: 41},
];

function inventShops([city, country, lat, lng, count]: (typeof TOWNS)[number]) {
  const chance = createChance(city);
  const whole = (low: number, high: number) =>
    Math.floor(chance.between(low, high));
  const firstFirm = whole(0, FIRMS.length);
  return Array.from({length: count}, (_, shop) => ({
    name: `${FIRMS[(firstFirm + shop) % FIRMS.length]} ${chance.pick(TRADES)}`,
    address: `${whole(1, 90)} ${chance.pick(STREETS)}`,
    city,
    country,
    lat: (lat + chance.between(-0.006, 0.006)).toFixed(5),
    lng: (lng + chance.between(-0.008, 0.008)).toFixed(5),
    // The United Kingdom keeps this range for fiction.
    phone: `+44 20 7946 0${whole(100, 1000)}`,
    website: 'https://dealer.example.com',
    hours: HOURS[shop % HOURS.length],
    brandsBySource: [
      [BRANDS[shop % 3], chance.pick(BRANDS)],
      Array.from({length: whole(0, 7)}, () => chance.pick(BRANDS)),
    ],
  }));
}

export async function loadSampleDealers(context: ServerContext) {
  const now = context.now();
  const shops = TOWNS.flatMap(inventShops);
  const records = SOURCES.flatMap(({source, daysAgo}, list) => {
    const rows = shops
      .map(({brandsBySource, ...shop}) => ({
        ...shop,
        brands: brandsBySource[list]?.join('|'),
      }))
      .filter(row => row.brands);
    const checkedOn = utcDayOf(now - daysAgo * DAY);
    return readDealerList(Papa.unparse(rows), {source, checkedOn}, now).records;
  });
  const {dealers} = await importDealers(context, records);

  const favourites = context.db.collection(
    `members/${TEST_LOGINS.collector.uid}/favouriteDealers`,
  );
  await Promise.all(
    ['Genève', 'London', 'Tokyo']
      .flatMap(town => dealers.find(dealer => dealer.town === town) ?? [])
      .map(({id}) =>
        favourites.doc(id).set({savedAt: Timestamp.fromMillis(now)}),
      ),
  );
}
