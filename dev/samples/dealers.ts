import type {ServerContext} from '../../functions/context';

export async function loadSampleDealers(_context: ServerContext) {}
