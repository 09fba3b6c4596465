import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';
import {Tappable} from './Tappable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconShape;
  /** One of several, one only, or a chip that opens something. */
  role?: 'checkbox' | 'radio' | 'button';
}

export const Chip = ({
  label,
  onPress,
  isSelected = false,
  icon,
  role = 'checkbox',
}: ChipProps) => {
  const styles = useStyles();
  const color = isSelected ? 'onChip' : 'muted';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={12} />}
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
};

interface ChipGroupProps {
  children: ReactNode;
}

/** One line that scrolls sideways, for above a list. */
export const ChipRow = ({children}: ChipGroupProps) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
};

/** As many lines as it takes, for a form. */
export const ChipWrap = ({children}: ChipGroupProps) => (
  <View style={useStyles().wrap}>{children}</View>
);

const useStyles = makeStyles(colors => ({
  target: {justifyContent: 'center', maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.chip, borderColor: colors.onChip},
  row: {flexGrow: 0, flexShrink: 0},
  rowContent: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  wrap: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
}));
