import { convertDegreesToRadians } from '@surimono/document';
import {
  difference,
  EndType,
  FillRule,
  getBoundsPaths,
  inflatePaths,
  intersect,
  JoinType,
  simplifyPaths,
  union,
  type Paths64,
} from 'clipper2-ts';

export type Point = readonly [x: number, y: number];

/** Clipper computes on integers. Drawings are about 200 units wide. */
const STEPS_PER_UNIT = 1000;
/** The largest deviation from a true curve: under half a pixel across a 300 dpi T-shirt print. */
export const FLATNESS = 0.025;
const FLATNESS_STEPS = FLATNESS * STEPS_PER_UNIT;
const MITER_LIMIT = 6;

function toClipperPaths(contours: readonly (readonly Point[])[]): Paths64 {
  return contours.map(contour =>
    contour.map(([x, y]) => ({
      x: Math.round(x * STEPS_PER_UNIT),
      y: Math.round(y * STEPS_PER_UNIT),
    })),
  );
}

/**
 * An immutable region of the plane. Boolean operations cut real holes, so single-color artwork
 * stays a valid mask source. The y axis points down and angles are degrees clockwise.
 */
export class Shape {
  /** Outer contours wind positively, so concatenating two lists gives their union. */
  private constructor(private readonly paths: Paths64) {}

  /** Fills `contours` by the non-zero rule. */
  static fromContours(contours: readonly (readonly Point[])[]): Shape {
    return new Shape(union(toClipperPaths(contours), FillRule.NonZero));
  }

  static fromPolylines(polylines: Point[][], width: number, corners: 'round' | 'sharp'): Shape {
    const [join, end] =
      corners === 'round' ? [JoinType.Round, EndType.Round] : [JoinType.Miter, EndType.Square];
    const delta = (width / 2) * STEPS_PER_UNIT;
    return new Shape(
      inflatePaths(toClipperPaths(polylines), delta, join, end, MITER_LIMIT, FLATNESS_STEPS),
    );
  }

  static fromShapes(shapes: readonly Shape[]): Shape {
    return new Shape(shapes.flatMap(shape => shape.paths));
  }

  add(...shapes: Shape[]): Shape {
    return Shape.fromShapes([this, ...shapes]);
  }

  subtract(...shapes: Shape[]): Shape {
    return new Shape(difference(this.paths, Shape.fromShapes(shapes).paths, FillRule.NonZero));
  }

  intersect(shape: Shape): Shape {
    return new Shape(intersect(this.paths, shape.paths, FillRule.NonZero));
  }

  /** Adds `shape` on top, separated from the rest by a transparent `gap`. */
  overlay(shape: Shape, gap: number): Shape {
    return this.subtract(shape.offset(gap)).add(shape);
  }

  /** Grows the shape by `distance`, or shrinks it when negative. */
  offset(distance: number, join = JoinType.Miter): Shape {
    const paths = union(this.paths, FillRule.NonZero);
    const delta = distance * STEPS_PER_UNIT;
    return new Shape(
      inflatePaths(paths, delta, join, EndType.Polygon, MITER_LIMIT, FLATNESS_STEPS),
    );
  }

  /** Returns a band of `width` that follows the edge, starting `inset` inside it. */
  toOutline(width: number, inset = 0): Shape {
    return (inset === 0 ? this : this.offset(-inset)).subtract(this.offset(-inset - width));
  }

  /** Cuts the band of `toOutline` out of the shape. */
  cutOutline(width: number, inset: number): Shape {
    return this.subtract(this.toOutline(width, inset));
  }

  /** Rounds convex corners, or concave ones when `radius` is negative. */
  roundCorners(radius: number): Shape {
    return this.offset(-radius, JoinType.Round).offset(radius, JoinType.Round);
  }

  /** Resamples the edge at intervals of one unit and moves each point by `getDisplacement`. */
  displaceEdge(getDisplacement: (x: number, y: number) => Point): Shape {
    const contours = union(this.paths, FillRule.NonZero).map(path =>
      path.flatMap((end, index) => {
        const start = path.at(index - 1) ?? end;
        const length = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / STEPS_PER_UNIT);
        return Array.from({ length }, (_, step): Point => {
          const x = (start.x + ((end.x - start.x) * step) / length) / STEPS_PER_UNIT;
          const y = (start.y + ((end.y - start.y) * step) / length) / STEPS_PER_UNIT;
          const [deltaX, deltaY] = getDisplacement(x, y);
          return [x + deltaX, y + deltaY];
        });
      }),
    );
    return Shape.fromContours(contours);
  }

  translate(x: number, y = 0): Shape {
    return this.transform(1, 0, 0, 1, x * STEPS_PER_UNIT, y * STEPS_PER_UNIT);
  }

  scale(scaleX: number, scaleY = scaleX): Shape {
    return this.transform(scaleX, 0, 0, scaleY);
  }

  rotate(degrees: number): Shape {
    const radians = convertDegreesToRadians(degrees);
    return this.transform(
      Math.cos(radians),
      Math.sin(radians),
      -Math.sin(radians),
      Math.cos(radians),
    );
  }

  /** Scales and rotates about the origin, then moves the origin to (`x`, `y`). */
  moveTo(x: number, y: number, scale = 1, degrees = 0): Shape {
    return this.scale(scale).rotate(degrees).translate(x, y);
  }

  /** Adds the left-right reflection. */
  mirrorX(): Shape {
    return this.add(this.scale(-1, 1));
  }

  /** Adds the top-bottom reflection. */
  mirrorY(): Shape {
    return this.add(this.scale(1, -1));
  }

  repeatRadially(count: number): Shape {
    return repeatShape(count, index => this.rotate((index * 360) / count));
  }

  /** Repeats the shape in a row that is centered on its position. */
  repeatLinearly(count: number, stepX: number, stepY = 0): Shape {
    return repeatShape(count, index => {
      const stepCount = index - (count - 1) / 2;
      return this.translate(stepCount * stepX, stepCount * stepY);
    });
  }

  getBounds(): { x: number; y: number; width: number; height: number } {
    const { left, top, right, bottom } = getBoundsPaths(this.paths);
    return {
      x: left / STEPS_PER_UNIT,
      y: top / STEPS_PER_UNIT,
      width: (right - left) / STEPS_PER_UNIT,
      height: (bottom - top) / STEPS_PER_UNIT,
    };
  }

  /** Serializes the shape, multiplied by `scale`, as SVG path data with one decimal. */
  toPathData(scale: number): string {
    const toTenths = (steps: number) => Math.round((steps / STEPS_PER_UNIT) * scale * 10);
    return simplifyPaths(union(this.paths, FillRule.NonZero), FLATNESS_STEPS / 2)
      .filter(path => path.length > 2)
      .map(path => {
        const [start, ...deltas] = path.map(({ x, y }, index) => {
          const previous = path[index - 1] ?? { x: 0, y: 0 };
          return `${(toTenths(x) - toTenths(previous.x)) / 10} ${(toTenths(y) - toTenths(previous.y)) / 10}`;
        });
        return `M${start}l${deltas.join(' ')}z`.replaceAll(' -', '-');
      })
      .join('');
  }

  /** Applies SVG's `matrix(a b c d e f)`. A reflection also restores the winding direction. */
  private transform(
    scaleX: number,
    skewY: number,
    skewX: number,
    scaleY: number,
    translateX = 0,
    translateY = 0,
  ): Shape {
    const isReflection = scaleX * scaleY - skewY * skewX < 0;
    return new Shape(
      this.paths.map(path => {
        const points = path.map(({ x, y }) => ({
          x: Math.round(scaleX * x + skewX * y + translateX),
          y: Math.round(skewY * x + scaleY * y + translateY),
        }));
        return isReflection ? points.reverse() : points;
      }),
    );
  }
}

/** Unites `count` shapes. `fraction` runs from 0 for the first to 1 for the last. */
export function repeatShape(
  count: number,
  drawItem: (index: number, fraction: number) => Shape,
): Shape {
  return Shape.fromShapes(
    Array.from({ length: count }, (_, index) => drawItem(index, index / Math.max(1, count - 1))),
  );
}
