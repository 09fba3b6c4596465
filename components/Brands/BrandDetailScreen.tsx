import {faBookOpen} from '@fortawesome/free-solid-svg-icons/faBookOpen';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useCatalogue} from '../../lib/Services/catalogueService';
import type {ScreenProps} from '../../types/navigation';
import {EmptyState} from '../Common/EmptyState';
import {LoadState} from '../Common/LoadState';
import {Page} from '../Common/Page';
import {NearbyDealers} from '../Modals/NearbyDealers';
import {RelatedNews} from '../Modals/RelatedNews';
import {BrandProfile} from './BrandProfile';
import {BrandPosts, BrandReferences} from './BrandSections';

export const BrandDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'BrandDetail'>) => {
  const {t} = useTranslation('brands');
  const catalogue = useCatalogue();
  const brand = catalogue.data?.brandById.get(route.params.brandId);
  useLayoutEffect(() => {
    if (brand) {
      navigation.setOptions({title: brand.name});
    }
  }, [brand, navigation]);

  if (!catalogue.data) {
    return <LoadState query={catalogue} />;
  }
  if (!brand) {
    return (
      <EmptyState
        icon={faBookOpen}
        title={t('missingTitle')}
        hint={t('missingHint')}
        action={{label: t('browse'), onPress: () => navigation.popTo('Brands')}}
      />
    );
  }
  return (
    <Page key={brand.id}>
      <BrandProfile brand={brand} />
      <BrandReferences brand={brand} />
      <NearbyDealers brandId={brand.id} />
      <RelatedNews
        subject={{brandId: brand.id}}
        title={t('news')}
        emptyHint={t('noNews')}
      />
      <BrandPosts brand={brand} />
    </Page>
  );
};
