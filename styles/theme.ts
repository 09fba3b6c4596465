import {StyleSheet, useColorScheme} from 'react-native';
import {darkColors, lightColors, type Colors} from './tokens';

export function useIsDark() {
  return useColorScheme() === 'dark';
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
