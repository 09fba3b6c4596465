import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {countryName} from '../../locales/phrases';
import {space} from '../../styles/tokens';
import type {Brand} from '../../types/catalogue';
import {AppText} from '../Common/AppText';
import {Badge} from '../Common/Badge';
import {Card, Divider} from '../Common/Card';
import {BrandMark} from './BrandMark';

export const BrandProfile = ({brand}: {brand: Brand}) => {
  const {t} = useTranslation('brands');
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <BrandMark name={brand.name} isLarge />
        <View style={styles.names}>
          <AppText role="heading" variant="display">
            {brand.name}
          </AppText>
          <Badge label={t(`categories.${brand.category}`)} />
        </View>
      </View>
      <View style={styles.facts}>
        <Fact label={t('origin')} value={countryName(brand.country)} />
        {brand.founded ? (
          <Fact label={t('founded')} value={brand.founded} />
        ) : null}
      </View>
      <Divider />
      <View style={styles.heritage}>
        <AppText role="heading" variant="headline">
          {t('heritage')}
        </AppText>
        <AppText selectable>{brand.heritage}</AppText>
        <AppText variant="caption" color="muted">
          {t('heritageNote')}
        </AppText>
      </View>
    </Card>
  );
};

interface FactProps {
  label: string;
  value: string | number;
}

const Fact = ({label, value}: FactProps) => (
  <View>
    <AppText variant="caption" color="muted">
      {label}
    </AppText>
    <AppText variant="headline">{value}</AppText>
  </View>
);

const styles = StyleSheet.create({
  card: {gap: space.lg},
  identity: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
  names: {flex: 1, alignItems: 'flex-start', gap: space.xs},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xxl,
    rowGap: space.sm,
  },
  heritage: {gap: space.sm},
});
