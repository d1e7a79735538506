import { uploadSchema, type Rendition, type UploadPurpose } from '@surimono/contracts/uploads';
import type { HttpClient } from './httpClient';

const getMediaPath = (storagePath: string) => `/media/${encodeURI(storagePath)}`;

export function getMediaUrl(http: HttpClient, storagePath: string, rendition?: Rendition) {
  return http.getUrl(getMediaPath(storagePath), { rendition });
}

export function downloadMedia(
  http: HttpClient,
  storagePath: string,
  rendition: Rendition | undefined,
  filePath: string,
) {
  return http.downloadFile(getMediaPath(storagePath), { filePath, query: { rendition } });
}

export function uploadMedia(
  http: HttpClient,
  purpose: UploadPurpose,
  options: { filePath: string; idempotencyKey: string; onProgress(fraction: number): void },
) {
  return http.uploadFile('/uploads', uploadSchema, { ...options, query: { purpose } });
}
