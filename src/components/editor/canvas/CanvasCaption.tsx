import { BLEED_MM, type Rect } from '@surimono/document';
import { getSelectionFrame, listSelectedLayers } from '@surimono/editor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { ThemedText } from '@/components/common/ThemedText';
import { useEditorDesign, useEditorState } from '@/contexts/EditorContext';
import { useLengthUnit } from '@/hooks/useLengthUnit';
import { createThemedStyles, radii, spacing } from '@/theme';
import { BLEED_COLOR, PRINT_AREA_COLOR } from './overlayColors';

/** The size of the selection, or else of the design with the key to a product's outlines. */
export function CanvasCaption({ pageRect }: { pageRect: Rect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isProduct } = useEditorDesign();
  const { formatSize } = useLengthUnit();
  const count = useEditorState(state => state.selectedLayerIds.length);
  const isMultiSelecting = useEditorState(state => state.isMultiSelecting);
  const size = formatSize(
    useEditorState(
      useShallow(state => {
        const { w, h } = getSelectionFrame(listSelectedLayers(state)) ?? pageRect;
        return { w, h };
      }),
    ),
  );
  const entries: { text: string; color?: string }[] =
    isProduct && count === 0 && !isMultiSelecting
      ? [
          { text: t('editor.canvas.printArea', { size }), color: PRINT_AREA_COLOR },
          { text: t('editor.canvas.bleed', { bleedMm: BLEED_MM }), color: BLEED_COLOR },
        ]
      : [
          {
            text: isMultiSelecting ? t('editor.selection.multipleHint', { count }) : size,
          },
        ];

  return (
    <View style={styles.caption}>
      {entries.map(({ text, color }, index) => (
        <View key={index} style={styles.entry}>
          {color !== undefined && <View style={[styles.key, { backgroundColor: color }]} />}
          <ThemedText variant="caption" tone="muted" tabular maxFontSizeMultiplier={1.2}>
            {text}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  caption: {
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceCard,
    pointerEvents: 'none',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  key: { width: 8, height: 2 },
}));
