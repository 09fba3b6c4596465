import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import {useNavigation} from '@react-navigation/native';
import type {User} from 'firebase/auth';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCurrency} from '../../../lib/Services/settingsService';
import {
  useCreateProfile,
  type OnStep,
} from '../../../lib/Services/signInService';
import {createProfileCall} from '../../../types/account';
import {Button} from '../../Common/Button';
import {CheckRow} from '../../Common/CheckRow';
import {FailureText} from '../../Common/FailureText';
import {FormField} from '../../Common/FormField';
import {StepHeading} from './StepHeading';

interface ProfileStepProps {
  user: User;
  onStep: OnStep;
}

export const ProfileStep = ({user, onStep}: ProfileStepProps) => {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const createProfile = useCreateProfile(user, onStep);
  const {control, handleSubmit} = useForm({
    resolver: standardSchemaResolver(createProfileCall.input),
    defaultValues: {handle: '', acceptsTerms: false, currency: useCurrency()},
  });

  return (
    <>
      <StepHeading title={t('setupTitle')} hint={t('setupHint')} />
      <FormField
        control={control}
        name="handle"
        label={t('handle')}
        hint={t('handleHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="acceptsTerms"
        render={({field, fieldState}) => (
          <View>
            <CheckRow
              label={t('acceptTerms')}
              isChecked={field.value}
              onChange={field.onChange}
            />
            <FailureText error={fieldState.error?.message} />
          </View>
        )}
      />
      <FailureText error={createProfile.error} />
      <Button
        label={t('finish')}
        isBusy={createProfile.isPending}
        onPress={handleSubmit(profile => createProfile.mutate(profile))}
      />
      <Button
        kind="quiet"
        label={t('readTerms')}
        onPress={() => navigation.navigate('Policy', {policy: 'terms'})}
      />
    </>
  );
};
