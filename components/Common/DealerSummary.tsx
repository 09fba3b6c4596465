import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Distance} from '../../lib/Helpers/distanceHelper';
import {openingOf, type WorldClock} from '../../lib/Helpers/openingHelper';
import {
  describeDistance,
  describeOpening,
  shortAddressOf,
} from '../../locales/dealerPhrases';
import {space} from '../../styles/tokens';
import type {Dealer} from '../../types/dealer';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

interface DealerStatusProps {
  dealer: Dealer;
  clock: WorldClock;
  distance?: Distance;
}

/** How far, and whether it is open, as far as either is known. */
export const DealerStatus = ({dealer, clock, distance}: DealerStatusProps) => {
  const opening = openingOf(dealer, clock);
  return distance || opening ? (
    <View style={styles.status}>
      {distance && (
        <AppText variant="label" isFigure>
          {describeDistance(distance)}
        </AppText>
      )}
      {opening && (
        <AppText variant="label" color={opening.isOpen ? 'rise' : 'onNotice'}>
          {describeOpening(opening)}
        </AppText>
      )}
    </View>
  ) : null;
};

interface DealerSummaryProps extends DealerStatusProps {
  brandNames?: string[];
  onPress(): void;
}

export const DealerSummary = ({
  brandNames,
  onPress,
  ...status
}: DealerSummaryProps) => {
  const {t} = useTranslation('dealers');
  const {dealer} = status;
  return (
    <Tappable onPress={onPress} style={styles.summary}>
      <AppText variant="headline" numberOfLines={2}>
        {dealer.name}
      </AppText>
      <DealerStatus {...status} />
      <AppText variant="detail" color="muted" numberOfLines={2}>
        {shortAddressOf(dealer)}
      </AppText>
      {brandNames && (
        <AppText variant="caption" color="action" numberOfLines={1}>
          {dealer.brandIds.length > 0 ? brandNames.join(' · ') : t('noBrand')}
        </AppText>
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  status: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
});
