import { Canvas, Group, Image, type SkImage, type SkRect } from '@shopify/react-native-skia';
import { convertDegreesToRadians } from '@surimono/document';
import type { ScenePlane } from '@surimono/renderer';
import { memo, useEffect } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { SceneCanvasProps } from '../PlatformServices';
import { EMPTY_RECT, usePlaneImage } from './usePlaneImage';

interface PlaneSnapshot {
  image: SkImage | null;
  /** In document pixels. */
  rect: SkRect;
}

/** Returns null for a plane that has not changed. */
function takeSnapshot(plane: ScenePlane | null): PlaneSnapshot | null {
  if (!plane) {
    return { image: null, rect: EMPTY_RECT };
  }
  const { x, y, w, h } = plane.pixelRect;
  const { scale } = plane;
  const rect = { x: x / scale, y: y / scale, width: w / scale, height: h / scale };
  return plane.changedRects.length > 0 ? { image: plane.surface.makeImageSnapshot(), rect } : null;
}

/** Shows a scene's planes as GPU textures, which the UI thread transforms without JavaScript. */
function PlaneCanvas({ scene, viewport, activeTransform }: SceneCanvasProps) {
  const overview = usePlaneImage();
  const base = usePlaneImage();
  const below = usePlaneImage();
  const active = usePlaneImage();
  const above = usePlaneImage();
  const pixelRatio = PixelRatio.get();

  useEffect(() => {
    const planes = [overview, base, below, active, above];
    const showSnapshots = (snapshots: (PlaneSnapshot | null)[]) => {
      'worklet';
      planes.forEach((plane, index) => {
        const snapshot = snapshots[index];
        if (snapshot) {
          const previousImage = plane.image.get();
          plane.image.set(snapshot.image);
          plane.rect.set(snapshot.rect);
          previousImage?.dispose();
        }
      });
    };
    const showPlanes = (scenePlanes: (ScenePlane | null)[]) =>
      scheduleOnUI(showSnapshots, scenePlanes.map(takeSnapshot));
    const detach = scene.attach(frame =>
      showPlanes([frame.overview, frame.base, frame.below, frame.active, frame.above]),
    );
    return () => {
      detach();
      showPlanes(planes.map(() => null));
    };
  }, [scene, overview, base, below, active, above]);

  const baseOpacity = useDerivedValue(() => (active.image.get() ? 0 : 1));
  const splitOpacity = useDerivedValue(() => (active.image.get() ? 1 : 0));
  const viewTransform = useDerivedValue(() => {
    const { scale, x, y } = viewport.get();
    // Whole physical pixels keep the planes sharp.
    return [
      { translateX: Math.round(x * pixelRatio) / pixelRatio },
      { translateY: Math.round(y * pixelRatio) / pixelRatio },
      { scale },
    ];
  });
  const layerTransform = useDerivedValue(() => {
    const transform = activeTransform.get();
    return [
      { translateX: transform.originX + transform.translateX },
      { translateY: transform.originY + transform.translateY },
      { rotate: convertDegreesToRadians(transform.rotation) },
      { scaleX: transform.scaleX },
      { scaleY: transform.scaleY },
      { translateX: -transform.originX },
      { translateY: -transform.originY },
    ];
  });

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={viewTransform}>
        <Group clip={base.rect} invertClip>
          <Image {...overview} fit="fill" />
        </Group>
        <Group opacity={baseOpacity}>
          <Image {...base} fit="fill" />
        </Group>
        <Group clip={base.rect} opacity={splitOpacity}>
          <Image {...below} fit="fill" />
          <Group transform={layerTransform}>
            <Image {...active} fit="fill" />
          </Group>
          <Image {...above} fit="fill" />
        </Group>
      </Group>
    </Canvas>
  );
}

/** A second render would read plane images while the UI thread disposes them. */
export const SkiaSceneCanvas = memo(PlaneCanvas);
