import {skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import type {DirectoryCopy} from '../../types/dealer';
import {
  readFavouriteIds,
  writeFavourite,
  type FavouriteChange,
} from '../Apis/dealers';
import {indexDirectory, type Directory} from '../Helpers/directoryHelper';
import {worldClockAt, type WorldClock} from '../Helpers/openingHelper';
import {MINUTE, SECOND} from '../Helpers/timeHelper';
import {deviceStorage} from '../Store/deviceStorage';
import {useCatalogue} from './catalogueService';
import {readStoredDirectory, syncDirectory} from './dealerSyncService';
import {useMemberWrite} from './memberWriteService';
import {keptOffline} from './offlineCopyService';
import {memberKey} from './queryService';
import {useFirebase} from './runtimeService';
import {useMember} from './sessionService';

const COPY_KEY = ['dealers', 'copy'];

// Every screen that asks shares one index.
const indexes = new WeakMap<DirectoryCopy, Directory>();

function indexOf(copy: DirectoryCopy) {
  const directory = indexes.get(copy) ?? indexDirectory(copy);
  indexes.set(copy, directory);
  return directory;
}

/** Shows the stored copy at once, and looks for a newer one meanwhile. */
export function useDirectory() {
  const {db} = useFirebase();
  const queryClient = useQueryClient();
  const {data: copy} = useQuery({
    queryKey: COPY_KEY,
    queryFn: () => readStoredDirectory(deviceStorage),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  const {error, isFetching, refetch} = useQuery({
    queryKey: ['dealers', 'sync'],
    queryFn:
      copy === undefined
        ? skipToken
        : async () => {
            queryClient.setQueryData(
              COPY_KEY,
              await syncDirectory(db, deviceStorage, copy),
            );
            return null;
          },
    staleTime: MINUTE,
  });
  return {data: copy ? indexOf(copy) : undefined, error, isFetching, refetch};
}

/** Returns what names brands, leaving out any that the catalogue lacks. */
export function useBrandNames() {
  const brandById = useCatalogue().data?.brandById;
  return (brandIds: string[]) =>
    brandIds.flatMap(id => brandById?.get(id)?.name ?? []);
}

const thisMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

export function useWorldClock(): WorldClock {
  const [minute, setMinute] = useState(thisMinute);
  useEffect(() => {
    // Timers sleep with the app, so one that was set for the next minute would wake late.
    const timer = setInterval(() => setMinute(thisMinute()), SECOND);
    return () => clearInterval(timer);
  }, []);
  return useMemo(() => worldClockAt(minute), [minute]);
}

const favouritesKey = (uid?: string) => memberKey(uid, 'favouriteDealers');
const NO_FAVOURITES: string[] = [];

export function useFavouriteDealerIds(): string[] {
  const {db} = useFirebase();
  const uid = useMember()?.uid;
  const {data = NO_FAVOURITES} = useQuery({
    queryKey: favouritesKey(uid),
    queryFn: uid ? () => readFavouriteIds(db, uid) : skipToken,
    ...keptOffline,
  });
  return data;
}

export function useChangeFavourite() {
  const {db} = useFirebase();
  return useMemberWrite<FavouriteChange, string[]>({
    subject: 'favouriteDealers',
    write: (change, {uid}) => writeFavourite(db, uid, change),
    queryKey: ({uid}) => favouritesKey(uid),
    apply(ids, {dealerId, isFavourite}) {
      const others = ids.filter(id => id !== dealerId);
      return isFavourite ? [...others, dealerId] : others;
    },
  });
}
