import type { Point } from '@surimono/document';
import {
  convertToDocumentPoint,
  createPointers,
  getGestureViewport,
  type Viewport,
  type ViewportGesture,
  type ViewportLimits,
} from '@surimono/editor';
import type { BrushStroke } from '@surimono/renderer';
import { useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface Brush extends Pick<BrushStroke, 'mode'> {
  /** On the screen, so that zooming in makes the brush finer. */
  diameterDp: number;
}

interface BrushGestureOptions {
  brush: Brush;
  viewport: SharedValue<Viewport>;
  limits: ViewportLimits;
  onSegment(segment: BrushStroke): void;
  onStroke(stroke: BrushStroke): void;
  onCancel(): void;
}

/** One finger paints. A second finger cancels that stroke, and the two pan and zoom. */
export function useBrushGesture(options: BrushGestureOptions) {
  const { brush, viewport, limits, onSegment, onStroke, onCancel } = options;
  const strokeRef = useRef<BrushStroke | null>(null);
  const viewportGesture = useSharedValue<ViewportGesture | null>(null);

  function beginStroke(point: Point, scale: number) {
    strokeRef.current = { mode: brush.mode, widthPx: brush.diameterDp / scale, points: [point] };
    onSegment(strokeRef.current);
  }

  function extendStroke(point: Point) {
    const stroke = strokeRef.current;
    if (stroke) {
      onSegment({ ...stroke, points: [stroke.points[stroke.points.length - 1]!, point] });
      stroke.points.push(point);
    }
  }

  function endStroke(isCompleted: boolean) {
    const stroke = strokeRef.current;
    strokeRef.current = null;
    if (stroke && isCompleted) {
      onStroke(stroke);
    } else if (stroke) {
      onCancel();
    }
  }

  return Gesture.Manual()
    .onTouchesDown(({ allTouches }) => {
      'worklet';
      const startPointers = createPointers(allTouches);
      const startViewport = viewport.get();
      if (startPointers?.count === 1) {
        const point = convertToDocumentPoint(startPointers.first, startViewport);
        scheduleOnRN(beginStroke, point, startViewport.scale);
      } else if (startPointers) {
        viewportGesture.set({ kind: 'viewport', startPointers, viewport: startViewport, limits });
        scheduleOnRN(endStroke, false);
      }
    })
    .onTouchesMove(({ allTouches }) => {
      'worklet';
      const pointers = createPointers(allTouches);
      const gesture = viewportGesture.get();
      if (pointers?.count === 1) {
        scheduleOnRN(extendStroke, convertToDocumentPoint(pointers.first, viewport.get()));
      } else if (pointers && gesture) {
        viewport.set(getGestureViewport(gesture, pointers));
      }
    })
    .onTouchesUp(({ numberOfTouches }, stateManager) => {
      'worklet';
      viewportGesture.set(null);
      scheduleOnRN(endStroke, true);
      if (numberOfTouches === 0) {
        stateManager.end();
      }
    })
    .onTouchesCancelled(() => {
      'worklet';
      viewportGesture.set(null);
      scheduleOnRN(endStroke, false);
    });
}
