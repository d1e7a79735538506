import type { MockupPath } from './types';

/** Converts a path to the props of a React DOM `path` or a react-native-svg `Path`. */
export function toSvgAttributes({ data, color, opacity, strokeWidth }: MockupPath) {
  return strokeWidth === undefined
    ? { d: data, fill: color, fillOpacity: opacity }
    : ({
        d: data,
        fill: 'none',
        stroke: color,
        strokeOpacity: opacity,
        strokeWidth,
        strokeLinecap: 'round',
        strokeLinejoin: 'round',
      } as const);
}
