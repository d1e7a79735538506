import {
  alignLayers,
  applyMask,
  createLayer,
  distributeLayers,
  flipLayers,
  groupLayers,
  isMaskSource,
  isMaskTarget,
  parseDocument,
  refitDocument,
  replaceImage,
} from '@surimono/document';
import { createNodeFontRegistry } from '@surimono/fonts/node';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import {
  canBeBackdrop,
  canUndo,
  convertToBackdrop,
  createShapeLayer,
  getHandlePosition,
  getSelectionFrame,
  HANDLE_DIRECTIONS,
  listSelectedLayers,
} from '../src';
import { createEditor, createTouchDriver } from './fixtures';

const PARAMETERS = { seed: 20270108, numRuns: 80 };
const TEXTS = ['夏祭り 2027', '「コーヒー、12杯。」\n新刊', 'A', ''];
const FRAME = { x: 0, y: 0, w: 300, h: 200 };
const fonts = createNodeFontRegistry();

const coordinate = fc.integer({ min: -200, max: 1200 });
const finger = fc.tuple(coordinate, coordinate);
const size = fc.record(
  { width: fc.integer({ min: 100, max: 8000 }), height: fc.integer({ min: 100, max: 8000 }) },
  { noNullPrototype: true },
);
const color = fc.constantFrom('#000000', '#FF0000');
const axis = fc.constantFrom('horizontal', 'vertical');

function pickLayer(editor, index, predicate = () => true) {
  const layers = editor.getState().document.layers.filter(predicate);
  return layers[index % layers.length];
}

/** Each entry is the arbitrary of a command's argument and the function that runs it. */
const COMMANDS = {
  addText: [
    fc.constantFrom(...TEXTS),
    ({ editor }, text) => editor.insertLayer(createLayer('text', { ...FRAME, text })),
  ],
  addImage: [
    size,
    ({ editor }, sourceSize) => editor.addImage({ imageRef: 'local:1', sourceSize }),
  ],
  addGradient: [
    fc.constant(null),
    ({ editor }) => editor.insertLayer(createLayer('gradient', FRAME)),
  ],
  addShape: [
    fc.constantFrom('line', 'star', 'qrCode'),
    ({ editor }, shape) =>
      editor.insertLayer(createShapeLayer(editor.getState().document, { shape })),
  ],
  addArtwork: [
    fc.tuple(color, color, fc.boolean()),
    ({ editor }, [first, second, isPattern]) =>
      editor.addArtwork({
        artwork: { width: 3, height: 2, palette: [first, second], paths: [] },
        isPattern,
      }),
  ],
  select: [
    fc.array(fc.nat(), { maxLength: 4 }),
    ({ editor }, indexes) =>
      editor.select(indexes.flatMap(index => pickLayer(editor, index)?.id ?? [])),
  ],
  patch: [
    fc.record(
      {
        text: fc.constantFrom(...TEXTS),
        writingMode: axis,
        colours: fc.array(color, { maxLength: 2 }),
        locked: fc.boolean(),
        hidden: fc.boolean(),
      },
      { requiredKeys: [] },
    ),
    ({ editor }, patch) => editor.updateSelection(patch),
  ],
  remove: [fc.constant(null), ({ editor }) => editor.removeSelection()],
  group: [fc.constant(null), ({ editor }) => editor.editSelection(groupLayers)],
  duplicate: [fc.constant(null), ({ editor }) => editor.duplicateSelection()],
  reorder: [
    fc.constantFrom('front', 'forward', 'backward', 'back'),
    ({ editor }, move) => editor.reorderSelection(move),
  ],
  align: [
    fc.constantFrom('left', 'center', 'bottom'),
    ({ editor }, alignment) =>
      editor.editSelection((document, ids) => alignLayers(document, ids, alignment)),
  ],
  distribute: [
    axis,
    ({ editor }, direction) =>
      editor.editSelection((document, ids) => distributeLayers(document, ids, direction)),
  ],
  flip: [
    axis,
    ({ editor }, direction) =>
      editor.editSelection((document, ids) => flipLayers(document, ids, direction)),
  ],
  mask: [
    fc.nat(),
    ({ editor }, index) => {
      const target = pickLayer(editor, index, isMaskTarget);
      const source = pickLayer(editor, index, isMaskSource);
      return target && source && editor.edit(document => applyMask(document, target.id, source.id));
    },
  ],
  backdrop: [
    fc.nat(),
    ({ editor }, index) => {
      const layer = pickLayer(editor, index, canBeBackdrop);
      return layer && editor.edit(document => convertToBackdrop(document, layer.id, 35));
    },
  ],
  replace: [
    size,
    ({ editor }, sourceSize) =>
      editor.editSelection((document, [id]) =>
        replaceImage(document, id, { imageRef: 'local:2', sourceSize }),
      ),
  ],
  drag: [fc.tuple(finger, finger), ({ touch }, [from, to]) => touch.drag(from, to)],
  pinch: [
    fc.tuple(finger, finger, finger, finger),
    ({ touch }, fingers) => touch.pinch(fingers.slice(0, 2), fingers.slice(2)),
  ],
  dragHandle: [
    fc.tuple(fc.constantFrom(...Object.keys(HANDLE_DIRECTIONS)), finger),
    ({ editor, touch }, [handleId, to]) => {
      const frame = getSelectionFrame(listSelectedLayers(editor.getState()));
      const position = frame && getHandlePosition(handleId, frame);
      return position && touch.drag([position.x, position.y], to);
    },
  ],
};

const commandSequence = fc.array(
  fc.oneof(
    ...Object.entries(COMMANDS).map(([name, [argument]]) => fc.tuple(fc.constant(name), argument)),
  ),
  { minLength: 10, maxLength: 50, size: 'max' },
);

/** Returns the editor and its document after each undo step, starting with the empty one. */
function runCommands(commands) {
  const { editor, onError } = createEditor([], fonts);
  const { touch } = createTouchDriver(editor);
  const snapshots = [editor.getState().document];
  for (const [name, argument] of commands) {
    COMMANDS[name][1]({ editor, touch }, argument);
    const { past, document } = editor.getState();
    expect(past.length).toBeLessThanOrEqual(snapshots.length);
    snapshots[past.length] = structuredClone(document);
  }
  expect(onError).not.toHaveBeenCalled();
  return { editor, snapshots };
}

beforeAll(() => fonts.prepare(TEXTS.map(text => createLayer('text', { ...FRAME, text }))));

it('yields documents that are valid and unchanged by saving and loading', () => {
  fc.assert(
    fc.property(commandSequence, commands => {
      for (const snapshot of runCommands(commands).snapshots) {
        const saved = JSON.parse(JSON.stringify(snapshot));
        expect(parseDocument(snapshot)).toEqual(snapshot);
        expect(parseDocument(saved)).toEqual(saved);
      }
    }),
    PARAMETERS,
  );
});

it('restores every earlier document exactly on undo, and every later one on redo', () => {
  fc.assert(
    fc.property(commandSequence, commands => {
      const { editor, snapshots } = runCommands(commands);
      for (const expected of snapshots.slice(0, -1).reverse()) {
        editor.undo();
        expect(editor.getState().document).toEqual(expected);
      }
      expect(canUndo(editor.getState())).toBe(false);
      for (const expected of snapshots.slice(1)) {
        editor.redo();
        expect(editor.getState().document).toEqual(expected);
      }
    }),
    PARAMETERS,
  );
});

it('refits any edited document to a valid one of any size', () => {
  fc.assert(
    fc.property(commandSequence, size, (commands, targetSize) => {
      const { document } = runCommands(commands).editor.getState();
      expect(parseDocument(refitDocument(document, targetSize, 35))).toMatchObject(targetSize);
    }),
    PARAMETERS,
  );
});
