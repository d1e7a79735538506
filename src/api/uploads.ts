import {
  BACKGROUND_REMOVAL_TIMEOUT_MS,
  type BackgroundRemovalRequest,
} from '@surimono/contracts/backgroundRemoval';
import { createPageSchema } from '@surimono/contracts/paging';
import { parseUploadId, uploadSchema, type UserUpload } from '@surimono/contracts/uploads';
import type { ImageSource } from '@surimono/document';
import type { HttpClient } from './httpClient';

const uploadPageSchema = createPageSchema(uploadSchema);

export function getUploadSource({ storagePath, widthPx, heightPx }: UserUpload): ImageSource {
  return { imageRef: storagePath, sourceSize: { width: widthPx, height: heightPx } };
}

export function listUploads(http: HttpClient, page: number, signal: AbortSignal) {
  return http.requestJson('GET', '/uploads', uploadPageSchema, { query: { page }, signal });
}

/** Removes an image from "My uploads". Designs that use it keep it. */
export function unlistUpload(http: HttpClient, uploadId: string) {
  return http.sendRequest('DELETE', `/uploads/${uploadId}`);
}

/** `storagePath` names one of the member's uploads or a catalog image. */
export function removeBackground(http: HttpClient, storagePath: string, signal: AbortSignal) {
  const uploadId = parseUploadId(storagePath);
  const body: BackgroundRemovalRequest = uploadId ? { uploadId } : { storagePath };
  return http.requestJson('POST', '/images/remove-background', uploadSchema, {
    body,
    signal,
    timeoutMs: BACKGROUND_REMOVAL_TIMEOUT_MS,
  });
}
