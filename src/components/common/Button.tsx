import type { LucideIcon } from 'lucide-react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  getToneTint,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '@/theme';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_TONES = {
  filled: 'onAccent',
  tonal: 'primary',
  plain: 'accent',
  danger: 'danger',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  /** A screen has one `filled` button. */
  variant?: keyof typeof VARIANT_TONES;
  icon?: LucideIcon;
  loading?: boolean;
  compact?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  loading,
  compact,
  disabled,
  style,
  onPress,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const tone = VARIANT_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        loading && styles.loading,
        style,
      ]}
    >
      {loading ? <Spinner tone={tone} /> : icon && <Icon icon={icon} tone={tone} size={18} />}
      <ThemedText bold centered tone={tone} style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md },
  loading: { opacity: 0.8 },
  label: { flexShrink: 1 },
  filled: { backgroundColor: colors.accentFill },
  tonal: { backgroundColor: colors.surfaceControl },
  plain: {},
  danger: { backgroundColor: getToneTint(colors, 'danger') },
}));
