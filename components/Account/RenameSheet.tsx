import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRename} from '../../lib/Services/ownProfileService';
import {renameProfileCall, type Member} from '../../types/account';
import {Button} from '../Common/Button';
import {FormField} from '../Common/FormField';
import {Sheet} from '../Common/Sheet';

interface RenameSheetProps {
  member: Member;
  onClose(): void;
}

export const RenameSheet = ({member, onClose}: RenameSheetProps) => {
  const {t} = useTranslation(['profile', 'account', 'common']);
  const rename = useRename(member);
  const {control, handleSubmit} = useForm({
    resolver: standardSchemaResolver(renameProfileCall.input),
    defaultValues: {handle: member.handle},
  });
  const save = handleSubmit(change =>
    rename.mutate(change, {onSuccess: onClose}),
  );

  return (
    <Sheet title={t('rename')} onClose={onClose}>
      <FormField
        control={control}
        name="handle"
        label={t('account:handle')}
        hint={t('account:handleHint')}
        error={rename.error}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => save()}
      />
      <Button
        label={t('common:save')}
        isBusy={rename.isPending}
        onPress={save}
      />
    </Sheet>
  );
};
