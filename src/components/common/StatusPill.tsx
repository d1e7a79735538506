import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getToneTint, radii, spacing, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({ label, tone = 'muted', icon, style }: StatusPillProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: getToneTint(colors, tone) }, style]}>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <ThemedText variant="footnote" bold tone={tone} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
