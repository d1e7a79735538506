import type { ArtworkPath } from '@surimono/document';
import type { XastElement } from 'svgo';
import {
  appendTransform,
  getControlPoints,
  getPathBounds,
  type Attributes,
  type Box,
  type Matrix,
} from './coordinates';
import { isPropertySet, MARKER_PROPERTIES } from './paint';
import { getChildElements, getHref, resolveReference, type ParsedSvg } from './parseSvg';
import { getShapePathData } from './shapes';
import { assertWithinLimit, createUnsupportedFeatureError } from './svgConversionError';

/** Bounds the pairwise overlap test. */
const MAX_TRANSLUCENT_GROUP_SIZE = 1000;

const UNSUPPORTED_PROPERTIES: [property: string, feature: string][] = [
  ['filter', 'filters'],
  ['mask', 'masks'],
  ['vector-effect', 'non-scaling strokes'],
  ['transform-origin', 'transform-origin'],
  ...MARKER_PROPERTIES.map((property): [string, string] => [property, 'markers']),
];

export function assertSupportedProperties(attributes: Attributes): void {
  for (const [property, feature] of UNSUPPORTED_PROPERTIES) {
    if (isPropertySet(attributes[property])) {
      throw createUnsupportedFeatureError(feature);
    }
  }
  if (/mix-blend-mode:(?!\s*normal)/.test(attributes.style ?? '')) {
    throw createUnsupportedFeatureError('blend modes');
  }
}

function getPaintedBounds({ data, stroke }: ArtworkPath): Box {
  return getPathBounds(data, (stroke?.width ?? 0) / 2);
}

function intersectBoxes(first: Box, second: Box): Box {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  return {
    x,
    y,
    width: Math.min(first.x + first.width, second.x + second.width) - x,
    height: Math.min(first.y + first.height, second.y + second.height) - y,
  };
}

/** Group opacity equals per-path opacity only when the group's paths do not overlap. */
export function assertDisjointPaths(paths: ArtworkPath[]): void {
  assertWithinLimit(paths.length, MAX_TRANSLUCENT_GROUP_SIZE, 'shapes in a translucent group');
  const boxes = paths.map(getPaintedBounds);
  boxes.forEach((box, index) => {
    for (const otherBox of boxes.slice(0, index)) {
      const { width, height } = intersectBoxes(box, otherBox);
      if (width > 0 && height > 0) {
        throw createUnsupportedFeatureError(
          'group opacity over overlapping shapes (set fill-opacity or stroke-opacity instead)',
        );
      }
    }
  });
}

/** Returns the region of a clip path that is one axis-aligned rectangle, otherwise null. */
function getClipRectangle(svg: ParsedSvg, clipPath: XastElement, matrix: Matrix, viewBox: Box) {
  const [child, secondChild] = getChildElements(clipPath);
  if (!child || secondChild || clipPath.attributes.clipPathUnits === 'objectBoundingBox') {
    return null;
  }
  const href = getHref(child);
  const shape = href ? resolveReference(svg, href) : child;
  const transforms = [clipPath.attributes.transform, child.attributes.transform];
  if (href) {
    const { x = '0', y = '0' } = child.attributes;
    transforms.push(`translate(${x} ${y})`, shape.attributes.transform);
  }
  const pathData = getShapePathData(shape, transforms.reduce(appendTransform, matrix), viewBox);
  if (!pathData || /[CQ]|.M/.test(pathData)) {
    return null;
  }
  const points = getControlPoints(pathData);
  const bounds = getPathBounds(pathData);
  const doubledArea = points.reduce((sum, [x, y], index) => {
    const [previousX, previousY] = points.at(index - 1) ?? [x, y];
    return sum + previousX * y - x * previousY;
  }, 0);
  return Math.abs(doubledArea) / 2 >= bounds.width * bounds.height * 0.999 ? bounds : null;
}

/** Accepts a clip that removes nothing visible, such as the frame that Figma exports. */
export function assertRedundantClip(
  svg: ParsedSvg,
  reference: string,
  paths: ArtworkPath[],
  matrix: Matrix,
  viewBox: Box,
): void {
  const clip = reference.startsWith('url(')
    ? getClipRectangle(svg, resolveReference(svg, reference), matrix, viewBox)
    : null;
  const tolerance = Math.max(viewBox.width, viewBox.height) / 200;
  const isRedundant = paths.every(path => {
    const visible = intersectBoxes(getPaintedBounds(path), { ...viewBox, x: 0, y: 0 });
    const clipped = clip && intersectBoxes(visible, clip);
    return (
      clipped &&
      visible.width - clipped.width <= tolerance &&
      visible.height - clipped.height <= tolerance
    );
  });
  if (!isRedundant) {
    throw createUnsupportedFeatureError('clipping paths');
  }
}
