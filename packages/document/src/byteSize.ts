import { DocumentError } from './errors';
import { MAX_DOCUMENT_BYTES } from './limits';
import type { DesignDocument } from './schema/document';
import type { Layer } from './schema/layer';

/** Layers are immutable, so an edit serializes only the layers that it replaced. */
const layerByteSizes = new WeakMap<Layer, number>();

function getJsonByteSize(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function getLayerByteSize(layer: Layer): number {
  const byteSize = layerByteSizes.get(layer) ?? getJsonByteSize(layer);
  layerByteSizes.set(layer, byteSize);
  return byteSize;
}

/** Returns the size of `document` as UTF-8 JSON. */
export function getDocumentByteSize(document: DesignDocument): number {
  const separatorCount = Math.max(0, document.layers.length - 1);
  return document.layers.reduce(
    (total, layer) => total + getLayerByteSize(layer),
    getJsonByteSize({ ...document, layers: [] }) + separatorCount,
  );
}

/** Throws `document_too_large` when `document` exceeds `MAX_DOCUMENT_BYTES`. */
export function assertDocumentByteSize(document: DesignDocument): void {
  const byteSize = getDocumentByteSize(document);
  if (byteSize > MAX_DOCUMENT_BYTES) {
    throw new DocumentError(
      'document_too_large',
      `document is ${byteSize} bytes; the limit is ${MAX_DOCUMENT_BYTES} bytes (2 MB)`,
    );
  }
}
