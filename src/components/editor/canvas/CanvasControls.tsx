import type { Rect } from '@surimono/document';
import { listSelectedLayers } from '@surimono/editor';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemedText } from '@/components/common/ThemedText';
import { useEditorState } from '@/contexts/EditorContext';
import { createThemedStyles, radii, spacing } from '@/theme';
import { EditorNotices } from '../EditorNotices';
import { CanvasCaption } from './CanvasCaption';
import { SelectionActions } from './SelectionActions';
import type { CanvasViewport } from './useCanvasViewport';
import type { CanvasFeedback } from './useGestureFeedback';

interface CanvasControlsProps {
  pageRect: Rect;
  feedback: CanvasFeedback;
  view: CanvasViewport;
}

/** The controls that overlay the canvas. An open panel shrinks the canvas, so it hides most of them. */
export function CanvasControls({ pageRect, feedback, view }: CanvasControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeToolId = useEditorState(state => state.activeToolId);
  const isEmpty = useEditorState(state => state.document.layers.length === 0);
  const hasSelection = useEditorState(state => state.selectedLayerIds.length > 0);
  const isLocked = useEditorState(state => listSelectedLayers(state).some(layer => layer.locked));
  const isPanelOpen = activeToolId !== null;
  return (
    <>
      {isEmpty && !isPanelOpen && (
        <View style={styles.center}>
          <View style={styles.hint}>
            <ThemedText variant="footnote" tone="muted" centered>
              {t('editor.canvas.emptyHint')}
            </ThemedText>
          </View>
        </View>
      )}
      <View style={styles.bottom}>
        <EditorNotices />
        {!isPanelOpen && <CanvasCaption pageRect={pageRect} />}
      </View>
      {hasSelection && (!isPanelOpen || activeToolId === 'layers') && (
        <SelectionActions isLocked={isLocked} feedback={feedback} view={view} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  center: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  hint: {
    maxWidth: 220,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceCard,
  },
  bottom: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: spacing.sm,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
}));
