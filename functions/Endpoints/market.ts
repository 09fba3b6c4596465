import type {Callable, Job} from '../context';
import {searchMarket} from '../Services/marketSearchService';
import {findReferenceListings} from '../Services/watchListingsService';

export const callables: Callable[] = [searchMarket, findReferenceListings];
export const jobs: Job[] = [];
