import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import type {Recommendation} from '../../types/finder';
import {AppText} from '../Common/AppText';
import {Badge} from '../Common/Badge';

const NAMED_SPECS = [
  'caseMaterial',
  'dialColour',
  'bracelet',
  'movement',
] as const;

interface RecommendedWatchProps {
  watch: Recommendation;
}

export const RecommendedWatch = ({watch}: RecommendedWatchProps) => {
  const {t} = useTranslation(['finder', 'market']);
  const {specs} = watch;
  const facts = [
    specs.caseSizeMm && t('units.size', {size: specs.caseSizeMm}),
    ...NAMED_SPECS.map(name => {
      const value = specs[name];
      return (
        value &&
        t(`market:chosen.${name}`, {value: t(`market:values.${value}`)})
      );
    }),
    specs.waterResistanceM && t('units.depth', {depth: specs.waterResistanceM}),
    ...specs.complications.map(name => t(`complications.${name}`)),
  ];
  return (
    <View style={styles.watch}>
      <View>
        <AppText role="heading" variant="title">
          {watch.referenceName}
        </AppText>
        <AppText variant="detail" color="muted" selectable>
          {t('result.reference', {refNumber: watch.refNumber})}
        </AppText>
      </View>
      <AppText>{watch.reason}</AppText>
      <View style={styles.facts}>
        {facts.map(fact =>
          fact ? <Badge key={fact} tone="neutral" label={fact} /> : null,
        )}
      </View>
      <AppText variant="caption" color="muted">
        {t('result.fromModel')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  watch: {gap: space.md, padding: space.lg},
  facts: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
