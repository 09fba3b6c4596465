import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import {useTranslation} from 'react-i18next';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {Badge} from './Badge';
import {Icon} from './Icon';

export interface SquarePhotoProps {
  url?: string;
  label: string;
  isHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The icon shows through until the photo has loaded, and stays when it cannot. */
export const SquarePhoto = ({
  url,
  label,
  isHidden,
  style,
}: SquarePhotoProps) => {
  const {t} = useTranslation('wrist');
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={isHidden ? t('hiddenPhoto', {label}) : label}
      style={[styles.frame, style]}>
      <Icon icon={faImage} color="outline" size={24} />
      {url ? (
        // The key keeps a reused list row from showing the last post's photo.
        <Image key={url} source={{uri: url}} style={StyleSheet.absoluteFill} />
      ) : null}
      {isHidden && (
        <View style={styles.corner}>
          <Badge tone="notice" label={t('hidden')} />
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.sunken,
  },
  corner: {position: 'absolute', top: space.sm, left: space.sm},
}));
