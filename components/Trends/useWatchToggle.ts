import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {newWatchlistItem} from '../../lib/Helpers/watchlistHelper';
import {showToast} from '../../lib/Services/toastService';
import {useUnwatch, useWatch} from '../../lib/Services/watchlistService';
import type {Quote} from '../../types/prices';
import type {WatchlistItem} from '../../types/watchlist';

/** Adds the watch, or removes its item and offers to put that back as it was. */
export function useWatchToggle() {
  const {t} = useTranslation(['trends', 'common']);
  const watch = useWatch();
  const unwatch = useUnwatch();
  return useCallback(
    (quote: Quote, item?: WatchlistItem) => {
      const {name} = quote.reference;
      if (item) {
        unwatch(item.referenceId, () =>
          showToast({
            text: t('watchlist.removed', {name}),
            action: {label: t('common:undo'), onPress: () => watch({item})},
          }),
        );
      } else {
        watch({item: newWatchlistItem(quote, Date.now())}, () =>
          showToast({text: t('watchlist.added', {name})}),
        );
      }
    },
    [t, unwatch, watch],
  );
}
