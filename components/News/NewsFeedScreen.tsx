import {faBookmark} from '@fortawesome/free-solid-svg-icons/faBookmark';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faRss} from '@fortawesome/free-solid-svg-icons/faRss';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNewsFilter} from '../../lib/Services/newsChoicesService';
import {useWatchlist} from '../../lib/Services/watchlistService';
import type {TabProps} from '../../types/navigation';
import {IconButton} from '../Common/IconButton';
import {LoadState} from '../Common/LoadState';
import {EmptyFeed} from './FeedNotices';
import {NewsChips} from './NewsChips';
import {StoryFeed} from './StoryFeed';

const SHORTCUTS = [
  ['NewsSearch', faMagnifyingGlass],
  ['SavedNews', faBookmark],
  ['NewsSources', faRss],
] as const;

export const NewsFeedScreen = ({navigation}: TabProps<'News'>) => {
  const {t} = useTranslation();
  const filter = useNewsFilter();
  const watchlist = useWatchlist();

  useLayoutEffect(
    () =>
      navigation.setOptions({
        headerRight: () => (
          <View style={styles.shortcuts}>
            {SHORTCUTS.map(([screen, icon]) => (
              <IconButton
                key={screen}
                icon={icon}
                label={t(`screens.${screen}`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </View>
        ),
      }),
    [navigation, t],
  );

  return (
    <>
      <NewsChips />
      {filter ? (
        <StoryFeed filter={filter} />
      ) : watchlist.data ? (
        <EmptyFeed cause="noWatches" />
      ) : (
        <LoadState query={watchlist} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  shortcuts: {flexDirection: 'row'},
});
