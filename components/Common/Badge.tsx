import {StyleSheet, View} from 'react-native';
import {useColors} from '../../styles/theme';
import {radius} from '../../styles/tokens';
import {AppText} from './AppText';

const TONES = {
  info: ['chip', 'onChip'],
  notice: ['notice', 'onNotice'],
  neutral: ['sunken', 'muted'],
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
}

export const Badge = ({label, tone = 'info'}: BadgeProps) => {
  const [ground, color] = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: useColors()[ground]}]}>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.sm},
});
