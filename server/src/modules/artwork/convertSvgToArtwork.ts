import {
  MAX_DOCUMENT_BYTES,
  MAX_PALETTE_SIZE,
  type Artwork,
  type ArtworkPath,
} from '@surimono/document';
import type { XastElement } from 'svgo';
import { assertDisjointPaths, assertRedundantClip, assertSupportedProperties } from './compositing';
import {
  appendTransform,
  parseLength,
  parseViewBox,
  type Attributes,
  type Box,
  type Matrix,
} from './coordinates';
import { inheritStyle, isPropertySet, parseOpacity, resolvePaint, resolveStroke } from './paint';
import {
  getChildElements,
  getHref,
  MAX_ELEMENT_COUNT,
  MAX_NESTING_DEPTH,
  MAX_SVG_LENGTH,
  parseSvg,
  resolveReference,
  type ParsedSvg,
} from './parseSvg';
import { getShapePathData } from './shapes';
import {
  assertWithinLimit,
  createInvalidSvgError,
  createUnsupportedFeatureError,
} from './svgConversionError';

/** Artwork is embedded in its layer, so its limit is below a document's byte limit. */
const MAX_PATH_DATA_BYTES = MAX_DOCUMENT_BYTES / 2;
/** The serialized size of a path's fields other than `data`, at most. */
const PATH_OVERHEAD_BYTES = 110;

const CONTAINER_ELEMENTS = new Set(['g', 'a']);
const NON_RENDERING_ELEMENTS = new Set(
  'clipPath defs desc filter linearGradient marker mask metadata pattern radialGradient style symbol title'.split(
    ' ',
  ),
);
const FEATURE_NAMES = new Map([
  ['text', 'text (convert it to outlines)'],
  ['image', 'embedded images'],
  ['svg', 'nested <svg> elements'],
]);

interface Conversion {
  svg: ParsedSvg;
  viewBox: Box;
  palette: string[];
  paths: ArtworkPath[];
  /** The totals count each expansion of a <use> element. */
  elementCount: number;
  attributeLength: number;
  pathDataBytes: number;
}

interface GraphicsState {
  matrix: Matrix;
  style: Attributes;
  opacity: number;
  depth: number;
}

function appendShape(conversion: Conversion, element: XastElement, state: GraphicsState): void {
  const { svg, viewBox, palette, paths } = conversion;
  const { matrix, style } = state;
  const data = getShapePathData(element, matrix, viewBox);
  if (data === null) {
    throw createUnsupportedFeatureError(FEATURE_NAMES.get(element.name) ?? `<${element.name}>`);
  }
  if (data === '' || (style.visibility ?? 'visible') !== 'visible') {
    return;
  }
  const isStrokeFirst = /fill|stroke/.exec(style['paint-order'] ?? '')?.[0] === 'stroke';
  const properties = isStrokeFirst ? (['stroke', 'fill'] as const) : (['fill', 'stroke'] as const);
  for (const property of properties) {
    const paint = resolvePaint(svg, style, property);
    const opacity = Number(((paint?.opacity ?? 0) * state.opacity).toFixed(3));
    if (!paint || opacity === 0 || (property === 'fill' && element.name === 'line')) {
      continue;
    }
    const stroke = property === 'stroke' ? resolveStroke(style, matrix, viewBox) : undefined;
    if (property === 'stroke' && !stroke) {
      continue;
    }
    if (!palette.includes(paint.color)) {
      assertWithinLimit(palette.push(paint.color), MAX_PALETTE_SIZE, 'colors');
    }
    conversion.pathDataBytes += data.length + PATH_OVERHEAD_BYTES;
    assertWithinLimit(conversion.pathDataBytes, MAX_PATH_DATA_BYTES, 'bytes of path data');
    paths.push({
      data,
      paletteIndex: palette.indexOf(paint.color),
      ...(opacity < 1 && { opacity }),
      ...(stroke ? { stroke } : style['fill-rule'] === 'evenodd' && { evenOdd: true }),
    });
  }
}

/** Maps a symbol's viewBox onto the viewport that `use` gives it. */
function getSymbolTransform(symbol: XastElement, use: XastElement, viewBox: Box) {
  if (symbol.attributes.viewBox === undefined) {
    return undefined;
  }
  const { preserveAspectRatio = 'xMidYMid' } = symbol.attributes;
  if (!/^xMidYMid( meet)?$/.test(preserveAspectRatio)) {
    throw createUnsupportedFeatureError(`preserveAspectRatio="${preserveAspectRatio}" on <symbol>`);
  }
  const source = parseViewBox(symbol.attributes);
  const viewport: Attributes = { ...symbol.attributes, ...use.attributes };
  const width = parseLength(viewport.width ?? '100%', viewBox.width);
  const height = parseLength(viewport.height ?? '100%', viewBox.height);
  const scale = Math.min(width / source.width, height / source.height);
  const [centerX, centerY] = [source.x + source.width / 2, source.y + source.height / 2];
  return `translate(${width / 2} ${height / 2}) scale(${scale}) translate(${-centerX} ${-centerY})`;
}

function appendUse(conversion: Conversion, use: XastElement, state: GraphicsState): void {
  const { svg, viewBox } = conversion;
  const target = resolveReference(svg, getHref(use) ?? '');
  const x = parseLength(use.attributes.x ?? '0', viewBox.width);
  const y = parseLength(use.attributes.y ?? '0', viewBox.height);
  let matrix = appendTransform(state.matrix, `translate(${x} ${y})`);
  if (target.name === 'symbol') {
    matrix = appendTransform(matrix, getSymbolTransform(target, use, viewBox));
  }
  const instance = target.name === 'symbol' ? { ...target, name: 'g' } : target;
  appendElement(conversion, instance, { ...state, matrix });
}

function appendContent(conversion: Conversion, element: XastElement, state: GraphicsState): void {
  if (element.name === 'use') {
    appendUse(conversion, element, state);
  } else if (element.name === 'switch') {
    // Illustrator puts its private data in a first branch that requires an extension.
    const branch = getChildElements(element).find(child => !child.attributes.requiredExtensions);
    if (branch) {
      appendElement(conversion, branch, state);
    }
  } else if (element === conversion.svg.root || CONTAINER_ELEMENTS.has(element.name)) {
    getChildElements(element).forEach(child => appendElement(conversion, child, state));
  } else {
    appendShape(conversion, element, state);
  }
}

function appendElement(conversion: Conversion, element: XastElement, parent: GraphicsState): void {
  assertWithinLimit(++conversion.elementCount, MAX_ELEMENT_COUNT, 'elements');
  assertWithinLimit(parent.depth, MAX_NESTING_DEPTH, 'nesting levels');
  const { name, attributes } = element;
  conversion.attributeLength += Object.entries(attributes).join().length;
  assertWithinLimit(conversion.attributeLength, MAX_SVG_LENGTH, 'characters');
  const isEditorMetadata = name.includes(':');
  if (isEditorMetadata || NON_RENDERING_ELEMENTS.has(name) || attributes.display === 'none') {
    return;
  }
  assertSupportedProperties(attributes);

  const { svg, viewBox, paths } = conversion;
  const opacity = parseOpacity(attributes.opacity);
  const matrix = appendTransform(parent.matrix, attributes.transform);
  const firstPathIndex = paths.length;
  appendContent(conversion, element, {
    matrix,
    style: inheritStyle(parent.style, attributes),
    opacity: parent.opacity * opacity,
    depth: parent.depth + 1,
  });

  if (opacity < 1) {
    assertDisjointPaths(paths.slice(firstPathIndex));
  }
  if (isPropertySet(attributes['clip-path'])) {
    assertRedundantClip(svg, attributes['clip-path'], paths.slice(firstPathIndex), matrix, viewBox);
  }
}

/**
 * Flattens an SVG file into solid-color paths and a palette in order of first use.
 * Throws `SvgConversionError` for malformed input, an exceeded limit or a feature that
 * `Artwork` cannot represent.
 */
export function convertSvgToArtwork(svgText: string): Artwork {
  const svg = parseSvg(svgText);
  const viewBox = parseViewBox(svg.root.attributes);
  const artwork: Artwork = { width: viewBox.width, height: viewBox.height, palette: [], paths: [] };
  const { palette, paths } = artwork;
  const totals = { elementCount: 0, attributeLength: 0, pathDataBytes: 0 };
  appendElement({ svg, viewBox, palette, paths, ...totals }, svg.root, {
    matrix: [1, 0, 0, 1, -viewBox.x, -viewBox.y],
    style: {},
    opacity: 1,
    depth: 0,
  });
  if (paths.length === 0) {
    throw createInvalidSvgError('it has no visible shapes');
  }
  return artwork;
}
