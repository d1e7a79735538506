import { clampNumber, type Fill, type GradientStop } from '@surimono/document';
import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

extend([mixPlugin]);

export type FillType = Fill['type'] | 'none';

const DEFAULT_COLOR = '#FFFFFF';

/** Returns stops from `color` to one that differs enough for the gradient to be seen at once. */
function createStops(color: string): GradientStop[] {
  const start = colord(color);
  const { s, l } = start.toHsl();
  const isNeutral = s < 15 || l < 12 || l > 95;
  const neutralEndColor = start.isDark() ? '#7A3FC9' : '#FFB8D2';
  const end = isNeutral
    ? neutralEndColor
    : start
        .rotate(-35)
        .lighten(l > 70 ? -0.05 : 0.12)
        .toHex()
        .toUpperCase();
  return [
    { offset: 0, color },
    { offset: 1, color: end },
  ];
}

/** Converts a fill to another type, keeping as many of its colors as that type has. */
export function convertFill(fill: Fill | null, type: FillType): Fill | null {
  const stops =
    fill && fill.type !== 'solid' ? fill.stops : createStops(fill?.color ?? DEFAULT_COLOR);
  switch (type) {
    case 'none':
      return null;
    case 'solid':
      return { type, color: stops[0]?.color ?? DEFAULT_COLOR };
    case 'linear':
      return { type, angle: fill?.type === 'linear' ? fill.angle : 90, stops };
    case 'radial':
      return { type, stops };
  }
}

/** Changes one stop. Its offset stays between those of its neighbors, so the order is kept. */
export function updateStop(
  stops: GradientStop[],
  index: number,
  patch: Partial<GradientStop>,
): GradientStop[] {
  const minimum = stops[index - 1]?.offset ?? 0;
  const maximum = stops[index + 1]?.offset ?? 1;
  return stops.map((stop, stopIndex) =>
    stopIndex === index
      ? {
          offset: clampNumber(patch.offset ?? stop.offset, minimum, maximum),
          color: patch.color ?? stop.color,
        }
      : stop,
  );
}

/** Inserts a stop in the middle of the widest gap, and returns the stops with its index. */
export function insertStop(stops: GradientStop[]): { stops: GradientStop[]; index: number } {
  const gaps = stops.flatMap((end, index) => {
    const start = stops[index - 1];
    return start ? [{ start, end, index, width: end.offset - start.offset }] : [];
  });
  const { start, end, index } = gaps.reduce((widest, gap) =>
    gap.width > widest.width ? gap : widest,
  );
  const stop = {
    offset: (start.offset + end.offset) / 2,
    color: colord(start.color).mix(end.color).toHex().toUpperCase(),
  };
  return { stops: [...stops.slice(0, index), stop, ...stops.slice(index)], index };
}
