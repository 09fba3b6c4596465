import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import {useNavigation} from '@react-navigation/native';
import type {User} from 'firebase/auth';
import {useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useRuntime} from '../../../lib/Services/runtimeService';
import {useCurrency} from '../../../lib/Services/settingsService';
import {
  useCreateProfile,
  type OnStep,
} from '../../../lib/Services/signInService';
import {space} from '../../../styles/tokens';
import {createProfileCall} from '../../../types/account';
import type {LocalFile} from '../../../types/media';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {CheckRow} from '../../Common/CheckRow';
import {FailureText} from '../../Common/FailureText';
import {FormField} from '../../Common/FormField';
import {AvatarPicker} from '../Photo/AvatarPicker';
import {LogoHeading} from '../../Common/LogoHeading';

interface ProfileStepProps {
  user: User;
  onStep: OnStep;
}

export const ProfileStep = ({user, onStep}: ProfileStepProps) => {
  const {t} = useTranslation(['account', 'profile']);
  const navigation = useNavigation();
  const {media} = useRuntime();
  const [avatar, setAvatar] = useState<LocalFile | null>(null);
  const createProfile = useCreateProfile(user, avatar, onStep);
  const {control, handleSubmit, watch} = useForm({
    resolver: standardSchemaResolver(createProfileCall.input),
    defaultValues: {handle: '', acceptsTerms: false, currency: useCurrency()},
  });

  return (
    <>
      <LogoHeading title={t('setupTitle')} hint={t('setupHint')} />
      {media && (
        <View style={styles.avatar}>
          <AvatarPicker
            handle={watch('handle')}
            url={avatar?.uri}
            onChange={setAvatar}
          />
          <AppText variant="caption" color="muted">
            {t('profile:optionalAvatar')}
          </AppText>
        </View>
      )}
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

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', gap: space.sm},
});
