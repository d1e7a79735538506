import {
  getGestureFeedback,
  getGestureViewport,
  getSelectionFrame,
  listHandles,
  listSelectedLayers,
  type CanvasGesture,
  type GestureFeedback,
  type HandleId,
  type Pointers,
  type Viewport,
} from '@surimono/editor';
import type { Frame } from '@surimono/document';
import { IDENTITY_TRANSFORM } from '@surimono/renderer';
import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useEditor } from '@/contexts/EditorContext';
import { usePlatform } from '@/contexts/PlatformContext';

type Snaps = Pick<GestureFeedback, 'guideX' | 'guideY' | 'snappedAngle'>;

const NO_SNAPS: Snaps = { guideX: null, guideY: null, snappedAngle: null };
const SNAP_KEYS = ['guideX', 'guideY', 'snappedAngle'] as const;
/** A drag across a crowded design meets a new line on nearly every frame, which would buzz. */
const MIN_HAPTIC_INTERVAL_MS = 150;

/** The shared values that show the selection and a gesture on it, without a React render. */
export function useGestureFeedback(viewport: SharedValue<Viewport>) {
  const editor = useEditor();
  const { playHapticTick } = usePlatform();
  const activeGesture = useSharedValue<CanvasGesture | null>(null);
  const activeTransform = useSharedValue(IDENTITY_TRANSFORM);
  const selectionFrame = useSharedValue<Frame | null>(null);
  const handleIds = useSharedValue<HandleId[]>([]);
  const snaps = useSharedValue(NO_SNAPS);
  const lastSnapTimeMs = useSharedValue(0);

  const feedback = useMemo(() => {
    const showGesture = (gesture: CanvasGesture, pointers: Pointers) => {
      'worklet';
      if (gesture.kind === 'viewport') {
        viewport.set(getGestureViewport(gesture, pointers));
        return;
      }
      const { transform, frame, guideX, guideY, snappedAngle } = getGestureFeedback(
        gesture,
        pointers,
      );
      if (!gesture.needsRedraw) {
        selectionFrame.set(frame);
        activeTransform.set({
          originX: transform.origin.x,
          originY: transform.origin.y,
          translateX: transform.offset.x,
          translateY: transform.offset.y,
          scaleX: transform.factor,
          scaleY: transform.factor,
          rotation: transform.degrees,
        });
      }
      const nextSnaps = { guideX, guideY, snappedAngle };
      const changedKeys = SNAP_KEYS.filter(key => nextSnaps[key] !== snaps.get()[key]);
      if (changedKeys.length > 0) {
        snaps.set(nextSnaps);
      }
      if (changedKeys.some(key => nextSnaps[key] !== null)) {
        const timeMs = Date.now();
        if (timeMs - lastSnapTimeMs.get() >= MIN_HAPTIC_INTERVAL_MS) {
          scheduleOnRN(playHapticTick);
        }
        lastSnapTimeMs.set(timeMs);
      }
    };

    const showSelection = () => {
      const layers = listSelectedLayers(editor.getState());
      selectionFrame.set(getSelectionFrame(layers));
      handleIds.set(listHandles(layers));
      snaps.set(NO_SNAPS);
    };

    return {
      activeGesture,
      activeTransform,
      selectionFrame,
      handleIds,
      snaps,
      showGesture,
      showSelection,
    };
  }, [
    editor,
    playHapticTick,
    viewport,
    activeGesture,
    activeTransform,
    selectionFrame,
    handleIds,
    snaps,
    lastSnapTimeMs,
  ]);

  useEffect(() => {
    feedback.showSelection();
    return editor.store.subscribe(feedback.showSelection);
  }, [editor, feedback]);

  return feedback;
}

export type CanvasFeedback = ReturnType<typeof useGestureFeedback>;
