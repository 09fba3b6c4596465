import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {faHeartCirclePlus} from '@fortawesome/free-solid-svg-icons/faHeartCirclePlus';
import {faShop} from '@fortawesome/free-solid-svg-icons/faShop';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  useChangeFavourite,
  useDirectory,
  useFavouriteDealerIds,
  useWorldClock,
} from '../../lib/Services/dealersService';
import {fullAddressOf} from '../../locales/dealerPhrases';
import {space} from '../../styles/tokens';
import type {ScreenProps} from '../../types/navigation';
import {AppText} from '../Common/AppText';
import {DealerStatus} from '../Common/DealerSummary';
import {EmptyState} from '../Common/EmptyState';
import {IconButton} from '../Common/IconButton';
import {LoadState} from '../Common/LoadState';
import {Page} from '../Common/Page';
import {DealerActions} from './DealerActions';
import {DealerClaims} from './DealerClaims';
import {DealerContact} from './DealerContact';
import {WeekHours} from './WeekHours';

const FavouriteButton = ({dealerId}: {dealerId: string}) => {
  const {t} = useTranslation('dealers');
  const isFavourite = useFavouriteDealerIds().includes(dealerId);
  const changeFavourite = useChangeFavourite();
  return (
    <IconButton
      icon={isFavourite ? faHeart : faHeartCirclePlus}
      color={isFavourite ? 'danger' : 'muted'}
      label={t(isFavourite ? 'detail.removeFavourite' : 'detail.addFavourite')}
      onPress={() => changeFavourite({dealerId, isFavourite: !isFavourite})}
    />
  );
};

export const DealerDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'DealerDetail'>) => {
  const {t} = useTranslation('dealers');
  const query = useDirectory();
  const clock = useWorldClock();
  const dealer = query.data?.dealers.find(
    ({id}) => id === route.params.dealerId,
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => dealer && <FavouriteButton dealerId={dealer.id} />,
    });
  }, [dealer, navigation]);

  // A link may name a dealer that is newer than the stored copy.
  if (!query.data || (!dealer && (query.isFetching || query.error))) {
    return <LoadState query={query} />;
  }
  if (!dealer) {
    return (
      <EmptyState
        icon={faShop}
        title={t('detail.goneTitle')}
        hint={t('detail.goneHint')}
        action={{label: t('find'), onPress: () => navigation.popTo('Dealers')}}
      />
    );
  }
  return (
    <Page>
      <View style={styles.heading}>
        <AppText role="heading" variant="display" selectable>
          {dealer.name}
        </AppText>
        <AppText color="muted" selectable>
          {fullAddressOf(dealer)}
        </AppText>
        <DealerStatus dealer={dealer} clock={clock} />
      </View>
      <DealerActions dealer={dealer} />
      <DealerClaims dealer={dealer} sources={query.data.sources} />
      <WeekHours dealer={dealer} clock={clock} />
      <DealerContact dealer={dealer} />
    </Page>
  );
};

const styles = StyleSheet.create({
  heading: {gap: space.xs},
});
