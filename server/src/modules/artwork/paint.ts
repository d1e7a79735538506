import { clampNumber, type ArtworkPath } from '@surimono/document';
import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';
import type { XastElement } from 'svgo';
import {
  getUniformScale,
  parseLength,
  type Attributes,
  type Box,
  type Matrix,
} from './coordinates';
import { getChildElements, getHref, resolveReference, type ParsedSvg } from './parseSvg';
import { createInvalidSvgError, createUnsupportedFeatureError } from './svgConversionError';

extend([namesPlugin]);

export const MARKER_PROPERTIES = ['marker', 'marker-start', 'marker-mid', 'marker-end'];

const INHERITED_PROPERTIES = [
  ...MARKER_PROPERTIES,
  'color',
  'fill',
  'fill-opacity',
  'fill-rule',
  'paint-order',
  'stroke',
  'stroke-dasharray',
  'stroke-linecap',
  'stroke-linejoin',
  'stroke-opacity',
  'stroke-width',
  'visibility',
];

interface Paint {
  /** `#RRGGBB` in upper case. */
  color: string;
  opacity: number;
}

export function inheritStyle(parentStyle: Attributes, attributes: Attributes): Attributes {
  const style = { ...parentStyle };
  for (const property of INHERITED_PROPERTIES) {
    const value = attributes[property]?.trim();
    if (value && value !== 'inherit') {
      style[property] = value;
    }
  }
  return style;
}

export function isPropertySet(value: string | undefined): value is string {
  return value !== undefined && value !== 'none';
}

export function parseOpacity(value = '1'): number {
  return clampNumber(parseLength(value, 1), 0, 1);
}

function parseColor(value: string, opacity: number): Paint {
  const color = colord(value);
  if (!color.isValid()) {
    throw createInvalidSvgError(`"${value}" is not a color`);
  }
  return { color: color.alpha(1).toHex().toUpperCase(), opacity: opacity * color.alpha() };
}

/** Inkscape saves a solid swatch as a gradient with one stop. */
function parseSwatch(svg: ParsedSvg, paintServer: XastElement, opacity: number): Paint {
  if (!paintServer.name.endsWith('Gradient')) {
    throw createUnsupportedFeatureError(`${paintServer.name} fills`);
  }
  const href = getHref(paintServer);
  const ownStops = getChildElements(paintServer);
  const [stop, secondStop] =
    href && ownStops.length === 0 ? getChildElements(resolveReference(svg, href)) : ownStops;
  if (!stop || secondStop) {
    throw createUnsupportedFeatureError('gradients');
  }
  const stopOpacity = parseOpacity(stop.attributes['stop-opacity']);
  return parseColor(stop.attributes['stop-color'] ?? 'black', opacity * stopOpacity);
}

/** Returns the paint of `property`, or null when it is `none`. */
export function resolvePaint(
  svg: ParsedSvg,
  style: Attributes,
  property: 'fill' | 'stroke',
): Paint | null {
  const value = style[property] ?? (property === 'fill' ? 'black' : 'none');
  if (value === 'none') {
    return null;
  }
  const opacity = parseOpacity(style[`${property}-opacity`]);
  if (value.startsWith('url(')) {
    return parseSwatch(svg, resolveReference(svg, value), opacity);
  }
  return parseColor(/^currentcolor$/i.test(value) ? (style.color ?? 'black') : value, opacity);
}

/** Returns the stroke geometry under `matrix`, or undefined when its width is zero. */
export function resolveStroke(
  style: Attributes,
  matrix: Matrix,
  viewBox: Box,
): ArtworkPath['stroke'] {
  const diagonal = Math.hypot(viewBox.width, viewBox.height) / Math.SQRT2;
  const localWidth = parseLength(style['stroke-width'] ?? '1', diagonal);
  if (localWidth <= 0) {
    return undefined;
  }
  if (/[1-9]/.test(style['stroke-dasharray'] ?? '')) {
    throw createUnsupportedFeatureError('dashed strokes (convert them to outlines)');
  }
  const scale = getUniformScale(matrix);
  if (scale === null) {
    throw createUnsupportedFeatureError('stretched or skewed strokes (convert them to outlines)');
  }
  const width = Number((localWidth * scale).toPrecision(5));
  if (!Number.isFinite(width)) {
    throw createInvalidSvgError('stroke-width is out of range');
  }
  const { 'stroke-linecap': cap, 'stroke-linejoin': join } = style;
  return width === 0
    ? undefined
    : {
        width,
        cap: cap === 'round' || cap === 'square' ? cap : 'butt',
        join: join === 'round' || join === 'bevel' ? join : 'miter',
      };
}
