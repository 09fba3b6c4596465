import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {View} from 'react-native';
import {makeStyles} from '../../../styles/theme';
import {radius, space} from '../../../styles/tokens';
import {AppText} from '../../Common/AppText';
import {Icon, type IconShape} from '../../Common/Icon';
import {IconButton} from '../../Common/IconButton';
import {LabelledField} from '../../Common/LabelledField';
import {Tappable} from '../../Common/Tappable';

interface PickFieldProps {
  icon: IconShape;
  label: string;
  placeholder: string;
  value?: string;
  hint?: string;
  error?: string;
  onPress(): void;
  clear?: {label: string; onPress(): void};
}

/** Looks like a text field, and opens a search for its value. */
export const PickField = ({
  icon,
  label,
  placeholder,
  value,
  hint,
  error,
  onPress,
  clear,
}: PickFieldProps) => {
  const styles = useStyles();
  return (
    <LabelledField label={label} hint={hint} error={error}>
      <View style={[styles.frame, Boolean(error) && styles.wrong]}>
        <Tappable
          aria-label={`${label}: ${value ?? placeholder}`}
          onPress={onPress}
          style={styles.target}>
          <Icon icon={icon} size={14} />
          <AppText color={value ? 'text' : 'muted'} style={styles.value}>
            {value ?? placeholder}
          </AppText>
        </Tappable>
        {value && clear ? (
          <IconButton icon={faCircleXmark} color="outline" {...clear} />
        ) : null}
      </View>
    </LabelledField>
  );
};

const useStyles = makeStyles(colors => ({
  frame: {
    flexDirection: 'row',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  wrong: {borderColor: colors.danger},
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  value: {flex: 1},
}));
