import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenOutside} from '../../lib/Services/linksService';
import {space} from '../../styles/tokens';
import type {MarketSource} from '../../types/listing';
import {AppText} from '../Common/AppText';
import {Tappable} from '../Common/Tappable';

const RAKUTEN_DEVELOPERS = 'https://developers.rakuten.com/';

interface MarketCreditsProps {
  sources: readonly MarketSource[];
}

/** The notices that marketplaces require wherever their listings show. */
export const MarketCredits = ({sources}: MarketCreditsProps) => {
  const {t} = useTranslation('market');
  const openOutside = useOpenOutside();
  if (sources.length === 0) {
    return null;
  }
  return (
    <View style={styles.credits}>
      <AppText variant="caption" color="muted">
        {t('credits.notice')}
      </AppText>
      {sources.includes('etsy') && (
        <AppText variant="caption" color="muted">
          {t('credits.etsy')}
        </AppText>
      )}
      {sources.includes('rakuten') && (
        <Tappable
          role="link"
          onPress={() => openOutside(RAKUTEN_DEVELOPERS)}
          style={styles.link}>
          <AppText variant="caption" color="action">
            {t('credits.rakuten')}
          </AppText>
        </Tappable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  credits: {gap: space.sm},
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -space.md,
  },
});
