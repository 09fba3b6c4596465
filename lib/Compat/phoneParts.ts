import {getReactNativePersistence} from 'firebase/auth';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Runtime} from '../../types/runtime';
import {phoneLinks} from './Links';
import {readRegion} from './Localize';
import {phonePhotos} from './Photos';
import {phonePosition} from './Position';
import {shareFromPhone} from './Share';
import {PhoneMap} from './PhoneMap';
import {PhoneWebPage} from './PhoneWebPage';

export const phonePersistence = getReactNativePersistence(
  createAsyncStorage('session'),
);

/** The real wrappers, as the release entry and the phone's dev entry both hand them in. */
export function createPhoneParts(
  androidMapsKey?: string,
): Omit<Runtime, 'firebase' | 'supportEmail'> {
  // Android's map crashes without a key, and Apple's needs none.
  const canShowMap = phoneLinks.system.os === 'ios' || Boolean(androidMapsKey);
  return {
    region: readRegion(),
    links: phoneLinks,
    share: shareFromPhone,
    photos: phonePhotos,
    position: phonePosition,
    WebPage: PhoneWebPage,
    NativeMap: canShowMap ? PhoneMap : undefined,
  };
}
