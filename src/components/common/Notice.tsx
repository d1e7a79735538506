import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getToneTint, radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: keyof typeof TONE_ICONS;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A tinted inline message with an optional action. */
export function Notice({ tone = 'info', icon, title, message, action, style }: NoticeProps) {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: getToneTint(colors, tone) }, style]}
    >
      <View style={styles.content}>
        <Icon icon={icon ?? TONE_ICONS[tone]} tone={tone} />
        <View style={styles.texts}>
          {Boolean(title) && <ThemedText bold>{title}</ThemedText>}
          <ThemedText variant="footnote">{message}</ThemedText>
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <ThemedText variant="footnote" bold tone="accent" centered>
            {action.label}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', borderRadius: radii.control, pointerEvents: 'box-none' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  texts: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
