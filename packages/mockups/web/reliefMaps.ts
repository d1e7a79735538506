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

/** Creates smooth noise from -1 to 1 that repeats when `u` or `v` increases by 1. */
function createPeriodicNoise(columnCount: number, rowCount: number) {
  const lattice = new Float64Array(columnCount * rowCount).map((_, index) =>
    MathUtils.seededRandom(
      (index % columnCount) * 7919 + Math.floor(index / columnCount) * 104729 + columnCount,
    ),
  );
  const readLattice = (column: number, row: number) =>
    lattice[(row % rowCount) * columnCount + (column % columnCount)] ?? 0;
  return (u: number, v: number) => {
    const column = Math.floor(u * columnCount);
    const row = Math.floor(v * rowCount);
    const weightX = MathUtils.smoothstep(u * columnCount - column, 0, 1);
    const value = MathUtils.lerp(
      MathUtils.lerp(readLattice(column, row), readLattice(column + 1, row), weightX),
      MathUtils.lerp(readLattice(column, row + 1), readLattice(column + 1, row + 1), weightX),
      MathUtils.smoothstep(v * rowCount - row, 0, 1),
    );
    return 2 * value - 1;
  };
}

/** Returns a repeating texture with the slope of `getHeight` in red and green, and its value in blue. */
function createReliefMap(slopeScale: number, getHeight: (u: number, v: number) => number) {
  const heights = new Float32Array(MAP_SIZE ** 2).map((_, index) =>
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
  const getStreak = createPeriodicNoise(9, THREADS_PER_TILE);
  const getMottle = createPeriodicNoise(31, 37);
  return createReliefMap(0.9, (u, v) => {
    const lateralOffset = Math.abs(((u * THREADS_PER_TILE) % 1) - 0.5);
    const loop = Math.cos(2 * Math.PI * (v * THREADS_PER_TILE + 1.6 * lateralOffset));
    return (
      0.24 * Math.cos(2 * Math.PI * lateralOffset) +
      0.2 * loop +
      0.3 * getStreak(u, v) +
      0.3 * getMottle(u, v)
    );
  });
}

/** Canvas: a plain weave of threads that vary in thickness. */
export function createWeaveMap(): DataTexture {
  const getWeftThickness = createPeriodicNoise(9, THREADS_PER_TILE);
  const getWarpThickness = createPeriodicNoise(THREADS_PER_TILE, 10);
  return createReliefMap(1.3, (u, v) => {
    const crossing =
      Math.sin(Math.PI * u * THREADS_PER_TILE) * Math.sin(Math.PI * v * THREADS_PER_TILE);
    return (
      0.5 * (Math.abs(crossing) - 0.4) +
      0.28 * crossing +
      0.18 * getWeftThickness(u, v) +
      0.15 * getWarpThickness(u, v)
    );
  });
}

/** Creases that are finer than the mesh. */
export function createWrinkleMap(): DataTexture {
  const getCoarseCrease = createPeriodicNoise(7, 6);
  const getFineCrease = createPeriodicNoise(13, 9);
  return createReliefMap(
    7,
    (u, v) => 0.6 * getCoarseCrease(u + v, v) + 0.3 * getFineCrease(u - v + 1, v),
  );
}
