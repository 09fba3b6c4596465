import {faGem} from '@fortawesome/free-solid-svg-icons/faGem';
import {faGlobe} from '@fortawesome/free-solid-svg-icons/faGlobe';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {faTowerBroadcast} from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCatalogue} from '../../lib/Services/catalogueService';
import {useIsOffline} from '../../lib/Services/connectionService';
import {useCurrency} from '../../lib/Services/settingsService';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {MARKET_SOURCES} from '../../types/listing';
import {AppText} from '../Common/AppText';
import {Card, RowGroup} from '../Common/Card';
import {Chip, ChipWrap} from '../Common/Chip';
import {EmptyState} from '../Common/EmptyState';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {Page} from '../Common/Page';
import {Section} from '../Common/Section';
import {MarketCredits} from '../Modals/MarketCredits';

const SOURCE_ICONS = {ebay: faGlobe, etsy: faGem, rakuten: faStore};
// From a few hundred to five figures, so that there is a start for every budget.
const CLASSICS = [
  'rolex-126610ln',
  'omega-310-30-42-50-01-002',
  'cartier-wsta0041',
  'tudor-79030n',
  'seiko-spb121',
];

interface MarketStartProps {
  onSearch(text: string): void;
}

/** What Market shows before a search. */
export const MarketStart = ({onSearch}: MarketStartProps) => {
  const {t} = useTranslation('market');
  const styles = useStyles();
  const currency = useCurrency();
  const isOffline = useIsOffline();
  const catalogue = useCatalogue().data;

  if (isOffline) {
    return (
      <EmptyState
        icon={faTowerBroadcast}
        title={t('start.offlineTitle')}
        hint={t('start.offlineHint')}
      />
    );
  }

  const brandName = (id: string) => catalogue?.brandById.get(id)?.name ?? '';
  const classics = CLASSICS.flatMap(
    id => catalogue?.referenceById.get(id) ?? [],
  );
  const brands = [
    ...new Set(catalogue?.references.map(({brandId}) => brandName(brandId))),
  ];

  return (
    <Page keyboardDismissMode="on-drag">
      <Card>
        <AppText role="heading" variant="title">
          {t('start.title')}
        </AppText>
        <AppText variant="detail" color="muted">
          {t('start.hint', {currency})}
        </AppText>
        <View style={styles.sources}>
          {MARKET_SOURCES.map(source => (
            <View key={source} style={styles.source}>
              <Icon icon={SOURCE_ICONS[source]} color="accent" size={18} />
              <AppText variant="label">{t(`sources.${source}`)}</AppText>
              <AppText variant="caption" color="muted" isCentered>
                {t(`start.stock.${source}`)}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
      {classics.length > 0 && (
        <Section title={t('start.watches')}>
          <RowGroup>
            {classics.map(({id, brandId, name, refNumber}) => (
              <ListRow
                key={id}
                icon={faMagnifyingGlass}
                title={`${brandName(brandId)} ${name}`}
                hint={refNumber}
                onPress={() => onSearch(`${brandName(brandId)} ${refNumber}`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {brands.length > 0 && (
        <Section title={t('start.brands')}>
          <ChipWrap>
            {brands.map(name => (
              <Chip
                key={name}
                role="button"
                label={name}
                onPress={() => onSearch(name)}
              />
            ))}
          </ChipWrap>
        </Section>
      )}
      <MarketCredits sources={MARKET_SOURCES} />
    </Page>
  );
};

const useStyles = makeStyles(colors => ({
  sources: {flexDirection: 'row', gap: space.sm, marginTop: space.xs},
  source: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}));
