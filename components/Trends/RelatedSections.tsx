import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useReferenceListings} from '../../lib/Services/marketService';
import {useShownPrice} from '../../lib/Services/ratesService';
import {useRelatedNews} from '../../lib/Services/relatedNewsService';
import type {Reference} from '../../types/catalogue';
import {AppText} from '../Common/AppText';
import {Card, RowGroup} from '../Common/Card';
import {HeadlineRow} from '../Common/HeadlineRow';
import {ListingRow} from '../Common/ListingRow';
import {LoadState} from '../Common/LoadState';
import {Section} from '../Common/Section';
import {MarketCredits} from '../Modals/MarketCredits';
import {NearbyDealers} from '../Modals/NearbyDealers';

const LISTINGS_SHOWN = 3;

interface RelatedSectionsProps {
  reference: Reference;
}

export const RelatedSections = ({reference}: RelatedSectionsProps) => {
  const {t} = useTranslation(['trends', 'common']);
  const navigation = useNavigation();
  const showPrice = useShownPrice();
  const listings = useReferenceListings(reference);
  const shownListings = listings.data?.slice(0, LISTINGS_SHOWN);
  const news = useRelatedNews({referenceId: reference.id});
  const seeAllNews = {
    label: t('common:seeAll'),
    onPress: () =>
      navigation.navigate('NewsSearch', {referenceId: reference.id}),
  };
  return (
    <>
      <Section title={t('detail.listings')}>
        <Rows query={listings} emptyText={t('detail.noListings')}>
          {shownListings?.map(listing => (
            <ListingRow
              key={listing.id}
              listing={listing}
              price={showPrice(listing.price)}
              onPress={() =>
                navigation.navigate('Browser', {
                  url: listing.url,
                  title: listing.title,
                })
              }
            />
          ))}
        </Rows>
        <MarketCredits
          sources={shownListings?.map(({source}) => source) ?? []}
        />
      </Section>
      <Section
        title={t('detail.news')}
        action={news.data?.length ? seeAllNews : undefined}>
        <Rows query={news} emptyText={t('detail.noNews')}>
          {news.data?.map(item => (
            <HeadlineRow
              key={item.id}
              item={item}
              onPress={() =>
                navigation.navigate('NewsDetail', {itemId: item.id})
              }
            />
          ))}
        </Rows>
      </Section>
      <NearbyDealers brandId={reference.brandId} />
      <AppText variant="caption" color="muted">
        {t('detail.stockNote')}
      </AppText>
    </>
  );
};

interface RowsProps {
  query: ComponentProps<typeof LoadState>['query'];
  emptyText: string;
  children?: ReactNode[];
}

const Rows = ({query, emptyText, children}: RowsProps) =>
  children?.length === 0 ? (
    <Card>
      <AppText variant="detail" color="muted">
        {emptyText}
      </AppText>
    </Card>
  ) : (
    <RowGroup>{children ?? <LoadState query={query} rows={2} />}</RowGroup>
  );
