import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** An option with an icon shows the icon alone, and its label goes to screen readers. */
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  style?: StyleProp<ViewStyle>;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  style,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon ? (
                <Icon icon={option.icon} tone={tone} />
              ) : (
                <ThemedText
                  bold
                  tone={tone}
                  variant={options.length > 2 ? 'footnote' : 'body'}
                  numberOfLines={1}
                >
                  {option.label}
                </ThemedText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceControl,
  },
  target: { flex: 1, minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, padding: INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - INSET,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px #00000024' },
}));
