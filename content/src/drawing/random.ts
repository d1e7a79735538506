import alea from 'alea';
import { createNoise2D } from 'simplex-noise';

/** Seeded random numbers and noise, so that generated content is the same on every run. */
export interface Random {
  getFloat(min?: number, max?: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Fractal simplex noise, roughly in [-1, 1]. */
  sampleNoise(x: number, y: number, octaveCount?: number): number;
}

/** Returns the item at `index`, wrapping around in both directions. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}

export function createRandom(seed: string): Random {
  const generateNumber = alea(seed);
  const sampleSimplex = createNoise2D(generateNumber);
  return {
    getFloat: (min = 0, max = 1) => min + generateNumber() * (max - min),
    pickItem: items => getCyclicItem(items, Math.floor(generateNumber() * items.length)),
    sampleNoise(x, y, octaveCount = 1) {
      let sum = 0;
      for (let octave = 0, frequency = 1; octave < octaveCount; octave++, frequency *= 2) {
        sum += sampleSimplex(x * frequency + octave * 17.3, y * frequency + 5.7) / frequency;
      }
      return octaveCount === 1 ? sum : sum * 0.65;
    },
  };
}
