import {Linking, Platform} from 'react-native';
import type {Links} from '../../types/runtime';

export const phoneLinks: Links = {
  system: {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    version: String(Platform.Version),
  },
  open: url => Linking.openURL(url),
};
