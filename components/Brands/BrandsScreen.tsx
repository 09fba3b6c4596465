import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {searchBrands} from '../../lib/Helpers/brandSearchHelper';
import {useCatalogue} from '../../lib/Services/catalogueService';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {BRAND_CATEGORIES, type Brand} from '../../types/catalogue';
import {Chip, ChipRow} from '../Common/Chip';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {SearchField} from '../Common/SearchField';
import {BrandList} from './BrandList';

export const BrandsScreen = () => {
  const {t} = useTranslation(['brands', 'common']);
  const catalogue = useCatalogue();
  if (!catalogue.data) {
    return <LoadState query={catalogue} />;
  }
  return catalogue.data.brands.length > 0 ? (
    <Directory brands={catalogue.data.brands} />
  ) : (
    <EmptyState
      icon={faBookOpen}
      title={t('emptyTitle')}
      hint={t('emptyHint')}
      action={{label: t('common:retry'), onPress: catalogue.refetch}}
    />
  );
};

const Directory = ({brands}: {brands: Brand[]}) => {
  const {t} = useTranslation(['brands', 'common']);
  const styles = useStyles();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<Brand['category'] | null>(null);
  const found = useMemo(() => searchBrands(brands, text), [brands, text]);
  const shown = useMemo(
    () => found.filter(brand => !category || brand.category === category),
    [found, category],
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('common:brandPicker.search')}
          placeholder={t('search', {count: shown.length})}
          value={text}
          onChangeText={setText}
          style={styles.search}
        />
        <ChipRow>
          {[null, ...BRAND_CATEGORIES].map(choice => (
            <Chip
              key={choice}
              role="radio"
              label={t(choice ? `categories.${choice}` : 'all')}
              isSelected={choice === category}
              onPress={() => setCategory(choice)}
            />
          ))}
        </ChipRow>
      </View>
      {shown.length > 0 ? (
        <BrandList brands={shown} isAlphabetical={found === brands} />
      ) : found.length > 0 ? (
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('elsewhereTitle')}
          hint={t('elsewhereHint', {count: found.length})}
          action={{label: t('searchAll'), onPress: () => setCategory(null)}}
        />
      ) : (
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('common:brandPicker.emptyTitle')}
          hint={t('common:brandPicker.emptyHint')}
        />
      )}
    </>
  );
};

const useStyles = makeStyles(colors => ({
  controls: {
    gap: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  search: {marginHorizontal: space.lg},
}));
