import { type Rendition, renditionSchema } from '@surimono/contracts/uploads';

/** Segments start with a letter or digit, which rules out `..`; the last has an extension. */
const FILE_PATH_PATTERN = /^(\w[\w.-]{0,200}\/)+\w[\w.-]{0,200}\.\w{1,10}$/;

export function isValidFilePath(storagePath: string): boolean {
  return FILE_PATH_PATTERN.test(storagePath);
}

/** Catalog files are public and never change. */
export function isCatalogPath(storagePath: string): boolean {
  return storagePath.startsWith('catalog/') && isValidFilePath(storagePath);
}

export function getUploadDirectory(ownerId: string): string {
  return `uploads/${ownerId}`;
}

/** A rendition is stored beside its original, so that deleting a directory removes both. */
export function getRenditionPath(storagePath: string, rendition: Rendition): string {
  return `${storagePath}.${rendition}.webp`;
}

export function isRenditionPath(storagePath: string): boolean {
  return renditionSchema.options.some(name => storagePath.endsWith(getRenditionPath('', name)));
}
