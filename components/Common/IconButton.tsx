import {StyleSheet} from 'react-native';
import type {ColorName} from '../../styles/tokens';
import {Icon, type IconShape} from './Icon';
import {Tappable} from './Tappable';

interface IconButtonProps {
  icon: IconShape;
  /** Read out by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'action',
  isDisabled,
}: IconButtonProps) => (
  <Tappable
    aria-label={label}
    disabled={isDisabled}
    onPress={onPress}
    style={styles.button}>
    <Icon icon={icon} color={color} size={18} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
