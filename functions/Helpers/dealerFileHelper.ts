import {mean} from 'd3-array';
import {z} from 'zod/v3';
import {parseTable} from './tableHelper';

const COLUMNS = {
  name: [
    'shop',
    'shop name',
    'store name',
    'dealer name',
    'retailer name',
    'business name',
    'company name',
    'store',
    'dealer',
    'retailer',
    'company',
    'title',
  ],
  brands: [
    'brand',
    'brand names',
    'brand name',
    'brand ids',
    'watch brands',
    'authorised brands',
    'authorized brands',
    'brands carried',
  ],
  address: [
    'street address',
    'address line 1',
    'address 1',
    'full address',
    'street',
  ],
  addressLine2: ['address 2'],
  postcode: ['postal code', 'zip', 'zip code', 'postal zip code'],
  city: ['town', 'locality'],
  region: ['state', 'province', 'state province region'],
  country: ['country code', 'country name', 'country iso'],
  lat: ['latitude'],
  lng: ['longitude', 'lon', 'long'],
  phone: ['telephone', 'phone number', 'telephone number', 'tel'],
  website: ['url', 'web', 'website url', 'homepage'],
  hours: ['opening hours', 'opening times', 'business hours', 'store hours'],
  source: [],
  ref: ['source id', 'id', 'store id', 'dealer id'],
};

export type DealerCells = Record<keyof typeof COLUMNS, string>;

export interface DealerRow {
  /** Such as "Line 12", for messages. */
  place: string;
  cells: DealerCells;
  problem?: string;
}

export interface DealerFile {
  rows: DealerRow[];
  /** The day on which the file says that it was collected. */
  collectedOn?: string;
}

const tagsSchema = z.record(z.unknown()).catch({});
const featureSchema = z
  .object({id: z.unknown(), properties: tagsSchema, geometry: tagsSchema})
  .catch({properties: {}, geometry: {}});
const collectionSchema = z.object({
  features: z.array(featureSchema),
  dataset_attributes: tagsSchema,
});

const textOf = (value: unknown): string =>
  Array.isArray(value)
    ? value.map(textOf).join(';')
    : ['string', 'number'].includes(typeof value)
    ? String(value).trim()
    : '';

function positionsIn(coordinates: unknown): number[][] {
  if (!Array.isArray(coordinates)) {
    return [];
  }
  return Array.isArray(coordinates[0])
    ? coordinates.flatMap(positionsIn)
    : [coordinates];
}

/** A shop drawn as a building stands at the middle of its corners. */
function middleOf(coordinates: unknown) {
  const positions = positionsIn(coordinates);
  // An outline names its first corner twice.
  const corners = positions.length > 1 ? positions.slice(1) : positions;
  return {
    lng: textOf(mean(corners, ([lng]) => lng)),
    lat: textOf(mean(corners, ([, lat]) => lat)),
  };
}

function readFeature(
  {id, properties, geometry}: z.infer<typeof featureSchema>,
  spider: string,
  today: string,
) {
  const tag = (...names: string[]) =>
    names.map(name => textOf(properties[name])).find(Boolean) ?? '';
  const plain = (column: keyof DealerCells) => tag(column, ...COLUMNS[column]);
  const street = `${tag('addr:housenumber')} ${tag(
    'addr:street',
    'addr:place',
  )}`;
  const ended = tag('end_date');
  const hasClosed =
    ended === 'yes' ||
    (ended && ended <= today) ||
    (tag('disused:shop') && !tag('shop'));
  return {
    problem: hasClosed ? 'the shop has closed' : undefined,
    cells: {
      name: `${tag('name', 'name:en', 'brand')} ${tag('branch')}`,
      brands: plain('brands'),
      address:
        tag('addr:street_address') ||
        street.trim() ||
        tag('addr:full', 'address'),
      addressLine2: tag('located_in', 'addr:housename'),
      postcode: tag('addr:postcode') || plain('postcode'),
      city: tag('addr:city') || plain('city'),
      region: tag('addr:state') || plain('region'),
      country: tag('addr:country') || plain('country'),
      ...middleOf(geometry.coordinates),
      phone: plain('phone') || tag('contact:phone'),
      website: plain('website') || tag('contact:website'),
      hours: tag('opening_hours', 'hours'),
      source: tag('@spider') || spider,
      ref: textOf(id) || tag('@id', 'ref'),
    },
  };
}

function parseCollection(text: string) {
  try {
    return collectionSchema.parse(JSON.parse(text));
  } catch (error) {
    throw new Error(
      error instanceof SyntaxError
        ? `The file is not whole JSON: ${error.message}.`
        : 'The file is JSON, but not a GeoJSON FeatureCollection.',
    );
  }
}

function readGeoJson(text: string, today: string): DealerFile {
  const {features, dataset_attributes: about} = parseCollection(text);
  return {
    collectedOn:
      textOf(about['spider:collection_time']).slice(0, 10) || undefined,
    rows: features.map((feature, index) => ({
      place: `Feature ${index + 1}`,
      ...readFeature(feature, textOf(about['@spider']), today),
    })),
  };
}

/** Reads a table, or GeoJSON as OpenStreetMap and AllThePlaces write it, into the same cells. */
export function readDealerFile(text: string, today: string): DealerFile {
  if (/^\s*(\{|\[\s*\{)/.test(text)) {
    return readGeoJson(text, today);
  }
  return {
    rows: parseTable(text, {
      columns: COLUMNS,
      required: ['name', 'lat', 'lng'],
    }).map(({line, cells, problem}) => ({
      place: `Line ${line}`,
      cells,
      problem,
    })),
  };
}
