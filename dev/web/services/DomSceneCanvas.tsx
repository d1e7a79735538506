import type { ScenePlane } from '@surimono/renderer';
import { useEffect, useRef, type CSSProperties } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import type { SceneCanvasProps } from '@/platform/PlatformServices';
import { createBitmapView, createCanvasView } from './planeViews';

const ORIGIN_STYLE: CSSProperties = {
  position: 'absolute',
  left: 0,
  top: 0,
  transformOrigin: '0 0',
};

const SELECTION_STYLE: CSSProperties = { ...ORIGIN_STYLE, willChange: 'transform' };
const CLIP_STYLE: CSSProperties = { ...ORIGIN_STYLE, overflow: 'clip' };
const CANVAS_PROPS = { width: 0, height: 0, style: ORIGIN_STYLE };

/** Returns the outline of a plane as path data in document coordinates. */
function getPlaneOutline({ pixelRect: { x, y, w, h }, scale }: ScenePlane) {
  return `M${x / scale} ${y / scale}h${w / scale}v${h / scale}h${-w / scale}z`;
}

/** Fits `element` to `plane`, and keeps its child in document coordinates. */
function clipToPlane(element: HTMLElement, { pixelRect: { x, y, w, h }, scale }: ScenePlane) {
  element.style.width = `${w / scale}px`;
  element.style.height = `${h / scale}px`;
  element.style.translate = `${x / scale}px ${y / scale}px`;
  (element.firstChild as HTMLElement).style.translate = `${-x / scale}px ${-y / scale}px`;
}

/** Shows a scene's planes as canvases, which need no WebGL context. */
export function DomSceneCanvas({ scene, viewport, activeTransform }: SceneCanvasProps) {
  const pageRef = useRef<HTMLDivElement>(null);
  const overviewRef = useRef<HTMLDivElement>(null);
  const baseRef = useRef<HTMLCanvasElement>(null);
  const splitRef = useRef<HTMLDivElement>(null);
  const selectionRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const overviewElement = overviewRef.current!;
    const baseElement = baseRef.current!;
    const splitElement = splitRef.current!;
    const views = [...pageRef.current!.querySelectorAll('canvas')].map(canvas =>
      splitElement.contains(canvas) ? createBitmapView(canvas) : createCanvasView(canvas),
    );
    return scene.attach(({ overview, base, below, active, above }) => {
      [overview, base, below, active, above].forEach((plane, index) => views[index]!(plane));
      baseElement.toggleAttribute('hidden', active !== null);
      splitElement.toggleAttribute('hidden', active === null);
      if (base && active) {
        clipToPlane(splitElement, base);
      }
      overviewElement.style.clipPath =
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
      <div ref={overviewRef} style={ORIGIN_STYLE}>
        <canvas {...CANVAS_PROPS} />
      </div>
      <canvas ref={baseRef} {...CANVAS_PROPS} />
      <div ref={splitRef} style={CLIP_STYLE} hidden>
        <div style={ORIGIN_STYLE}>
          <canvas {...CANVAS_PROPS} />
          <div ref={selectionRef} style={SELECTION_STYLE}>
            <canvas {...CANVAS_PROPS} />
          </div>
          <canvas {...CANVAS_PROPS} />
        </div>
      </div>
    </div>
  );
}
