import {skipToken, useQuery} from '@tanstack/react-query';
import type {Reference} from '../../types/catalogue';
import {referenceListingsCall} from '../../types/market';
import {call} from '../Apis/callables';
import {refuseWhenOffline} from './connectionService';
import {useFirebase} from './runtimeService';

/** Whole watches of exactly this reference that are for sale now, cheapest first. */
export function useReferenceListings(reference?: Pick<Reference, 'id'>) {
  const {functions} = useFirebase();
  const referenceId = reference?.id;
  return useQuery({
    queryKey: ['market', 'reference', referenceId],
    queryFn: referenceId
      ? () => {
          refuseWhenOffline();
          return call(functions, referenceListingsCall, {referenceId});
        }
      : skipToken,
  });
}
