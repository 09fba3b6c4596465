import {faArrowTrendDown} from '@fortawesome/free-solid-svg-icons/faArrowTrendDown';
import {faArrowTrendUp} from '@fortawesome/free-solid-svg-icons/faArrowTrendUp';
import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {formatMoney} from '../../lib/Helpers/moneyHelper';
import {useAlerts, useMarkAlertsSeen} from '../../lib/Services/alertsService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {useMember} from '../../lib/Services/sessionService';
import {
  useChangeSettings,
  useMemberSettings,
} from '../../lib/Services/settingsService';
import {describeDay, describeTarget} from '../../locales/pricePhrases';
import {Badge} from '../Common/Badge';
import {RowGroup} from '../Common/Card';
import {EmptyState} from '../Common/EmptyState';
import {ListRow} from '../Common/ListRow';
import {LoadState} from '../Common/LoadState';
import {Page} from '../Common/Page';
import {SignInPrompt} from '../Common/SignInPrompt';
import {ToggleRow} from '../Common/ToggleRow';

const ICONS = {below: faArrowTrendDown, above: faArrowTrendUp};

export const PriceAlertsScreen = () => {
  const {t} = useTranslation('account');
  const member = useMember();
  const settings = useMemberSettings().data;
  const changeSettings = useChangeSettings();
  if (!member) {
    return <SignInPrompt />;
  }
  return (
    <Page>
      {settings && (
        <RowGroup>
          <ToggleRow
            title={t('settings.emailAlerts')}
            hint={t('settings.emailAlertsHint')}
            isOn={settings.emailAlerts}
            onChange={emailAlerts => changeSettings({emailAlerts})}
          />
        </RowGroup>
      )}
      <AlertList uid={member.uid} />
    </Page>
  );
};

const AlertList = ({uid}: {uid: string}) => {
  const {t} = useTranslation('trends');
  const navigation = useNavigation();
  const {locale} = useRuntime().region;
  const alerts = useAlerts(uid);
  const markSeen = useMarkAlertsSeen(uid);
  // An old offline copy must not move the mark back.
  const newestUnseenAt =
    alerts.isSuccess && !alerts.isFetching
      ? alerts.data.find(alert => alert.isNew)?.createdAt
      : undefined;

  useEffect(() => {
    if (newestUnseenAt) {
      markSeen(newestUnseenAt);
    }
  }, [markSeen, newestUnseenAt]);

  if (!alerts.data) {
    return <LoadState query={alerts} rows={4} />;
  }
  if (alerts.data.length === 0) {
    return (
      <EmptyState
        icon={faBell}
        title={t('alerts.emptyTitle')}
        hint={t('alerts.emptyHint')}
      />
    );
  }
  return (
    <RowGroup>
      {alerts.data.map(
        ({id, referenceId, watchName, median, target, day, isNew}) => (
          <ListRow
            key={id}
            icon={ICONS[target.direction]}
            title={t('alerts.median', {
              median: formatMoney(median, locale),
              day: describeDay(day),
            })}
            hint={t('alerts.target', {
              watchName,
              target: describeTarget(target, locale),
            })}
            trailing={isNew ? <Badge label={t('alerts.new')} /> : undefined}
            onPress={() =>
              navigation.navigate('ReferenceDetail', {referenceId})
            }
          />
        ),
      )}
    </RowGroup>
  );
};
