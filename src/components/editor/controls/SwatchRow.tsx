import { ScrollView, StyleSheet } from 'react-native';
import { ColorSwatch } from '@/components/common/ColorSwatch';
import { spacing } from '@/theme';

interface SwatchRowProps {
  label: string;
  colors: readonly string[];
  selectedIndex: number;
  getSwatchLabel?(index: number): string;
  onSelect(color: string, index: number): void;
}

/** Swatches that scroll sideways, out to the right edge of a padded panel. */
export function SwatchRow({
  label,
  colors,
  selectedIndex,
  getSwatchLabel,
  onSelect,
}: SwatchRowProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {colors.map((color, index) => (
        <ColorSwatch
          key={index}
          color={color}
          label={getSwatchLabel?.(index)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(color, index)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.lg },
  content: { paddingRight: spacing.lg },
});
