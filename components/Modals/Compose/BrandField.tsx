import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {searchBrands} from '../../../lib/Helpers/brandSearchHelper';
import {useCatalogue} from '../../../lib/Services/catalogueService';
import {useWatchedBrandIds} from '../../../lib/Services/watchlistService';
import {countryName} from '../../../locales/phrases';
import {PickField} from './PickField';
import {SuggestionSheet} from './SuggestionSheet';

interface BrandFieldProps {
  brandId: string;
  error?: string;
  onChange(brandId: string): void;
}

export const BrandField = ({brandId, error, onChange}: BrandFieldProps) => {
  const {t} = useTranslation(['wrist', 'common']);
  const catalogue = useCatalogue();
  const watchedIds = useWatchedBrandIds();
  const [search, setSearch] = useState<string>();

  function suggest(text: string) {
    const brands = catalogue.data?.brands ?? [];
    const watched = brands.filter(({id}) => watchedIds.includes(id));
    return searchBrands([...new Set([...watched, ...brands])], text).map(
      brand => ({
        title: brand.name,
        hint: countryName(brand.country),
        onChoose: () => onChange(brand.id),
      }),
    );
  }

  return (
    <>
      <PickField
        icon={faClock}
        label={t('compose.brand')}
        placeholder={t('compose.chooseBrand')}
        value={catalogue.data?.brandById.get(brandId)?.name}
        error={error}
        onPress={() => setSearch('')}
      />
      {search !== undefined && (
        <SuggestionSheet
          title={t('compose.chooseBrand')}
          searchLabel={t('common:brandPicker.search')}
          noMatch={t('compose.noBrand')}
          text={search}
          onText={setSearch}
          query={catalogue}
          suggestions={catalogue.data && suggest(search)}
          onClose={() => setSearch(undefined)}
        />
      )}
    </>
  );
};
