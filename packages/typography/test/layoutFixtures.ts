import { createLayer } from '@surimono/document';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import { fitTextFrame, layoutText } from '../src';

export const FONT_SIZE = 100;
export const fonts = createNodeFontRegistry();

export function createTextLayer(fields) {
  return createLayer('text', {
    x: 0,
    y: 0,
    w: 1000,
    h: 1000,
    fontId: 'noto-sans-jp-400',
    fontSize: FONT_SIZE,
    lineHeight: 1,
    align: 'start',
    ...fields,
  });
}

export async function createFittedLayer(fields) {
  const layer = createTextLayer(fields);
  await fonts.prepare([layer]);
  return fitTextFrame(layer, fonts);
}

export async function createLayout(fields) {
  return layoutText(await createFittedLayer(fields), fonts);
}

export async function listLineTexts(fields) {
  const layout = await createLayout(fields);
  return layout.lines.map(line => line.text);
}

/** Returns the bounds of the contours of `pathData` whose center lies between `top` and `bottom`. */
export function measureInkBetween(pathData, top = -Infinity, bottom = Infinity) {
  const measurePoints = points => ({
    left: Math.min(...points.map(point => point.x)),
    right: Math.max(...points.map(point => point.x)),
    top: Math.min(...points.map(point => point.y)),
    bottom: Math.max(...points.map(point => point.y)),
  });
  const contours = pathData
    .split('M')
    .map(contour =>
      [...contour.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y })),
    )
    .filter(points => {
      const contourBounds = measurePoints(points);
      const centerY = (contourBounds.top + contourBounds.bottom) / 2;
      return centerY > top && centerY < bottom;
    });
  const bounds = measurePoints(contours.flat());
  return { ...bounds, width: bounds.right - bounds.left, height: bounds.bottom - bounds.top };
}
