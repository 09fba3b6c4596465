import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useTranslation} from 'react-i18next';
import {
  useBannedMembers,
  useSetBan,
} from '../../lib/Services/moderationService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {showFailure} from '../../lib/Services/toastService';
import {Button} from '../Common/Button';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {MemberList} from '../Common/MemberList';

export const BannedList = () => {
  const {t} = useTranslation('moderation');
  const {media} = useRuntime();
  const banned = useBannedMembers();
  const ban = useSetBan();

  if (!banned.data) {
    return <LoadState query={banned} rows={3} />;
  }
  return (
    <MemberList
      members={banned.data}
      media={media}
      renderAction={({uid}) => (
        <Button
          kind="quiet"
          label={t('unban')}
          isBusy={ban.isPending && ban.variables.userId === uid}
          onPress={() =>
            ban.mutateAsync({userId: uid, isBanned: false}).catch(showFailure)
          }
        />
      )}
      empty={
        <EmptyState
          icon={faCheck}
          title={t('banned.emptyTitle')}
          hint={t('banned.emptyHint')}
        />
      }
    />
  );
};
