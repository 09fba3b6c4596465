import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';

interface NearbyDealersProps {
  brandId: string;
}

export const NearbyDealers = ({brandId}: NearbyDealersProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('screens.Dealers')}>
      <RowGroup>
        <ListRow
          icon={faLocationDot}
          title={t('more.hints.Dealers')}
          onPress={() => navigation.navigate('Dealers', {brandId})}
        />
      </RowGroup>
    </Section>
  );
};
