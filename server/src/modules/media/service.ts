import type { Rendition } from '@surimono/contracts/uploads';
import type { User } from '@surimono/contracts/users';
import { getContentType, type StoredFile } from '../../adapters/storage';
import type { Dependencies } from '../../dependencies';
import { findOwnedUpload } from '../uploads/repository';
import { getRenditionPath, isRenditionPath } from './paths';

export async function canReadPrivateFile(
  { database, areas }: Dependencies,
  user: User,
  storagePath: string,
): Promise<boolean> {
  if (await findOwnedUpload(database, user.id, { storagePath })) {
    return true;
  }
  for (const area of areas) {
    if (await area.canReadMedia?.(database, user, storagePath)) {
      return true;
    }
  }
  return false;
}

/** Opens a rendition, generating it if the image was stored without one. Null if there is no image. */
export async function openRendition(
  { storage, imagePool }: Dependencies,
  storagePath: string,
  rendition: Rendition,
): Promise<StoredFile | null> {
  // Renditions of renditions would let anyone fill the storage.
  if (isRenditionPath(storagePath) || !getContentType(storagePath).startsWith('image/')) {
    return null;
  }
  const renditionPath = getRenditionPath(storagePath, rendition);
  const file = await storage.openFile(renditionPath);
  if (file) {
    return file;
  }
  imagePool.assertCapacity();
  const bytes = await storage.readFile(storagePath);
  if (!bytes) {
    return null;
  }
  const renditionBytes = await imagePool.run('encodeRendition', { bytes, rendition });
  await storage.writeFile(renditionPath, renditionBytes);
  return storage.openFile(renditionPath);
}
