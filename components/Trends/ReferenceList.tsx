import {faChartLine} from '@fortawesome/free-solid-svg-icons/faChartLine';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {createReferenceSearch} from '../../lib/Helpers/referenceSearchHelper';
import {useCatalogue} from '../../lib/Services/catalogueService';
import type {useQuotes} from '../../lib/Services/trendsService';
import {useWatchlist} from '../../lib/Services/watchlistService';
import type {Quote} from '../../types/prices';
import type {WatchlistItem} from '../../types/watchlist';
import {Divider} from '../Common/Card';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {ReferenceRow} from '../Common/ReferenceRow';
import {ListHeading} from './ListHeading';
import {useRefresh} from './useRefresh';
import {useWatchToggle} from './useWatchToggle';
import {WatchButton} from './WatchButton';

interface ReferenceListProps {
  quotes: ReturnType<typeof useQuotes>;
  searchText: string;
}

export const ReferenceList = ({quotes, searchText}: ReferenceListProps) => {
  const {t} = useTranslation('trends');
  const navigation = useNavigation();
  const brandById = useCatalogue().data?.brandById;
  const items = useWatchlist().data;
  const toggleWatch = useWatchToggle();
  const refresh = useRefresh(quotes.refetch);
  const list = useRef<FlashListRef<string | Quote>>(null);
  const query = searchText.trim();
  useScrollToTop(list);

  const search = useMemo(
    () =>
      quotes.data &&
      brandById &&
      createReferenceSearch([...quotes.data.values()], brandById),
    [brandById, quotes.data],
  );
  const rows = useMemo(
    () => search && [...search(query)].flat(2),
    [query, search],
  );

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  if (!rows) {
    return <LoadState query={quotes} />;
  }
  return (
    <FlashList
      ref={list}
      data={rows}
      extraData={items}
      {...refresh}
      keyExtractor={row => (typeof row === 'string' ? row : row.reference.id)}
      getItemType={row => typeof row}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      ItemSeparatorComponent={Divider}
      renderItem={({item: row}) =>
        typeof row === 'string' ? (
          <ListHeading title={row} />
        ) : (
          <ListedReference
            quote={row}
            item={items?.find(item => item.referenceId === row.reference.id)}
            onToggle={toggleWatch}
          />
        )
      }
      ListEmptyComponent={
        query ? (
          <EmptyState
            icon={faMagnifyingGlass}
            title={t('noMatchTitle')}
            hint={t('noMatchHint')}
            action={{
              label: t('searchMarket'),
              onPress: () =>
                navigation.navigate('Tabs', {
                  screen: 'Market',
                  params: {query},
                }),
            }}
          />
        ) : (
          <EmptyState
            icon={faChartLine}
            title={t('emptyTitle')}
            hint={t('emptyHint')}
          />
        )
      }
    />
  );
};

interface ListedReferenceProps {
  quote: Quote;
  item?: WatchlistItem;
  onToggle(quote: Quote, item?: WatchlistItem): void;
}

const ListedReference = memo(
  ({quote, item, onToggle}: ListedReferenceProps) => {
    const navigation = useNavigation();
    return (
      <ReferenceRow
        quote={quote}
        onPress={() =>
          navigation.navigate('ReferenceDetail', {
            referenceId: quote.reference.id,
          })
        }
        trailing={
          <WatchButton
            quote={quote}
            isWatched={Boolean(item)}
            onPress={() => onToggle(quote, item)}
          />
        }
      />
    );
  },
);
