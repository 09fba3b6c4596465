import {zodResolver} from '@hookform/resolvers/zod';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod/v3';
import {
  readTypedRange,
  writeTypedRange,
} from '../../lib/Helpers/typedNumberHelper';
import {useCurrency} from '../../lib/Services/settingsService';
import {space} from '../../styles/tokens';
import {MARKET_SOURCES} from '../../types/listing';
import {
  CHOICE_FILTERS,
  FILTER_CHOICES,
  marketChoicesSchema,
  noChoices,
  type MarketChoices,
} from '../../types/market';
import {Button} from '../Common/Button';
import {CheckRow} from '../Common/CheckRow';
import {ChipsField} from '../Common/ChipsField';
import {FailureText} from '../Common/FailureText';
import {RangeFields} from '../Common/RangeFields';
import {Sheet} from '../Common/Sheet';

const asTyped = (choices: MarketChoices) => ({
  ...choices,
  price: writeTypedRange(choices.price),
  year: writeTypedRange(choices.year),
});

const formSchema = z
  .custom<ReturnType<typeof asTyped>>()
  .transform(typed => ({
    ...typed,
    price: readTypedRange(typed.price),
    year: readTypedRange(typed.year),
  }))
  .pipe(marketChoicesSchema);

interface MarketFiltersSheetProps {
  choices: MarketChoices;
  onApply(choices: MarketChoices): void;
  onClose(): void;
}

export const MarketFiltersSheet = ({
  choices,
  onApply,
  onClose,
}: MarketFiltersSheetProps) => {
  const {t} = useTranslation('market');
  const currency = useCurrency();
  const {control, formState, handleSubmit, reset} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: asTyped(choices),
  });

  // These fields are far down the sheet, where their own messages can be out of sight.
  const {year, sources} = formState.errors;
  const farError = year?.min ?? year?.max ?? sources;

  const applyAndClose = (chosen: MarketChoices) => {
    onApply(chosen);
    onClose();
  };

  return (
    <Sheet
      title={t('filters.title')}
      // Closing keeps what was chosen, unless it cannot be searched for.
      onClose={() => handleSubmit(applyAndClose, onClose)()}
      footer={
        <>
          <FailureText error={farError?.message} />
          <View style={styles.actions}>
            <Button
              kind="secondary"
              label={t('filters.reset')}
              onPress={() => reset(asTyped(noChoices()))}
            />
            <Button
              label={t('filters.apply')}
              onPress={handleSubmit(applyAndClose)}
              style={styles.apply}
            />
          </View>
        </>
      }>
      <RangeFields
        control={control}
        name="price"
        labels={{
          min: t('filters.minPrice', {currency}),
          max: t('filters.maxPrice', {currency}),
        }}
      />
      {CHOICE_FILTERS.map(name => (
        <ChipsField
          key={name}
          control={control}
          name={name}
          label={t(`filters.${name}`)}
          options={FILTER_CHOICES[name]}
          labelOf={value => t(`values.${value}`)}
        />
      ))}
      <RangeFields
        control={control}
        name="year"
        maxLength={4}
        labels={{min: t('filters.minYear'), max: t('filters.maxYear')}}
      />
      <View>
        {(['boxPapers', 'showsUnconfirmed'] as const).map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({field}) => (
              <CheckRow
                label={t(`filters.${name}`)}
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </View>
      <ChipsField
        control={control}
        name="sources"
        label={t('filters.sources')}
        options={MARKET_SOURCES}
        labelOf={source => t(`sources.${source}`)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: space.md},
  apply: {flex: 1},
});
