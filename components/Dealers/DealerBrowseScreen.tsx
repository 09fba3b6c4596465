import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {foldText} from '../../lib/Helpers/textHelper';
import {useDirectory, useWorldClock} from '../../lib/Services/dealersService';
import {space} from '../../styles/tokens';
import type {ScreenProps} from '../../types/navigation';
import {AppText} from '../Common/AppText';
import {Divider} from '../Common/Card';
import {EmptyState} from '../Common/EmptyState';
import {ListRow} from '../Common/ListRow';
import {LoadState} from '../Common/LoadState';
import {SearchField} from '../Common/SearchField';
import {DealerCount} from './DealerCount';
import {DealerRow} from './DealerRow';
import {useBrowseLevel} from './useBrowseLevel';

export const DealerBrowseScreen = ({
  navigation,
  route,
}: ScreenProps<'DealerBrowse'>) => {
  const {t} = useTranslation('dealers');
  const query = useDirectory();
  const clock = useWorldClock();
  const level = useBrowseLevel(query.data, route.params);
  const [text, setText] = useState('');
  const shown = useMemo(() => {
    const wanted = foldText(text.trim());
    return level?.rows.filter(
      row => !wanted || foldText(row.name).includes(wanted),
    );
  }, [level, text]);

  if (!level) {
    return <LoadState query={query} />;
  }
  return (
    <>
      <View style={styles.controls}>
        {level.trail.length > 0 && (
          <AppText role="heading" variant="title">
            {level.trail.join(' › ')}
          </AppText>
        )}
        <SearchField
          label={t('levels.filter')}
          value={text}
          onChangeText={setText}
        />
      </View>
      <Divider />
      <FlashList
        data={shown}
        getItemType={row => ('path' in row ? 'branch' : 'dealer')}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ItemSeparatorComponent={Divider}
        renderItem={({item: row}) =>
          'path' in row ? (
            <ListRow
              title={row.name}
              hint={row.hint}
              trailing={<DealerCount count={row.count} />}
              onPress={() => navigation.push('DealerBrowse', row.path)}
            />
          ) : (
            <DealerRow dealer={row} clock={clock} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={faMagnifyingGlass}
            title={t('places.emptyTitle')}
            hint={t('levels.emptyHint')}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
