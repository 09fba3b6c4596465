import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {whereIs} from '../../locales/dealerPhrases';
import {makeStyles} from '../../styles/theme';
import {space} from '../../styles/tokens';
import type {City} from '../../types/place';
import {AppText} from '../Common/AppText';
import {Segments} from '../Common/Segments';

const LAYOUTS = ['list', 'map'] as const;

export type ResultsLayout = (typeof LAYOUTS)[number];

interface ResultsHeadingProps {
  /** Null for the phone's own position. */
  city: City | null;
  isLocating: boolean;
  layout: ResultsLayout;
  onLayoutChange(layout: ResultsLayout): void;
}

export const ResultsHeading = ({
  city,
  isLocating,
  layout,
  onLayoutChange,
}: ResultsHeadingProps) => {
  const {t} = useTranslation('dealers');
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {city
            ? t('results.nearCity', {city: city.name})
            : t('results.nearYou')}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {city
            ? whereIs(city)
            : t(isLocating ? 'locating' : 'results.nearestFirst')}
        </AppText>
      </View>
      <Segments
        options={LAYOUTS.map(value => ({value, label: t(value)}))}
        value={layout}
        onChange={onLayoutChange}
        style={styles.layouts}
      />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: {flex: 3},
  layouts: {flex: 2},
}));
