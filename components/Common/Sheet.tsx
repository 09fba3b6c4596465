import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Full height, for content that scrolls itself. */
  hasOwnList?: boolean;
}

/** A task that slides up over the screen. It shows for as long as it is rendered. */
export const Sheet = ({
  title,
  onClose,
  children,
  footer,
  hasOwnList,
}: SheetProps) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[
            !hasOwnList && styles.fill,
            {minHeight: insets.top + space.xxl},
          ]}
        />
        <View
          style={[
            styles.sheet,
            hasOwnList && styles.fill,
            {paddingBottom: insets.bottom},
          ]}>
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.fill}>
              {title}
            </AppText>
            <IconButton
              icon={faXmark}
              color="muted"
              label={t('close')}
              onPress={onClose}
            />
          </View>
          {hasOwnList ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = makeStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  fill: {flex: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  content: {gap: space.lg, padding: space.lg, paddingTop: 0},
  footer: {
    gap: space.sm,
    padding: space.lg,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
