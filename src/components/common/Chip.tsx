import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, getToneTint, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** A chip with this property is a checkbox; one without it is a button. */
  selected?: boolean;
  icon?: LucideIcon;
  leading?: ReactNode;
  onPress(): void;
}

export function Chip({ label, selected, icon, leading, onPress }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'primary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {leading}
        {icon && <Icon icon={icon} tone={tone} size={16} />}
        <ThemedText variant="footnote" bold tone={tone} numberOfLines={1}>
          {label}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.surfaceControl,
    backgroundColor: colors.surfaceControl,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: getToneTint(colors, 'accent') },
}));
