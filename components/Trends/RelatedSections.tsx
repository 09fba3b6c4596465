import {useTranslation} from 'react-i18next';
import {useReferenceListings} from '../../lib/Services/marketService';
import type {Reference} from '../../types/catalogue';
import {RowGroup} from '../Common/Card';
import {Section} from '../Common/Section';
import {SectionState} from '../Common/SectionState';
import {ListingLink} from '../Modals/ListingLink';
import {MarketCredits} from '../Modals/MarketCredits';
import {NearbyDealers} from '../Modals/NearbyDealers';
import {RelatedNews} from '../Modals/RelatedNews';

const LISTINGS_SHOWN = 3;

interface RelatedSectionsProps {
  reference: Reference;
}

export const RelatedSections = ({reference}: RelatedSectionsProps) => {
  const {t} = useTranslation('trends');
  const query = useReferenceListings(reference);
  const listings = query.data?.slice(0, LISTINGS_SHOWN) ?? [];
  return (
    <>
      <Section title={t('detail.listings')}>
        {listings.length > 0 ? (
          <RowGroup>
            {listings.map(listing => (
              <ListingLink key={listing.id} listing={listing} />
            ))}
          </RowGroup>
        ) : (
          <SectionState query={query} emptyHint={t('detail.noListings')} />
        )}
        <MarketCredits sources={listings.map(({source}) => source)} />
      </Section>
      <RelatedNews
        subject={{referenceId: reference.id}}
        title={t('detail.news')}
        emptyHint={t('detail.noNews')}
      />
      <NearbyDealers brandId={reference.brandId} note={t('detail.stockNote')} />
    </>
  );
};
