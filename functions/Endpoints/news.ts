import type {Callable, Job} from '../context';
import {ingestNews} from '../Services/newsIngestionService';

export const callables: Callable[] = [];
export const jobs: Job[] = [ingestNews];
