import { View } from 'react-native';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SwitchFieldProps {
  label: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** A labeled switch whose whole row is the touch target. */
export function SwitchField({ label, description, value, disabled, onChange }: SwitchFieldProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <ThemedText>{label}</ThemedText>
        {Boolean(description) && (
          <ThemedText variant="footnote" tone="muted">
            {description}
          </ThemedText>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: `${colors.textMuted}80`,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textOnAccent },
}));
