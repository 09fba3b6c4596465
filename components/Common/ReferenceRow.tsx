import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {formatMoney} from '../../lib/Helpers/moneyHelper';
import {CHANGE_DAYS, namedSpanOf} from '../../lib/Helpers/quoteHelper';
import {describeDay} from '../../locales/pricePhrases';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import type {Quote} from '../../types/prices';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {ChangeText} from './ChangeText';
import {Sparkline} from './Sparkline';
import {Tappable} from './Tappable';

const NARROW_SCREEN = 360;

interface ReferenceRowProps {
  quote: Quote;
  onPress(): void;
  /** For lists that mix brands. */
  showsBrand?: boolean;
  /** A control beside the row. */
  trailing?: ReactNode;
  /** More lines below the figures. */
  children?: ReactNode;
}

export const ReferenceRow = ({
  quote,
  onPress,
  showsBrand,
  trailing,
  children,
}: ReferenceRowProps) => {
  const {t} = useTranslation(['trends', 'common']);
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN;
  const {reference, median, change} = quote;
  return (
    <View style={styles.row}>
      <Tappable
        onPress={onPress}
        style={[styles.body, !trailing && styles.lastInRow]}>
        <View style={styles.line}>
          <View style={styles.names}>
            <AppText variant="label" numberOfLines={3}>
              {showsBrand ? `${quote.brandName} ` : ''}
              {reference.name}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {[reference.refNumber, ...reference.nicknames.slice(0, 1)].join(
                ' · ',
              )}
            </AppText>
            <QuoteBadges quote={quote} />
          </View>
          {change && (
            <Sparkline
              trail={quote.trail}
              direction={change.direction}
              width={isNarrow ? 36 : 56}
            />
          )}
          {median ? (
            <View style={styles.figures}>
              {quote.isApproximate && (
                <AppText variant="caption" color="muted">
                  {t('common:approximate')}
                </AppText>
              )}
              <AppText variant="headline" isFigure>
                {formatMoney(median, quote.locale)}
              </AppText>
              <ChangeText change={change} variant="caption" />
              {change && namedSpanOf(change) !== CHANGE_DAYS && (
                <AppText variant="caption" color="muted">
                  {t('span', {count: change.days})}
                </AppText>
              )}
            </View>
          ) : (
            <AppText variant="caption" color="muted">
              {t('noPrice')}
            </AppText>
          )}
        </View>
        {children}
      </Tappable>
      {trailing}
    </View>
  );
};

/** Warns of a figure that rests on few listings, or is old. */
export const QuoteBadges = ({quote}: {quote: Quote}) => {
  const {t} = useTranslation('trends');
  const styles = useStyles();
  const {latest, isThin, isStale} = quote;
  return latest && (isThin || isStale) ? (
    <View style={styles.badges}>
      {isThin && <Badge tone="neutral" label={t('thin')} />}
      {isStale && (
        <Badge
          tone="notice"
          label={t('stale', {day: describeDay(latest.day)})}
        />
      )}
    </View>
  ) : null;
};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
  },
  body: {
    flex: 1,
    gap: space.sm,
    paddingVertical: space.md,
    paddingLeft: space.lg,
  },
  lastInRow: {paddingRight: space.lg},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  names: {flex: 1, gap: 2},
  figures: {alignItems: 'flex-end', minWidth: 76},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
}));
