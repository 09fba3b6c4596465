import {View} from 'react-native';
import {monogramOf} from '../../lib/Helpers/brandSearchHelper';
import {makeStyles} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import {AppText} from '../Common/AppText';

interface BrandMarkProps {
  name: string;
  isLarge?: boolean;
}

/** A monogram, since the logos belong to the brands. */
export const BrandMark = ({name, isLarge}: BrandMarkProps) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.mark, isLarge && styles.large]}>
      <AppText
        variant={isLarge ? 'display' : 'label'}
        color={isLarge ? 'onAction' : 'action'}
        allowFontScaling={false}>
        {monogramOf(name)}
      </AppText>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  mark: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
  large: {width: 64, height: 64, backgroundColor: colors.action},
}));
