import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

/** What a guest sees on a member's screen, which a link can open. */
export const SignInPrompt = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={faUser}
      title={t('more.guestTitle')}
      hint={t('more.guestHint')}
      action={{
        label: t('signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
};
