import { traceCurve } from '../drawing/curves';

/** Concatenates `count` SVG fragments. `fraction` runs from 0 for the first to 1 for the last. */
export function repeatMarkup(
  count: number,
  createFragment: (index: number, fraction: number) => string,
): string {
  return Array.from({ length: count }, (_, index) =>
    createFragment(index, index / Math.max(1, count - 1)),
  ).join('');
}

export function createCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function createPath(
  pathData: string,
  fill: string,
  opacity = 1,
  transform = 'scale(1)',
): string {
  return `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}" transform="${transform}"/>`;
}

export function createStroke(pathData: string, color: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round"/>`;
}

export function formatTransform(x: number, y: number, scale: number, degrees: number): string {
  return `translate(${x} ${y}) rotate(${degrees}) scale(${scale})`;
}

/** Defines a gradient that runs down, or out from the center of, the shape that it fills. */
export function createGradient(
  id: string,
  type: 'linear' | 'radial',
  stops: [offset: number, color: string, opacity?: number][],
): string {
  const stopMarkup = stops.map(
    ([offset, color, opacity = 1]) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  const direction = type === 'linear' ? 'x2="0" y2="1"' : '';
  return `<${type}Gradient id="${id}" ${direction}>${stopMarkup.join('')}</${type}Gradient>`;
}

/** Returns path data for the area between the curve `getY` and the line y = `bottom`. */
export function traceSkyline(width: number, bottom: number, getY: (x: number) => number): string {
  return `${traceCurve(t => [t * width, getY(t * width)], 600)}V${bottom}H0Z`;
}
