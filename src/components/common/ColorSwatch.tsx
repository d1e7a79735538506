import { View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, radii, TOUCH_TARGET_SIZE } from '@/theme';

interface ColorSwatchProps {
  color: string;
  /** Defaults to the color's code. */
  label?: string;
  isSelected: boolean;
  onPress(): void;
}

export function ColorSwatch({ color, label = color, isSelected, onPress }: ColorSwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.ring, isSelected && styles.selected]}
    >
      <View style={[styles.color, { backgroundColor: color }]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accentText },
  color: {
    flex: 1,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: `${colors.textMuted}80`,
  },
}));
