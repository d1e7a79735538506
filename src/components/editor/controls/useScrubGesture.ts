import type { Point } from '@surimono/document';
import { Gesture } from 'react-native-gesture-handler';
import { useEditor } from '@/contexts/EditorContext';

const ACTIVATION_DISTANCE = 4;
const SCROLL_DISTANCE = 12;

interface ScrubOptions {
  /** A `horizontal` control leaves vertical drags to the panel that scrolls around it. */
  axes: 'horizontal' | 'both';
  onTouch?(point: Point): void;
  onDrag(point: Point): void;
  /** Defaults to `onDrag`. */
  onTap?(point: Point): void;
}

/** Reports touches in the control's coordinates. A drag is one undo step, or none if canceled. */
export function useScrubGesture({ axes, onTouch, onDrag, onTap = onDrag }: ScrubOptions) {
  const editor = useEditor();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(event => onTouch?.(event))
    .onStart(event => {
      editor.commitTransaction();
      editor.beginTransaction();
      onDrag(event);
    })
    .onUpdate(event => onDrag(event))
    .onEnd((_event, isCompleted) =>
      isCompleted ? editor.commitTransaction() : editor.cancelTransaction(),
    );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_DISTANCE)
    .onStart(event => {
      editor.commitTransaction();
      onTap(event);
    });
  return Gesture.Race(
    axes === 'both'
      ? drag.minDistance(1)
      : drag
          .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
          .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]),
    tap,
  );
}
