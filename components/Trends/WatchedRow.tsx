import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isTargetMet} from '../../lib/Helpers/targetHelper';
import type {WatchedQuote} from '../../lib/Helpers/watchlistHelper';
import {useRateHistory} from '../../lib/Services/ratesService';
import {describeTarget} from '../../locales/pricePhrases';
import {space} from '../../styles/tokens';
import type {Quote} from '../../types/prices';
import type {Target, WatchlistItem} from '../../types/watchlist';
import {AppText} from '../Common/AppText';
import {Badge} from '../Common/Badge';
import {ChangeText} from '../Common/ChangeText';
import {ReferenceRow} from '../Common/ReferenceRow';
import {SwipeRow} from '../Common/SwipeRow';
import {WatchButton} from './WatchButton';

interface WatchedRowProps {
  row: WatchedQuote;
  onRemove(quote: Quote, item: WatchlistItem): void;
}

export const WatchedRow = memo(({row, onRemove}: WatchedRowProps) => {
  const {t} = useTranslation('trends');
  const navigation = useNavigation();
  const {item, quote, sinceAdded} = row;
  const handleRemove = () => onRemove(quote, item);
  return (
    <SwipeRow onRemove={handleRemove}>
      <ReferenceRow
        quote={quote}
        showsBrand
        onPress={() =>
          navigation.navigate('ReferenceDetail', {
            referenceId: item.referenceId,
          })
        }
        trailing={
          <WatchButton quote={quote} isWatched onPress={handleRemove} />
        }>
        <View style={styles.line}>
          <AppText variant="caption" color="muted">
            {t(
              quote.latest ? 'watchlist.sinceAdded' : 'watchlist.awaitingPrice',
            )}
          </AppText>
          {quote.latest && (
            <ChangeText
              change={sinceAdded}
              amountLocale={quote.locale}
              variant="caption"
            />
          )}
        </View>
        {item.target && <TargetLine quote={quote} target={item.target} />}
      </ReferenceRow>
    </SwipeRow>
  );
});

const TargetLine = ({quote, target}: {quote: Quote; target: Target}) => {
  const {t} = useTranslation('trends');
  const rates = useRateHistory(target.currency).data ?? null;
  const isMet = quote.latest && isTargetMet(target, quote.latest, rates);
  const label = describeTarget(target, quote.locale);
  return (
    <View style={styles.line}>
      <AppText variant="caption" color={isMet ? 'accent' : 'muted'}>
        {t(isMet ? 'target.reached' : 'target.short')}
      </AppText>
      <Badge tone={isMet ? 'info' : 'neutral'} label={label} />
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
