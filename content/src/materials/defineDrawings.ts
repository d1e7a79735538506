import type { Artwork } from '@surimono/document';
import { drawRect } from '../drawing/primitives';
import { Shape } from '../drawing/shape';
import type { CategoryKey } from './categories';
import { STARTER_CREDIT, type Credit, type MaterialDefinition } from './material';

/** Makes a drawing of 200 units an artwork of 1000. */
const ARTWORK_SCALE = 5;
/** A tile's paths extend past its edge, so that only the renderer's clip is antialiased there. */
const TILE_OVERLAP = 2;

export type ColorLayer = readonly [color: string, shape: Shape, opacity?: number];

export interface Drawing {
  names: readonly [english: string, japanese: string];
  /** Search terms in both languages, separated by spaces. */
  tags: string;
  /** Makes the drawing a pattern with this period. `staggered` repeats it at the cell's corners too. */
  tile?: readonly [width: number, height: number, layout?: 'staggered'];
  /** Returns the layers, bottom first. */
  draw(): readonly ColorLayer[];
}

interface Collection {
  keyPrefix: string;
  category: CategoryKey;
  tags: string;
  kind?: MaterialDefinition['kind'];
  credit?: Credit;
}

/** Assigns `colors` to `shapes` in rotation. */
export function distributeColors(colors: readonly string[], shapes: Shape[]): ColorLayer[] {
  return colors.map((color, colorIndex) => [
    color,
    Shape.fromShapes(shapes.filter((_, index) => index % colors.length === colorIndex)),
  ]);
}

/** Wraps whatever crosses an edge of the tile around to the opposite edge. */
function wrapIntoTile(shape: Shape, [width, height, layout]: NonNullable<Drawing['tile']>): Shape {
  const cell = layout ? shape.add(shape.translate(width / 2, height / 2)) : shape;
  const bounds = cell.getBounds();
  const getCopyCount = (start: number, extent: number, period: number) =>
    1 + 2 * Math.floor((Math.max(-start, start + extent) + TILE_OVERLAP) / period + 0.5);
  return cell
    .repeatLinearly(getCopyCount(bounds.x, bounds.width, width), width)
    .intersect(drawRect(width + 2 * TILE_OVERLAP, 2 * (Math.abs(bounds.y) + bounds.height)))
    .repeatLinearly(getCopyCount(bounds.y, bounds.height, height), 0, height)
    .intersect(drawRect(width + 2 * TILE_OVERLAP, height + 2 * TILE_OVERLAP));
}

function renderDrawing({ draw, tile }: Drawing): Artwork {
  const layers = draw();
  const { x, y, width, height } = (
    tile ? drawRect(tile[0], tile[1]) : Shape.fromShapes(layers.map(([, shape]) => shape))
  ).getBounds();
  const palette = [...new Set(layers.map(([color]) => color))];
  return {
    width: Math.round(width * ARTWORK_SCALE * 10) / 10,
    height: Math.round(height * ARTWORK_SCALE * 10) / 10,
    palette,
    paths: layers.map(([color, shape, opacity]) => ({
      data: (tile ? wrapIntoTile(shape, tile) : shape).translate(-x, -y).toPathData(ARTWORK_SCALE),
      paletteIndex: palette.indexOf(color),
      ...(opacity !== undefined && { opacity }),
    })),
  };
}

/** Defines one material per drawing, with the key `<keyPrefix>/<property name>`. */
export function defineDrawings(
  collection: Collection,
  drawings: Record<string, Drawing>,
): MaterialDefinition[] {
  return Object.entries(drawings).map(([slug, drawing]) => ({
    ...(collection.credit ?? STARTER_CREDIT),
    key: `${collection.keyPrefix}/${slug}`,
    kind: collection.kind ?? (drawing.tile ? 'pattern' : 'illustration'),
    category: collection.category,
    name: drawing.names[0],
    nameJa: drawing.names[1],
    tags: [...new Set(`${drawing.tags} ${collection.tags}`.split(' '))],
    createArtwork: () => renderDrawing(drawing),
  }));
}
