import {
  getDocumentRect,
  getLayersBounds,
  intersectRects,
  type Rect,
  type SizePx,
} from '@surimono/document';
import {
  clampViewport,
  convertToViewRect,
  fitViewport,
  getViewportLimits,
  listSelectedLayers,
  revealRect,
  type Viewport,
} from '@surimono/editor';
import { useEffect, useMemo } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useEditor } from '@/contexts/EditorContext';
import { MOTION_DURATION_MS } from '@/theme';

/**
 * When the keyboard would shrink the design below this share of its usual size, the view shows the
 * selection instead of the whole design.
 */
const MIN_REFIT_RATIO = 0.5;
const FIT_TOLERANCE = 0.03;

/** The pan and zoom of the canvas. It keeps `content` fitted until the member zooms. */
export function useCanvasViewport(content: Rect) {
  const editor = useEditor();
  const viewport = useSharedValue<Viewport>({ scale: 0, x: 0, y: 0 });
  const viewSize = useSharedValue<SizePx>({ width: 0, height: 0 });

  const view = useMemo(() => {
    let isFitted = true;
    let size = { width: 0, height: 0 };
    /** The view's height without a panel or the keyboard. */
    let fullHeight = 0;

    function getSelectionBounds() {
      const layers = listSelectedLayers(editor.getState());
      return layers.length > 0 ? intersectRects(getLayersBounds(layers), content) : null;
    }

    function revealSelection() {
      const bounds = getSelectionBounds();
      const fitted = fitViewport(content, size);
      const fullSize = fitViewport(content, { ...size, height: fullHeight });
      if (isFitted && (!bounds || fitted.scale >= fullSize.scale * MIN_REFIT_RATIO)) {
        viewport.set(fitted);
      } else {
        const start = isFitted ? fullSize : viewport.get();
        const revealed = bounds ? revealRect(start, bounds, size) : start;
        viewport.set(clampViewport(revealed, getViewportLimits(content, size)));
      }
    }

    return {
      viewport,
      viewSize,
      isFitted: () => isFitted,
      getLimits: () => getViewportLimits(content, size),
      finishZoom() {
        isFitted =
          Math.abs(viewport.get().scale / fitViewport(content, size).scale - 1) < FIT_TOLERANCE;
      },
      fitContent() {
        isFitted = true;
        viewport.set(
          withTiming({ ...fitViewport(content, size) }, { duration: MOTION_DURATION_MS }),
        );
      },
      /** Keeps the selection visible when a panel or the keyboard changes the size of the view. */
      resizeView({ width, height }: SizePx) {
        // A screen that is covered by another may be laid out with no size.
        if (width > 0 && height > 0) {
          fullHeight = width === size.width ? Math.max(fullHeight, height) : height;
          size = { width, height };
          viewSize.set(size);
          revealSelection();
        }
      },
      /** Brings into view a layer that was added, or chosen from a list, entirely outside it. */
      revealHiddenSelection() {
        const bounds = getSelectionBounds();
        if (
          bounds &&
          size.width > 0 &&
          !intersectRects(convertToViewRect(bounds, viewport.get()), getDocumentRect(size))
        ) {
          revealSelection();
        }
      },
    };
  }, [editor, content, viewport, viewSize]);

  useEffect(
    () =>
      editor.store.subscribe((state, previousState) => {
        if (state.selectedLayerIds !== previousState.selectedLayerIds) {
          view.revealHiddenSelection();
        }
      }),
    [editor, view],
  );

  return view;
}

export type CanvasViewport = ReturnType<typeof useCanvasViewport>;
