import { DEFAULT_SKIN_TONE } from './colors';
import { drawPlasticBag } from './drawings/drawPlasticBag';
import { drawShirt } from './drawings/drawShirt';
import { drawTattoo } from './drawings/drawTattoo';
import { drawTote } from './drawings/drawTote';
import type { Mockup, ProductAppearance } from './types';

const CLEAR_FILM_COLOR = '#DCE6EC';

const DRAW_FUNCTIONS = {
  tshirt: drawShirt,
  tote: drawTote,
  tattoo: drawTattoo,
  polybag: drawPlasticBag,
};

/** Bounded by the number of variants in the catalog. */
const mockupCache = new Map<string, Mockup>();

/** Returns the color seen behind the ink. */
export function getSurfaceColor({ type, color }: ProductAppearance): string {
  return color ?? (type === 'tattoo' ? DEFAULT_SKIN_TONE : CLEAR_FILM_COLOR);
}

/** Returns the flat drawing of a product. Equal arguments return the same object. */
export function createMockup(appearance: ProductAppearance): Mockup {
  const cacheKey = JSON.stringify(appearance);
  const mockup =
    mockupCache.get(cacheKey) ??
    DRAW_FUNCTIONS[appearance.type](appearance, getSurfaceColor(appearance));
  mockupCache.set(cacheKey, mockup);
  return mockup;
}
