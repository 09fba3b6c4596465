import type {Command} from 'commander';

export function addDealerCommands(_program: Command) {}
