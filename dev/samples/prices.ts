import type {ServerContext} from '../../functions/context';
import type {BackendOptions} from '../backend/options';

export async function loadSamplePrices(
  _context: ServerContext,
  _options: BackendOptions,
) {}
