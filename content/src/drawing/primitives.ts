import { createPathSampler, flattenPath, getPolarPoint, TAU, traceCurve } from './curves';
import { createRandom, type Random } from './random';
import { FLATNESS, repeatShape, Shape, type Point } from './shape';

export function drawPath(pathData: string): Shape {
  return Shape.fromContours(flattenPath(pathData));
}

export function drawLine(
  pathData: string,
  width: number,
  corners: 'round' | 'sharp' = 'round',
): Shape {
  return Shape.fromPolylines(flattenPath(pathData), width, corners);
}

/** Fills the curve whose distance from the origin is `getRadius`, clockwise from the top. */
export function drawPolarCurve(
  getRadius: (radians: number, index: number) => number,
  vertexCount = 480,
): Shape {
  const contour = Array.from({ length: vertexCount }, (_, index) => {
    const radians = (index / vertexCount) * TAU;
    return getPolarPoint(getRadius(radians, index), radians);
  });
  return Shape.fromContours([contour]);
}

export function drawCircle(radius: number, x = 0, y = 0): Shape {
  const quadrantVertexCount = Math.ceil((Math.PI / 4) * Math.sqrt(radius / (2 * FLATNESS)));
  return drawPolarCurve(() => radius, 4 * Math.max(3, quadrantVertexCount)).translate(x, y);
}

export function drawEllipse(radiusX: number, radiusY: number, x = 0, y = 0): Shape {
  const radius = Math.max(radiusX, radiusY);
  return drawCircle(radius)
    .scale(radiusX / radius, radiusY / radius)
    .translate(x, y);
}

/** `radius` is measured to the middle of the band. */
export function drawRing(radius: number, width: number): Shape {
  return drawCircle(radius + width / 2).subtract(drawCircle(radius - width / 2));
}

/** Draws a rectangle centered on the origin. */
export function drawRect(width: number, height: number, cornerRadius = 0): Shape {
  const [x, y] = [width / 2, height / 2];
  const corner = `A${cornerRadius} ${cornerRadius} 0 0 1 ${x - cornerRadius} ${y}`;
  return drawPath(`M0 0H${x}V${y - cornerRadius}${corner}H0Z`)
    .mirrorX()
    .mirrorY();
}

export function drawRegularPolygon(sideCount: number, radius: number): Shape {
  return drawPolarCurve(() => radius, sideCount);
}

export function drawDiamond(radiusX: number, radiusY = radiusX): Shape {
  return drawPath(`M0 ${-radiusY}L${radiusX} 0L0 ${radiusY}L${-radiusX} 0Z`);
}

export function drawStar(
  pointCount: number,
  outerRadius: number,
  innerRadius = outerRadius * 0.46,
): Shape {
  return drawPolarCurve((_, index) => (index % 2 ? innerRadius : outerRadius), pointCount * 2);
}

/** Draws a disc of `radius` edged with `lobeCount` round lobes. */
export function drawScallopedDisc(lobeCount: number, radius: number): Shape {
  const lobe = drawCircle(radius * Math.sin(Math.PI / lobeCount) * 1.08, 0, -radius);
  return drawCircle(radius).add(lobe.repeatRadially(lobeCount));
}

/** Each profile maps a position along a line, from 0 to 1, to a fraction of its width. */
const WIDTH_PROFILES = {
  middle: (t: number) => Math.sin(t * Math.PI) ** 0.8,
  start: (t: number) => 1 - t * 0.8,
  end: (t: number) => Math.sin(t ** 3 * Math.PI) ** 0.55,
};

/** Draws a line of varying width, which reaches `width` at `widestPart`. */
export function drawTaperedLine(
  pathData: string,
  width: number,
  widestPart: keyof typeof WIDTH_PROFILES = 'middle',
): Shape {
  const samplePath = createPathSampler(pathData);
  const segmentCount = 160;
  const traceEdge = (side: number) =>
    Array.from({ length: segmentCount + 1 }, (_, index) => {
      const t = index / segmentCount;
      return samplePath(t).getPoint((side * width * WIDTH_PROFILES[widestPart](t)) / 2);
    });
  return Shape.fromContours([[...traceEdge(1), ...traceEdge(-1).reverse()]]);
}

/** Traces a spiral from the origin outwards, ending at the top. */
export function traceSpiral(radius: number, turnCount: number): string {
  return traceCurve(t => getPolarPoint(radius * t, (t - 1) * turnCount * TAU));
}

/** Traces a horizontal sine wave centered on the origin. */
export function traceWave(length: number, amplitude: number, cycleCount: number): string {
  return traceCurve(
    t => [(t - 0.5) * length, amplitude * Math.cos((t - 0.5) * cycleCount * TAU)],
    Math.ceil(cycleCount * 48),
  );
}

/** Spaces `count` upright shapes evenly along a path, each turned to face along it. */
export function repeatAlongPath(
  pathData: string,
  count: number,
  drawItem: (index: number, fraction: number) => Shape,
): Shape {
  const samplePath = createPathSampler(pathData);
  return repeatShape(count, (index, fraction) => {
    const { getPoint, degrees } = samplePath(fraction);
    return drawItem(index, fraction).moveTo(...getPoint(), 1, degrees);
  });
}

/** Like `repeatShape`, with a random source seeded by `seed`. */
export function repeatRandomly(
  seed: string,
  count: number,
  drawItem: (random: Random, index: number) => Shape,
): Shape {
  const random = createRandom(seed);
  return repeatShape(count, index => drawItem(random, index));
}

/**
 * Spreads `count` shapes over a square of side `size` by best-candidate sampling. Distances wrap
 * around the edges, so the spacing is also even when the square is tiled.
 */
export function scatterShapes(
  seed: string,
  count: number,
  size: number,
  drawItem: (random: Random, index: number) => Shape,
): Shape[] {
  const random = createRandom(seed);
  const points: Point[] = [];
  const wrapDistance = (distance: number) =>
    Math.min(Math.abs(distance), size - Math.abs(distance));
  const getClearance = ([x, y]: Point) =>
    Math.min(
      ...points.map(point => Math.hypot(wrapDistance(point[0] - x), wrapDistance(point[1] - y))),
    );
  return Array.from({ length: count }, (_, index) => {
    const candidates = Array.from({ length: 80 }, (): Point => [
      random.getFloat(-size / 2, size / 2),
      random.getFloat(-size / 2, size / 2),
    ]);
    const point = candidates.reduce((farthest, next) =>
      getClearance(next) > getClearance(farthest) ? next : farthest,
    );
    points.push(point);
    return drawItem(random, index).translate(...point);
  });
}
