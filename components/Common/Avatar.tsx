import {Image, StyleSheet, View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import {AppText} from './AppText';

interface AvatarProps {
  handle: string;
  url?: string;
  size?: number;
}

export const Avatar = ({handle, url, size = 36}: AvatarProps) => (
  <View aria-hidden style={[useStyles().disc, {width: size, height: size}]}>
    <AppText variant={size > 48 ? 'display' : 'headline'} color="onChip">
      {handle.charAt(0).toUpperCase()}
    </AppText>
    {url ? <Image source={{uri: url}} style={StyleSheet.absoluteFill} /> : null}
  </View>
);

const useStyles = makeStyles(colors => ({
  disc: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.chip,
  },
}));
