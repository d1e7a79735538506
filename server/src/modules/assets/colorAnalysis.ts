import type { ColorFamily } from '@surimono/contracts/assets';
import type { Artwork } from '@surimono/document';
import { colord, type RgbColor } from 'colord';
import sharp from 'sharp';

interface ColorAnalysis {
  dominantColor: string;
  /** The most prominent family, then any other that is nearly as prominent. */
  colorFamilies: ColorFamily[];
}

interface WeightedColor extends RgbColor {
  weight: number;
}

const SAMPLE_EDGE_PX = 32;
const MIN_FAMILY_SHARE = 0.28;
/** A colored subject defines a picture more than the same area of shadow or overcast sky. */
const NEUTRAL_WEIGHT = 0.5;
const NEUTRAL_FAMILIES: readonly ColorFamily[] = ['white', 'gray', 'black'];

/** Each family with the exclusive upper bound of its hue, in degrees. */
const HUE_BOUNDS: readonly [ColorFamily, number][] = [
  ['red', 14],
  ['orange', 42],
  ['yellow', 66],
  ['green', 170],
  ['blue', 250],
  ['purple', 300],
  ['pink', 345],
];

function classifyColor({ r, g, b }: RgbColor): ColorFamily {
  const { h: hue, s: saturation, v: value } = colord({ r, g, b }).toHsv();
  if (value < 18 || (value < 28 && saturation < 35)) {
    return 'black';
  }
  if (saturation < (value > 80 ? 13 : 20)) {
    return value > 74 ? 'white' : 'gray';
  }
  const family = HUE_BOUNDS.find(([, bound]) => hue < bound)?.[0] ?? 'red';
  if (family === 'red' && saturation < 50) {
    return value > 60 ? 'pink' : 'brown';
  }
  if (family === 'orange' && value < 62) {
    return 'brown';
  }
  if (family === 'yellow' && value < 58) {
    return hue < 52 ? 'brown' : 'green';
  }
  return family;
}

function analyzeColors(colors: readonly WeightedColor[]): ColorAnalysis {
  const sums = new Map<ColorFamily, WeightedColor>();
  let totalWeight = 0;
  for (const color of colors.filter(({ weight }) => weight > 0)) {
    const family = classifyColor(color);
    const weight = color.weight * (NEUTRAL_FAMILIES.includes(family) ? NEUTRAL_WEIGHT : 1);
    const sum = sums.get(family) ?? { r: 0, g: 0, b: 0, weight: 0 };
    sums.set(family, {
      r: sum.r + color.r * weight,
      g: sum.g + color.g * weight,
      b: sum.b + color.b * weight,
      weight: sum.weight + weight,
    });
    totalWeight += weight;
  }
  const rankedSums = [...sums].sort(([, first], [, second]) => second.weight - first.weight);
  const { r, g, b, weight } = rankedSums[0]?.[1] ?? { r: 255, g: 255, b: 255, weight: 1 };
  return {
    dominantColor: colord({ r: r / weight, g: g / weight, b: b / weight }).toHex(),
    colorFamilies: rankedSums
      .filter(([, sum], index) => index === 0 || sum.weight / totalWeight >= MIN_FAMILY_SHARE)
      .map(([family]) => family),
  };
}

/** Analyzes an encoded sRGB image. Transparent pixels are ignored. */
export async function analyzeImageColors(bytes: Uint8Array): Promise<ColorAnalysis> {
  const pixels = await sharp(bytes)
    .resize(SAMPLE_EDGE_PX, SAMPLE_EDGE_PX, { fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return analyzeColors(
    Array.from({ length: pixels.length / 4 }, (_, index) => ({
      r: pixels.readUInt8(index * 4),
      g: pixels.readUInt8(index * 4 + 1),
      b: pixels.readUInt8(index * 4 + 2),
      weight: pixels.readUInt8(index * 4 + 3),
    })),
  );
}

/** Analyzes artwork without rasterizing it: paths drawn earlier are taken to cover more area. */
export function analyzeArtworkColors({ palette, paths }: Artwork): ColorAnalysis {
  return analyzeColors(
    palette.map((color, paletteIndex) => ({
      ...colord(color).toRgb(),
      weight: paths.reduce(
        (weight, path, index) =>
          weight + (path.paletteIndex === paletteIndex ? 1 / (index + 1) : 0),
        0,
      ),
    })),
  );
}
