import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../../styles/theme';
import {radius, space} from '../../../styles/tokens';
import type {LocalFile} from '../../../types/media';
import type {PickedPhoto} from '../../../types/photos';
import {AppText} from '../../Common/AppText';
import {Card} from '../../Common/Card';
import {FailureText} from '../../Common/FailureText';
import {IconButton} from '../../Common/IconButton';
import {SquarePhoto} from '../../Common/SquarePhoto';
import {PhotoSources} from '../Photo/PhotoSources';

interface PhotoFieldProps {
  photo: LocalFile | null;
  error?: string;
  onPicked(photo: PickedPhoto): void;
  onRemove(): void;
}

export const PhotoField = ({
  photo,
  error,
  onPicked,
  onRemove,
}: PhotoFieldProps) => {
  const {t} = useTranslation('wrist');
  const styles = useStyles();
  return photo ? (
    <View style={styles.preview}>
      <SquarePhoto
        url={photo.uri}
        label={t('compose.yourPhoto')}
        style={styles.photo}
      />
      <View style={styles.remove}>
        <IconButton
          icon={faXmark}
          color="text"
          label={t('compose.removePhoto')}
          onPress={onRemove}
        />
      </View>
    </View>
  ) : (
    <Card style={styles.invitation}>
      <AppText variant="title" isCentered>
        {t('compose.photoHint')}
      </AppText>
      <PhotoSources onPicked={onPicked} />
      <FailureText error={error} />
    </Card>
  );
};

const useStyles = makeStyles(colors => ({
  invitation: {gap: space.md},
  preview: {alignSelf: 'center', width: 200},
  photo: {borderRadius: radius.lg},
  remove: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
