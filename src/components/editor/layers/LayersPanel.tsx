import { reorderLayers, type Layer } from '@surimono/document';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { ThemedText } from '@/components/common/ThemedText';
import { useEditor, useEditorState } from '@/contexts/EditorContext';
import { spacing } from '@/theme';
import { LayerRow } from './LayerRow';

const renderRow = ({ item }: { item: Layer }) => <LayerRow layer={item} />;
const getRowKey = (layer: Layer) => layer.id;

/** The layers from front to back, to select, reorder, hide and lock. */
export function LayersPanel() {
  const { t } = useTranslation();
  const editor = useEditor();
  const layers = useEditorState(state => state.document.layers);
  const rows = useMemo(() => [...layers].reverse(), [layers]);

  function moveRow({ from, to }: ReorderableListReorderEvent) {
    const layerIds = rows.slice(from, from + 1).map(getRowKey);
    editor.edit(document => reorderLayers(document, layerIds, rows.length - 1 - to));
  }

  if (rows.length === 0) {
    return (
      <ThemedText tone="muted" centered style={styles.empty}>
        {t('editor.layers.empty')}
      </ThemedText>
    );
  }
  return (
    <ReorderableList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      windowSize={5}
      onReorder={moveRow}
    />
  );
}

const styles = StyleSheet.create({
  empty: { margin: 'auto', padding: spacing.xl },
});
