import { createSolidFill } from '@surimono/document';
import sharp from 'sharp';
import type { Member } from '../support/apiClient';

export const RED = '#E5322D';
export const BLUE = '#1F5FD4';
export const GREEN = '#2FA84F';
export const WHITE = '#FFFFFF';

/** Returns the fixture color that `color` is a lossy encoding of, or else `color` itself. */
export function roundColor(color: string): string {
  const getChannels = (hex: string) => Buffer.from(hex.slice(1), 'hex');
  const isClose = (candidate: string) =>
    getChannels(candidate).every(
      (value, index) => Math.abs(value - getChannels(color)[index]) <= 4,
    );
  return [RED, BLUE, GREEN].find(isClose) ?? color;
}

export const createSquare = (id: string, x: number, y: number, fields = {}) =>
  ({ id, type: 'shape', x, y, w: 240, h: 240, fill: createSolidFill(RED), ...fields }) as const;

/** An illustration with one vertical stripe per color. */
export const createStripes = (id: string, palette: string[], fields = {}) =>
  ({
    id,
    type: 'illustration',
    x: 340,
    y: 340,
    w: 400,
    h: 400,
    artwork: {
      width: palette.length,
      height: palette.length,
      palette,
      paths: palette.map((_, paletteIndex) => ({
        data: `M${paletteIndex} 0h1v9h-1z`,
        paletteIndex,
      })),
    },
    ...fields,
  }) as const;

/** A square PNG whose left half is `leftColor` and whose right half is `rightColor`. */
export function createTwoColorPng(leftColor: string, rightColor: string) {
  return sharp({ create: { width: 300, height: 600, channels: 3, background: leftColor } })
    .extend({ right: 300, background: rightColor })
    .png()
    .toBuffer();
}

/** Uploads a photo that is red on the left and blue on the right, and returns its layer. */
export async function createPhoto(member: Member, fields = {}) {
  const { storagePath } = await member.uploadFile(await createTwoColorPng(RED, BLUE));
  return {
    id: 'photo',
    type: 'image',
    x: 140,
    y: 140,
    w: 800,
    h: 800,
    imageRef: storagePath,
    sourceSize: { width: 600, height: 600 },
    ...fields,
  } as const;
}
