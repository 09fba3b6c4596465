import type {Callable, Job} from '../context';

export const callables: Callable[] = [];
export const jobs: Job[] = [];
