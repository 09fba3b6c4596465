import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {sortWatchlist} from '../../lib/Helpers/watchlistHelper';
import type {useWatchedQuotes} from '../../lib/Services/priceHistoryService';
import {useMember} from '../../lib/Services/sessionService';
import {useChoice} from '../../lib/Store/store';
import {watchlistOrderChosen} from '../../lib/Store/trendsSlice';
import {space} from '../../styles/tokens';
import {WATCHLIST_ORDERS} from '../../types/watchlist';
import {Divider} from '../Common/Card';
import {Chip, ChipRow} from '../Common/Chip';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {SignInPrompt} from '../Common/SignInPrompt';
import {BiggestMovers} from './BiggestMovers';
import {ListHeading} from './ListHeading';
import {useRefresh} from './useRefresh';
import {useWatchToggle} from './useWatchToggle';
import {WatchedRow} from './WatchedRow';

interface WatchlistViewProps {
  watched: ReturnType<typeof useWatchedQuotes>;
  onBrowse(): void;
}

export const WatchlistView = ({watched, onBrowse}: WatchlistViewProps) => {
  const {t} = useTranslation('trends');
  const dispatch = useDispatch();
  const member = useMember();
  const order = useChoice(state => state.trends.watchlistOrder);
  const toggleWatch = useWatchToggle();
  const refresh = useRefresh(watched.refetch);
  const rows = useMemo(
    () => watched.data && sortWatchlist(watched.data, order),
    [order, watched.data],
  );

  if (!member) {
    return <SignInPrompt />;
  }
  if (!rows) {
    return <LoadState query={watched} />;
  }
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={faStar}
        title={t('watchlist.emptyTitle')}
        hint={t('watchlist.emptyHint')}
        action={{label: t('watchlist.browse'), onPress: onBrowse}}
      />
    );
  }
  return (
    <FlashList
      data={rows}
      {...refresh}
      keyExtractor={row => row.item.referenceId}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      ListFooterComponent={Divider}
      renderItem={({item: row}) => (
        <WatchedRow row={row} onRemove={toggleWatch} />
      )}
      ListHeaderComponent={
        <>
          {rows.length > 1 && (
            <View style={styles.overview}>
              <BiggestMovers quotes={rows.map(row => row.quote)} />
              <View role="radiogroup" aria-label={t('watchlist.sort')}>
                <ChipRow>
                  {WATCHLIST_ORDERS.map(choice => (
                    <Chip
                      key={choice}
                      role="radio"
                      label={t(`watchlist.orders.${choice}`)}
                      isSelected={choice === order}
                      onPress={() => dispatch(watchlistOrderChosen(choice))}
                    />
                  ))}
                </ChipRow>
              </View>
            </View>
          )}
          <ListHeading title={t('watchlist.count', {count: rows.length})} />
          <Divider />
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  overview: {marginTop: space.xs},
});
