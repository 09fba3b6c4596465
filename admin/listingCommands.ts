import type {Command} from 'commander';
import {decodeText} from '../functions/Helpers/tableHelper';
import {checkListings} from '../functions/Services/listingCheckService';
import {printRows} from './printRows';
import {readInputFile} from './readInputFile';

export function addListingCommands(program: Command) {
  program
    .command('check-listings')
    .description(
      'print whether each title is a whole watch of its reference, and what it says of the watch',
    )
    .argument(
      '<file>',
      'CSV with a title column, and optionally brand, refNumber, price and currency',
    )
    .action(async (file: string) =>
      printRows(checkListings(decodeText(await readInputFile(file)))),
    );
}
