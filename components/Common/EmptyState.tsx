import {View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconShape} from './Icon';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  hint: string;
  action?: {label: string; onPress(): void};
}

export const EmptyState = ({icon, title, hint, action}: EmptyStateProps) => {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon icon={icon} color="onChip" size={24} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.chip,
  },
  action: {marginTop: space.md, minWidth: 140},
}));
