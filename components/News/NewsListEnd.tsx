import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../styles/tokens';
import type {NewsPage} from '../../types/news';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {ListFooter} from '../Common/ListFooter';

const ROWS_THAT_FILL_A_SCREEN = 8;

type NewsList = UseInfiniteQueryResult<InfiniteData<NewsPage>>;

// A page that found next to nothing has cost many reads, so the reader decides about the next.
const needsAsking = ({data}: NewsList) =>
  (data?.pages.at(-1)?.items.length ?? 0) < ROWS_THAT_FILL_A_SCREEN;

/** The handler for a list's end. It also reads on when mutes or folding leave too few rows to scroll. */
export function useReadOn(list: NewsList, rowCount: number) {
  const {fetchNextPage, data} = list;
  const canReadOn =
    list.hasNextPage &&
    !list.isFetching &&
    !list.isFetchNextPageError &&
    !needsAsking(list);

  useEffect(() => {
    if (canReadOn && rowCount < ROWS_THAT_FILL_A_SCREEN) {
      fetchNextPage({cancelRefetch: false});
    }
  }, [canReadOn, data, fetchNextPage, rowCount]);

  return () => canReadOn && fetchNextPage({cancelRefetch: false});
}

interface NewsListEndProps {
  list: NewsList;
  hasRows: boolean;
}

export const NewsListEnd = ({list, hasRows}: NewsListEndProps) => {
  const {t} = useTranslation('news');
  if (list.data && !list.hasNextPage) {
    return hasRows ? (
      <AppText variant="detail" color="muted" isCentered style={styles.end}>
        {t('feed.end')}
      </AppText>
    ) : null;
  }
  const isIdle = !list.isFetching && !list.isFetchNextPageError;
  return list.hasNextPage && isIdle && needsAsking(list) ? (
    <Button
      kind="secondary"
      label={t('feed.lookFurther')}
      onPress={list.fetchNextPage}
      style={styles.end}
    />
  ) : (
    <ListFooter query={list} />
  );
};

const styles = StyleSheet.create({
  end: {margin: space.xl},
});
