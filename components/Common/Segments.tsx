import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles} from '../../styles/theme';
import {radius, space} from '../../styles/tokens';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

interface SegmentsProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export const Segments = <Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentsProps<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isChosen && styles.chosen]}>
              <AppText
                variant="label"
                color={isChosen ? 'action' : 'muted'}
                isCentered>
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
  target: {flex: 1, padding: 3},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
  chosen: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}));
