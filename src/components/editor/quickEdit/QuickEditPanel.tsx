import type { ImageLayer, TextLayer } from '@surimono/document';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { useEditorState } from '@/contexts/EditorContext';
import { spacing } from '@/theme';
import { QuickEditPhoto } from './QuickEditPhoto';
import { QuickEditText } from './QuickEditText';

/** Numbers `layers` from the top of the design to its bottom. */
function enumerateLayers(layers: (TextLayer | ImageLayer)[]) {
  return layers
    .filter(layer => !layer.locked && !layer.hidden)
    .sort((first, second) => first.y - second.y || first.x - second.x)
    .map((layer, index) => ({ layer, number: index + 1 }));
}

/** Every text and photo of the design in one list, for making a template one's own. */
export function QuickEditPanel() {
  const { t } = useTranslation();
  const layers = useEditorState(state => state.document.layers);
  const rows = [
    ...enumerateLayers(layers.filter(layer => layer.type === 'text')),
    ...enumerateLayers(layers.filter(layer => layer.type === 'image')),
  ].sort((first, second) => first.layer.y - second.layer.y);
  return (
    <FlatList
      data={rows}
      keyExtractor={({ layer }) => layer.id}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <ThemedText variant="footnote" tone="muted">
          {t(rows.length > 0 ? 'editor.quickEdit.hint' : 'editor.quickEdit.empty')}
        </ThemedText>
      }
      renderItem={({ item: { layer, number } }) =>
        layer.type === 'text' ? (
          <QuickEditText layer={layer} number={number} />
        ) : (
          <QuickEditPhoto layer={layer} number={number} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
