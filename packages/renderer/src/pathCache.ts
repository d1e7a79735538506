import type { DrawContext, SkiaApi } from './drawContext';
import type { SkPath } from './skiaTypes';

/** Roughly 4 MB of Skia paths. */
const MAX_CACHED_CHARACTER_COUNT = 4_000_000;

/** `paths` is keyed by path data, least recently used first. */
const caches = new WeakMap<SkiaApi, { paths: Map<string, SkPath>; characterCount: number }>();

function parsePath(skia: SkiaApi, pathData: string): SkPath {
  try {
    return skia.Path.MakeFromSVGString(pathData) ?? skia.Path.Make();
  } catch {
    // Native Skia throws where CanvasKit returns null.
    return skia.Path.Make();
  }
}

/**
 * Returns the path for SVG path data, valid until the drawing ends. Parsing takes longer than
 * drawing at preview sizes, so paths are cached. Malformed data gives an empty path.
 */
export function getPath({ skia, trackResource }: DrawContext, pathData: string): SkPath {
  const cache = caches.get(skia) ?? { paths: new Map<string, SkPath>(), characterCount: 0 };
  caches.set(skia, cache);
  const path = cache.paths.get(pathData) ?? parsePath(skia, pathData);
  if (!cache.paths.delete(pathData)) {
    cache.characterCount += pathData.length;
  }
  cache.paths.set(pathData, path);
  for (const [oldestData, oldestPath] of cache.paths) {
    if (cache.characterCount <= MAX_CACHED_CHARACTER_COUNT) {
      break;
    }
    cache.paths.delete(oldestData);
    cache.characterCount -= oldestData.length;
    trackResource(oldestPath);
  }
  return path;
}
