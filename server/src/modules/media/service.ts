import type { Rendition } from '@surimono/contracts/uploads';
import type { User } from '@surimono/contracts/users';
import { getContentType } from '../../adapters/storage';
import type { Dependencies } from '../../dependencies';
import { getRenditionPath, getUploadDirectory, isRenditionPath } from './paths';

/** `storagePath` must have passed `isValidFilePath`. */
export async function canReadPrivateFile(
  { database, areas }: Dependencies,
  user: User,
  storagePath: string,
): Promise<boolean> {
  if (storagePath.startsWith(`${getUploadDirectory(user.id)}/`)) {
    return true;
  }
  for (const area of areas) {
    if (await area.canReadMedia?.(database, user, storagePath)) {
      return true;
    }
  }
  return false;
}

/** Reads a rendition, generating it if the image was stored without one. Null if there is no image. */
export async function readRendition(
  { storage, imagePool }: Dependencies,
  storagePath: string,
  rendition: Rendition,
): Promise<Uint8Array | null> {
  // Renditions of renditions would let anyone fill the storage.
  if (isRenditionPath(storagePath) || !getContentType(storagePath).startsWith('image/')) {
    return null;
  }
  const renditionPath = getRenditionPath(storagePath, rendition);
  const storedBytes = await storage.readFile(renditionPath);
  if (storedBytes) {
    return storedBytes;
  }
  imagePool.assertCapacity();
  const bytes = await storage.readFile(storagePath);
  if (!bytes) {
    return null;
  }
  const renditionBytes = await imagePool.run('encodeRendition', { bytes, rendition });
  await storage.writeFile(renditionPath, renditionBytes);
  return renditionBytes;
}
