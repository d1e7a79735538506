import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { ColorPicker } from './ColorPicker';

interface ColorFieldProps {
  label: string;
  color: string;
  onChange(color: string): void;
}

/** A row that shows a color and expands to the color picker. */
export function ColorField({ label, color, onChange }: ColorFieldProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <ThemedText variant="footnote" style={styles.label}>
          {label}
        </ThemedText>
        <View style={[styles.sample, { backgroundColor: color }]} />
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} tone="muted" size={18} />
      </Touchable>
      {isExpanded && <ColorPicker color={color} onChange={onChange} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flex: 1 },
  sample: {
    width: 48,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: `${colors.textPrimary}33`,
  },
}));
