import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {partsOfDay} from '../../lib/Helpers/dayHelper';
import type {ChartLayout} from '../../lib/Helpers/priceChartHelper';
import {describeDay, monthName} from '../../locales/pricePhrases';
import {useColors} from '../../styles/theme';
import {space, typeScale} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {useChartInks} from './useChartInks';

const DAY_LABEL_WIDTH = 80;
const LABEL_HEIGHT = typeScale.caption.lineHeight;
const DAY_LABELS = {
  day: describeDay,
  month: (day: number) => monthName(partsOfDay(day).month),
  year: (day: number) => String(partsOfDay(day).year),
};
// The labels are placed by measure. The readout above the chart follows the text size.
const LABEL_PROPS = {
  variant: 'caption',
  color: 'muted',
  isFigure: true,
  allowFontScaling: false,
} as const;

interface ChartDrawingProps {
  layout: ChartLayout;
  amountTicks: {amount: number; label: string}[];
  addedDay: number | null;
  targetAmount: number | null;
}

/** Everything that stands still while a finger scrubs. */
export const ChartDrawing = memo(
  ({layout, amountTicks, addedDay, targetAmount}: ChartDrawingProps) => {
    const colors = useColors();
    const inks = useChartInks();
    const {width, height, x, y} = layout;
    const across = (amount: number) => `M0,${y(amount)}H${width}`;
    return (
      <View aria-hidden style={styles.drawing}>
        <Svg width={width} height={height}>
          <Path
            d={amountTicks.map(({amount}) => across(amount)).join('')}
            stroke={colors.hairline}
          />
          <Path d={layout.band} {...inks.band} />
          {addedDay !== null && (
            <Path d={`M${x(addedDay)},0V${height}`} {...inks.added} />
          )}
          {targetAmount !== null && (
            <Path d={across(targetAmount)} {...inks.target} />
          )}
          <Path d={layout.line} {...inks.median} />
          <Path d={layout.dots} {...inks.median} strokeWidth={6} />
        </Svg>
        {amountTicks.map(({amount, label}) => (
          <AppText
            key={amount}
            {...LABEL_PROPS}
            style={[styles.amount, {top: y(amount) - LABEL_HEIGHT / 2}]}>
            {label}
          </AppText>
        ))}
        <View style={[styles.days, {width}]}>
          {layout.dayTicks.map(({day, unit}) => (
            <AppText
              key={day}
              {...LABEL_PROPS}
              style={
                unit !== 'day' && [
                  styles.month,
                  {left: x(day) - DAY_LABEL_WIDTH / 2},
                ]
              }>
              {DAY_LABELS[unit](day)}
            </AppText>
          ))}
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  drawing: {pointerEvents: 'none'},
  amount: {position: 'absolute', right: 0},
  days: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: space.xs,
  },
  month: {position: 'absolute', width: DAY_LABEL_WIDTH, textAlign: 'center'},
});
