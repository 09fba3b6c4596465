import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faFlag} from '@fortawesome/free-solid-svg-icons/faFlag';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useTranslation} from 'react-i18next';
import {useSetBlock} from '../../lib/Services/blocksService';
import {useReviewPost} from '../../lib/Services/moderationService';
import {useMember} from '../../lib/Services/sessionService';
import {showFailure, showToast} from '../../lib/Services/toastService';
import type {Post} from '../../types/post';
import {RowGroup} from '../Common/Card';
import {ListRow} from '../Common/ListRow';

interface PostChoicesProps {
  post: Post;
  onReport(): void;
  onDelete(): void;
  onDone(): void;
}

export const PostChoices = ({
  post,
  onReport,
  onDelete,
  onDone,
}: PostChoicesProps) => {
  const {t} = useTranslation(['wrist', 'moderation', 'common']);
  const member = useMember();
  const setBlock = useSetBlock();
  const review = useReviewPost();
  const isOwn = member?.uid === post.userId;
  const verdict = post.status === 'hidden' ? 'restore' : 'hide';
  const {handle} = post.author;

  const handleBlock = () => {
    const other = {uid: post.userId, ...post.author};
    onDone();
    setBlock({other, isBlocked: true}, () =>
      showToast({
        text: t('menu.blocked', {handle}),
        action: {
          label: t('common:undo'),
          onPress: () => setBlock({other, isBlocked: false}),
        },
      }),
    );
  };

  const handleVerdict = () => {
    onDone();
    review
      .mutateAsync({postId: post.id, verdict})
      .then(
        () => showToast({text: t(`moderation:done.${verdict}`)}),
        showFailure,
      );
  };

  return (
    <RowGroup>
      {isOwn && (
        <ListRow
          icon={faTrash}
          isDanger
          title={t('menu.delete')}
          onPress={onDelete}
        />
      )}
      {!isOwn && (
        <ListRow icon={faFlag} title={t('menu.report')} onPress={onReport} />
      )}
      {!isOwn && (
        <ListRow
          icon={faBan}
          title={t('menu.block', {handle})}
          hint={t('menu.blockHint')}
          onPress={handleBlock}
        />
      )}
      {member?.isModerator && (
        <ListRow
          icon={verdict === 'hide' ? faEyeSlash : faEye}
          title={t(`moderation:${verdict}`)}
          hint={t('moderation:forEveryone')}
          onPress={handleVerdict}
        />
      )}
    </RowGroup>
  );
};
