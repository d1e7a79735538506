import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ChipRow } from '@/components/common/ChipRow';
import { spacing } from '@/theme';

/** A labeled row that scrolls from edge to edge of a padded panel. */
export function PanelStrip({
  label,
  role = 'group',
  children,
}: PropsWithChildren<{ label: string; role?: ViewProps['role'] }>) {
  return (
    <View role={role} aria-label={label} style={styles.strip}>
      <ChipRow>{children}</ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { marginHorizontal: -spacing.lg } });
