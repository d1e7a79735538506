import type { Point } from '@surimono/document';
import type { DrawContext } from '../drawContext';
import { VERB_CLOSE, VERB_LINE, VERB_MOVE } from '../skiaEnums';
import type { SkPath } from '../skiaTypes';
import { flattenContours } from './contours';

const SEGMENTS_PER_CURVE = 8;

/** Splits a closed contour into chains that each cross `direction` one way, all oriented alike. */
function splitMonotoneChains(contour: Point[], direction: Point): Point[][] {
  const chains: { sign: number; points: Point[] }[] = [];
  contour.forEach((start, index) => {
    const end = contour[(index + 1) % contour.length]!;
    const sign = Math.sign((end.x - start.x) * direction.y - (end.y - start.y) * direction.x);
    const chain = chains[chains.length - 1];
    if (chain?.sign === sign) {
      chain.points.push(end);
    } else {
      chains.push({ sign, points: [start, end] });
    }
  });
  return chains
    .filter(({ sign }) => sign !== 0)
    .map(({ sign, points }) => (sign > 0 ? points : points.reverse()));
}

/**
 * Returns the area that the edges of `path` pass over when it moves by `offset`.
 * Its size does not depend on the distance or the resolution, as stamping copies would.
 */
export function createSweepPath(context: DrawContext, path: SkPath, offset: Point): SkPath {
  const { skia, trackResource } = context;
  const commands = flattenContours(path, SEGMENTS_PER_CURVE)
    .flatMap(contour => splitMonotoneChains(contour, offset))
    .flatMap(chain => [
      ...chain.map(({ x, y }, index) => [index === 0 ? VERB_MOVE : VERB_LINE, x, y]),
      ...chain.map(({ x, y }) => [VERB_LINE, x + offset.x, y + offset.y]).reverse(),
      [VERB_CLOSE],
    ]);
  return trackResource(skia.Path.MakeFromCmds(commands) ?? skia.Path.Make());
}
