import { View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';

interface Term {
  label: string;
  text: string;
}

/** Labelled paragraphs, as the children of a Card. */
export function TermList({ terms }: { terms: Term[] }) {
  return terms.map(({ label, text }) => (
    <View key={label}>
      <ThemedText variant="footnote" bold tone="muted">
        {label}
      </ThemedText>
      <ThemedText selectable>{text}</ThemedText>
    </View>
  ));
}
