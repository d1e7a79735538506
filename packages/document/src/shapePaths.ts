import { encode as encodeQrCode } from 'uqr';
import { getPointBounds, rotatePoint, type Point } from './geometry';
import type { ShapeLayer } from './schema/layer';

type ShapeGeometry = Pick<ShapeLayer, 'shape' | 'w' | 'h' | 'cornerRadius' | 'url'>;

/** ISO/IEC 18004 requires a margin of four modules. */
const QR_QUIET_ZONE_MODULES = 4;
const STAR_INNER_RADIUS = 0.46;
/** The share of a speech bubble's height above its tail. */
const BUBBLE_BODY_FRACTION = 0.8;

/** A template tag that rounds coordinates, so that path data never has an exponent. */
function formatPath(commands: TemplateStringsArray, ...values: number[]): string {
  return String.raw(commands, ...values.map(value => Number(value.toFixed(3))));
}

function getPolygonPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => formatPath`${x} ${y}`).join('L')}Z`;
}

/** `bottomEdge` is inserted into the bottom side, which runs from right to left. */
function getRoundedRectPath(w: number, h: number, radius: number, bottomEdge = ''): string {
  const getCorner = (x: number, y: number) =>
    radius > 0 ? formatPath`A${radius} ${radius} 0 0 1 ${x} ${y}` : '';
  return [
    formatPath`M${radius} 0H${w - radius}`,
    getCorner(w, radius),
    formatPath`V${h - radius}`,
    getCorner(w - radius, h),
    bottomEdge,
    formatPath`H${radius}`,
    getCorner(0, h - radius),
    formatPath`V${radius}`,
    getCorner(radius, 0),
    'Z',
  ].join('');
}

function getEllipsePath(w: number, h: number): string {
  const getHalf = (x: number) => formatPath`A${w / 2} ${h / 2} 0 0 1 ${x} ${h / 2}`;
  return `${formatPath`M0 ${h / 2}`}${getHalf(w)}${getHalf(0)}Z`;
}

function getStarPath(w: number, h: number): string {
  const points = Array.from({ length: 10 }, (_, index) =>
    rotatePoint({ x: 0, y: index % 2 === 0 ? -1 : -STAR_INNER_RADIUS }, { x: 0, y: 0 }, index * 36),
  );
  const bounds = getPointBounds(points);
  return getPolygonPath(
    points.map(({ x, y }) => ({
      x: ((x - bounds.x) / bounds.w) * w,
      y: ((y - bounds.y) / bounds.h) * h,
    })),
  );
}

function getHeartPath(w: number, h: number): string {
  return [
    formatPath`M${w * 0.5} ${h}`,
    formatPath`C${w * 0.3} ${h * 0.84} 0 ${h * 0.62} 0 ${h * 0.32}`,
    formatPath`C0 ${h * 0.13} ${w * 0.12} 0 ${w * 0.275} 0`,
    formatPath`C${w * 0.375} 0 ${w * 0.455} ${h * 0.065} ${w * 0.5} ${h * 0.17}`,
    formatPath`C${w * 0.545} ${h * 0.065} ${w * 0.625} 0 ${w * 0.725} 0`,
    formatPath`C${w * 0.88} 0 ${w} ${h * 0.13} ${w} ${h * 0.32}`,
    formatPath`C${w} ${h * 0.62} ${w * 0.7} ${h * 0.84} ${w * 0.5} ${h}Z`,
  ].join('');
}

function getSpeechBubblePath(w: number, h: number, cornerRadius: number): string {
  const bodyHeight = h * BUBBLE_BODY_FRACTION;
  const tailWidth = Math.min(w * 0.18, h * 0.3);
  const radius = Math.min(cornerRadius * Math.min(w, bodyHeight), (w - tailWidth) / 2);
  const tailX = Math.max(radius, w * 0.22);
  const tail = formatPath`H${tailX + tailWidth}L${tailX - tailWidth * 0.2} ${h}L${tailX} ${bodyHeight}`;
  return getRoundedRectPath(w, bodyHeight, radius, tail);
}

/** Returns the rows of a QR code with its quiet zone; `true` is a dark module. */
export function getQrCodeModules(url: string): boolean[][] {
  const bytes = Array.from(new TextEncoder().encode(url));
  return encodeQrCode(bytes, { ecc: 'M', border: QR_QUIET_ZONE_MODULES }).data;
}

/** One rectangle per horizontal run of dark modules. */
function getQrCodePath(w: number, h: number, url: string): string {
  const rows = getQrCodeModules(url);
  const moduleWidth = w / rows.length;
  const moduleHeight = h / rows.length;
  let path = '';
  rows.forEach((row, rowIndex) => {
    let start = row.indexOf(true);
    while (start !== -1) {
      // The quiet zone ends every row with a light module.
      const end = row.indexOf(false, start);
      const left = start * moduleWidth;
      path += formatPath`M${left} ${rowIndex * moduleHeight}H${end * moduleWidth}V${(rowIndex + 1) * moduleHeight}H${left}Z`;
      start = row.indexOf(true, end);
    }
  });
  return path;
}

/**
 * Returns SVG path data of a shape's closed outline, from (0, 0) to (`w`, `h`).
 * A line is a filled bar whose thickness is `h`.
 */
export function getShapePathData({ shape, w, h, cornerRadius, url }: ShapeGeometry): string {
  switch (shape) {
    case 'rectangle':
    case 'line':
      return getRoundedRectPath(w, h, cornerRadius * Math.min(w, h));
    case 'ellipse':
      return getEllipsePath(w, h);
    case 'triangle':
      return getPolygonPath([
        { x: w / 2, y: 0 },
        { x: w, y: h },
        { x: 0, y: h },
      ]);
    case 'star':
      return getStarPath(w, h);
    case 'heart':
      return getHeartPath(w, h);
    case 'speechBubble':
      return getSpeechBubblePath(w, h, cornerRadius);
    case 'qrCode':
      return getQrCodePath(w, h, url);
  }
}
