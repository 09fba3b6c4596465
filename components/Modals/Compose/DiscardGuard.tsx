import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../Common/ConfirmSheet';

interface DiscardGuardProps {
  hasDraft: boolean;
}

export const DiscardGuard = ({hasDraft}: DiscardGuardProps) => {
  const {t} = useTranslation('wrist');
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(hasDraft, ({data}) => setLeaving(data.action));

  // The sheet closes before the screen below it does.
  useEffect(() => {
    if (leaving && isConfirmed) {
      navigation.dispatch(leaving);
    }
  }, [isConfirmed, leaving, navigation]);

  return leaving && !isConfirmed ? (
    <ConfirmSheet
      title={t('compose.discardTitle')}
      message={t('compose.discardHint')}
      confirmLabel={t('compose.discard')}
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setLeaving(undefined)}
    />
  ) : null;
};
