import type {ServerContext} from '../context';

export async function loadNewsSources(
  _context: ServerContext,
): Promise<number> {
  return 0;
}
