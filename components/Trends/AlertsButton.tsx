import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUnseenAlertCount} from '../../lib/Services/alertsService';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {IconButton} from '../Common/IconButton';

export const AlertsButton = () => {
  const {t} = useTranslation(['trends', 'common']);
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useUnseenAlertCount();
  return (
    <View>
      <IconButton
        icon={faBell}
        label={
          count ? t('alerts.unseen', {count}) : t('common:screens.PriceAlerts')
        }
        onPress={() => navigation.navigate('PriceAlerts')}
      />
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  dot: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: space.md,
    height: space.md,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
