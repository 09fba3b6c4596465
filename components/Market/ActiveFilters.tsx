import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatMoney} from '../../lib/Helpers/moneyHelper';
import {useRuntime} from '../../lib/Services/runtimeService';
import {useCurrency} from '../../lib/Services/settingsService';
import {describeRange} from '../../locales/marketPhrases';
import {MARKET_SOURCES} from '../../types/listing';
import {
  CHOICE_FILTERS,
  noChoices,
  type MarketChoices,
} from '../../types/market';
import {Chip, ChipRow} from '../Common/Chip';

interface ActiveFiltersProps {
  choices: MarketChoices;
  onChange(choices: MarketChoices): void;
}

/** A chip for each filter in force, which a tap removes. */
export const ActiveFilters = ({choices, onChange}: ActiveFiltersProps) => {
  const {t} = useTranslation('market');
  const {locale} = useRuntime().region;
  const currency = useCurrency();
  const {price, boxPapers, year, sources} = choices;

  const labels = [
    [
      'price',
      describeRange(price, amount => formatMoney({amount, currency}, locale)),
    ],
    ...CHOICE_FILTERS.map(name => {
      const value = choices[name]
        .map(chosen => t(`values.${chosen}`))
        .join(', ');
      return [name, value && t(`chosen.${name}`, {value})] as const;
    }),
    ['boxPapers', boxPapers && t('filters.boxPapers')],
    ['year', describeRange(year)],
    [
      'sources',
      sources.length < MARKET_SOURCES.length &&
        sources.map(source => t(`sources.${source}`)).join(', '),
    ],
  ] as const;
  const chips = labels.flatMap(([name, label]) =>
    label ? (
      <Chip
        key={name}
        role="button"
        icon={faXmark}
        label={label}
        isSelected
        onPress={() => onChange({...choices, [name]: noChoices()[name]})}
      />
    ) : (
      []
    ),
  );

  return chips.length > 0 ? (
    <View role="group" aria-label={t('filters.remove')}>
      <ChipRow>{chips}</ChipRow>
    </View>
  ) : null;
};
