import { createPointers, GestureController, type Pointers } from '@surimono/editor';
import type { Scene } from '@surimono/renderer';
import { useMemo } from 'react';
import { Gesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useEditor } from '@/contexts/EditorContext';
import { createGestureHost } from './createGestureHost';
import type { CanvasViewport } from './useCanvasViewport';
import type { CanvasFeedback } from './useGestureFeedback';

const MAX_TOUCH_COUNT = 2;

function updateTouches(touches: TouchData[], changedTouches: TouchData[]): TouchData[] {
  'worklet';
  return touches.map(touch => changedTouches.find(({ id }) => id === touch.id) ?? touch);
}

/**
 * Tracks the fingers on the canvas. The JavaScript thread decides what a touch means and commits
 * the result; in between, the UI thread evaluates the active gesture by itself.
 */
export function useCanvasGesture(scene: Scene, view: CanvasViewport, feedback: CanvasFeedback) {
  const editor = useEditor();
  const touches = useSharedValue<TouchData[]>([]);

  return useMemo(() => {
    const controller = new GestureController(
      editor,
      createGestureHost(editor, scene, view, feedback),
    );
    const { activeGesture, showGesture } = feedback;
    const reportPointerDown = (pointers: Pointers) => controller.handlePointerDown(pointers);
    const reportPointerMove = (pointers: Pointers) => controller.handlePointerMove(pointers);
    const reportPointerUp = (
      pointers: Pointers,
      remainingPointers: Pointers | null,
      timeMs: number,
    ) => controller.handlePointerUp(pointers, remainingPointers, timeMs);
    const reportCancel = () => controller.cancel();

    return Gesture.Manual()
      .onTouchesDown(({ changedTouches }) => {
        'worklet';
        const nextTouches = [...touches.get(), ...changedTouches].slice(0, MAX_TOUCH_COUNT);
        const pointers = createPointers(nextTouches);
        if (pointers && nextTouches.length > touches.get().length) {
          touches.set(nextTouches);
          scheduleOnRN(reportPointerDown, pointers);
        }
      })
      .onTouchesMove(({ changedTouches }) => {
        'worklet';
        touches.set(updateTouches(touches.get(), changedTouches));
        const pointers = createPointers(touches.get());
        const gesture = activeGesture.get();
        // After a finger lands or lifts, the gesture is out of date until it is replaced.
        if (pointers && gesture?.startPointers.count === pointers.count) {
          showGesture(gesture, pointers);
        }
        if (pointers && (!gesture || (gesture.kind !== 'viewport' && gesture.needsRedraw))) {
          scheduleOnRN(reportPointerMove, pointers);
        }
      })
      .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
        'worklet';
        const lastTouches = updateTouches(touches.get(), changedTouches);
        const remainingTouches = lastTouches.filter(touch => !changedTouches.includes(touch));
        const pointers = createPointers(lastTouches);
        if (pointers && remainingTouches.length < lastTouches.length) {
          touches.set(remainingTouches);
          activeGesture.set(null);
          scheduleOnRN(reportPointerUp, pointers, createPointers(remainingTouches), Date.now());
        }
        if (numberOfTouches === 0) {
          stateManager.end();
        }
      })
      .onTouchesCancelled(() => {
        'worklet';
        touches.set([]);
        scheduleOnRN(reportCancel);
      });
  }, [editor, scene, view, feedback, touches]);
}
