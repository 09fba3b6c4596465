import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import {AppText} from '../Common/AppText';

interface FigureRowProps {
  figures: {label: string; value: string | null; note?: string}[];
}

/** Labelled figures side by side. One with no value is left out. */
export const FigureRow = ({figures}: FigureRowProps) => (
  <View style={styles.row}>
    {figures
      .filter(({value}) => value)
      .map(({label, value, note}) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
          <AppText variant="headline" isFigure>
            {value}
          </AppText>
          {note ? (
            <AppText variant="caption" color="muted">
              {note}
            </AppText>
          ) : null}
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  figure: {flexGrow: 1},
});
