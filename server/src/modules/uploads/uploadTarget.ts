import { createStorage, type Storage } from '../../adapters/storage';
import type { Configuration } from '../../configuration';
import { writeImage } from '../media/renditions';
import { type ProcessedUpload, STORED_EXTENSIONS } from './encodeUpload';

/**
 * Where a task process stores an upload. Returning its bytes instead would stall the API, which
 * would have to copy, checksum and collect tens of megabytes.
 */
export interface UploadTarget {
  storageOptions: Configuration['storage'];
  /** The storage path without its extension, which depends on the image. */
  basePath: string;
}

export type StoredImage = Pick<ProcessedUpload, 'widthPx' | 'heightPx' | 'isBlank'> & {
  storagePath: string;
};

/** By serialized options, so that a process reuses its connections. */
const storages = new Map<string, Storage>();

export function listPossiblePaths({ basePath }: UploadTarget): string[] {
  return STORED_EXTENSIONS.map(extension => `${basePath}.${extension}`);
}

export async function writeToTarget(
  { storageOptions, basePath }: UploadTarget,
  image: ProcessedUpload,
): Promise<StoredImage> {
  const key = JSON.stringify(storageOptions);
  const storage = storages.get(key) ?? createStorage(storageOptions);
  storages.set(key, storage);
  const { extension, widthPx, heightPx, isBlank } = image;
  const storagePath = `${basePath}.${extension}`;
  await writeImage(storage, storagePath, image);
  return { storagePath, widthPx, heightPx, isBlank };
}
