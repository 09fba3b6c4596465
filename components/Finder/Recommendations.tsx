import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFinderListings} from '../../lib/Services/finderService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {space} from '../../styles/tokens';
import type {FinderQuery} from '../../types/finder';
import {AppText} from '../Common/AppText';
import {RowGroup} from '../Common/Card';
import {Page} from '../Common/Page';
import {MarketCredits} from '../Modals/MarketCredits';
import {describeWishes} from './describeWishes';
import {RecommendedListings} from './RecommendedListings';
import {RecommendedWatch} from './RecommendedWatch';

interface RecommendationsProps {
  uid: string;
  found: FinderQuery;
}

/** A finished query. Its cards show at once, and their listings follow. */
export const Recommendations = ({uid, found}: RecommendationsProps) => {
  const {t} = useTranslation('finder');
  const {locale} = useRuntime().region;
  const search = useFinderListings(uid, found.id);
  // After a failed refresh, the listings from before it may be too old to show.
  const results = search.isError ? undefined : search.data;
  const {input, recommendations} = found;
  const wishes = describeWishes(input, locale);

  return (
    <Page>
      <View style={styles.wishes}>
        <AppText role="heading" variant="title">
          {t('result.title', {count: recommendations.length})}
        </AppText>
        {input.style ? (
          <AppText>{t('result.quote', {style: input.style})}</AppText>
        ) : null}
        {wishes ? (
          <AppText variant="detail" color="muted">
            {wishes}
          </AppText>
        ) : null}
      </View>
      {recommendations.map((watch, index) => (
        <RowGroup key={`${watch.brandId} ${watch.refNumber}`} role="article">
          <RecommendedWatch watch={watch} />
          <RecommendedListings result={results?.[index]} search={search} />
        </RowGroup>
      ))}
      <MarketCredits
        sources={(results ?? []).flatMap(({listings}) =>
          listings.map(({source}) => source),
        )}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  wishes: {gap: space.xs},
});
