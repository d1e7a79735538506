import type { SizeMm } from '@surimono/document';
import type { Mockup, ProductAppearance } from '../types';
import { appendMirror, createBand, createLine, mirrorBand, PathBuilder } from './PathBuilder';

const SKIN_SHADOW_COLOR = '#5A2412';
const CLOTHING_COLOR = '#56688C';
const HAIR_COLOR = '#43302B';
/** The longest side of a sticker that fits the back of a hand. */
const MAX_HAND_STICKER_MM = 76;

const HAND_OUTLINE =
  'M-33 216C-32 204 -33 194 -39 184C-52 168 -64 152 -71 134C-75 123 -81 114 -85 105' +
  'C-89 95 -77 90 -69 97C-61 104 -56 116 -49 122C-46 118 -46 104 -46 92' +
  'C-47 70 -48 44 -47 24C-46 10 -30 10 -28 23C-26 42 -24 60 -22 77Q-20 80 -19 76' +
  'C-19 54 -18 30 -16 11C-14 -3 2 -3 3 11C4 32 4 54 4 76Q6 81 7 77' +
  'C10 58 13 38 16 22C19 9 34 11 33 25C32 44 30 64 28 83Q29 88 31 85' +
  'C35 74 40 62 44 52C49 41 61 45 58 57C55 72 51 88 49 102' +
  'C49 130 47 160 39 182C35 194 35 204 36 216Z';
const FINGERNAILS =
  'M-43 23C-43 15 -33 15 -32 22L-32 30Q-37 34 -42 31Z' +
  'M-12 10C-11 2 -1 2 -1 10L-1 18Q-7 22 -12 18Z' +
  'M19 22C21 14 30 15 30 23L29 31Q23 34 18 30Z' +
  'M47 53C50 47 56 49 55 56L53 62Q48 63 45 59Z' +
  'M-83 104C-85 98 -78 95 -75 99L-71 106Q-73 111 -79 111Z';
const KNUCKLE_CREASES =
  'M-41 57Q-36 55 -31 56M-40 61Q-36 62 -31 60M-13 49Q-7 47 -2 49M-12 53Q-7 54 -2 53' +
  'M15 55Q20 54 25 56M15 59Q20 61 24 60M40 75Q44 75 48 78M-69 122Q-66 117 -61 116';
const HAND_SHADOWS = [
  createBand([49, 96, 50, 140, 46, 170, 35, 198], [16, 0], 0.75),
  createBand([-76, 122, -66, 150, -50, 170, -34, 192], [0, 11], 0.55),
  createBand([-49, 118, -47, 134, -42, 150, -34, 168], [7, 5], 0.45),
  createBand(createLine(-28, 22, -21, 88), [7, 0], 0.7),
  createBand(createLine(3, 10, 4.5, 88), [7, 0], 0.7),
  createBand(createLine(33.5, 24, 27, 94), [7, 0], 0.7),
  createBand(createLine(58, 56, 47, 110), [6, 0], 0.7),
  createBand(createLine(-33, 212, 36, 212), [0, 12], 0.9),
];
const HAND_HIGHLIGHTS = [
  createBand(createLine(-8, 82, -4, 204), [30, 34], 0.7),
  createBand(createLine(-39, 32, -36, 96), [5, 5], 0.9),
  createBand(createLine(-9, 20, -9, 94), [5, 5], 0.9),
  createBand(createLine(22, 32, 15, 96), [5, 5], 0.8),
];

const BACK_OUTLINE =
  'M-48 -70L48 -70C46 -30 52 -6 84 10C120 28 160 32 188 48C226 70 232 130 236 190' +
  'C240 260 244 330 244 384L0 410L-244 384' +
  'C-244 330 -240 260 -236 190C-232 130 -226 70 -188 48C-160 32 -120 28 -84 10C-52 -6 -46 -30 -48 -70Z';
const HAIR =
  'M0 -226C58 -226 88 -182 92 -128C94 -96 98 -66 82 -48C50 -34 -50 -34 -82 -48' +
  'C-98 -66 -94 -96 -92 -128C-88 -182 -58 -226 0 -226Z';
const HAIR_STRANDS =
  appendMirror('M8 -206C40 -180 50 -110 40 -50M24 -208C66 -180 78 -110 68 -58') +
  'M0 -196Q8 -120 2 -48';
const BACK_SIDE_SHADOWS = [
  createBand([200, 57, 240, 110, 238, 260, 244, 384], [24, 0], 0.6),
  createBand([168, 160, 164, 250, 162, 330, 162, 400], [36, 0], 0.9),
  createBand([168, 160, 164, 250, 162, 330, 162, 400], [0, 18], 0.45),
  createBand([48, -60, 46, -26, 54, -4, 90, 13], [16, 0], 0.6),
];
const BACK_SHADOWS = [
  ...BACK_SIDE_SHADOWS,
  ...BACK_SIDE_SHADOWS.map(band => mirrorBand(band, 0.8)),
  createBand([-49, -40, -20, -36, 20, -36, 49, -40], [22, 0], 1),
];
const BACK_HIGHLIGHTS = [
  createBand([70, 22, 120, 44, 180, 44, 208, 110], [24, 8], 0.9),
  createBand(createLine(0, 10, 0, 370), [130, 130], 0.5),
].flatMap(band => [band, mirrorBand(band)]);

function drawHand(printAreaMm: SizeMm, color: string): Mockup {
  const builder = new PathBuilder({ x: -80, y: 0, w: 150, h: 240 });
  return {
    sizeMm: builder.sizeMm,
    bounds: builder.bounds,
    printArea: builder.getCenteredRect(printAreaMm, 134 - printAreaMm.h / 2),
    surfaceColor: color,
    basePaths: [
      ...builder.createDropShadow(HAND_OUTLINE),
      builder.createFill(HAND_OUTLINE, color),
      builder.createFill(FINGERNAILS, '#FFEDEA', 0.5),
      builder.createStroke(
        HAND_OUTLINE + FINGERNAILS + KNUCKLE_CREASES,
        SKIN_SHADOW_COLOR,
        0.18,
        0.6,
      ),
      builder.createFill(
        'M-36 211Q2 215 39 211Q42 212 42 216L43 236Q2 244 -40 236L-39 216Q-39 212 -36 211Z',
        CLOTHING_COLOR,
      ),
      builder.createStroke(
        Array.from(
          { length: 13 },
          (_, index) => `M${index * 6 - 34.5} 217L${index * 6 - 34.5} 234`,
        ).join(''),
        '#FFFFFF',
        0.16,
        1.2,
      ),
    ],
    shadingPaths: [
      ...builder.createShading(HAND_HIGHLIGHTS, '#FFFFFF', 0.13),
      ...builder.createShading(HAND_SHADOWS, SKIN_SHADOW_COLOR, 0.22),
    ],
  };
}

function drawUpperBack(printAreaMm: SizeMm, color: string): Mockup {
  const builder = new PathBuilder({ x: -244, y: -226, w: 488, h: 662 });
  return {
    sizeMm: builder.sizeMm,
    bounds: builder.bounds,
    printArea: builder.getCenteredRect(printAreaMm, Math.max(50, 160 - printAreaMm.h / 2)),
    surfaceColor: color,
    basePaths: [
      ...builder.createDropShadow(BACK_OUTLINE),
      builder.createFill(BACK_OUTLINE, color),
      builder.createStroke(BACK_OUTLINE, SKIN_SHADOW_COLOR, 0.18, 1.4),
      builder.createFill(HAIR, HAIR_COLOR),
      builder.createStroke(HAIR + HAIR_STRANDS, '#FFFFFF', 0.1, 2),
    ],
    shadingPaths: [
      ...builder.createShading(BACK_HIGHLIGHTS, '#FFFFFF', 0.13),
      ...builder.createShading(BACK_SHADOWS, SKIN_SHADOW_COLOR, 0.22),
      builder.createFill(
        'M-240 196C-196 270 -200 378 0 378C200 378 196 270 240 196C252 260 262 350 258 418C150 442 -150 442 -258 418C-262 350 -252 260 -240 196Z',
        CLOTHING_COLOR,
      ),
      builder.createStroke(appendMirror('M0 398C210 398 210 296 245 228'), '#FFFFFF', 0.2, 2.5),
      builder.createStroke(appendMirror('M170 354Q167 390 169 428'), '#000000', 0.2, 3),
    ],
  };
}

/** Draws a small sticker on the back of a hand and a larger one on the upper back. */
export function drawTattoo({ printAreaMm }: ProductAppearance, skinTone: string): Mockup {
  return Math.max(printAreaMm.w, printAreaMm.h) <= MAX_HAND_STICKER_MM
    ? drawHand(printAreaMm, skinTone)
    : drawUpperBack(printAreaMm, skinTone);
}
