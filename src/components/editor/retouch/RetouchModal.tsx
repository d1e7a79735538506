import type { ImageLayer, SizePx } from '@surimono/document';
import type { BrushStroke } from '@surimono/renderer';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { ConfirmationSheet } from '@/components/common/ConfirmationSheet';
import { ErrorView } from '@/components/common/ErrorView';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Spinner } from '@/components/common/Spinner';
import { useRenderErrorMessage } from '@/hooks/useRenderErrorMessage';
import { createThemedStyles, MAX_CONTENT_WIDTH, spacing } from '@/theme';
import { BrushControls } from './BrushControls';
import { RetouchCanvas } from './RetouchCanvas';
import type { Brush } from './useBrushGesture';
import { useRetouchImages } from './useRetouchImages';

/** The erase and restore brush. It has its own history, and its result is one step of the editor's. */
export function RetouchModal({ layer, onClose }: { layer: ImageLayer; onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const describeError = useRenderErrorMessage();
  const { sources, error, retry, saving } = useRetouchImages(layer);
  const [brush, setBrush] = useState<Brush>({ mode: 'erase', diameterDp: 32 });
  const [viewSize, setViewSize] = useState<SizePx>();
  const [discardStep, setDiscardStep] = useState<'confirming' | 'confirmed'>();
  const [history, setHistory] = useState({ strokes: [] as BrushStroke[], appliedCount: 0 });
  const strokes = useMemo(() => history.strokes.slice(0, history.appliedCount), [history]);
  const isEdited = strokes.length > 0;

  function addStroke(stroke: BrushStroke) {
    setHistory(previous => ({
      strokes: [...previous.strokes.slice(0, previous.appliedCount), stroke],
      appliedCount: previous.appliedCount + 1,
    }));
  }

  function moveInHistory(stepCount: number) {
    setHistory({ ...history, appliedCount: history.appliedCount + stepCount });
  }

  function requestClose() {
    if (!isEdited) {
      onClose();
    } else if (!saving.isPending) {
      setDiscardStep('confirming');
    }
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('images.retouch.title')}
      aria-hidden={discardStep === 'confirming'}
      animationType="fade"
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView
        style={[
          styles.screen,
          saving.isPending && styles.inert,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={requestClose}
            style={styles.close}
          />
          <IconButton
            icon={Undo2}
            label={t('common.undo')}
            disabled={!isEdited}
            onPress={() => moveInHistory(-1)}
          />
          <IconButton
            icon={Redo2}
            label={t('editor.redo')}
            disabled={strokes.length === history.strokes.length}
            onPress={() => moveInHistory(1)}
          />
          <Button
            compact
            label={t('images.retouch.apply')}
            disabled={!sources}
            loading={saving.isPending}
            onPress={() => (isEdited ? saving.mutate(strokes, { onSuccess: onClose }) : onClose())}
          />
        </View>
        <View
          onLayout={event => setViewSize(event.nativeEvent.layout)}
          style={[styles.stage, !sources && styles.emptyStage]}
        >
          {sources && viewSize && (
            <RetouchCanvas
              sources={sources}
              originalImageRef={layer.originalImageRef ?? layer.imageRef}
              strokes={strokes}
              brush={brush}
              viewSize={viewSize}
              onStroke={addStroke}
            />
          )}
          {!sources &&
            (error ? <ErrorView error={error} onRetry={retry} /> : <Spinner size="large" />)}
        </View>
        <View style={styles.controls}>
          {saving.isError && <Notice tone="danger" message={describeError(saving.error)} />}
          <BrushControls brush={brush} onChange={setBrush} />
        </View>
        <ConfirmationSheet
          destructive
          visible={discardStep === 'confirming'}
          title={t('images.retouch.discardTitle')}
          message={t('images.retouch.discardMessage')}
          confirmLabel={t('images.retouch.discard')}
          cancelLabel={t('images.retouch.keepEditing')}
          onConfirm={() => setDiscardStep('confirmed')}
          onClose={() => setDiscardStep(undefined)}
          // iOS cannot dismiss a modal while that is still presenting another.
          onDismissed={() => discardStep === 'confirmed' && onClose()}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surfaceCard },
  inert: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.sm,
  },
  close: { marginRight: 'auto' },
  stage: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceControl,
  },
  emptyStage: { backgroundColor: colors.surfaceBase },
  controls: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
