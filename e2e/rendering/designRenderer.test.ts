import { MAX_UPLOAD_BYTES } from '@surimono/contracts/uploads';
import { createDocument, getPrintAreaSize } from '@surimono/document';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import { createSkiaImageCodec } from '@surimono/renderer';
import { createNodeRenderer } from '@surimono/renderer/node';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DesignRenderer } from '../../src/rendering/DesignRenderer';
import { getExportFileName } from '../../src/rendering/exportFileName';
import { ProxyImageCache } from '../../src/rendering/ProxyImageCache';
import { decodePixels } from '../support/pixels';

/** The original is red and every rendition is blue. */
function readImage(_imageRef, rendition?) {
  const background = rendition ? '#0000FF' : '#FF0000';
  return sharp({ create: { width: 64, height: 64, channels: 3, background } })
    .png()
    .toBuffer();
}

const fonts = createNodeFontRegistry();
const { skia } = (await createNodeRenderer({ fonts, readImage })).resources;
const imageCodec = createSkiaImageCodec(skia);
const renderer = new DesignRenderer({ skia, fonts, imageCodec, readImage });

const STICKER_MM = { w: 50, h: 50 };
const createDesign = (printAreaMm, fields = {}) =>
  createDocument({
    ...getPrintAreaSize(printAreaMm),
    layers: [{ id: 'photo', type: 'image', x: 0, y: 0, w: 200, h: 200, imageRef: 'uploads/photo' }],
    ...fields,
  });

describe('DesignRenderer', () => {
  it('prints 280×330 mm as 3378×3969 from the original, with 35 px of transparent bleed', async () => {
    const printAreaMm = { w: 280, h: 330 };
    const { bytes, mimeType } = await renderer.renderPrint(createDesign(printAreaMm), printAreaMm);
    const { width, height, getPixel } = await decodePixels(bytes);
    expect([mimeType, width, height]).toEqual(['image/png', 3378, 3969]);
    expect([getPixel(34, 34), getPixel(35, 35)]).toEqual([
      [0, 0, 0, 0],
      [255, 0, 0, 255],
    ]);
  });

  it('prints a background to the edges of the bleed', async () => {
    const design = createDesign(STICKER_MM, { background: { type: 'solid', color: '#00FF00' } });
    const { getPixel } = await decodePixels((await renderer.renderPrint(design, STICKER_MM)).bytes);
    expect([getPixel(0, 0), getPixel(660, 660)]).toEqual(Array(2).fill([0, 255, 0, 255]));
  });

  it.each([
    [MAX_UPLOAD_BYTES, 'png'],
    [MAX_UPLOAD_BYTES + 1, 'webp'],
  ])('delivers a PNG of %d bytes as %s', async (byteCount, expectedFormat) => {
    const encodeImage = vi.fn(
      async (_image, format) => new Uint8Array(format === 'png' ? byteCount : 1),
    );
    const sizedRenderer = new DesignRenderer({
      skia,
      fonts,
      readImage,
      imageCodec: { ...imageCodec, encodeImage },
    });
    const { mimeType } = await sizedRenderer.renderPrint(createDesign(STICKER_MM), STICKER_MM);
    expect(mimeType).toBe(`image/${expectedFormat}`);
    expect(encodeImage.mock.lastCall.slice(1)).toEqual([expectedFormat, 95]);
  });

  it('holds a thumbnail during a gesture, for at most 15 s', async () => {
    vi.useFakeTimers();
    vi.stubGlobal('requestAnimationFrame', vi.fn());
    onTestFinished(() => vi.useRealTimers().unstubAllGlobals());
    const scene = renderer.createScene(0);
    onTestFinished(scene.attach(vi.fn()));
    scene.beginTransform([]);
    const onRendered = vi.fn();
    const layers = [{ id: 'square', type: 'shape', x: 0, y: 0, w: 9, h: 9 }];
    void renderer.renderThumbnail(createDesign(STICKER_MM, { layers })).then(onRendered);
    await vi.advanceTimersByTimeAsync(14_000);
    expect(onRendered).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(2000);
    expect(onRendered).toHaveBeenCalledOnce();
  });

  it('draws a 480 px thumbnail with alpha from a rendition', async () => {
    const { width, getPixel } = await decodePixels(
      (await renderer.renderThumbnail(createDesign(STICKER_MM))).bytes,
    );
    expect([width, getPixel(400, 400)[3]]).toEqual([480, 0]);
    expect(getPixel(50, 50)[2]).toBeGreaterThan(240);
  });
});

describe('ProxyImageCache', () => {
  const createImage = async () => ({ width: () => 10, height: () => 10, dispose: vi.fn() });

  it('decodes once for concurrent and smaller requests', async () => {
    const loadImage = vi.fn(createImage);
    const cache = new ProxyImageCache(loadImage);
    await Promise.all([4000, 1280, 100].map(sidePx => cache.acquireImage('a', sidePx)));
    expect(loadImage.mock.calls).toEqual([['a', 1280]]);
  });

  it('disposes the least recently released image over budget, and never a leased one', async () => {
    const cache = new ProxyImageCache(createImage, 400);
    const leases = await Promise.all(
      ['a', 'b', 'c'].map(imageRef => cache.acquireImage(imageRef, 100)),
    );
    leases[2].release();
    leases[1].release();
    expect(leases.map(({ image }) => image.dispose.mock.calls.length)).toEqual([0, 0, 1]);
  });

  it('does not cache a failure', async () => {
    const cache = new ProxyImageCache(
      vi.fn(createImage).mockRejectedValueOnce(new Error('Offline')),
    );
    await expect(cache.acquireImage('a', 100)).rejects.toThrow('Offline');
    expect((await cache.acquireImage('a', 100)).image.width()).toBe(10);
  });
});

it.each([
  ['夏祭り 2027', '夏祭り 2027.png'],
  ['.. /?', 'Surimono.png'],
  ['𠮷'.repeat(100), `${'𠮷'.repeat(50)}.png`],
])('names the export of %s', (title, expected) => {
  expect(getExportFileName(title, 'png')).toBe(expected);
});
