import {faExpand} from '@fortawesome/free-solid-svg-icons/faExpand';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {NEAR_KM, type NearbyDealer} from '../../lib/Helpers/directoryHelper';
import {fitRegion, viewOf, type Size} from '../../lib/Helpers/mapViewHelper';
import {clusterPins, type Cluster} from '../../lib/Helpers/pinClusterHelper';
import {useIsOffline} from '../../lib/Services/connectionService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import type {Dealer} from '../../types/dealer';
import type {MapPin, MapRegion} from '../../types/nativeMap';
import type {Coordinates} from '../../types/position';
import {AppText} from '../Common/AppText';
import {Chip} from '../Common/Chip';
import type {ResultsProps} from './DealerList';
import {DealerRow} from './DealerRow';
import {OriginFace, PinFace} from './PinFace';
import {StillMap} from './StillMap';

const FITTED_WHEN_NONE_IS_NEAR = 3;
const OUTLIER_FACTOR = 4;
const LEAST_RESULTS_KM = 1;
const LEAST_CLUSTER_KM = 0.15;
// The card's room is kept from the start, so that the map holds still when it opens.
const CARD_HEIGHT = 140;

interface DealerMapProps extends ResultsProps {
  origin: Coordinates;
  originName: string;
}

/** The near ones, without an outlier that would squeeze them all into one pin. */
function dealersToFit(results: NearbyDealer[], selectedId?: string) {
  const near = results.filter(({km}) => km <= NEAR_KM);
  const candidates =
    near.length > 0 ? near : results.slice(0, FITTED_WHEN_NONE_IS_NEAR);
  const usualKm = candidates[Math.floor(candidates.length / 2)]?.km ?? 0;
  return [
    ...candidates.filter(({km}) => km <= Math.max(usualKm, 1) * OUTLIER_FACTOR),
    ...results.filter(({dealer}) => dealer.id === selectedId),
  ].map(({dealer}) => dealer);
}

/** Open now finds its results afresh each minute, which must not pull a dragged map back. */
function useSameRegion({lat, lng, latSpan, lngSpan}: MapRegion) {
  return useMemo(
    () => ({lat, lng, latSpan, lngSpan}),
    [lat, lng, latSpan, lngSpan],
  );
}

const SizedMap = ({
  size,
  origin,
  originName,
  results,
  selectedId,
  onSelect,
  ...rowProps
}: DealerMapProps & {size: Size}) => {
  const {t} = useTranslation('dealers');
  const styles = useStyles();
  const {NativeMap} = useRuntime();
  const isOffline = useIsOffline();
  // A tapped cluster, or else the results with the dealer that the list had selected.
  const [focus, setFocus] = useState<{cluster?: Dealer[]; selectedId?: string}>(
    {selectedId},
  );
  const [dragged, setDragged] = useState<{from: MapRegion; to: MapRegion}>();

  const fitted = useSameRegion(
    focus.cluster
      ? fitRegion(focus.cluster, size, LEAST_CLUSTER_KM)
      : fitRegion(
          [origin, ...dealersToFit(results, focus.selectedId)],
          size,
          LEAST_RESULTS_KM,
        ),
  );
  const clustersIn = useMemo(
    () => clusterPins(results.map(({dealer}) => dealer)),
    [results],
  );
  const isNative = NativeMap && !isOffline;
  const region = isNative && dragged?.from === fitted ? dragged.to : fitted;
  const view = useMemo(() => viewOf(region, size), [region, size]);
  const clusters = useMemo(() => clustersIn(view), [clustersIn, view]);
  const selected = clusters.find(({places}) =>
    places.some(({id}) => id === selectedId),
  );

  function handleCluster({places}: Cluster<Dealer>) {
    const closer = viewOf(fitRegion(places, size, LEAST_CLUSTER_KM), size);
    // Shops in one building never come apart, so their pin opens all their cards.
    const staysWhole = clustersIn(closer).some(cluster =>
      places.every(place => cluster.places.includes(place)),
    );
    onSelect(staysWhole ? places[0]?.id : undefined);
    if (!staysWhole) {
      setFocus({cluster: places});
    }
  }

  function pinOf(cluster: Cluster<Dealer>): MapPin {
    const {lat, lng, places} = cluster;
    const {id, name} = places[0] as Dealer;
    const face = {count: places.length, isSelected: cluster === selected};
    return {
      lat,
      lng,
      key: `${id} ${face.count} ${face.isSelected}`,
      label: face.count > 1 ? t('dealerCount', {count: face.count}) : name,
      face: <PinFace {...face} />,
      onPress: () => handleCluster(cluster),
    };
  }

  const pins = [
    {...origin, key: 'origin', label: originName, face: <OriginFace />},
    ...clusters.map(pinOf),
  ];
  const cards = [
    ...results.filter(({dealer}) => dealer.id === selectedId),
    ...results.filter(
      ({dealer}) =>
        dealer.id !== selectedId && selected?.places.includes(dealer),
    ),
  ];

  return (
    <>
      <View style={size}>
        {isNative ? (
          <NativeMap
            region={fitted}
            pins={pins}
            onRegionChange={to => setDragged({from: fitted, to})}
          />
        ) : (
          <StillMap view={view} pins={pins} />
        )}
        {focus.cluster && (
          <View style={styles.reset}>
            <Chip
              role="button"
              icon={faExpand}
              label={t('pins.reset')}
              onPress={() => setFocus({})}
            />
          </View>
        )}
      </View>
      <ScrollView
        key={selectedId}
        style={styles.cards}
        contentContainerStyle={styles.cardsContent}>
        {cards.length !== 1 && (
          <AppText variant="caption" color="muted" style={styles.hint}>
            {cards.length > 1
              ? t('pins.several', {count: cards.length})
              : t('pins.hint')}
          </AppText>
        )}
        {(cards.length > 0 ? cards : results.slice(0, 1)).map(card => (
          <DealerRow key={card.dealer.id} {...card} {...rowProps} />
        ))}
      </ScrollView>
    </>
  );
};

export const DealerMap = (props: DealerMapProps) => {
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={styles.fill}
      onLayout={({nativeEvent: {layout}}) => {
        const height = Math.max(layout.height - CARD_HEIGHT, layout.height / 2);
        if (layout.width > 0 && height > 0) {
          setSize({width: layout.width, height});
        }
      }}>
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  fill: {flex: 1, overflow: 'hidden'},
  reset: {position: 'absolute', top: 0, left: space.sm},
  cards: {
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  cardsContent: {flexGrow: 1, justifyContent: 'center'},
  hint: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
}));
