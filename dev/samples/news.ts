import type {ServerContext} from '../../functions/context';
import type {BackendOptions} from '../backend/options';

export async function loadSampleNews(
  _context: ServerContext,
  _options: BackendOptions,
) {}
