import { v5 as createNameBasedUuid } from 'uuid';

const CATALOG_NAMESPACE = '5f0c8a52-6b1d-4c7e-9a43-2d8e7b1f6c90';

/** Derives a row's id from its stable key, so that adding a key twice conflicts on the id. */
export function getCatalogId(
  entity: 'format' | 'product' | 'variant' | 'asset' | 'template',
  key: string,
): string {
  return createNameBasedUuid(`${entity}/${key}`, CATALOG_NAMESPACE);
}
