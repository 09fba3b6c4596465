import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {sparklinePath} from '../../lib/Helpers/priceLineHelper';
import {useColors} from '../../styles/theme';
import type {Change, DatedAmount} from '../../types/prices';

const HEIGHT = 28;

interface SparklineProps {
  trail: DatedAmount[];
  direction: Change['direction'];
  width: number;
}

export const Sparkline = ({trail, direction, width}: SparklineProps) => (
  <View aria-hidden>
    <Svg width={width} height={HEIGHT}>
      <Path
        d={sparklinePath(trail, width, HEIGHT)}
        fill="none"
        stroke={useColors()[direction === 'flat' ? 'outline' : direction]}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);
