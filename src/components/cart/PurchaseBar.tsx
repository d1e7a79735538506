import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ThemedText } from '@/components/common/ThemedText';
import { spacing } from '@/theme';

interface PurchaseBarProps extends ComponentProps<typeof Button> {
  caption: string;
  amount: string;
}

/** A screen footer with an amount beside the main action. */
export function PurchaseBar({ caption, amount, ...buttonProps }: PurchaseBarProps) {
  return (
    <View style={styles.bar}>
      <View accessible style={styles.amount}>
        <ThemedText variant="caption" tone="muted">
          {caption}
        </ThemedText>
        <ThemedText variant="title" tabular>
          {amount}
        </ThemedText>
      </View>
      <Button {...buttonProps} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  amount: { minWidth: 88 },
  button: { flexGrow: 1 },
});
