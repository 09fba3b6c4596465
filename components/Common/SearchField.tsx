import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useTranslation} from 'react-i18next';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {makeStyles, useColors} from '../../styles/theme';
import {radius, space, TOUCH_TARGET, typeScale} from '../../styles/tokens';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export const SearchField = ({
  label,
  style,
  ...inputProps
}: SearchFieldProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.field, style]}>
      <Icon icon={faMagnifyingGlass} size={14} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value ? (
        <IconButton
          icon={faCircleXmark}
          color="outline"
          label={t('clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      ) : null}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
