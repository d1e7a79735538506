import { createDocument, layerSchema } from '@surimono/document';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import { createNodeRenderer } from '@surimono/renderer/node';
import { convertArtworkToSvg } from '@surimono/server/modules/artwork/convertArtworkToSvg';
import { convertSvgToArtwork } from '@surimono/server/modules/artwork/convertSvgToArtwork';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { ORIGINAL_MATERIALS } from '../src/materials/originals/originalMaterials';
import { listSvgIllustrations } from '../src/materials/thirdParty/listSvgIllustrations';

const CELL_PX = 48;
const BATCH_SIZE = 100;
const MATTE_COLOR = '#808080';
/** Skia and librsvg antialias edges differently, by up to this many 8-bit levels. */
const ANTIALIASING_TOLERANCE = 72;
const MAX_DIFFERENT_PIXEL_COUNT = 3;
const MAX_MEAN_DIFFERENCE = 4;

const illustrations = (await listSvgIllustrations()).map(({ key, createSvg }) => ({
  key,
  svg: createSvg(),
}));

const renderer = await createNodeRenderer({
  fonts: createNodeFontRegistry(),
  readImage: imageRef => Promise.reject(new Error(`Unexpected image ${imageRef}`)),
});

function rasterizeSvg(svgText) {
  return sharp(Buffer.from(svgText))
    .flatten({ background: MATTE_COLOR })
    .ensureAlpha()
    .raw()
    .toBuffer();
}

function arePixelsSimilar(expected, actual) {
  let differentPixelCount = 0;
  let totalDifference = 0;
  for (let offset = 0; offset < expected.length; offset += 4) {
    let difference = 0;
    for (let index = offset; index < offset + 3; index++) {
      difference = Math.max(difference, Math.abs(expected[index] - actual[index]));
    }
    totalDifference += difference;
    differentPixelCount += Number(difference > ANTIALIASING_TOLERANCE);
  }
  return (
    differentPixelCount <= MAX_DIFFERENT_PIXEL_COUNT &&
    totalDifference / (expected.length / 4) <= MAX_MEAN_DIFFERENCE
  );
}

/** Draws one column of sources with librsvg and one of artwork with the app's renderer. */
async function findMismatchedKeys(items) {
  const height = items.length * CELL_PX;
  const cells = items.map(({ svg }, index) =>
    svg
      .replace(
        '<svg',
        `<svg preserveAspectRatio="none" y="${index * CELL_PX}" width="${CELL_PX}" height="${CELL_PX}"`,
      )
      .replace(/( id="|href="#)/g, `$1cell${index}-`),
  );
  const layers = items.map(({ key, artwork }, index) =>
    layerSchema.parse({
      id: key,
      type: 'illustration',
      x: 0,
      y: index * CELL_PX,
      w: CELL_PX,
      h: CELL_PX,
      artwork,
    }),
  );
  const [expected, actual] = await Promise.all([
    rasterizeSvg(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${CELL_PX}" height="${height}">${cells.join('')}</svg>`,
    ),
    renderer.renderPixels(
      { ...createDocument({ width: CELL_PX, height }), layers },
      { matteColor: MATTE_COLOR },
    ),
  ]);
  const getCell = (pixels, index) =>
    pixels.subarray(index * CELL_PX ** 2 * 4, (index + 1) * CELL_PX ** 2 * 4);
  return items
    .filter((_, index) => !arePixelsSimilar(getCell(expected, index), getCell(actual.data, index)))
    .map(({ key }) => key);
}

describe('converted illustrations', () => {
  it('match their source SVG files by pixel comparison', async () => {
    const mismatchedKeys = [];
    for (let offset = 0; offset < illustrations.length; offset += BATCH_SIZE) {
      const batch = illustrations
        .slice(offset, offset + BATCH_SIZE)
        .map(item => ({ ...item, artwork: convertSvgToArtwork(item.svg) }));
      mismatchedKeys.push(...(await findMismatchedKeys(batch)));
    }
    expect(mismatchedKeys).toEqual([]);
  });

  it('fail that comparison when a path is missing or the colors are swapped', async () => {
    const { svg } = illustrations.find(({ key }) => key === 'flat/cherry-blossom');
    const artwork = convertSvgToArtwork(svg);
    const mismatchedKeys = await findMismatchedKeys([
      { key: 'missing-path', svg, artwork: { ...artwork, paths: artwork.paths.slice(0, -1) } },
      {
        key: 'swapped-colors',
        svg,
        artwork: { ...artwork, palette: artwork.palette.toReversed() },
      },
    ]);
    expect(mismatchedKeys).toEqual(['missing-path', 'swapped-colors']);
  });
});

/** A tile's paths continue past its edges, so strips that straddle opposite edges must be equal. */
async function isSeamless(artwork) {
  const { width, height } = artwork;
  const body = convertArtworkToSvg(artwork).replace(/^<svg[^>]*>/, '');
  const rasterizeStrip = (x, y, w, h) =>
    rasterizeSvg(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${w} ${h}">${body}`);
  const [left, right, top, bottom] = await Promise.all([
    rasterizeStrip(-8, 0, 16, height),
    rasterizeStrip(width - 8, 0, 16, height),
    rasterizeStrip(0, -8, width, 16),
    rasterizeStrip(0, height - 8, width, 16),
  ]);
  return arePixelsSimilar(left, right) && arePixelsSimilar(top, bottom);
}

describe('patterns', () => {
  const patterns = ORIGINAL_MATERIALS.filter(({ kind }) => kind === 'pattern');
  const createPattern = key => patterns.find(pattern => pattern.key === key).createArtwork();

  it.each(patterns)('continues $key across the edges of its tile', async ({ createArtwork }) => {
    expect(await isSeamless(createArtwork())).toBe(true);
  });

  it('finds the seam in a tile that is 1% too narrow', async () => {
    const artwork = createPattern('pattern/diagonal-stripes');
    expect(await isSeamless({ ...artwork, width: artwork.width * 0.99 })).toBe(false);
  });

  it.each([0, 30])(
    'leaves no hairline between tiles of fractional width at %i degrees',
    async angle => {
      const layer = layerSchema.parse({
        id: 'pattern',
        type: 'illustration',
        x: 0,
        y: 0,
        w: 300,
        h: 300,
        artwork: createPattern('pattern/tartan'),
        tiling: { tileWidth: 73.3, angle },
      });
      const { data } = await renderer.renderPixels({
        ...createDocument({ width: 300, height: 300 }),
        layers: [layer],
      });
      expect(data.filter((value, index) => index % 4 === 3 && value < 250).length).toBe(0);
    },
  );
});
