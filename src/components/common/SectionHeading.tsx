import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, action, style }: SectionHeadingProps) {
  return (
    <View style={[styles.row, style]}>
      <ThemedText role="heading" variant="footnote" bold tone="muted" style={styles.title}>
        {title}
      </ThemedText>
      <Divider style={styles.rule} />
      {action && (
        <Touchable
          aria-label={`${action.label}: ${title}`}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <ThemedText variant="footnote" bold tone="accent">
            {action.label}
          </ThemedText>
          <Icon icon={ChevronRight} tone="accent" size={16} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.8 },
  rule: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
