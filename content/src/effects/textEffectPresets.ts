import type { EffectPresetInput } from '@surimono/contracts/effectPresets';

type TextPresetInput = Extract<EffectPresetInput, { kind: 'text' }>;

const INK = '#141316';
const WHITE = '#FFFFFF';
const PINK = '#FF4F9A';
const YELLOW = '#FFD83D';
const CYAN = '#22D3EE';

function definePreset(
  key: string,
  name: string,
  nameJa: string,
  parameters: TextPresetInput['parameters'],
): TextPresetInput {
  return { kind: 'text', key, name, nameJa, parameters };
}

export const TEXT_EFFECT_PRESETS: TextPresetInput[] = [
  definePreset('outline', 'Outline', 'ふち取り', { strokes: [{ color: PINK, width: 0.07 }] }),
  definePreset('double-outline', 'Double outline', '二重ふち', {
    strokes: [
      { color: WHITE, width: 0.06 },
      { color: PINK, width: 0.07 },
    ],
  }),
  definePreset('shadow', 'Shadow', '影', {
    shadows: [{ color: '#00000073', offsetX: 0.05, offsetY: 0.07, blur: 0.04 }],
  }),
  definePreset('long-shadow', 'Long shadow', '長い影', {
    extrusion: { color: '#00000040', offsetX: 0.5, offsetY: 0.5 },
  }),
  definePreset('glow', 'Glow', '光彩', {
    shadows: [
      { color: YELLOW, blur: 0.16 },
      { color: YELLOW, blur: 0.08 },
      { color: YELLOW, blur: 0.04 },
    ],
  }),
  definePreset('neon', 'Neon', 'ネオン', {
    hollow: true,
    strokes: [
      { color: '#FFF0F8', width: 0.022 },
      { color: '#FF2E97', width: 0.014 },
    ],
    shadows: [
      { color: '#FF2E97', blur: 0.16 },
      { color: '#FF2E97', blur: 0.04 },
    ],
  }),
  definePreset('hollow', 'Hollow', '中抜き', {
    hollow: true,
    strokes: [{ color: PINK, width: 0.03 }],
  }),
  definePreset('extrude', 'Extrude', '立体', {
    strokes: [{ color: WHITE, width: 0.025 }],
    extrusion: { color: '#5B4BFF', offsetX: 0.12, offsetY: 0.14 },
  }),
  definePreset('label', 'Label', '帯', {
    label: { color: '#FFB020', padding: 0.22, radius: 0.08 },
  }),
  definePreset('pill', 'Pill', 'カプセル', { label: { color: PINK, padding: 0.36, radius: 1 } }),
  definePreset('sticker', 'Sticker', 'ステッカー', {
    strokes: [{ color: WHITE, width: 0.16 }],
    shadows: [{ color: '#00000059', offsetY: 0.05, blur: 0.04 }],
  }),
  definePreset('pop', 'Pop', 'ポップ', {
    strokes: [
      { color: YELLOW, width: 0.07 },
      { color: INK, width: 0.035 },
    ],
    extrusion: { color: INK, offsetX: 0.07, offsetY: 0.09 },
  }),
  definePreset('misprint', 'Misprint', '版ずれ', {
    shadows: [{ color: PINK, offsetX: 0.06, offsetY: 0.06 }],
  }),
  definePreset('glitch', 'Glitch', 'グリッチ', {
    shadows: [
      { color: PINK, offsetX: 0.045 },
      { color: CYAN, offsetX: -0.045 },
    ],
  }),
  definePreset('retro', 'Retro', 'レトロ', {
    shadows: [
      { color: '#2A9D8F', offsetX: 0.12, offsetY: 0.12 },
      { color: '#F4B942', offsetX: 0.08, offsetY: 0.08 },
      { color: '#E4572E', offsetX: 0.04, offsetY: 0.04 },
    ],
  }),
  definePreset('caption', 'TV caption', 'テロップ', {
    strokes: [
      { color: WHITE, width: 0.04 },
      { color: '#E11D2E', width: 0.07 },
      { color: YELLOW, width: 0.04 },
    ],
    shadows: [{ color: '#00000080', offsetX: 0.03, offsetY: 0.05, blur: 0.03 }],
  }),
];
