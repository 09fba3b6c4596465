import {faShop} from '@fortawesome/free-solid-svg-icons/faShop';
import {View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius, space, TOUCH_TARGET} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';

interface PinFaceProps {
  count: number;
  isSelected: boolean;
}

export const PinFace = ({count, isSelected}: PinFaceProps) => {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.pin, isSelected && styles.selected]}>
        {count > 1 ? (
          <AppText variant="label" color="onAction" allowFontScaling={false}>
            {count}
          </AppText>
        ) : (
          <Icon icon={faShop} color="onAction" size={isSelected ? 17 : 13} />
        )}
      </View>
    </View>
  );
};

export const OriginFace = () => {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={styles.halo} />
      <View style={styles.origin} />
    </View>
  );
};

const useStyles = makeStyles(colors => {
  const centred = {alignItems: 'center', justifyContent: 'center'} as const;
  const disc = (size: number, backgroundColor: string) => ({
    minWidth: size,
    height: size,
    borderRadius: radius.round,
    backgroundColor,
  });
  const ring = {borderWidth: 2, borderColor: colors.card};
  return {
    target: {...centred, width: TOUCH_TARGET, height: TOUCH_TARGET},
    pin: {
      ...centred,
      ...disc(32, colors.action),
      ...ring,
      paddingHorizontal: space.xs,
    },
    selected: disc(42, colors.accent),
    halo: {...disc(36, colors.accent), position: 'absolute', opacity: 0.2},
    origin: {...disc(16, colors.accent), ...ring},
  };
});
