import { createLayer, getCenter, groupLayers } from '@surimono/document';
import { describe, expect, it, vi } from 'vitest';
import {
  convertToDocumentPoint,
  getFramePoint,
  getGestureFeedback,
  getGestureViewport,
} from '../src';
import { createEditor, createShape, createTouchDriver } from './fixtures';

function createCanvas(layers, selectedIds = [], options = {}) {
  const context = createEditor(layers);
  context.editor.select(selectedIds);
  const getSelectedIds = () => context.editor.getState().selectedLayerIds;
  return { ...context, ...createTouchDriver(context.editor, options), getSelectedIds };
}

const createPhoto = (fields = {}) =>
  createLayer('image', {
    id: 'photo',
    x: 100,
    y: 100,
    w: 200,
    h: 200,
    imageRef: 'local:1',
    ...fields,
  });

describe('tap', () => {
  it('selects the layer below a transparent pixel', () => {
    const getLayerAlpha = (id, point) => (id === 'top' && point.x < 200 ? 0 : 1);
    const { touch, getSelectedIds } = createCanvas(
      [createShape('bottom'), createShape('top')],
      [],
      { getLayerAlpha },
    );
    touch.tap([150, 150]);
    expect(getSelectedIds()).toEqual(['bottom']);
    touch.tap([250, 150]);
    expect(getSelectedIds()).toEqual(['top']);
    touch.tap([800, 800]);
    expect(getSelectedIds()).toEqual([]);
  });

  it('passes through a hidden layer and a translucent locked one', () => {
    const { touch, getSelectedIds } = createCanvas([
      createShape('bottom'),
      createShape('overlay', { locked: true, opacity: 0.3 }),
      createShape('hidden', { hidden: true }),
    ]);
    touch.tap([150, 150]);
    expect(getSelectedIds()).toEqual(['bottom']);
  });

  it('toggles layers while multi-selecting', () => {
    const { editor, touch, getSelectedIds } = createCanvas(
      [createShape('a'), createShape('b', { x: 600 })],
      ['a'],
    );
    editor.setMultiSelecting(true);
    touch.tap([700, 200]);
    expect(getSelectedIds()).toEqual(['a', 'b']);
    touch.tap([200, 200]);
    expect(getSelectedIds()).toEqual(['b']);
  });

  it('distinguishes a double tap from a later tap on the selection', () => {
    const { touch, host } = createCanvas([createShape('a')]);
    touch.tap([200, 200]);
    touch.tap([202, 200], 200);
    expect(host.handleDoubleTap).toHaveBeenCalledOnce();
    expect(host.activateLayer).not.toHaveBeenCalled();
    touch.tap([200, 200]);
    expect(host.activateLayer).toHaveBeenCalledOnce();
  });
});

describe('move', () => {
  it('does not notify the store until release, and then records one step', () => {
    const { editor, touch, getLayer, getSelectedIds } = createCanvas([createShape('a')], [], {
      scale: 0.5,
    });
    const listener = vi.fn();
    editor.store.subscribe(listener);
    touch.down([100, 100]);
    for (let step = 1; step <= 60; step++) {
      touch.move([100 + step, 100 + step / 2]);
    }
    expect(listener).not.toHaveBeenCalled();
    touch.release();
    expect(getLayer('a')).toMatchObject({ x: 220, y: 160 });
    expect(getSelectedIds()).toEqual(['a']);
    expect(editor.getState().past).toHaveLength(1);
  });

  it('changes nothing when cancelled', () => {
    const { editor, touch, controller, host } = createCanvas([createShape('a')]);
    const stateBefore = editor.getState();
    touch.down([200, 200]);
    touch.move([260, 260]);
    controller.cancel();
    touch.release();
    expect(editor.getState()).toBe(stateBefore);
    expect(host.endGesture).toHaveBeenCalledOnce();
  });

  it('snaps to the center of the canvas and to the edge of another layer', () => {
    const { touch, host, getLayer, convertFingers } = createCanvas([
      createShape('a'),
      createShape('b', { x: 750, y: 730, h: 50 }),
    ]);
    touch.drag([200, 200], [504, 633]);
    expect(getLayer('a')).toMatchObject({ x: 400, y: 530 });
    const [gesture] = host.startGesture.mock.calls[0];
    expect(getGestureFeedback(gesture, convertFingers([[504, 633]]))).toMatchObject({
      guideX: 500,
      guideY: 730,
    });
  });

  it('measures the snap distance on screen, so zooming in allows a 4 px offset', () => {
    const { touch, getLayer } = createCanvas([createShape('a')], [], { scale: 4 });
    touch.drag([800, 800], [504 * 4, 800]);
    expect(getLayer('a').x).toBe(404);
  });

  it('pans the view instead of moving a locked layer', () => {
    const { touch, host, getLayer } = createCanvas([createShape('a', { locked: true })], ['a']);
    touch.drag([200, 200], [260, 260]);
    expect(getLayer('a').x).toBe(100);
    expect(host.startGesture.mock.calls[0][0].kind).toBe('viewport');
  });

  it('moves a backdrop only when it is selected and no other layer is touched', () => {
    const backdrop = createShape('backdrop', { x: 0, y: 0, w: 1000, h: 1000 });
    const { editor, touch, getLayer } = createCanvas([backdrop, createShape('a')], ['backdrop']);
    touch.drag([200, 200], [230, 200]);
    touch.drag([700, 700], [750, 700]);
    expect([getLayer('backdrop').x, getLayer('a').x]).toEqual([0, 130]);
    editor.select(['backdrop']);
    touch.drag([700, 700], [750, 700]);
    expect(getLayer('backdrop').x).toBe(50);
  });

  it('moves a mask with its content, and selected content inside its mask', () => {
    const source = createLayer('illustration', { id: 'source', x: 150, y: 150, w: 100, h: 100 });
    const { editor, touch, host, getLayer } = createCanvas(
      [createPhoto({ maskSourceLayerId: 'source' }), source],
      [],
      {
        getLayerAlpha: id => (id === 'photo' ? 1 : 0),
      },
    );
    touch.drag([200, 200], [230, 200]);
    expect([getLayer('photo').x, getLayer('source').x]).toEqual([130, 180]);
    editor.select(['photo']);
    touch.drag([230, 200], [250, 200]);
    expect([getLayer('photo').x, getLayer('source').x]).toEqual([150, 180]);
    expect(host.previewDocument).toHaveBeenCalledOnce();
  });
});

describe('groups', () => {
  function createGroupedCanvas() {
    const canvas = createCanvas([createShape('a'), createShape('b', { x: 600 })]);
    canvas.editor.edit(document => groupLayers(document, ['a', 'b']));
    return canvas;
  }

  it('selects the group on the first tap and one member on the next', () => {
    const { touch, getSelectedIds } = createGroupedCanvas();
    touch.tap([200, 200]);
    expect(getSelectedIds()).toEqual(['a', 'b']);
    touch.tap([700, 200]);
    expect(getSelectedIds()).toEqual(['b']);
  });

  it('moves every member, but not a duplicate of the group', () => {
    const { editor, touch } = createGroupedCanvas();
    touch.tap([200, 200]);
    editor.duplicateSelection();
    editor.clearSelection();
    touch.drag([110, 110], [130, 110]);
    expect(editor.getState().document.layers.map(({ x }) => x)).toEqual([120, 620, 140, 640]);
  });
});

describe('handles', () => {
  it('scales about the opposite corner', () => {
    const { touch, getLayer } = createCanvas([createShape('a')], ['a']);
    touch.drag([305, 305], [405, 405]);
    expect(getLayer('a')).toMatchObject({
      x: 100,
      y: 100,
      w: expect.closeTo(300),
      h: expect.closeTo(300),
    });
  });

  it('stops at a minimum size when a corner is dragged past its opposite', () => {
    const { touch, getLayer } = createCanvas([createShape('a')], ['a']);
    touch.drag([300, 300], [30, 30]);
    expect(getLayer('a').w).toBeCloseTo(12);
  });

  it('keeps the opposite side of a rotated layer fixed', () => {
    const { touch, getLayer } = createCanvas([createShape('a', { rotation: 90 })], ['a']);
    touch.drag([200, 300], [230, 380]);
    expect(getLayer('a')).toMatchObject({ w: expect.closeTo(280), h: 200 });
    expect(getFramePoint(getLayer('a'), { x: -1, y: 0 })).toEqual({
      x: expect.closeTo(200),
      y: expect.closeTo(100),
    });
  });

  it.each([
    [false, 0],
    [true, 0.5],
  ])('crops an image with flipX %s from the dragged side', (flipX, expectedX) => {
    const { touch, getLayer } = createCanvas([createPhoto({ flipX })], ['photo']);
    touch.drag([300, 200], [200, 200]);
    expect(getLayer('photo').crop).toEqual({ x: expectedX, y: 0, w: 0.5, h: 1 });
  });

  it('wraps text at the dragged width', async () => {
    const text = createLayer('text', {
      id: 'text',
      x: 20,
      y: 100,
      w: 400,
      h: 130,
      fontSize: 100,
      text: '新刊案内',
    });
    const { editor, touch, getLayer } = createCanvas([text], ['text']);
    await editor.fonts.prepare([text]);
    touch.drag([420, 165], [240, 165]);
    expect(getLayer('text')).toMatchObject({ sizing: 'wrap', w: 220, fontSize: 100 });
    expect(getLayer('text').h).toBeGreaterThan(200);
  });

  it.each([
    [42, 45],
    [30, 30],
  ])('rotates by %i degrees to %i', (degrees, expectedRotation) => {
    const { touch, getLayer } = createCanvas([createShape('a')], ['a']);
    const radians = (degrees * Math.PI) / 180;
    touch.drag([200, 340], [200 - 140 * Math.sin(radians), 200 + 140 * Math.cos(radians)]);
    expect(getLayer('a').rotation).toBeCloseTo(expectedRotation);
  });

  it('moves a 20 px layer that is dragged from its center', () => {
    const { touch, getLayer } = createCanvas([createShape('a', { w: 20, h: 20 })], ['a']);
    touch.drag([110, 110], [150, 150]);
    expect(getLayer('a')).toMatchObject({ x: 140, w: 20 });
  });
});

describe('two fingers', () => {
  it('scales and rotates the selection', () => {
    const { touch, getLayer } = createCanvas([createShape('a')], ['a']);
    touch.pinch(
      [
        [150, 200],
        [250, 200],
      ],
      [
        [200, 100],
        [200, 300],
      ],
    );
    expect(getLayer('a')).toMatchObject({ w: 400, rotation: 90 });
    expect(getCenter(getLayer('a'))).toEqual({ x: 200, y: 200 });
  });

  it('zooms and slides an image inside its frame while cropping', () => {
    const { touch, host, getLayer } = createCanvas([createPhoto()], ['photo']);
    host.isCropping.mockReturnValue(true);
    touch.pinch(
      [
        [150, 200],
        [250, 200],
      ],
      [
        [140, 200],
        [340, 200],
      ],
    );
    expect(getLayer('photo')).toMatchObject({
      x: 100,
      w: 200,
      crop: { x: expect.closeTo(0.15), y: 0.25, w: 0.5 },
    });
  });

  it('continues a move as a pinch, in one undo step', () => {
    const { editor, touch, getLayer } = createCanvas([createShape('a')]);
    touch.down([150, 200]);
    touch.move([180, 200]);
    touch.down([280, 200]);
    touch.move([130, 200], [330, 200]);
    touch.release();
    expect(getLayer('a')).toMatchObject({ x: 30, y: 0, w: 400 });
    expect(editor.getState().past).toHaveLength(1);
  });

  it('zooms the view about the fingers, up to a limit, when they are off the selection', () => {
    const { touch, host, getLayer, convertFingers } = createCanvas([createShape('a')], ['a']);
    const fingers = [
      [600, 700],
      [800, 700],
    ];
    touch.pinch(
      [
        [650, 700],
        [750, 700],
      ],
      fingers,
    );
    const [gesture] = host.startGesture.mock.calls[0];
    const viewport = getGestureViewport(gesture, convertFingers(fingers));
    expect(viewport.scale).toBe(2);
    expect(convertToDocumentPoint({ x: 700, y: 700 }, viewport)).toEqual({ x: 700, y: 700 });
    expect(
      getGestureViewport(
        gesture,
        convertFingers([
          [0, 0],
          [9000, 0],
        ]),
      ).scale,
    ).toBe(12);
    expect(getLayer('a').w).toBe(200);
  });

  it.each([
    [1, 20],
    [4, 332],
  ])('at scale %i, stops a pan with the canvas %i points from the edge', (scale, expectedX) => {
    const { touch, host, convertFingers } = createCanvas([], [], { scale });
    touch.drag([0, 0], [5000, 0]);
    expect(
      getGestureViewport(host.startGesture.mock.calls[0][0], convertFingers([[5000, 0]])).x,
    ).toBe(expectedX);
  });
});
