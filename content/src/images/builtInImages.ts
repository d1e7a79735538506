import { createRandom } from '../drawing/random';
import { interleaveLists } from '../interleaveLists';
import { CITY, NEON_GRID } from './families/cityscapes';
import { BEACH, FOREST, MOUNTAINS, SEA } from './families/landscapes';
import { BOKEH, FACETS, HOLOGRAM, MESH_GRADIENT, STAGE } from './families/lights';
import { GOLD_LEAF, PAPER_CUT, SUMINAGASHI, WASHI, WATERCOLOR } from './families/papers';
import { BLOSSOMS, FIREWORKS } from './families/seasons';
import { AURORA, CLOUDS, NIGHT_SKY } from './families/skies';
import { MARBLE, SATIN, WATER, WOOD } from './families/surfaces';
import { renderScene } from './renderScene';
import { getSceneSize, IMAGE_SIZES, type ImageFamily } from './scene';

export const IMAGE_FAMILIES = [
  BLOSSOMS,
  SEA,
  WATERCOLOR,
  NIGHT_SKY,
  MOUNTAINS,
  WASHI,
  BOKEH,
  BEACH,
  MESH_GRADIENT,
  FIREWORKS,
  CLOUDS,
  MARBLE,
  CITY,
  GOLD_LEAF,
  HOLOGRAM,
  FOREST,
  STAGE,
  WATER,
  SUMINAGASHI,
  AURORA,
  WOOD,
  PAPER_CUT,
  SATIN,
  NEON_GRID,
  FACETS,
];

export interface BuiltInImage {
  /** `image/<family>-<variant>`. Templates and repeated seeds depend on it, so it never changes. */
  key: string;
  name: string;
  nameJa: string;
  tags: string[];
  widthPx: number;
  heightPx: number;
  /** `scale` multiplies `widthPx` and `heightPx`. */
  renderJpeg(scale?: number): Promise<Buffer>;
}

function listFamilyImages({
  key: familyKey,
  tags,
  variants,
  createScene,
}: ImageFamily): BuiltInImage[] {
  return variants.map(([slug, name, nameJa, orientation, colors]) => {
    const key = `image/${familyKey}-${slug}`;
    const { widthPx, heightPx } = IMAGE_SIZES[orientation];
    const { width, height } = getSceneSize(widthPx, heightPx);
    return {
      key,
      name,
      nameJa,
      tags: [...tags.split(' '), 'background', '背景'],
      widthPx,
      heightPx,
      renderJpeg(scale = 1) {
        const scene = createScene({ width, height, colors, random: createRandom(key) });
        const sampleCount = scene.sampleCount * scale;
        return renderScene({ ...scene, sampleCount }, widthPx * scale, heightPx * scale);
      },
    };
  });
}

/** The generated backgrounds in display order: the first of each family, then the second. */
export const BUILT_IN_IMAGES = interleaveLists(IMAGE_FAMILIES.map(listFamilyImages));

export function getBuiltInImage(key: string): BuiltInImage {
  const image = BUILT_IN_IMAGES.find(candidate => candidate.key === key);
  if (!image) {
    throw new Error(`No built-in image has the key "${key}"`);
  }
  return image;
}
