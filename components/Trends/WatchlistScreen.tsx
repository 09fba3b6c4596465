import {useLayoutEffect} from 'react';
import {useWatchedQuotes} from '../../lib/Services/priceHistoryService';
import {useQuotes} from '../../lib/Services/trendsService';
import type {ScreenProps} from '../../types/navigation';
import {AlertsButton} from './AlertsButton';
import {WatchlistView} from './WatchlistView';

export const WatchlistScreen = ({navigation}: ScreenProps<'Watchlist'>) => {
  const watched = useWatchedQuotes(useQuotes());

  useLayoutEffect(
    () => navigation.setOptions({headerRight: () => <AlertsButton />}),
    [navigation],
  );

  return (
    <WatchlistView
      watched={watched}
      onBrowse={() => navigation.popTo('Tabs', {screen: 'Trends'})}
    />
  );
};
