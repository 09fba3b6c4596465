import {Controller, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod/v3';
import {
  readTypedNumber,
  readTypedRange,
} from '../../lib/Helpers/typedNumberHelper';
import {space} from '../../styles/tokens';
import {
  COMPLICATIONS,
  finderInputSchema,
  GENDERS,
  MOST_STYLE_LENGTH,
} from '../../types/finder';
import {FILTER_CHOICES} from '../../types/market';
import {AppText} from '../Common/AppText';
import {Chip, ChipWrap} from '../Common/Chip';
import {ChipsField} from '../Common/ChipsField';
import {ChoiceField} from '../Common/ChoiceField';
import {FormField} from '../Common/FormField';
import {RangeFields} from '../Common/RangeFields';

const ANY = 'any';

export const BLANK_FORM = {
  style: '',
  budget: {min: '', max: ''},
  complications: [] as string[],
  dialColour: ANY,
  bracelet: ANY,
  minWaterResistanceM: '',
  gender: ANY,
  caseSizeMm: {min: '', max: ''},
};

export const finderFormSchema = z
  .custom<typeof BLANK_FORM>()
  .transform(typed => ({
    ...typed,
    budget: readTypedRange(typed.budget),
    dialColour: typed.dialColour === ANY ? null : typed.dialColour,
    bracelet: typed.bracelet === ANY ? null : typed.bracelet,
    minWaterResistanceM: readTypedNumber(typed.minWaterResistanceM),
    caseSizeMm: readTypedRange(typed.caseSizeMm),
  }))
  .pipe(finderInputSchema);

interface FinderFieldsProps {
  control: Control<
    typeof BLANK_FORM,
    unknown,
    z.output<typeof finderFormSchema>
  >;
  currency: string;
}

export const FinderFields = ({control, currency}: FinderFieldsProps) => {
  const {t} = useTranslation(['finder', 'market']);
  return (
    <>
      <AppText color="muted">{t('form.intro')}</AppText>
      <FormField
        control={control}
        name="style"
        label={t('form.style')}
        placeholder={t('form.styleExample')}
        hint={t('form.privacy', {most: MOST_STYLE_LENGTH})}
        multiline
        maxLength={MOST_STYLE_LENGTH}
      />
      <RangeFields
        control={control}
        name="budget"
        labels={{
          min: t('form.minBudget', {currency}),
          max: t('form.maxBudget', {currency}),
        }}
      />
      <ChipsField
        control={control}
        name="complications"
        label={t('form.complications')}
        options={COMPLICATIONS}
        labelOf={name => t(`complications.${name}`)}
      />
      <View style={styles.row}>
        {(['dialColour', 'bracelet'] as const).map(name => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({field}) => (
              <ChoiceField
                label={t(`market:filters.${name}`)}
                options={[
                  {value: ANY, label: t('market:filters.any')},
                  ...FILTER_CHOICES[name].map(value => ({
                    value,
                    label: t(`market:values.${value}`),
                  })),
                ]}
                value={field.value}
                onChange={field.onChange}
                style={styles.half}
              />
            )}
          />
        ))}
      </View>
      <RangeFields
        control={control}
        name="caseSizeMm"
        inputMode="decimal"
        labels={{min: t('form.minSize'), max: t('form.maxSize')}}
      />
      <FormField
        control={control}
        name="minWaterResistanceM"
        label={t('form.water')}
        placeholder={t('market:filters.any')}
        inputMode="numeric"
        maxLength={6}
      />
      <Controller
        control={control}
        name="gender"
        render={({field}) => (
          <View role="radiogroup" aria-label={t('form.gender')}>
            <AppText variant="label">{t('form.gender')}</AppText>
            <ChipWrap>
              {GENDERS.map(gender => (
                <Chip
                  key={gender}
                  role="radio"
                  label={t(`genders.${gender}`)}
                  isSelected={gender === field.value}
                  onPress={() => field.onChange(gender)}
                />
              ))}
            </ChipWrap>
          </View>
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md},
  half: {flex: 1},
});
