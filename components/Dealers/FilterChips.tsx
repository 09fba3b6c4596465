import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Directory} from '../../lib/Helpers/directoryHelper';
import {useCatalogue} from '../../lib/Services/catalogueService';
import {useBrandNames} from '../../lib/Services/dealersService';
import {useMemberGate} from '../../lib/Services/gateService';
import {Chip, ChipRow} from '../Common/Chip';
import {BrandPickerModal} from '../Modals/BrandPickerModal';
import type {DealerFilters} from './useDealerFilters';

interface FilterChipsProps {
  directory: Directory;
  filters: DealerFilters;
}

const DealerBrandPicker = ({
  directory,
  filters,
  onClose,
}: FilterChipsProps & {onClose(): void}) => {
  const {t} = useTranslation('dealers');
  const catalogue = useCatalogue().data;
  const counts = directory.brandCounts();
  const brands = useMemo(
    () =>
      [...(catalogue?.brands ?? [])].sort(
        (a, b) => (counts.get(b.id) ?? 0) - (counts.get(a.id) ?? 0),
      ),
    [catalogue, counts],
  );
  return (
    <BrandPickerModal
      title={t('filters.brands')}
      brands={brands}
      chosenIds={filters.filter.brandIds}
      onChange={filters.chooseBrands}
      onClose={onClose}
      noteFor={({id}) => {
        const count = counts.get(id);
        return count ? t('dealerCount', {count}) : t('filters.noData');
      }}
    />
  );
};

export const FilterChips = ({directory, filters}: FilterChipsProps) => {
  const {t} = useTranslation('dealers');
  const withMember = useMemberGate();
  const [isPicking, setIsPicking] = useState(false);
  const {filter, isWatched, chooseBrands} = filters;
  const [name, ...more] = useBrandNames()(isWatched ? [] : filter.brandIds);

  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon={faChevronDown}
          label={
            more.length > 0
              ? t('filters.andMore', {name, more: more.length})
              : name ?? t('filters.brands')
          }
          isSelected={name !== undefined}
          onPress={() => setIsPicking(true)}
        />
        <Chip
          label={t('filters.openNow')}
          isSelected={Boolean(filter.openAt)}
          onPress={() => filters.setIsOpenNow(!filter.openAt)}
        />
        <Chip
          label={t('filters.watched')}
          isSelected={isWatched}
          onPress={() =>
            isWatched
              ? chooseBrands([])
              : withMember(() => chooseBrands('watched'))
          }
        />
        {filters.hasFavourites && (
          <Chip
            icon={faHeart}
            label={t('filters.favourites')}
            isSelected={Boolean(filter.dealerIds)}
            onPress={() => filters.setIsFavourites(!filter.dealerIds)}
          />
        )}
      </ChipRow>
      {isPicking && (
        <DealerBrandPicker
          directory={directory}
          filters={filters}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};
