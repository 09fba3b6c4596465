import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {dayAt} from '../../lib/Helpers/dayHelper';
import {convert, formatMoney} from '../../lib/Helpers/moneyHelper';
import {
  amountAxisOf,
  layOutChart,
  type ChartSeries,
} from '../../lib/Helpers/priceChartHelper';
import {rateOn} from '../../lib/Helpers/rateHistoryHelper';
import {useRateHistory} from '../../lib/Services/ratesService';
import {
  describeDay,
  describeFullDay,
  describeTarget,
} from '../../locales/pricePhrases';
import {space} from '../../styles/tokens';
import type {Target, WatchlistItem} from '../../types/watchlist';
import {ChartDrawing} from './ChartDrawing';
import {ChartLegend} from './ChartLegend';
import {ChartScrubber} from './ChartScrubber';
import {FigureRow} from './FigureRow';

const PLOT_HEIGHT = 180;
const LABEL_CHARACTER_WIDTH = 7.2;

interface PriceChartProps {
  series: ChartSeries;
  locale: string;
  item?: WatchlistItem;
}

/** Where a target lies on a chart that may be in another currency, at today's rates. */
function useTargetAmount(target: Target | null, currency: string) {
  const own = useRateHistory(target?.currency ?? currency).data;
  const charted = useRateHistory(currency).data;
  const perUsd = Object.fromEntries(
    [own, charted].flatMap(rates =>
      rates ? [[rates.currency, rateOn(rates, dayAt(Date.now())) ?? 0]] : [],
    ),
  );
  return (target && convert(target, currency, perUsd)?.amount) ?? null;
}

export const PriceChart = ({series, locale, item}: PriceChartProps) => {
  const {t} = useTranslation('trends');
  const [width, setWidth] = useState(0);
  const {currency} = series;
  const target = item?.target ?? null;
  const targetAmount = useTargetAmount(target, currency);
  const write = useCallback(
    (amount: number) => formatMoney({amount, currency}, locale),
    [currency, locale],
  );

  const {layout, amountTicks, isTargetInView} = useMemo(() => {
    const axis = amountAxisOf(series, targetAmount);
    const gutter = write(axis.high).length * LABEL_CHARACTER_WIDTH;
    return {
      layout: layOutChart(series, axis, {
        width: width - gutter,
        height: PLOT_HEIGHT,
      }),
      amountTicks: axis.ticks.map(amount => ({amount, label: write(amount)})),
      isTargetInView:
        targetAmount !== null &&
        targetAmount >= axis.low &&
        targetAmount <= axis.high,
    };
  }, [series, targetAmount, width, write]);

  const [firstDay, lastDay] = layout.days;
  const addedDay =
    item && dayAt(item.addedAt) >= firstDay ? dayAt(item.addedAt) : null;

  return (
    <View
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ChartScrubber
        series={series}
        layout={layout}
        locale={locale}
        write={write}>
        {layout.width > 0 && (
          <ChartDrawing
            layout={layout}
            amountTicks={amountTicks}
            addedDay={addedDay && Math.min(addedDay, lastDay)}
            targetAmount={isTargetInView ? targetAmount : null}
          />
        )}
      </ChartScrubber>
      <ChartLegend
        labels={{
          median: t('chart.median'),
          band: layout.band ? t('middleHalf') : null,
          added: addedDay
            ? t('chart.added', {day: describeDay(addedDay)})
            : null,
          target:
            target &&
            t(isTargetInView ? 'chart.target' : 'chart.targetOutOfView', {
              target: describeTarget(target, locale),
            }),
        }}
      />
      <FigureRow
        figures={(['low', 'high'] as const).map(end => ({
          label: t(`chart.${end}`),
          value: write(series[end].median),
          note: describeFullDay(series[end].day),
        }))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: space.md},
});
