import {
  DataTexture,
  LinearFilter,
  LinearMipmapLinearFilter,
  MathUtils,
  RepeatWrapping,
} from 'three';

const MAP_SIZE = 256;
/** Threads across one tile of a knit or weave. */
export const THREADS_PER_TILE = 42;

/** Returns smooth noise from -1 to 1 that repeats when `u` or `v` increases by 1. */
function getPeriodicNoise(u: number, v: number, columnCount: number, rowCount: number): number {
  const column = Math.floor(u * columnCount);
  const row = Math.floor(v * rowCount);
  const getLatticeValue = (columnOffset: number, rowOffset: number) =>
    MathUtils.seededRandom(
      ((column + columnOffset) % columnCount) * 7919 +
        ((row + rowOffset) % rowCount) * 104729 +
        columnCount,
    );
  const weightX = MathUtils.smoothstep(u * columnCount - column, 0, 1);
  const value = MathUtils.lerp(
    MathUtils.lerp(getLatticeValue(0, 0), getLatticeValue(1, 0), weightX),
    MathUtils.lerp(getLatticeValue(0, 1), getLatticeValue(1, 1), weightX),
    MathUtils.smoothstep(v * rowCount - row, 0, 1),
  );
  return 2 * value - 1;
}

/** Returns a repeating texture with the slope of `getHeight` in red and green, and its value in blue. */
function createReliefMap(slopeScale: number, getHeight: (u: number, v: number) => number) {
  const heights = Float32Array.from({ length: MAP_SIZE ** 2 }, (_, index) =>
    getHeight((index % MAP_SIZE) / MAP_SIZE, Math.floor(index / MAP_SIZE) / MAP_SIZE),
  );
  const readHeight = (x: number, y: number) =>
    heights[((y + MAP_SIZE) % MAP_SIZE) * MAP_SIZE + ((x + MAP_SIZE) % MAP_SIZE)] ?? 0;
  const bytes = new Uint8ClampedArray(heights.length * 4);
  heights.forEach((height, index) => {
    const x = index % MAP_SIZE;
    const y = Math.floor(index / MAP_SIZE);
    bytes[index * 4] = 127.5 * (1 + slopeScale * (readHeight(x + 1, y) - readHeight(x - 1, y)));
    bytes[index * 4 + 1] = 127.5 * (1 + slopeScale * (readHeight(x, y + 1) - readHeight(x, y - 1)));
    bytes[index * 4 + 2] = 127.5 * (1 + height);
  });
  const texture = new DataTexture(new Uint8Array(bytes.buffer), MAP_SIZE, MAP_SIZE);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}

/** Jersey: columns of V-shaped loops, with streaks where the yarn varies along a row. */
export function createKnitMap(): DataTexture {
  return createReliefMap(0.9, (u, v) => {
    const lateralOffset = Math.abs(((u * THREADS_PER_TILE) % 1) - 0.5);
    const loop = Math.cos(2 * Math.PI * (v * THREADS_PER_TILE + 1.6 * lateralOffset));
    return (
      0.24 * Math.cos(2 * Math.PI * lateralOffset) +
      0.2 * loop +
      0.3 * getPeriodicNoise(u, v, 9, THREADS_PER_TILE) +
      0.3 * getPeriodicNoise(u, v, 31, 37)
    );
  });
}

/** Canvas: a plain weave of threads that vary in thickness. */
export function createWeaveMap(): DataTexture {
  return createReliefMap(1.3, (u, v) => {
    const crossing =
      Math.sin(Math.PI * u * THREADS_PER_TILE) * Math.sin(Math.PI * v * THREADS_PER_TILE);
    return (
      0.5 * (Math.abs(crossing) - 0.4) +
      0.28 * crossing +
      0.18 * getPeriodicNoise(u, v, 9, THREADS_PER_TILE) +
      0.15 * getPeriodicNoise(u, v, THREADS_PER_TILE, 10)
    );
  });
}

/** Creases that are finer than the mesh. */
export function createWrinkleMap(): DataTexture {
  return createReliefMap(
    7,
    (u, v) => 0.6 * getPeriodicNoise(u + v, v, 7, 6) + 0.3 * getPeriodicNoise(u - v + 1, v, 13, 9),
  );
}
