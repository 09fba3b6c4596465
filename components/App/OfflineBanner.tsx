import {faTowerBroadcast} from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOffline} from '../../lib/Services/connectionService';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';

export const OfflineBanner = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  return useIsOffline() ? (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={faTowerBroadcast} color="onNotice" size={12} />
      <AppText variant="caption" color="onNotice" style={styles.words}>
        {t('offlineBanner')}
      </AppText>
    </View>
  ) : null;
};

const useStyles = makeStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.notice,
  },
  words: {flexShrink: 1},
}));
