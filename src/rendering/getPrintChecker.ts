import { createPrintChecker, type PrintChecker } from '@surimono/preflight';
import { getVisualBounds } from '@surimono/renderer';
import type { DesignRenderer } from './DesignRenderer';

const checkers = new WeakMap<DesignRenderer, PrintChecker>();

/** Returns one checker per renderer, so that Add to Cart reuses what the editor has measured. */
export function getPrintChecker(renderer: DesignRenderer): PrintChecker {
  const checker =
    checkers.get(renderer) ??
    createPrintChecker({
      fonts: renderer.fonts,
      getVisualBounds: layer => getVisualBounds(layer, renderer.fonts),
      renderPixels: (document, options) => renderer.renderPixels(document, options),
    });
  checkers.set(renderer, checker);
  return checker;
}
