import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import type {User} from 'firebase/auth';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {useSetPassword, type OnStep} from '../../../lib/Services/signInService';
import {newPasswordSchema} from '../../../types/account';
import {Button} from '../../Common/Button';
import {FormField} from '../../Common/FormField';
import {LogoHeading} from '../../Common/LogoHeading';

interface NewPasswordStepProps {
  user: User;
  onStep: OnStep;
}

export const NewPasswordStep = ({user, onStep}: NewPasswordStepProps) => {
  const {t} = useTranslation('account');
  const setPassword = useSetPassword(user, onStep);
  const {control, handleSubmit} = useForm({
    resolver: standardSchemaResolver(z.object({password: newPasswordSchema})),
    defaultValues: {password: ''},
  });

  const handleSave = handleSubmit(({password}) => setPassword.mutate(password));

  return (
    <>
      <LogoHeading title={t('passwordTitle')} />
      <FormField
        control={control}
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint')}
        error={setPassword.error}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        onSubmitEditing={handleSave}
      />
      <Button
        label={t('savePassword')}
        isBusy={setPassword.isPending}
        onPress={handleSave}
      />
      <Button
        kind="quiet"
        label={t('notNow')}
        isDisabled={setPassword.isPending}
        onPress={() => setPassword.mutate(null)}
      />
    </>
  );
};
