import type { Layer } from '@surimono/document';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { ThemedText } from '@/components/common/ThemedText';
import { Touchable } from '@/components/common/Touchable';
import { useLayerName } from '@/hooks/useLayerName';
import { spacing } from '@/theme';
import { LayerSummary } from '../layers/LayerSummary';

interface MaskOption {
  layer: Layer;
  isSelected: boolean;
  /** Why the layer cannot be chosen. */
  refusalReason?: string;
}

interface MaskOptionListProps {
  hint: string;
  options: MaskOption[];
  footer?: ReactElement;
  onSelect(layer: Layer): void;
}

/** The layers that could be the other half of a mask, below a hint and the `children` actions. */
export function MaskOptionList({
  hint,
  options,
  footer,
  onSelect,
  children,
}: PropsWithChildren<MaskOptionListProps>) {
  const getLayerName = useLayerName();
  return (
    <FlatList
      data={options}
      keyExtractor={({ layer }) => layer.id}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <ThemedText variant="footnote" tone="muted">
            {hint}
          </ThemedText>
          <View style={styles.actions}>{children}</View>
        </>
      }
      ListFooterComponent={footer}
      renderItem={({ item: { layer, isSelected, refusalReason } }) => (
        <Touchable
          role="radio"
          aria-checked={isSelected}
          disabled={refusalReason !== undefined}
          onPress={() => isSelected || onSelect(layer)}
          style={styles.row}
        >
          <LayerSummary
            layer={layer}
            title={getLayerName(layer)}
            description={refusalReason}
            isDimmed={refusalReason !== undefined}
          />
          {isSelected && <Icon icon={Check} tone="accent" />}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  // A disabled row dims its own parts, so that its reason stays legible.
  row: { opacity: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
