import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type GestureResponderEvent} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius, space, TOUCH_TARGET, typeScale} from '../../styles/tokens';
import {AppText} from '../Common/AppText';

const MOST_LETTER_HEIGHT = 22;
const BUBBLE_SIZE = 56;

interface LetterIndexProps {
  letters: string[];
  onPick(letter: string): void;
}

/** One thumb-wide slider, as 26 buttons would each be too small to tap. */
export const LetterIndex = ({letters, onPick}: LetterIndexProps) => {
  const {t} = useTranslation('brands');
  const styles = useStyles();
  const [room, setRoom] = useState(Infinity);
  const [picked, setPicked] = useState('');
  const [isHeld, setIsHeld] = useState(false);
  const letterHeight = Math.min(MOST_LETTER_HEIGHT, room / letters.length);
  const shownEvery = Math.ceil(typeScale.caption.fontSize / letterHeight);
  const position = Math.max(0, letters.indexOf(picked));

  const pick = (wanted: number) => {
    const letter = letters[Math.max(0, Math.min(letters.length - 1, wanted))];
    if (letter && !(isHeld && letter === picked)) {
      setPicked(letter);
      onPick(letter);
    }
  };
  const handleTouch = ({nativeEvent}: GestureResponderEvent) => {
    pick(Math.floor(nativeEvent.locationY / letterHeight));
    setIsHeld(true);
  };

  return (
    <View
      style={styles.edge}
      onLayout={event => setRoom(event.nativeEvent.layout.height)}>
      <View
        accessible
        role="slider"
        aria-label={t('letterIndex')}
        aria-valuemin={0}
        aria-valuemax={letters.length - 1}
        aria-valuenow={position}
        aria-valuetext={letters[position]}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) =>
          pick(position + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        onResponderRelease={() => setIsHeld(false)}
        onResponderTerminate={() => setIsHeld(false)}
        style={styles.rail}>
        {letters.map((letter, at) => (
          <View key={letter} style={[styles.cell, {height: letterHeight}]}>
            <AppText variant="caption" color="action" allowFontScaling={false}>
              {at % shownEvery === 0 ? letter : ''}
            </AppText>
          </View>
        ))}
        {isHeld && (
          <View
            style={[
              styles.bubble,
              {top: (position + 0.5) * letterHeight - BUBBLE_SIZE / 2},
            ]}>
            <AppText
              variant="display"
              color="onAction"
              allowFontScaling={false}>
              {picked}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  edge: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // A touch's position is relative to the view that it lands on, which must be the rail.
  rail: {width: TOUCH_TARGET, pointerEvents: 'box-only', userSelect: 'none'},
  cell: {alignItems: 'center', justifyContent: 'center', paddingLeft: space.md},
  bubble: {
    position: 'absolute',
    right: TOUCH_TARGET + space.lg,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
}));
