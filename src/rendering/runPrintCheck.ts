import type { DesignDocument } from '@surimono/document';
import {
  createPrintChecker,
  type PrintChecker,
  type PrintCheckResult,
  type PrintConditions,
} from '@surimono/preflight';
import { getVisualBounds } from '@surimono/renderer';
import type { DesignRenderer } from './DesignRenderer';

/** The check returns to the event loop after running for this long. */
const TIME_SLICE_MS = 6;
const PAUSE_POLL_INTERVAL_MS = 80;

export interface PrintCheckSchedule {
  /** The check does no work while this returns true. */
  isPaused?(): boolean;
}

/** One checker per renderer, so that Add to Cart reuses what the editor has measured. */
const checkers = new WeakMap<DesignRenderer, PrintChecker>();

function getChecker(renderer: DesignRenderer): PrintChecker {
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

/** Runs the print checks in short slices. Rejects once `signal` is aborted. */
export function runPrintCheck(
  renderer: DesignRenderer,
  document: DesignDocument,
  conditions: PrintConditions,
  { isPaused, signal }: PrintCheckSchedule & { signal: AbortSignal },
): Promise<PrintCheckResult> {
  let sliceStartMs = Date.now();
  async function startNextSlice(delayMs: number) {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    sliceStartMs = Date.now();
  }
  return getChecker(renderer).checkDocument(document, conditions, async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await startNextSlice(0);
    }
    while (!signal.aborted && isPaused?.()) {
      await startNextSlice(PAUSE_POLL_INTERVAL_MS);
    }
    if (signal.aborted) {
      throw new Error('signal aborted the print check');
    }
  });
}
