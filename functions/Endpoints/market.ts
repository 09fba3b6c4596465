import type {Callable, Job} from '../context';
import {findFinderListings} from '../Services/finderListingsService';
import {askFinder} from '../Services/finderService';
import {searchMarket} from '../Services/marketSearchService';
import {findReferenceListings} from '../Services/watchListingsService';

export const callables: Callable[] = [
  searchMarket,
  findReferenceListings,
  askFinder,
  findFinderListings,
];
export const jobs: Job[] = [];
