import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatMoney} from '../../lib/Helpers/moneyHelper';
import {describeDay} from '../../locales/pricePhrases';
import {space} from '../../styles/tokens';
import {MARKET_SOURCES} from '../../types/listing';
import {
  LEAST_SAMPLES,
  type LeftOutReason,
  type PriceCheck,
  type Quote,
} from '../../types/prices';
import {AppText} from '../Common/AppText';
import {Card, Divider} from '../Common/Card';
import {Section} from '../Common/Section';
import {FigureRow} from './FigureRow';

interface SampleSectionProps {
  quote: Quote;
}

/** What went into the latest median, and what was kept out of it. */
export const SampleSection = ({quote}: SampleSectionProps) => {
  const {t} = useTranslation('trends');
  const {latest, median, check, locale} = quote;
  if (!latest && !check) {
    return null;
  }
  // The whole day's sample converts at the rate that its median did.
  const write = (usd: number | null) =>
    usd && latest && median
      ? formatMoney(
          {...median, amount: (usd * median.amount) / latest.medianUsd},
          locale,
        )
      : null;
  return (
    <Section title={t('sample.title')}>
      <Card>
        {latest && (
          <>
            <FigureRow
              figures={[
                {label: t('sample.low'), value: write(latest.lowUsd)},
                {label: t('sample.high'), value: write(latest.highUsd)},
                {label: t('sample.count'), value: String(latest.sampleCount)},
              ]}
            />
            {latest.lowerQuartileUsd !== null &&
              latest.upperQuartileUsd !== null && (
                <Tally
                  label={t('middleHalf')}
                  value={`${write(latest.lowerQuartileUsd)}–${write(
                    latest.upperQuartileUsd,
                  )}`}
                />
              )}
            {MARKET_SOURCES.filter(source => latest.sourceCounts[source]).map(
              source => (
                <Tally
                  key={source}
                  label={t(`sample.from.${source}`)}
                  value={latest.sourceCounts[source]}
                />
              ),
            )}
          </>
        )}
        {latest && check && <Divider />}
        {check && <LeftOut check={check} />}
      </Card>
    </Section>
  );
};

const LeftOut = ({check}: {check: PriceCheck}) => {
  const {t} = useTranslation('trends');
  const day = describeDay(check.day);
  const reasons = (
    Object.entries(check.leftOut) as [LeftOutReason, number][]
  ).sort((a, b) => b[1] - a[1]);
  return (
    <>
      {check.outcome !== 'stored' && (
        <AppText variant="detail">
          {t(`sample.${check.outcome}`, {
            day,
            kept: check.kept,
            least: LEAST_SAMPLES,
          })}
        </AppText>
      )}
      <AppText variant="label">
        {t('sample.leftOut', {
          day,
          count: reasons.reduce((sum, [, count]) => sum + count, 0),
        })}
      </AppText>
      {reasons.map(([reason, count]) => (
        <Tally
          key={reason}
          label={t(`sample.reasons.${reason}`)}
          value={count}
        />
      ))}
    </>
  );
};

const Tally = ({label, value}: {label: string; value?: string | number}) => (
  <View accessible style={styles.tally}>
    <AppText variant="detail" color="muted" style={styles.label}>
      {label}
    </AppText>
    <AppText variant="detail" isFigure style={styles.value}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  tally: {flexDirection: 'row', gap: space.md},
  label: {flex: 1},
  value: {maxWidth: '65%', textAlign: 'right'},
});
