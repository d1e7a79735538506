import { getLayersBounds, type Rect, type SizePx } from '@surimono/document';
import {
  fitViewport,
  getViewportLimits,
  listSelectedLayers,
  revealRect,
  type Viewport,
} from '@surimono/editor';
import { useMemo } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useEditor } from '@/contexts/EditorContext';
import { MOTION_DURATION_MS } from '@/theme';

/** The pan and zoom of the canvas. It keeps `content` fitted until the member moves the view. */
export function useCanvasViewport(content: Rect) {
  const editor = useEditor();
  const viewport = useSharedValue<Viewport>({ scale: 0, x: 0, y: 0 });
  const viewSize = useSharedValue<SizePx>({ width: 0, height: 0 });

  return useMemo(() => {
    let isFitted = true;
    return {
      viewport,
      viewSize,
      isFitted: () => isFitted,
      getLimits: () => getViewportLimits(content, viewSize.get()),
      markMoved() {
        isFitted = false;
      },
      fitContent() {
        isFitted = true;
        viewport.set(
          withTiming({ ...fitViewport(content, viewSize.get()) }, { duration: MOTION_DURATION_MS }),
        );
      },
      /** Keeps the selection visible when a panel or the keyboard changes the size of the view. */
      resizeView({ width, height }: SizePx) {
        // A screen that is covered by another may be laid out with no size.
        if (width === 0 || height === 0) {
          return;
        }
        const size = { width, height };
        const layers = listSelectedLayers(editor.getState());
        viewSize.set(size);
        if (isFitted) {
          viewport.set(fitViewport(content, size));
        } else if (layers.length > 0) {
          viewport.set(revealRect(viewport.get(), getLayersBounds(layers), size));
        }
      },
    };
  }, [editor, content, viewport, viewSize]);
}

export type CanvasViewport = ReturnType<typeof useCanvasViewport>;
