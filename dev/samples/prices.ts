import type {ServerContext} from '../../functions/context';
import {refreshRates} from '../../functions/Services/ratesService';
import type {BackendOptions} from '../backend/options';

export async function loadSamplePrices(
  context: ServerContext,
  _options: BackendOptions,
) {
  await refreshRates.run(context);
}
