import type {Command} from 'commander';

export function addDealerCommands(program: Command) {
  program
    .command('import-dealers')
    .description(
      'add a list of dealers to the directory, in place of what its source said before',
    )
    .argument('<file>', 'CSV, or GeoJSON from OpenStreetMap or AllThePlaces')
    .option('--source <name>', 'whose list it is, unless the file says')
    .option(
      '--checked-on <day>',
      'the day that the list was true, as YYYY-MM-DD (default: the day in the file, else today)',
    )
    .option(
      '--confirm-withdrawals',
      'go ahead even if over a tenth of a source’s claims are gone',
    )
    .option('--dry-run', 'print the file’s merged dealers and write nothing')
    // Its maps and holiday tables take a while to load, which other commands need not wait for.
    .action(async (file, options) =>
      (await import('./runDealerImport')).runDealerImport(file, options),
    );
}
