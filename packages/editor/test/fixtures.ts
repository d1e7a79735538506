import { createDocument, createLayer, getDocumentRect } from '@surimono/document';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import { vi } from 'vitest';
import { createPointers, Editor, GestureController, getViewportLimits } from '../src';

export const createShape = (id, fields = {}) =>
  createLayer('shape', { id, x: 100, y: 100, w: 200, h: 200, ...fields });

export function createEditor(layers = [], fonts = createNodeFontRegistry()) {
  const onError = vi.fn();
  const document = createDocument({ width: 1000, height: 1000, layers });
  const editor = new Editor({ document, fonts, onError });
  const getLayer = id => editor.getState().document.layers.find(layer => layer.id === id);
  return { editor, onError, getLayer };
}

/** Drives a controller with fingers given as `[x, y]` view points. Layers are opaque by default. */
export function createTouchDriver(editor, { scale = 1, getLayerAlpha = () => 1 } = {}) {
  const host = {
    getViewport: () => ({ scale, x: 0, y: 0 }),
    getViewportLimits: () =>
      getViewportLimits(getDocumentRect(editor.getState().document), { width: 1040, height: 1040 }),
    getLayerAlpha,
    isCropping: vi.fn(() => false),
    startGesture: vi.fn(),
    previewDocument: vi.fn(),
    endGesture: vi.fn(),
    activateLayer: vi.fn(),
    handleDoubleTap: vi.fn(),
  };
  const controller = new GestureController(editor, host);
  const convertFingers = fingers => createPointers(fingers.map(([x, y]) => ({ x, y })));
  let currentFingers = [];
  let timeMs = 0;
  const touch = {
    down(finger) {
      currentFingers = [...currentFingers, finger];
      controller.handlePointerDown(convertFingers(currentFingers));
    },
    move(...fingers) {
      currentFingers = fingers;
      controller.handlePointerMove(convertFingers(fingers));
    },
    release() {
      while (currentFingers.length > 0) {
        const pointers = convertFingers(currentFingers);
        currentFingers = currentFingers.slice(0, -1);
        controller.handlePointerUp(pointers, convertFingers(currentFingers), timeMs);
      }
    },
    tap(finger, delayMs = 1000) {
      timeMs += delayMs;
      touch.down(finger);
      touch.release();
    },
    drag(from, to) {
      touch.down(from);
      touch.move(to);
      touch.release();
    },
    pinch(from, to) {
      from.forEach(touch.down);
      touch.move(...to);
      touch.release();
    },
  };
  return { host, controller, touch, convertFingers };
}
