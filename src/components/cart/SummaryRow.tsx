import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { spacing } from '@/theme';

interface SummaryRowProps {
  label: string;
  value: string;
  emphasized?: boolean;
}

/** A label and its value, which a screen reader announces together. */
export function SummaryRow({ label, value, emphasized }: SummaryRowProps) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.row}>
      <ThemedText tone={emphasized ? 'primary' : 'muted'} bold={emphasized} tabular>
        {label}
      </ThemedText>
      <ThemedText variant={emphasized ? 'title' : 'body'} tabular style={styles.value}>
        {value}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  value: { flexGrow: 1, textAlign: 'right' },
});
