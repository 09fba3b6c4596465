import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {spellsHandle} from '../../lib/Helpers/handleHelper';
import {useDeleteAccount} from '../../lib/Services/accountDeletionService';
import {useMember} from '../../lib/Services/sessionService';
import {showToast} from '../../lib/Services/toastService';
import type {ScreenProps} from '../../types/navigation';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {FailureText} from '../Common/FailureText';
import {Page} from '../Common/Page';
import {SignInPrompt} from '../Common/SignInPrompt';
import {TextField} from '../Common/TextField';

export const DeleteAccountScreen = ({
  navigation,
}: ScreenProps<'DeleteAccount'>) => {
  const {t} = useTranslation('profile', {keyPrefix: 'deletion'});
  const member = useMember();
  const [typed, setTyped] = useState('');
  const deletion = useDeleteAccount(() => {
    navigation.popTo('Tabs');
    showToast({text: t('done')});
  });

  if (!member) {
    return <SignInPrompt />;
  }
  return (
    <Page>
      <Card>
        <AppText role="heading" variant="title">
          {t('title')}
        </AppText>
        <AppText color="muted">{t('atOnce')}</AppText>
        <AppText color="muted">{t('afterwards')}</AppText>
      </Card>
      <TextField
        label={t('typeHandle')}
        hint={t('yourHandle', {handle: member.handle})}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FailureText error={deletion.error} />
      <Button
        kind="danger"
        label={t('confirm')}
        isDisabled={!spellsHandle(typed, member.handle)}
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate(typed)}
      />
      <Button
        kind="quiet"
        label={t('readMore')}
        onPress={() => navigation.navigate('Policy', {policy: 'deletion'})}
      />
    </Page>
  );
};
