import {NavigationContainer} from '@react-navigation/native';
import {useIsRestoring} from '@tanstack/react-query';
import {useMemo} from 'react';
import {StatusBar} from 'react-native';
import {useConnectionWatch} from '../../lib/Services/connectionService';
import {usePushWatch} from '../../lib/Services/pushService';
import {useSessionWatch} from '../../lib/Services/sessionService';
import {useColors, useIsDark} from '../../styles/theme';
import {CrashBoundary} from './CrashBoundary';
import {linking} from './linking';
import {RootStack} from './RootStack';

const FONTS = {
  regular: {fontFamily: 'System', fontWeight: '400'},
  medium: {fontFamily: 'System', fontWeight: '600'},
  bold: {fontFamily: 'System', fontWeight: '600'},
  heavy: {fontFamily: 'System', fontWeight: '700'},
} as const;

export const AppShell = () => {
  const isDark = useIsDark();
  const colors = useColors();
  const isRestoring = useIsRestoring();
  useConnectionWatch();
  useSessionWatch();
  usePushWatch();

  const theme = useMemo(
    () => ({
      dark: isDark,
      fonts: FONTS,
      colors: {
        primary: colors.action,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.hairline,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );

  // Waiting for the offline copy spares a member a flash of the guest's screens.
  return isRestoring ? null : (
    <CrashBoundary>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <NavigationContainer theme={theme} linking={linking}>
        <RootStack />
      </NavigationContainer>
    </CrashBoundary>
  );
};
