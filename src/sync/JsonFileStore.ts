import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readJsonFile } from './readJsonFile';
import { SerialTask } from './SerialTask';
import type { SyncContext } from './syncContext';

/** Observable state that is kept in one JSON file. A damaged file starts afresh. */
export class JsonFileStore<State> {
  readonly store: StoreApi<State>;
  private readonly writer: SerialTask;

  private constructor(
    private readonly context: SyncContext,
    path: string,
    state: State,
  ) {
    this.store = createStore(() => state);
    this.writer = new SerialTask(() =>
      context.fileStorage.writeText(path, JSON.stringify(this.store.getState())),
    );
  }

  static async openFile<State>(
    context: SyncContext,
    fileName: string,
    schema: z.ZodType<State>,
    initialState: State,
  ) {
    const path = `${context.rootPath}/${fileName}`;
    if (!(await context.fileStorage.hasFile(path))) {
      return new JsonFileStore(context, path, initialState);
    }
    const json = await readJsonFile(context, path);
    const file = new JsonFileStore(context, path, schema.parse(json ?? initialState));
    if (json === undefined) {
      await file.updateState(() => initialState);
    }
    return file;
  }

  /** Changes the state at once and resolves after the write. A failed write is reported as an event. */
  async updateState(update: (state: State) => State): Promise<void> {
    this.store.setState(update, true);
    await this.writer
      .requestRun()
      .catch(() => this.context.emitEvent({ type: 'localWriteFailed' }));
  }
}
