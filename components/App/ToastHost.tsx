import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {showToast, useToast} from '../../lib/Services/toastService';
import {describeFailure} from '../../locales/phrases';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {Tappable} from '../Common/Tappable';

const SHOWN_MS = 6000;

export const ToastHost = () => {
  const styles = useStyles();
  const toast = useToast();
  const message =
    toast &&
    ('error' in toast
      ? {text: describeFailure(toast.error), action: undefined}
      : toast);
  const text = message?.text;

  useEffect(() => {
    if (toast && text) {
      AccessibilityInfo.announceForAccessibility(text);
      const timer = setTimeout(() => showToast(null), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [toast, text]);

  const handleAction = () => {
    showToast(null);
    message?.action?.onPress();
  };

  return (
    message && (
      <View role="alert" style={styles.toast}>
        <AppText variant="detail" color="onInverse" style={styles.words}>
          {message.text}
        </AppText>
        {message.action && (
          <Tappable onPress={handleAction} style={styles.action}>
            <AppText variant="headline" color="onInverse">
              {message.action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    )
  );
};

const useStyles = makeStyles(colors => ({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.inverse,
    pointerEvents: 'box-none',
  },
  words: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    pointerEvents: 'none',
  },
  action: {justifyContent: 'center', paddingHorizontal: space.lg},
}));
