import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useMember} from '../../lib/Services/sessionService';
import type {ScreenProps} from '../../types/navigation';
import {IconButton} from '../Common/IconButton';
import {SignInPrompt} from '../Common/SignInPrompt';
import {FinderForm} from './FinderForm';

export const FinderScreen = ({navigation}: ScreenProps<'Finder'>) => {
  const {t} = useTranslation();
  const member = useMember();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon={faClockRotateLeft}
          label={t('screens.FinderHistory')}
          onPress={() => navigation.navigate('FinderHistory')}
        />
      ),
    });
  }, [navigation, t]);

  return member ? (
    <FinderForm
      uid={member.uid}
      onAnswered={queryId => navigation.navigate('FinderResult', {queryId})}
    />
  ) : (
    <SignInPrompt />
  );
};
