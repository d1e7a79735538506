import { clampNumber } from '@surimono/document';
import type { XastElement } from 'svgo';
import svgpath from 'svgpath';
import { parseLength, type Box, type Matrix } from './coordinates';
import { createInvalidSvgError } from './svgConversionError';

/** Coordinates are rounded to at most this fraction of the longer side. */
const COORDINATE_TOLERANCE = 1 / 10_000;

function getLocalPathData({ name, attributes }: XastElement, viewBox: Box): string | null {
  const getX = (key: string) => parseLength(attributes[key] ?? '0', viewBox.width);
  const getY = (key: string) => parseLength(attributes[key] ?? '0', viewBox.height);
  const getRadii = () =>
    [getX(attributes.rx ? 'rx' : 'ry'), getY(attributes.ry ? 'ry' : 'rx')] as const;

  switch (name) {
    case 'path':
      return attributes.d ?? '';
    case 'line':
      return `M${getX('x1')} ${getY('y1')}L${getX('x2')} ${getY('y2')}`;
    case 'polyline':
    case 'polygon':
      return attributes.points?.trim()
        ? `M${attributes.points}${name === 'polygon' ? 'Z' : ''}`
        : '';
    case 'circle':
    case 'ellipse': {
      const [rx, ry] = name === 'circle' ? [getX('r'), getX('r')] : getRadii();
      const [x, y] = [getX('cx'), getY('cy')];
      const arc = `A${rx} ${ry} 0 0 1`;
      return rx > 0 && ry > 0 ? `M${x + rx} ${y}${arc} ${x - rx} ${y}${arc} ${x + rx} ${y}Z` : '';
    }
    case 'rect': {
      const [x, y, width, height] = [getX('x'), getY('y'), getX('width'), getY('height')];
      if (width <= 0 || height <= 0) {
        return '';
      }
      const [right, bottom] = [x + width, y + height];
      const rx = Math.min(getRadii()[0], width / 2);
      const ry = Math.min(getRadii()[1], height / 2);
      if (rx <= 0 || ry <= 0) {
        return `M${x} ${y}H${right}V${bottom}H${x}Z`;
      }
      const arc = `A${rx} ${ry} 0 0 1`;
      return (
        `M${x + rx} ${y}H${right - rx}${arc} ${right} ${y + ry}V${bottom - ry}` +
        `${arc} ${right - rx} ${bottom}H${x + rx}${arc} ${x} ${bottom - ry}V${y + ry}` +
        `${arc} ${x + rx} ${y}Z`
      );
    }
    default:
      return null;
  }
}

/** Returns an element's outline under `matrix`: empty if degenerate, null if it is not a shape. */
export function getShapePathData(
  element: XastElement,
  matrix: Matrix,
  viewBox: Box,
): string | null {
  const localPathData = getLocalPathData(element, viewBox);
  if (!localPathData) {
    return localPathData;
  }
  const path = svgpath(localPathData);
  if (path.err) {
    throw createInvalidSvgError(`malformed path data in <${element.name}> (${path.err})`);
  }
  const tolerance = Math.max(viewBox.width, viewBox.height) * COORDINATE_TOLERANCE;
  const decimalCount = clampNumber(Math.ceil(-Math.log10(tolerance)), 0, 12);
  const pathData = path.abs().unshort().unarc().matrix(matrix).round(decimalCount).toString();
  if (/NaN|Infinity|e\+/.test(pathData)) {
    throw createInvalidSvgError(`a coordinate of <${element.name}> is out of range`);
  }
  return pathData;
}
