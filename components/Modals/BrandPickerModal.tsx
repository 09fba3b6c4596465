import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {searchBrands} from '../../lib/Helpers/brandSearchHelper';
import {space} from '../../styles/tokens';
import type {Brand} from '../../types/catalogue';
import {Button} from '../Common/Button';
import {CheckRow} from '../Common/CheckRow';
import {EmptyState} from '../Common/EmptyState';
import {SearchField} from '../Common/SearchField';
import {Sheet} from '../Common/Sheet';

interface BrandPickerModalProps {
  title: string;
  /** In the order to offer them. */
  brands: Brand[];
  chosenIds: string[];
  onChange(chosenIds: string[]): void;
  onClose(): void;
  /** Stands in for the list while the brands are not here. */
  placeholder?: ReactElement;
  noteFor?(brand: Brand): string | undefined;
}

export const BrandPickerModal = ({
  title,
  brands,
  chosenIds,
  onChange,
  onClose,
  placeholder,
  noteFor,
}: BrandPickerModalProps) => {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  // Fixed at opening, so that a row does not jump away when it is ticked.
  const [pinnedIds] = useState(chosenIds);
  const shown = useMemo(() => {
    const rankOf = (brand: Brand) =>
      !text && pinnedIds.includes(brand.id) ? 0 : 1;
    return [...searchBrands(brands, text)].sort(
      (a, b) => rankOf(a) - rankOf(b),
    );
  }, [brands, pinnedIds, text]);

  const footer = (
    <View style={styles.buttons}>
      <Button
        kind="secondary"
        label={t('clear')}
        isDisabled={chosenIds.length === 0}
        onPress={() => onChange([])}
        style={styles.button}
      />
      <Button label={t('done')} onPress={onClose} style={styles.button} />
    </View>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer} hasOwnList>
      <SearchField
        label={t('brandPicker.search')}
        value={text}
        onChangeText={setText}
        style={styles.gutter}
      />
      <FlashList
        // Each search starts at the top.
        key={text}
        data={shown}
        extraData={chosenIds}
        keyExtractor={brand => brand.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item: brand}) => (
          <CheckRow
            label={brand.name}
            note={noteFor?.(brand)}
            isChecked={chosenIds.includes(brand.id)}
            onChange={isChecked =>
              onChange(
                isChecked
                  ? [...chosenIds, brand.id]
                  : chosenIds.filter(id => id !== brand.id),
              )
            }
            style={styles.gutter}
          />
        )}
        ListEmptyComponent={
          placeholder ?? (
            <EmptyState
              icon={faMagnifyingGlass}
              title={t('brandPicker.emptyTitle')}
              hint={t('brandPicker.emptyHint')}
            />
          )
        }
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  gutter: {marginHorizontal: space.lg},
  buttons: {flexDirection: 'row', gap: space.sm},
  button: {flex: 1},
});
