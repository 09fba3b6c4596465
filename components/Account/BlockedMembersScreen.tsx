import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {useTranslation} from 'react-i18next';
import {useBlockedMembers, useSetBlock} from '../../lib/Services/blocksService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {useMember} from '../../lib/Services/sessionService';
import {Button} from '../Common/Button';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {MemberList} from '../Common/MemberList';
import {SignInPrompt} from '../Common/SignInPrompt';

export const BlockedMembersScreen = () => {
  const {t} = useTranslation('profile');
  const {media} = useRuntime();
  const member = useMember();
  const blocked = useBlockedMembers();
  const setBlock = useSetBlock();

  if (!member) {
    return <SignInPrompt />;
  }
  if (!blocked.data) {
    return <LoadState query={blocked} rows={3} />;
  }
  return (
    <MemberList
      members={blocked.data}
      media={media}
      renderAction={other => (
        <Button
          kind="quiet"
          label={t('unblock')}
          onPress={() => setBlock({other, isBlocked: false})}
        />
      )}
      empty={
        <EmptyState
          icon={faBan}
          title={t('noBlocksTitle')}
          hint={t('noBlocksHint')}
        />
      }
    />
  );
};
