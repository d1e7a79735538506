import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { Member } from '../support/apiClient';
import { getCanvas } from '../support/editor';
import { decodePixels } from '../support/pixels';

export const RED = [220, 40, 40];
export const BLUE = [40, 40, 220];

/** Uploads an 800×400 picture, red on the left and blue on the right, and returns its layer. */
export async function createPhotoLayer(member: Member, fields = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="400">
    <path d="M0 0H400V400H0Z" fill="rgb(${RED})"/><path d="M400 0H800V400H400Z" fill="rgb(${BLUE})"/></svg>`;
  const upload = await member.uploadFile(await sharp(Buffer.from(svg)).png().toBuffer());
  return {
    id: 'photo',
    type: 'image' as const,
    x: 140,
    y: 340,
    w: 800,
    h: 400,
    imageRef: upload.storagePath,
    sourceSize: { width: 800, height: 400 },
    ...fields,
  };
}

/** Counts the pixels of the editor's canvas that are close to `color`. */
export async function countCanvasPixels(page: Page, color: number[]) {
  const { data } = await decodePixels(await getCanvas(page).screenshot());
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    pixelCount += Number(
      color.every((value, channel) => Math.abs(data[offset + channel] - value) < 8),
    );
  }
  return pixelCount;
}
