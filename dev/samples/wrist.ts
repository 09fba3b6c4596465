import type {ServerContext} from '../../functions/context';

export async function loadSamplePosts(_context: ServerContext) {}
