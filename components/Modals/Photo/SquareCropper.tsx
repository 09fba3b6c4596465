import {faMagnifyingGlassMinus} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassMinus';
import {faMagnifyingGlassPlus} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  adjustSquare,
  centredSquare,
  sideLimits,
  type CropChange,
} from '../../../lib/Helpers/cropHelper';
import {useCropPhoto} from '../../../lib/Services/photosService';
import {space} from '../../../styles/tokens';
import type {LocalFile} from '../../../types/media';
import type {PickedPhoto} from '../../../types/photos';
import {AppText} from '../../Common/AppText';
import {Button} from '../../Common/Button';
import {FailureText} from '../../Common/FailureText';
import {IconButton} from '../../Common/IconButton';
import {CropFrame} from './CropFrame';

const ZOOM_STEP = 1.25;

interface SquareCropperProps {
  photo: PickedPhoto;
  onCropped(file: LocalFile): void;
  onCancel(): void;
}

export const SquareCropper = ({
  photo,
  onCropped,
  onCancel,
}: SquareCropperProps) => {
  const {t} = useTranslation(['wrist', 'common']);
  const crop = useCropPhoto(photo);
  const [square, setSquare] = useState(() => centredSquare(photo));
  const {least, most} = sideLimits(photo);

  const handleChange = (change: CropChange) =>
    setSquare(current => adjustSquare(photo, current, change));

  return (
    <View style={styles.cropper}>
      <CropFrame photo={photo} square={square} onChange={handleChange} />
      <View style={styles.row}>
        <IconButton
          icon={faMagnifyingGlassMinus}
          label={t('photo.zoomOut')}
          isDisabled={square.side >= most}
          onPress={() => handleChange({zoom: 1 / ZOOM_STEP})}
        />
        <AppText variant="detail" color="muted" isCentered style={styles.fill}>
          {t('photo.cropHint')}
        </AppText>
        <IconButton
          icon={faMagnifyingGlassPlus}
          label={t('photo.zoomIn')}
          isDisabled={square.side <= least}
          onPress={() => handleChange({zoom: ZOOM_STEP})}
        />
      </View>
      <FailureText error={crop.error} />
      <View style={styles.row}>
        <Button
          kind="secondary"
          label={t('common:cancel')}
          onPress={onCancel}
          style={styles.fill}
        />
        <Button
          label={t('photo.use')}
          isBusy={crop.isPending}
          onPress={() =>
            crop.mutate(square, {onSuccess: file => onCropped(file)})
          }
          style={styles.fill}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cropper: {flex: 1, gap: space.sm, padding: space.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  fill: {flex: 1},
});
