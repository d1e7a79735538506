import { getShirtPrintTop, REFERENCE_SHIRT_MM } from '../dimensions';
import type { Mockup, ProductAppearance } from '../types';
import { createFabricShading, createSeam, SHADOW_COLOR } from './fabricShading';
import {
  appendMirror,
  createBand,
  createLine,
  mirrorBand,
  PathBuilder,
  traceStitches,
} from './PathBuilder';

const OUTLINE =
  'M-88 0C-50 17 50 17 88 0C130 20 190 38 238 62C286 88 340 170 384 232' +
  'C356 262 318 286 280 300C270 286 262 274 254 262C250 380 254 560 262 692' +
  'C170 704 90 698 10 702C-70 706 -180 702 -261 693C-255 560 -249 380 -254 262' +
  'C-261 275 -268 288 -277 302C-316 289 -354 266 -382 236C-340 172 -286 88 -238 62' +
  'C-190 38 -130 20 -88 0Z';
const NECK_OPENING = 'M-86 1C-50 17 50 17 86 1C82 50 48 80 0 80C-48 80 -82 50 -86 1Z';
const BACK_COLLAR = 'M-86 1C-50 17 50 17 86 1L82 21C48 38 -48 38 -82 21Z';
const COLLAR_EDGES =
  appendMirror('M86 1C82 50 48 80 0 80M105 8C100 64 58 100 0 100') + 'M-82 21C-48 38 48 38 82 21';
const SEAMS = appendMirror('M238 62C226 130 232 210 254 262M103 18C146 36 194 52 236 72');
const STITCHES = [
  traceStitches([-259, 668, -110, 684, 110, 678, 260, 667], 64),
  traceStitches([-259, 674, -110, 690, 110, 684, 260, 673], 64),
  traceStitches([370, 214, 342, 243, 306, 266, 268, 281], 16),
  traceStitches([-369, 218, -341, 247, -305, 269, -266, 283], 16),
  traceStitches(createLine(-13, 41, 13, 41), 5),
].join('');

const SYMMETRIC_SHADOWS = [
  createBand([254, 240, 250, 380, 254, 560, 262, 692], [62, 0], 0.62),
  createBand([238, 62, 226, 130, 232, 210, 254, 266], [24, 12], 0.5),
  createBand([238, 176, 242, 230, 258, 270, 280, 300], [0, 34], 1),
  createBand([238, 62, 286, 88, 340, 170, 384, 232], [24, 0], 0.4),
  createBand([176, 168, 200, 214, 226, 250, 252, 292], [6, 18], 0.5),
  createBand([262, 126, 280, 180, 300, 226, 326, 276], [14, 5], 0.45),
  createBand([105, 8, 140, 23, 190, 38, 238, 62], [14, 0], 0.3),
];
const SHADOWS = [
  ...SYMMETRIC_SHADOWS,
  ...SYMMETRIC_SHADOWS.map(band => mirrorBand(band, 0.8)),
  createBand([-82, 21, -48, 38, 48, 38, 82, 21], [26, 0], 1),
  createBand([-96, 44, -60, 119, 60, 119, 96, 44], [16, 0], 0.4),
  createBand([246, 300, 226, 400, 196, 520, 186, 690], [7, 26], 0.5),
  createBand([-244, 320, -216, 430, -204, 560, -176, 694], [22, 8], 0.45),
  createBand([130, 470, 112, 560, 100, 630, 96, 700], [8, 28], 0.32),
  createBand([-96, 500, -84, 580, -66, 640, -62, 703], [8, 30], 0.3),
  createBand([-232, 560, -150, 610, -40, 628, 70, 622], [20, 7], 0.2),
  createBand([-261, 693, -110, 708, 110, 702, 262, 692], [0, 16], 0.3),
  createBand([-128, 44, -142, 90, -162, 130, -170, 190], [6, 18], 0.22),
];
const SYMMETRIC_HIGHLIGHTS = [
  createBand([272, 112, 296, 166, 320, 210, 346, 258], [10, 18], 0.8),
  createBand([112, 34, 150, 52, 190, 66, 228, 88], [28, 10], 0.7),
  createBand([160, 170, 186, 222, 212, 262, 238, 306], [22, 8], 0.6),
];
const HIGHLIGHTS = [
  ...SYMMETRIC_HIGHLIGHTS,
  ...SYMMETRIC_HIGHLIGHTS.map(band => mirrorBand(band, 1.2)),
  createBand([-50, 104, -70, 240, -50, 440, -10, 660], [150, 190], 0.5),
  createBand([232, 310, 210, 410, 182, 520, 172, 690], [24, 8], 0.7),
  createBand([-228, 320, -200, 430, -188, 560, -160, 694], [8, 26], 0.85),
  createBand([114, 480, 96, 560, 84, 630, 80, 698], [26, 8], 0.6),
  createBand([-112, 500, -100, 580, -82, 640, -78, 700], [26, 8], 0.7),
  createBand([-92, 24, -66, 112, 66, 112, 92, 24], [7, 7], 0.9),
];

export function drawShirt({ bodyMm, printAreaMm }: ProductAppearance, color: string): Mockup {
  const builder = new PathBuilder(
    { x: -384, y: 0, w: 768, h: 704 },
    bodyMm.w / REFERENCE_SHIRT_MM.w,
    bodyMm.h / REFERENCE_SHIRT_MM.h,
  );
  return {
    sizeMm: builder.sizeMm,
    bounds: builder.bounds,
    printArea: builder.getCenteredRect(printAreaMm, getShirtPrintTop(bodyMm)),
    surfaceColor: color,
    basePaths: [
      ...builder.createDropShadow(OUTLINE),
      builder.createFill(OUTLINE, color),
      builder.createFill(NECK_OPENING, SHADOW_COLOR, 0.14),
      builder.createFill(BACK_COLLAR, color, 0.7),
      builder.createFill('M-15 37L15 37L15 58L-15 58Z', '#F4F2EE', 0.9),
      createSeam(builder, color, OUTLINE + COLLAR_EDGES, 0.9, 1.5),
      createSeam(builder, color, SEAMS + STITCHES, 0.65, 1.3),
    ],
    shadingPaths: createFabricShading(builder, color, SHADOWS, HIGHLIGHTS),
  };
}
