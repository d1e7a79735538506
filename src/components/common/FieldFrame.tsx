import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type PropsWithChildren } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '@/theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** The label above an input, and the hint or error below it. */
export function FieldFrame({
  label,
  hint,
  error,
  containerStyle,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  useEffect(() => {
    // iOS has no live regions.
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(error, { queue: true });
    }
  }, [error]);
  return (
    <View style={[styles.frame, containerStyle]}>
      <ThemedText variant="footnote" bold tone="muted">
        {label}
      </ThemedText>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <View style={styles.errorIcon}>
            <Icon icon={CircleAlert} tone="danger" size={15} />
          </View>
          <ThemedText variant="footnote" tone="danger" style={styles.errorText}>
            {error}
          </ThemedText>
        </View>
      ) : (
        Boolean(hint) && (
          <ThemedText variant="footnote" tone="muted">
            {hint}
          </ThemedText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
});
