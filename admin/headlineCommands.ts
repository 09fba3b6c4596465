import type {Command} from 'commander';

export function addHeadlineCommands(_program: Command) {}
