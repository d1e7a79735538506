import { restoreOriginalImage, type ImageLayer } from '@surimono/document';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Spinner } from '@/components/common/Spinner';
import { ThemedText } from '@/components/common/ThemedText';
import { useEditor } from '@/contexts/EditorContext';
import { spacing } from '@/theme';
import { PanelAction } from '../controls/PanelAction';
import { PanelRow } from '../controls/PanelRow';
import { RetouchAction } from '../retouch/RetouchAction';
import { TrimAction } from './TrimAction';
import { useBackgroundRemoval } from './useBackgroundRemoval';

/** Starts the removal as it opens, unless the layer is a cutout already. */
export function BackgroundRemovalControls({ layer }: { layer: ImageLayer }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { isRunning, errorMessage, startRemoval, cancelRemoval } = useBackgroundRemoval(layer);
  const isCutout = layer.originalImageRef !== null;

  const startOnOpen = useEffectEvent(() => !isCutout && !isRunning && startRemoval());
  useEffect(() => {
    startOnOpen();
    // If the tool stayed open, selecting another photo would remove its background too.
    return editor.store.subscribe(({ selectedLayerIds, activeToolId }) => {
      if (activeToolId === 'removeBackground' && selectedLayerIds[0] !== layer.id) {
        editor.closeTool();
      }
    });
  }, [editor, layer.id]);

  if (isRunning) {
    return (
      <View style={styles.progress}>
        <Spinner tone="accent" />
        <ThemedText role="status" aria-live="polite" style={styles.message}>
          {t('images.removal.running')}
        </ThemedText>
        <Button
          compact
          variant="tonal"
          label={t('common.cancel')}
          onPress={() => {
            cancelRemoval();
            editor.closeTool();
          }}
        />
      </View>
    );
  }
  return (
    <>
      {errorMessage && !isCutout ? (
        <Notice tone="danger" message={errorMessage} />
      ) : (
        <ThemedText role="status" aria-live="polite" variant="footnote" tone="muted">
          {t(isCutout ? 'images.removal.finished' : 'images.removal.hint')}
        </ThemedText>
      )}
      <PanelRow>
        {isCutout ? (
          <PanelAction
            icon={RotateCcw}
            label={t('images.removal.revert')}
            onPress={() => editor.edit(document => restoreOriginalImage(document, layer.id))}
          />
        ) : (
          <PanelAction
            icon={WandSparkles}
            label={t(errorMessage ? 'common.retry' : 'images.removal.title')}
            onPress={startRemoval}
          />
        )}
        <RetouchAction layer={layer} />
        {isCutout && <TrimAction layer={layer} />}
      </PanelRow>
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as the result, so that the canvas does not move when the cutout appears.
  progress: { minHeight: 86, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
