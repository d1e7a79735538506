const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;

/** Runs an operation in the background and repeats it with exponential backoff until it succeeds. */
export class RetryLoop {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private backoffMs = INITIAL_BACKOFF_MS;
  private isEnabled = false;

  constructor(private readonly operation: () => Promise<void>) {}

  /** Replaces the scheduled run, if any. Does nothing while the loop is disabled. */
  scheduleRun(delayMs = 0): void {
    clearTimeout(this.timer);
    if (!this.isEnabled) {
      return;
    }
    if (delayMs > 0) {
      this.timer = setTimeout(() => this.runOperation(), delayMs);
    } else {
      // Not through a timer: Android suspends timers while the app is in the background.
      void this.runOperation();
    }
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.scheduleRun();
  }

  private async runOperation() {
    try {
      await this.operation();
      this.backoffMs = INITIAL_BACKOFF_MS;
    } catch {
      this.scheduleRun(this.backoffMs);
      this.backoffMs = Math.min(2 * this.backoffMs, MAX_BACKOFF_MS);
    }
  }
}
