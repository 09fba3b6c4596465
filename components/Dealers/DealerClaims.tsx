import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCatalogue} from '../../lib/Services/catalogueService';
import {space} from '../../styles/tokens';
import type {Dealer, Manifest} from '../../types/dealer';
import {AppText} from '../Common/AppText';
import {RowGroup} from '../Common/Card';
import {Chip, ChipWrap} from '../Common/Chip';
import {Section} from '../Common/Section';

interface DealerClaimsProps {
  dealer: Dealer;
  sources: Manifest['sources'];
}

const describeDay = (day: string) =>
  new Date(day).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });

export const DealerClaims = ({dealer, sources}: DealerClaimsProps) => {
  const {t} = useTranslation('dealers');
  const navigation = useNavigation();
  const brandById = useCatalogue().data?.brandById;
  const claims = sources
    .flatMap(({name, checkedOn}) =>
      dealer.claims
        .filter(claim => claim.source === name)
        .map(claim => ({...claim, checkedOn})),
    )
    .sort((a, b) => b.checkedOn.localeCompare(a.checkedOn));

  return (
    <Section
      title={t(dealer.brandIds.length > 0 ? 'detail.authorised' : 'noBrand')}>
      <RowGroup>
        {claims.map(({source, brandIds, checkedOn}) => (
          <View key={source} style={styles.claim}>
            <ChipWrap>
              {brandIds
                .flatMap(id => brandById?.get(id) ?? [])
                .map(({id, name}) => (
                  <Chip
                    key={id}
                    role="button"
                    label={name}
                    isSelected
                    onPress={() =>
                      navigation.navigate('BrandDetail', {brandId: id})
                    }
                  />
                ))}
            </ChipWrap>
            <AppText variant="caption" color="muted" style={styles.source}>
              {t(brandIds.length > 0 ? 'detail.claim' : 'detail.detailsOnly', {
                source: brandById?.get(source)?.name ?? source,
                day: describeDay(checkedOn),
              })}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  claim: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  source: {paddingVertical: space.xs},
});
