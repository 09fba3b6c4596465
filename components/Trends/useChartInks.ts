import type {PathProps} from 'react-native-svg';
import {useColors} from '../../styles/theme';

/** How each mark is drawn, in the chart and in its legend. */
export function useChartInks() {
  const colors = useColors();
  return {
    median: {
      fill: 'none',
      stroke: colors.action,
      strokeWidth: 1.75,
      strokeLinecap: 'round',
      strokeLinejoin: 'round',
    },
    band: {fill: colors.chip, fillOpacity: 0.8},
    added: {stroke: colors.muted, strokeWidth: 1.5, strokeDasharray: '2 3'},
    target: {stroke: colors.accent, strokeWidth: 1.5, strokeDasharray: '6 4'},
  } satisfies Record<string, PathProps>;
}
