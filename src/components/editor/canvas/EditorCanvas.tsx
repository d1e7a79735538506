import { getDocumentRect } from '@surimono/document';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SceneView } from '@/components/rendering/SceneView';
import { useEditor, useEditorScene, type ColorRequest } from '@/contexts/EditorContext';
import { PendingLayerFrames } from '../uploads/PendingLayerFrames';
import { CanvasBackdrop } from './CanvasBackdrop';
import { CanvasControls } from './CanvasControls';
import { Eyedropper } from './Eyedropper';
import { PageOutline } from './PageOutline';
import { SelectedLayerOutlines } from './SelectedLayerOutlines';
import { SelectionOutline } from './SelectionOutline';
import { SnapGuides } from './SnapGuides';
import { useCanvasGesture } from './useCanvasGesture';
import { useCanvasViewport } from './useCanvasViewport';
import { useGestureFeedback } from './useGestureFeedback';

/** How much of the product shows around the print area, as a fraction of its width. */
const PRODUCT_MARGIN = 0.05;

/** The design on its backdrop, with the selection overlay and the touch handling. */
export function EditorCanvas({ colorRequest }: { colorRequest: ColorRequest | null }) {
  const editor = useEditor();
  const { pageRect, fittedRect } = useMemo(() => {
    const { document } = editor.getState();
    const margin = editor.bleedPx > 0 ? editor.bleedPx + document.width * PRODUCT_MARGIN : 0;
    return { pageRect: getDocumentRect(document), fittedRect: getDocumentRect(document, margin) };
  }, [editor]);
  const scene = useEditorScene();
  const view = useCanvasViewport(fittedRect);
  const { viewport } = view;
  const feedback = useGestureFeedback(viewport);
  const gesture = useCanvasGesture(scene, view, feedback);

  useEffect(() => {
    scene.setDocument(editor.getState().document);
    return editor.store.subscribe(({ document }) => scene.setDocument(document));
  }, [editor, scene]);

  return (
    <View onLayout={event => view.resizeView(event.nativeEvent.layout)} style={styles.canvas}>
      <GestureDetector gesture={gesture}>
        <View style={StyleSheet.absoluteFill}>
          <CanvasBackdrop pageRect={pageRect} viewport={viewport} />
          <SceneView scene={scene} viewport={viewport} activeTransform={feedback.activeTransform} />
          <PendingLayerFrames feedback={feedback} viewport={viewport} />
          <SelectedLayerOutlines feedback={feedback} viewport={viewport} />
          <SnapGuides feedback={feedback} viewport={viewport} />
          <PageOutline pageRect={pageRect} viewport={viewport} />
          <SelectionOutline feedback={feedback} viewport={viewport} />
        </View>
      </GestureDetector>
      {colorRequest ? (
        <Eyedropper request={colorRequest} scene={scene} viewport={viewport} />
      ) : (
        <CanvasControls pageRect={pageRect} feedback={feedback} view={view} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
});
