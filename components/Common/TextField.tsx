import type {Ref} from 'react';
import {
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {makeStyles, useColors} from '../../styles/theme';
import {radius, space, typeScale} from '../../styles/tokens';
import {LabelledField} from './LabelledField';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: unknown;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <LabelledField
      label={label}
      hint={error ? undefined : hint}
      error={error}
      style={style}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          Boolean(error) && styles.wrong,
        ]}
      />
    </LabelledField>
  );
};

const useStyles = makeStyles(colors => ({
  input: {
    minHeight: 46,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  multiline: {minHeight: 92, textAlignVertical: 'top'},
  wrong: {borderColor: colors.danger},
}));
