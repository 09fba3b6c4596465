import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Tappable} from './Tappable';

interface CheckRowProps {
  label: string;
  note?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  style?: StyleProp<ViewStyle>;
}

export const CheckRow = ({
  label,
  note,
  isChecked,
  onChange,
  style,
}: CheckRowProps) => {
  const styles = useStyles();
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}>
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon icon={faCheck} color="onAction" size={12} />}
      </View>
      <AppText style={styles.label}>{label}</AppText>
      {note ? (
        <AppText variant="detail" color="muted" isFigure>
          {note}
        </AppText>
      ) : null}
    </Tappable>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: {borderColor: colors.action, backgroundColor: colors.action},
  label: {flex: 1},
}));
