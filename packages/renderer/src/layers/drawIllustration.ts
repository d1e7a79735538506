import {
  getFrameBounds,
  inflateRect,
  resolvePalette,
  type IllustrationLayer,
  type Rect,
} from '@surimono/document';
import { splitAlpha } from '../colors';
import type { DrawContext } from '../drawContext';
import { createColorPaint, createShaderPaint, createStrokePaint } from '../paints';
import { getPath } from '../pathCache';
import { convertToSkRect, getLocalRect } from '../rects';
import {
  CLIP_INTERSECT,
  FILL_EVEN_ODD,
  FILTER_LINEAR,
  MIPMAP_NONE,
  TILE_REPEAT,
} from '../skiaEnums';
import type { SkCanvas } from '../skiaTypes';
import { rasterizeRegion } from '../surfaces';

/** Large tiles are repeated as paths, which stay sharp; small or numerous ones as a bitmap. */
const MIN_PATH_TILE_SIDE_PX = 256;
const MAX_PATH_TILE_COUNT = 400;
const MAX_BITMAP_TILE_SIDE_PX = 2048;

type ArtworkPainter = (canvas: SkCanvas, destination: Rect) => void;

/** Parses the artwork once and returns a function that draws it stretched to a rectangle. */
function createArtworkPainter(context: DrawContext, layer: IllustrationLayer): ArtworkPainter {
  const { artwork } = layer;
  const palette = resolvePalette(layer);
  const operations = artwork.paths.map(({ data, paletteIndex, opacity, evenOdd, stroke }) => {
    const color = palette[paletteIndex]!;
    const path = getPath(context, data);
    const paint = stroke
      ? createStrokePaint(context, color, stroke)
      : createColorPaint(context, color);
    if (opacity !== undefined) {
      paint.setAlphaf(opacity * splitAlpha(color).alpha);
    }
    if (!evenOdd) {
      return { path, paint };
    }
    const builder = context.trackResource(context.skia.PathBuilder.MakeFromPath(path));
    return { path: context.trackResource(builder.setFillType(FILL_EVEN_ODD).build()), paint };
  });
  return (canvas, { x, y, w, h }) => {
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(w / artwork.width, h / artwork.height);
    operations.forEach(({ path, paint }) => canvas.drawPath(path, paint));
    canvas.restore();
  };
}

function drawBitmapTiles(context: DrawContext, paintArtwork: ArtworkPainter, tile: Rect): void {
  const { skia, canvas, scale, trackResource } = context;
  // The bitmap has a whole number of pixels, so that its edges meet without a seam.
  const countPixels = (side: number) => Math.min(Math.ceil(side * scale), MAX_BITMAP_TILE_SIDE_PX);
  const pixelRect = getLocalRect({ w: countPixels(tile.w), h: countPixels(tile.h) });
  const image = trackResource(
    rasterizeRegion(skia, pixelRect, 1, tileContext => paintArtwork(tileContext.canvas, pixelRect)),
  );
  const shader = image.makeShaderOptions(TILE_REPEAT, TILE_REPEAT, FILTER_LINEAR, MIPMAP_NONE);
  canvas.scale(tile.w / pixelRect.w, tile.h / pixelRect.h);
  canvas.drawPaint(createShaderPaint(context, trackResource(shader)));
}

function drawPathTiles(
  { canvas, scale }: DrawContext,
  paintArtwork: ArtworkPainter,
  { w, h }: Rect,
  area: Rect,
): void {
  // Aliased clips give each pixel to one tile, which overdraws its edge to cover that pixel fully.
  const overlap = 1 / scale;
  for (let row = Math.floor(area.y / h); row * h < area.y + area.h; row++) {
    for (let column = Math.floor(area.x / w); column * w < area.x + area.w; column++) {
      const x = column * w;
      const y = row * h;
      canvas.save();
      canvas.clipRect(convertToSkRect({ x, y, w, h }), CLIP_INTERSECT, false);
      paintArtwork(canvas, inflateRect({ x, y, w, h }, overlap));
      canvas.restore();
    }
  }
}

export function drawIllustration(context: DrawContext, layer: IllustrationLayer): void {
  const { canvas, scale } = context;
  const { artwork, tiling, w, h } = layer;
  const paintArtwork = createArtworkPainter(context, layer);
  canvas.clipRect(convertToSkRect(getLocalRect(layer)), CLIP_INTERSECT, true);
  if (!tiling) {
    paintArtwork(canvas, getLocalRect(layer));
    return;
  }
  const tile = getLocalRect({
    w: tiling.tileWidth,
    h: (tiling.tileWidth * artwork.height) / artwork.width,
  });
  canvas.translate(w / 2, h / 2);
  canvas.rotate(tiling.angle, 0, 0);
  const area = getFrameBounds({ x: -w / 2, y: -h / 2, w, h, rotation: -tiling.angle });
  const tileCount = (area.w / tile.w + 2) * (area.h / tile.h + 2);
  if (tile.w * scale >= MIN_PATH_TILE_SIDE_PX && tileCount <= MAX_PATH_TILE_COUNT) {
    drawPathTiles(context, paintArtwork, tile, area);
  } else {
    drawBitmapTiles(context, paintArtwork, tile);
  }
}
