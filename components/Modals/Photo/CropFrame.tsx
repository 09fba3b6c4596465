import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import type {CropChange} from '../../../lib/Helpers/cropHelper';
import {makeStyles} from '../../../styles/theme';
import {radius} from '../../../styles/tokens';
import type {PickedPhoto, Square} from '../../../types/photos';

const GUIDE_COLOR = 'rgba(255, 255, 255, 0.55)';

interface CropFrameProps {
  photo: PickedPhoto;
  square: Square;
  onChange(change: CropChange): void;
}

/** The largest square window that fits, with the photo moving behind it. */
export const CropFrame = ({photo, square, onChange}: CropFrameProps) => {
  const {t} = useTranslation('wrist');
  const styles = useStyles();
  const [frameSide, setFrameSide] = useState(0);
  const scale = frameSide / square.side;

  const gesture = useSimultaneousGestures(
    usePanGesture({
      minDistance: 0,
      averageTouches: true,
      onUpdate: ({changeX, changeY}) =>
        onChange({dx: -changeX / scale, dy: -changeY / scale}),
    }),
    usePinchGesture({
      onUpdate: ({scaleChange}) => onChange({zoom: scaleChange}),
    }),
  );

  // The picture keeps its size and is transformed, since a phone decodes it anew at each new size.
  const fit = frameSide / Math.min(photo.width, photo.height);
  const placement = {
    width: photo.width * fit,
    height: photo.height * fit,
    transform: [
      {translateX: -square.x * scale},
      {translateY: -square.y * scale},
      {scale: scale / fit},
    ],
  };

  return (
    // Android's sheets are windows of their own, outside the app's gesture root.
    <GestureHandlerRootView
      style={styles.stage}
      onLayout={({nativeEvent: {layout}}) =>
        setFrameSide(Math.min(layout.width, layout.height))
      }>
      {frameSide > 0 && (
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('photo.cropArea')}
            style={[styles.frame, {width: frameSide, height: frameSide}]}>
            <View style={[styles.photo, placement]}>
              <Image source={{uri: photo.uri}} style={styles.fill} />
            </View>
            <View style={[styles.guide, styles.columns]} />
            <View style={[styles.guide, styles.rows]} />
          </View>
        </GestureDetector>
      )}
    </GestureHandlerRootView>
  );
};

const useStyles = makeStyles(colors => ({
  stage: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
  photo: {transformOrigin: 'top left', pointerEvents: 'none'},
  fill: {flex: 1},
  guide: {position: 'absolute', borderColor: GUIDE_COLOR},
  columns: {
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rows: {
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
}));
