import { describe, expect, it } from 'vitest';
import {
  CURRENT_SCHEMA_VERSION,
  DOCUMENT_MIGRATIONS,
  getDocumentByteSize,
  MAX_DOCUMENT_BYTES,
  migrateDocument,
  parseDocument,
} from '../src';
import {
  createIllustration,
  createImage,
  createShape,
  createSquareDocument,
  createText,
} from './fixtures';

function createDocumentOfSize(byteSize) {
  const createPadded = length => {
    const layer = createIllustration('art', ['#000000']);
    const paths = [{ data: ' '.repeat(length), paletteIndex: 0 }];
    return createSquareDocument({ ...layer, artwork: { ...layer.artwork, paths } });
  };
  return createPadded(byteSize - getDocumentByteSize(createPadded(0)));
}

describe('parseDocument', () => {
  it('supplies defaults for a layer that has only the required fields', () => {
    const layers = [{ id: 'a', type: 'text', x: 0, y: 0, w: 10, h: 10, text: 'A' }];
    expect(parseDocument({ schemaVersion: 1, width: 100, height: 100, layers })).toMatchObject({
      background: null,
      layers: [{ rotation: 0, opacity: 1, locked: false, writingMode: 'horizontal' }],
    });
  });

  it.each([null, '{}', [], {}, { schemaVersion: 0 }])('refuses %j', input => {
    expect(() => parseDocument(input)).toThrow(
      expect.objectContaining({ code: 'invalid_document' }),
    );
  });

  it('names the field that is invalid', () => {
    const input = { ...createSquareDocument(), layers: [{ ...createShape('a'), opacity: 2 }] };
    expect(() => parseDocument(input)).toThrow('layers.0.opacity');
  });

  it('refuses a duplicate id and a mask source that is a shape', () => {
    const parseLayers = (...layers) => parseDocument({ ...createSquareDocument(), layers });
    expect(() => parseLayers(createShape('a'), createShape('a'))).toThrow('not unique');
    expect(() =>
      parseLayers(createShape('a'), createImage('b', { maskSourceLayerId: 'a' })),
    ).toThrow('maskSourceLayerId');
  });

  it('refuses a document from a newer version of the app', () => {
    expect(() =>
      parseDocument({ ...createSquareDocument(), schemaVersion: CURRENT_SCHEMA_VERSION + 1 }),
    ).toThrow(expect.objectContaining({ code: 'unsupported_schema_version' }));
  });

  it('accepts exactly 2 MB and refuses one byte more', () => {
    expect(parseDocument(createDocumentOfSize(MAX_DOCUMENT_BYTES)).layers).toHaveLength(1);
    expect(() => parseDocument(createDocumentOfSize(MAX_DOCUMENT_BYTES + 1))).toThrow(
      expect.objectContaining({ code: 'document_too_large' }),
    );
  });

  it('measures UTF-8 bytes, not characters', () => {
    const document = createSquareDocument(
      createText('a', { text: '𠮷田の夏祭り' }),
      createShape('b'),
    );
    expect(getDocumentByteSize(document)).toBe(Buffer.byteLength(JSON.stringify(document)));
  });
});

describe('migrateDocument', () => {
  it('has a migration for every earlier schema version', () => {
    expect(DOCUMENT_MIGRATIONS).toHaveLength(CURRENT_SCHEMA_VERSION - 1);
  });

  it('applies only the migrations after the stored version, in order', () => {
    const migrations = ['a', 'b', 'c'].map(step => document => ({ steps: document.steps + step }));
    expect(migrateDocument({ schemaVersion: 2, steps: '' }, migrations)).toEqual({
      schemaVersion: 4,
      steps: 'bc',
    });
  });
});
