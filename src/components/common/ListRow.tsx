import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneTint, spacing, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Colors the icon tile; `danger` colors the label too. */
  tone?: Tone;
  /** Replaces the chevron; null removes it. */
  trailing?: ReactNode;
  onPress(): void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  tone = 'accent',
  trailing,
  style,
  onPress,
  ...touchableProps
}: ListRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => onPress()} {...touchableProps} style={[styles.row, style]}>
      {icon && (
        <View style={[styles.tile, { backgroundColor: getToneTint(colors, tone) }]}>
          <Icon icon={icon} tone={tone} size={18} />
        </View>
      )}
      <View style={styles.labels}>
        <ThemedText tone={tone === 'danger' ? 'danger' : 'primary'}>{label}</ThemedText>
        {Boolean(description) && (
          <ThemedText variant="footnote" tone="muted">
            {description}
          </ThemedText>
        )}
      </View>
      {Boolean(value) && (
        <ThemedText tone="muted" tabular>
          {value}
        </ThemedText>
      )}
      {trailing === undefined ? <Icon icon={ChevronRight} tone="muted" size={18} /> : trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  labels: { flex: 1 },
});
