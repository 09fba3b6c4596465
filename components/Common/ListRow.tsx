import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';
import {Tappable} from './Tappable';

interface ListRowProps {
  title: string;
  hint?: string;
  icon?: IconShape;
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
  isDanger?: boolean;
  onPress?(): void;
}

export const ListRow = ({
  title,
  hint,
  icon,
  leading,
  trailing,
  isDanger,
  onPress,
}: ListRowProps) => {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && (
        <View style={styles.tile}>
          <Icon icon={icon} color={isDanger ? 'danger' : 'action'} />
        </View>
      )}
      <View style={styles.words}>
        <AppText color={isDanger ? 'danger' : 'text'}>{title}</AppText>
        {hint ? (
          <AppText variant="detail" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {trailing ??
        (onPress && <Icon icon={faChevronRight} color="outline" size={12} />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: colors.card,
  },
  tile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  words: {flex: 1},
}));
