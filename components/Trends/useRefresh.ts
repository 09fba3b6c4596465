import {useState} from 'react';

/** Pull to refresh for a list. The spinner shows for a pull only, not for a refresh in the background. */
export function useRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      refetch().finally(() => setRefreshing(false));
    },
  };
}
