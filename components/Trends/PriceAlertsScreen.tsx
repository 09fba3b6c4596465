import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAlerts, useMarkAlertsSeen} from '../../lib/Services/alertsService';
import {useMember} from '../../lib/Services/sessionService';
import {
  useChangeSettings,
  useMemberSettings,
} from '../../lib/Services/settingsService';
import {RowGroup} from '../Common/Card';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {Page} from '../Common/Page';
import {SignInPrompt} from '../Common/SignInPrompt';
import {ToggleRow} from '../Common/ToggleRow';
import {AlertRow} from './AlertRow';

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
      {alerts.data.map(alert => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
    </RowGroup>
  );
};
