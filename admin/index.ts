import {Command} from 'commander';
import {addBackendCommands} from './backendCommands';
import {addDealerCommands} from './dealerCommands';
import {addFeedCommands} from './feedCommands';
import {addHeadlineCommands} from './headlineCommands';
import {addListingCommands} from './listingCommands';
import {addPriceCommands} from './priceCommands';

const program = new Command('npm run -s admin --').description(
  'Dialtide’s operator commands.',
);

addBackendCommands(program);
addFeedCommands(program);
addHeadlineCommands(program);
addListingCommands(program);
addPriceCommands(program);
addDealerCommands(program);

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) =>
  process.exit(error.code === 'EPIPE' ? 0 : 1),
);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
