import type {ServerContext} from '../../functions/context';
import {loadCatalogue} from '../../functions/Services/catalogueService';
import type {BackendOptions} from '../backend/options';
import {loadSampleDealers} from './dealers';
import {loadSampleFinderHistory} from './finder';
import {loadTestLogins} from './members';
import {loadSampleNews} from './news';
import {loadSamplePrices} from './prices';
import {loadSamplePosts} from './wrist';

export async function loadSamples(
  context: ServerContext,
  options: BackendOptions,
) {
  await Promise.all([loadCatalogue(context), loadTestLogins(context)]);
  await Promise.all([
    loadSampleNews(context, options),
    loadSamplePrices(context, options),
    loadSampleDealers(context),
    loadSamplePosts(context),
    loadSampleFinderHistory(context),
  ]);
}
