import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkColors, lightColors, type Colors} from './tokens';

// App listens to the system once. useColorScheme here would add a listener for every text and icon.
export const IsDarkContext = createContext(false);

export function useIsDark() {
  return useContext(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Returns a hook that gives the styles for the system's colour scheme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  define: (colors: Colors) => T,
) {
  const light = StyleSheet.create(define(lightColors));
  const dark = StyleSheet.create(define(darkColors));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
