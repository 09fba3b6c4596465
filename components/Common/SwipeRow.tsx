import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {InsideGestureContext} from './Tappable';

const REMOVE_DISTANCE = 110;

interface SwipeRowProps {
  onRemove(): void;
  children: ReactNode;
}

/** Swipe left to remove. A swipe is a shortcut: the row must also offer a button for it. */
export const SwipeRow = ({onRemove, children}: SwipeRowProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isDragged, setIsDragged] = useState(false);

  const pan = usePanGesture({
    activeOffsetX: -16,
    failOffsetY: [-12, 12],
    onActivate: () => setIsDragged(true),
    onUpdate: event => offset.setValue(Math.min(0, event.translationX)),
    onDeactivate: event => {
      if (!event.canceled && event.translationX < -REMOVE_DISTANCE) {
        // The list reuses this row for the next item, which must start in place.
        offset.setValue(0);
        setIsDragged(false);
        onRemove();
      } else {
        Animated.timing(offset, {
          toValue: 0,
          duration: 150,
          useNativeDriver: false,
        }).start(() => setIsDragged(false));
      }
    },
  });

  return (
    <View style={styles.track}>
      {isDragged && (
        <View style={[StyleSheet.absoluteFill, styles.behind]}>
          <Icon icon={faTrash} color="card" />
          <AppText variant="label" color="card">
            {t('remove')}
          </AppText>
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View
          style={[styles.front, {transform: [{translateX: offset}]}]}>
          <InsideGestureContext value>{children}</InsideGestureContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  track: {overflow: 'hidden'},
  behind: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.lg,
    backgroundColor: colors.danger,
  },
  front: {backgroundColor: colors.card},
}));
