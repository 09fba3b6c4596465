import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useRelatedNews} from '../../lib/Services/relatedNewsService';
import {RowGroup} from '../Common/Card';
import {HeadlineRow} from '../Common/HeadlineRow';
import {Section} from '../Common/Section';
import {SectionState} from '../Common/SectionState';

interface RelatedNewsProps {
  subject: {brandId: string} | {referenceId: string};
  title: string;
  emptyHint: string;
}

export const RelatedNews = ({subject, title, emptyHint}: RelatedNewsProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useRelatedNews(subject);
  return query.data?.length ? (
    <Section
      title={title}
      action={{
        label: t('seeAll'),
        onPress: () => navigation.navigate('NewsSearch', subject),
      }}>
      <RowGroup>
        {query.data.map(item => (
          <HeadlineRow
            key={item.id}
            item={item}
            onPress={() => navigation.navigate('NewsDetail', {itemId: item.id})}
          />
        ))}
      </RowGroup>
    </Section>
  ) : (
    <Section title={title}>
      <SectionState query={query} emptyHint={emptyHint} />
    </Section>
  );
};
