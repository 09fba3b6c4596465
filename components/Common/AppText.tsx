import {StyleSheet, Text, type TextProps} from 'react-native';
import {useColors} from '../../styles/theme';
import {typeScale, type ColorName} from '../../styles/tokens';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  /** Tabular figures, so that prices line up. */
  isFigure?: boolean;
  isCentered?: boolean;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  isFigure,
  isCentered,
  style,
  ...textProps
}: AppTextProps) => {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        variants[variant],
        {color: colors[color]},
        isFigure && styles.figure,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  figure: {fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});
