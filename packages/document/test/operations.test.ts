import { describe, expect, it } from 'vitest';
import {
  addLayers,
  alignLayers,
  applyMask,
  distributeLayers,
  duplicateLayers,
  findLayer,
  flipLayers,
  getFrameBounds,
  listCredits,
  listDocumentColors,
  listImageRefs,
  refitDocument,
  removeLayers,
  reorderLayers,
  replaceImage,
  replaceImageRef,
  scaleLayer,
  updateLayer,
} from '../src';
import {
  createIllustration,
  createImage,
  createShape,
  createSquareDocument,
  createText,
  listIds,
} from './fixtures';

const createMaskedDocument = (source = createText('source')) =>
  createSquareDocument(createImage('photo', { maskSourceLayerId: 'source' }), source);

describe('layer operations', () => {
  it('adds the 500th layer and refuses the 501st', () => {
    const layers = Array.from({ length: 500 }, (_, index) => createShape(`layer-${index}`));
    const document = addLayers(createSquareDocument(), layers);
    expect(() => addLayers(document, [createShape('extra')])).toThrow(
      expect.objectContaining({ code: 'too_many_layers' }),
    );
  });

  it('shares untouched layers, and returns the same document for a patch without effect', () => {
    const document = createSquareDocument(createShape('a'), createShape('b'));
    expect(updateLayer(document, 'a', { x: 5 }).layers[1]).toBe(document.layers[1]);
    expect(updateLayer(document, 'a', { fill: { type: 'solid', color: '#141316' } })).toBe(
      document,
    );
    expect(updateLayer(document, 'a', { fontSize: 10 })).toBe(document);
  });

  it('reorders several layers as one block', () => {
    const document = createSquareDocument(...['a', 'b', 'c', 'd'].map(id => createShape(id)));
    expect(listIds(reorderLayers(document, ['c', 'a'], 2))).toEqual(['b', 'd', 'a', 'c']);
  });

  it('scales font size, stroke width and tile width with the frame', () => {
    expect(scaleLayer(createText('a'), 2)).toMatchObject({ x: 0, y: 50, w: 400, fontSize: 128 });
    expect(
      scaleLayer(createShape('a', { stroke: { color: '#000000', width: 3 } }), 2).stroke.width,
    ).toBe(6);
    expect(
      scaleLayer(createIllustration('a', ['#000000'], { tiling: { tileWidth: 20 } }), 2).tiling
        .tileWidth,
    ).toBe(40);
  });

  it('aligns one rotated layer to the document by its visible bounds', () => {
    const document = createSquareDocument(createShape('a', { rotation: 90 }));
    expect(getFrameBounds(alignLayers(document, ['a'], 'right').layers[0]).x).toBeCloseTo(900);
  });

  it('aligns several layers to their common bounds', () => {
    const document = createSquareDocument(createShape('a'), createShape('b', { y: 500, h: 50 }));
    expect(alignLayers(document, ['a', 'b'], 'bottom').layers.map(({ y }) => y)).toEqual([
      450, 500,
    ]);
  });

  it('distributes layers of different widths with equal gaps', () => {
    const document = createSquareDocument(
      createShape('a', { x: 0, w: 100 }),
      createShape('b', { x: 700, w: 300 }),
      createShape('c', { x: 120, w: 200 }),
    );
    const { layers } = distributeLayers(document, listIds(document), 'horizontal');
    expect(layers.map(({ x }) => x)).toEqual([0, 700, 300]);
  });

  it('mirrors positions and rotations when flipping several layers', () => {
    const document = createSquareDocument(
      createShape('a', { x: 0, w: 100, rotation: 90 }),
      createShape('b', { x: 300 }),
    );
    const [first, second] = flipLayers(document, ['a', 'b'], 'horizontal').layers;
    expect(first).toMatchObject({ x: expect.closeTo(400), rotation: -90, flipX: true });
    expect(second).toMatchObject({ x: expect.closeTo(0), flipX: true, flipY: false });
  });
});

describe('masks', () => {
  it('moves and enlarges the content to cover a source that lies elsewhere', () => {
    const document = createSquareDocument(
      createImage('photo'),
      createText('source', { x: 500, y: 500, w: 300, h: 300 }),
    );
    expect(applyMask(document, 'photo', 'source').layers[0]).toMatchObject({
      x: 350,
      y: 500,
      w: 600,
      h: 300,
      maskSourceLayerId: 'source',
    });
  });

  it('does not move content that already covers the source', () => {
    const document = createSquareDocument(
      createImage('photo'),
      createText('source', { w: 50, h: 50 }),
    );
    expect(applyMask(document, 'photo', 'source').layers[0]).toMatchObject({
      x: 100,
      y: 100,
      w: 200,
    });
  });

  it('refuses a shape or a two-color illustration as the source', () => {
    const document = createSquareDocument(
      createImage('photo'),
      createShape('shape'),
      createIllustration('art', ['#000000', '#FFFFFF']),
    );
    expect(() => applyMask(document, 'photo', 'shape')).toThrow('sourceId "shape"');
    expect(() => applyMask(document, 'photo', 'art')).toThrow('sourceId "art"');
  });

  it('is released by deleting the source', () => {
    expect(removeLayers(createMaskedDocument(), ['source']).layers[0].maskSourceLayerId).toBeNull();
  });

  it('is released by giving the source a second color', () => {
    const document = createMaskedDocument(createIllustration('source', ['#000000', '#000000']));
    const recolorSource = colours => updateLayer(document, 'source', { colours }).layers[0];
    expect(recolorSource(['#FF0000', '#ff0000']).maskSourceLayerId).toBe('source');
    expect(recolorSource(['#FF0000']).maskSourceLayerId).toBeNull();
  });

  it.each(['source', 'photo'])('copies both layers of a mask when the %s is duplicated', id => {
    const { document, copyIds } = duplicateLayers(createMaskedDocument(), [id], { x: 10, y: 10 });
    const [, , photoCopy, sourceCopy] = document.layers;
    expect(photoCopy).toMatchObject({ x: 110, maskSourceLayerId: sourceCopy.id });
    expect(copyIds).toEqual([id === 'source' ? sourceCopy.id : photoCopy.id]);
  });

  it('moves the content when the source is aligned', () => {
    expect(
      alignLayers(createMaskedDocument(), ['source'], 'left').layers.map(({ x }) => x),
    ).toEqual([0, 0]);
  });
});

describe('images', () => {
  it('keeps frame, effect and mask on Replace, and crops the new image to cover', () => {
    const document = updateLayer(createMaskedDocument(), 'photo', {
      imageEffect: 'mono',
      credit: 'Earlier credit',
    });
    const image = { imageRef: 'local:new', sourceSize: { width: 1000, height: 2000 } };
    expect(replaceImage(document, 'photo', image).layers[0]).toEqual({
      ...document.layers[0],
      ...image,
      credit: null,
      crop: { x: 0, y: 0.375, w: 1, h: 0.25 },
    });
  });

  it('renames an image wherever it is used', () => {
    const document = createSquareDocument(
      createImage('a', { imageRef: 'local:1' }),
      createImage('b', { imageRef: 'uploads/cutout.png', originalImageRef: 'local:1' }),
    );
    expect(listImageRefs(replaceImageRef(document, 'local:1', 'uploads/1.jpg'))).toEqual([
      'uploads/1.jpg',
      'uploads/cutout.png',
    ]);
    expect(replaceImageRef(document, 'local:2', 'uploads/2.jpg')).toBe(document);
  });

  it('gives a pending layer the aspect ratio of its converted file', () => {
    const document = createSquareDocument(
      createImage('a', { imageRef: 'local:1', sourceSize: null, h: 200 }),
    );
    const { layers } = replaceImageRef(document, 'local:1', 'uploads/1.png', {
      width: 500,
      height: 1000,
    });
    expect(layers[0]).toMatchObject({ x: 150, y: 100, w: 100, h: 200 });
  });
});

describe('queries', () => {
  it('lists each credit of a visible layer once', () => {
    const document = createSquareDocument(
      createImage('a', { credit: 'A' }),
      createImage('b', { credit: 'A' }),
      createImage('c', { credit: 'C', hidden: true }),
    );
    expect(listCredits(document)).toEqual(['A']);
  });

  it('lists colors by use, ignoring case and replaced palette entries', () => {
    const document = createSquareDocument(
      createIllustration('a', ['#111111', '#222222'], { colours: ['#00FF00', '#abcdef'] }),
      createShape('b', { fill: { type: 'solid', color: '#ABCDEF' } }),
    );
    expect(listDocumentColors(document)).toEqual(['#ABCDEF', '#00FF00']);
  });
});

describe('refitDocument', () => {
  const document = createSquareDocument(
    createImage('backdrop', {
      x: 0,
      y: 0,
      w: 1000,
      h: 1000,
      crop: { x: 0.25, y: 0, w: 0.5, h: 1 },
    }),
    createShape('footer', { x: 0, y: 900, w: 1000, h: 100 }),
    createText('title', { x: 400, y: 450 }),
  );
  const refitted = refitDocument(document, { width: 500, height: 1000 }, 10);

  it('scales and centers the composition', () => {
    expect(findLayer(refitted, 'title')).toMatchObject({ x: 200, y: 475, w: 100, fontSize: 32 });
  });

  it('extends a backdrop photo over the bleed without distorting it', () => {
    const { x, y, w, h, crop } = findLayer(refitted, 'backdrop');
    expect([x, y, w, h]).toEqual([-10, -10, 520, 1020]);
    expect((crop.w * 2000) / (crop.h * 1000)).toBeCloseTo(w / h);
  });

  it('extends a band to the edges that it touched', () => {
    expect(findLayer(refitted, 'footer')).toMatchObject({ x: -10, y: 700, w: 520, h: 310 });
  });
});
