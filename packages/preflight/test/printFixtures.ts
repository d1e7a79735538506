import {
  convertMmToPx,
  createDocument,
  createLayer,
  createSolidFill,
  getPrintAreaSize,
  parseDocument,
} from '@surimono/document';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import { getVisualBounds } from '@surimono/renderer';
import { createNodeRenderer } from '@surimono/renderer/node';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createPrintChecker, getPrintConditions } from '../src';

export const PRINT_SIZE = getPrintAreaSize({ w: 280, h: 330 });

export function createConditions(colourHex, productFields = {}) {
  return getPrintConditions(
    { type: 'tshirt', minTextSizeMm: 2.82, minStrokeWidthMm: 0.5, ...productFields },
    { colourHex },
  );
}

export const WHITE_SHIRT = createConditions('#FAFAF8');
export const PINK_SHIRT = createConditions('#F4C6D2');
export const BLACK_SHIRT = createConditions('#1C1C1F');
export const CLEAR_STICKER = createConditions('#FFFFFF33', { type: 'tattoo' });

const imagesByRef = new Map();
const fonts = createNodeFontRegistry();
const renderer = await createNodeRenderer({
  fonts,
  readImage: imageRef => imagesByRef.get(imageRef),
});

export const dependencies = {
  fonts,
  getVisualBounds: layer => getVisualBounds(layer, fonts),
  renderPixels: renderer.renderPixels,
};
const checker = createPrintChecker(dependencies);

export function createFrameMm(x, y, w, h) {
  return { x: convertMmToPx(x), y: convertMmToPx(y), w: convertMmToPx(w), h: convertMmToPx(h) };
}

export function createShape(fields = {}) {
  return createLayer('shape', {
    ...createFrameMm(50, 50, 100, 100),
    fill: createSolidFill('#D41F6B'),
    ...fields,
  });
}

export function createText(fields = {}) {
  return createLayer('text', {
    ...createFrameMm(60, 80, 80, 30),
    text: '夏祭り',
    fontSize: 240,
    fill: createSolidFill('#D41F6B'),
    ...fields,
  });
}

/** `svgContent` is drawn in a 100 × 100 view box and stored as a 600 px PNG. */
export function createImage(
  fields = {},
  svgContent = '<rect width="100" height="100" fill="#2A7FD4"/>',
) {
  const imageRef = `local:${imagesByRef.size}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600" viewBox="0 0 100 100">${svgContent}</svg>`;
  imagesByRef.set(imageRef, sharp(Buffer.from(svg)).png().toBuffer());
  return createLayer('image', {
    x: 600,
    y: 600,
    w: 1000,
    h: 1000,
    imageRef,
    sourceSize: { width: 600, height: 600 },
    ...fields,
  });
}

export function createDesign(layers, background = null) {
  return createDocument({ ...PRINT_SIZE, layers, background });
}

export function checkDesign(document, conditions = WHITE_SHIRT) {
  return checker.checkDocument(document, conditions);
}

export async function listWarningCodes(layers, conditions = WHITE_SHIRT, background = null) {
  const { warnings } = await checkDesign(createDesign(layers, background), conditions);
  return warnings.map(warning => warning.code);
}

/** Asserts that a design has exactly one warning and none after its fix. Returns the fixed design. */
export async function expectFixableWarning(
  layers,
  expectedWarning,
  conditions = WHITE_SHIRT,
  background = null,
) {
  const document = createDesign(layers, background);
  const { warnings } = await checkDesign(document, conditions);
  expect(warnings).toMatchObject([expectedWarning]);
  const fixedDocument = parseDocument(warnings[0].fix(document));
  expect((await checkDesign(fixedDocument, conditions)).warnings).toEqual([]);
  return fixedDocument;
}
