import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {namedSpanOf} from '../../lib/Helpers/quoteHelper';
import {biggestMovers} from '../../lib/Helpers/watchlistHelper';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import type {Quote} from '../../types/prices';
import {AppText} from '../Common/AppText';
import {ChangeText} from '../Common/ChangeText';
import {Tappable} from '../Common/Tappable';

interface BiggestMoversProps {
  quotes: Quote[];
}

export const BiggestMovers = ({quotes}: BiggestMoversProps) => {
  const {t} = useTranslation('trends');
  const navigation = useNavigation();
  const styles = useStyles();
  const movers = biggestMovers(quotes);
  if (!movers.rise && !movers.fall) {
    return null;
  }
  return (
    <View style={styles.movers}>
      {(['rise', 'fall'] as const).map(direction => {
        const quote = movers[direction];
        return (
          quote?.change && (
            <Tappable
              key={direction}
              style={styles.mover}
              onPress={() =>
                navigation.navigate('ReferenceDetail', {
                  referenceId: quote.reference.id,
                })
              }>
              <AppText variant="caption" color="muted">
                {t(`watchlist.biggest.${direction}`)}
              </AppText>
              <View style={styles.change}>
                <ChangeText change={quote.change} variant="headline" />
                <AppText variant="caption" color="muted">
                  {t('span', {count: namedSpanOf(quote.change)})}
                </AppText>
              </View>
              <AppText variant="label" numberOfLines={2}>
                {quote.brandName} {quote.reference.name}
              </AppText>
            </Tappable>
          )
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  movers: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  mover: {
    flex: 1,
    gap: 2,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  change: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
}));
