import {QueryClient} from '@tanstack/react-query';
import {MINUTE} from '../Helpers/timeHelper';

export function createQueryClient() {
  // "always" makes a request fail at once offline, where the default would replay it later.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: 5 * MINUTE,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

export const MEMBER_KEY_ROOT = 'member';

/** The key of a member's private data, which signing out removes. */
export function memberKey(
  uid: string | null | undefined,
  ...subject: unknown[]
) {
  return [MEMBER_KEY_ROOT, uid ?? null, ...subject];
}
