import { JoinType } from 'clipper2-ts';
import type { ColorLayer } from '../defineDrawings';

export const OUTLINE_COLOR = '#33262A';
export const OUTLINE_WIDTH = 3.6;

/** Draws each part over an outline of itself, so that `OUTLINE_COLOR` has palette index 0. */
export function outlineParts(...parts: ColorLayer[]): ColorLayer[] {
  return parts.flatMap(part => [
    [OUTLINE_COLOR, part[1].offset(OUTLINE_WIDTH, JoinType.Round)],
    part,
  ]);
}
