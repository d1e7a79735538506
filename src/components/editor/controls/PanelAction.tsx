import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';

interface PanelActionProps {
  /** Omit it to show `children` instead. */
  icon?: LucideIcon;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

/** A tile with an icon above its label. Tiles in a row share its width. */
export function PanelAction({
  icon,
  label,
  disabled,
  onPress,
  children,
}: PropsWithChildren<PanelActionProps>) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.tile}>
      {icon ? <Icon icon={icon} size={22} /> : children}
      <ThemedText variant="caption" centered numberOfLines={2}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: 60,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.surfaceControl,
    backgroundColor: colors.surfaceControl,
  },
}));
