import type { UserUpload } from '@surimono/contracts/uploads';
import { z } from 'zod';
import type { HttpClient } from '@/api/httpClient';
import { RequestError } from '@/api/RequestError';
import type { FileStorage, KeyValueStorage } from '@/platform/PlatformServices';

/** A refusal by the API, in the form that is stored with the refused item. */
export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  status: z.int(),
  details: z.record(z.string(), z.unknown()),
});

export type Refusal = z.infer<typeof refusalSchema>;

export function createRefusal({ code, message, status, details }: RequestError): Refusal {
  return { code, message, status, details };
}

export function createRefusalError({ code, message, status, details }: Refusal): RequestError {
  return new RequestError(code, message, status, details);
}

export type SyncEvent =
  | { type: 'uploadCompleted'; localRef: string; upload: UserUpload }
  | { type: 'operationCompleted'; kind: string; result: unknown }
  | { type: 'designSynced' }
  | { type: 'localWriteFailed' | 'fileDamaged' }
  | { type: 'conflictCopy' | 'recovered'; title: string }
  | { type: 'designRefused'; title: string; refusal: Refusal }
  | { type: 'uploadRefused' | 'operationRefused'; refusal: Refusal };

/** What the parts of one member's workspace share. */
export interface SyncContext {
  /** The prefix of every key and file path of this member. */
  rootPath: string;
  http: HttpClient;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  getTimeMs(): number;
  emitEvent(event: SyncEvent): void;
}
