import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {mergeRounds} from '../../lib/Helpers/marketMergeHelper';
import {useIsOffline} from '../../lib/Services/connectionService';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import type {MarketSort} from '../../types/market';
import {AppText} from '../Common/AppText';
import {ChipWrap} from '../Common/Chip';
import {Icon} from '../Common/Icon';
import {Tappable} from '../Common/Tappable';

interface ResultNotesProps {
  results: ReturnType<typeof mergeRounds>;
  sort: MarketSort;
  onRetry(): void;
  onShowUnconfirmed(): void;
}

/** Above the results: how many there are, and what is missing from them. */
export const ResultNotes = ({
  results: {listings, hiddenCount, unavailable, nextPages},
  sort,
  onRetry,
  onShowUnconfirmed,
}: ResultNotesProps) => {
  const {t} = useTranslation('market');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const count = listings.length;
  const summary = [
    count > 0 && t(nextPages ? 'results.countSoFar' : 'results.count', {count}),
    sort === 'newest' &&
      listings.some(({rank}) => rank === null) &&
      t('results.undated'),
    isOffline && t('start.offlineTitle'),
  ].filter(Boolean);

  return (
    <View style={styles.notes}>
      <ChipWrap>
        {unavailable.map(source => (
          <Tappable
            key={source}
            disabled={isOffline}
            onPress={onRetry}
            style={styles.target}>
            <View style={styles.chip}>
              <AppText variant="label" color="onNotice">
                {t('results.unavailable')}
              </AppText>
              <AppText variant="detail" color="onNotice">
                {t(`sources.${source}`)}
              </AppText>
              <Icon icon={faRotateRight} color="onNotice" size={12} />
            </View>
          </Tappable>
        ))}
      </ChipWrap>
      {summary.length > 0 && (
        <AppText aria-live="polite" variant="caption" color="muted">
          {summary.join(' · ')}
        </AppText>
      )}
      {hiddenCount > 0 && (
        <Tappable
          onPress={onShowUnconfirmed}
          style={[styles.target, styles.last]}>
          <AppText variant="label" color="action">
            {t('results.showUnconfirmed', {count: hiddenCount})}
          </AppText>
        </Tappable>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  notes: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  target: {justifyContent: 'center', maxWidth: '100%'},
  last: {marginVertical: -space.sm},
  chip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: colors.notice,
  },
}));
