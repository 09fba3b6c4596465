import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import type {
  ChartLayout,
  ChartPoint,
  ChartSeries,
} from '../../lib/Helpers/priceChartHelper';
import {describeFullDay, describePercent} from '../../locales/pricePhrases';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {ChangeText} from '../Common/ChangeText';

const KNOB_SIZE = 12;
const DAY_AXIS_HEIGHT = 20;

interface ChartScrubberProps {
  series: ChartSeries;
  layout: ChartLayout;
  locale: string;
  write(amount: number): string;
  /** The drawing, which a moving finger does not render again. */
  children: ReactNode;
}

/** Reads out the point under the finger, and otherwise the change over the period. */
export const ChartScrubber = ({
  series,
  layout,
  locale,
  write,
  children,
}: ChartScrubberProps) => {
  const {t} = useTranslation('trends');
  const styles = useStyles();
  const [point, setPoint] = useState<ChartPoint>();
  const handleTouch = ({x}: {x: number}) => setPoint(layout.pointAt(x));
  const scrub = usePanGesture({
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onBegin: handleTouch,
    onUpdate: handleTouch,
    onFinalize: () => setPoint(undefined),
  });
  const [from, to] = layout.days.map(describeFullDay);
  const {low, high, change} = series;

  return (
    <View style={styles.scrubber}>
      {point ? (
        <View>
          <AppText variant="label" isFigure numberOfLines={1}>
            {t('chart.reading', {
              amount: write(point.median),
              day: describeFullDay(point.day),
            })}
          </AppText>
          <AppText variant="caption" color="muted" isFigure numberOfLines={1}>
            {t('listings', {count: point.sampleCount})}
            {point.middleHalf &&
              t('chart.readingBand', {
                span: point.middleHalf.map(write).join('–'),
              })}
          </AppText>
        </View>
      ) : (
        <View>
          <ChangeText change={change} amountLocale={locale} />
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {t('chart.period', {from, to})}
          </AppText>
        </View>
      )}
      <GestureDetector gesture={scrub} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={t('chart.summary', {
            from,
            to,
            change: change ? describePercent(change) : t('noTrend'),
            low: write(low.median),
            lowDay: describeFullDay(low.day),
            high: write(high.median),
            highDay: describeFullDay(high.day),
          })}
          style={{height: layout.height + DAY_AXIS_HEIGHT}}>
          {children}
          {point && (
            <View
              style={[
                styles.cursor,
                {
                  height: layout.height,
                  transform: [{translateX: layout.x(point.day)}],
                },
              ]}>
              <View
                style={[
                  styles.knob,
                  {transform: [{translateY: layout.y(point.median)}]},
                ]}
              />
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  scrubber: {gap: space.sm},
  cursor: {
    position: 'absolute',
    width: 1,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    margin: -KNOB_SIZE / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.action,
  },
}));
