import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../lib/Services/runtimeService';
import {useMember} from '../../../lib/Services/sessionService';
import type {ScreenProps} from '../../../types/navigation';
import {EmptyState} from '../../Common/EmptyState';
import {SignInPrompt} from '../../Common/SignInPrompt';
import {ComposeForm} from './ComposeForm';

export const ComposeModal = ({navigation}: ScreenProps<'Compose'>) => {
  const {t} = useTranslation(['wrist', 'account', 'common']);
  const {media} = useRuntime();
  const member = useMember();

  if (!media || member?.isBanned) {
    return (
      <EmptyState
        icon={faBan}
        title={t('unavailableTitle')}
        hint={t(media ? 'account:errors.banned' : 'unavailableHint')}
        action={{label: t('common:done'), onPress: navigation.goBack}}
      />
    );
  }
  return member ? (
    <ComposeForm onPosted={navigation.goBack} />
  ) : (
    <SignInPrompt />
  );
};
