import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { isRefusal } from '@/api/RequestError';
import { JsonFileStore } from './JsonFileStore';
import type { Operation, OperationContext } from './operations/defineOperation';
import { SerialTask } from './SerialTask';
import { createRefusal, refusalSchema, type SyncContext } from './syncContext';

const outboxEntrySchema = z.object({
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  /** The local references in the payload, whose files must be kept. */
  mediaRefs: z.array(z.string()),
  refusal: refusalSchema.nullable(),
});

export type OutboxEntry<Payload = unknown> = z.infer<typeof outboxEntrySchema> & {
  payload: Payload;
};

type OperationServices = Pick<OperationContext, 'uploads' | 'designSync'>;

/** Requests that survive restarts. Entries of one kind are sent in order; kinds are independent. */
export class Outbox {
  private readonly tasks = new Map<string, SerialTask>();

  private constructor(
    private readonly context: SyncContext,
    private readonly services: OperationServices,
    private readonly file: JsonFileStore<OutboxEntry[]>,
  ) {}

  static async openOutbox(context: SyncContext, services: OperationServices) {
    return new Outbox(
      context,
      services,
      await JsonFileStore.openFile(context, 'outbox.json', z.array(outboxEntrySchema), []),
    );
  }

  get store() {
    return this.file.store;
  }

  /** Queues a request, and returns the entry's id, which is also its idempotency key. */
  async addEntry<Payload>(
    { kind }: Operation<Payload>,
    payload: Payload,
    mediaRefs: string[] = [],
  ): Promise<string> {
    const id = createUuid();
    await this.file.updateState(entries => [
      ...entries,
      { id, kind, payload, mediaRefs, refusal: null },
    ]);
    return id;
  }

  removeEntry(entryId: string): Promise<void> {
    return this.file.updateState(entries => entries.filter(entry => entry.id !== entryId));
  }

  /** Sends the entries of `operation`. Rejects if one has to be retried. */
  sendEntries(operation: Operation): Promise<void> {
    const task =
      this.tasks.get(operation.kind) ?? new SerialTask(() => this.drainEntries(operation));
    this.tasks.set(operation.kind, task);
    return task.requestRun();
  }

  private async drainEntries(operation: Operation) {
    const findNextEntry = () =>
      this.store.getState().find(entry => entry.kind === operation.kind && !entry.refusal);
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      await this.sendEntry(operation, entry);
    }
  }

  private async sendEntry(operation: Operation, { id, kind, payload }: OutboxEntry) {
    const { http, emitEvent } = this.context;
    try {
      const result = await operation.sendRequest(operation.payloadSchema.parse(payload), {
        ...this.services,
        http,
        idempotencyKey: id,
      });
      emitEvent({ type: 'operationCompleted', kind, result });
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      const refusal = createRefusal(error);
      if (operation.retainsRefusedEntries) {
        return this.file.updateState(entries =>
          entries.map(entry => (entry.id === id ? { ...entry, refusal } : entry)),
        );
      }
      emitEvent({ type: 'operationRefused', refusal });
    }
    await this.removeEntry(id);
  }
}
