import {Picker} from '@react-native-picker/picker';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, useColors} from '../../styles/theme';
import {radius, space, TOUCH_TARGET, typeScale} from '../../styles/tokens';
import {LabelledField} from './LabelledField';

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export const ChoiceField = <Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: ChoiceFieldProps<Value>) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <LabelledField label={label} style={style}>
      <View style={styles.frame}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={chosen => onChange(chosen)}
          dropdownIconColor={colors.muted}
          style={styles.picker}
          itemStyle={styles.wheel}>
          {options.map(option => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.label}
            />
          ))}
        </Picker>
      </View>
    </LabelledField>
  );
};

const useStyles = makeStyles(colors => ({
  frame: {
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  picker: {
    minHeight: TOUCH_TARGET,
    borderWidth: 0,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    backgroundColor: colors.card,
  },
  wheel: {height: 120, fontSize: typeScale.body.fontSize, color: colors.text},
}));
