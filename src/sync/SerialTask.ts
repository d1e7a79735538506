/** Runs an operation one call at a time. Calls made during a run share the next run. */
export class SerialTask {
  private previousRun: Promise<unknown> = Promise.resolve();
  private queuedRun: Promise<void> | undefined;

  constructor(private readonly operation: () => Promise<void>) {}

  /** Settles with a run that starts after this call. */
  requestRun(): Promise<void> {
    if (!this.queuedRun) {
      this.queuedRun = this.previousRun.then(() => {
        this.queuedRun = undefined;
        return this.operation();
      });
      this.previousRun = Promise.allSettled([this.queuedRun]);
    }
    return this.queuedRun;
  }
}
