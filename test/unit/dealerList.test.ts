import fc from 'fast-check';
import Papa from 'papaparse';
import {readPhone, readWebsite} from '../../functions/Helpers/dealerCellHelper';
import {decodeText} from '../../functions/Helpers/tableHelper';
import {dealersOf, readList, recordsOf, shopRow} from '../support/dealers';

describe('reading a list', () => {
  test('a spreadsheet’s export gives the clean file’s record', () => {
    const saved = Buffer.from(
      '\ufeffNos points de vente\r\n\r\nName;Brands;Address;City;Country;Latitude;Longitude;Telephone;Website;Opening Hours\r\n' +
        'Remontoir\u200e;OMEGA, tag-heuer;4 Rue du Balancier;Geneva;Suisse;46,2041;6,1472;022 555 01 23;www.example.com;"Mo 10:00-18:00; Su off"\r\n;;;;;;;;;\r\n',
      'utf16le',
    );
    expect(readList(decodeText(saved), {source: 'guild'})).toEqual({
      notices: [],
      skippedCount: 0,
      records: [
        {
          source: 'guild',
          checkedOn: '2026-05-04',
          ref: '',
          name: 'Remontoir',
          brandIds: ['omega', 'tag-heuer'],
          address: '4 Rue du Balancier',
          postcode: '',
          city: 'Geneva',
          town: 'Genève',
          region: 'Geneva',
          country: 'CH',
          lat: 46.2041,
          lng: 6.1472,
          phone: '+41225550123',
          website: 'https://www.example.com/',
          hours: 'Mo 10:00-18:00; Su off',
          week: [[600, 1080]],
          timeZone: 'Europe/Zurich',
        },
      ],
    });
  });

  test('each skipped row and unknown brand is reported by line', () => {
    const {records, notices} = readList(
      Papa.unparse(
        [
          {brands: 'Omega|Omegga', phone: '12'},
          {name: ''},
          {lat: ''},
          {lat: 0, lng: 0},
          {lat: 146.2},
          {lat: 6.1472, lng: 46.2041},
        ].map(shopRow),
      ),
    );
    expect(records).toMatchObject([{brandIds: ['omega'], phone: null}]);
    expect(notices).toEqual([
      'Line 2: unknown brand "Omegga".',
      'Line 2: phone "12" is not valid, and is left out.',
      'Line 3: skipped, it has no name.',
      'Line 4: skipped, it has no coordinates.',
      'Line 5: skipped, it has no coordinates.',
      'Line 6: skipped, "146.2" and "6.1472" are not a latitude and a longitude in decimal degrees.',
      'Line 7: skipped, latitude 6.1472, longitude 46.2041 is not in CH.',
    ]);
  });

  test.each([
    ['Hong Kong SAR, China', 22.281, 114.158, 'HK', 'Asia/Hong_Kong'],
    ['U.S.A.', 55.342, -131.646, 'US', 'America/Sitka'],
    ['United Kingdom', 49.185, -2.106, 'JE', 'Europe/Jersey'],
    ['BHR', 26.233, 50.576, 'BH', 'Asia/Bahrain'],
    ['', 19.06, 72.83, 'IN', 'Asia/Kolkata'],
  ])('"%s" at %d, %d is %s', (written, lat, lng, country, timeZone) => {
    expect(
      recordsOf([shopRow({country: written, city: '', lat, lng})]),
    ).toMatchObject([{country, timeZone}]);
  });

  test.each([
    ['020 7946 0123', 'GB', '+442079460123'],
    ['+44 (0)20 7946 0123', 'GB', '+442079460123'],
    ['442079460123', 'GB', '+442079460123'],
    ['+4444 20 7946 0123', 'GB', '+442079460123'],
    ['0044 20 7946 0123', 'CH', '+442079460123'],
    ['(+1) 212-555-0123; 212-555-0124', 'US', '+12125550123'],
    ['(212) 555-0123 ext. 4', 'US', '+12125550123'],
    ['089/99998123', 'DE', '+498999998123'],
    ['4.42079E+11', 'GB', null],
  ])('the phone "%s" in %s is %s', (cell, country, phone) => {
    expect(readPhone(cell, country)).toBe(phone);
  });

  test.each(['intent://shop.example.com', 'sales@example.com', 'soon'])(
    '"%s" is no website',
    cell => {
      expect(readWebsite(cell)).toBeNull();
    },
  );

  test.each(['4/5/2026', '2026-02-30', '2026-06-01'])(
    '"%s" is refused as the day of checking',
    checkedOn => {
      expect(() => recordsOf([shopRow()], {checkedOn})).toThrow('YYYY-MM-DD');
    },
  );

  test('GeoJSON gives its tags, its spider and its day', () => {
    const point = {type: 'Point', coordinates: [6.1472, 46.2041]};
    const outline = [
      [6.1, 46.2],
      [6.102, 46.2],
      [6.102, 46.202],
      [6.1, 46.202],
      [6.1, 46.2],
    ];
    const text = JSON.stringify({
      type: 'FeatureCollection',
      dataset_attributes: {
        '@spider': 'guild',
        'spider:collection_time': '2026-04-01T08:00:00',
      },
      features: [
        {
          geometry: point,
          properties: {
            name: 'Remontoir',
            branch: 'Rive',
            brand: 'Omega;Tudor',
            'addr:housenumber': '4',
            'addr:street': 'Rue du Balancier',
            'contact:phone': '+41 22 555 01 23',
          },
        },
        {
          geometry: {type: 'Polygon', coordinates: [outline]},
          properties: {name: 'Spiral', opening_hours: '24/7'},
        },
        {geometry: null, properties: {name: 'Nowhere'}},
        {geometry: point, properties: {name: 'Gone', end_date: '2026-01-31'}},
      ],
    });
    const {records, notices} = readList(text);
    expect(records).toMatchObject([
      {
        source: 'guild',
        checkedOn: '2026-04-01',
        name: 'Remontoir Rive',
        brandIds: ['omega', 'tudor'],
        address: '4 Rue du Balancier',
        city: 'Genève',
        country: 'CH',
        phone: '+41225550123',
      },
      {name: 'Spiral', brandIds: [], lat: 46.201, lng: 6.101, hours: '24/7'},
    ]);
    expect(notices).toEqual([
      'Feature 3: skipped, it has no coordinates.',
      'Feature 4: skipped, the shop has closed.',
    ]);
    expect(() => readList(text.slice(0, -20))).toThrow('not whole JSON');
  });
});

describe('merging', () => {
  const phone = '022 555 01 23';
  const metresNorth = metres => ({lat: 46.2041 + metres / 111200});
  const onTudorsList = changes =>
    shopRow({source: 'tudor', brands: 'Tudor', ...changes});

  test('one shop on three lists is one dealer with each list’s claim', () => {
    expect(
      dealersOf([
        shopRow({phone}),
        onTudorsList({
          name: 'BIJOUTERIE REMONTOIR GENÈVE',
          city: 'Genf',
          website: 'example.com',
          ...metresNorth(60),
        }),
        shopRow({
          source: 'map',
          brands: '',
          address: '',
          hours: '24/7',
          ...metresNorth(-20),
        }),
      ]),
    ).toMatchObject([
      {
        name: 'Remontoir',
        lat: 46.2041,
        brandIds: ['omega', 'tudor'],
        phone: '+41225550123',
        website: 'https://example.com/',
        hours: '24/7',
        claims: [
          {source: 'map', brandIds: []},
          {source: 'omega', brandIds: ['omega']},
          {source: 'tudor', brandIds: ['tudor']},
        ],
      },
    ]);
  });

  test.each([
    ['neighbours', {name: 'Remontoir Watches'}, {name: 'Spiral Watches'}],
    [
      'tenants of one mall',
      {name: 'Remontoir at Lake Mall', address: 'Lake Mall, unit 3', phone},
      {name: 'Spiral at Lake Mall', address: 'Lake Mall, unit 9', phone},
    ],
    [
      'two brands’ boutiques',
      {name: 'Omega Boutique', phone},
      {name: 'Tudor Boutique', phone},
    ],
    [
      'branches with one call centre',
      {phone},
      {phone, address: '60 Quai du Spiral', ...metresNorth(200)},
    ],
    [
      'branches on one street',
      {phone},
      {
        phone: '022 555 01 99',
        address: '12 Rue du Balancier',
        ...metresNorth(30),
      },
    ],
  ])('%s stay apart', (_kind, one, other) => {
    expect(dealersOf([shopRow(one), onTudorsList(other)])).toHaveLength(2);
  });

  const branches = [
    shopRow(),
    shopRow({address: '30 Rue du Balancier', ...metresNorth(90)}),
    onTudorsList({address: '', ...metresNorth(60)}),
    onTudorsList({name: 'Spiral'}),
  ];

  test('a vague record joins the nearer branch, and never the branches to each other', () => {
    const brandsAt = dealersOf(branches.slice(0, 3)).map(
      ({address, brandIds}) => `${address}: ${brandIds}`,
    );
    expect(brandsAt.sort()).toEqual([
      '30 Rue du Balancier: omega,tudor',
      '4 Rue du Balancier: omega',
    ]);
  });

  test('the order of rows and repeated rows change nothing', () => {
    const expected = dealersOf(branches);
    fc.assert(
      fc.property(
        fc.shuffledSubarray(branches, {minLength: 4}),
        fc.subarray(branches),
        (rows, repeats) => {
          expect(dealersOf([...rows, ...repeats])).toEqual(expected);
        },
      ),
      {numRuns: 25},
    );
  });
});
