import { StyleSheet, Text, type TextProps } from 'react-native';
import { getToneColor, textVariants, useTheme, type Tone } from '@/theme';

interface ThemedTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  tone?: Tone;
  bold?: boolean;
  centered?: boolean;
  /** Uses equal-width digits, for prices and counters. */
  tabular?: boolean;
}

export function ThemedText({
  variant = 'body',
  tone = 'primary',
  bold,
  centered,
  tabular,
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        textVariants[variant],
        { color: getToneColor(colors, tone) },
        bold && styles.bold,
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
