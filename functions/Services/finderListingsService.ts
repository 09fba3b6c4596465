import {finderQueriesPath} from '../../lib/Helpers/finderHelper';
import {HOUR} from '../../lib/Helpers/timeHelper';
import {Failure} from '../../types/failure';
import {finderListingsCall} from '../../types/finder';
import type {WatchListings} from '../../types/market';
import {defineCallable} from '../context';
import {readCatalogue} from './catalogueService';
import {finderQueryIn} from './finderService';
import {cacheEntryOf, readCached} from './listingCacheService';
import {readLatestRates} from './ratesService';
import {requireMember} from './standingService';
import {createWatchSearch} from './watchListingsService';

const LISTINGS_A_CARD = 3;
// The marketplaces allow 6 hours, and the caches before and after this one take their share.
const KEPT_MS = 5 * HOUR;

/** The listings under a query's cards: those found before while they are fresh, or else a new search. */
export const findFinderListings = defineCallable(
  finderListingsCall,
  async (context, caller, {queryId}) => {
    const {db} = context;
    const {uid} = await requireMember(context, caller);
    const keptRef = db.doc(`members/${uid}/finderListings/${queryId}`);
    const kept = await readCached<WatchListings[]>(context, keptRef);
    if (kept) {
      return kept;
    }

    const queryRef = db.collection(finderQueriesPath(uid)).doc(queryId);
    const [query, catalogue, rates] = await Promise.all([
      queryRef.get().then(finderQueryIn),
      readCatalogue(context),
      readLatestRates(context),
    ]);
    if (query?.status !== 'done') {
      throw new Failure('common/invalid');
    }
    const search = createWatchSearch(context, caller, catalogue, rates?.perUsd);
    const found = await Promise.all(
      query.recommendations.map(async watch => {
        const {listings, isComplete} = await search(
          watch,
          query.input.budget,
          query.input.currency,
        );
        return {listings: listings.slice(0, LISTINGS_A_CARD), isComplete};
      }),
    );
    if (found.every(({isComplete}) => isComplete)) {
      // The account may have been deleted while the search ran.
      await db.runTransaction(async transaction => {
        if ((await transaction.get(queryRef)).exists) {
          transaction.set(keptRef, cacheEntryOf(context, found, KEPT_MS));
        }
      });
    }
    return found;
  },
);
