import type { ScenePlane } from '@surimono/renderer';
import { useEffect, useRef, type CSSProperties } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { SceneCanvasProps } from '@/platform/PlatformServices';
import { readImageData } from './imageData';

const ORIGIN_STYLE: CSSProperties = {
  position: 'absolute',
  left: 0,
  top: 0,
  transformOrigin: '0 0',
};

function showPlane(canvas: HTMLCanvasElement, plane: ScenePlane | null) {
  const { x = 0, y = 0, w = 0, h = 0 } = plane?.pixelRect ?? {};
  if (canvas.width !== w || canvas.height !== h) {
    canvas.width = w;
    canvas.height = h;
  }
  if (plane) {
    canvas.style.transform = `scale(${1 / plane.scale}) translate(${x}px, ${y}px)`;
    for (const rect of plane.changedRects) {
      canvas
        .getContext('2d')!
        .putImageData(readImageData(plane.surface.getCanvas(), rect), rect.x, rect.y);
    }
  }
}

function getClipPath({ pixelRect: { x, y, w, h }, scale }: ScenePlane) {
  return `xywh(${[x, y, w, h].map(length => `${length / scale}px`).join(' ')})`;
}

/** Shows a scene's planes as 2D canvases, which need no WebGL context. */
export function DomSceneCanvas({ scene, viewport, activeTransform }: SceneCanvasProps) {
  const pageRef = useRef<HTMLDivElement>(null);
  const selectionRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const page = pageRef.current!;
    const canvases = page.querySelectorAll('canvas');
    return scene.attach(({ base, active, above }) => {
      [base, active, above].forEach((plane, index) => showPlane(canvases[index]!, plane));
      page.style.clipPath = base && active ? getClipPath(base) : '';
    });
  }, [scene]);

  useAnimatedReaction(
    () => viewport.get(),
    ({ scale, x, y }) => {
      const offsets = [x, y].map(
        offset => `${Math.round(offset * window.devicePixelRatio) / window.devicePixelRatio}px`,
      );
      pageRef.current?.style.setProperty('transform', `translate(${offsets}) scale(${scale})`);
    },
  );
  useAnimatedReaction(
    () => activeTransform.get(),
    ({ originX, originY, translateX, translateY, rotation, scaleX, scaleY }) =>
      selectionRef.current?.style.setProperty(
        'transform',
        `translate(${originX + translateX}px, ${originY + translateY}px) rotate(${rotation}deg) ` +
          `scale(${scaleX}, ${scaleY}) translate(${-originX}px, ${-originY}px)`,
      ),
  );

  return (
    <div ref={pageRef} style={ORIGIN_STYLE}>
      <canvas width={0} height={0} style={ORIGIN_STYLE} />
      <div ref={selectionRef} style={{ ...ORIGIN_STYLE, willChange: 'transform' }}>
        <canvas width={0} height={0} style={ORIGIN_STYLE} />
      </div>
      <canvas width={0} height={0} style={ORIGIN_STYLE} />
    </div>
  );
}
