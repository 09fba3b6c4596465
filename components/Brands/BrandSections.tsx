import {faTags} from '@fortawesome/free-solid-svg-icons/faTags';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useBrandPosts} from '../../lib/Services/postsService';
import {useQuotes} from '../../lib/Services/trendsService';
import type {Brand} from '../../types/catalogue';
import {Button} from '../Common/Button';
import {RowGroup} from '../Common/Card';
import {PhotoGrid} from '../Common/PhotoGrid';
import {ReferenceRow} from '../Common/ReferenceRow';
import {Section} from '../Common/Section';
import {SectionState} from '../Common/SectionState';

const REFERENCES_AT_FIRST = 4;

interface BrandSectionProps {
  brand: Brand;
}

export const BrandReferences = ({brand}: BrandSectionProps) => {
  const {t} = useTranslation('brands');
  const navigation = useNavigation();
  const query = useQuotes();
  const [showsAll, setShowsAll] = useState(false);
  const quotes = [...(query.data?.values() ?? [])].filter(
    ({reference}) => reference.brandId === brand.id,
  );
  const shown = showsAll ? quotes : quotes.slice(0, REFERENCES_AT_FIRST);
  return (
    <Section title={t('references')}>
      {quotes.length > 0 ? (
        <RowGroup>
          {shown.map(quote => (
            <ReferenceRow
              key={quote.reference.id}
              quote={quote}
              onPress={() =>
                navigation.navigate('ReferenceDetail', {
                  referenceId: quote.reference.id,
                })
              }
            />
          ))}
          {shown.length < quotes.length && (
            <Button
              kind="quiet"
              label={t('showAllReferences', {count: quotes.length})}
              onPress={() => setShowsAll(true)}
            />
          )}
        </RowGroup>
      ) : (
        <SectionState query={query} emptyHint={t('noReferences')} />
      )}
      <Button
        kind="secondary"
        icon={faTags}
        label={t('listings')}
        onPress={() =>
          navigation.navigate(
            'Tabs',
            {screen: 'Market', params: {query: brand.name}},
            {pop: true},
          )
        }
      />
    </Section>
  );
};

export const BrandPosts = ({brand}: BrandSectionProps) => {
  const {t} = useTranslation('brands');
  const navigation = useNavigation();
  const query = useBrandPosts(brand.id);
  return (
    <Section title={t('posts')}>
      {query.data?.length ? (
        <PhotoGrid
          photos={query.data}
          onPress={postId => navigation.navigate('PostDetail', {postId})}
        />
      ) : (
        <SectionState query={query} emptyHint={t('noPosts')} />
      )}
    </Section>
  );
};
