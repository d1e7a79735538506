import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface WarningPillProps {
  message: string;
  onPress(): void;
}

/** A warning that floats over the canvas and opens the panel that resolves it. */
export function WarningPill({ message, onPress }: WarningPillProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.target}>
      <View style={styles.pill}>
        <Icon icon={TriangleAlert} tone="warning" size={16} />
        <ThemedText
          variant="footnote"
          tone="warning"
          bold
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </ThemedText>
        <Icon icon={ChevronUp} tone="muted" size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: `${colors.warningText}66`,
    backgroundColor: colors.surfaceBase,
    boxShadow: '0 2px 8px #00000029',
  },
  message: { flexShrink: 1 },
}));
