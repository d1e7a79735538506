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

/** Holds the pixels of a plane, and a snapshot of them for the duration of a gesture. */
const PLANE_ELEMENT = (
  <div data-plane style={ORIGIN_STYLE}>
    <canvas width={0} height={0} style={ORIGIN_STYLE} />
    <canvas width={0} height={0} style={ORIGIN_STYLE} hidden />
  </div>
);

function copyToBitmap(source: HTMLCanvasElement): ImageBitmap {
  const copy = new OffscreenCanvas(source.width, source.height);
  copy.getContext('2d')!.drawImage(source, 0, 0);
  return copy.transferToImageBitmap();
}

/**
 * Without a GPU, Chromium copies every visible 2D canvas on every frame, even an unchanged one.
 * It copies a bitmap only once, so a plane that `isStatic` is shown as a snapshot.
 */
function showPlane(element: HTMLElement, plane: ScenePlane | null, isStatic: boolean) {
  const canvas = element.firstChild as HTMLCanvasElement;
  const snapshot = element.lastChild as HTMLCanvasElement;
  const { x = 0, y = 0, w = 0, h = 0 } = plane?.pixelRect ?? {};
  if (canvas.width !== w || canvas.height !== h) {
    canvas.width = snapshot.width = w;
    canvas.height = snapshot.height = h;
  }
  if (plane) {
    element.style.transform = `scale(${1 / plane.scale}) translate(${x}px, ${y}px)`;
    for (const rect of plane.changedRects) {
      canvas
        .getContext('2d')!
        .putImageData(readImageData(plane.surface.getCanvas(), rect), rect.x, rect.y);
    }
  }
  const snapshotContext = snapshot.getContext('bitmaprenderer')!;
  if (isStatic || !snapshot.hidden) {
    snapshotContext.transferFromImageBitmap(plane && isStatic ? copyToBitmap(canvas) : null);
    canvas.hidden = isStatic;
    snapshot.hidden = !isStatic;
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
    const elements = page.querySelectorAll<HTMLElement>('[data-plane]');
    return scene.attach(({ overview, base, active, above }) => {
      [overview, base, active, above].forEach((plane, index) =>
        showPlane(elements[index]!, plane, active !== null),
      );
      page.style.clipPath = base && active ? `path("${getPlaneOutline(base)}")` : '';
      elements[0]!.parentElement!.style.clipPath =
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
      <div style={ORIGIN_STYLE}>{PLANE_ELEMENT}</div>
      {PLANE_ELEMENT}
      <div ref={selectionRef} style={SELECTION_STYLE}>
        {PLANE_ELEMENT}
      </div>
      {PLANE_ELEMENT}
    </div>
  );
}
