import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePickPhoto} from '../../../lib/Services/photosService';
import {space} from '../../../styles/tokens';
import type {PickedPhoto} from '../../../types/photos';
import {Button} from '../../Common/Button';
import {FailureText} from '../../Common/FailureText';

const SOURCES = [
  ['camera', faCamera],
  ['gallery', faImage],
] as const;

interface PhotoSourcesProps {
  onPicked(photo: PickedPhoto): void;
}

export const PhotoSources = ({onPicked}: PhotoSourcesProps) => {
  const {t} = useTranslation('wrist');
  const pick = usePickPhoto(onPicked);
  return (
    <View style={styles.sources}>
      {SOURCES.map(([source, icon]) => (
        <Button
          key={source}
          kind="secondary"
          icon={icon}
          label={t(`photo.${source}`)}
          isBusy={pick.isPending && pick.variables === source}
          onPress={() => pick.mutate(source)}
        />
      ))}
      <FailureText error={pick.error} />
    </View>
  );
};

const styles = StyleSheet.create({
  sources: {alignSelf: 'stretch', gap: space.sm},
});
