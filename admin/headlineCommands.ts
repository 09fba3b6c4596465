import type {Command} from 'commander';
import {decodeText} from '../functions/Helpers/tableHelper';
import {checkHeadlines} from '../functions/Services/headlineCheckService';
import {printRows} from './printRows';
import {readInputFile} from './readInputFile';

export function addHeadlineCommands(program: Command) {
  program
    .command('check-headlines')
    .description('print the brands, references and story of each headline')
    .argument('<file>', 'a CSV file with source, publishedAt and title')
    .action(async (path: string) =>
      printRows(checkHeadlines(decodeText(await readInputFile(path)))),
    );
}
