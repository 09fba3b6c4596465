import {useHeaderHeight} from '@react-navigation/elements';
import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CrashBoundary} from './CrashBoundary';
import {OfflineBanner} from './OfflineBanner';
import {ToastHost} from './ToastHost';

interface ScreenFrameProps {
  isAboveTabBar?: boolean;
  children: ReactNode;
}

/** What every screen gets: the Offline banner, toasts, a crash boundary and room for the keyboard. */
export const ScreenFrame = ({isAboveTabBar, children}: ScreenFrameProps) => {
  const isFocused = useIsFocused();
  const headerHeight = useHeaderHeight();
  const {bottom} = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window does not shrink for the keyboard. On iOS the scroll views make room.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.fill}>
      <View style={[styles.fill, !isAboveTabBar && {marginBottom: bottom}]}>
        {isFocused && <OfflineBanner />}
        <CrashBoundary>{children}</CrashBoundary>
        {isFocused && <ToastHost />}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
