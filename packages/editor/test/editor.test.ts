import { createLayer, replaceImageRef } from '@surimono/document';
import { describe, expect, it, vi } from 'vitest';
import { canRedo, canUndo, preservePlacement, setFrameValue } from '../src';
import { createEditor, createShape } from './fixtures';

const RED = { type: 'solid', color: '#FF0000' };
const listIds = editor => editor.getState().document.layers.map(layer => layer.id);

describe('history', () => {
  it('undoes and redoes the last 50 of 60 edits', () => {
    const { editor, getLayer } = createEditor([createShape('a')]);
    for (let x = 1; x <= 60; x++) {
      editor.updateLayer('a', { x });
    }
    while (canUndo(editor.getState())) {
      editor.undo();
    }
    expect(getLayer('a').x).toBe(10);
    while (canRedo(editor.getState())) {
      editor.redo();
    }
    expect(getLayer('a').x).toBe(60);
  });

  it('records 60 slider updates in one transaction as one step', () => {
    const { editor, getLayer } = createEditor([createShape('a')]);
    editor.beginTransaction();
    for (let step = 1; step <= 60; step++) {
      editor.updateLayer('a', { opacity: 1 - step / 100 });
    }
    editor.commitTransaction();
    expect(editor.getState().past).toHaveLength(1);
    editor.undo();
    expect(getLayer('a').opacity).toBe(1);
  });

  it('keeps the redo steps after a transaction that is cancelled or ends where it began', () => {
    const { editor, getLayer } = createEditor([createShape('a')]);
    editor.updateLayer('a', { x: 1 });
    editor.undo();
    editor.beginTransaction();
    editor.updateLayer('a', { y: 5 });
    editor.cancelTransaction();
    editor.beginTransaction();
    editor.updateLayer('a', { opacity: 0.5 });
    editor.updateLayer('a', { opacity: 1 });
    editor.commitTransaction();
    expect(getLayer('a').y).toBe(100);
    expect([canUndo(editor.getState()), canRedo(editor.getState())]).toEqual([false, true]);
  });

  it('reverts only the color when undoing with the color tool open', () => {
    const { editor, getLayer } = createEditor([createShape('a')]);
    editor.select(['a']);
    editor.updateLayer('a', { x: 300 });
    editor.openTool('color');
    editor.beginTransaction();
    editor.updateLayer('a', { fill: RED });
    editor.undo();
    expect(getLayer('a')).toMatchObject({ x: 300, fill: { color: '#141316' } });
    expect(editor.getState()).toMatchObject({ activeToolId: 'color', selectedLayerIds: ['a'] });
  });

  it('never restores a local image reference after its upload has finished', () => {
    const { editor } = createEditor();
    editor.addImage({ imageRef: 'local:1', sourceSize: { width: 400, height: 300 } });
    editor.updateSelection({ opacity: 0.5 });
    editor.amendHistory(document => replaceImageRef(document, 'local:1', 'uploads/1.jpg'));
    editor.undo();
    expect(editor.getState().document.layers).toMatchObject([
      { imageRef: 'uploads/1.jpg', opacity: 1 },
    ]);
  });
});

describe('limits', () => {
  it('reports the 501st layer and changes nothing', () => {
    const { editor, onError } = createEditor(
      Array.from({ length: 500 }, (_, index) => createShape(`layer-${index}`)),
    );
    const stateBefore = editor.getState();
    expect(editor.addLayer(createShape('extra'))).toBe(false);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'too_many_layers' }));
    expect(editor.getState()).toBe(stateBefore);
  });

  it('reports a duplicate that would exceed 2 MB', () => {
    const paths = [{ data: 'M0 0'.repeat(300_000), paletteIndex: 0 }];
    const { editor, onError } = createEditor();
    editor.addArtwork({ artwork: { width: 1, height: 1, palette: ['#000000'], paths } });
    expect(editor.duplicateSelection()).toBe(false);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'document_too_large' }));
  });

  it('refuses a value that the schema rejects', () => {
    const { editor, getLayer } = createEditor([createShape('a')]);
    expect(editor.updateLayer('a', { w: NaN })).toBe(false);
    expect(getLayer('a').w).toBe(200);
  });
});

describe('selection', () => {
  it('leaves a locked layer out of a deletion', () => {
    const { editor } = createEditor([createShape('a', { locked: true }), createShape('b')]);
    editor.select(['a', 'b']);
    editor.removeSelection();
    expect(listIds(editor)).toEqual(['a']);
    expect(editor.getState().selectedLayerIds).toEqual(['a']);
  });

  it.each([
    ['front', 'abdec'],
    ['forward', 'abdce'],
    ['backward', 'acbde'],
    ['back', 'cabde'],
  ])('moves the middle layer %s', (move, expectedOrder) => {
    const { editor } = createEditor([...'abcde'].map(id => createShape(id)));
    editor.select(['c']);
    editor.reorderSelection(move);
    expect(listIds(editor).join('')).toBe(expectedOrder);
  });

  it('offsets a new layer that would exactly hide the previous one', () => {
    const { editor, getLayer } = createEditor();
    editor.insertLayer(createShape('a'));
    editor.insertLayer(createShape('b'));
    expect([getLayer('a').x, getLayer('b').x]).toEqual([400, 440]);
  });

  it('adds text below the centered content, then above it', () => {
    const { editor, getLayer } = createEditor([
      createShape('a', { x: 300, y: 300, w: 400, h: 400 }),
    ]);
    for (const id of ['first', 'second']) {
      editor.insertLayer({
        ...createLayer('text', { x: 0, y: 0, w: 300, h: 60, text: 'A', fontSize: 50 }),
        id,
      });
    }
    expect(getLayer('first').y).toBeCloseTo(720);
    expect(getLayer('second').y + getLayer('second').h).toBeCloseTo(280);
  });

  it('adds a pattern above the backdrop and below the content', () => {
    const { editor } = createEditor([
      createShape('backdrop', { x: 0, y: 0, w: 1000, h: 1000 }),
      createShape('content'),
    ]);
    editor.addArtwork({
      artwork: { width: 1, height: 1, palette: ['#000000'], paths: [] },
      isPattern: true,
    });
    expect(editor.getState().document.layers[1]).toMatchObject({
      type: 'illustration',
      w: 1000,
      tiling: { tileWidth: 200 },
    });
  });
});

describe('back action', () => {
  it('closes the tool, then clears the selection, then leaves', () => {
    const { editor } = createEditor([createShape('a')]);
    editor.select(['a']);
    editor.openTool('color');
    expect(editor.dismissInnermost()).toBe(true);
    expect(editor.getState()).toMatchObject({ activeToolId: null, selectedLayerIds: ['a'] });
    expect([editor.dismissInnermost(), editor.dismissInnermost()]).toEqual([true, false]);
  });
});

describe('placement', () => {
  it.each([
    ['centered', 400, 200],
    ['near the edge', 700, 400],
    ['clear of the edge', 100, 100],
    ['partly off the canvas', 900, 900],
  ])('places a layer that was %s at y %i at y %i after it grows', (_, y, expectedY) => {
    const original = createShape('a', { y });
    expect(
      preservePlacement({ width: 1000, height: 1000 }, original, { ...original, h: 600 }),
    ).toMatchObject({ x: 100, y: expectedY });
  });

  it('stretches a shape to a typed width, and scales a QR code', () => {
    const { document } = createEditor([
      createShape('a'),
      createShape('code', { shape: 'qrCode' }),
    ]).editor.getState();
    expect(setFrameValue(document, ['a'], 'w', 400).layers[0]).toMatchObject({
      x: 0,
      w: 400,
      h: 200,
    });
    expect(setFrameValue(document, ['code'], 'w', 400).layers[1]).toMatchObject({
      x: 0,
      w: 400,
      h: 400,
    });
  });
});

describe('text frames', () => {
  const text = createLayer('text', {
    id: 'text',
    x: 450,
    y: 0,
    w: 100,
    h: 130,
    fontSize: 100,
    text: '夏',
  });

  it('follows the text within the edit that changed it', async () => {
    const { editor, getLayer } = createEditor([text]);
    await editor.fonts.prepare([text]);
    editor.updateLayer('text', { text: '夏祭り' });
    expect(getLayer('text')).toMatchObject({ x: expect.closeTo(350), w: expect.closeTo(300) });
  });

  it('is fitted without another undo step when the font loads after the edit', async () => {
    const { editor, getLayer } = createEditor([text]);
    editor.updateLayer('text', { text: '夏祭り' });
    editor.updateLayer('text', { text: '夏祭り新刊' });
    await vi.waitUntil(() => getLayer('text').w > 100, { timeout: 60_000 });
    expect(getLayer('text').w).toBeCloseTo(500);
    editor.undo();
    expect(getLayer('text')).toMatchObject({ text: '夏祭り', w: expect.closeTo(300) });
  });
});
