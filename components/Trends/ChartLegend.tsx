import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';
import {useChartInks} from './useChartInks';

const SWATCHES = [
  ['median', 'M1,6H15'],
  ['band', 'M0,1H16V11H0Z'],
  ['added', 'M8,0V12'],
  ['target', 'M0,6H16'],
] as const;

interface ChartLegendProps {
  /** A mark without a label is left out. */
  labels: Record<(typeof SWATCHES)[number][0], string | null>;
}

export const ChartLegend = ({labels}: ChartLegendProps) => {
  const inks = useChartInks();
  return (
    <View style={styles.legend}>
      {SWATCHES.filter(([mark]) => labels[mark]).map(([mark, shape]) => (
        <View key={mark} style={styles.entry}>
          <Svg width={16} height={12}>
            <Path d={shape} {...inks[mark]} />
          </Svg>
          <AppText variant="caption" color="muted" style={styles.label}>
            {labels[mark]}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
  label: {flexShrink: 1},
});
