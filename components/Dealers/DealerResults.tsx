import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faShop} from '@fortawesome/free-solid-svg-icons/faShop';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  countUnknownHours,
  findNearest,
  NEAR_KM,
  type DealerFilter,
  type Directory,
} from '../../lib/Helpers/directoryHelper';
import {roundDistance} from '../../lib/Helpers/distanceHelper';
import type {WorldClock} from '../../lib/Helpers/openingHelper';
import {useBrandNames} from '../../lib/Services/dealersService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {describeDistance} from '../../locales/dealerPhrases';
import type {Coordinates} from '../../types/position';
import {EmptyState} from '../Common/EmptyState';
import {Page} from '../Common/Page';
import {DealerList} from './DealerList';
import {DealerMap} from './DealerMap';
import {Note} from './Note';
import type {ResultsLayout} from './ResultsHeading';
import type {DealerFilters} from './useDealerFilters';

const PAGE_SIZE = 300;

interface DealerResultsProps {
  directory: Directory;
  origin: Coordinates;
  originName: string;
  filters: DealerFilters;
  clock: WorldClock;
  layout: ResultsLayout;
}

const choicesIn = ({brandIds, dealerIds, openAt}: DealerFilter) =>
  [...brandIds, !dealerIds, !openAt].join();

/** One set of results and one selection, as a list or as a map. */
export const DealerResults = ({
  directory,
  origin,
  originName,
  filters,
  clock,
  layout,
}: DealerResultsProps) => {
  const {t} = useTranslation('dealers');
  const {region} = useRuntime();
  const {filter} = filters;
  const [most, setMost] = useState(PAGE_SIZE);
  const [selectedId, setSelectedId] = useState<string>();
  const results = useMemo(
    () => findNearest(directory, origin, filter, most),
    [directory, filter, most, origin],
  );
  const hiddenCount = useMemo(
    () => countUnknownHours(directory, origin, filter),
    [directory, filter, origin],
  );
  const uncovered = useBrandNames()(
    filter.brandIds.filter(id => !directory.brandCounts().has(id)),
  );

  const noData =
    uncovered.length > 0 && t('results.noData', {brands: uncovered.join(', ')});
  const unknownHours =
    hiddenCount > 0 && t('results.unknownHours', {count: hiddenCount});
  const [nearest] = results;

  if (!nearest) {
    const words =
      noData && uncovered.length === filter.brandIds.length
        ? {title: noData, hint: t('results.noDataHint')}
        : {
            title: t(
              filter.openAt ? 'results.noneOpenTitle' : 'results.noMatchTitle',
            ),
            hint: unknownHours || t('results.noMatchHint'),
          };
    return (
      <Page>
        <EmptyState
          {...words}
          icon={filter.openAt ? faClock : faShop}
          action={{label: t('filters.clear'), onPress: filters.clear}}
        />
      </Page>
    );
  }

  const notes = [
    filters.isWatched &&
      filter.brandIds.length === 0 &&
      t('filters.nothingWatched'),
    nearest.km > NEAR_KM &&
      t(filter.openAt ? 'results.nothingOpenNear' : 'results.nothingNear', {
        distance: describeDistance(roundDistance(nearest.km, region.country)),
      }),
    unknownHours,
    noData && `${noData}.`,
  ].filter(Boolean);
  const shared = {
    results,
    clock,
    selectedId,
    wantedBrandIds: filter.brandIds,
    onSelect: setSelectedId,
  };

  // Other filters start again at the top of the list, or with the whole map.
  return (
    <>
      {notes.length > 0 && <Note text={notes.join(' ')} />}
      {layout === 'list' ? (
        <DealerList
          key={choicesIn(filter)}
          {...shared}
          onEndReached={() => setMost(results.length + PAGE_SIZE)}
        />
      ) : (
        <DealerMap
          key={choicesIn(filter)}
          {...shared}
          origin={origin}
          originName={originName}
        />
      )}
    </>
  );
};
