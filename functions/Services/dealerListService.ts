import {catalogue} from '../../data/catalogue';
import cityTable from '../../data/generated/cities.json';
import {indexCities} from '../../lib/Helpers/cityHelper';
import {once} from '../../lib/Helpers/onceHelper';
import {DAY, utcDayOf} from '../../lib/Helpers/timeHelper';
import type {DealerRecord} from '../../types/dealer';
import {z} from 'zod/v3';
import {readDealerFile} from '../Helpers/dealerFileHelper';
import {createRecordReader} from '../Helpers/dealerRecordHelper';

export interface ListOptions {
  /** Overrules what the file says. */
  source?: string;
  checkedOn?: string;
}

export interface DealerList {
  records: DealerRecord[];
  skippedCount: number;
  /** A line for each skipped row, unknown brand and dropped value. */
  notices: string[];
}

const cities = once(() => indexCities(cityTable));

export function readDealerList(
  text: string,
  options: ListOptions,
  now: number,
): DealerList {
  const {rows, collectedOn} = readDealerFile(text, utcDayOf(now));
  const checkedOn = options.checkedOn ?? collectedOn ?? utcDayOf(now);
  // East of Greenwich it may be tomorrow already.
  if (
    !z.string().date().safeParse(checkedOn).success ||
    checkedOn > utcDayOf(now + DAY)
  ) {
    throw new Error(
      `"${checkedOn}" cannot be the day that the list was checked. Give --checked-on as YYYY-MM-DD, today at the latest.`,
    );
  }

  const readRecord = createRecordReader(catalogue.brands, cities());
  const records: DealerRecord[] = [];
  const notices: string[] = [];
  for (const {place, cells, problem} of rows) {
    const reading = problem
      ? {skipped: problem}
      : readRecord({...cells, source: options.source ?? cells.source});
    if ('skipped' in reading) {
      notices.push(`${place}: skipped, ${reading.skipped}.`);
    } else {
      records.push({...reading.record, checkedOn});
      notices.push(...reading.remarks.map(remark => `${place}: ${remark}.`));
    }
  }
  return {records, skippedCount: rows.length - records.length, notices};
}
