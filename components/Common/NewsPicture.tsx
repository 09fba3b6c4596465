import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import {useState} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import type {NewsItem} from '../../types/news';
import {Icon} from './Icon';
import {NEWS_TYPE_ICONS} from './NewsByline';

interface NewsPictureProps {
  item: NewsItem;
  style: StyleProp<ViewStyle>;
}

/** A picture that fails keeps its room, so that no row moves under the reader. */
export const NewsPicture = ({item, style}: NewsPictureProps) => {
  const styles = useStyles();
  // The address and not a flag, as lists reuse this view for other items.
  const [failedUri, setFailedUri] = useState<string>();
  const uri = item.thumbnailUrl;
  if (!uri) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri === failedUri ? (
        <Icon icon={NEWS_TYPE_ICONS[item.type]} color="outline" size={20} />
      ) : (
        <>
          <Image
            key={uri}
            source={{uri}}
            resizeMethod="resize"
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
          {item.type === 'video' && (
            <View style={styles.play}>
              <Icon icon={faPlay} color="text" size={12} />
            </View>
          )}
        </>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  play: {padding: 9, borderRadius: radius.round, backgroundColor: colors.card},
}));
