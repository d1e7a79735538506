import type { Scene, Viewport } from '@surimono/renderer';
import { useCallback, useEffect, useRef } from 'react';
import { PixelRatio, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePlatform } from '@/contexts/PlatformContext';
import type { SceneCanvasProps } from '@/platform/PlatformServices';

/** A pan or zoom has ended when the viewport has been constant for this long. */
const SETTLE_DELAY_MS = 90;

/** Shows `scene` across its parent. A pan or zoom moves the last frame, and is redrawn once it ends. */
export function SceneView({
  scene,
  viewport,
  activeTransform,
}: SceneCanvasProps & { scene: Scene }) {
  const { SceneCanvas } = usePlatform();
  const layoutRef = useRef<LayoutRectangle>(undefined);
  const settleTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hasDrawnRef = useRef(false);

  const scheduleRedraw = useCallback(
    ({ scale, x, y }: Viewport) => {
      clearTimeout(settleTimerRef.current);
      const { width = 0, height = 0 } = layoutRef.current ?? {};
      if (width === 0 || height === 0 || scale === 0) {
        return;
      }
      const ratio = PixelRatio.get();
      const redrawScene = () => {
        hasDrawnRef.current = true;
        scene.setViewport({
          scale: scale * ratio,
          x: x * ratio,
          y: y * ratio,
          width: width * ratio,
          height: height * ratio,
        });
      };
      settleTimerRef.current = setTimeout(redrawScene, hasDrawnRef.current ? SETTLE_DELAY_MS : 0);
    },
    [scene],
  );

  useAnimatedReaction(
    () => viewport.get(),
    currentViewport => scheduleOnRN(scheduleRedraw, currentViewport),
  );
  useEffect(() => () => clearTimeout(settleTimerRef.current), []);

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.view]}
      onLayout={event => {
        layoutRef.current = event.nativeEvent.layout;
        scheduleRedraw(viewport.get());
      }}
    >
      <SceneCanvas scene={scene} viewport={viewport} activeTransform={activeTransform} />
    </View>
  );
}

const styles = StyleSheet.create({ view: { overflow: 'hidden', pointerEvents: 'none' } });
