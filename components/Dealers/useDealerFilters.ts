import {useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import type {DealerFilter} from '../../lib/Helpers/directoryHelper';
import type {WorldClock} from '../../lib/Helpers/openingHelper';
import {useFavouriteDealerIds} from '../../lib/Services/dealersService';
import {useMember} from '../../lib/Services/sessionService';
import {useWatchedBrandIds} from '../../lib/Services/watchlistService';
import {dealerBrandsChosen} from '../../lib/Store/dealersSlice';
import {useChoice} from '../../lib/Store/store';
import type {ScreenProps} from '../../types/navigation';

/** Brands are remembered between visits. A brand that a link names takes their place until it is changed. */
export function useDealerFilters(
  {route, navigation}: ScreenProps<'Dealers'>,
  clock: WorldClock,
) {
  const dispatch = useDispatch();
  const linkedBrandId = route.params?.brandId;
  const chosen = useChoice(state => state.dealers.brands);
  const isMember = Boolean(useMember());
  const watchedIds = useWatchedBrandIds();
  const favouriteIds = useFavouriteDealerIds();
  const [isOpenNow, setIsOpenNow] = useState(false);
  const [isFavourites, setIsFavourites] = useState(false);

  const chosenIds = chosen === 'watched' ? watchedIds : chosen;
  const dealerIds =
    isFavourites && favouriteIds.length > 0 ? favouriteIds : undefined;
  const openAt = isOpenNow ? clock : undefined;
  const filter: DealerFilter = useMemo(
    () => ({
      brandIds: linkedBrandId ? [linkedBrandId] : chosenIds,
      dealerIds,
      openAt,
    }),
    [chosenIds, dealerIds, linkedBrandId, openAt],
  );

  function chooseBrands(brands: typeof chosen) {
    navigation.setParams({brandId: undefined});
    dispatch(dealerBrandsChosen(brands));
  }

  return {
    filter,
    isWatched: isMember && !linkedBrandId && chosen === 'watched',
    hasFavourites: favouriteIds.length > 0,
    chooseBrands,
    setIsOpenNow,
    setIsFavourites,
    clear() {
      chooseBrands([]);
      setIsOpenNow(false);
      setIsFavourites(false);
    },
  };
}

export type DealerFilters = ReturnType<typeof useDealerFilters>;
