import { expect, test } from 'vitest';
import { findDesignVariant, listColorVariants, listSizeVariants } from '../src/variantOptions';

const variants = [
  ['A4', 'Natural', true],
  ['A4', 'Black', true],
  ['A4', 'Navy', false],
  ['B4', 'Natural', true],
  ['B4', 'Black', true],
  ['A3', 'Natural', true],
  ['A3', 'Black', false],
  ['A5', 'Natural', false],
].map(([sizeLabel, colour, active]) => ({
  id: `${sizeLabel} ${colour}`,
  formatId: sizeLabel,
  sizeLabel,
  colour,
  active,
}));
const product = { variants };
const listIds = items => items.map(item => item.id);

test('lists the active colors of a size', () => {
  expect(listIds(listColorVariants(product, variants[1]))).toEqual(['A4 Natural', 'A4 Black']);
});

test('keeps the color across sizes that have it', () => {
  expect(listIds(listSizeVariants(product, variants[1]))).toEqual([
    'A4 Black',
    'B4 Black',
    'A3 Natural',
  ]);
});

test.each([
  ['A4', 'A4 Black', 'A4 Black'],
  ['A4', 'A4 Navy', 'A4 Natural'],
  ['B4', null, 'B4 Natural'],
  ['A5', 'A5 Natural', 'A5 Natural'],
  ['story', null, undefined],
])('shows format %s with variant %s on %s', (formatId, variantId, expectedId) => {
  expect(findDesignVariant([product], { formatId, variantId })?.variant.id).toBe(expectedId);
});
