import type { EffectPresetInput } from '@surimono/contracts/effectPresets';
import type { ImageFilter } from '@surimono/document';
import {
  composeColorMatrices,
  createAdjustmentMatrix,
  createChannelMatrix,
  type ColorAdjustments,
} from '@surimono/renderer';

type ImagePresetInput = Extract<EffectPresetInput, { kind: 'image' }>;
type Rgb = [number, number, number];

function definePreset(
  key: string,
  name: string,
  nameJa: string,
  filter: ImageFilter,
): ImagePresetInput {
  return { kind: 'image', key, name, nameJa, parameters: { filter } };
}

/** `gains` tint the highlights and `offsets` the shadows, after the adjustments. */
function createColorGrade(
  adjustments: Partial<ColorAdjustments>,
  gains: Rgb = [1, 1, 1],
  offsets: Rgb = [0, 0, 0],
): ImageFilter {
  const matrix = composeColorMatrices(
    createAdjustmentMatrix(adjustments),
    createChannelMatrix(gains, offsets),
  );
  return { type: 'colorMatrix', matrix: matrix.map(value => Number(value.toFixed(4))) };
}

function createDuotone(shadowColor: string, highlightColor: string): ImageFilter {
  return { type: 'duotone', shadowColor, highlightColor };
}

function createHalftone(cellSize: number, inkColor: string, paperColor: string): ImageFilter {
  return { type: 'halftone', cellSize, inkColor, paperColor };
}

export const IMAGE_EFFECT_PRESETS: ImagePresetInput[] = [
  definePreset('vivid', 'Vivid', 'あざやか', createColorGrade({ saturation: 0.5, contrast: 0.2 })),
  definePreset(
    'airy',
    'Airy',
    '透明感',
    createColorGrade({ brightness: 0.18, saturation: -0.1 }, [0.88, 0.9, 0.9], [0.06, 0.09, 0.13]),
  ),
  definePreset(
    'sakura',
    'Sakura',
    'さくら',
    createColorGrade(
      { brightness: 0.1, saturation: -0.15 },
      [0.88, 0.84, 0.84],
      [0.17, 0.08, 0.13],
    ),
  ),
  definePreset(
    'sunset',
    'Sunset',
    '夕焼け',
    createColorGrade({ warmth: 0.8, saturation: 0.15 }, [1, 0.94, 0.9], [0.05, 0, 0.04]),
  ),
  definePreset(
    'marine',
    'Marine',
    'マリン',
    createColorGrade({ warmth: -0.7, saturation: 0.15 }, [1, 1, 0.96], [0, 0.03, 0.05]),
  ),
  definePreset(
    'film',
    'Film',
    'フィルム',
    createColorGrade({ saturation: -0.2, contrast: 0.12 }, [0.98, 0.88, 0.78], [0.02, 0.08, 0.08]),
  ),
  definePreset(
    'faded',
    'Faded',
    'くすみ',
    createColorGrade({ saturation: -0.45, warmth: 0.2 }, [0.76, 0.76, 0.76], [0.16, 0.15, 0.15]),
  ),
  definePreset(
    'drama',
    'Drama',
    'ドラマ',
    createColorGrade({ contrast: 0.55, saturation: -0.35, brightness: -0.08 }),
  ),
  definePreset(
    'midnight',
    'Midnight',
    '真夜中',
    createColorGrade({ contrast: 0.2, saturation: -0.3 }, [0.62, 0.68, 0.88], [0, 0.01, 0.08]),
  ),
  definePreset('mono', 'Mono', 'モノクロ', createColorGrade({ saturation: -1 })),
  definePreset('noir', 'Noir', 'ノワール', createColorGrade({ saturation: -1, contrast: 0.8 })),
  definePreset('sepia', 'Sepia', 'セピア', createDuotone('#2A1708', '#FFEBC8')),
  definePreset('indigo', 'Indigo', '藍染め', createDuotone('#0B1F5C', '#EEF5FB')),
  definePreset('duotone', 'Duotone', 'デュオトーン', createDuotone('#3A0CA3', '#FFB199')),
  definePreset('riso', 'Two inks', '二色刷り', createDuotone('#D6005F', '#FFF59A')),
  definePreset('soda', 'Soda', 'ソーダ', createDuotone('#00486B', '#A8FFD8')),
  definePreset('halftone', 'Halftone', '網点', createHalftone(0.018, '#141316', '#FFFFFF')),
  definePreset('comic', 'Comic', 'コミック', createHalftone(0.03, '#D41F6B', '#FFF3C4')),
];
