import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {describeFailure} from '../../locales/phrases';
import {space} from '../../styles/tokens';
import type {WatchListings} from '../../types/market';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {Skeleton} from '../Common/Skeleton';
import {ListingLink} from '../Modals/ListingLink';

interface RecommendedListingsProps {
  result?: WatchListings;
  search: {error: unknown; isFetching: boolean; refetch(): unknown};
}

export const RecommendedListings = ({
  result,
  search,
}: RecommendedListingsProps) => {
  const {t} = useTranslation(['finder', 'common']);

  if (result && result.listings.length > 0) {
    return result.listings.map(listing => (
      <ListingLink key={listing.id} listing={listing} />
    ));
  }
  if (search.isFetching) {
    return <Skeleton rows={1} />;
  }
  return (
    <View style={styles.note}>
      <AppText variant="detail" color="muted" style={styles.words}>
        {result?.isComplete
          ? t('result.noListings')
          : describeFailure(search.error ?? 'market/unavailable')}
      </AppText>
      {!result?.isComplete && (
        <Button
          kind="quiet"
          label={t('common:retry')}
          onPress={() => search.refetch()}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  words: {flex: 1},
});
