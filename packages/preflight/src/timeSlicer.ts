/** The work returns to the event loop after running for this long. */
const TIME_SLICE_MS = 6;
const PAUSE_POLL_INTERVAL_MS = 80;

export interface TimeSlicerOptions {
  signal: { readonly aborted: boolean };
  /** No work runs while this returns true. */
  isPaused?(): boolean;
}

/** Returns a `yieldControl` that runs a check in short slices and rejects once it is aborted. */
export function createTimeSlicer({ signal, isPaused }: TimeSlicerOptions): () => Promise<void> {
  let sliceStartMs = Date.now();
  async function startNextSlice(delayMs: number) {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    sliceStartMs = Date.now();
  }
  return async () => {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await startNextSlice(0);
    }
    while (!signal.aborted && isPaused?.()) {
      await startNextSlice(PAUSE_POLL_INTERVAL_MS);
    }
    if (signal.aborted) {
      throw new Error('signal aborted the print check');
    }
  };
}
