import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {Image, StyleSheet, View} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface AvatarProps {
  handle: string;
  url?: string;
  size?: number;
}

export const Avatar = ({handle, url, size = 36}: AvatarProps) => (
  <View aria-hidden style={[useStyles().disc, {width: size, height: size}]}>
    {handle ? (
      <AppText variant={size > 48 ? 'display' : 'headline'} color="onChip">
        {handle.charAt(0).toUpperCase()}
      </AppText>
    ) : (
      <Icon icon={faUser} color="onChip" size={size / 3} />
    )}
    {url ? (
      <Image key={url} source={{uri: url}} style={StyleSheet.absoluteFill} />
    ) : null}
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
