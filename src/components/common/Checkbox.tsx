import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon icon={Check} tone="onAccent" size={16} />}
      </View>
      <ThemedText style={styles.label}>{label}</ThemedText>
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
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { flex: 1 },
}));
