import type { z } from 'zod';
import type { HttpClient } from '@/api/httpClient';
import type { DesignSync } from '../DesignSync';
import type { UploadQueue } from '../UploadQueue';

export interface OperationContext {
  http: HttpClient;
  uploads: UploadQueue;
  designSync: DesignSync;
  /** The same on every attempt. */
  idempotencyKey: string;
}

/** A kind of request that the outbox keeps until the server has answered it. */
export interface Operation<Payload = unknown> {
  /** Stored on devices, so it never changes. */
  kind: string;
  payloadSchema: z.ZodType<Payload>;
  /** Keeps a refused entry for its screen to show. Otherwise it is dropped, and a toast says why. */
  retainsRefusedEntries?: boolean;
  sendRequest(payload: Payload, context: OperationContext): Promise<unknown>;
}

export function defineOperation<Payload>(operation: Operation<Payload>): Operation<Payload> {
  return operation;
}
