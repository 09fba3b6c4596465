import {faArrowRightFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../lib/Services/runtimeService';
import {useMember} from '../../lib/Services/sessionService';
import {
  useChangeSettings,
  useChooseCurrency,
  useCurrency,
  useMemberSettings,
} from '../../lib/Services/settingsService';
import {useSignOut} from '../../lib/Services/signOutService';
import {currencyName} from '../../locales/phrases';
import {CURRENCIES} from '../../types/money';
import type {ScreenProps} from '../../types/navigation';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Card, RowGroup} from '../Common/Card';
import {ChoiceField} from '../Common/ChoiceField';
import {ListRow} from '../Common/ListRow';
import {LoadState} from '../Common/LoadState';
import {Page} from '../Common/Page';
import {Section} from '../Common/Section';
import {ToggleRow} from '../Common/ToggleRow';

export const SettingsScreen = ({navigation}: ScreenProps<'Settings'>) => {
  const {t} = useTranslation(['account', 'common']);
  const {push} = useRuntime();
  const member = useMember();
  const currency = useCurrency();
  const chooseCurrency = useChooseCurrency();
  const settings = useMemberSettings();
  const changeSettings = useChangeSettings();
  const signOut = useSignOut();

  return (
    <Page>
      <Card>
        <ChoiceField
          label={t('settings.currency')}
          options={CURRENCIES.map(code => ({
            value: code,
            label: `${code} · ${currencyName(code)}`,
          }))}
          value={currency}
          onChange={chooseCurrency}
        />
        <AppText variant="caption" color="muted">
          {t('settings.currencyHint')}
        </AppText>
      </Card>
      {member ? (
        <>
          <Section title={t('settings.notifications')}>
            {settings.data ? (
              <RowGroup>
                {push && (
                  <ToggleRow
                    title={t('settings.pushLikes')}
                    hint={t('settings.pushLikesHint')}
                    isOn={settings.data.pushLikes}
                    onChange={pushLikes => changeSettings({pushLikes})}
                  />
                )}
                <ToggleRow
                  title={t('settings.emailAlerts')}
                  hint={t('settings.emailAlertsHint')}
                  isOn={settings.data.emailAlerts}
                  onChange={emailAlerts => changeSettings({emailAlerts})}
                />
              </RowGroup>
            ) : (
              <LoadState query={settings} rows={1} />
            )}
          </Section>
          <Section title={t('settings.account')}>
            <RowGroup>
              <ListRow
                icon={faBan}
                title={t('common:screens.BlockedMembers')}
                onPress={() => navigation.navigate('BlockedMembers')}
              />
              <ListRow
                icon={faArrowRightFromBracket}
                title={t('settings.signOut')}
                onPress={() =>
                  signOut.mutate(undefined, {
                    onSuccess: () => navigation.popToTop(),
                  })
                }
              />
              <ListRow
                icon={faTrash}
                isDanger
                title={t('common:screens.DeleteAccount')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </RowGroup>
          </Section>
        </>
      ) : (
        <Button
          label={t('common:signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </Page>
  );
};
