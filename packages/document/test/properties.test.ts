import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DocumentError, parseDocument } from '../src';
import {
  createIllustration,
  createImage,
  createShape,
  createSquareDocument,
  createText,
} from './fixtures';

const PARAMETERS = { seed: 20270108, numRuns: 1000 };

const DOCUMENT = createSquareDocument(
  createText('text'),
  createImage('image', { maskSourceLayerId: 'text' }),
  createIllustration('illustration', ['#000000', '#FFFFFF']),
  createShape('shape'),
);

function listPaths(value) {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map(path => [key, ...path]),
      ])
    : [];
}

const copyThroughJson = value => JSON.parse(JSON.stringify(value));

function replaceField(path, value) {
  const document = copyThroughJson(DOCUMENT);
  path.slice(0, -1).reduce((parent, key) => parent[key], document)[path.at(-1)] = value;
  return document;
}

/** Returns the text that would be stored and hashed, or null if `input` is refused. */
function serializeInput(input) {
  try {
    return JSON.stringify(parseDocument(input));
  } catch (error) {
    if (error instanceof DocumentError) {
      return null;
    }
    throw error;
  }
}

it('refuses arbitrary JSON with a DocumentError', () => {
  fc.assert(
    fc.property(fc.jsonValue(), input => void expect(serializeInput(input)).toBeNull()),
    PARAMETERS,
  );
});

it('refuses a document with any one field replaced, or parses it to a fixed point', () => {
  const valueArbitrary = fc.oneof(fc.jsonValue(), fc.double(), fc.constant(undefined));
  fc.assert(
    fc.property(fc.constantFrom(...listPaths(DOCUMENT)), valueArbitrary, (path, value) => {
      const text = serializeInput(replaceField(path, value));
      expect(text && serializeInput(JSON.parse(text))).toBe(text);
    }),
    PARAMETERS,
  );
});

it('serializes a document to the same text whatever the order of its keys', () => {
  const shuffleKeys = object =>
    fc
      .shuffledSubarray(Object.entries(object), { minLength: Object.keys(object).length })
      .map(Object.fromEntries);
  fc.assert(
    fc.property(
      shuffleKeys(DOCUMENT),
      fc.tuple(...DOCUMENT.layers.map(shuffleKeys)),
      (document, layers) => {
        expect(serializeInput({ ...document, layers })).toBe(serializeInput(DOCUMENT));
      },
    ),
    PARAMETERS,
  );
});
