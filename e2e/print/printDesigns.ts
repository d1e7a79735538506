import { expect } from '@playwright/test';
import { createLayer } from '@surimono/document';
import sharp from 'sharp';
import { openDesign } from '../support/designs';

export const SHIRT_FORMAT_KEY = 'tshirt-280x330';

export function createTitle(color, fields = {}) {
  return createLayer('text', {
    x: 600,
    y: 2500,
    w: 2100,
    h: 910,
    text: '夏祭り',
    fontSize: 700,
    fill: { type: 'solid', color },
    ...fields,
  });
}

/** A magenta disc above a title, scaled to a print area `widthPx` wide. */
export function createEmblem(widthPx = 3307) {
  const unit = widthPx / 100;
  return [
    createLayer('shape', {
      shape: 'ellipse',
      x: 20 * unit,
      y: 4 * unit,
      w: 60 * unit,
      h: 60 * unit,
      fill: { type: 'solid', color: '#D41F6B' },
    }),
    createTitle('#2A9FD4', {
      x: 14 * unit,
      y: 66 * unit,
      w: 72 * unit,
      h: 31.2 * unit,
      fontSize: 24 * unit,
    }),
  ];
}

/** Uploads a 600 px drawing on white paper and returns a layer that prints it at 90 dpi. */
export async function createScanLayer(member) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600"><rect width="600" height="600" fill="#FFF"/><circle cx="300" cy="300" r="220" fill="#FFB347"/><path d="M190 330Q300 450 410 330" fill="none" stroke="#B5330F" stroke-width="24"/></svg>`;
  const { storagePath } = await member.uploadFile(await sharp(Buffer.from(svg)).png().toBuffer());
  return createLayer('image', {
    x: 650,
    y: 300,
    w: 2000,
    h: 2000,
    imageRef: storagePath,
    sourceSize: { width: 600, height: 600 },
  });
}

export async function openPreview(page, t) {
  await openDesign(page);
  await page.getByRole('button', { name: t('print.preview.tool') }).tap();
  await expect(
    page.getByRole('tab', { name: t('print.preview.sides.front'), selected: true }),
  ).toBeVisible();
}
