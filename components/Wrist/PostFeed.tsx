import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {loadMorePosts, usePostFeed} from '../../lib/Services/postsService';
import {TOUCH_TARGET} from '../../styles/tokens';
import type {TabProps} from '../../types/navigation';
import type {Post, PostFilter} from '../../types/post';
import {ListFooter} from '../Common/ListFooter';
import {LoadState} from '../Common/LoadState';
import {usePostCards} from './usePostCards';

interface PostFeedProps {
  filter: PostFilter;
  empty: ReactElement;
}

export const PostFeed = ({filter, empty}: PostFeedProps) => {
  const navigation = useNavigation<TabProps<'Wrist'>['navigation']>();
  const list = useRef<FlashListRef<Post>>(null);
  const {query, refresh} = usePostFeed(filter);
  const {renderCard, menu} = usePostCards();
  const startRefresh = refresh.mutate;

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          list.current?.scrollToTop();
          startRefresh();
        }
      }),
    [navigation, startRefresh],
  );

  if (!query.data) {
    return <LoadState query={query} />;
  }
  return (
    <>
      <FlashList
        ref={list}
        data={query.data}
        keyExtractor={post => post.id}
        renderItem={renderCard}
        maintainVisibleContentPosition={{disabled: true}}
        refreshing={refresh.isPending}
        onRefresh={() => startRefresh()}
        onEndReached={() => loadMorePosts(query)}
        onEndReachedThreshold={1.5}
        ListEmptyComponent={query.hasNextPage ? null : empty}
        ListFooterComponent={<ListFooter query={query} />}
        contentContainerStyle={styles.clearOfButton}
      />
      {menu}
    </>
  );
};

const styles = StyleSheet.create({
  clearOfButton: {paddingBottom: TOUCH_TARGET},
});
