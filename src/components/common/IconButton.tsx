import type { LucideIcon } from 'lucide-react-native';
import { createThemedStyles, radii, TOUCH_TARGET_SIZE, type Tone } from '@/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: 'plain' | 'tonal' | 'filled';
  tone?: Tone;
  iconFilled?: boolean;
  iconSize?: number;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  iconFilled,
  iconSize = 22,
  style,
  onPress,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      {...touchableProps}
      style={[styles.button, styles[variant], style]}
    >
      <Icon
        icon={icon}
        size={iconSize}
        filled={iconFilled}
        tone={variant === 'filled' ? 'onAccent' : tone}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  tonal: { backgroundColor: colors.surfaceControl },
  filled: { backgroundColor: colors.accentFill },
}));
