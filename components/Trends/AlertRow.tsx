import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatMoney} from '../../lib/Helpers/moneyHelper';
import {useRuntime} from '../../lib/Services/runtimeService';
import {describeDay, describeTarget} from '../../locales/pricePhrases';
import {space} from '../../styles/tokens';
import type {PriceAlert} from '../../types/watchlist';
import {AppText} from '../Common/AppText';
import {Badge} from '../Common/Badge';
import {Tappable} from '../Common/Tappable';

interface AlertRowProps {
  alert: PriceAlert & {isNew: boolean};
}

export const AlertRow = ({alert}: AlertRowProps) => {
  const {t} = useTranslation('trends');
  const navigation = useNavigation();
  const {locale} = useRuntime().region;
  const {referenceId, target} = alert;
  return (
    <Tappable
      style={styles.row}
      onPress={() => navigation.navigate('ReferenceDetail', {referenceId})}>
      <AppText variant="label">{alert.watchName}</AppText>
      <AppText isFigure>
        {t(`alerts.${target.direction}`, {
          median: formatMoney(alert.median, locale),
          day: describeDay(alert.day),
        })}
      </AppText>
      <View style={styles.lastLine}>
        <AppText variant="detail" color="muted" style={styles.target}>
          {t('alerts.target', {target: describeTarget(target, locale)})}
        </AppText>
        {alert.isNew && <Badge label={t('alerts.new')} />}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md},
  lastLine: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  target: {flex: 1},
});
