import {faLocationArrow} from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import {faShop} from '@fortawesome/free-solid-svg-icons/faShop';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {findNearest, type Directory} from '../../lib/Helpers/directoryHelper';
import {roundDistance} from '../../lib/Helpers/distanceHelper';
import {
  useBrandNames,
  useDirectory,
  useWorldClock,
} from '../../lib/Services/dealersService';
import {useKnownPosition} from '../../lib/Services/positionService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {describeFailure} from '../../locales/phrases';
import {AppText} from '../Common/AppText';
import {RowGroup} from '../Common/Card';
import {DealerSummary} from '../Common/DealerSummary';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';
import {SectionState} from '../Common/SectionState';

const DEALERS_SHOWN = 3;

interface NearbyDealersProps {
  brandId: string;
  note?: string;
}

const NearestRows = ({
  brandId,
  directory,
}: NearbyDealersProps & {directory: Directory}) => {
  const {t} = useTranslation('dealers');
  const navigation = useNavigation();
  const {region} = useRuntime();
  const position = useKnownPosition(false);
  const clock = useWorldClock();
  const [brand] = useBrandNames()([brandId]);
  const count = directory.brandCounts().get(brandId);

  if (!count) {
    return (
      <RowGroup>
        <ListRow
          title={t('results.noData', {brands: brand})}
          hint={t('results.noDataHint')}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {position.data ? (
        findNearest(
          directory,
          position.data,
          {brandIds: [brandId]},
          DEALERS_SHOWN,
        ).map(({dealer, km}) => (
          <DealerSummary
            key={dealer.id}
            dealer={dealer}
            clock={clock}
            distance={roundDistance(km, region.country)}
            onPress={() =>
              navigation.navigate('DealerDetail', {dealerId: dealer.id})
            }
          />
        ))
      ) : (
        <ListRow
          icon={faLocationArrow}
          title={t(position.isFetching ? 'locating' : 'nearMe')}
          hint={position.error ? describeFailure(position.error) : undefined}
          onPress={() => position.refetch()}
        />
      )}
      <ListRow
        icon={faShop}
        title={t('find')}
        hint={t('dealerCount', {count})}
        onPress={() => navigation.navigate('Dealers', {brandId})}
      />
    </RowGroup>
  );
};

/** It asks for the position only when Near me is tapped. */
export const NearbyDealers = ({brandId, note}: NearbyDealersProps) => {
  const {t} = useTranslation();
  const query = useDirectory();
  return (
    <Section title={t('screens.Dealers')}>
      {query.data ? (
        <NearestRows brandId={brandId} directory={query.data} />
      ) : (
        <SectionState query={query} />
      )}
      {note ? (
        <AppText variant="caption" color="muted">
          {note}
        </AppText>
      ) : null}
    </Section>
  );
};
