import {useIsFocused, useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {foldStories, type Story} from '../../lib/Helpers/newsHelper';
import {useLastVisitMark} from '../../lib/Services/newsChoicesService';
import {useNewsFeed} from '../../lib/Services/newsFeedService';
import type {TabProps} from '../../types/navigation';
import type {NewsFilter, NewsItem} from '../../types/news';
import {LoadState} from '../Common/LoadState';
import {
  ArrivalsButton,
  CaughtUpLine,
  EmptyFeed,
  SilentSourcesNotice,
} from './FeedNotices';
import {NewsListEnd, useReadOn} from './NewsListEnd';
import {StoryCard} from './StoryCard';
import {StoryMenu} from './StoryMenu';
import {useMuteWithUndo, useOpenItem, useSaves} from './useNewsActions';

const CAUGHT_UP = 'caughtUp';

type Row = Story | typeof CAUGHT_UP;

function rowsOf(items: NewsItem[], lastVisitMark = -Infinity): Row[] {
  const stories = foldStories(items);
  const line = stories.findIndex(({lead}) => lead.publishedAt <= lastVisitMark);
  return line < 0
    ? stories
    : [...stories.slice(0, line), CAUGHT_UP, ...stories.slice(line)];
}

const keyOf = (row: Row) => (row === CAUGHT_UP ? row : row.lead.storyId);
const kindOf = (row: Row) => (row === CAUGHT_UP ? row : row.lead.type);

interface StoryFeedProps {
  filter: NewsFilter;
}

export const StoryFeed = ({filter}: StoryFeedProps) => {
  const navigation = useNavigation<TabProps<'News'>['navigation']>();
  const isInView = useIsFocused();
  const feed = useNewsFeed(filter, isInView);
  const {list, items} = feed;
  const lastVisitMark = useLastVisitMark(
    filter,
    isInView ? items[0]?.publishedAt : undefined,
  );
  const rows = useMemo(
    () => rowsOf(items, lastVisitMark),
    [items, lastVisitMark],
  );
  const readOn = useReadOn(list, rows.length);
  const {saveById, toggleSave} = useSaves();
  const openItem = useOpenItem();
  const mute = useMuteWithUndo();
  const [tabPresses, setTabPresses] = useState(0);
  const [unfoldedIds, setUnfoldedIds] = useState<string[]>([]);
  const [menuStory, setMenuStory] = useState<Story>();

  const toggleFold = useCallback(
    (storyId: string) =>
      setUnfoldedIds(ids =>
        ids.includes(storyId)
          ? ids.filter(id => id !== storyId)
          : [...ids, storyId],
      ),
    [],
  );
  const openMenu = useCallback(
    (lead: NewsItem, others: NewsItem[]) => setMenuStory({lead, others}),
    [],
  );

  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) {
      setTabPresses(tabPresses + 1);
      feed.refresh();
    }
  });
  useEffect(
    () => navigation.addListener('tabPress', () => handleTabPress()),
    [navigation],
  );

  if (!list.data && items.length === 0) {
    return <LoadState query={list} />;
  }

  const isFiltered =
    filter.range !== 'all' || filter.types.length + filter.brandIds.length > 0;
  const emptyCause = isFiltered ? 'filtered' : 'nothing';

  return (
    <View style={styles.fill}>
      <FlashList
        // A new list starts at the top, where the old one would hold its visible row still.
        key={JSON.stringify([filter, list.data?.pages[0]?.firstId, tabPresses])}
        data={rows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={({item: row, index}) =>
          row === CAUGHT_UP ? (
            <CaughtUpLine isBlank={index === 0 && feed.arrivals.count > 0} />
          ) : (
            <StoryCard
              lead={row.lead}
              others={row.others.length > 0 ? row.others : undefined}
              save={saveById.get(row.lead.id)}
              now={feed.now}
              isFeatured={row.lead === items[0]}
              isUnfolded={unfoldedIds.includes(row.lead.storyId)}
              onOpen={openItem}
              onToggleSave={toggleSave}
              onToggleFold={toggleFold}
              onMute={mute}
              onMenu={openMenu}
            />
          )
        }
        refreshing={feed.isRefreshing}
        onRefresh={feed.refresh}
        onEndReached={readOn}
        onEndReachedThreshold={1}
        ListHeaderComponent={<SilentSourcesNotice types={filter.types} />}
        ListEmptyComponent={
          rows.length > 0 || list.isFetching ? null : (
            <EmptyFeed cause={feed.hasMuted() ? 'muted' : emptyCause} />
          )
        }
        ListFooterComponent={
          <NewsListEnd list={list} hasRows={rows.length > 0} />
        }
      />
      {feed.arrivals.count > 0 && (
        <ArrivalsButton
          count={feed.arrivals.count}
          hasMore={feed.arrivals.hasMore}
          onPress={feed.arrivals.show}
        />
      )}
      {menuStory && (
        <StoryMenu story={menuStory} onClose={() => setMenuStory(undefined)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
