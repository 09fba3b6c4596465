import {getCountry, getCurrencies, getLocales} from 'react-native-localize';
import type {DeviceRegion} from '../../types/runtime';

export function readRegion(): DeviceRegion {
  return {
    locale: getLocales()[0]?.languageTag ?? 'en-US',
    country: getCountry(),
    currency: getCurrencies()[0] ?? 'USD',
  };
}
