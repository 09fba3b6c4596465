import type {ServerContext} from '../../functions/context';
import {jobs} from '../../functions/endpoints';
import {loadCatalogue} from '../../functions/Services/catalogueService';
import {loadNewsSources} from '../../functions/Services/newsSourcesService';
import {loadTestLogins} from '../samples/members';
import {loadSampleNews} from '../samples/news';
import type {BackendOptions} from './options';
import {runLogged} from './schedules';

async function runEachJobOnce(context: ServerContext) {
  for (const job of jobs) {
    await runLogged(job, context);
  }
}

export async function loadLiveData(
  context: ServerContext,
  options: BackendOptions,
) {
  await Promise.all([loadCatalogue(context), loadTestLogins(context)]);
  await (options.feeds
    ? loadSampleNews(context, options)
    : loadNewsSources(context));
  // Not awaited: real marketplaces take minutes, and the app is usable meanwhile.
  runEachJobOnce(context);
}
