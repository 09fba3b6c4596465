import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {POSITION_DEADLINE_MS} from '../../types/position';
import {withDeadline} from '../Helpers/deadlineHelper';
import {MINUTE} from '../Helpers/timeHelper';
import {useRuntime} from './runtimeService';

export function usePosition() {
  const {position} = useRuntime();
  return useCallback(async () => {
    // The time that someone takes to read the system's question does not count.
    await position.askPermission?.();
    return withDeadline(
      position.current(),
      POSITION_DEADLINE_MS,
      'common/positionUnknown',
    );
  }, [position]);
}

/** The latest position, held in memory only. The phone is asked only while it is wanted, or on a refetch. */
export function useKnownPosition(isWanted: boolean) {
  return useQuery({
    queryKey: ['position'],
    queryFn: usePosition(),
    enabled: isWanted,
    staleTime: MINUTE,
    refetchOnReconnect: false,
    // Android's permission dialog takes the focus too, so a refusal would ask again.
    refetchOnWindowFocus: query => query.state.status === 'success',
  });
}
