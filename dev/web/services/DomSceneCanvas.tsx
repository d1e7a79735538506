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

const SELECTION_STYLE: CSSProperties = { ...ORIGIN_STYLE, willChange: 'transform' };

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

/** Returns the outline of a plane as path data in document coordinates. */
function getPlaneOutline({ pixelRect: { x, y, w, h }, scale }: ScenePlane) {
  return `M${x / scale} ${y / scale}h${w / scale}v${h / scale}h${-w / scale}z`;
}

/** Shows a scene's planes as 2D canvases, which need no WebGL context. */
export function DomSceneCanvas({ scene, viewport, activeTransform }: SceneCanvasProps) {
  const pageRef = useRef<HTMLDivElement>(null);
  const selectionRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const page = pageRef.current!;
    const canvases = page.querySelectorAll('canvas');
    return scene.attach(({ overview, base, active, above }) => {
      [overview, base, active, above].forEach((plane, index) => showPlane(canvases[index]!, plane));
      page.style.clipPath = base && active ? `path("${getPlaneOutline(base)}")` : '';
      canvases[0]!.parentElement!.style.clipPath =
        base && overview
          ? `path(evenodd, "${getPlaneOutline(overview)}${getPlaneOutline(base)}")`
          : '';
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
      <div style={ORIGIN_STYLE}>
        <canvas width={0} height={0} style={ORIGIN_STYLE} />
      </div>
      <canvas width={0} height={0} style={ORIGIN_STYLE} />
      <div ref={selectionRef} style={SELECTION_STYLE}>
        <canvas width={0} height={0} style={ORIGIN_STYLE} />
      </div>
      <canvas width={0} height={0} style={ORIGIN_STYLE} />
    </div>
  );
}
