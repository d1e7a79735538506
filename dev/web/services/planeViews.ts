import type { ScenePlane } from '@surimono/renderer';
import { readImageData } from './imageData';

/** Brings one canvas up to date with its plane. */
type PlaneView = (plane: ScenePlane | null) => void;

function positionCanvas(canvas: HTMLCanvasElement, plane: ScenePlane | null) {
  if (plane) {
    const { pixelRect, scale } = plane;
    canvas.style.transform = `scale(${1 / scale}) translate(${pixelRect.x}px, ${pixelRect.y}px)`;
  }
}

function resizeCanvas(canvas: HTMLCanvasElement | OffscreenCanvas, plane: ScenePlane | null) {
  const { w = 0, h = 0 } = plane?.pixelRect ?? {};
  if (canvas.width !== w || canvas.height !== h) {
    canvas.width = w;
    canvas.height = h;
  }
}

function copyChangedPixels(context: CanvasImageData, plane: ScenePlane | null) {
  for (const rect of plane?.changedRects ?? []) {
    context.putImageData(readImageData(plane!.surface.getCanvas(), rect), rect.x, rect.y);
  }
}

/** For a plane that changes often. */
export function createCanvasView(canvas: HTMLCanvasElement): PlaneView {
  const context = canvas.getContext('2d')!;
  return plane => {
    resizeCanvas(canvas, plane);
    positionCanvas(canvas, plane);
    copyChangedPixels(context, plane);
  };
}

/**
 * For a plane that stays the same throughout a gesture. Without a GPU, Chromium copies every
 * visible 2D canvas on every frame, even an unchanged one, but it copies a bitmap only once.
 */
export function createBitmapView(canvas: HTMLCanvasElement): PlaneView {
  const context = canvas.getContext('bitmaprenderer')!;
  const buffer = new OffscreenCanvas(0, 0);
  const bufferContext = buffer.getContext('2d')!;
  return plane => {
    if (!plane && buffer.width > 0) {
      context.transferFromImageBitmap(null);
    }
    resizeCanvas(buffer, plane);
    resizeCanvas(canvas, plane);
    if (plane?.changedRects.length) {
      positionCanvas(canvas, plane);
      copyChangedPixels(bufferContext, plane);
      // Transferring `buffer` itself would clear it.
      const copy = new OffscreenCanvas(buffer.width, buffer.height);
      copy.getContext('2d')!.drawImage(buffer, 0, 0);
      context.transferFromImageBitmap(copy.transferToImageBitmap());
    }
  };
}
