import {
  useController,
  type Control,
  type FieldErrors,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import type {TypedRange} from '../../lib/Helpers/typedNumberHelper';
import {space} from '../../styles/tokens';
import {TextField} from './TextField';

const ENDS = ['min', 'max'] as const;

interface RangeFieldsProps<Values extends FieldValues, Parsed>
  extends Pick<TextInputProps, 'inputMode' | 'maxLength'> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, TypedRange>;
  labels: TypedRange;
}

/** The two ends of a range as one value of a form, so that a change to either checks both. */
export const RangeFields = <Values extends FieldValues, Parsed>({
  control,
  name,
  labels,
  inputMode = 'numeric',
  maxLength = 16,
}: RangeFieldsProps<Values, Parsed>) => {
  const {t} = useTranslation('market');
  const {field, fieldState} = useController({control, name});
  const range: TypedRange = field.value;
  const errors = fieldState.error as FieldErrors<TypedRange> | undefined;
  return (
    <View style={styles.row}>
      {ENDS.map(end => (
        <TextField
          key={end}
          ref={end === (errors?.min ? 'min' : 'max') ? field.ref : undefined}
          label={labels[end]}
          placeholder={t('filters.any')}
          inputMode={inputMode}
          maxLength={maxLength}
          value={range[end]}
          onChangeText={text => field.onChange({...range, [end]: text})}
          error={errors?.[end]?.message}
          style={styles.field}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.md},
  field: {flex: 1},
});
