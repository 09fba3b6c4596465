import type {Command} from 'commander';
import {
  parsePriceFile,
  parseRateFile,
} from '../functions/Helpers/priceFileHelper';
import {decodeText} from '../functions/Helpers/tableHelper';
import {importPrices} from '../functions/Services/priceImportService';
import {storeRates} from '../functions/Services/ratesService';
import {dayAt, isoOfDay} from '../lib/Helpers/dayHelper';
import {LEAST_SAMPLES} from '../types/prices';
import {connect} from './connect';
import {printRows} from './printRows';
import {readInputFile} from './readInputFile';

const DRY_RUN_HELP = 'print each row as it was read, and write nothing';

export function addPriceCommands(program: Command) {
  program
    .command('import-prices')
    .description('add past price points')
    .argument(
      '<file>',
      'CSV with brand, refNumber, date, median, currency and sampleCount; optionally low, high, lowerQuartile and upperQuartile',
    )
    .option('--dry-run', DRY_RUN_HELP)
    .action(async (file: string, {dryRun}: {dryRun?: boolean}) => {
      const text = decodeText(await readInputFile(file));
      const rows = parsePriceFile(text, dayAt(Date.now()));
      if (dryRun) {
        return printRows(rows.map(row => ({...row, line: undefined})));
      }
      const {points, references, tooFew, unknown} = await importPrices(
        connect(),
        rows,
      );
      if (unknown.length > 0) {
        console.error(
          `Skipped, as not in the catalogue: ${unknown.join(', ')}.`,
        );
      }
      if (tooFew > 0) {
        console.error(
          `Rows skipped for having fewer than ${LEAST_SAMPLES} listings: ${tooFew}.`,
        );
      }
      if (points === 0) {
        throw new Error('Nothing was imported.');
      }
      console.error(`Imported ${points} points of ${references} references.`);
    });

  program
    .command('import-rates')
    .description('add past exchange rates')
    .argument(
      '<file>',
      'the ECB’s history CSV: Date, then units per euro by currency',
    )
    .option('--dry-run', DRY_RUN_HELP)
    .action(async (file: string, {dryRun}: {dryRun?: boolean}) => {
      const text = decodeText(await readInputFile(file));
      const rows = parseRateFile(text, dayAt(Date.now()));
      if (dryRun) {
        return printRows(
          rows.map(({day, perUsd}) => ({date: isoOfDay(day), perUsd})),
        );
      }
      const {days, currencies, newest} = await storeRates(connect(), rows);
      console.error(
        `Imported ${days} days of rates for ${currencies} currencies, up to ${newest}.`,
      );
    });
}
