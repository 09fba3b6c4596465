import {ActivityIndicator, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, useColors} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';
import {Tappable} from './Tappable';

const LABEL_COLORS = {
  primary: 'onAction',
  secondary: 'onChip',
  quiet: 'action',
  danger: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconShape;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  kind = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) => {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[kind], style]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <AppText variant="headline" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
};

const useStyles = makeStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
  label: {flexShrink: 1},
  primary: {backgroundColor: colors.action},
  secondary: {backgroundColor: colors.chip},
  quiet: {paddingHorizontal: space.sm, paddingVertical: space.sm},
  danger: {borderWidth: 1, borderColor: colors.danger},
}));
