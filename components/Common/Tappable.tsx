import {createContext, useContext} from 'react';
import {Pressable, StyleSheet, type ViewProps} from 'react-native';
import {Pressable as GesturePressable} from 'react-native-gesture-handler';
import {PRESSED_OPACITY, TOUCH_TARGET} from '../../styles/tokens';

/** Inside a gesture, only the gesture library's Pressable knows that a drag is not a tap. */
export const InsideGestureContext = createContext(false);

interface TappableProps extends Omit<ViewProps, 'hitSlop'> {
  onPress(): void;
  disabled?: boolean;
}

/** The base of every control: thumb-sized, and dimmed while pressed. */
export const Tappable = ({style, onPress, ...viewProps}: TappableProps) => {
  const Base = useContext(InsideGestureContext) ? GesturePressable : Pressable;
  return (
    <Base
      role="button"
      {...viewProps}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        viewProps.disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: 0.45},
});
