import {useTranslation} from 'react-i18next';
import {useDeletePost} from '../../lib/Services/ownPostsService';
import {showToast} from '../../lib/Services/toastService';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {FailureText} from '../Common/FailureText';

interface DeletePostStepProps {
  postId: string;
  onDeleted(): void;
  onCancel(): void;
}

export const DeletePostStep = ({
  postId,
  onDeleted,
  onCancel,
}: DeletePostStepProps) => {
  const {t} = useTranslation(['wrist', 'common']);
  const deletion = useDeletePost(postId, () => {
    onDeleted();
    showToast({text: t('menu.deleted')});
  });
  return (
    <>
      <AppText color="muted">{t('menu.deleteHint')}</AppText>
      <FailureText error={deletion.error} />
      <Button
        kind="danger"
        label={t('menu.deleteConfirm')}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
      <Button
        kind="quiet"
        label={t('common:cancel')}
        isDisabled={deletion.isPending}
        onPress={onCancel}
      />
    </>
  );
};
