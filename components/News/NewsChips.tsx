import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {sort} from 'd3-array';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useCatalogue} from '../../lib/Services/catalogueService';
import {useMemberGate} from '../../lib/Services/gateService';
import {useNewsChips} from '../../lib/Services/newsChoicesService';
import {chipsChanged} from '../../lib/Store/newsSlice';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {NEWS_RANGES, NEWS_TYPES, type NewsType} from '../../types/news';
import {Chip, ChipRow} from '../Common/Chip';
import {LoadState} from '../Common/LoadState';
import {NEWS_TYPE_ICONS} from '../Common/NewsByline';
import {BrandPickerModal} from '../Modals/BrandPickerModal';

export const NewsChips = memo(() => {
  const {t} = useTranslation('news');
  const styles = useStyles();
  const dispatch = useDispatch();
  const withMember = useMemberGate();
  const {types, range, brandIds, isMyWatches} = useNewsChips();
  const [isPicking, setIsPicking] = useState(false);

  const toggleType = (type: NewsType) =>
    dispatch(
      chipsChanged({
        types: types.includes(type)
          ? types.filter(other => other !== type)
          : [...types, type],
      }),
    );

  const toggleMyWatches = () =>
    withMember(() =>
      dispatch(chipsChanged({isMyWatches: !isMyWatches, brandIds: []})),
    );

  const handlePicked = (pickedIds: string[]) => {
    setIsPicking(false);
    if (pickedIds !== brandIds) {
      dispatch(chipsChanged({brandIds: pickedIds, isMyWatches: false}));
    }
  };

  return (
    <View style={styles.bar}>
      <ChipRow>
        {NEWS_TYPES.map(type => (
          <Chip
            key={type}
            icon={NEWS_TYPE_ICONS[type]}
            label={t(`types.${type}`)}
            isSelected={types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
        <Chip
          role="button"
          icon={faChevronDown}
          label={
            brandIds.length > 0
              ? t('filters.brandCount', {count: brandIds.length})
              : t('filters.brands')
          }
          isSelected={brandIds.length > 0}
          onPress={() => setIsPicking(true)}
        />
      </ChipRow>
      <ChipRow>
        {NEWS_RANGES.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`ranges.${option}`)}
            isSelected={option === range}
            onPress={() => dispatch(chipsChanged({range: option}))}
          />
        ))}
        <View style={styles.divider} />
        <Chip
          icon={faStar}
          label={t('filters.myWatches')}
          isSelected={isMyWatches}
          onPress={toggleMyWatches}
        />
      </ChipRow>
      {isPicking && <BrandChoice brandIds={brandIds} onDone={handlePicked} />}
    </View>
  );
});

interface BrandChoiceProps {
  brandIds: string[];
  onDone(brandIds: string[]): void;
}

/** Holds the ticks until it closes, so that each one does not cost a page of reads. */
const BrandChoice = ({brandIds, onDone}: BrandChoiceProps) => {
  const {t} = useTranslation('news');
  const catalogue = useCatalogue();
  const [chosenIds, setChosenIds] = useState(brandIds);
  // Brands with tracked references are the ones most written about, so they lead.
  const brands = useMemo(() => {
    const leadIds = new Set(
      catalogue.data?.references.map(({brandId}) => brandId),
    );
    return (
      catalogue.data &&
      sort(
        catalogue.data.brands,
        ({id}) => !leadIds.has(id),
        ({id}) => id,
      )
    );
  }, [catalogue.data]);
  return (
    <BrandPickerModal
      title={t('filters.pickBrands')}
      brands={brands ?? []}
      placeholder={brands ? undefined : <LoadState query={catalogue} />}
      chosenIds={chosenIds}
      onChange={setChosenIds}
      onClose={() => onDone(chosenIds)}
    />
  );
};

const useStyles = makeStyles(colors => ({
  bar: {
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  divider: {width: 1, height: space.xl, backgroundColor: colors.hairline},
}));
