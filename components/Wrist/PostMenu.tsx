import {useTranslation} from 'react-i18next';
import {useMemberGate} from '../../lib/Services/gateService';
import type {Post} from '../../types/post';
import {Sheet} from '../Common/Sheet';
import {DeletePostStep} from './DeletePostStep';
import {PostChoices} from './PostChoices';
import {ReportStep} from './ReportStep';

const TITLES = {
  choose: 'menu.open',
  report: 'menu.reportTitle',
  delete: 'menu.deleteTitle',
} as const;

export interface PostTask {
  post: Post;
  step: keyof typeof TITLES;
}

interface PostMenuProps extends PostTask {
  onTask(task: PostTask | null): void;
  onDeleted?(): void;
}

export const PostMenu = ({post, step, onTask, onDeleted}: PostMenuProps) => {
  const {t} = useTranslation('wrist');
  const withMember = useMemberGate();
  const close = () => onTask(null);

  const handleReport = () => {
    // For a guest, the sheet makes way for Sign-in and then comes back.
    close();
    withMember(({uid}) =>
      onTask({post, step: uid === post.userId ? 'choose' : 'report'}),
    );
  };

  const handleDeleted = () => {
    close();
    onDeleted?.();
  };

  return (
    <Sheet title={t(TITLES[step])} onClose={close}>
      {step === 'choose' && (
        <PostChoices
          post={post}
          onReport={handleReport}
          onDelete={() => onTask({post, step: 'delete'})}
          onDone={close}
        />
      )}
      {step === 'report' && <ReportStep postId={post.id} onDone={close} />}
      {step === 'delete' && (
        <DeletePostStep
          postId={post.id}
          onDeleted={handleDeleted}
          onCancel={close}
        />
      )}
    </Sheet>
  );
};
