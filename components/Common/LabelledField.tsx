import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {space} from '../../styles/tokens';
import {AppText} from './AppText';
import {FailureText} from './FailureText';

interface LabelledFieldProps {
  label: string;
  hint?: string;
  error?: unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const LabelledField = ({
  label,
  hint,
  error,
  style,
  children,
}: LabelledFieldProps) => (
  <View style={[styles.field, style]}>
    <AppText variant="label">{label}</AppText>
    {children}
    <FailureText error={error} />
    {hint ? (
      <AppText variant="caption" color="muted">
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: space.xs},
});
