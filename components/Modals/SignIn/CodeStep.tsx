import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod/v3';
import {
  useRedeemCode,
  useSendCode,
  type CodeRequest,
  type OnStep,
} from '../../../lib/Services/signInService';
import {showToast} from '../../../lib/Services/toastService';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeSchema,
} from '../../../types/account';
import {Button} from '../../Common/Button';
import {FailureText} from '../../Common/FailureText';
import {FormField} from '../../Common/FormField';
import {LogoHeading} from '../../Common/LogoHeading';

interface CodeStepProps {
  request: CodeRequest;
  onStep: OnStep;
}

export const CodeStep = ({request, onStep}: CodeStepProps) => {
  const {t} = useTranslation('account');
  const redeem = useRedeemCode(request, onStep);
  const resend = useSendCode();
  const {control, handleSubmit, reset} = useForm({
    resolver: standardSchemaResolver(z.object({code: codeSchema})),
    defaultValues: {code: ''},
  });

  const handleContinue = handleSubmit(({code}) => redeem.mutate(code));

  const handleResent = () => {
    reset();
    redeem.reset();
    showToast({text: t('resent')});
  };

  return (
    <>
      <LogoHeading
        title={t('codeTitle')}
        hint={t('codeSent', {
          email: request.email,
          length: CODE_LENGTH,
          minutes: CODE_LIFETIME_MINUTES,
        })}
      />
      <FormField
        control={control}
        name="code"
        label={t('code')}
        error={redeem.error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={handleContinue}
      />
      <Button
        label={t('continue')}
        isBusy={redeem.isPending}
        onPress={handleContinue}
      />
      <FailureText error={resend.error} />
      <View>
        <Button
          kind="quiet"
          label={t('resend')}
          isBusy={resend.isPending}
          onPress={() => resend.mutate(request, {onSuccess: handleResent})}
        />
        <Button
          kind="quiet"
          label={t('otherAddress')}
          onPress={() => onStep({name: 'credentials'})}
        />
      </View>
    </>
  );
};
