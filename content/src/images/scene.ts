import type { Random } from '../drawing/random';
import type { Rgb } from './shading';

export const IMAGE_SIZES = {
  landscape: { widthPx: 3200, heightPx: 2400 },
  portrait: { widthPx: 2400, heightPx: 3200 },
  square: { widthPx: 2400, heightPx: 2400 },
};

export type Orientation = keyof typeof IMAGE_SIZES;
export type Palette = readonly [string, string, string, string];

export interface SceneParameters {
  width: number;
  height: number;
  colors: Palette;
  random: Random;
}

/** Smooth content is shaded at low resolution and enlarged; sharp content is SVG at full size. */
export interface Scene {
  shadePixel(x: number, y: number): Rgb;
  /** Shaded samples along the shorter side. */
  sampleCount: number;
  /** SVG elements in scene coordinates, drawn over the shading. */
  markup?: string;
  /** The amplitude of full-resolution grain in 8-bit levels. It also hides banding. */
  grain: number;
}

export interface ImageFamily {
  key: string;
  /** Search terms in both languages, separated by spaces. */
  tags: string;
  /** Each variant has its own random seed, and therefore its own composition. */
  variants: [
    slug: string,
    name: string,
    nameJa: string,
    orientation: Orientation,
    colors: Palette,
  ][];
  createScene(parameters: SceneParameters): Scene;
}

/** In scene coordinates, the shorter side of the image has length 1. */
export function getSceneSize(widthPx: number, heightPx: number): { width: number; height: number } {
  const shortSidePx = Math.min(widthPx, heightPx);
  return { width: widthPx / shortSidePx, height: heightPx / shortSidePx };
}
