import {Argument, type Command} from 'commander';
import {jobs} from '../functions/endpoints';
import {loadCatalogue} from '../functions/Services/catalogueService';
import {loadNewsSources} from '../functions/Services/newsSourcesService';
import {setModerator} from '../functions/Services/standingService';
import {connect} from './connect';
import {printRows} from './printRows';

export function addBackendCommands(program: Command) {
  program
    .command('load-catalogue')
    .description('write the brands, references and news sources in data/')
    .action(async () => {
      const context = connect();
      const {brands, references} = await loadCatalogue(context);
      const sources = await loadNewsSources(context);
      console.error(
        `Loaded ${brands} brands, ${references} references and ${sources} news sources.`,
      );
    });

  program
    .command('set-role')
    .description('grant or remove the moderator role')
    .argument('<handle>', 'the member’s handle')
    .addArgument(
      new Argument('<role>', 'their new role').choices(['moderator', 'member']),
    )
    .action(async (handle: string, role: string) => {
      await setModerator(
        connect(),
        handle.replace(/^@/, ''),
        role === 'moderator',
      );
      console.error(`${handle} is now a ${role}.`);
    });

  program
    .command('run-job')
    .description('run a scheduled job now, with settings from the environment')
    .addArgument(
      new Argument('<name>', 'the job').choices(jobs.map(job => job.name)),
    )
    .action(async (name: string) =>
      printRows([await jobs.find(job => job.name === name)?.run(connect())]),
    );
}
