import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/tokens';
import {AppText} from './AppText';
import {Tappable} from './Tappable';

interface SectionProps {
  title: string;
  action?: {label: string; onPress(): void};
  children: ReactNode;
}

export const Section = ({title, action, children}: SectionProps) => (
  <View style={styles.section}>
    <View style={styles.heading}>
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color="action">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: space.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  title: {flex: 1},
  action: {justifyContent: 'center', marginVertical: -space.sm},
});
