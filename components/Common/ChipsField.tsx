import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Chip, ChipWrap} from './Chip';
import {FailureText} from './FailureText';

interface ChipsFieldProps<Values extends FieldValues, Parsed, Option> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string[]>;
  label: string;
  options: readonly Option[];
  labelOf(option: Option): string;
}

/** A form's choice of any number of options. */
export const ChipsField = <
  Values extends FieldValues,
  Parsed,
  Option extends string,
>({
  control,
  name,
  label,
  options,
  labelOf,
}: ChipsFieldProps<Values, Parsed, Option>) => {
  const {field, fieldState} = useController({control, name});
  const chosen: Option[] = field.value;
  const handleToggle = (toggled: Option) =>
    field.onChange(
      options.filter(
        option => chosen.includes(option) !== (option === toggled),
      ),
    );
  return (
    <View role="group" aria-label={label}>
      <AppText variant="label">{label}</AppText>
      <ChipWrap>
        {options.map(option => (
          <Chip
            key={option}
            label={labelOf(option)}
            isSelected={chosen.includes(option)}
            onPress={() => handleToggle(option)}
          />
        ))}
      </ChipWrap>
      <FailureText error={fieldState.error?.message} />
    </View>
  );
};
