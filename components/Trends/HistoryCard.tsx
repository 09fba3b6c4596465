import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CHART_RANGES,
  chartSeriesOf,
  openingRangeOf,
  type ChartRange,
} from '../../lib/Helpers/priceChartHelper';
import {dayInterval} from '../../lib/Helpers/priceLineHelper';
import {usePriceHistory} from '../../lib/Services/priceHistoryService';
import {useRateHistory} from '../../lib/Services/ratesService';
import {useCurrency} from '../../lib/Services/settingsService';
import {LEAST_SAMPLES, type Quote} from '../../types/prices';
import type {WatchlistItem} from '../../types/watchlist';
import {AppText} from '../Common/AppText';
import {Badge} from '../Common/Badge';
import {Card} from '../Common/Card';
import {LoadState} from '../Common/LoadState';
import {Segments} from '../Common/Segments';
import {PriceChart} from './PriceChart';

interface HistoryCardProps {
  quote: Quote;
  item?: WatchlistItem;
}

export const HistoryCard = ({quote, item}: HistoryCardProps) => {
  const {t} = useTranslation('trends');
  const currency = useCurrency();
  const rates = useRateHistory(currency).data ?? null;
  const stored = usePriceHistory(quote.reference.id, Boolean(item));
  const [chosenRange, setChosenRange] = useState<ChartRange | null>(null);
  const {latest} = quote;

  // The offline copy of a chart can be a night behind the list's.
  const history = useMemo(
    () =>
      stored.data && latest && latest.day > dayInterval(stored.data)[1]
        ? [...stored.data, latest]
        : stored.data,
    [latest, stored.data],
  );
  const range = chosenRange ?? openingRangeOf(history ?? []);
  const series = useMemo(
    () => history && chartSeriesOf(history, range, rates),
    [history, range, rates],
  );

  if (!history) {
    return (
      <Card>
        <LoadState query={stored} rows={4} />
      </Card>
    );
  }
  if (history.length < 2) {
    return (
      <Card>
        <AppText role="heading" variant="headline">
          {t('chart.notEnough')}
        </AppText>
        <AppText variant="detail" color="muted">
          {t('chart.notEnoughHint', {least: LEAST_SAMPLES})}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <Segments<ChartRange>
        options={CHART_RANGES.map(value => ({
          value,
          label: t(`chart.ranges.${value}`),
        }))}
        value={range}
        onChange={setChosenRange}
      />
      {series && series.currency !== currency && (
        <Badge tone="notice" label={t('chart.inDollars', {currency})} />
      )}
      {series ? (
        <PriceChart series={series} locale={quote.locale} item={item} />
      ) : (
        <AppText variant="detail" color="muted">
          {t('chart.emptyRange')}
        </AppText>
      )}
    </Card>
  );
};
