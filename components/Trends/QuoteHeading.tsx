import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatMoney} from '../../lib/Helpers/moneyHelper';
import {namedSpanOf} from '../../lib/Helpers/quoteHelper';
import {describeDay} from '../../locales/pricePhrases';
import {space} from '../../styles/tokens';
import type {Quote} from '../../types/prices';
import {AppText} from '../Common/AppText';
import {ChangeText} from '../Common/ChangeText';
import {QuoteBadges} from '../Common/ReferenceRow';

interface QuoteHeadingProps {
  quote: Quote;
}

export const QuoteHeading = ({quote}: QuoteHeadingProps) => {
  const {t} = useTranslation(['trends', 'common']);
  const {reference, latest, median, change, locale} = quote;
  const sourceCount = Object.keys(latest?.sourceCounts ?? {}).length;
  return (
    <View style={styles.heading}>
      <View>
        <AppText role="heading" variant="title">
          {quote.brandName} {reference.name}
        </AppText>
        <AppText variant="detail" color="muted">
          {[reference.refNumber, ...reference.nicknames].join(' · ')}
        </AppText>
      </View>
      {latest && median ? (
        <View style={styles.price}>
          <View style={styles.line}>
            {quote.isApproximate && (
              <AppText color="muted">{t('common:approximate')}</AppText>
            )}
            <AppText variant="display" isFigure>
              {formatMoney(median, locale)}
            </AppText>
            <View style={styles.line}>
              <ChangeText change={change} amountLocale={locale} />
              {change && (
                <AppText variant="detail" color="muted">
                  {t('span', {count: namedSpanOf(change)})}
                </AppText>
              )}
            </View>
          </View>
          <AppText variant="caption" color="muted">
            {t('detail.basis', {
              listings: t('listings', {count: latest.sampleCount}),
              sources: t('detail.sources', {count: sourceCount}),
              day: describeDay(latest.day),
            })}
          </AppText>
          <QuoteBadges quote={quote} />
        </View>
      ) : (
        <AppText variant="display" color="muted">
          {t('noPrice')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {gap: space.md},
  price: {gap: space.xs},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: space.sm,
  },
});
