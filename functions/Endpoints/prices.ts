import type {Callable, Job} from '../context';
import {collectPrices} from '../Services/priceJobService';
import {refreshRates} from '../Services/ratesService';

export const callables: Callable[] = [];
export const jobs: Job[] = [refreshRates, collectPrices];
