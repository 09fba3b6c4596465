import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod/v3';
import {
  usePasswordSignIn,
  useSendCode,
  type OnStep,
} from '../../../lib/Services/signInService';
import {emailSchema, newPasswordSchema} from '../../../types/account';
import {Button} from '../../Common/Button';
import {FailureText} from '../../Common/FailureText';
import {FormField} from '../../Common/FormField';
import {Segments} from '../../Common/Segments';
import {LogoHeading} from '../../Common/LogoHeading';

const MODES = {
  code: {method: 'code', password: z.string(), submit: 'sendCode'},
  reset: {method: 'code', password: z.string(), submit: 'sendCode'},
  password: {
    method: 'password',
    password: z.string().min(1, 'account/passwordNeeded'),
    submit: 'common:signIn',
  },
  signUp: {
    method: 'password',
    password: newPasswordSchema,
    submit: 'createAccount',
  },
} as const;

type Mode = keyof typeof MODES;

interface CredentialsStepProps {
  onStep: OnStep;
}

export const CredentialsStep = ({onStep}: CredentialsStepProps) => {
  const {t} = useTranslation(['account', 'common']);
  const [mode, setMode] = useState<Mode>('code');
  const sendCode = useSendCode(onStep);
  const passwordSignIn = usePasswordSignIn(onStep);
  const {control, handleSubmit, clearErrors} = useForm({
    resolver: standardSchemaResolver(
      z.object({email: emailSchema, password: MODES[mode].password}),
    ),
    defaultValues: {email: '', password: ''},
  });
  const isByCode = MODES[mode].method === 'code';
  const isSignUp = mode === 'signUp';
  const attempt = isByCode ? sendCode : passwordSignIn;

  const handleMode = (next: Mode) => {
    clearErrors();
    attempt.reset();
    setMode(next);
  };

  const handleContinue = handleSubmit(({email, password}) =>
    isByCode
      ? sendCode.mutate({email, isReset: mode === 'reset'})
      : passwordSignIn.mutate({email, password, isSignUp}),
  );

  return (
    <>
      <LogoHeading title={t('welcomeTitle')} hint={t('welcomeHint')} />
      <Segments
        options={[
          {value: 'code', label: t('byCode')},
          {value: 'password', label: t('byPassword')},
        ]}
        value={MODES[mode].method}
        onChange={handleMode}
      />
      <FormField
        control={control}
        name="email"
        label={t('email')}
        hint={
          isByCode ? t(mode === 'reset' ? 'resetHint' : 'codeHint') : undefined
        }
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={handleContinue}
      />
      {!isByCode && (
        <FormField
          control={control}
          name="password"
          label={t('password')}
          hint={isSignUp ? t('passwordHint') : undefined}
          secureTextEntry
          autoCapitalize="none"
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          onSubmitEditing={handleContinue}
        />
      )}
      <FailureText error={attempt.error} />
      <Button
        label={t(MODES[mode].submit)}
        isBusy={attempt.isPending}
        onPress={handleContinue}
      />
      {!isByCode && (
        <View>
          <Button
            kind="quiet"
            label={t(isSignUp ? 'offerSignIn' : 'offerSignUp')}
            onPress={() => handleMode(isSignUp ? 'password' : 'signUp')}
          />
          {!isSignUp && (
            <Button
              kind="quiet"
              label={t('forgotPassword')}
              onPress={() => handleMode('reset')}
            />
          )}
        </View>
      )}
    </>
  );
};
