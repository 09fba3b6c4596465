import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import {useEffect, useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOffline} from '../../../lib/Services/connectionService';
import {usePublishPost} from '../../../lib/Services/ownPostsService';
import {makeStyles} from '../../../styles/theme';
import {space} from '../../../styles/tokens';
import type {PickedPhoto} from '../../../types/photos';
import {CAPTION_LENGTH, draftSchema, MODEL_LENGTH} from '../../../types/post';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {FailureText} from '../../Common/FailureText';
import {FormField} from '../../Common/FormField';
import {Page} from '../../Common/Page';
import {SquareCropper} from '../Photo/SquareCropper';
import {BrandField} from './BrandField';
import {DiscardGuard} from './DiscardGuard';
import {PhotoField} from './PhotoField';
import {PlaceField} from './PlaceField';

interface ComposeFormProps {
  onPosted(): void;
}

export const ComposeForm = ({onPosted}: ComposeFormProps) => {
  const {t} = useTranslation(['wrist', 'common']);
  const styles = useStyles();
  const isOffline = useIsOffline();
  const publish = usePublishPost();
  const [picked, setPicked] = useState<PickedPhoto>();
  const {control, formState, handleSubmit, setValue, watch} = useForm({
    resolver: standardSchemaResolver(draftSchema),
    defaultValues: {
      photo: null,
      brandId: '',
      model: '',
      caption: '',
      place: null,
    },
  });
  // On a small phone the field at fault may be scrolled out of view.
  const isIncomplete = Object.keys(formState.errors).length > 0;

  // An effect, so that the guard has let go before the screen closes.
  useEffect(() => {
    if (publish.isSuccess) {
      onPosted();
    }
  }, [onPosted, publish.isSuccess]);

  return (
    <>
      <DiscardGuard
        hasDraft={(formState.isDirty || Boolean(picked)) && !publish.isSuccess}
      />
      {picked && (
        <SquareCropper
          photo={picked}
          onCancel={() => setPicked(undefined)}
          onCropped={file => {
            setValue('photo', file, {shouldDirty: true, shouldValidate: true});
            setPicked(undefined);
          }}
        />
      )}
      <View style={picked ? styles.setAside : styles.form}>
        <Page>
          <Controller
            control={control}
            name="photo"
            render={({field, fieldState}) => (
              <PhotoField
                photo={field.value}
                error={fieldState.error?.message}
                onPicked={setPicked}
                onRemove={() => field.onChange(null)}
              />
            )}
          />
          <Controller
            control={control}
            name="brandId"
            render={({field, fieldState}) => (
              <BrandField
                brandId={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <FormField
            control={control}
            name="model"
            label={t('compose.model')}
            placeholder={t('compose.modelPlaceholder')}
            maxLength={MODEL_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <Controller
            control={control}
            name="place"
            render={({field}) => (
              <PlaceField place={field.value} onChange={field.onChange} />
            )}
          />
          <FormField
            control={control}
            name="caption"
            label={t('compose.caption')}
            hint={t('compose.used', {
              used: watch('caption').length,
              most: CAPTION_LENGTH,
            })}
            maxLength={CAPTION_LENGTH}
            multiline
          />
        </Page>
        <View style={styles.footer}>
          {isOffline ? (
            <AppText variant="detail" color="muted">
              {t('compose.offline')}
            </AppText>
          ) : (
            <FailureText
              error={isIncomplete ? 'wrist/incomplete' : publish.error}
            />
          )}
          <Button
            label={t(publish.isError ? 'common:retry' : 'compose.post')}
            isBusy={publish.isPending}
            isDisabled={isOffline || publish.isSuccess}
            onPress={handleSubmit(draft => publish.mutate(draft))}
          />
        </View>
      </View>
    </>
  );
};

const useStyles = makeStyles(colors => ({
  form: {flex: 1},
  setAside: {display: 'none'},
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
