import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMarketSearch} from '../../lib/Services/marketService';
import {space} from '../../styles/tokens';
import {
  noChoices,
  type FoundListing,
  type MarketChoices,
  type MarketSort,
} from '../../types/market';
import {Button} from '../Common/Button';
import {Divider} from '../Common/Card';
import {EmptyState} from '../Common/EmptyState';
import {ListFooter} from '../Common/ListFooter';
import {LoadState} from '../Common/LoadState';
import {Skeleton} from '../Common/Skeleton';
import {ListingLink} from '../Modals/ListingLink';
import {MarketCredits} from '../Modals/MarketCredits';
import {ResultNotes} from './ResultNotes';

const SCREENFUL = 8;
const LONG_LIST = 40;

interface MarketResultsProps {
  text: string;
  choices: MarketChoices;
  sort: MarketSort;
  onChangeChoices(choices: MarketChoices): void;
}

export const MarketResults = memo(
  ({text, choices, sort, onChangeChoices}: MarketResultsProps) => {
    const {t} = useTranslation(['market', 'common']);
    const list = useRef<FlashListRef<FoundListing>>(null);
    const {query, startOver} = useMarketSearch(text, choices, sort);
    const {data: results, fetchNextPage} = query;
    const canGoOn =
      query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
    const goesOnUnasked = canGoOn && Boolean(results?.isWorthGoingOn);
    useScrollToTop(list);

    // A list too short to scroll never reaches its end.
    useEffect(() => {
      if (goesOnUnasked && results && results.listings.length < SCREENFUL) {
        fetchNextPage({cancelRefetch: false});
      }
    }, [fetchNextPage, goesOnUnasked, results]);

    if (!results) {
      return <LoadState query={query} />;
    }

    const credits = (
      <View style={styles.credits}>
        <MarketCredits sources={results.listings.map(({source}) => source)} />
      </View>
    );
    // Few reach the end of a long list, and the marketplaces' notices must be seen.
    const earlyCreditsAt = results.listings.length > LONG_LIST ? SCREENFUL : -1;

    const renderEmpty = () => {
      if (query.isFetching || goesOnUnasked) {
        return <Skeleton rows={4} />;
      }
      if (results.unavailable.length === choices.sources.length) {
        return (
          <EmptyState
            icon={faTriangleExclamation}
            title={t('common:failedTitle')}
            hint={t('errors.unavailable')}
            action={{label: t('common:retry'), onPress: startOver}}
          />
        );
      }
      const isFiltered =
        JSON.stringify(choices) !== JSON.stringify(noChoices());
      return (
        <EmptyState
          icon={faMagnifyingGlass}
          title={t('results.emptyTitle')}
          hint={t(
            isFiltered ? 'results.emptyFilteredHint' : 'results.emptyHint',
          )}
          action={
            isFiltered
              ? {
                  label: t('results.clearFilters'),
                  onPress: () => onChangeChoices(noChoices()),
                }
              : undefined
          }
        />
      );
    };

    return (
      <FlashList
        ref={list}
        data={results.listings}
        keyExtractor={listing => listing.id}
        renderItem={({item, index}) => (
          <>
            <ListingLink listing={item} hasAge={sort === 'newest'} />
            {index === earlyCreditsAt && (
              <>
                <Divider />
                {credits}
              </>
            )}
          </>
        )}
        ItemSeparatorComponent={Divider}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReachedThreshold={1.5}
        onEndReached={() =>
          goesOnUnasked && fetchNextPage({cancelRefetch: false})
        }
        ListHeaderComponent={
          <ResultNotes
            results={results}
            sort={sort}
            onRetry={startOver}
            onShowUnconfirmed={() =>
              onChangeChoices({...choices, showsUnconfirmed: true})
            }
          />
        }
        ListEmptyComponent={renderEmpty()}
        ListFooterComponent={
          <>
            {canGoOn ? (
              <Button
                kind="quiet"
                label={t('results.loadMore')}
                onPress={() => fetchNextPage()}
              />
            ) : (
              <ListFooter query={query} />
            )}
            {credits}
          </>
        }
      />
    );
  },
);

const styles = StyleSheet.create({
  credits: {padding: space.lg},
});
