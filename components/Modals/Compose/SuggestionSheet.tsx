import {FlashList} from '@shopify/flash-list';
import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import {AppText} from '../../Common/AppText';
import {ListRow} from '../../Common/ListRow';
import {LoadState} from '../../Common/LoadState';
import {SearchField} from '../../Common/SearchField';
import {Sheet} from '../../Common/Sheet';

interface SuggestionSheetProps {
  title: string;
  searchLabel: string;
  noMatch: string;
  text: string;
  onText(text: string): void;
  query: ComponentProps<typeof LoadState>['query'];
  suggestions?: {title: string; hint: string; onChoose(): void}[];
  onClose(): void;
  /** Shown until something is typed. */
  children?: ReactNode;
}

/** Autocomplete at full height, so that the keyboard never covers the suggestions. */
export const SuggestionSheet = ({
  title,
  searchLabel,
  noMatch,
  text,
  onText,
  query,
  suggestions,
  onClose,
  children,
}: SuggestionSheetProps) => (
  <Sheet title={title} onClose={onClose} hasOwnList>
    <View style={styles.controls}>
      <SearchField
        autoFocus
        label={searchLabel}
        value={text}
        onChangeText={onText}
      />
      {text
        ? suggestions?.length === 0 && (
            <AppText color="muted">{noMatch}</AppText>
          )
        : children}
    </View>
    {suggestions ? (
      <FlashList
        data={suggestions}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item: {onChoose, ...words}}) => (
          <ListRow
            {...words}
            onPress={() => {
              onChoose();
              onClose();
            }}
          />
        )}
      />
    ) : (
      <LoadState query={query} rows={3} />
    )}
  </Sheet>
);

const styles = StyleSheet.create({
  controls: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
