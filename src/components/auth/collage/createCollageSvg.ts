import { createMockup, toSvgAttributes, type MockupPath } from '@surimono/mockups';
import {
  drawCamellia,
  drawCamellias,
  drawCat,
  drawCreamSoda,
  drawFireworks,
  drawGoldfish,
  drawMountain,
  drawRiceBall,
  drawWaves,
  INK,
  positionShape,
} from './motifs';

const TILE = { width: 112, height: 136, gap: 9, radius: 14 };
const TILT_DEGREES = -9;

const PRODUCTS = {
  tshirt: { type: 'tshirt', bodyMm: { w: 520, h: 700 }, printAreaMm: { w: 280, h: 330 } },
  tote: { type: 'tote', bodyMm: { w: 360, h: 370, d: 110 }, printAreaMm: { w: 240, h: 250 } },
} as const;

function drawMockupPath(path: MockupPath): string {
  const attributes = Object.entries(toSvgAttributes(path)).map(
    ([name, value]) => `${name}="${value}"`,
  );
  return `<path ${attributes.join(' ')}/>`;
}

function drawProduct(type: keyof typeof PRODUCTS, color: string, motif: string): string {
  const { bounds, printArea, basePaths, shadingPaths } = createMockup({ ...PRODUCTS[type], color });
  const scale = Math.min((TILE.width - 8) / bounds.w, (TILE.height - 16) / bounds.h);
  const drawing = [
    ...basePaths.map(drawMockupPath),
    positionShape(
      printArea.x + printArea.w / 2,
      printArea.y + printArea.h / 2,
      printArea.w / 92,
      motif,
    ),
    ...shadingPaths.map(drawMockupPath),
  ].join('');
  return positionShape(
    -(bounds.x + bounds.w / 2) * scale,
    -(bounds.y + bounds.h / 2) * scale,
    scale,
    drawing,
  );
}

/** Each column is its vertical offset and its tiles, as background color and drawing. */
function listColumns(): { offset: number; tiles: [string, string][] }[] {
  return [
    {
      offset: -110,
      tiles: [
        [INK.mint, drawCat(INK.navy)],
        [INK.pink, drawCamellias()],
        [INK.blue, drawWaves()],
      ],
    },
    {
      offset: -182,
      tiles: [
        [INK.magenta, drawRiceBall()],
        [INK.cream, drawMountain()],
        [INK.sky, drawGoldfish()],
      ],
    },
    {
      offset: -158,
      tiles: [
        [INK.blue, drawWaves()],
        [INK.magenta, drawProduct('tshirt', INK.white, drawCat(INK.navy))],
        [INK.mint, drawProduct('tshirt', INK.navy, drawCamellia(INK.pink))],
      ],
    },
    {
      offset: -84,
      tiles: [
        [INK.navy, drawFireworks()],
        [INK.yellow, drawProduct('tote', INK.cream, drawCamellia(INK.magenta))],
        [INK.cream, drawMountain()],
      ],
    },
    {
      offset: -150,
      tiles: [
        [INK.sky, drawGoldfish()],
        [INK.pink, drawCreamSoda()],
        [INK.yellow, drawRiceBall()],
      ],
    },
  ];
}

/** Returns a tilted grid of posters and goods that covers whatever size it is drawn at. */
export function createCollageSvg(): string {
  const { width, height, gap, radius } = TILE;
  const frame = `x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${radius}"`;
  const columns = listColumns();
  const tiles = columns.flatMap((column, columnIndex) =>
    column.tiles.map(([background, drawing], rowIndex) =>
      positionShape(
        (columnIndex - (columns.length - 1) / 2) * (width + gap),
        column.offset + rowIndex * (height + gap),
        1,
        `<g clip-path="url(#collageTile)"><rect ${frame} fill="${background}"/>${drawing}</g>`,
      ),
    ),
  );
  return [
    '<svg viewBox="-270 -140 540 280" preserveAspectRatio="xMidYMid slice">',
    `<defs><clipPath id="collageTile"><rect ${frame}/></clipPath></defs>`,
    `<g transform="rotate(${TILT_DEGREES})">${tiles.join('')}</g></svg>`,
  ].join('');
}
