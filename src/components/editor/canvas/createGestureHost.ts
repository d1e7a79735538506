import { listLayers, type Layer } from '@surimono/document';
import { getSelectionFrame, type Editor, type GestureHost } from '@surimono/editor';
import type { Scene } from '@surimono/renderer';
import type { ToolId } from '../tools/editorTool';
import type { CanvasViewport } from './useCanvasViewport';
import type { CanvasFeedback } from './useGestureFeedback';

const DOUBLE_TAP_TOOLS: Partial<Record<Layer['type'], ToolId>> = {
  text: 'editText',
  image: 'crop',
};

/** Connects the gesture state machine to the scene and to the overlay's shared values. */
export function createGestureHost(
  editor: Editor,
  scene: Scene,
  view: CanvasViewport,
  feedback: CanvasFeedback,
): GestureHost {
  return {
    getViewport: () => view.viewport.get(),
    getViewportLimits: view.getLimits,
    getLayerAlpha: (layerId, point, radius) => scene.getLayerAlpha(layerId, point, radius),
    isCropping: () => editor.getState().activeToolId === 'crop',

    startGesture(gesture, pointers) {
      if (gesture.kind !== 'viewport') {
        feedback.handleIds.set([]);
        if (!gesture.needsRedraw) {
          scene.beginTransform(gesture.layerIds);
        }
      }
      feedback.showGesture(gesture, pointers);
      feedback.activeGesture.set(gesture);
    },

    previewDocument(document, { layerIds }) {
      scene.setDocument(document);
      feedback.selectionFrame.set(getSelectionFrame(listLayers(document, layerIds)));
    },

    endGesture({ kind }) {
      if (kind === 'viewport') {
        view.finishZoom();
      }
      scene.setDocument(editor.getState().document);
      scene.endTransform();
      feedback.activeGesture.set(null);
      feedback.showSelection();
    },

    activateLayer(layer) {
      if (layer.type === 'text' && !layer.locked) {
        editor.openTool('editText');
      }
    },

    handleDoubleTap(layer) {
      const toolId = layer && !layer.locked ? DOUBLE_TAP_TOOLS[layer.type] : undefined;
      // A photo can fill a zoomed view, leaving nowhere else to double-tap.
      if (toolId === 'editText' || (toolId && view.isFitted())) {
        editor.openTool(toolId);
      } else {
        view.fitContent();
      }
    },
  };
}
