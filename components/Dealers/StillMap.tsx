import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {scaleWithin} from '../../lib/Helpers/distanceHelper';
import {
  placeLabels,
  placeTiles,
  type MapView,
} from '../../lib/Helpers/mapViewHelper';
import {useDirectory} from '../../lib/Services/dealersService';
import {useCities, useLand} from '../../lib/Services/placesService';
import {useRuntime} from '../../lib/Services/runtimeService';
import {describeDistance} from '../../locales/dealerPhrases';
import {makeStyles, useColors} from '../../styles/theme';
import {space, TOUCH_TARGET} from '../../styles/tokens';
import type {MapPin} from '../../types/nativeMap';
import {AppText} from '../Common/AppText';
import {Tappable} from '../Common/Tappable';

// The coast is right to a kilometre or so. Any closer, it would put shops in the sea.
const LEAST_COAST_KM = 15;
const LEAST_FINE_WORLD_WIDTH = 8000;
const MOST_SCALE_POINTS = 110;

const Land = memo(({view}: {view: MapView}) => {
  const colors = useColors();
  const land = useLand().data;
  if (!land) {
    return null;
  }
  const tiles =
    view.worldWidth > LEAST_FINE_WORLD_WIDTH ? land.fine : land.coarse;
  return (
    <>
      <Path d={`M0 0H${view.width}V${view.height}H0z`} fill={colors.chip} />
      {placeTiles(tiles, view).map(tile => (
        <G
          key={tile.key}
          transform={tile.transform}
          strokeWidth={1 / tile.scale}
          strokeLinejoin="round">
          <Path d={tile.land} fill={colors.page} stroke={colors.page} />
          <Path
            d={tile.borders}
            fill="none"
            stroke={colors.outline}
            strokeOpacity={0.6}
          />
        </G>
      ))}
    </>
  );
});

/** Squares as wide as the scale, by which to judge a walk. */
function gridPath({width, height}: MapView, step: number) {
  const lines = (length: number, draw: (at: number) => string) =>
    Array.from({length: Math.ceil(length / step)}, (_, line) =>
      draw(space.lg + line * step),
    ).join('');
  return (
    lines(width, x => `M${x} 0V${height}`) +
    lines(height, y => `M0 ${y}H${width}`)
  );
}

interface StillMapProps {
  view: MapView;
  pins: MapPin[];
}

/** The app's own map: a picture that needs no signal and no key. */
export const StillMap = ({view, pins}: StillMapProps) => {
  const {t} = useTranslation('dealers');
  const styles = useStyles();
  const colors = useColors();
  const {region} = useRuntime();
  const cities = useCities().data?.largestFirst() ?? [];
  const towns = useDirectory().data?.towns() ?? [];
  const labels = placeLabels(
    cities.concat(towns.map(town => town.city)),
    pins,
    view,
  );
  const scale = scaleWithin(
    MOST_SCALE_POINTS * view.kmPerPoint,
    region.country,
  );
  const scaleWidth = scale.km / view.kmPerPoint;

  return (
    <View style={styles.map}>
      <Svg aria-hidden width={view.width} height={view.height}>
        {view.kmPerPoint * view.width >= LEAST_COAST_KM ? (
          <Land view={view} />
        ) : (
          <Path d={gridPath(view, scaleWidth)} stroke={colors.hairline} />
        )}
      </Svg>
      {labels.map(({name, x, y, width, height}) => (
        <AppText
          key={name}
          variant="caption"
          color="muted"
          isCentered
          allowFontScaling={false}
          style={[
            styles.placed,
            {left: x - width, top: y - height / 2, width: width * 2},
          ]}>
          {name}
        </AppText>
      ))}
      <View style={styles.legend}>
        <View>
          <AppText variant="caption" color="muted" isFigure>
            {describeDistance(scale)}
          </AppText>
          <View style={[styles.scale, {width: scaleWidth}]} />
        </View>
        <AppText variant="caption" color="muted" allowFontScaling={false}>
          {t('pins.credit')}
        </AppText>
      </View>
      {pins.map(({key, label, face, onPress, ...spot}) => {
        const {x, y} = view.pointOf(spot);
        const style = [
          styles.placed,
          {left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2},
        ];
        return onPress ? (
          <Tappable
            key={key}
            aria-label={label}
            onPress={onPress}
            style={style}>
            {face}
          </Tappable>
        ) : (
          <View
            key={key}
            accessible
            role="img"
            aria-label={label}
            style={style}>
            {face}
          </View>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  map: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  placed: {position: 'absolute'},
  legend: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  scale: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.muted,
  },
}));
