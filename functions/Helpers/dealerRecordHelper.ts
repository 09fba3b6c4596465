import type {CityIndex} from '../../lib/Helpers/cityHelper';
import {remembered} from '../../lib/Helpers/onceHelper';
import type {Brand} from '../../types/catalogue';
import type {DealerRecord} from '../../types/dealer';
import {
  cleanText,
  createBrandReader,
  readAddress,
  readDegrees,
  readPhone,
  readWebsite,
} from './dealerCellHelper';
import type {DealerCells} from './dealerFileHelper';
import {createShopLocator} from './dealerPlaceHelper';
import {readWeek} from './weeklyHoursHelper';

const MOST_CELL_LENGTH = 500;
const MOST_LIST_LENGTH = 5000;

type Reading =
  | {skipped: string}
  | {record: Omit<DealerRecord, 'checkedOn'>; remarks: string[]};

function overlongColumn(cells: DealerCells) {
  return Object.entries(cells).find(
    ([column, cell]) =>
      cell.length >
      (['brands', 'website'].includes(column)
        ? MOST_LIST_LENGTH
        : MOST_CELL_LENGTH),
  )?.[0];
}

/** Returns what turns one row's cells into a record, or says why it cannot. */
export function createRecordReader(brands: Brand[], cities: CityIndex) {
  const readBrands = remembered(createBrandReader(brands));
  const locate = createShopLocator(cities);
  const weekOf = remembered(readWeek);

  return (cells: DealerCells): Reading => {
    const text = (column: keyof DealerCells) => cleanText(cells[column]);
    const overlong = overlongColumn(cells);
    if (overlong) {
      return {skipped: `its ${overlong} cell is too long`};
    }
    const name = text('name');
    if (!name) {
      return {skipped: 'it has no name'};
    }
    const [latText, lngText] = [text('lat'), text('lng')];
    const lat = readDegrees(latText, 90);
    const lng = readDegrees(lngText, 180);
    if (!latText || !lngText || (lat === 0 && lng === 0)) {
      return {skipped: 'it has no coordinates'};
    }
    if (lat === null || lng === null) {
      return {
        skipped: `"${latText}" and "${lngText}" are not a latitude and a longitude in decimal degrees`,
      };
    }
    const place = locate(
      {lat, lng},
      {city: text('city'), region: text('region'), country: text('country')},
    );
    if (!place) {
      return {
        skipped: `latitude ${lat}, longitude ${lng} is not in ${
          text('country') || 'any country'
        }`,
      };
    }

    const {brandIds, unknown} = readBrands(cells.brands);
    const hours = cleanText(cells.hours.replace(/[;,]?\s*\n/g, '; ')) || null;
    const contact = {
      phone: readPhone(text('phone'), place.country),
      website: readWebsite(text('website')),
    };
    return {
      record: {
        source: text('source'),
        ref: text('ref'),
        name,
        brandIds,
        address: readAddress(cells.address, cells.addressLine2),
        postcode: text('postcode'),
        lat,
        lng,
        ...place,
        ...contact,
        hours,
        week: hours ? weekOf(hours) : null,
      },
      remarks: [
        ...unknown.map(brand => `unknown brand "${brand}"`),
        ...(['phone', 'website'] as const)
          .filter(column => !contact[column] && text(column))
          .map(
            column =>
              `${column} "${text(column)}" is not valid, and is left out`,
          ),
      ],
    };
  };
}
