import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {space} from '../../styles/tokens';

/** A scrolling screen with gutters, which keeps the focused field above the keyboard. */
export const Page = ({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps) => (
  <ScrollView
    automaticallyAdjustKeyboardInsets
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    {...scrollProps}
    contentContainerStyle={[styles.content, contentContainerStyle]}
  />
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: space.lg, gap: space.lg},
});
